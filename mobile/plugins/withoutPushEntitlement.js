const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * expo-notifications always adds the push entitlement, which local notifications do not need.
 * List this plugin first: mods run in reverse order.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults["aps-environment"];
    return entitlementsConfig;
  });
