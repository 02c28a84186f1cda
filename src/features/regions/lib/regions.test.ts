import * as fc from 'fast-check';

import { cutSegments } from '@/entities/footprint/lib/writing/pointWriter';
import {
  deleteTrip,
  removeDroppedSegments,
} from '@/entities/footprint/lib/moving/tripDeletion';
import { createAtlas } from '@/entities/region/lib/atlas';
import { countBacklog } from '@/entities/region/lib/backlogStore';
import { isCounted } from '@/entities/region/lib/region';
import { describePlaces } from '@/entities/region/lib/regionText';
import { readTripPlaces, readVisits } from '@/entities/region/lib/visitStore';
import { atlas } from '@tools/support/boundaryFiles';
import { fixAt, START_TS } from '@tools/support/fixes';
import { storedAndRebuilt } from '@tools/support/rebuild';
import { openJournal } from '@tools/support/testJournal';

import { catchUpRegions, keepRegionsCaughtUp, WAIT_MS } from './regionBacklog';
import { readStreets } from './regionStreets';

// About 1 km west of the line between Kansas and Missouri.
const KANSAS = { lat: 39.05, lon: -94.619 };
const rideEast = (count, fromS = 0) =>
  Array.from({ length: count }, (_, step) =>
    fixAt(fromS + step * 2, step * 12, 0, KANSAS)
  );
const idsOf = async ({ db }) => (await db.read(readVisits)).map(({ id }) => id);

test('the bundled data has the stated totals', async () => {
  const totalsOf = async (code) => {
    const rows = (await atlas.interiorAround(code)).rows.filter(([id]) =>
      isCounted(id)
    );
    const locals = rows.filter(
      ([, , parentId, parts]) => parentId !== code && parts.length > 0
    );
    return [rows.length - locals.length, locals.length];
  };
  const world = await atlas.world();
  expect(world).toHaveLength(249);
  expect(world.filter(([, , ids]) => ids.length === 0)).toEqual([]);
  expect(await totalsOf('US')).toEqual([50, 3141]);
  expect(await totalsOf('JP')).toEqual([47, 1741]);
});

test('a trip over a border names both sides, and its streets stay on their own', async () => {
  const journal = await openJournal();
  const tripId = await journal.recordTrip(rideEast(200));
  await catchUpRegions(journal.db, atlas);
  const places = await journal.db.read((reader) =>
    readTripPlaces(reader, tripId)
  );
  expect(describePlaces(places)).toBe(
    'Wyandotte County, Jackson County · Kansas, Missouri'
  );
  const lons = (await readStreets(journal.db, atlas, 'US-29095'))
    .flat()
    .map(([lon]) => lon);
  expect(Math.min(...lons)).toBeCloseTo(-94.607, 2);
  await journal.db.write((tx) => deleteTrip(tx, tripId));
  await removeDroppedSegments(journal.db);
  await catchUpRegions(journal.db, atlas);
  expect(await idsOf(journal)).toEqual([]);
});

test('visits equal a rebuild after any cut', () =>
  fc.assert(
    fc.asyncProperty(
      fc.nat(1),
      fc.integer({ min: -1, max: 400 }),
      async (which, cutS) => {
        const journal = await openJournal();
        const tripIds = [
          await journal.recordTrip(rideEast(200)),
          await journal.recordTrip(rideEast(120, 1000)),
        ];
        await catchUpRegions(journal.db, atlas);
        const cutTs = START_TS + (which * 1000 + cutS) * 1000;
        await journal.db.write(async (tx) =>
          cutSegments(
            tx,
            await tx.all(
              `SELECT segmentId, min(p.id) AS fromPointId FROM points p JOIN segments s ON s.id = segmentId
             WHERE tripId = ? AND ts > ? GROUP BY segmentId`,
              [tripIds[which], cutTs]
            )
          )
        );
        const { stored, rebuilt } = await storedAndRebuilt(journal.db);
        for (const name of ['regions', 'regionCells', 'tripPlaces'])
          expect(stored[name]).toEqual(rebuilt[name]);
      }
    ),
    { numRuns: 20 }
  ));

test('a failed lookup costs no point, and is made up for', async () => {
  const journal = await openJournal();
  await catchUpRegions(journal.db, atlas);
  const unreadable = createAtlas(() => Promise.reject(new Error('Unreadable')));
  await journal.recordTrip(rideEast(200));
  expect(await idsOf(journal)).toEqual([]);
  await expect(catchUpRegions(journal.db, unreadable)).rejects.toThrow(
    'Unreadable'
  );
  expect(await journal.db.read(countBacklog)).toBe(1);

  await catchUpRegions(journal.db, atlas);
  expect(await idsOf(journal)).toHaveLength(5);
  const { stored, rebuilt } = await storedAndRebuilt(journal.db);
  expect(stored).toEqual(rebuilt);
});

test('a point outside every polygon is tried again with other boundaries', async () => {
  const journal = await openJournal();
  const empty = createAtlas(
    async () => JSON.stringify({ arcs: [], areas: { '': [] } }),
    'empty'
  );
  await journal.recordTrip(rideEast(10));
  await catchUpRegions(journal.db, empty);
  await catchUpRegions(journal.db, { ...atlas, version: 'empty' });
  expect(await idsOf(journal)).toEqual([]);
  await catchUpRegions(journal.db, atlas);
  expect(await idsOf(journal)).toContain('US-20209');
});

test('a fault in the region write does not stop recording', async () => {
  const journal = await openJournal();
  await journal.db.write((tx) =>
    tx.exec(
      `CREATE TRIGGER broken BEFORE INSERT ON region_passes BEGIN SELECT raise(ABORT, 'Broken'); END`
    )
  );
  await journal.recordTrip(rideEast(20));
  await expect(catchUpRegions(journal.db, atlas)).rejects.toThrow('Broken');
  await journal.db.write((tx) => tx.exec('DROP TRIGGER broken'));
  await catchUpRegions(journal.db, atlas);
  expect(await idsOf(journal)).toContain('US-20209');
});

test('fixes share one lookup, and Finish has its own at once', async () => {
  jest.useFakeTimers({ doNotFake: ['performance'] });
  const journal = await openJournal();
  const placesOf = jest.fn(atlas.placesOf);
  const stop = keepRegionsCaughtUp(
    journal.db,
    { ...atlas, placesOf },
    (job) => job
  );
  await journal.at(START_TS).start();
  const fixes = rideEast(200);
  for (const fix of fixes.slice(0, 20)) await journal.deliver([fix]);
  expect(placesOf).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(WAIT_MS);
  expect(placesOf).toHaveBeenCalledTimes(1);
  await journal.deliver(fixes.slice(20));
  await journal.recorder.finish();
  await jest.advanceTimersByTimeAsync(1);
  expect(await idsOf(journal)).toHaveLength(5);
  stop();
  jest.useRealTimers();
});
