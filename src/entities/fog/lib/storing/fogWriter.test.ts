import fc from 'fast-check';
import geohash from 'ngeohash';

import { METRES_PER_DEGREE } from '@/shared/geo/sphere';
import { readCells } from '@tools/support/fogCells';
import { CELL_LAT, CELL_LON, openDb } from '@tools/support/fogScenes';
import { BERLIN, places, steps, walk } from '@tools/support/randomWalks';

import { extendFog, restoreFog } from './fogWriter';
import { cellAt, tileOfKey } from '../grid';
import { readNewGroundM2 } from './newGround';
import { TOP_LEVEL } from './summary';

const dump = (db) =>
  db.read((reader) =>
    Promise.all(
      ['fog_cells', 'fog_tiles', 'fog_visits', 'fog_new_ground'].map(
        async (table) =>
          (
            await reader.all(
              `SELECT * FROM ${table} ORDER BY 1, 2${table === 'fog_new_ground' ? '' : ', 3'}`
            )
          ).map((row) => JSON.stringify(row))
      )
    )
  );

test('any mix of additions and removals equals a rebuild', () => {
  const segment = fc.nat(4);
  const change = fc.oneof(
    { weight: 3, arbitrary: fc.record({ segment, moves: steps(150, 6) }) },
    { weight: 1, arbitrary: fc.record({ segment, keep: fc.nat(6) }) }
  );
  return fc.assert(
    fc.asyncProperty(
      places,
      fc.constantFrom(1, 70),
      fc.array(change, { maxLength: 25, size: 'max' }),
      async (home, idStep, changes) => {
        const db = await openDb();
        const paths = [null, 1, 1, 2, 3].map((tripId, segmentId) => ({
          segmentId,
          tripId,
          points: [],
        }));
        const readPoints = async (segmentId, fromId, toId) =>
          paths[segmentId].points.filter(
            ({ id }) => id >= fromId && id <= toId
          );
        let nextId = 1;
        for (const { segment: segmentId, moves, keep } of changes) {
          const path = paths[segmentId];
          if (moves) {
            const last = path.points.slice(-1);
            const added = walk(last[0] ?? home, moves, nextId, idStep);
            nextId += added.length * idStep;
            path.points.push(...added);
            await db.write((tx) =>
              extendFog(tx, [{ ...path, points: [...last, ...added] }])
            );
          } else if (keep < path.points.length) {
            const fromPointId = keep && path.points[keep].id;
            path.points.length = keep;
            await db.write((tx) =>
              restoreFog(tx, [{ segmentId, fromPointId }], readPoints)
            );
          }
        }
        const rebuilt = await openDb();
        await rebuilt.write((tx) => extendFog(tx, [...paths].reverse()));
        expect(await dump(db)).toEqual(await dump(rebuilt));
        await Promise.all([db.close(), rebuilt.close()]);
      }
    ),
    { numRuns: 150 }
  );
});

test('each level of the summary marks just the squares that hold a cleared cell', () =>
  fc.assert(
    fc.asyncProperty(places, steps(900, 5), async (start, moves) => {
      const db = await openDb();
      await db.write((tx) =>
        extendFog(tx, [{ segmentId: 1, tripId: 1, points: walk(start, moves) }])
      );
      const expected = new Set();
      for (const { cellId } of await db.read(readCells)) {
        const { latitude, longitude } = geohash.decode(cellId);
        const { col, row } = cellAt({ lat: latitude, lon: longitude });
        for (let level = 0; level <= TOP_LEVEL; level++) {
          expected.add(`${level} ${col >> level} ${row >> level}`);
        }
      }
      const marked = [];
      for (const { tileKey, mask } of await db.read((reader) =>
        reader.all('SELECT * FROM fog_tiles')
      )) {
        const { level, col, row } = tileOfKey(tileKey);
        for (let bit = 0; bit < 1024; bit++) {
          if ((mask[bit >> 3] >> (bit % 8)) & 1) {
            marked.push(
              `${level} ${col * 32 + (bit % 32)} ${row * 32 + (bit >> 5)}`
            );
          }
        }
      }
      expect(marked.sort()).toEqual([...expected].sort());
      await db.close();
    }),
    { numRuns: 25 }
  ));

describe('a street walked on many days', () => {
  const street = Array.from({ length: 20 }, () => ({ eastM: 15, northM: 0 }));
  const days = Array.from({ length: 400 }, (_, day) => ({
    segmentId: day,
    tripId: day + 1,
    points: walk(
      BERLIN,
      street.map((move, index) => ({ ...move, ts: day * 1000 + index })),
      day * 256
    ),
  }));
  const remove = async (db, segmentId) => {
    const read = [];
    await db.write((tx) =>
      restoreFog(
        tx,
        [{ segmentId, fromPointId: 0 }],
        async (id, fromId, toId) => {
          read.push(id);
          return days[id].points.filter(
            (point) => point.id >= fromId && point.id <= toId
          );
        }
      )
    );
    return [...new Set(read)];
  };

  test('is new ground for the first trip, and for the second once that is deleted', async () => {
    const db = await openDb();
    await db.write((tx) => extendFog(tx, days));
    const newGroundM2 = (tripId) =>
      db.read((reader) => readNewGroundM2(reader, tripId));
    const cellM2 =
      CELL_LAT *
      CELL_LON *
      METRES_PER_DEGREE ** 2 *
      Math.cos((BERLIN.lat * Math.PI) / 180);
    const firstM2 = await newGroundM2(1);
    expect(firstM2 / (await db.read(readCells)).length).toBeCloseTo(cellM2, 1);
    expect(await newGroundM2(2)).toBe(0);
    await remove(db, 0);
    expect([await newGroundM2(1), await newGroundM2(2)]).toEqual([0, firstM2]);
  });

  test('reads only the neighbouring day to remove one', async () => {
    const db = await openDb();
    await db.write((tx) => extendFog(tx, days));
    expect(await remove(db, 399)).toEqual([398]);
    expect(await remove(db, 200)).toEqual([]);
    expect(await remove(db, 0)).toEqual([1]);
  });

  test('tells subscribers only when the cleared cells change', async () => {
    const db = await openDb();
    const topics = [];
    db.subscribe((changes) => topics.push(...changes.keys()));
    for (const day of days.slice(0, 2))
      await db.write((tx) => extendFog(tx, [day]));
    await remove(db, 1);
    expect(topics).toEqual(['fog']);
    await remove(db, 0);
    expect(topics).toEqual(['fog', 'fog']);
  });
});
