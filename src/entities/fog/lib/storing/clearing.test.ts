import fc from 'fast-check';
import geohash from 'ngeohash';

import { METRES_PER_DEGREE, unwrapLon } from '@/shared/geo/sphere';
import { cellIdOf, readCells } from '@tools/support/fogCells';
import { CELL_LAT, CELL_LON, openDb } from '@tools/support/fogScenes';
import { between, places, steps, walk } from '@tools/support/randomWalks';

import { extendFog } from './fogWriter';
import { cellAt } from '../grid';

// Globals are slow to reach in Jest, and the oracle is all arithmetic.
const { cos, hypot, max, PI } = Math;

/** The distance from a cell to a line, by narrowing in on the line's nearest point. */
function distanceM(south, west, from, to) {
  const at = (along) => {
    const lat = from.lat + (to.lat - from.lat) * along;
    const lon = from.lon + (to.lon - from.lon) * along;
    const dLat = max(south - lat, 0, lat - south - CELL_LAT);
    const dLon = max(west - lon, 0, lon - west - CELL_LON);
    return METRES_PER_DEGREE * hypot(dLat, dLon * cos((lat * PI) / 180));
  };
  let [low, high] = [0, 1];
  while (high - low > 1e-8) {
    const third = (high - low) / 3;
    if (at(low + third) < at(high - third)) high -= third;
    else low += third;
  }
  return at(low);
}

function oracle(points, radiusM) {
  const cells = new Map();
  points.forEach((to, index) => {
    const previous = points[Math.max(0, index - 1)];
    const from = { lat: previous.lat, lon: unwrapLon(previous.lon, to.lon) };
    const range = (a, b, size, margin) => {
      const first = Math.floor(Math.min(a, b) / size) - margin;
      const count = Math.floor(Math.max(a, b) / size) + margin - first + 1;
      return Array.from({ length: count }, (_, n) => (first + n) * size);
    };
    for (const south of range(from.lat, to.lat, CELL_LAT, 2)) {
      for (const west of range(from.lon, to.lon, CELL_LON, 8)) {
        if (distanceM(south, west, from, to) > radiusM) continue;
        const id = geohash.encode(
          south + CELL_LAT / 2,
          unwrapLon(west + CELL_LON / 2, 0),
          8
        );
        cells.set(id, [...(cells.get(id) ?? []), to.ts]);
      }
    }
  });
  return cells;
}

async function expectOracleCells(points) {
  const db = await openDb();
  await db.write((tx) => extendFog(tx, [{ segmentId: 1, tripId: 1, points }]));
  const cells = new Map(
    (await db.read(readCells)).map((cell) => [cell.cellId, cell])
  );
  await db.close();
  // Cells within 5 mm of the limit may fall either way.
  const surely = oracle(points, 19.995);
  const possibly = oracle(points, 20.005);
  expect([...surely.keys()].filter((id) => !cells.has(id))).toEqual([]);
  expect([...cells.keys()].filter((id) => !possibly.has(id))).toEqual([]);
  const sure = [...surely].filter(
    ([id, times]) => times.length === possibly.get(id).length
  );
  expect(sure.map(([id]) => cells.get(id))).toEqual(
    sure.map(([cellId, times]) => ({
      cellId,
      firstTs: Math.min(...times),
      lastTs: Math.max(...times),
    }))
  );
}

test('a cell id is the geohash-8 of the place', () => {
  fc.assert(
    fc.property(
      between(-89.91, 89.93),
      between(-179.91, 179.93),
      (lat, lon) => {
        expect(cellIdOf(cellAt({ lat, lon }))).toBe(
          geohash.encode(lat, lon, 8)
        );
      }
    )
  );
});

test('cells and times equal the oracle up to 85° and across 180°', () =>
  fc.assert(
    fc.asyncProperty(places, steps(90, 8), (start, moves) =>
      expectOracleCells(walk(start, moves))
    ),
    { numRuns: 120 }
  ));

test.each([
  [70, 300, 9000],
  [-84, 4000, -200],
  [10, -50_000, 30],
])('a long line at %d° equals the oracle', (lat, eastM, northM) =>
  expectOracleCells(
    walk({ lat, lon: 179.999 }, [
      { eastM: 0, northM: 0, ts: 1 },
      { eastM, northM, ts: 2 },
    ])
  )
);

test('a fix on a pole clears a bounded number of cells', async () => {
  const db = await openDb();
  const paths = [90, -90].map((lat, id) => ({
    segmentId: id,
    tripId: null,
    points: [{ id, lat, lon: 0, ts: 0 }],
  }));
  await db.write((tx) => extendFog(tx, paths));
  const { length } = await db.read(readCells);
  expect(length).toBeGreaterThan(0);
  expect(length).toBeLessThan(3000);
});
