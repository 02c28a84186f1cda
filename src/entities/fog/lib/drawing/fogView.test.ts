import fc from 'fast-check';

import { offsetBy, unwrapLon } from '@/shared/geo/sphere';
import { cellIdOf, readCells } from '@tools/support/fogCells';
import {
  draw,
  ON_180,
  openDb,
  OSLO,
  partOf,
  speckle,
  viewAt,
  walk,
} from '@tools/support/fogScenes';

import { traceFog } from './contour';
import { FULL_FOG } from './fogShape';
import { cellAt, cellCenter } from '../grid';

function isInRing(ring, lon, lat) {
  let inside = false;
  for (let at = 1; at < ring.length; at++) {
    const from = ring[at - 1];
    const to = ring[at];
    if (from[1] > lat === to[1] > lat) continue;
    if (
      lon <
      from[0] + ((lat - from[1]) * (to[0] - from[0])) / (to[1] - from[1])
    )
      inside = !inside;
  }
  return inside;
}

const isInPolygon = ([outer, ...holes], x, y) =>
  isInRing(outer, x, y) && !holes.some((hole) => isInRing(hole, x, y));

/** How many layers of fog lie on a place, in any copy of the world. */
const fogLayersAt = (shape, { lat, lon }) =>
  [lon - 360, lon, lon + 360].flatMap((copyLon) =>
    partOf(shape, 'fog').filter((polygon) => isInPolygon(polygon, copyLon, lat))
  ).length;

const anywhere = fc.record({
  lat: fc.integer({ min: -8500, max: 8500 }).map((n) => n / 100 + 1e-7),
  lon: fc.integer({ min: -18_000, max: 17_999 }).map((n) => n / 100 + 1e-7),
});

test('fog lies on the fogged cells and off the cleared ones, never twice, across tiles and 180°', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(OSLO, ON_180),
      fc.constantFrom(0.05, 0.3, 0.5, 0.8),
      fc.nat(),
      async (center, share, seed) => {
        const db = await openDb();
        await speckle(db, center, 22, share, seed);
        const cleared = new Set(
          (await db.read(readCells)).map(({ cellId }) => cellId)
        );
        const { shape } = await draw(db, viewAt(center, 13));
        const middle = cellAt(center);
        const isCleared = (col, row) => cleared.has(cellIdOf({ col, row }));
        const wrong = [];
        for (let row = middle.row - 24; row <= middle.row + 24; row++) {
          for (let col = middle.col - 24; col <= middle.col + 24; col++) {
            const { lat, lon } = cellCenter({ col, row });
            const layers = fogLayersAt(shape, {
              lat: lat + 1e-10,
              lon: unwrapLon(lon, 0) + 1e-10,
            });
            // Smoothing may carry the edge past the centre of a cell that it borders.
            const allowed = [
              [0, 0],
              [1, 0],
              [-1, 0],
              [0, 1],
              [0, -1],
            ].map(([east, north]) =>
              isCleared(col + east, row + north) ? 0 : 1
            );
            if (!allowed.includes(layers)) wrong.push({ col, row, layers });
          }
        }
        expect(wrong).toEqual([]);
        await db.close();
      }
    ),
    { numRuns: 10 }
  ));

test('before smoothing, the outlines part the cleared squares from the fogged ones exactly', () => {
  const words = fc.int32Array({ minLength: 120, maxLength: 120 });
  fc.assert(
    fc.property(words, (bits) => {
      const patch = bits.map(
        (word, index) => word & [0xf0000000, -1, 0xf][index % 3]
      );
      const shapes = traceFog(patch).map((outlines) =>
        outlines.map(({ parts }) => {
          const line = parts.flatMap((part) => part.line);
          const ring = line.flatMap((x, at) =>
            at % 2 ? [] : [[x, line[at + 1]]]
          );
          return [...ring, ring[0]];
        })
      );
      const wrong = [];
      for (let y = 0; y < 32; y++) {
        for (let x = 0; x < 32; x++) {
          const layers = shapes.filter((shape) =>
            isInPolygon(shape, x + 1e-4, y + 1e-4)
          ).length;
          if (layers + ((patch[(y + 4) * 3 + 1] >>> x) & 1) !== 1)
            wrong.push([x, y]);
        }
      }
      expect(wrong).toEqual([]);
    }),
    { numRuns: 30 }
  );
});

