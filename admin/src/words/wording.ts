import { formatRoubles, TERMS, type Language } from '@doors/domain';
import { useLocaleState } from 'react-admin';

export function useLanguage(): Language {
  const [locale] = useLocaleState();
  return locale === 'ru' ? 'ru' : 'en';
}

/** Makes the hook for one part's words. The compiler holds the Russian to the English keys. */
export function wording<Words>(en: Words, ru: NoInfer<Words>) {
  return function useWords(): Words {
    return useLanguage() === 'ru' ? ru : en;
  };
}

export const useTerms = wording(TERMS.en, TERMS.ru);

export function useFormats() {
  const language = useLanguage();
  const locale = language === 'ru' ? 'ru' : 'en-GB';
  return {
    language,
    price: (value: number) => formatRoubles(value, language),
    moment: (iso: string) =>
      new Date(iso).toLocaleString(locale, { dateStyle: 'medium', timeStyle: 'short', timeZone: 'Europe/Moscow' }),
    day: (date: string) => new Date(date).toLocaleDateString(locale, { dateStyle: 'long', timeZone: 'UTC' }),
  };
}
