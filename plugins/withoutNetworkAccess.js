const { withInfoPlist } = require('expo/config-plugins');

/** Removes the network keys that the Expo template and expo-dev-client add to Info.plist. */
module.exports = function withoutNetworkAccess(config) {
  return withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.NSAppTransportSecurity = { NSAllowsArbitraryLoads: false };
    delete infoPlist.NSBonjourServices;
    delete infoPlist.NSLocalNetworkUsageDescription;
    return modConfig;
  });
};
