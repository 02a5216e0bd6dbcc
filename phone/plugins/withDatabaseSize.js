// An Expo config plugin that raises async-storage's database limit on Android, which is 6 MB by default.
const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

module.exports = function withDatabaseSize(config, { megabytes }) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return modConfig;
  });
};
