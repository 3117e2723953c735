import type { ArtErrorCode, ArtFieldCode, Language } from '@doors/domain';

export const artFaults: Record<Language, Record<ArtFieldCode | ArtErrorCode, string>> = {
  en: {
    file_unknown: 'The server does not have this file. Upload it again.',
    picture_needed: 'A picture is needed here, not a PDF',
    opaque_relief:
      'This picture is opaque and would hide every finish. Upload it as the door’s photo instead, and a relief is made from it.',
    opaque_casing:
      'This picture is opaque, so the casing would not take the door’s finish. Choose a stock profile, or upload a transparent PNG of light and shade.',
    opaque_decor:
      'This picture is opaque and would hide the door. Upload a PNG of the ornament alone, on a transparent background.',
    opaque_handle:
      'The handle cannot be told from its background. Upload a picture of it on a plain or transparent one.',
    door_not_found:
      'No door was found in this photo. Drag the four guides to the leaf’s edges, or use a straight-on photo of the whole door.',
    upload_missing: 'The file is empty.',
    upload_not_image: 'This kind of file cannot be used here. Choose a JPEG, PNG, WebP or TIFF picture.',
    upload_heic: 'HEIC photos cannot be read. Export the photo as JPEG.',
    upload_damaged: 'The picture is damaged or incomplete.',
    upload_bad_pdf: 'The PDF is damaged or protected by a password.',
    upload_too_many_pixels:
      'The picture has more than 50 megapixels, or 16 for an AVIF or a 16-bit interlaced PNG. Save a smaller copy as JPEG.',
  },
  ru: {
    file_unknown: 'На сервере нет этого файла. Загрузите его снова.',
    picture_needed: 'Здесь нужно изображение, а не PDF',
    opaque_relief:
      'Непрозрачное изображение закроет любое покрытие. Загрузите его как фото двери — рельеф получится сам.',
    opaque_casing:
      'Изображение непрозрачно, и наличник не примет цвет двери. Выберите готовый профиль или загрузите прозрачный PNG со светом и тенью.',
    opaque_decor: 'Непрозрачное изображение закроет дверь. Загрузите PNG с одним только узором на прозрачном фоне.',
    opaque_handle: 'Ручку не удаётся отделить от фона. Загрузите её фото на однотонном или прозрачном фоне.',
    door_not_found:
      'На фото не удалось найти дверь. Поставьте четыре направляющие по краям полотна или возьмите фото всей двери строго спереди.',
    upload_missing: 'Файл пуст.',
    upload_not_image: 'Такой файл здесь не подходит. Выберите изображение JPEG, PNG, WebP или TIFF.',
    upload_heic: 'Фотографии HEIC не читаются. Сохраните фото как JPEG.',
    upload_damaged: 'Изображение повреждено или загружено не полностью.',
    upload_bad_pdf: 'PDF повреждён или защищён паролем.',
    upload_too_many_pixels:
      'В изображении больше 50 мегапикселей (для AVIF и чересстрочного 16-битного PNG — больше 16). Сохраните уменьшенную копию в JPEG.',
  },
};
