const { readdirSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const {
  version: workletsVersion,
} = require('react-native-worklets/package.json');

const defaultConfig = getDefaultConfig(__dirname);

/** An inlined `require` is called again at each use, which is slow in the solver's inner loops. */
async function getTransformOptions() {
  const solverFiles = ['src/counterpoint', 'src/music'].flatMap(directory =>
    readdirSync(path.join(__dirname, directory), { recursive: true }).map(
      name => path.join(__dirname, directory, name),
    ),
  );
  const blockList = Object.fromEntries(
    solverFiles.map(filePath => [filePath, true]),
  );
  return { transform: { inlineRequires: { blockList } } };
}

module.exports = mergeConfig(defaultConfig, {
  // Transformed worklets embed the plugin's version, which Metro's cache key omits.
  cacheVersion: `worklets-${workletsVersion}`,
  resolver: { assetExts: [...defaultConfig.resolver.assetExts, 'flac'] },
  transformer: { getTransformOptions },
});
