const { buildSync } = require('esbuild');
const { writeFileSync } = require('node:fs');
const path = require('node:path');

const inDomain = (name) => require.resolve(`@doors/domain/src/${name}.ts`);
const copyOf = (file) => path.join(__dirname, '.expo', `${path.basename(file, '.ts')}.js`);

/**
 * Metro takes a library whole. Most of zod is translations that the app never shows, and most of libphonenumber is
 * parsers and other countries' numbering plans, so this gives Metro a copy of each with only what the app uses.
 */
exports.trimmedResolver = () => {
  const exportLists = ['zod', 'libphonenumber'].map(inDomain);
  for (const file of exportLists)
    buildSync({ entryPoints: [file], outfile: copyOf(file), bundle: true, format: 'esm' });

  const plan = inDomain('phone-plan');
  const { RUSSIAN_PLAN } = require('tsx/cjs/api').require(plan, plan);
  writeFileSync(copyOf(plan), `export const RUSSIAN_PLAN = ${JSON.stringify(RUSSIAN_PLAN)};`);

  const trimmed = [...exportLists, plan];
  return (context, name, platform) => {
    // The form resolvers `require` this library, which would bring its CommonJS build beside the one that the app imports.
    const asked = name === 'react-hook-form' ? { ...context, isESMImport: true } : context;
    const found = context.resolveRequest(asked, name, platform);
    return trimmed.includes(found.filePath) ? { ...found, filePath: copyOf(found.filePath) } : found;
  };
};
