const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const {
  version: workletsVersion,
} = require('react-native-worklets/package.json');

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Transformed worklets embed the plugin's version, which Metro's cache key omits.
  cacheVersion: `worklets-${workletsVersion}`,
  resolver: { assetExts: [...defaultConfig.resolver.assetExts, 'flac'] },
});
