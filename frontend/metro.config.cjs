const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// Expo's default import transform emits a getter function for each exported constant, which adds
// thousands of functions to the bytecode. Babel's, the default of React Native, assigns them.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

// @hookform/resolvers uses `require`, which would bundle a second, CommonJS react-hook-form.
config.resolver.resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    moduleName === 'react-hook-form' ? { ...context, isESMImport: true } : context,
    moduleName,
    platform,
  );

module.exports = withNativeWind(config, {
  input: require.resolve('./global.css'),
  configPath: require.resolve('./tailwind.config.cjs'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
