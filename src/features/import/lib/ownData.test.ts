import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { MIGRATIONS, openStorage } from '@/app/storage/openStorage';
import { durationMs } from '@/entities/trip/lib/trip';
import { renameTrip } from '@/entities/trip/lib/tripStore';
import { exportAll } from '@/features/export/lib/exportAll';
import { createDatabase } from '@/shared/db/database';
import { migrate } from '@/shared/db/migrate';
import { fixAt, START_TS, walkEast } from '@tools/support/fixes';
import { createFolderFiles } from '@tools/support/folderFiles';
import { importFiles } from '@tools/support/importing';
import { NOW, tripsOf } from '@tools/support/importScenes';
import { openNodeConnection } from '@tools/support/nodeConnection';
import { withTemporaryFolder } from '@tools/support/temporaryFolder';
import { openJournal } from '@tools/support/testJournal';
import { fileOf, gpxOf } from '@tools/support/trackFiles';

import { addAsTrips } from './addAsTrips';
import { readPastImports } from './pastImports';
import { tracksOf } from './preview';
import { settleImports } from './settleImports';

const countPoints = (db) =>
  db.read((reader) => reader.all('SELECT count(*) FROM points WHERE accepted'));

describe('Export all’s zip', () => {
  let journal, zip;

  beforeAll(async () => {
    journal = await openJournal();
    const tripId = await journal.at(START_TS).start();
    await journal.deliver([...walkEast(0, 300), ...walkEast(600, 900)]);
    await journal.recorder.pause();
    await journal.at(START_TS + 1500_000).resume();
    await journal.deliver(walkEast(1500, 1800));
    await journal.recorder.finish();
    await journal.db.write((tx) => renameTrip(tx, tripId, '<Tea> & 007'));
    await journal.at(START_TS + 3000_000).setEveryday('on');
    await journal.deliver(walkEast(3000, 3600));
    await journal.recorder.setEveryday('off');
    const older = [fileOf(gpxOf(walkEast(-9000, -8800)))];
    await importFiles(journal.db, older, NOW, { addsTrips: false });
    zip = await withTemporaryFolder(async (folder) => {
      const files = createFolderFiles(folder);
      const { path } = await exportAll({ ...journal, files, onProgress() {} });
      return fileOf(readFileSync(join(folder, path)), 'all.zip');
    });
  });

  test('gives a fresh install every point, and the same card with the same distance', async () => {
    const { db } = await openJournal();
    await importFiles(db, [zip], NOW);
    const [{ title, distanceM }] = await tripsOf(journal.db);
    expect(await tripsOf(db)).toMatchObject([{ title, distanceM }]);
    expect(await countPoints(db)).toEqual(await countPoints(journal.db));
  });

  test('adds nothing to the phone that made it, and no card even with every track ticked', async () => {
    const points = await countPoints(journal.db);
    const preview = await importFiles(journal.db, [zip], NOW);
    expect(tracksOf(preview).map(({ standing }) => standing)).toEqual([
      'isTrip',
      'isStored',
      'isStored',
    ]);
    expect(await countPoints(journal.db)).toEqual(points);
    await importFiles(journal.db, [zip], NOW, {}, 'all');
    expect(await tripsOf(journal.db)).toHaveLength(1);
  });
});

test('an import that 0.1.1 left settling is finished, and each of its outings can be a trip', async () => {
  const [none, line, join] = [0, 1, 2];
  const at = (seconds, eastM, link) => {
    const { lat, lon, ts } = fixAt(seconds, eastM);
    return [lat, lon, seconds === null ? NOW : ts, link];
  };
  const batches = [
    [at(0, 0, none), at(50, 50, line)],
    [at(200, 300, join), at(900, 3000, none), at(null, 9000, none)],
    [at(86_400, 0, none), at(86_450, 70, line)],
  ];
  const connection = openNodeConnection();
  await migrate(createDatabase(connection), MIGRATIONS.slice(0, 5));
  await connection.exec(
    `INSERT INTO imports VALUES (1, 'old.gpx', 'gpx', ${NOW}, 7, '', 'published')`
  );
  for (const batch of batches)
    await connection.run(
      'INSERT INTO import_batches (importId, points) VALUES (1, ?)',
      [new Uint8Array(Float64Array.from(batch.flat()).buffer)]
    );

  const db = await openStorage(connection);
  await settleImports(db);
  expect(await connection.all('SELECT edited FROM segments')).toEqual(
    [1, 0, 0, 0].map((edited) => ({ edited }))
  );
  expect(await db.read(readPastImports)).toMatchObject([
    { fileName: 'old.gpx', status: 'settled', canAddTrips: 1 },
  ]);
  await addAsTrips(db, 1);
  expect(
    (await tripsOf(db)).map((trip) => [
      Math.round(trip.distanceM),
      durationMs(trip),
    ])
  ).toEqual([
    [70, 50_000],
    [3000, 900_000],
  ]);
  expect(await db.read(readPastImports)).toMatchObject([
    { tripCount: 2, canAddTrips: 0 },
  ]);
});
