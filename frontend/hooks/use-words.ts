import { asFieldCode, formatRoubles, TERMS, type Language } from '@doors/domain';
import { useTranslation } from 'react-i18next';

/** The app's own words (`t`), the trade's (`terms`), prices and field errors, in the device's language. */
export function useWords() {
  const { t, i18n } = useTranslation();
  const language: Language = i18n.language === 'ru' ? 'ru' : 'en';
  return {
    t,
    language,
    terms: TERMS[language],
    money: (roubles: number) => formatRoubles(roubles, language),
    fault: (code: string | undefined) => (code === undefined ? undefined : t(`faults.${asFieldCode(code)}`)),
  };
}
