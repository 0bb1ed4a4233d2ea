const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel writes the address into the code, so code compiled for another one must not be reused.
  cacheVersion: process.env.GENCHI_API_URL ?? '',
});
