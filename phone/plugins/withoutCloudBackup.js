// An Expo config plugin that keeps biodatas out of cloud backups and device-to-device transfers.
const { mkdir, copyFile } = require('node:fs/promises');
const path = require('node:path');
const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');

const RULES_NAME = 'data_extraction_rules';

const EXCLUDE_DOCUMENTS_SWIFT = `    var documentsURL = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsURL.setResourceValues(resourceValues)`;

/** From Android 12, `allowBackup="false"` no longer stops a device-to-device transfer. */
function withExtractionRulesAttribute(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return modConfig;
  });
}

function withExtractionRulesFile(config) {
  async function copyRules(modConfig) {
    const xmlDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
    await mkdir(xmlDirectory, { recursive: true });
    await copyFile(require.resolve(`./${RULES_NAME}.xml`), path.join(xmlDirectory, `${RULES_NAME}.xml`));
    return modConfig;
  }
  return withDangerousMod(config, ['android', copyRules]);
}

/** Covers the photos and the journal. async-storage excludes its own directory. */
function withDocumentsExcludedFromICloud(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS_SWIFT,
      tag: 'without-cloud-backup',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
}

module.exports = function withoutCloudBackup(config) {
  return withPlugins(config, [
    withExtractionRulesAttribute,
    withExtractionRulesFile,
    withDocumentsExcludedFromICloud,
  ]);
};
