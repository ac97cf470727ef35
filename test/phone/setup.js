// Stands in for the native side of each library. The app's own code, and the libraries' JavaScript where it can, run for real.

// The library's own cleanup lets timers fire outside act(), so `endApp` does that job.
import '@testing-library/react-native/dont-cleanup-after-each';
import '../setup';
import './storage';
import { device } from './device';
import { EndingAbortController } from './memory';

Object.assign(global, global.nodeNetworking, { AbortController: EndingAbortController });

// expo-router reads this, and runs here without Babel, which would write it in.
Object.assign(process.env, { EXPO_OS: require('react-native').Platform.OS });
// React records a stack for every element, and Jest's default depth is 100.
Error.stackTraceLimit = 15;
// The preset makes this a mock, which keeps each of React's countless calls.
performance.now = Date.now;
// Each use of these getters would go through Jest's module resolver again.
for (const name of ['Platform', 'StyleSheet']) {
  Object.defineProperty(require('react-native'), name, { value: require('react-native')[name] });
}

jest.mock('zustand/vanilla', () => require('./memory').zustand);
jest.mock('@/lib/build-settings', () => require('./device').buildSettings);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () => require('./device').netInfo);
// expo-router's test library swaps in Reanimated's mock, which the real sheet cannot run on.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('expo-keep-awake', () => require('./device').keepAwake);
jest.mock('expo-location', () => require('./device').location);
jest.mock('expo-image-picker', () => require('./photos').picker);
jest.mock('@kingstinct/react-native-healthkit', () => require('./health').healthKitModule);
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const { backupExclusion } = require('./device');
  return {
    ...expo,
    requireNativeModule: (name) =>
      name === 'BackupExclusion' ? backupExclusion : expo.requireNativeModule(name),
  };
});
require('react-native').NativeModules.HealthConnect = require('./health').healthConnectModule;

for (const name of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  require('react-native').NativeModules[`RNC${name}`] = { open: jest.fn() };
}

// Both native sides have these; the library's own Jest setup leaves them out.
Object.assign(require('react-native').NativeModules.RNMBXModule.EventTypes, {
  CameraChanged: 'CameraChanged',
  MapLoadingError: 'MapLoadingError',
});
require('./offline-packs');
// The sheet looks for native views, and the test renderer has none.
const { warn } = console;
console.warn = (...parts) => /scrollable node handle/.test(parts[0]) || warn(...parts);

beforeEach(() => {
  jest.clearAllMocks();
  device.reset();
  require('./health').health.reset();
  require('./photos').camera.reset();
});
