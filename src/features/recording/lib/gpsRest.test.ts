import fc from 'fast-check';

import { fixAt, unrulyFixes } from '@tools/support/fixes';

import { restAfter } from './gpsRest';

/** A fix every two seconds from one time to before the other. */
const during = (fromS, toS, eastAt) =>
  Array.from({ length: (toS - fromS) / 2 }, (_, step) =>
    fixAt(fromS + step * 2, eastAt(fromS + step * 2))
  );
const stand = (fromS, toS) => during(fromS, toS, () => 0);
const rough = (seconds, eastM, accuracyM) => ({
  ...fixAt(seconds, eastM),
  accuracyM,
});

test.each([
  ['a wait of four minutes', stand(0, 240), 0],
  ['a stand of six', stand(0, 360), 1],
  [
    'a stand whose position flips away and back',
    during(0, 360, (s) => (s % 100 === 70 ? 2000 : 0)),
    1,
  ],
  [
    'a stand with only poor fixes',
    stand(0, 360).map((fix) => ({ ...fix, accuracyM: 65 })),
    1,
  ],
  [
    'a far fix that is as vague as it is far',
    [...stand(0, 360), rough(400, 900, 1400)],
    1,
  ],
  ['a fix of unknown accuracy', [...stand(0, 360), rough(400, 900, -1)], 1],
  [
    'one rough fix from the next street',
    [...stand(0, 360), rough(400, 120, 65)],
    0,
  ],
  [
    'a false alarm',
    [...stand(0, 360), rough(400, 120, 65), ...stand(410, 500)],
    1,
  ],
  [
    'a stand after the clock was set back',
    [...stand(9000, 9100), ...stand(0, 360)],
    1,
  ],
])('whether the GPS rests after %s', (_, fixes, resting) => {
  expect(restAfter(null, fixes).resting).toBe(resting);
});

test('the GPS never rests while the user keeps going, however slowly they walk', () =>
  fc.assert(
    fc.property(fc.double({ min: 0.3, max: 70, noNaN: true }), (speedMps) => {
      let rest = null;
      for (const fix of during(0, 1200, (s) => s * speedMps)) {
        rest = restAfter(rest, [fix]);
        if (rest.resting) return false;
      }
      return true;
    }),
    { numRuns: 30 }
  ));

test('neither batching nor being stored changes the decision', () =>
  fc.assert(
    fc.property(unrulyFixes, fc.nat(50), (fixes, cut) => {
      const stored = JSON.stringify(restAfter(null, fixes.slice(0, cut)));
      expect(
        JSON.stringify(restAfter(JSON.parse(stored), fixes.slice(cut)))
      ).toBe(JSON.stringify(restAfter(null, fixes)));
    })
  ));
