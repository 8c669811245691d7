const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// The default export condition of jschardet imports `node:zlib`, which Hermes lacks.
config.resolver.resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    moduleName === 'jschardet' ? { ...context, unstable_conditionNames: ['browser'] } : context,
    moduleName,
    platform,
  );

module.exports = withNativeWind(config, {
  input: require.resolve('./global.css'),
  configPath: require.resolve('./tailwind.config.cjs'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
