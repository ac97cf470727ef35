import { readFileSync } from 'node:fs';
import { palettes } from '@/theme/tokens';
import { expo } from '@tools/expo';

const config = JSON.parse(
  expo(['config', '--type', 'introspect', '--json'], { env: { NODE_ENV: 'production' } }),
);
const { ios, android } = config._internal.modResults;

test('iOS asks for location in use, camera, photos and health, each in a sentence of our own', () => {
  const reasons = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  // The development client's entry is taken out of release builds by its own build phase.
  const ours = reasons.filter(([key]) => key !== 'NSLocalNetworkUsageDescription');
  expect(ours.map(([key]) => key.replace(/^NS|UsageDescription$/g, '')).sort()).toEqual([
    'Camera',
    'HealthShare',
    'HealthUpdate',
    'LocationWhenInUse',
    'PhotoLibrary',
  ]);
  for (const [, sentence] of ours) expect(sentence).toMatch(/^[A-Z][^$]{30,}\.$/);
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  expect(ios.infoPlist.UIFileSharingEnabled).toBeUndefined();
  expect(ios.entitlements).toEqual({ 'com.apple.developer.healthkit': true });
});

test('Android has only the permissions in use, and removes those that libraries add', () => {
  const named = (isRemoved) =>
    android.manifest.manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  expect(named(false)).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
    'health.READ_ACTIVE_CALORIES_BURNED',
    'health.READ_DISTANCE',
    'health.READ_EXERCISE',
    'health.READ_EXERCISE_ROUTES',
    'health.READ_HEALTH_DATA_HISTORY',
    'health.READ_HEART_RATE',
  ]);
  expect(named(true)).toEqual([
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android has no backup, no updates over the air, and the minSdk that Health Connect needs', () => {
  const [application] = android.manifest.manifest.application;
  expect(application.$['android:allowBackup']).toBe('false');
  expect(application['meta-data']).toContainEqual({
    $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
  });
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'android.minSdkVersion',
    value: '26',
  });
});

test('the splash screen is the colour of the first screen', () => {
  const [, splash] = config.plugins.find(([name]) => name === 'expo-splash-screen');
  expect([splash.backgroundColor, splash.dark.backgroundColor]).toEqual([
    palettes.light.ground,
    palettes.dark.ground,
  ]);
});

test('no dependency is an analytics, crash-reporting or update service', () => {
  const names = Object.keys(JSON.parse(readFileSync('package-lock.json', 'utf8')).packages);
  expect(names.length).toBeGreaterThan(100);
  expect(
    names.filter((name) =>
      /analytics|sentry|firebase|amplitude|@segment|mixpanel|bugsnag|posthog|datadog|expo-(updates|insights|observe)$/.test(
        name,
      ),
    ),
  ).toEqual([]);
});
