const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const TESTS = ['**/*.test.*', '**/testing/**', 'backend/tests/**', 'e2e/**'];

const forbid = (files, group, message) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

/** Each layer may import only those after it. */
const oneWay = (root, layers, importOf) =>
  layers.slice(1).map((folders, at) =>
    forbid(
      folders.map((folder) => `${root}/${folder}/**`),
      layers.slice(0, at + 1).flatMap((above) => above.map(importOf)),
      `Imports run one way: ${layers.map((layer) => layer.join(', ')).join(' → ')} → domain.`,
    ),
  );

module.exports = defineConfig([
  globalIgnores(['**/dist/', '.cache/', '**/.expo/', 'data/', 'frontend/{ios,android}/', '**/test-results/']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: Object.assign({}, ...typescript.configs.strict.map((config) => config.rules)),
  },
  {
    // tsc already resolves every import, and much faster.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  forbid(['domain/**'], ['node:*', 'react*', 'expo*', '@doors/*'], 'The domain has no I/O and no React.'),
  ...oneWay('frontend', [['app'], ['components'], ['hooks'], ['stores'], ['services']], (folder) => `@/${folder}/*`),
  ...oneWay('backend/src', [['routes'], ['controllers'], ['services'], ['db']], (folder) => `**/${folder}/*`),
]);
