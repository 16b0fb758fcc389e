const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// Marking a folder covers all that is put into it later. iOS may drop the mark, so it is set on every launch.
const SWIFT = `    do {
      var databases = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databases, withIntermediateDirectories: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try databases.setResourceValues(values)
    } catch {
      NSLog("Could not keep the database out of backups: %@", error.localizedDescription)
    }`;

/**
 * expo-sqlite keeps its files in Documents/SQLite, which iCloud backs up, and Expo has no setting against that.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withNoIcloudBackup(config) {
  return withAppDelegate(config, (mod) => {
    // This throws if a new template lacks the anchor, which is the first line of the launch method.
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'no-icloud-backup',
      src: mod.modResults.contents,
      newSrc: SWIFT,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '    //',
    }).contents;
    return mod;
  });
};
