/** All that the phone builds may declare. A feature that needs more adds it here. */

export const IOS_BACKGROUND_MODES = ['location'];

export const IOS_USAGE_TEXTS = [
  'NSCameraUsageDescription',
  // expo-dev-client's, which a build phase strips from release builds.
  'NSLocalNetworkUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

export const IOS_ENTITLEMENTS: string[] = [];

/** After the linked libraries' manifests are merged in. */
export const ANDROID_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_MEDIA_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'RECEIVE_BOOT_COMPLETED',
  'WAKE_LOCK',
  // For the library on Android 12 and earlier.
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

export const TIMER_MODULE = 'trip-session';
export const TIMER_WIDGET_TARGET = 'TripTimer';
export const OTHER_LOCAL_MODULES = {
  apple: ['backup-exclusion', 'steady-clock'],
  android: ['steady-clock'],
};

/** Prebuild makes these only from the app's own icon and splash screen. */
export const GENERATED_ARTWORK = [
  'ios/FogMap/Images.xcassets/SplashScreenLogo.imageset/image.png',
  'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_foreground.webp',
  'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_monochrome.webp',
];

/** Paths from the project's root, as source maps list them. */
export const NEEDED_IN_BUNDLES = [
  '/src/shared/location/deviceLocation.ts',
  '/src/shared/map/MapView.tsx',
  '/modules/backup-exclusion/index.ts',
];
export const BANNED_FROM_BUNDLES = [
  /^\/node_modules\/@?maplibre/,
  /^\/node_modules\/exifreader\//,
  /^\/src\/features\/demo\//,
  /^\/src\/shared\/location\/scriptedLocation\./,
  /^\/(tools|e2e)\//,
  /^\/(src|modules)\/.*\.(web|test)\.tsx?$/,
];
