import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import { type Clock, SECOND_MS } from '@/shared/time/clock';

import type {
  Fix,
  FixListener,
  LocationAccess,
  LocationSource,
} from './locationSource';
import { updateOptions } from './updateOptions';

/** The system remembers this name across app updates. */
const TASK_NAME = 'record-location';
const RECENT_POSITION_MS = 15 * SECOND_MS;

let listener: FixListener;
let announceListener: () => void;
const listenerIsSet = new Promise<void>((resolve) => {
  announceListener = resolve;
});

// At import, because an event for an undefined task unregisters that task.
defineTask<{ locations?: Location.LocationObject[] } | null>(
  TASK_NAME,
  async ({ data }) => {
    // iOS reports a lost signal as an error with no locations, and carries on.
    if (!data?.locations?.length) return;
    await listenerIsSet;
    await listener(data.locations.map(toFix));
  }
);

function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  const speedMps = coords.speed ?? -1;
  // An unknown speed is negative on iOS and 0 on Android.
  const knowsSpeed = Platform.OS === 'android' ? speedMps > 0 : speedMps >= 0;
  return {
    ts: Math.floor(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    speedMps: knowsSpeed ? speedMps : null,
  };
}

function toGrant(
  permission: Location.LocationPermissionResponse
): LocationAccess['grant'] {
  if (!permission.granted) return permission.canAskAgain ? 'unasked' : 'denied';
  const isPrecise =
    permission.ios?.accuracy === 'full' ||
    permission.android?.accuracy === 'fine';
  return isPrecise ? 'precise' : 'approximate';
}

/** The phone stamps its own fixes, so only the browser's twin reads the clock. */
export function createDeviceLocation(_clock: Clock): LocationSource {
  return {
    async readAccess() {
      const [foreground, background, servicesOn] = await Promise.all([
        Location.getForegroundPermissionsAsync(),
        Location.getBackgroundPermissionsAsync(),
        Location.hasServicesEnabledAsync(),
      ]);
      return {
        grant: toGrant(foreground),
        always: background.granted,
        servicesOn,
      };
    },
    async requestPrecise() {
      await Location.requestForegroundPermissionsAsync();
    },
    async requestAlways() {
      await Location.requestBackgroundPermissionsAsync();
    },
    openSettings: () => Linking.openSettings(),
    listen(receiver) {
      listener = receiver;
      announceListener();
    },
    async start(mode) {
      // Android would report success, drop its running request and make no new one.
      if (!(await Location.hasServicesEnabledAsync())) {
        throw new Error('Location is switched off on this phone.');
      }
      await Location.startLocationUpdatesAsync(TASK_NAME, updateOptions(mode));
    },
    async stop() {
      // Stopping a task that is not registered throws.
      if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(TASK_NAME);
      }
    },
    async locate() {
      try {
        const { coords } =
          (await Location.getLastKnownPositionAsync({
            maxAge: RECENT_POSITION_MS,
          })) ??
          (await Location.getCurrentPositionAsync({
            mayShowUserSettingsDialog: false,
          }));
        return { lat: coords.latitude, lon: coords.longitude };
      } catch {
        // No permission, location switched off, or no signal.
        return null;
      }
    },
  };
}
