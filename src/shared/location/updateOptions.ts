import {
  Accuracy,
  ActivityType,
  type LocationTaskOptions,
} from 'expo-location';
import { Platform } from 'react-native';

import { isForeground } from '@/shared/react/whenVisible';

import type { UpdateMode } from './locationSource';
import { UPDATE_RATES } from './updateRates';

const EVERYDAY = {
  accuracy: Accuracy.High,
  activityType: ActivityType.Other,
  showsBackgroundLocationIndicator: false,
  // Worded to stay true at rest and during "Pause 1 h", when the service keeps running.
  foregroundService: {
    notificationTitle: 'Always-on recording',
    notificationBody: 'Open the map to pause it or turn it off.',
  },
};

const BY_MODE = {
  trip: {
    accuracy: Accuracy.Highest,
    activityType: ActivityType.Fitness,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: 'Recording your trip',
      notificationBody: 'Your route stays on this phone.',
    },
  },
  everyday: EVERYDAY,
  // Wi-Fi and cell towers: the best accuracy that leaves the GPS off.
  resting: { ...EVERYDAY, accuracy: Accuracy.Balanced },
} satisfies Record<UpdateMode, LocationTaskOptions>;

export function updateOptions(mode: UpdateMode): LocationTaskOptions {
  const { foregroundService, ...options } = BY_MODE[mode];
  return {
    ...options,
    timeInterval: UPDATE_RATES[mode].everyMs,
    deferredUpdatesInterval: UPDATE_RATES[mode].batchMs,
    // Android's default skips 25 m or more; iOS may suspend an app that sets any.
    ...(Platform.OS === 'android' && { distanceInterval: 0 }),
    // iOS pauses by default, and never resumes by itself in the background.
    pausesUpdatesAutomatically: false,
    // In the background Android refuses this key, and without it leaves a running service alone.
    ...(isForeground() && {
      foregroundService: { ...foregroundService, killServiceOnDestroy: false },
    }),
  };
}
