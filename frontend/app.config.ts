import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const config: ExpoConfig = {
  name: 'Door Catalog',
  slug: 'door-catalog',
  scheme: 'doorcatalog',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'com.example.doorcatalog' },
  android: {
    package: 'com.example.doorcatalog',
    // Deleting the app must clear the basket and designs.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#2563EB' },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160, backgroundColor: '#2563EB' }],
    ['expo-localization', { supportedLocales: ['en', 'ru'] }],
  ],
  experiments: { reactCompiler: true },
};

export default config;
