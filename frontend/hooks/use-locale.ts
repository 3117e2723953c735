import { asFieldCode } from '@doors/domain';
import { formatRoubles, TERMS, type Language } from '@doors/domain/src/plain';
import { useTranslation } from 'react-i18next';

/** What the domain words in the app's language: the trade's `terms`, prices and field errors. */
export function useLocale() {
  const { t, i18n } = useTranslation();
  const language: Language = i18n.language === 'ru' ? 'ru' : 'en';
  return {
    language,
    terms: TERMS[language],
    money: (roubles: number) => formatRoubles(roubles, language),
    fault: (code: string | undefined) => (code === undefined ? undefined : t(`faults.${asFieldCode(code)}`)),
  };
}
