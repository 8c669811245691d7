const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const EXCLUSION_CODE = `    do {
      var documents = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documents.setResourceValues(resourceValues)
    } catch {
      NSLog("Cannot exclude the document directory from backups: %@", error.localizedDescription)
    }`;

/**
 * Keeps the database and the photos out of iOS backups. Expo has no JavaScript API for the
 * attribute, so the app delegate sets it at each launch.
 */
module.exports = function withoutBackups(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_CODE,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      tag: 'without-backups',
      comment: '//',
    }).contents;
    return modConfig;
  });
};
