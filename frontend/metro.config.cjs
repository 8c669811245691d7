const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

const CONTEXT_OVERRIDES = new Map([
  // The default export condition imports `node:zlib`, which Hermes lacks.
  ['jschardet', { unstable_conditionNames: ['browser'] }],
  // @hookform/resolvers uses `require`, which would bundle a second, CommonJS copy.
  ['react-hook-form', { isESMImport: true }],
]);

config.resolver.resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    { ...context, ...CONTEXT_OVERRIDES.get(moduleName) },
    moduleName,
    platform,
  );

module.exports = withNativeWind(config, {
  input: require.resolve('./global.css'),
  configPath: require.resolve('./tailwind.config.cjs'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
