const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

function resolveRequest(context, moduleName, platform) {
  return context.resolveRequest(
    { ...context, preferNativePlatform: false },
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

module.exports = mergeConfig(getDefaultConfig(path.join(__dirname, '../..')), {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest,
  },
  serializer: {
    getPolyfills: () => [],
    getModulesRunBeforeMainModule: () => [],
  },
  transformer: { assetRegistryPath: 'react-native-web/asset-registry' },
  transformerPath: require.resolve('./metroTransformer.cjs'),
});
