import type { ArtErrorCode, ArtFieldCode, Language } from '@doors/domain';

export const artFaults: Record<Language, Record<ArtFieldCode | ArtErrorCode, string>> = {
  en: {
    file_unknown: 'The server does not have this file. Upload it again.',
    picture_needed: 'A picture is needed here, not a PDF',
    upload_missing: 'The file is empty.',
    upload_not_image: 'This kind of file cannot be used here. Choose a JPEG, PNG, WebP or TIFF picture.',
    upload_heic: 'HEIC photos cannot be read. Export the photo as JPEG.',
    upload_damaged: 'The picture is damaged or incomplete.',
    upload_bad_pdf: 'The PDF is damaged or protected by a password.',
    upload_too_many_pixels: 'The picture has more than 50 megapixels. Save a smaller copy.',
  },
  ru: {
    file_unknown: 'На сервере нет этого файла. Загрузите его снова.',
    picture_needed: 'Здесь нужно изображение, а не PDF',
    upload_missing: 'Файл пуст.',
    upload_not_image: 'Такой файл здесь не подходит. Выберите изображение JPEG, PNG, WebP или TIFF.',
    upload_heic: 'Фотографии HEIC не читаются. Сохраните фото как JPEG.',
    upload_damaged: 'Изображение повреждено или загружено не полностью.',
    upload_bad_pdf: 'PDF повреждён или защищён паролем.',
    upload_too_many_pixels: 'В изображении больше 50 мегапикселей. Сохраните уменьшенную копию.',
  },
};
