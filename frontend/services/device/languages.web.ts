/** expo-localization also works out separators and currencies, which loads the browser's locale data. */
export const deviceLanguages = () => navigator.languages.map((tag) => tag.split('-')[0]?.toLowerCase());
