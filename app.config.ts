import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const ID = 'app.hikingsummitjournal';
const PAPER = '#EDE5D8';
const NIGHT = '#1A1816';

const config: ExpoConfig = {
  name: 'Summit Journal',
  slug: 'hiking-summit-journal',
  scheme: 'summitjournal',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: { bundleIdentifier: ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/emblem-light.png', backgroundColor: PAPER },
    permissions: [
      'android.permission.CAMERA',
      'android.permission.health.READ_EXERCISE',
      'android.permission.health.READ_EXERCISE_ROUTES',
      'android.permission.health.READ_DISTANCE',
      'android.permission.health.READ_ACTIVE_CALORIES_BURNED',
      'android.permission.health.READ_HEART_RATE',
      'android.permission.health.READ_HEALTH_DATA_HISTORY',
    ],
    // Expo's template and libraries declare these; the app uses none.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-splash-screen',
      {
        image: './assets/emblem-light.png',
        imageWidth: 240,
        backgroundColor: PAPER,
        dark: { image: './assets/emblem-dark.png', backgroundColor: NIGHT },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Shows where you are on the map, and how far each peak is from you.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Takes photos for an ascent. They stay on this phone.',
        photosPermission: 'Adds the photos that you choose to an ascent. They stay on this phone.',
        microphonePermission: false,
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription:
          'Reads your hikes and walks, with route, heart rate and energy, so that you can link one to an ascent.',
        // The App Store wants this sentence from any app that links HealthKit.
        NSHealthUpdateUsageDescription: 'This app only reads workouts, and never writes to Health.',
      },
    ],
    'react-native-health-connect',
    '@rnmapbox/maps',
    '@react-native-community/datetimepicker',
    'expo-sqlite',
  ],
};

export default config;
