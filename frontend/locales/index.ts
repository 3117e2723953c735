import { LANGUAGES, type Language } from '@doors/domain/src/plain';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { deviceLanguages } from '@/services/device/languages';
import { basket } from './basket';
import { checkout } from './checkout';
import { common } from './common';
import { configurator } from './configurator';
import { doors } from './doors';
import { faults } from './faults';
import { feedback } from './feedback';
import { home } from './home';
import { news } from './news';
import { orders } from './orders';
import { products } from './products';
import { saved } from './saved';
import { stores } from './stores';
import { systems } from './systems';
import { tryOn } from './try-on';

const FEATURES = {
  common,
  faults,
  home,
  doors,
  configurator,
  saved,
  basket,
  checkout,
  orders,
  systems,
  feedback,
  tryOn,
  products,
  stores,
  news,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Name in keyof typeof FEATURES]: (typeof FEATURES)[Name]['en'] } };
  }
}

const wordsIn = (language: Language) => ({
  translation: Object.fromEntries(Object.entries(FEATURES).map(([name, words]) => [name, words[language]])),
});

const spoken = deviceLanguages().map((code) => LANGUAGES.find((language) => language === code));

void i18next.use(initReactI18next).init({
  lng: spoken.find(Boolean) ?? 'en',
  resources: { en: wordsIn('en'), ru: wordsIn('ru') },
  initAsync: false,
  // React already shows every value as text.
  interpolation: { escapeValue: false },
});
