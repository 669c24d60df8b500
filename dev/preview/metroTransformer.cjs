const transformWorker = require('metro-transform-worker');

// Metro inlines `Platform.select` with its `native` value even on the web, so leave the
// choice to react-native-web at run time.
module.exports = {
  getCacheKey: transformWorker.getCacheKey,
  transform: (config, projectRoot, fileName, source, options) =>
    transformWorker.transform(config, projectRoot, fileName, source, {
      ...options,
      inlinePlatform: false,
    }),
};
