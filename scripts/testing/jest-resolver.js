// Jest remembers where a plain import leads, but asks again for each `@/…` and `react-native`, which are mapped.
const resolve = require('react-native-worklets/jest/resolver');

const found = new Map();

module.exports = (request, options) => {
  const key = [request, options.basedir, options.extensions, options.conditions, options.paths].join('\0');
  if (!found.has(key)) found.set(key, resolve(request, options));
  return found.get(key);
};
