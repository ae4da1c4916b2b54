const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const SWIFT = `    var databases = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite")
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databases, withIntermediateDirectories: true)
    try? databases.setResourceValues(notBackedUp)`;

/** expo-sqlite keeps its files in Documents, so iCloud would copy a student's answers and result. */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: SWIFT,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'no-backup',
      comment: '    //',
    }).contents;
    return mod;
  });
