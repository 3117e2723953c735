// Compiles for Jest. Babel takes dozens of times as long as esbuild, so it gets only the files that need it.
const { createTransformer: createBabel } = require('babel-jest');
const esbuild = require('esbuild');
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const APP = path.join(__dirname, '..', '..', 'frontend');
const VERSION = readFileSync(module.filename) + esbuild.version;

const LIBRARY = /[\\/]node_modules[\\/]/;
const ANIMATION_RUNTIME = /[\\/]node_modules[\\/]react-native-(reanimated|worklets)[\\/]/;

/** The app is compiled as it is for a phone. Flow, native views, hoisted mocks and worklets need Babel's plugins. */
function needsBabel(source, file) {
  if (file.startsWith(APP) && !LIBRARY.test(file)) return true;
  if (/@flow|codegenNative|jest\.mock\(/.test(source)) return true;
  // Under Jest the runtime calls its own worklets as plain functions, but it reads what its callers' worklets capture.
  return /['"](worklet|react-native-reanimated)['"]/.test(source) && !ANIMATION_RUNTIME.test(file);
}

exports.createTransformer = ({ platform }) => {
  const babel = createBabel({
    configFile: path.join(APP, 'babel.config.js'),
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  });
  const quick = {
    getCacheKey: (source, file) =>
      createHash('sha1').update([VERSION, platform, file, source].join('\0')).digest('hex'),
    process: (source, file) =>
      esbuild.transformSync(source, {
        sourcefile: file,
        loader: /\.(tsx?)$/.exec(file)?.[1] ?? 'jsx',
        format: 'cjs',
        jsx: 'automatic',
        supported: { 'dynamic-import': false },
        define: platform && { 'process.env.EXPO_OS': JSON.stringify(platform) },
        tsconfigRaw: { compilerOptions: { useDefineForClassFields: !LIBRARY.test(file) } },
        sourcemap: true,
      }),
  };
  const compilerFor = (source, file) => (needsBabel(source, file) ? babel : quick);
  return {
    getCacheKey: (source, file, options) => compilerFor(source, file).getCacheKey(source, file, options),
    process: (source, file, options) => compilerFor(source, file).process(source, file, options),
  };
};