test('no ring has so few points that the phone would refuse the whole fog', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(0.3, 0.5, 0.8, 0.95),
      fc.constantFrom(10, 12, 14, 17),
      fc.nat(),
      async (share, zoom, seed) => {
        const db = await openDb();
        await speckle(db, OSLO, 50, share, seed);
        const polygons = partOf(
          (await draw(db, viewAt(OSLO, zoom))).shape,
          'fog'
        );
        expect(polygons.filter((rings) => rings.length === 0)).toEqual([]);
        expect(polygons.flat().filter((ring) => ring.length < 4)).toEqual([]);
        await db.close();
      }
    ),
    { numRuns: 20 }
  ));

test('at any zoom the rest of the world stays under one layer of fog', async () => {
  const db = await openDb();
  await walk(db, 1, [OSLO, offsetBy(OSLO, 900, 400)]);
  await walk(db, 2, [offsetBy(ON_180, -300, 0), offsetBy(ON_180, 300, 90)]);
  const shapes = [FULL_FOG];
  for (const center of [OSLO, ON_180]) {
    for (const zoom of [0, 3, 8, 15, 20])
      shapes.push((await draw(db, viewAt(center, zoom))).shape);
  }
  const isFar = ({ lat, lon }) =>
    [OSLO, ON_180].every(
      (near) => Math.hypot(lat - near.lat, unwrapLon(lon - near.lon, 0)) > 4
    );
  fc.assert(
    fc.property(anywhere.filter(isFar), (place) => {
      expect(shapes.map((shape) => fogLayersAt(shape, place))).toEqual(
        shapes.map(() => 1)
      );
    })
  );
});

test('a single short walk glows on a view of a continent', async () => {
  const db = await openDb();
  await walk(db, 1, [OSLO, offsetBy(OSLO, 100, 0)]);
  const glow = partOf(
    (await draw(db, viewAt({ lat: 50, lon: 10 }, 3))).shape,
    'glow'
  );
  expect(glow.length).toBeGreaterThan(0);
  for (const [lon, lat] of glow)
    expect(Math.hypot(lon - OSLO.lon, lat - OSLO.lat)).toBeLessThan(0.5);
});

test('a straight street has no stairs', async () => {
  const db = await openDb();
  const [from, to] = [offsetBy(OSLO, -600, -150), offsetBy(OSLO, 600, 150)];
  await walk(db, 1, [from, to]);
  const rowsAbove = partOf((await draw(db, viewAt(OSLO, 14))).shape, 'puff')
    .filter(([lon]) => Math.abs(lon - OSLO.lon) < 0.008)
    .map(
      ([lon, lat]) =>
        ((lat -
          from.lat -
          ((lon - from.lon) * (to.lat - from.lat)) / (to.lon - from.lon)) *
          2 ** 20) /
        180
    )
    .filter((rows) => rows > 0);
  expect(rowsAbove.length).toBeGreaterThan(50);
  // The cells' own outline strays by more than a whole row.
  expect(Math.max(...rowsAbove) - Math.min(...rowsAbove)).toBeLessThan(0.4);
});

test.each([0.02, 0.15, 0.5, 0.9])(
  'the vertices stay bounded with %d of the cells cleared at random',
  async (share) => {
    const db = await openDb();
    await speckle(db, OSLO, 170, share, 1);
    for (let zoom = 10; zoom < 17; zoom += 0.5) {
      const { shape } = await draw(db, viewAt(OSLO, zoom));
      const numbers = shape.features.flatMap(({ geometry }) =>
        geometry.coordinates.flat(3)
      );
      expect(numbers.every(Number.isFinite)).toBe(true);
      expect(numbers.length / 2).toBeLessThan(40_000);
    }
  }
);
