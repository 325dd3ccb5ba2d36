const fs = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RULES_DIRECTORY = path.join(__dirname, 'android-backup-rules');

function withRuleFiles(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      await fs.cp(RULES_DIRECTORY, path.join(resourceDirectory, 'xml'), { recursive: true });
      return modConfig;
    },
  ]);
}

function withRuleReferences(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
}

/** Limits Android's cloud backup and phone-to-phone transfer to the MMKV file of the records. */
module.exports = function withAndroidBackupRules(config) {
  return withRuleReferences(withRuleFiles(config));
};
