const { withPodfile, withSettingsGradle } = require('expo/config-plugins');

/** Rewrites the line that holds `call`, so that a second prebuild changes nothing. */
function rewriting(call, line) {
  return (config) => {
    const { contents } = config.modResults;
    if (!call.test(contents)) {
      throw new Error(`Expo's template no longer has a line like ${call}.`);
    }
    config.modResults.contents = contents.replace(call, line);
    return config;
  };
}

/** Keeps one module out of autolinking, which otherwise takes all of modules/. */
module.exports = function withoutModule(config, { name }) {
  const withoutPod = withPodfile(
    config,
    rewriting(/use_expo_modules!.*/, `use_expo_modules!(exclude: ['${name}'])`)
  );
  return withSettingsGradle(
    withoutPod,
    rewriting(
      /^.*expoAutolinking\.useExpoModules\(\)/m,
      `expoAutolinking.exclude = ['${name}']; expoAutolinking.useExpoModules()`
    )
  );
};
