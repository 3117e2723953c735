const { buildSync } = require('esbuild');
const phonePlans = require('libphonenumber-js/max/metadata');
const { writeFileSync } = require('node:fs');
const path = require('node:path');

const generated = (name) => path.join(__dirname, '.expo', name);

/**
 * Metro takes a library whole. Most of zod is translations that the app never shows, and most of libphonenumber is
 * other countries' numbering plans, so this gives Metro a copy of each with only what the app uses.
 */
exports.trimmedResolver = () => {
  const zod = require.resolve('@doors/domain/src/zod.ts');
  buildSync({ entryPoints: [zod], outfile: generated('zod.js'), bundle: true, format: 'esm' });

  const { version, countries } = phonePlans;
  const russia = { version, country_calling_codes: { 7: ['RU'] }, countries: { RU: countries.RU }, nonGeographic: {} };
  writeFileSync(generated('phone-plan.json'), JSON.stringify(russia));

  return (context, name, platform) => {
    const found = context.resolveRequest(context, name, platform);
    if (name === 'libphonenumber-js/max/metadata') return { ...found, filePath: generated('phone-plan.json') };
    return found.filePath === zod ? { ...found, filePath: generated('zod.js') } : found;
  };
};
