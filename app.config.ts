import type { ExpoConfig } from 'expo/config';

type Plugins = NonNullable<ExpoConfig['plugins']>;

// docs/phone.md describes these settings.
const appId = process.env.APP_ID || 'com.example.fogmap';
const buildNumber = process.env.BUILD_NUMBER || '1';
const hasLockScreenTimer = process.env.LOCK_SCREEN_TIMER !== 'off';

const location: Plugins = [
  [
    'expo-location',
    {
      locationWhenInUsePermission:
        'Fog Map uses your precise location to record your trips and clear the fog where you go. Your routes stay on this phone.',
      locationAlwaysAndWhenInUsePermission:
        'With "Always", Fog Map clears the fog as you go about your day, even when it is closed. This uses more battery. Your routes stay on this phone.',
      locationAlwaysPermission: false,
      motionUsagePermission: false,
      isIosBackgroundLocationEnabled: true,
      isAndroidBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: true,
      androidForegroundServiceIcon: './assets/notification.png',
    },
  ],
  './plugins/withoutBackgroundFetch',
  './plugins/withJavaScriptAtLaunch',
];

const lockScreenTimer: Plugins = hasLockScreenTimer
  ? [['@bacons/apple-targets', { root: './modules/trip-session/ios' }]]
  : [['./plugins/withoutModule', { name: 'trip-session' }]];

const photosPermission =
  'Fog Map shows the photos and videos from the days of a trip, and copies the ones you choose to its card.';

const media: Plugins = [
  [
    'expo-media-library',
    {
      photosPermission,
      savePhotosPermission:
        'Fog Map saves the photos and videos that you take on a trip to your library.',
      // Without it, Android removes the location from originals as they are read.
      isAccessMediaLocationEnabled: true,
      preventAutomaticLimitedAccessAlert: true,
      granularPermissions: ['photo', 'video'],
    },
  ],
  [
    'expo-image-picker',
    {
      photosPermission,
      cameraPermission:
        'Fog Map uses the camera to take photos and videos for the trip that you are on.',
      microphonePermission:
        'Fog Map uses the microphone for the sound of the videos that you take.',
    },
  ],
];

const backup: Plugins = [
  [
    'expo-secure-store',
    { faceIDPermission: false, configureAndroidBackup: false },
  ],
  'expo-web-browser',
  'react-native-quick-crypto',
];

const config: ExpoConfig = {
  name: 'Fog Map',
  slug: 'fog-map',
  // A drive's sign-in returns to the app through its id.
  scheme: ['fogmap', appId],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    appleTeamId: process.env.APPLE_TEAM_ID || undefined,
    infoPlist: { NSSupportsLiveActivities: hasLockScreenTimer },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    adaptiveIcon: {
      backgroundImage: './assets/adaptive-background.png',
      foregroundImage: './assets/adaptive-foreground.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
    allowBackup: false,
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      // The location task is restored after a reboot.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      // Held while a batch of fixes is stored: see patches/expo-location.patch.
      'android.permission.WAKE_LOCK',
    ],
    blockedPermissions: [
      'android.permission.READ_MEDIA_AUDIO',
      // The system's camera app records the sound.
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ...location,
    ...lockScreenTimer,
    ...media,
    ...backup,
    '@rnmapbox/maps',
    // Without scenes, iOS ends an app built with Xcode 27 as it launches.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160 }],
  ],
};

export default config;
