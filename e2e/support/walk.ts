import type { Page } from '@playwright/test';

import { type LatLon, offsetBy } from '@/shared/geo/sphere';

declare global {
  interface Window {
    /** The last place that each of the app's open position watches was given. */
    fixDelivery: Map<number, LatLon | null>;
  }
}

/** Runs in the page. It only observes, so that a walk can keep in step with the app. */
export function watchFixDelivery(): void {
  const { geolocation } = navigator;
  const watch = geolocation.watchPosition.bind(geolocation);
  const clear = geolocation.clearWatch.bind(geolocation);
  window.fixDelivery = new Map();

  geolocation.watchPosition = (onPosition, ...rest) => {
    const id = watch(
      (position) => {
        const { latitude: lat, longitude: lon } = position.coords;
        window.fixDelivery.set(id, { lat, lon });
        onPosition(position);
      },
      ...rest
    );
    window.fixDelivery.set(id, null);
    return id;
  };
  geolocation.clearWatch = (id) => {
    window.fixDelivery.delete(id);
    clear(id);
  };
}

/** Puts the device at a place, and returns once the app has heard, if it is listening. */
export async function standAt(
  page: Page,
  { lat, lon }: LatLon,
  accuracyM = 5
): Promise<void> {
  await page
    .context()
    .setGeolocation({ latitude: lat, longitude: lon, accuracy: accuracyM });
  await page.waitForFunction(
    (place) =>
      [...(window.fixDelivery?.values() ?? [])].every(
        (heard) => heard?.lat === place.lat && heard.lon === place.lon
      ),
    { lat, lon },
    { polling: 10 }
  );
}

/** Lets `stepS` pass before each place. Call `page.clock.install()` before the page loads. */
export async function walk(
  page: Page,
  route: readonly LatLon[],
  { stepS = 10, accuracyM = 5 } = {}
): Promise<void> {
  for (const place of route) {
    await page.clock.fastForward(stepS * 1000);
    await standAt(page, place, accuracyM);
  }
}

/** Evenly spaced places that lead away from `start`, which is not among them. */
export function straightRoute(
  start: LatLon,
  { eastM = 0, northM = 0, stepM = 15 }
): LatLon[] {
  const steps = Math.ceil(Math.hypot(eastM, northM) / stepM);
  return Array.from({ length: steps }, (_, index) => {
    const share = (index + 1) / steps;
    return offsetBy(start, eastM * share, northM * share);
  });
}
