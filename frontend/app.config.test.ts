import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Platform } from 'react-native';
import { STACK_PATHS, TAB_PATHS } from '@/config/routes';

const MODULES = path.join(__dirname, '..', 'node_modules');
const EXPO = path.join(MODULES, 'expo');

// Prebuild writes native folders and edits package.json, so it runs on a copy of the app.
const copy = mkdtempSync(path.join(tmpdir(), 'door-prebuild-'));
const read = (...parts: string[]) => readFileSync(path.resolve(copy, ...parts), 'utf8');

let apiUrl = 'https://doors.example.com/';

const runExpo = (tool: string, ...args: string[]) =>
  execFileSync(process.execPath, [path.join(EXPO, 'bin', tool), ...args, '--platform', Platform.OS], {
    cwd: copy,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_GIT_STATUS: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
    },
    encoding: 'utf8',
    stdio: 'pipe',
  });

beforeAll(() => {
  for (const name of ['app.config.ts', 'metro.config.js', 'metro.trim.js', 'index.ts', 'package.json', 'assets']) {
    cpSync(path.join(__dirname, name), path.join(copy, name), { recursive: true });
  }
  symlinkSync(MODULES, path.join(copy, 'node_modules'), 'junction');
  runExpo('cli', 'prebuild', '--no-install', '--template', path.join(EXPO, 'template.tgz'));
}, 180_000);

afterAll(() => rmSync(copy, { recursive: true, force: true }));

const reasonsIn = (text: string) => [...text.matchAll(/NS(\w+)UsageDescription/g)].map((match) => match[1]).sort();

function permissionsIn(manifest: string) {
  return [...manifest.matchAll(/<uses-permission\b[^>]*>/g)].map(([tag]) => ({
    name: /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)[1],
    removed: tag.includes('tools:node="remove"'),
  }));
}

/** The release manifests of the libraries that Gradle will link, and merge into the app's. */
function libraryManifests(): string[] {
  const { modules } = JSON.parse(runExpo('autolinking', 'resolve', '--json'));
  const { dependencies } = JSON.parse(runExpo('autolinking', 'react-native-config', '--json'));
  return [
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
    path.join(MODULES, 'react-native', 'ReactAndroid'),
  ]
    .flatMap((folder) => ['main', 'release'].map((variant) => path.join(folder, 'src', variant, 'AndroidManifest.xml')))
    .filter(existsSync);
}

if (Platform.OS === 'ios') {
  const REASONS = ['Camera', 'LocationWhenInUse', 'Motion', 'PhotoLibrary', 'PhotoLibraryAdd'];

  test('iOS has a reason for all that the app and its libraries link, and no others', () => {
    const plist = read('ios/DoorCatalog/Info.plist');
    expect(reasonsIn(plist).filter((reason) => reason !== 'LocalNetwork')).toEqual(REASONS);
    expect(plist).not.toContain('UIBackgroundModes');
    // The development client finds Metro on the local network. A build step drops that entry from a release.
    expect(plist).toMatch(/NSLocalNetworkUsageDescription<\/key>\s*<string>Expo Dev Launcher/);
    expect(read('ios/DoorCatalog.xcodeproj/project.pbxproj')).toContain('Strip Local Network Keys for Release');
  });

  test.each([
    ['en', /^\w+ = "[A-Z]/],
    ['ru', /^\w+ = "[А-Я]/],
  ])('iOS gives each reason in %s', (language, wording) => {
    const strings = read(`ios/DoorCatalog/Supporting/${language}.lproj/InfoPlist.strings`);
    expect(reasonsIn(strings)).toEqual(REASONS);
    for (const line of strings.trim().split('\n')) expect(line).toMatch(wording);
  });

  test('iOS starts through the scene life cycle, with a delegate that Expo ships', () => {
    const [, delegate] = /UISceneDelegateClassName<\/key>\s*<string>(\w+)/.exec(read('ios/DoorCatalog/Info.plist'));
    expect(read(EXPO, 'ios/AppDelegates/ExpoAppSceneDelegate.swift')).toContain(`@objc(${delegate})`);
    const appDelegate = read('ios/DoorCatalog/AppDelegate.swift');
    expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
    expect(appDelegate).not.toContain('UIWindow(frame');
  });

  test('iOS claims the server’s links', () => {
    expect(read('ios/DoorCatalog/DoorCatalog.entitlements')).toContain('<string>applinks:doors.example.com</string>');
  });
} else {
  const MANIFEST = 'android/app/src/main/AndroidManifest.xml';

  test('Android, with its libraries merged in, asks only for the camera, location while in use and adding photos', () => {
    const libraries = libraryManifests();
    expect(libraries.join()).toMatch(/expo-media-library.*rnmapbox/);
    const declared = [MANIFEST, ...libraries].flatMap((file) => permissionsIn(read(file)));
    const removed = declared.filter((entry) => entry.removed).map(({ name }) => name);
    const kept = new Set(declared.map(({ name }) => name).filter((name) => !removed.includes(name)));

    const asked = ['CAMERA', 'ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'WRITE_EXTERNAL_STORAGE'];
    const grantedAtInstall = ['INTERNET', 'ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE', 'VIBRATE'];
    expect(kept).toEqual(new Set([...asked, ...grantedAtInstall]));
    expect(read(MANIFEST)).toMatch(/WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="32"/);
  });

  test('Android claims the server’s links to screens, and leaves the admin page and files to the browser', () => {
    const [filter] = /<intent-filter android:autoVerify="true".*?<\/intent-filter>/s.exec(read(MANIFEST));
    const prefixes = [
      ...filter.matchAll(/scheme="https" android:host="doors.example.com" android:pathPrefix="(.+?)"/g),
    ];
    const opens = (link) => prefixes.some(([, prefix]) => link.startsWith(prefix));
    const { Home, OrderPlaced, NotFound, ...linked } = { ...TAB_PATHS, ...STACK_PATHS };
    expect(Object.values(linked).filter((screen) => !opens(`/${screen}`))).toEqual([]);
    expect(['/admin', '/media/report.pdf'].filter(opens)).toEqual([]);
  });

  test('Android lets the stored state grow past 6 MB', () => {
    expect(read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=64');
  });

  test('Android keeps no backup, so deleting the app clears its data', () => {
    expect(read(MANIFEST)).toContain('android:allowBackup="false"');
  });
}

test('a release is not bundled without the server’s address', () => {
  apiUrl = '';
  const bundle = () => runExpo('cli', 'export:embed', '--dev', 'false', '--bundle-output', path.join(copy, 'main.js'));
  expect(bundle).toThrow('Set EXPO_PUBLIC_API_URL');
});
