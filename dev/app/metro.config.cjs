const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// Metro watches only workspaces by default, and the fakes import from the rest of dev/.
config.watchFolders.push(path.dirname(__dirname));

// expo-sqlite runs in the browser as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = withNativeWind(config, {
  input: require.resolve('@aboio/frontend/global.css'),
  configPath: require.resolve('./tailwind.config.cjs'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
