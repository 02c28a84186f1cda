import * as fc from 'fast-check';

import { createAtlas } from '@/entities/region/lib/atlas';
import { provideBoundaries } from '@/entities/region/lib/bundledAtlas';
import { isCounted } from '@/entities/region/lib/region';
import { describePlaces } from '@/entities/region/lib/regionText';
import {
  countBacklog,
  readTripPlaces,
  readVisits,
} from '@/entities/region/lib/visitStore';
import { readBoundaryFile } from '@tools/support/boundaryFiles';
import { fixAt, START_TS } from '@tools/support/fixes';
import { storedAndRebuilt } from '@tools/support/rebuild';
import { openJournal } from '@tools/support/testJournal';

import { catchUpRegions } from './regionBacklog';
import { readStreets } from './regionStreets';
import { cutTripAfter, deleteTrip } from './tripFootprint';

// About 1 km west of the line between Kansas and Missouri.
const KANSAS = { lat: 39.05, lon: -94.619 };
const rideEast = (count, fromS = 0) =>
  Array.from({ length: count }, (_, step) =>
    fixAt(fromS + step * 2, step * 12, 0, KANSAS)
  );
const idsOf = async ({ db }) => (await db.read(readVisits)).map(({ id }) => id);

afterEach(() => provideBoundaries(readBoundaryFile));

test('the bundled data has the stated totals', async () => {
  const atlas = createAtlas(readBoundaryFile);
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
  const places = await journal.db.read((reader) =>
    readTripPlaces(reader, tripId)
  );
  expect(describePlaces(places)).toBe(
    'Wyandotte County, Jackson County · Kansas, Missouri'
  );
  const lons = (await readStreets(journal.db, 'US-29095'))
    .flat()
    .map(([lon]) => lon);
  expect(Math.min(...lons)).toBeCloseTo(-94.607, 2);
  await journal.db.write((tx) => deleteTrip(tx, tripId));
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
        const cutTs = START_TS + (which * 1000 + cutS) * 1000;
        await journal.db.write((tx) => cutTripAfter(tx, tripIds[which], cutTs));
        const { stored, rebuilt } = await storedAndRebuilt(journal.db);
        for (const name of ['regions', 'regionCells', 'tripPlaces'])
          expect(stored[name]).toEqual(rebuilt[name]);
      }
    ),
    { numRuns: 20 }
  ));

test('a failed lookup costs no point, and is made up for', async () => {
  const journal = await openJournal();
  await catchUpRegions(journal.db, 'first');
  provideBoundaries(() => Promise.reject(new Error('Unreadable')));
  await journal.recordTrip(rideEast(200));
  expect(await idsOf(journal)).toEqual([]);
  await expect(catchUpRegions(journal.db, 'first')).rejects.toThrow(
    'Unreadable'
  );
  expect(await journal.db.read(countBacklog)).toBe(1);

  provideBoundaries(readBoundaryFile);
  await catchUpRegions(journal.db, 'first');
  expect(await idsOf(journal)).toHaveLength(5);
  const { stored, rebuilt } = await storedAndRebuilt(journal.db);
  expect(stored).toEqual(rebuilt);
});

test('a point outside every polygon is tried again with other boundaries', async () => {
  const journal = await openJournal();
  provideBoundaries(async () =>
    JSON.stringify({ arcs: [], areas: { '': [] } })
  );
  await catchUpRegions(journal.db, 'empty');
  await journal.recordTrip(rideEast(10));
  provideBoundaries(readBoundaryFile);
  await catchUpRegions(journal.db, 'empty');
  expect(await idsOf(journal)).toEqual([]);
  await catchUpRegions(journal.db, 'full');
  expect(await idsOf(journal)).toContain('US-20209');
});
