const { getDefaultConfig } = require('expo/metro-config');
const { trimmedResolver } = require('./metro.trim');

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

config.resolver.resolveRequest = trimmedResolver();

module.exports = config;
