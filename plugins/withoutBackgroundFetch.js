const { withInfoPlist } = require('expo/config-plugins');

/** expo-task-manager always declares background fetch, and App Review refuses an unused mode. */
module.exports = function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes?.filter(
      (mode) => mode !== 'fetch'
    );
    return mod;
  });
};
