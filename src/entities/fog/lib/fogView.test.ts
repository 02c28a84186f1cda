import fc from 'fast-check';
import geohash from 'ngeohash';

import { openStorage } from '@/app/storage/openStorage';
import { offsetBy, unwrapLon } from '@/shared/geo/sphere';
import { viewportOf } from '@/shared/map/projection';
import { openNodeConnection } from '@tools/support/nodeConnection';

import { traceFog } from './contour';
import { formatExploredShare } from './exploredShare';
import { beginEdits, readCells, saveEdits } from './fogCells';
import { FULL_FOG } from './fogShape';
import { createFogView } from './fogView';
import { createFogWatch } from './fogWatch';
import { extendFog, restoreFog } from './fogWriter';
import { cellAt, cellCenter, cellIdOf, tileKeyOfCell } from './grid';
import { mistBlockOf, mistShapeOf } from './mist';
import { noise } from './noise';

const OSLO = { lat: 59.91, lon: 10.75 };
const ON_180 = { lat: -16.8, lon: 180 };

const openDb = () => openStorage(openNodeConnection());
const viewAt = (center, zoom) =>
  viewportOf({ center, zoom, pitchDeg: 0 }, { width: 390, height: 844 });
const draw = (db, viewport, view = createFogView()) =>
  db.read((reader) => view.draw(reader, viewport));
const partOf = (shape, part) =>
  shape.features.find(({ properties }) => properties.part === part)?.geometry
    .coordinates ?? [];

const walk = (db, segmentId, places) =>
  db.write((tx) =>
    extendFog(tx, [
      {
        segmentId,
        tripId: null,
        points: places.map((place, id) => ({ ...place, id, ts: id })),
      },
    ])
  );

/** Clears a random share of the cells in a square, which gives every tangle of holes and islands. */
async function speckle(db, center, reachCells, share, seed) {
  const middle = cellAt(center);
  const slotsByTile = new Map();
  for (
    let row = middle.row - reachCells;
    row <= middle.row + reachCells;
    row++
  ) {
    for (
      let col = middle.col - reachCells;
      col <= middle.col + reachCells;
      col++
    ) {
      if (noise(col, row, seed) >= share) continue;
      const tileKey = tileKeyOfCell({ col, row });
      if (!slotsByTile.has(tileKey)) slotsByTile.set(tileKey, []);
      slotsByTile.get(tileKey).push((row & 31) * 32 + (col & 31));
    }
  }
  await db.write(async (tx) => {
    const edits = await beginEdits(tx, slotsByTile);
    const after = { firstTs: 0, lastTs: 0, firstTripId: 0 };
    await saveEdits(
      tx,
      edits.map((edit) => ({ ...edit, after }))
    );
  });
}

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

test('the explored share is the cleared area in view over the area of the view', async () => {
  const sin = (lat) => Math.sin((lat * Math.PI) / 180);
  const areaOf = (south, west, north, east) =>
    Math.max(0, sin(north) - sin(south)) * Math.max(0, east - west);
  for (const center of [OSLO, ON_180]) {
    const db = await openDb();
    await speckle(db, center, 60, 0.4, 1);
    const boxes = (await db.read(readCells)).map(({ cellId }) =>
      geohash.decode_bbox(cellId)
    );
    await fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 1, max: 40 }),
        fc.integer({ min: -220, max: 220 }),
        async (halfZooms, eastPx) => {
          const zoom = halfZooms / 2;
          const viewport = viewAt(
            { ...center, lon: center.lon + (eastPx * 360) / 512 / 2 ** zoom },
            zoom
          );
          const { west, south, east, north } = viewport.bounds;
          const cleared = boxes.reduce((sum, box) => {
            const shift = unwrapLon(box[1], viewport.center.lon) - box[1];
            return (
              sum +
              areaOf(
                Math.max(south, box[0]),
                Math.max(west, box[1] + shift),
                Math.min(north, box[2]),
                Math.min(east, box[3] + shift)
              )
            );
          }, 0);
          const expected = cleared / areaOf(south, west, north, east);
          const { exploredShare } = await draw(db, viewport);
          expect(Math.abs(exploredShare - expected)).toBeLessThanOrEqual(
            expected * 0.005
          );
        }
      ),
      { numRuns: 30 }
    );
  }
});

