const { withAppDelegate } = require('expo/config-plugins');

const ANCHOR = '    return super.application(application, didFinishLaunchingWithOptions:';
const EXCLUSION_CODE = `    var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    try? documentsUrl.setResourceValues(backupValues)

`;

/** Keeps the document directory out of iCloud and computer backups. iOS has no manifest key for it. */
module.exports = function withIosBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (!contents.includes(ANCHOR)) {
      throw new Error(`AppDelegate.swift has no line that starts with "${ANCHOR.trim()}"`);
    }
    if (!contents.includes(EXCLUSION_CODE)) {
      modConfig.modResults.contents = contents.replace(ANCHOR, EXCLUSION_CODE + ANCHOR);
    }
    return modConfig;
  });
};
