import * as fc from 'fast-check';

import { offsetBy, type LatLon } from '@/shared/geo/sphere';
import type { Fix } from '@/shared/location/locationSource';
import { SECOND_MS } from '@/shared/time/clock';

export const START_TS = Date.UTC(2026, 5, 9, 8);
export const HOME = { lat: 48.137, lon: 11.575 };

/** A good fix, this long after START_TS and this far from HOME. */
export function fixAt(
  seconds: number,
  eastM: number,
  northM = 0,
  from: LatLon = HOME
): Fix {
  return {
    ...offsetBy(from, eastM, northM),
    ts: START_TS + seconds * SECOND_MS,
    accuracyM: 8,
    speedMps: null,
  };
}

/** A walk east at 1.5 m/s, with a fix each second from one time to the other. */
export function walkEast(
  fromS: number,
  toS: number,
  from: LatLon = HOME
): Fix[] {
  return Array.from({ length: toS - fromS + 1 }, (_, step) =>
    fixAt(fromS + step, step * 1.5, 0, from)
  );
}

const moves = (seconds: [number, number], reachM: number, strays = false) =>
  fc.record({
    seconds: fc.integer({ min: seconds[0], max: seconds[1] }),
    eastM: fc.integer({ min: -reachM, max: reachM }),
    northM: fc.integer({ min: -reachM, max: reachM }),
    accuracyM: fc.constantFrom(5, 5, 5, 5, 12, 30, 65, null),
    strays: fc.constant(strays),
  });

/** Time-ordered fixes with standing, walking, leaps, strays, silences and flights. */
export const unrulyFixes: fc.Arbitrary<Fix[]> = fc
  .tuple(
    fc.constantFrom(
      HOME,
      { lat: -16.8, lon: 179.9995 },
      { lat: 78.2, lon: 15.6 }
    ),
    fc.array(
      fc.oneof(
        { weight: 4, arbitrary: moves([1, 30], 4) },
        { weight: 6, arbitrary: moves([1, 30], 30) },
        { weight: 3, arbitrary: moves([2, 70], 120) },
        { weight: 1, arbitrary: moves([1, 5], 3000, true) },
        { weight: 1, arbitrary: moves([1, 5], 3000) },
        { weight: 1, arbitrary: moves([601, 900], 90_000) }
      ),
      { minLength: 1, maxLength: 50, size: 'max' }
    )
  )
  .map(([start, steps]) => {
    let place: LatLon = start;
    let seconds = 0;
    return steps.map(({ eastM, northM, accuracyM, strays, ...step }) => {
      seconds += step.seconds;
      const fix = { ...fixAt(seconds, eastM, northM, place), accuracyM };
      if (!strays) place = fix;
      return fix;
    });
  });
