const { withEntitlementsPlist } = require("expo/config-plugins");

/** Every alert is local, but expo-notifications asks iOS for push. List this before it: the first listed runs last. */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });
