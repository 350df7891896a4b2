import type { ConfigContext } from 'expo/config';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import createConfig from '../app.config';

const PROJECT_ROOT = path.dirname(__dirname);
const PREBUILD_TIMEOUT_MS = 240_000;

describe('the generated native projects', () => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'wegbuch-prebuild-'));
  const readGeneratedFile = (filePath: string) => readFileSync(path.join(outputDirectory, filePath), 'utf8');
  const readManifest = () => readGeneratedFile('android/app/src/main/AndroidManifest.xml');
  const readInfoPlist = () => readGeneratedFile('ios/Wegbuch/Info.plist').replace(/>\s+</g, '><');

  // Prebuild only writes files. It needs neither platform SDK, and runs on a copy because it edits package.json.
  beforeAll(() => {
    for (const name of ['app.json', 'app.config.ts', 'package.json', 'assets']) {
      cpSync(path.join(PROJECT_ROOT, name), path.join(outputDirectory, name), { recursive: true });
    }
    symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(outputDirectory, 'node_modules'));
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
      cwd: outputDirectory,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', GOOGLE_MAPS_API_KEY: 'test-key' },
      stdio: 'pipe',
      timeout: PREBUILD_TIMEOUT_MS,
    });
  }, PREBUILD_TIMEOUT_MS);

  afterAll(() => rmSync(outputDirectory, { recursive: true }));

  test('Android requests exactly the permissions that the app needs', () => {
    const names = [...readManifest().matchAll(/<uses-permission android:name="android.permission.(\w+)"\/>/g)];
    expect(names.map(([, name]) => name).sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  test('Android excludes the databases from backups and from device transfer', () => {
    expect(readManifest()).toContain('android:allowBackup="false"');
    expect(readManifest()).toContain('android:dataExtractionRules="@xml/secure_store_data_extraction_rules"');
  });

  test('Android gets the Maps key from the environment', () => {
    expect(readManifest()).toContain('android:name="com.google.android.geo.API_KEY" android:value="test-key"');
  });

  test('iOS has the location background mode', () => {
    expect(readInfoPlist()).toMatch(/UIBackgroundModes<\/key><array>(<string>\w+<\/string>)*<string>location</);
  });

  test('iOS allows no unencrypted connections', () => {
    expect(readInfoPlist()).toContain('<key>NSAllowsArbitraryLoads</key><false/>');
  });

  test('iOS asks for neither motion data nor Face ID', () => {
    expect(readInfoPlist()).not.toMatch(/NSMotionUsageDescription|NSFaceIDUsageDescription/);
  });

  test.each([
    ['en', 'Wegbuch uses your location'],
    ['de', 'Wegbuch nutzt deinen Standort'],
  ])('iOS explains both location permissions in %s', (language, expectedText) => {
    const strings = readGeneratedFile(`ios/Wegbuch/Supporting/${language}.lproj/InfoPlist.strings`);
    for (const key of ['NSLocationWhenInUseUsageDescription', 'NSLocationAlwaysAndWhenInUseUsageDescription']) {
      expect(readInfoPlist()).toContain(`<key>${key}</key><string>Wegbuch uses your location`);
      expect(strings).toMatch(new RegExp(`${key}"? = "${expectedText}`));
    }
  });
});

describe('app.config.ts', () => {
  function createReleaseConfig(variables: Record<string, string | undefined>) {
    jest.replaceProperty(process, 'env', { NODE_ENV: 'production', ...variables });
    return createConfig({ config: {} } as ConfigContext);
  }

  afterEach(() => jest.restoreAllMocks());

  test.each([undefined, 'http://api.example.com', 'api.example.com'])('refuses a release with API URL %p', (apiUrl) => {
    expect(() => createReleaseConfig({ EXPO_PUBLIC_API_URL: apiUrl })).toThrow('https URL in EXPO_PUBLIC_API_URL');
  });

  test('tells the app that a build has no Maps key', () => {
    const { extra } = createReleaseConfig({ EXPO_PUBLIC_API_URL: 'https://api.example.com' });
    expect(extra).toEqual({ hasGoogleMapsKey: false });
  });
});
