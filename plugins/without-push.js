const { withEntitlementsPlist } = require("expo/config-plugins");

/** Reminders are local, so the push entitlement that expo-notifications adds is taken out. List this before it. */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });
