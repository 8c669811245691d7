const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications always asks for remote push, which local reminders do not need. Mods run in
 * reverse order, so this plugin is listed before that one.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
