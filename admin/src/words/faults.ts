import { formatCount, type StaffFieldCode } from '@doors/domain';
import { asRequestError, type FailureCode } from '../api/request';
import { artFaults } from '../doors/fault-words';
import { inboxFaults } from '../inbox/fault-words';
import { rangeFaults } from '../records/fault-words';
import { systemFaults } from '../systems/fault-words';
import { useLanguage, wording } from './wording';

const fieldFaults = {
  required: 'Required',
  invalid: 'This value is not valid',
  too_long: 'Too long',
  too_small: 'Too small',
  too_big: 'Too large',
  whole_number: 'Enter a whole number',
  phone_invalid: 'Enter a Russian number, such as +7 812 000-00-00',
  url_invalid: 'Enter an address that starts with https:// or http://',
  date_invalid: 'Enter the day, month and year',
  option_unknown: 'One of the chosen options has been deleted. Choose again.',
  range_reversed: 'The end comes before the start',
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
  date_invalid: 'Введите день, месяц и год',
  option_unknown: 'Одна из выбранных опций удалена. Выберите заново.',
  range_reversed: 'Конец раньше начала',
});

const useLimitFaults = wording<Record<string, (limit: string) => string>>(
  {
    too_long: (limit) => `Too long: at most ${limit} characters`,
    too_many: (limit) => `Too many: at most ${limit}`,
    too_small: (limit) => `Too small: at least ${limit}`,
    too_big: (limit) => `Too large: at most ${limit}`,
  },
  {
    too_long: (limit) => `Слишком длинно: не больше ${limit} символов`,
    too_many: (limit) => `Слишком много: не больше ${limit}`,
    too_small: (limit) => `Слишком мало: не меньше ${limit}`,
    too_big: (limit) => `Слишком много: не больше ${limit}`,
  },
);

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
  storage_full: 'На диске сервера нет места, ничего не сохранено.',
});

/** The faults that belong to one part of the page are worded there. */
function useOwnFaults() {
  const language = useLanguage();
  return { ...artFaults[language], ...rangeFaults[language], ...inboxFaults[language], ...systemFaults[language] };
}

export function useFaultText() {
  const words = { ...useFieldFaults(), ...useOwnFaults() };
  const limitFaults = useLimitFaults();
  const language = useLanguage();
  return (message: string) => {
    const [code = '', limit] = message.split(':');
    const withLimit = limit && limitFaults[code]?.(formatCount(Number(limit), language));
    return withLimit || ((words as Record<string, string>)[code] ?? words.invalid);
  };
}

export function useFailureText() {
  const words = { ...useFailures(), ...useOwnFaults() };
  return (error: unknown) => (words as Record<string, string>)[asRequestError(error).code] ?? words.server_error;
}
