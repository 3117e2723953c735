const { buildSync } = require('esbuild');
const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);

/** Xcode and Gradle bundle the app with this command. */
const isNativeBuild = process.argv.includes('export:embed');

config.transformer.getTransformOptions = async (_entries, { dev }) => {
  if (isNativeBuild && !dev && !process.env.EXPO_PUBLIC_API_URL?.trim()) {
    throw new Error('Set EXPO_PUBLIC_API_URL to the server’s address, such as https://doors.example.com.');
  }
  // A module runs when it is first used, so start-up pays for Home alone.
  return { transform: { experimentalImportSupport: true, inlineRequires: true } };
};

// Metro takes a library whole, and most of zod is translations that the app never shows. esbuild keeps what is used.
const zod = require.resolve('@doors/domain/src/zod.ts');
const usedZod = path.join(__dirname, '.expo', 'zod.js');
buildSync({ entryPoints: [zod], outfile: usedZod, bundle: true, format: 'esm' });

config.resolver.resolveRequest = (context, name, platform) => {
  const found = context.resolveRequest(context, name, platform);
  return found.filePath === zod ? { ...found, filePath: usedZod } : found;
};

module.exports = config;
