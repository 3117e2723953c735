// Hermes may lack Intl.PluralRules, which Russian plurals need.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';

/** The codes of the languages that the device is set to, the preferred one first. */
export const deviceLanguages = () => getLocales().map((locale) => locale.languageCode);
