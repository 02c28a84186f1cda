import { readCells } from '@/entities/fog/lib/storing/fogCells';
import { readLatestPlace } from '@/entities/footprint/lib/pointReader';
import { fixAt, START_TS, walkEast } from '@tools/support/fixes';
import { storedAndRebuilt } from '@tools/support/rebuild';
import { openJournal } from '@tools/support/testJournal';
import { fileOf, gpxOf } from '@tools/support/trackFiles';

import { discardStagedImports, readEarlierImport } from './importStore';
import { settleImports, storeTracks } from './importTracks';
import { advanceImports } from './importWriter';
import { readTracks } from './readTracks';

const CHOICES = { importedAt: START_TS + 1e9, joinsGaps: false };
const untimed = (eastM) => ({ ...fixAt(0, eastM), ts: undefined });
const SPARSE = gpxOf([0, 50, 1000, 4000].map(untimed), [untimed(4010)]);
const LONG = gpxOf(walkEast(0, 3000));

const select = (db, sql) => db.read((reader) => reader.all(sql));
const segmentsOf = async (db) =>
  (
    await select(
      db,
      'SELECT count(*) AS size, edited FROM segments s JOIN points ON segmentId = s.id GROUP BY s.id'
    )
  ).map(Object.values);

async function importInto(db, text, choices = CHOICES) {
  await storeTracks(db, await readTracks(fileOf(text)), choices);
  await settleImports(db);
}

async function expectRebuildable(db) {
  const { stored, rebuilt } = await storedAndRebuilt(db);
  expect(stored).toEqual(rebuilt);
}

test('the gap rule holds, and points with no time take the import’s', async () => {
  const { db } = await openJournal();
  expect(await readTracks(fileOf(SPARSE))).toMatchObject({
    gapCount: 2,
    joinableGapCount: 1,
    untimedCount: 5,
  });
  await importInto(db, SPARSE);
  expect(await segmentsOf(db)).toEqual([
    [2, 0],
    [1, 0],
    [1, 0],
    [1, 0],
  ]);
  expect(await select(db, 'SELECT DISTINCT ts FROM points')).toEqual([
    { ts: CHOICES.importedAt },
  ]);
});

test('points keep their order, however fast, close or early', async () => {
  const { db } = await openJournal();
  const fixes = [fixAt(100, 0), fixAt(100, 90), fixAt(99, 90), fixAt(39, 91)];
  await importInto(db, gpxOf(fixes));
  expect(await select(db, 'SELECT ts, lon FROM points ORDER BY id')).toEqual(
    fixes.map(({ ts, lon }) => ({ ts, lon }))
  );
  expect(await segmentsOf(db)).toEqual([
    [3, 0],
    [1, 0],
  ]);
});

test('importing the same points again replaces them, here with short gaps joined', async () => {
  const { db } = await openJournal();
  const { fingerprint } = await readTracks(fileOf(`\n${SPARSE}`, 'copy.gpx'));
  const earlier = () =>
    db.read((reader) => readEarlierImport(reader, fingerprint));
  await importInto(db, gpxOf([untimed(9000)]));
  expect(await earlier()).toBeNull();
  await importInto(db, SPARSE, { ...CHOICES, joinsGaps: true });
  expect(await earlier()).toMatchObject({ pointCount: 5 });
  expect(await segmentsOf(db)).toEqual([
    [1, 0],
    [3, 1],
    [1, 0],
    [1, 0],
  ]);
  const joinedCells = await db.read(readCells);

  await importInto(db, SPARSE);
  expect(await select(db, 'SELECT id FROM points')).toHaveLength(6);
  expect(await select(db, 'SELECT id FROM imports')).toHaveLength(2);
  expect((await db.read(readCells)).length).toBeLessThan(joinedCells.length);
  await expectRebuildable(db);
});

test('a cancel leaves nothing', async () => {
  const { db } = await openJournal();
  const cancelling = new AbortController();
  await expect(
    storeTracks(db, await readTracks(fileOf(LONG)), CHOICES, {
      signal: cancelling.signal,
      onProgress: (share) => share === 1 && cancelling.abort(),
    })
  ).rejects.toThrow('Cancelled');
  expect(
    await select(db, 'SELECT 1 FROM imports UNION SELECT 1 FROM import_batches')
  ).toEqual([]);
});

test('what a crash leaves before publishing is unseen, and launch clears it', async () => {
  const { db } = await openJournal();
  let writesLeft = 3;
  const dying = {
    ...db,
    write: (job) =>
      writesLeft-- > 0 ? db.write(job) : Promise.reject(new Error('killed')),
  } as typeof db;
  await expect(
    storeTracks(dying, await readTracks(fileOf(LONG)), CHOICES)
  ).rejects.toThrow('killed');
  await settleImports(db);
  expect(await select(db, 'SELECT id FROM import_batches')).toHaveLength(2);
  expect(await db.read(readLatestPlace)).toBeNull();
  await db.write(discardStagedImports);
  expect(await select(db, 'SELECT id FROM import_batches')).toEqual([]);
});

test('a published import carries on after a stop, around a trip that records meanwhile', async () => {
  const journal = await openJournal();
  const { db } = journal;
  await storeTracks(db, await readTracks(fileOf(LONG)), CHOICES);
  await db.write(advanceImports);
  await expectRebuildable(db);
  await db.write(discardStagedImports);
  await journal.recordTrip(walkEast(5000, 5100));
  await Promise.all([settleImports(db), settleImports(db)]);

  expect((await segmentsOf(db))[0]).toEqual([3001, 0]);
  expect(
    await select(db, 'SELECT startTs, endTs FROM segments WHERE importId')
  ).toEqual([{ startTs: START_TS, endTs: START_TS + 3000_000 }]);
  await expectRebuildable(db);
});