test.each([
  [0, '0%'],
  [1.4e-12, '0.00000000014%'],
  [0.00034, '0.034%'],
  [0.00999, '1.0%'],
  [0.0512, '5.1%'],
  [0.637, '64%'],
  [0.998, '99%'],
  [1, '100%'],
])('a share of %d reads %s', (share, text) => {
  expect(formatExploredShare(share)).toBe(text);
});

test('the mist keeps its place as the view moves, across 180° too', () => {
  const wispsAt = (lon) =>
    mistShapeOf(...mistBlockOf(viewAt({ lat: 0, lon }, 12.5))).features.map(
      (wisp) => JSON.stringify(wisp)
    );
  const [west, east] = [wispsAt(179.999), new Set(wispsAt(-179.999))];
  expect(west.filter((wisp) => east.has(wisp)).length).toBeGreaterThan(
    west.length / 2
  );
});

describe('a watched view', () => {
  async function watchOslo() {
    const db = await openDb();
    await walk(db, 1, [offsetBy(OSLO, -100, 900), offsetBy(OSLO, 100, 900)]);
    const pictures = [];
    const errors = [];
    const watch = createFogWatch(
      db,
      (picture) => pictures.push(picture),
      (error) => errors.push(error)
    );
    watch.start();
    const viewport = viewAt(OSLO, 14);
    watch.show(viewport);
    const latest = () => db.read(async () => pictures.at(-1));
    return {
      db,
      watch,
      viewport,
      pictures,
      errors,
      latest,
      first: await latest(),
    };
  }

  test('equals a fresh drawing after additions and removals', async () => {
    const { db, viewport, latest, first } = await watchOslo();
    await walk(db, 2, [OSLO, offsetBy(OSLO, 300, -500)]);
    expect(await latest()).toEqual(await draw(db, viewport));
    expect(await latest()).not.toEqual(first);
    await db.write((tx) =>
      restoreFog(tx, [{ segmentId: 2, fromPointId: 0 }], async () => [])
    );
    expect(await latest()).toEqual(first);
  });

  test('traces again only the tiles that changed', async () => {
    const { db, latest, first } = await watchOslo();
    await walk(db, 2, [offsetBy(OSLO, 5000, 0)]);
    expect((await latest()).shape).toBe(first.shape);
    await walk(db, 3, [offsetBy(OSLO, 0, -900)]);
    const puffs = new Set(partOf((await latest()).shape, 'puff'));
    const firstPuffs = partOf(first.shape, 'puff');
    expect(puffs.size).toBeGreaterThan(firstPuffs.length);
    expect(firstPuffs.filter((puff) => !puffs.has(puff))).toEqual([]);
  });

  test('forgets everything on a change with no keys', async () => {
    const { db, latest } = await watchOslo();
    await db.write(async (tx) => {
      await tx.exec('DELETE FROM fog_tiles');
      tx.changed('fog');
    });
    expect(await latest()).toEqual({ shape: FULL_FOG, exploredShare: 0 });
  });

  test('draws nothing while hidden, and only the newest view on return', async () => {
    const { db, watch, viewport, pictures, latest } = await watchOslo();
    watch.show(null);
    await walk(db, 2, [OSLO]);
    await latest();
    expect(pictures).toHaveLength(1);
    watch.show(viewAt(ON_180, 3));
    watch.show(viewport);
    expect(await latest()).toEqual(await draw(db, viewport));
    expect(pictures).toHaveLength(2);
  });

  test('reports a failed read, and draws again at the next move', async () => {
    const { db, watch, pictures, errors, latest } = await watchOslo();
    await db.maintain((writer) =>
      writer.exec('ALTER TABLE fog_tiles RENAME TO away')
    );
    watch.show(viewAt(OSLO, 5));
    await db.maintain((writer) =>
      writer.exec('ALTER TABLE away RENAME TO fog_tiles')
    );
    watch.show(viewAt(OSLO, 5));
    await latest();
    expect([errors.length, pictures.length]).toEqual([1, 2]);
  });
});
