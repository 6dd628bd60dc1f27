const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

function createDirectoryPattern(directory) {
  const escapedPath = path
    .join(__dirname, directory, path.sep)
    .replaceAll(/[$()*+.?[\\\]^{|}]/g, String.raw`\$&`);
  return new RegExp(`^${escapedPath}`);
}

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines CREWPIN_API_URL, so a cached transform is valid for one value only.
  cacheVersion: `api-url:${process.env.CREWPIN_API_URL ?? ''}`,
  resolver: {
    // Cargo's target directory would exhaust the file watcher.
    blockList: [
      defaultConfig.resolver.blockList,
      createDirectoryPattern('build'),
      createDirectoryPattern('server/target'),
    ].flat(),
  },
});
