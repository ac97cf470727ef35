// Packages that ship only ES modules.
const ESM_ONLY = 'flatqueue|geojson-vt|d3-|internmap|pbf|@mapbox|@maplibre';
// Packages that run as shipped. Babel is the phone tests' largest cost in a fresh clone.
const COMPILED = 'expo-router/build(?!/testing-library)|react-native-screens/lib/commonjs';

const shared = {
  // Looking a global up through Jest's sandbox is slow, and the geometry does it in every loop.
  sandboxInjectedGlobals: ['Array', 'Math', 'Number', 'Object', 'Symbol'],
  roots: ['<rootDir>/src', '<rootDir>/tools', '<rootDir>/test'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/phone/nothing.js',
    '/assets/markers/(.*)\\.png$': '<rootDir>/assets/markers/$1@3x.png',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    '^@tools/(.*)$': '<rootDir>/tools/$1',
    '^expo-(sqlite|crypto)$': '<rootDir>/tools/node-twins/expo-$1.ts',
  },
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testEnvironment: '<rootDir>/test/phone/environment.js',
  testMatch: ['**/*.phone.test.ts?(x)', `**/*.${platform}.test.ts?(x)`],
  // renderRouter fakes the clock. It must still run by itself, for real files and sockets.
  fakeTimers: { advanceTimers: true, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] },
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@rnmapbox/maps/setup-jest'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/setup.js'],
  moduleNameMapper: {
    ...shared.moduleNameMapper,
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(.*react-native|@?expo|@rnmapbox|@gorhom|nativewind|standard-navigation|${ESM_ONLY}))`,
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    `/node_modules/(${COMPILED})/`,
  ],
});

module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testMatch: ['**/*.test.ts', '!**/*.(phone|ios|android).test.ts'],
      transform: {
        '\\.m?[jt]s$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
      },
      transformIgnorePatterns: [`/node_modules/(?!${ESM_ONLY})`],
      moduleNameMapper: {
        ...shared.moduleNameMapper,
        '^expo/virtual/env$': '<rootDir>/test/env.js',
      },
      setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    },
    phone('ios'),
    phone('android'),
  ],
};
