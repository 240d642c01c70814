import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

const APPLICATION_ID = 'app.cleararc.planner';
const ICON_BACKGROUND_COLOR = '#062B5C';
// The location and sensors plugins both write NSMotionUsageDescription, so they share one text.
const MOTION_PERMISSION_TEXT =
  'ClearArc uses the compass and tilt sensors to help you aim the dish.';

const config: ExpoConfig = {
  name: 'ClearArc',
  slug: 'cleararc',
  scheme: 'cleararc',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
    // Without this, Android 12 and later deliver five sensor samples a second.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    blockedPermissions: [
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-camera',
      {
        cameraPermission:
          'ClearArc shows the camera, when you turn it on, to mark where the satellite is. Nothing is recorded.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'ClearArc uses your location, when you ask, to fill in a site’s coordinates. It stays on this phone.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: MOTION_PERMISSION_TEXT,
      },
    ],
    ['expo-sensors', { motionPermission: MOTION_PERMISSION_TEXT }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-light.png',
        imageWidth: 180,
        backgroundColor: '#C1E0EC',
        dark: { image: './assets/images/splash-dark.png', backgroundColor: '#1A1A1A' },
      },
    ],
    './plugins/withoutReleaseInternet',
  ],
};

export default config;
