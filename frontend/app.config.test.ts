import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Platform } from 'react-native';

const MODULES = path.join(__dirname, '..', 'node_modules');
const EXPO = path.join(MODULES, 'expo');

// Prebuild writes native folders and edits package.json, so it runs on a copy of the app.
const copy = mkdtempSync(path.join(tmpdir(), 'door-prebuild-'));
const read = (...parts: string[]) => readFileSync(path.resolve(copy, ...parts), 'utf8');

const runExpo = (tool: string, ...args: string[]) =>
  execFileSync(process.execPath, [path.join(EXPO, 'bin', tool), ...args, '--platform', Platform.OS], {
    cwd: copy,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_GIT_STATUS: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });

beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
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
  const ASKED = ['Camera', 'LocationWhenInUse', 'PhotoLibraryAdd'];

  test('iOS asks only for the camera, location while in use and adding photos', () => {
    const plist = read('ios/DoorCatalog/Info.plist');
    expect(reasonsIn(plist).filter((reason) => reason !== 'LocalNetwork')).toEqual(ASKED);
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
    expect(reasonsIn(strings)).toEqual(ASKED);
    for (const line of strings.trim().split('\n')) expect(line).toMatch(wording);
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

  test('Android lets the stored state grow past 6 MB', () => {
    expect(read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=64');
  });

  test('Android keeps no backup, so deleting the app clears its data', () => {
    expect(read(MANIFEST)).toContain('android:allowBackup="false"');
  });
}
