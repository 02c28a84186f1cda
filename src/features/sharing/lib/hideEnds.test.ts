import * as fc from 'fast-check';

import type { LonLat, RoutePiece } from '@/entities/trip/lib/routePieces';
import {
  haversineM,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type LatLon,
} from '@/shared/geo/sphere';
import { testCrypto } from '@tools/support/drives/folderDrive';
import { HOME } from '@tools/support/fixes';
import { openJournal } from '@tools/support/testJournal';

import { HIDDEN_M, hideEnds, HOLE_RADIUS_M } from './hideEnds';
import { readHidingSecret } from './hidingSecret';

const eastScale = ({ lat }: LatLon) =>
  METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
const at = (eastM: number, northM: number, from = HOME): LonLat => [
  from.lon + eastM / eastScale(from),
  from.lat + northM / METRES_PER_DEGREE,
];
const inMetres = ([lon, lat]: LonLat) => [
  (lon - HOME.lon) * eastScale(HOME),
  (lat - HOME.lat) * METRES_PER_DEGREE,
];
const apartM = (a: LonLat, b: LonLat) =>
  haversineM({ lon: a[0], lat: a[1] }, { lon: b[0], lat: b[1] });
const line = (...coordinates: LonLat[]): RoutePiece => ({
  kind: 'line',
  coordinates,
});

/** A place every ten metres or less. */
const along = (pieces: RoutePiece[]) =>
  pieces.flatMap(({ coordinates }) =>
    coordinates.flatMap((to, index): LonLat[] => {
      const from = coordinates[index - 1] ?? to;
      const count = Math.ceil(apartM(from, to) / 10) + 1;
      return Array.from({ length: count }, (_, step) => [
        to[0] + ((from[0] - to[0]) * step) / count,
        to[1] + ((from[1] - to[1]) * step) / count,
      ]);
    })
  );

const metres = fc.integer({ min: -900, max: 900 });
const routes = fc
  .tuple(
    fc.constantFrom(
      HOME,
      { lat: -16.8, lon: 179.999 },
      { lat: 78.2, lon: 15.6 }
    ),
    fc.array(
      fc.tuple(
        fc.constantFrom('line', 'gap'),
        fc.array(fc.tuple(metres, metres), { minLength: 2 })
      ),
      { minLength: 1, maxLength: 3 }
    )
  )
  .map(([origin, pieces]) =>
    pieces.map(([kind, corners]): RoutePiece => ({
      kind,
      coordinates: corners.map(([x, y]) => at(x, y, origin)),
    }))
  );

test('nothing near either end is left, on any pass, and every far corner is', async () => {
  await fc.assert(
    fc.asyncProperty(routes, fc.string(), async (route, secret) => {
      const corners = route.flatMap(({ coordinates }) => coordinates);
      const toEndM = (place: LonLat) =>
        Math.min(apartM(place, corners[0]), apartM(place, corners.at(-1)!));
      const shown = await hideEnds(route, secret, testCrypto);
      expect(
        along(shown).filter((place) => !(toEndM(place) > HIDDEN_M - 1))
      ).toEqual([]);
      const kept = shown.flatMap(({ coordinates }) => coordinates);
      if (shown.length > 0)
        for (const corner of corners.filter(
          (place) => toEndM(place) > 2 * HOLE_RADIUS_M - HIDDEN_M + 1
        ))
          expect(kept).toContainEqual(corner);
    })
  );
});

/** Where the first and last lines of a picture meet, which is the best guess at a round trip's home. */
async function guessHome(route: RoutePiece[], secret: string) {
  const pieces = await hideEnds(route, secret, testCrypto);
  const corners = pieces
    .flatMap(({ coordinates }) => coordinates)
    .map(inMetres);
  const [[ax, ay], [bx, by]] = corners;
  const [[cx, cy], [dx, dy]] = corners.slice(-2);
  const share =
    ((cx - ax) * (dy - cy) - (cy - ay) * (dx - cx)) /
    ((bx - ax) * (dy - cy) - (by - ay) * (dx - cx));
  return [ax + share * (bx - ax), ay + share * (by - ay)];
}

const ROUND_TRIP = [line(at(0, 0), at(3000, 0), at(0, 3000), at(0, 0))];

test('straight lines from the door point to a spot beside it, in any direction', async () => {
  const guesses = await Promise.all(
    Array.from({ length: 200 }, (_, index) =>
      guessHome(ROUND_TRIP, `secret ${index}`)
    )
  );
  for (const [x, y] of guesses) expect(Math.hypot(x, y)).toBeGreaterThan(29);
  for (const [east, north] of [
    [1, 1],
    [1, -1],
    [-1, 1],
    [-1, -1],
  ])
    expect(
      guesses.filter(([x, y]) => x * east > 0 && y * north > 0).length
    ).toBeGreaterThan(30);
});

test('other trips from the same home give the same wrong guess, so they cannot be averaged', async () => {
  const other = [line(at(3, 4), at(-2000, 100), at(100, -5000), at(3, 4))];
  const [[x, y], [otherX, otherY]] = await Promise.all(
    [ROUND_TRIP, other].map((route) => guessHome(route, 'secret'))
  );
  expect(Math.hypot(x - otherX, y - otherY)).toBeLessThan(6);
});

test('an out-and-back and a loop past the door show nothing near it, and keep their far ends', async () => {
  const [door, far] = [at(0, 0), at(2000, 0)];
  for (const corners of [
    [door, far, door],
    [door, far, at(-900, 20), at(0, 900), at(10, -900), door],
  ]) {
    const shown = await hideEnds([line(...corners)], 'secret', testCrypto);
    const distancesM = along(shown).map((place) => apartM(place, door));
    expect(Math.min(...distancesM)).toBeGreaterThan(HIDDEN_M);
    expect(along(shown)).toContainEqual(far);
  }
});

test('a short walk, one position and no route leave nothing', async () => {
  for (const route of [[line(at(0, 0), at(350, 0))], [line(at(0, 0))], []])
    expect(await hideEnds(route, 'secret', testCrypto)).toEqual([]);
});

test('an install keeps its secret, and another has its own', async () => {
  const [{ db }, other] = [await openJournal(), await openJournal()];
  const secret = await readHidingSecret(db, testCrypto);
  expect(await readHidingSecret(db, testCrypto)).toBe(secret);
  expect(await readHidingSecret(other.db, testCrypto)).not.toBe(secret);
});
