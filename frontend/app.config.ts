import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';
import { version } from './package.json';

/** Why the app asks. iOS shows these in its questions; Android words its own. */
const REASONS = {
  en: {
    NSCameraUsageDescription: 'The camera shows the door you chose in your own doorway.',
    NSLocationWhenInUseUsageDescription: 'Your location is used to list the nearest stores first.',
    NSPhotoLibraryAddUsageDescription: 'Photos of a door in your room are saved to your gallery.',
  },
  ru: {
    NSCameraUsageDescription: 'Камера нужна, чтобы показать выбранную дверь в вашем проёме.',
    NSLocationWhenInUseUsageDescription: 'Геопозиция нужна, чтобы показать сначала ближайшие салоны.',
    NSPhotoLibraryAddUsageDescription: 'Фото двери в вашей комнате сохраняются в галерею.',
  },
};

/** The project template and the libraries' own manifests would add these, and the app uses none. */
const UNUSED_ON_ANDROID = ['READ_EXTERNAL_STORAGE', 'READ_MEDIA_VISUAL_USER_SELECTED', 'SYSTEM_ALERT_WINDOW'];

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
    blockedPermissions: UNUSED_ON_ANDROID.map((name) => `android.permission.${name}`),
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#2563EB' },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  locales: { en: { ios: REASONS.en }, ru: { ios: REASONS.ru } },
  plugins: [
    '@rnmapbox/maps',
    [
      'expo-camera',
      {
        cameraPermission: REASONS.en.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: REASONS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        savePhotosPermission: REASONS.en.NSPhotoLibraryAddUsageDescription,
        photosPermission: false,
        granularPermissions: [],
      },
    ],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160, backgroundColor: '#2563EB' }],
    ['expo-localization', { supportedLocales: ['en', 'ru'] }],
  ],
  experiments: { reactCompiler: true },
};

/** AsyncStorage on Android stops at 6 MB unless told otherwise, which a builder's order history can outgrow. */
export default withGradleProperties(config, (gradle) => {
  const key = 'AsyncStorage_db_size_in_MB';
  const others = gradle.modResults.filter((item) => item.type !== 'property' || item.key !== key);
  return { ...gradle, modResults: [...others, { type: 'property', key, value: '64' }] };
});
