import type { LocationTaskOptions } from 'expo-location';

import type { Fix, LocationAccess } from '@/shared/location/locationSource';

/** What the operating system keeps, through the death of the app's process. */
export interface SystemState {
  os: 'ios' | 'android';
  access: LocationAccess;
  /** What the user will answer to the system's prompts. */
  answers: Pick<LocationAccess, 'grant' | 'always'>;
  promptCount: number;
  isInForeground: boolean;
  task: { name: string; options: LocationTaskOptions } | null;
  /** Android asks for no updates while location is off, though the task registers. */
  isDelivering: boolean;
  /** Android's foreground service, without which it gives a few fixes an hour. */
  isServiceRunning: boolean;
  lastKnown: Fix | null;
}

export function toNativeLocation(fix: Fix, os: SystemState['os']): object {
  const unknown = os === 'ios' ? -1 : 0;
  return {
    timestamp: os === 'ios' ? fix.ts + 0.625 : fix.ts,
    coords: {
      latitude: fix.lat,
      longitude: fix.lon,
      accuracy: fix.accuracyM ?? unknown,
      speed: fix.speedMps ?? unknown,
    },
  };
}

/** The native half of expo-location, after its LocationModule.kt and LocationModule.swift. */
export function createFakeLocationService(system: SystemState): object {
  // With location switched off, iOS tells every app that it is denied.
  const readGrant = (): LocationAccess['grant'] =>
    system.os === 'ios' && !system.access.servicesOn
      ? 'denied'
      : system.access.grant;
  const isGranted = (): boolean =>
    ['approximate', 'precise'].includes(readGrant());

  function requirePermission(): void {
    if (!isGranted()) throw new Error('Not authorized to use location.');
  }

  function foregroundPermission(): object {
    const grant = readGrant();
    const androidAccuracy = grant === 'precise' ? 'fine' : 'coarse';
    return {
      granted: isGranted(),
      canAskAgain: grant !== 'denied',
      ...(system.os === 'ios'
        ? // iOS says "full" even when it has granted nothing.
          { ios: { accuracy: grant === 'approximate' ? 'reduced' : 'full' } }
        : { android: { accuracy: isGranted() ? androidAccuracy : 'none' } }),
    };
  }

  const backgroundPermission = (): object => ({
    granted: isGranted() && system.access.always,
  });

  return {
    getForegroundPermissionsAsync: async () => foregroundPermission(),
    getBackgroundPermissionsAsync: async () => backgroundPermission(),
    hasServicesEnabledAsync: async () => system.access.servicesOn,
    async requestForegroundPermissionsAsync() {
      const grant = readGrant();
      const offersUpgrade = system.os === 'android' && grant === 'approximate';
      if (grant === 'unasked' || offersUpgrade) {
        system.promptCount += 1;
        system.access.grant = system.answers.grant;
      }
      return foregroundPermission();
    },
    async requestBackgroundPermissionsAsync() {
      if (isGranted() && !system.access.always) {
        system.promptCount += 1;
        system.access.always = system.answers.always;
      }
      return backgroundPermission();
    },
    async startLocationUpdatesAsync(
      name: string,
      options: LocationTaskOptions
    ) {
      requirePermission();
      if (
        system.os === 'android' &&
        options.foregroundService &&
        !system.isInForeground
      ) {
        throw new Error('A foreground service cannot start in the background.');
      }
      if (
        system.os === 'android' &&
        !options.foregroundService &&
        !system.access.always
      )
        throw new Error('Not authorized to use background location.');
      if (system.isInForeground)
        system.isServiceRunning = !!options.foregroundService;
      system.task = { name, options };
      system.isDelivering = system.access.servicesOn;
    },
    async stopLocationUpdatesAsync(name: string) {
      if (system.task?.name !== name) throw new Error('Task not found.');
      system.task = null;
      system.isServiceRunning = false;
    },
    hasStartedLocationUpdatesAsync: async (name: string) =>
      system.task?.name === name,
    async getLastKnownPositionAsync() {
      requirePermission();
      return system.lastKnown && toNativeLocation(system.lastKnown, system.os);
    },
    async getCurrentPositionAsync() {
      throw new Error('The current location is unavailable.');
    },
  };
}
