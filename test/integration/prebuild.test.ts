import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';
import packageLock from '../../package-lock.json';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, getProjectPath } from '../../scripts/expo-export';

let projectDirectory;
const readGeneratedFile = async (relativePath) =>
  (await readFile(path.join(projectDirectory, relativePath), 'utf8')).replace(/>\s+</g, '><');

beforeAll(async () => {
  projectDirectory = await mkdtemp(path.join(tmpdir(), 'saltbush-prebuild-'));
  for (const name of ['package.json', 'app.config.js', 'assets']) {
    await cp(getProjectPath(`mobile/${name}`), path.join(projectDirectory, name), { recursive: true });
  }
  await symlink(getProjectPath('node_modules'), path.join(projectDirectory, 'node_modules'));
  await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT, CI: '1', EXPO_PUBLIC_API_URL: 'https://maps.example.com' },
  });
});
afterAll(() => rm(projectDirectory, { recursive: true, force: true }));

function listPermissions(manifest) {
  return [
    ...manifest.matchAll(/<uses-permission\s+android:name="(?:android\.permission\.)?([\w.]+)"([^>]*)>/g),
  ].map(([, name, attributes]) => ({ name, isRemoved: attributes.includes('tools:node="remove"') }));
}

/** The manifests that Gradle merges into the app's, apart from those of Maven dependencies. */
function readLibraryManifests() {
  return Promise.all(
    Object.keys(packageLock.packages)
      .map((packagePath) => getProjectPath(path.join(packagePath, 'android/src/main/AndroidManifest.xml')))
      .filter((manifestPath) => existsSync(manifestPath))
      .map((manifestPath) => readFile(manifestPath, 'utf8')),
  );
}

