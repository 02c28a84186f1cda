import { readVisits } from '@/entities/region/lib/visitStore';
import { readTrip } from '@/entities/trip/lib/tripStore';
import { atlas } from '@tools/support/boundaryFiles';
import { walkEast } from '@tools/support/fixes';
import { openJournal } from '@tools/support/testJournal';

import { catchUpRegions } from './regionBacklog';

const RELEASED_VERSION = 'ae868536acc4d7ba';

test('what release 0.1.1 stored gets the new names, with no point looked up again', async () => {
  const { db, recordTrip } = await openJournal();
  const tripId = await recordTrip(walkEast(0, 60, { lat: 44.41, lon: 8.93 }));
  await recordTrip(walkEast(9e4, 90_060, { lat: 35.6717, lon: 139.765 }));
  await catchUpRegions(db, atlas);
  const visits = await db.read(readVisits);
  await db.write((tx) =>
    tx.exec(`
      UPDATE region_boundaries SET version = '${RELEASED_VERSION}';
      UPDATE region_visits SET name = 'Old'; UPDATE trips SET placeName = 'Old';
      CREATE TRIGGER kept BEFORE DELETE ON region_passes BEGIN SELECT raise(ABORT, 'Looked up again'); END`)
  );

  await catchUpRegions(db, atlas);
  expect(await db.read(readVisits)).toEqual(visits);
  const trip = await db.read((reader) => readTrip(reader, tripId));
  expect(trip.placeName).toBe('Genoa');
});
