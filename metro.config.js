const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// The browser's SQLite is WebAssembly.
config.resolver.assetExts.push('wasm');
// As assets, the region boundaries stay out of the JavaScript bundle.
config.resolver.assetExts.push('boundaries');
// These values are inlined in cached modules, so one build's token could reach the next.
config.cacheVersion = JSON.stringify([
  config.cacheVersion,
  Object.entries(process.env)
    .filter(([name, value]) => name.startsWith('EXPO_PUBLIC_') && value)
    .sort(),
]);

module.exports = withNativeWind(config, { input: './global.css' });
