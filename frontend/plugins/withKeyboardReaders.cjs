const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * A keyboard-mode reader changes the `navigation` configuration each time that it connects or
 * sleeps. Unless the activity declares that change, Android recreates it and the open screen is lost.
 */
module.exports = function withKeyboardReaders(config) {
  return withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const changes = new Set(activity.$['android:configChanges'].split('|')).add('navigation');
    activity.$['android:configChanges'] = [...changes].join('|');
    return modConfig;
  });
};
