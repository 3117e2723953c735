import metadata from 'libphonenumber-js/max/metadata';

/**
 * Russia's numbering plan alone. libphonenumber walks every country that it is given for each number it checks, and
 * the app's bundle holds only this value: see frontend/metro.trim.js.
 */
export const RUSSIAN_PLAN: typeof metadata = {
  ...metadata,
  country_calling_codes: { 7: ['RU'] },
  countries: { RU: metadata.countries.RU },
  nonGeographic: {},
};
