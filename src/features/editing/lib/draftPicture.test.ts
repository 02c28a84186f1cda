import * as fc from 'fast-check';

import { offsetBy, unwrapLon } from '@/shared/geo/sphere';
import { toWorldPx } from '@/shared/map/projection';
import { createPace } from '@/shared/time/pace';
import { phoneViewOf } from '@tools/bench/phoneView';
import { seededRandom, wander } from '@tools/bench/history/routes';
import { pieceOf } from '@tools/support/drafts';
import { HOME } from '@tools/support/fixes';

import { drawPieces } from './draftPicture';
import { MOST_VERTICES, sketchLines } from './sketch';

const FIJI = { lat: -16.8, lon: 180 };
const sketch = (pieces, viewport) =>
  sketchLines(
    pieces.map(({ points }) => points),
    viewport,
    createPace()
  );

test('each kind has an ink of its own', async () => {
  const places = [HOME, offsetBy(HOME, 50, 0)];
  const pieces = [
    { tripId: 1 },
    { tripId: 2, locked: 1 },
    {},
    { source: 'everyday', stretchId: 1 },
    { source: 'everyday' },
  ].map((origin) => pieceOf(places, origin));
  const view = phoneViewOf({ center: HOME, zoom: 15 });
  const { features } = await drawPieces(pieces, view, createPace());
  expect(
    features
      .filter(({ properties }) => properties.part === 'line')
      .map(({ properties }) => properties.ink)
  ).toEqual(['locked', 'always-on', 'import', 'trip', 'bridge']);
});

test('a line is drawn through the view though its points lie outside, and no further', async () => {
  const piece = pieceOf(
    [-9000, -6000, -3000, 3000, 6000].map((eastM) => offsetBy(HOME, eastM, 0))
  );
  expect(
    await sketch([piece], phoneViewOf({ center: HOME, zoom: 16 }))
  ).toEqual({
    paths: [piece.points.slice(2, 4).map(({ lat, lon }) => [lon, lat])],
    ends: [],
  });
});

test('any number of lines and dots fits a bounded picture', async () => {
  const random = seededRandom(3);
  const pieces = Array.from({ length: 20_000 }, (_, at) => {
    const start = offsetBy(
      HOME,
      random() * 2000 - 1000,
      random() * 2000 - 1000
    );
    return pieceOf(wander(random, start, at % 2 ? 1 : 6, 30, 1));
  });
  const view = phoneViewOf({ center: HOME, zoom: 13 });
  const { paths, ends } = await sketch(pieces, view);
  const count = paths.flat().length + ends.length;
  expect(count).toBeLessThanOrEqual(MOST_VERTICES);
  expect(count).toBeGreaterThan(MOST_VERTICES / 10);
});

test('every point in view is drawn where it is, and no line is made up', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(HOME, FIJI),
      fc.nat(),
      fc.integer({ min: 4, max: 19 }),
      async (start, seed, zoom) => {
        const piece = pieceOf(wander(seededRandom(seed), start, 600, 15, 2));
        const view = phoneViewOf({ center: piece.points[300], zoom });
        const { paths, ends } = await sketch([piece], view);
        const pixelOf = ([lon, lat]) => toWorldPx({ lat, lon }, zoom);
        const apartPx = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

        const drawn = [...paths.flat(), ...ends].map(pixelOf);
        const { west, south, east, north } = view.bounds;
        const all = piece.points.map(({ lat, lon }) => [
          unwrapLon(lon, view.center.lon),
          lat,
        ]);
        const missed = all
          .filter(([x, y]) => x > west && x < east && y > south && y < north)
          .map(pixelOf)
          .filter((point) => !drawn.some((at) => apartPx(at, point) < 3));
        expect(missed).toEqual([]);

        const stepPx = apartPx(pixelOf(all[0]), pixelOf(all[1]));
        for (const path of paths.map((line) => line.map(pixelOf)))
          for (const [at, to] of path.slice(1).entries())
            expect(apartPx(path[at], to)).toBeLessThan(1.01 * stepPx + 3);
      }
    ),
    { numRuns: 40 }
  ));
