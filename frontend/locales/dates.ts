import type { Language } from '@doors/domain';
import { intlFormat } from 'date-fns/intlFormat';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

const LOCALES = { en: 'en-GB', ru: 'ru-RU' };

/** A bare date is read as that day wherever the phone is, so it never shifts. The system names the month. */
const day = (iso: string, month: 'long' | 'short', language: Language) =>
  intlFormat(parseISO(iso), { day: 'numeric', month, year: 'numeric' }, { locale: LOCALES[language] });

/** "4 January 2027". */
export const longDate = (iso: string, language: Language) => day(iso, 'long', language);

/** "4 Jan 2027, 09:05". */
export const dateAndTime = (iso: string, language: Language) =>
  `${day(iso, 'short', language)}, ${lightFormat(parseISO(iso), 'HH:mm')}`;
