import * as fc from 'fast-check';

import { offsetBy, type LatLon } from '@/shared/geo/sphere';

export const BERLIN = { lat: 52.52, lon: 13.4 };

export const between = (min: number, max: number) =>
  fc.integer({ min: 0, max: 1e6 }).map((n) => min + ((max - min) * n) / 1e6);
export const places = fc.record({
  lat: between(-85, 85),
  lon: fc.oneof(between(-180, 180), fc.constantFrom(180, -180, 179.9997)),
});
export const steps = (reachM: number, maxLength: number) =>
  fc.array(
    fc.record({
      eastM: fc.oneof(between(-reachM, reachM), between(-3, 3), fc.constant(0)),
      northM: fc.oneof(
        between(-reachM, reachM),
        between(-3, 3),
        fc.constant(0)
      ),
      ts: fc.integer({ min: -20, max: 20 }),
    }),
    { minLength: 1, maxLength, size: 'max' }
  );

export function walk(
  start: LatLon,
  moves: { eastM: number; northM: number; ts: number }[],
  firstId = 1,
  idStep = 1
) {
  let place = start;
  return moves.map(({ eastM, northM, ts }, index) => {
    place = offsetBy(place, eastM, northM);
    return { ...place, ts, id: firstId + index * idStep };
  });
}
