import {
  Accuracy,
  ActivityType,
  type LocationTaskOptions,
} from 'expo-location';
import { Platform } from 'react-native';

import { SECOND_MS } from '@/shared/time/clock';

import type { UpdateMode } from './locationSource';

const BY_MODE = {
  trip: {
    accuracy: Accuracy.Highest,
    timeInterval: SECOND_MS,
    activityType: ActivityType.Fitness,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: 'Recording your trip',
      notificationBody: 'Your route stays on this phone.',
    },
  },
  everyday: {
    accuracy: Accuracy.High,
    // Any slower, and a car moves too far between fixes to clear a line.
    timeInterval: 2 * SECOND_MS,
    // Deferred fixes wait in memory, so this is also what a crash can lose.
    deferredUpdatesInterval: 30 * SECOND_MS,
    activityType: ActivityType.Other,
    showsBackgroundLocationIndicator: false,
    // Worded to stay true during "Pause 1 h", when the service keeps running.
    foregroundService: {
      notificationTitle: 'Always-on recording',
      notificationBody: 'Open the map to pause it or turn it off.',
    },
  },
} satisfies Record<UpdateMode, LocationTaskOptions>;

export function updateOptions(mode: UpdateMode): LocationTaskOptions {
  const options = BY_MODE[mode];
  return {
    ...options,
    // Android's default skips 25 m or more; iOS may suspend an app that sets any.
    ...(Platform.OS === 'android' && { distanceInterval: 0 }),
    // iOS pauses by default, and never resumes by itself in the background.
    pausesUpdatesAutomatically: false,
    foregroundService: {
      ...options.foregroundService,
      killServiceOnDestroy: false,
    },
  };
}
