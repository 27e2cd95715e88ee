const { copyFile, mkdir } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// Android 12 and later read `dataExtractionRules`, and earlier versions `fullBackupContent`.
const RESOURCE_NAMES_BY_ATTRIBUTE = {
  'android:dataExtractionRules': 'data_extraction_rules',
  'android:fullBackupContent': 'backup_rules',
};

function addManifestAttributes(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  for (const [attribute, resourceName] of Object.entries(RESOURCE_NAMES_BY_ATTRIBUTE)) {
    application.$[attribute] = `@xml/${resourceName}`;
  }
  return config;
}

async function copyRuleFiles(config) {
  const xmlDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(xmlDirectory, { recursive: true });
  for (const resourceName of Object.values(RESOURCE_NAMES_BY_ATTRIBUTE)) {
    const fileName = `${resourceName}.xml`;
    await copyFile(path.join(__dirname, fileName), path.join(xmlDirectory, fileName));
  }
  return config;
}

/** An Expo config plugin that installs the rules of Android's own backup. */
module.exports = function withAndroidBackup(config) {
  return withDangerousMod(withAndroidManifest(config, addManifestAttributes), [
    'android',
    copyRuleFiles,
  ]);
};
