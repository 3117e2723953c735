import '@/locales';
import { asFieldCode } from '@doors/domain';
import { formatRoubles, TERMS, type Language } from '@doors/domain/src/plain';
import i18next, { type TFunction } from 'i18next';
import { useSyncExternalStore } from 'react';

/** i18next takes as long over a fixed phrase as React does to render it, so each is looked up once. */
function remembering(translate: TFunction): TFunction {
  const lookUp = translate as (key: string, values?: object) => string;
  const phrases: Record<string, string> = {};
  return ((key: string, values?: object) =>
    values ? lookUp(key, values) : (phrases[key] ??= lookUp(key))) as TFunction;
}

function currentWords() {
  const language: Language = i18next.language === 'ru' ? 'ru' : 'en';
  const t = remembering(i18next.getFixedT(language));
  return {
    t,
    language,
    terms: TERMS[language],
    money: (roubles: number) => formatRoubles(roubles, language),
    fault: (code: string | undefined) => (code === undefined ? undefined : t(`faults.${asFieldCode(code)}`)),
  };
}

let words = currentWords();
i18next.on('languageChanged', () => (words = currentWords()));

const readWords = () => words;

function followLanguage(listener: () => void) {
  i18next.on('languageChanged', listener);
  return () => i18next.off('languageChanged', listener);
}

/** The app's own words (`t`), the trade's (`terms`), prices and field errors, in the device's language. */
export const useWords = () => useSyncExternalStore(followLanguage, readWords);
