const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const REPOSITORY_ROOT = path.dirname(require.resolve('../package.json'));
/** Large or fast-changing directories that no bundle reads. */
const UNWATCHED_PATTERN = /(^|[\\/])(\.venv|test-results)([\\/]|$)/;

/** The Metro config of the Expo project in `projectRoot`: the repository root, web/ or dev/. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [REPOSITORY_ROOT];
  config.resolver.blockList.push(UNWATCHED_PATTERN);
  // Babel inlines EXPO_PUBLIC_* values, and Metro's cache key does not include them by default.
  const publicVariables = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  config.cacheVersion = JSON.stringify(publicVariables.sort());
  return config;
}

module.exports = { createMetroConfig };
