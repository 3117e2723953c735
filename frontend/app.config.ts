import APP_PATHS from '@doors/domain/src/app-paths.json';
import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';
import { version } from './package.json';

/**
 * Why the app asks. iOS shows these in its questions; Android words its own. The app never asks for motion or for
 * reading photos, but its libraries link both, and the App Store refuses an upload that gives no reason for them.
 */
const REASONS = {
  en: {
    NSCameraUsageDescription: 'The camera shows the door you chose in your own doorway.',
    NSLocationWhenInUseUsageDescription: 'Your location is used to list the nearest stores first.',
    NSPhotoLibraryAddUsageDescription: 'Photos of a door in your room are saved to your gallery.',
    NSPhotoLibraryUsageDescription: 'Your gallery is used only to save photos of a door in your room.',
    NSMotionUsageDescription:
      'Motion data is part of the location service that lists the nearest stores. It is not stored.',
  },
  ru: {
    NSCameraUsageDescription: 'Камера нужна, чтобы показать выбранную дверь в вашем проёме.',
    NSLocationWhenInUseUsageDescription: 'Геопозиция нужна, чтобы показать сначала ближайшие салоны.',
    NSPhotoLibraryAddUsageDescription: 'Фото двери в вашей комнате сохраняются в галерею.',
    NSPhotoLibraryUsageDescription: 'Галерея нужна только для сохранения фото двери в вашей комнате.',
    NSMotionUsageDescription:
      'Данные о движении использует служба геопозиции при поиске ближайших салонов. Они не сохраняются.',
  },
};

/** The project template and the libraries' own manifests would add these, and the app uses none. */
const UNUSED_ON_ANDROID = ['READ_EXTERNAL_STORAGE', 'READ_MEDIA_VISUAL_USER_SELECTED', 'SYSTEM_ALERT_WINDOW'];

/** Links to the server open the app. The systems allow that only for https, and ask the server whether it agrees. */
const server = URL.parse(process.env.EXPO_PUBLIC_API_URL?.trim() ?? '');
const linkHosts = server?.protocol === 'https:' ? [server.hostname] : [];

const config: ExpoConfig = {
  name: 'Door Catalog',
  slug: 'door-catalog',
  scheme: 'doorcatalog',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'com.example.doorcatalog',
    supportsTablet: true,
    ...(linkHosts.length > 0 && { associatedDomains: linkHosts.map((host) => `applinks:${host}`) }),
  },
  android: {
    package: 'com.example.doorcatalog',
    // Deleting the app must clear the basket and designs.
    allowBackup: false,
    blockedPermissions: UNUSED_ON_ANDROID.map((name) => `android.permission.${name}`),
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ path: '/' }, ...APP_PATHS.map((pathPrefix) => ({ pathPrefix }))].map((path) => ({
        scheme: 'https',
        host,
        ...path,
      })),
    })),
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#2563EB' },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  locales: { en: { ios: REASONS.en }, ru: { ios: REASONS.ru } },
  plugins: [
    '@rnmapbox/maps',
    // Built with the iOS 27 SDK, an app without the scene life cycle stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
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
        motionUsagePermission: REASONS.en.NSMotionUsageDescription,
      },
    ],
    [
      'expo-media-library',
      {
        savePhotosPermission: REASONS.en.NSPhotoLibraryAddUsageDescription,
        photosPermission: REASONS.en.NSPhotoLibraryUsageDescription,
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