test('the Android manifests of the app and its libraries request exactly the permissions that the app uses', async () => {
  const appPermissions = listPermissions(await readGeneratedFile('android/app/src/main/AndroidManifest.xml'));
  const libraryPermissions = (await readLibraryManifests()).flatMap(listPermissions);
  const names = new Set(
    [...appPermissions, ...libraryPermissions].filter(({ isRemoved }) => !isRemoved).map(({ name }) => name),
  );
  for (const { name, isRemoved } of appPermissions) if (isRemoved) names.delete(name);
  expect([...names].sort()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    // expo-image-picker needs the two storage permissions on Android 12 and earlier.
    'READ_EXTERNAL_STORAGE',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('the Android manifest handles the app scheme and verified share links', async () => {
  const manifest = await readGeneratedFile('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toContain('<data android:scheme="saltbush"/>');
  expect(manifest).toMatch(
    /android:autoVerify="true".*android:host="maps\.example\.com" android:pathPrefix="\/app\/shared\/"/,
  );
});

test('Info.plist enables background location and explains exactly the permissions that the app uses', async () => {
  const infoPlist = await readGeneratedFile('ios/Saltbush/Info.plist');
  const descriptions = Object.fromEntries(
    [...infoPlist.matchAll(/<key>NS(\w+)UsageDescription<\/key><string>(.*?)</g)].map(([, name, text]) => [
      name,
      text,
    ]),
  );
  const ownText = expect.stringMatching(/^Saltbush /);
  expect(descriptions).toEqual({
    Camera: ownText,
    LocalNetwork: expect.stringContaining('Expo Dev Launcher'),
    LocationAlwaysAndWhenInUse: ownText,
    LocationWhenInUse: ownText,
    Motion: ownText,
    PhotoLibrary: ownText,
  });
  expect(await readGeneratedFile('ios/Saltbush.xcodeproj/project.pbxproj')).toContain(
    'Strip Local Network Keys for Release',
  );
  expect(infoPlist).toMatch(/<key>UIBackgroundModes<\/key><array>(<string>\w+<\/string>)*<string>location</);
});

test('the iOS project handles the app scheme and universal links', async () => {
  expect(await readGeneratedFile('ios/Saltbush/Info.plist')).toContain(
    '<key>CFBundleURLSchemes</key><array><string>saltbush</string>',
  );
  expect(await readGeneratedFile('ios/Saltbush/Saltbush.entitlements')).toContain(
    'applinks:maps.example.com',
  );
});

test('the iOS project adopts the scene lifecycle', async () => {
  expect(await readGeneratedFile('ios/Saltbush/Info.plist')).toContain(
    '<key>UISceneDelegateClassName</key><string>EXExpoAppSceneDelegate</string>',
  );
  const appDelegate = await readGeneratedFile('ios/Saltbush/AppDelegate.swift');
  expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
  expect(appDelegate).not.toContain('startReactNative');
});

test('backups hold the database and exclude downloaded maps and the session token', async () => {
  expect(await readGeneratedFile('ios/Saltbush/AppDelegate.swift')).toMatch(
    /didFinishLaunchingWithOptions.*"maps".*isExcludedFromBackupKey\)\s+return super\.application/s,
  );
  const manifest = await readGeneratedFile('android/app/src/main/AndroidManifest.xml');
  const listIncludedPaths = async (attribute, element) => {
    const [, resourceName] = new RegExp(`android:${attribute}="@xml/(\\w+)"`).exec(manifest);
    const xml = await readGeneratedFile(`android/app/src/main/res/xml/${resourceName}.xml`);
    const [rules] = new RegExp(`<${element}>.*</${element}>`).exec(xml);
    return [...rules.matchAll(/<include domain="(\w+)" path="(.*?)"/g)].map((match) =>
      match.slice(1).join(':'),
    );
  };
  expect(await listIncludedPaths('fullBackupContent', 'full-backup-content')).toEqual(['file:SQLite/']);
  expect(await listIncludedPaths('dataExtractionRules', 'cloud-backup')).toEqual(['file:SQLite/']);
  expect(await listIncludedPaths('dataExtractionRules', 'device-transfer')).toEqual([
    'file:SQLite/',
    'file:photos/',
  ]);
});

test.each([
  ['gpx', 'application/gpx+xml', 'com.topografix.gpx'],
  ['kml', 'application/vnd.google-earth.kml+xml', 'com.google.earth.kml'],
  ['kmz', 'application/vnd.google-earth.kmz', 'com.google.earth.kmz'],
])('both platforms offer to open a .%s file', async (extension, mimeType, identifier) => {
  expect(await readGeneratedFile('android/app/src/main/AndroidManifest.xml')).toContain(
    `<data android:scheme="content" android:mimeType="${mimeType}"/>`,
  );
  const infoPlist = await readGeneratedFile('ios/Saltbush/Info.plist');
  expect(infoPlist).toContain(`<key>LSItemContentTypes</key><array><string>${identifier}</string>`);
  expect(infoPlist).toContain(`<key>public.filename-extension</key><array><string>${extension}</string>`);
  expect(infoPlist).toContain('<key>LSSupportsOpeningDocumentsInPlace</key><false/>');
});

test.each(['mobile', 'dev'])(
  '%s compiles expo-location from source, so that its patch applies',
  async (workspace) => {
    const { stdout } = await promisify(execFile)(
      getProjectPath('node_modules/.bin/expo-modules-autolinking'),
      ['resolve', '--platform', 'android', '--json'],
      { cwd: getProjectPath(workspace) },
    );
    expect(JSON.parse(stdout).configuration).toEqual({ buildFromSource: ['expo-location'] });
  },
);

test('the installed Android sources deliver fixes without JobScheduler and destroy the telemetry MapView', async () => {
  const readSource = (packageName, sourcePath) =>
    readFile(getProjectPath(`node_modules/${packageName}/android/src/main/java/${sourcePath}`), 'utf8');
  const consumer = await readSource(
    'expo-location',
    'expo/modules/location/taskConsumers/LocationTaskConsumer.kt',
  );
  expect(consumer.match(/scheduleJob|executeTaskWithLocationBundles(?=\(data\))/g)).toEqual(
    Array(2).fill('executeTaskWithLocationBundles'),
  );
  expect(await readSource('@rnmapbox/maps', 'com/rnmapbox/rnmbx/modules/RNMBXModule.kt')).toContain(
    'dummyView.onDestroy()',
  );
});
