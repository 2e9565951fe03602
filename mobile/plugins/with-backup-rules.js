const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
} = require('expo/config-plugins');

const DATABASE_RULE = '<include domain="file" path="SQLite/"/>';
const PHOTO_RULE = '<include domain="file" path="photos/"/>';

// Android skips a cloud backup above 25 MB altogether, so photos go only in a transfer between devices.
const ANDROID_RESOURCES = {
  backup_rules: `<full-backup-content>${DATABASE_RULE}</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules>
  <cloud-backup>${DATABASE_RULE}</cloud-backup>
  <device-transfer>${DATABASE_RULE}${PHOTO_RULE}</device-transfer>
</data-extraction-rules>`,
};

const SWIFT_LAUNCH_RETURN = '    return super.application(application, didFinishLaunchingWithOptions:';
const SWIFT_EXCLUSION = `    let mapsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0].appendingPathComponent("maps")
    try? FileManager.default.createDirectory(at: mapsUrl, withIntermediateDirectories: true)
    try? (mapsUrl as NSURL).setResourceValue(true, forKey: .isExcludedFromBackupKey)

`;

function withAndroidBackupRules(config) {
  const configWithManifest = withAndroidManifest(config, (modConfig) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return modConfig;
  });
  return withDangerousMod(configWithManifest, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      for (const [name, xml] of Object.entries(ANDROID_RESOURCES)) {
        await writeFile(
          path.join(directory, `${name}.xml`),
          `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`,
        );
      }
      return modConfig;
    },
  ]);
}

function withIosBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (!contents.includes(SWIFT_LAUNCH_RETURN))
      throw new Error(`AppDelegate.swift does not contain "${SWIFT_LAUNCH_RETURN.trim()}"`);
    if (!contents.includes(SWIFT_EXCLUSION))
      modConfig.modResults.contents = contents.replace(
        SWIFT_LAUNCH_RETURN,
        SWIFT_EXCLUSION + SWIFT_LAUNCH_RETURN,
      );
    return modConfig;
  });
}

/** Puts trips in the system's backup, and keeps downloaded maps and the session token out of it. */
module.exports = (config) => withIosBackupExclusion(withAndroidBackupRules(config));
