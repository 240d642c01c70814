import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import packageJson from '@/package.json';
import withoutReleaseInternet from '@/plugins/withoutReleaseInternet';

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1' },
    },
  ),
);
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

function listPermissions(isRemoved) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

test('Android requests only the permissions that the app uses', () => {
  expect(listPermissions(false)).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'HIGH_SAMPLING_RATE_SENSORS',
    'INTERNET',
    'VIBRATE',
  ]);
});

test('Android blocks the permissions that libraries would add', () => {
  expect(listPermissions(true)).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACTIVITY_RECOGNITION',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android release builds remove INTERNET', async () => {
  const platformProjectRoot = mkdtempSync(path.join(tmpdir(), 'cleararc-'));
  await withoutReleaseInternet({}).mods.android.dangerous({ modRequest: { platformProjectRoot } });
  const releaseManifest = readFileSync(
    path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
    'utf8',
  );
  rmSync(platformProjectRoot, { recursive: true });

  expect(config.plugins).toContain('./plugins/withoutReleaseInternet');
  expect(releaseManifest).toContain(
    'android:name="android.permission.INTERNET" tools:node="remove"',
  );
});

test('Android cloud backup is off', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('expo-camera is built from source without its barcode scanner', () => {
  expect(packageJson.expo.autolinking.android.buildFromSource).toContain('expo-camera');
  expect(config._internal.modResults.android.gradleProperties).toContainEqual(
    expect.objectContaining({ key: 'expo.camera.barcode-scanner-enabled', value: 'false' }),
  );
});

test.each([
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
])('iOS has the app’s own %s', (key) => {
  expect(infoPlist[key]).toMatch(/^ClearArc /);
});

test.each([
  'NSMicrophoneUsageDescription',
  'NSLocationAlwaysUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'UIBackgroundModes',
])('iOS has no %s', (key) => {
  expect(infoPlist).not.toHaveProperty(key);
});

test('the app is portrait and follows the system color scheme', () => {
  expect(config).toMatchObject({ orientation: 'portrait', userInterfaceStyle: 'automatic' });
});
