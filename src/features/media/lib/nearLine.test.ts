import * as fc from 'fast-check';

import { haversineM, offsetBy, unwrapLon } from '@/shared/geo/sphere';
import { HOME } from '@tools/support/fixes';

import { placesNearLine } from './nearLine';

const moves = (reachM) =>
  fc.array(
    fc.tuple(...[0, 1].map(() => fc.integer({ min: -reachM, max: reachM }))),
    { minLength: 1, maxLength: 40, size: 'max' }
  );

/** By measuring to points all along it. */
function distanceToLineM(place, line) {
  let leastM = Infinity;
  line.forEach(([lon, lat], index) => {
    const [fromLon, fromLat] = line[Math.max(0, index - 1)];
    for (let share = 0; share <= 1; share += 1 / 32) {
      const along = {
        lat: fromLat + (lat - fromLat) * share,
        lon: fromLon + (lon - fromLon) * share,
      };
      leastM = Math.min(leastM, haversineM(place, along));
    }
  });
  return leastM;
}

test('the places within reach of the line are found, across 180° and in the far north too', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(HOME, { lat: -16.8, lon: 179.999 }, { lat: 82, lon: 15 }),
      moves(400),
      moves(1000),
      (start, steps, offsets) => {
        let at = start;
        const line = steps.map((step) => {
          at = offsetBy(at, ...step);
          return [unwrapLon(at.lon, start.lon), at.lat];
        });
        const places = offsets
          .map((offset) => offsetBy(start, ...offset))
          .map((place) => ({ ...place, awayM: distanceToLineM(place, line) }))
          .filter(({ awayM }) => Math.abs(awayM - 200) > 1);
        expect(placesNearLine(places, [line], 200)).toEqual(
          new Set(places.filter(({ awayM }) => awayM < 200))
        );
      }
    ),
    { numRuns: 60 }
  );
});
