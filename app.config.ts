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
];

const lockScreenTimer: Plugins = hasLockScreenTimer
  ? [['@bacons/apple-targets', { root: './modules/trip-session/ios' }]]
  : [['./plugins/withoutModule', { name: 'trip-session' }]];

const config: ExpoConfig = {
  name: 'Fog Map',
  slug: 'fog-map',
  scheme: 'fogmap',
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
      // Without it, Android crashes when the location task schedules its job.
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ...location,
    ...lockScreenTimer,
    '@rnmapbox/maps',
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160 }],
  ],
};

export default config;
