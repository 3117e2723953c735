const { buildSync } = require('esbuild');
const phonePlans = require('libphonenumber-js/max/metadata');
const { writeFileSync } = require('node:fs');
const path = require('node:path');

const generated = (name) => path.join(__dirname, '.expo', name);

/**
 * Metro takes a library whole. Most of zod is translations that the app never shows, and most of libphonenumber is
 * parsers and other countries' numbering plans, so this gives Metro a copy of each with only what the app uses.
 */
exports.trimmedResolver = () => {
  const exportLists = ['zod', 'libphonenumber'].map((name) => require.resolve(`@doors/domain/src/${name}.ts`));
  buildSync({ entryPoints: exportLists, outdir: generated(''), bundle: true, format: 'esm' });

  const { version, countries } = phonePlans;
  const russia = { version, country_calling_codes: { 7: ['RU'] }, countries: { RU: countries.RU }, nonGeographic: {} };
  writeFileSync(generated('phone-plan.json'), JSON.stringify(russia));

  return (context, name, platform) => {
    const found = context.resolveRequest(context, name, platform);
    if (name === 'libphonenumber-js/max/metadata') return { ...found, filePath: generated('phone-plan.json') };
    if (!exportLists.includes(found.filePath)) return found;
    return { ...found, filePath: generated(`${path.basename(found.filePath, '.ts')}.js`) };
  };
};
