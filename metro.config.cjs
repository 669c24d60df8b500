const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);
const apiBaseUrl = process.env.API_BASE_URL ?? '';

function getTransformOptions(entryPoints, options, getDependencies) {
  if (!options.dev && !/^https:\/\/[^/]/.test(apiBaseUrl)) {
    throw new Error(
      `API_BASE_URL ("${apiBaseUrl}") must be an https:// URL in a release build.`,
    );
  }
  return defaultConfig.transformer.getTransformOptions(
    entryPoints,
    options,
    getDependencies,
  );
}

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines API_BASE_URL, so modules cached for another value are stale.
  cacheVersion: apiBaseUrl,
  transformer: { getTransformOptions },
});
