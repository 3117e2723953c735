import '@/locales';
import i18next from 'i18next';

const flatten = (words, prefix = '') =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
const wordsIn = (language) => Object.fromEntries(flatten(i18next.getResourceBundle(language, 'translation')));
const slots = (text) => [...new Set(text.match(/{{.+?}}/g))].sort();

test('Russian fills the same slots as English and has all its plural forms', () => {
  const russian = wordsIn('ru');
  for (const [key, text] of Object.entries(wordsIn('en'))) {
    if (!key.endsWith('_one')) expect([key, slots(russian[key])]).toEqual([key, slots(text)]);
    else for (const form of ['few', 'many']) expect(Object.keys(russian)).toContain(key.replace(/one$/, form));
  }
});

test.each([
  [21, 'ru', '21 модель'],
  [3, 'ru', '3 модели'],
  [112, 'ru', '112 моделей'],
  [5000, 'ru', '5\u00a0000 моделей'],
  [5000, 'en', '5,000 models'],
])('%d models in %s', (count, lng, text) => {
  expect(i18next.t('doors.count', { count, lng })).toBe(text);
});
