const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const CONFIG_CHANGES = [
  // A keyboard-mode reader connects or sleeps.
  'navigation',
  // The phone switches to another SIM.
  'mcc',
  'mnc',
  // The user changes a system setting. React Native lays the text out again by itself.
  'fontScale',
  'fontWeightAdjustment',
  'locale',
  'layoutDirection',
];

/**
 * Android recreates the activity for each configuration change that it does not declare. That closes
 * the open screen, and breaks expo-speech and expo-image-picker until the process ends.
 */
module.exports = function withConfigChanges(config) {
  return withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const changes = new Set([...activity.$['android:configChanges'].split('|'), ...CONFIG_CHANGES]);
    activity.$['android:configChanges'] = [...changes].join('|');
    return modConfig;
  });
};
