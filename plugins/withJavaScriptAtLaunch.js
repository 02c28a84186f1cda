const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const END_OF_LAUNCH =
  /return super\.application\(application, didFinishLaunchingWithOptions: launchOptions\)/;

// On every launch, because under scenes neither the launch options nor the app's state tell why it was launched.
// Not in a development build, whose launcher chooses the bundle and makes a host of its own.
// `RCTDevMenuConfiguration.default()` is nil in a release build, and Swift would crash unwrapping it.
const START_HOST = `#if !DEBUG
    factory.rootViewFactory.initializeReactHost(
      launchOptions: launchOptions,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: RCTDevMenuConfiguration()
    )
#endif`;

/**
 * Expo starts JavaScript when a scene connects, but iOS may connect none when it
 * wakes the app for a fix. A scene that comes later draws from this same host.
 */
module.exports = function withJavaScriptAtLaunch(config) {
  return withAppDelegate(config, (mod) => {
    // Throws if the anchor is gone.
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: START_HOST,
      anchor: END_OF_LAUNCH,
      offset: 0,
      tag: 'javascript-at-launch',
      comment: '//',
    }).contents;
    return mod;
  });
};
