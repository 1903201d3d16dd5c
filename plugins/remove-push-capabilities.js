const { withEntitlementsPlist, withInfoPlist } = require("expo/config-plugins");

/**
 * Removes the push entitlement and the Live Activity keys that expo-notifications and expo-widgets always add.
 * Mods run in reverse order, so app.json lists this plugin before those two.
 */
module.exports = function removePushCapabilities(config) {
  const configWithoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });
  return withInfoPlist(configWithoutPush, (mod) => {
    delete mod.modResults.NSSupportsLiveActivities;
    delete mod.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return mod;
  });
};
