const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the push entitlement that expo-notifications adds. Reminders are local notifications,
 * and the entitlement would require a paid Apple account even for a development build.
 */
module.exports = function withoutRemoteNotifications(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
