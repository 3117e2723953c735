import type { Language } from '@doors/domain';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { ru } from 'date-fns/locale/ru';
import { parseISO } from 'date-fns/parseISO';

const LOCALES = { en: enGB, ru };

/** "4 January 2027". A bare date is read as that day wherever the phone is, so it never shifts. */
export const longDate = (iso: string, language: Language) =>
  format(parseISO(iso), 'd MMMM yyyy', { locale: LOCALES[language] });

export const dateAndTime = (iso: string, language: Language) =>
  format(parseISO(iso), 'd MMM yyyy, HH:mm', { locale: LOCALES[language] });
