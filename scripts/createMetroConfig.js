const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const SOURCE_DIRECTORY = path.dirname(require.resolve('../src/host.ts'));

/** The Metro config of the Expo project in `projectRoot`: the repository root, web/ or dev/. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Metro reads other files of the repository on demand, but reloads only what it watches.
  config.watchFolders.push(SOURCE_DIRECTORY);
  // Babel inlines EXPO_PUBLIC_* values, and Metro's cache key does not include them by default.
  const publicVariables = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  config.cacheVersion = JSON.stringify(publicVariables.sort());
  // On two cores, Metro's default is one worker.
  config.maxWorkers = Math.max(config.maxWorkers, 2);
  return config;
}

module.exports = { createMetroConfig };
