import { type Clock, SECOND_MS } from '@/shared/time/clock';

import type {
  FixListener,
  LocationAccess,
  LocationSource,
} from './locationSource';

const ONE_POSITION = { maximumAge: 15 * SECOND_MS, timeout: 10 * SECOND_MS };

const queryPermission = () =>
  navigator.permissions.query({ name: 'geolocation' });

export function createDeviceLocation(clock: Clock): LocationSource {
  let listener: FixListener | null = null;
  let watchId: number | null = null;
  // Safari and Firefox keep saying "prompt" after an answer for this visit only.
  let answerThisVisit: LocationAccess['grant'] = 'unasked';

  async function readGrant(): Promise<LocationAccess['grant']> {
    const { state } = await queryPermission();
    if (state === 'prompt') return answerThisVisit;
    answerThisVisit = 'unasked';
    return state === 'granted' ? 'precise' : 'denied';
  }

  function stopWatching(): void {
    if (watchId !== null) navigator.geolocation.clearWatch(watchId);
    watchId = null;
  }

  return {
    readAccess: async () => ({
      grant: await readGrant(),
      always: false,
      servicesOn: true,
    }),
    async watchAccess(onChange) {
      (await queryPermission()).addEventListener('change', onChange);
    },
    async requestPrecise() {
      if ((await readGrant()) !== 'unasked') return;
      answerThisVisit = await new Promise((resolve) =>
        navigator.geolocation.getCurrentPosition(
          () => resolve('precise'),
          // A dismissed prompt looks the same as a refusal, and may be shown again.
          (error) =>
            resolve(
              error.code === error.PERMISSION_DENIED ? 'unasked' : 'precise'
            ),
          // Only the answer matters here, so do not wait for a position.
          { maximumAge: Infinity, timeout: SECOND_MS }
        )
      );
    },
    requestAlways: async () => {},
    openSettings: null,
    listen(receiver) {
      listener = receiver;
    },
    async start(mode) {
      stopWatching();
      watchId = navigator.geolocation.watchPosition(
        ({ coords }) =>
          listener?.([
            {
              // Browsers disagree on what a position's own timestamp counts from.
              ts: Math.floor(clock.now()),
              lat: coords.latitude,
              lon: coords.longitude,
              accuracyM: coords.accuracy,
              speedMps: coords.speed,
            },
          ]),
        null,
        { enableHighAccuracy: mode !== 'resting' }
      );
    },
    stop: async () => stopWatching(),
    async locate() {
      if ((await readGrant()) !== 'precise') return null;
      return new Promise((resolve) =>
        navigator.geolocation.getCurrentPosition(
          ({ coords }) =>
            resolve({ lat: coords.latitude, lon: coords.longitude }),
          () => resolve(null),
          ONE_POSITION
        )
      );
    },
  };
}
