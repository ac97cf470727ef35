const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// expo-sqlite's browser build is a WebAssembly file.
config.resolver.assetExts.push('wasm');
// Build settings are written into the code, and Metro's cache would not notice a change.
config.cacheVersion = `${process.env.EXPO_PUBLIC_MAPBOX_TOKEN ?? ''} ${process.env.EXPO_PUBLIC_OVERPASS_URL ?? ''} ${process.env.EXPO_PUBLIC_OVERPASS_CONTACT ?? ''}`;

module.exports = withNativeWind(config, {
  input: './src/theme/global.css',
  configPath: './tailwind.config.ts',
  // NativeWind's rem is 14 on a phone and 16 in a browser unless told.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
