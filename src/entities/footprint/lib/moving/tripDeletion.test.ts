import { readVisits } from '@/entities/region/lib/visitStore';
import { readFinishedTrips } from '@/entities/trip/lib/tripStore';
import { readDay } from '@/features/editing/lib/days';
import { catchUpRegions } from '@/features/regions/lib/regionBacklog';
import { atlas } from '@tools/support/boundaryFiles';
import { fixAt, START_TS } from '@tools/support/fixes';
import { readCells } from '@tools/support/fogCells';
import { storedAndRebuilt } from '@tools/support/rebuild';
import { openJournal } from '@tools/support/testJournal';

import { deleteTrip, removeDroppedSegments } from './tripDeletion';

const ride = (fromS, count) =>
  Array.from({ length: count }, (_, at) => ({
    ...fixAt(fromS + at * 2 + (at > 6000 ? 100 : 0), at * 15),
    accuracyM: at % 9 === 4 ? 80 : 5,
  }));

test('a long trip is hidden at once, and a later run removes the rest of it alone', async () => {
  const journal = await openJournal();
  const { db, clock } = journal;
  const readAll = async () => {
    await catchUpRegions(db, atlas);
    return db.read(async (reader) => ({
      points: await reader.all('SELECT * FROM points'),
      segments: await reader.all('SELECT * FROM segments'),
      newGround: await reader.all('SELECT * FROM fog_new_ground'),
      cells: await readCells(reader),
      regions: await readVisits(reader),
    }));
  };
  const keptId = await journal.recordTrip(ride(0, 300));
  const before = await readAll();
  const tripId = await journal.recordTrip(ride(1000, 9000));
  await catchUpRegions(db, atlas);

  await db.write((tx) => deleteTrip(tx, tripId));
  const [{ count }] = await db.read((reader) =>
    reader.all('SELECT count(*) AS count FROM points')
  );
  expect(count).toBeGreaterThan(7000);
  expect(await db.read(readFinishedTrips)).toMatchObject([{ id: keptId }]);
  expect((await readDay(db, START_TS, clock)).pieces).toMatchObject([
    { origin: { tripId: keptId } },
  ]);

  await removeDroppedSegments(db);
  expect(await readAll()).toEqual(before);
});

test('ground that is walked again during the removal stays clear, and is that trip’s own', async () => {
  const journal = await openJournal();
  const tripId = await journal.recordTrip(ride(0, 4000));
  await journal.db.write((tx) => deleteTrip(tx, tripId));
  await Promise.all([
    removeDroppedSegments(journal.db),
    journal.recordTrip(ride(20_000, 2500)),
  ]);
  const { stored, rebuilt } = await storedAndRebuilt(journal.db);
  expect(stored).toEqual(rebuilt);
});
