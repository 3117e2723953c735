import type { StaffFieldCode } from '@doors/domain';
import { asRequestError, type FailureCode } from '../api/request';
import { wording } from './wording';

const fieldFaults = {
  required: 'Required',
  invalid: 'This value is not valid',
  too_long: 'Too long',
  too_small: 'Too small',
  too_big: 'Too large',
  whole_number: 'Enter a whole number',
  phone_invalid: 'Enter a Russian number, such as +7 812 000-00-00',
  url_invalid: 'Enter an address that starts with https:// or http://',
  date_invalid: 'Enter a date',
  option_unknown: 'One of the chosen options has been deleted. Choose again.',
  range_reversed: 'The end comes before the start',
  file_unknown: 'The server does not have this file. Upload it again.',
  picture_needed: 'A picture is needed here, not a PDF',
  category_unknown: 'This category has been deleted. Choose another.',
  centimetres: 'This looks like centimetres. Enter millimetres.',
} satisfies Partial<Record<StaffFieldCode, string>>;

const useFieldFaults = wording(fieldFaults, {
  required: 'Обязательное поле',
  invalid: 'Недопустимое значение',
  too_long: 'Слишком длинно',
  too_small: 'Слишком мало',
  too_big: 'Слишком много',
  whole_number: 'Введите целое число',
  phone_invalid: 'Введите российский номер, например +7 812 000-00-00',
  url_invalid: 'Введите адрес, который начинается с https:// или http://',
  date_invalid: 'Введите дату',
  option_unknown: 'Одна из выбранных опций удалена. Выберите заново.',
  range_reversed: 'Конец раньше начала',
  file_unknown: 'На сервере нет этого файла. Загрузите его снова.',
  picture_needed: 'Здесь нужно изображение, а не PDF',
  category_unknown: 'Эта категория удалена. Выберите другую.',
  centimetres: 'Похоже на сантиметры. Введите миллиметры.',
});

const failures = {
  unreachable: 'The server did not answer. Check the connection and try again.',
  server_error: 'The server could not do this. Try again, and tell whoever runs it if this goes on.',
  invalid: 'Not saved. Correct the marked fields.',
  too_large: 'This is too large. A file may be up to 20 MB.',
  too_many_requests: 'Too many attempts. Wait a few minutes and try again.',
  not_found: 'This record does not exist. Someone may have deleted it.',
  wrong_password: 'Wrong password',
  wrong_origin: 'The server does not know this address. Open the page at the address in its PUBLIC_URL setting.',
  edit_conflict: 'Not saved: someone else has changed this since you opened it.',
  in_use: 'Other records use this one.',
  status_step: 'The order has moved on, and this step is no longer possible.',
  upload_missing: 'The file is empty.',
  upload_not_image: 'This kind of file cannot be used here. Choose a JPEG, PNG, WebP or TIFF picture.',
  upload_heic: 'HEIC photos cannot be read. Export the photo as JPEG.',
  upload_damaged: 'The picture is damaged or incomplete.',
  upload_bad_pdf: 'The PDF is damaged or protected by a password.',
  upload_too_many_pixels: 'The picture has more than 50 megapixels. Save a smaller copy.',
  storage_full: 'The server’s disk is full, so nothing was saved.',
} satisfies Partial<Record<FailureCode, string>>;

const useFailures = wording(failures, {
  unreachable: 'Сервер не ответил. Проверьте соединение и повторите.',
  server_error: 'Сервер не смог выполнить действие. Повторите, а если не поможет, сообщите администратору.',
  invalid: 'Не сохранено. Исправьте отмеченные поля.',
  too_large: 'Слишком большой объём. Файл может быть до 20 МБ.',
  too_many_requests: 'Слишком много попыток. Подождите несколько минут.',
  not_found: 'Такой записи нет. Возможно, её удалили.',
  wrong_password: 'Неверный пароль',
  wrong_origin: 'Сервер не знает этот адрес. Откройте страницу по адресу из настройки PUBLIC_URL.',
  edit_conflict: 'Не сохранено: кто-то изменил эту запись после того, как вы её открыли.',
  in_use: 'Эта запись используется в других.',
  status_step: 'Статус заказа уже изменился, и этот шаг невозможен.',
  upload_missing: 'Файл пуст.',
  upload_not_image: 'Такой файл здесь не подходит. Выберите изображение JPEG, PNG, WebP или TIFF.',
  upload_heic: 'Фотографии HEIC не читаются. Сохраните фото как JPEG.',
  upload_damaged: 'Изображение повреждено или загружено не полностью.',
  upload_bad_pdf: 'PDF повреждён или защищён паролем.',
  upload_too_many_pixels: 'В изображении больше 50 мегапикселей. Сохраните уменьшенную копию.',
  storage_full: 'На диске сервера нет места, ничего не сохранено.',
});

export function useFaultText() {
  const words = useFieldFaults();
  return (code: string) => (words as Record<string, string>)[code] ?? words.invalid;
}

export function useFailureText() {
  const words = useFailures();
  return (error: unknown) => (words as Record<string, string>)[asRequestError(error).code] ?? words.server_error;
}
