import { readLatestPlace } from '@/entities/footprint/lib/reading/pointReader';
import { fixAt, walkEast } from '@tools/support/fixes';
import { readCells } from '@tools/support/fogCells';
import {
  add,
  expectRebuildable,
  leftOver,
  LONG,
  NOW,
  publish,
  select,
  tripsOf,
} from '@tools/support/importScenes';
import { openJournal } from '@tools/support/testJournal';
import { fileOf, gpxOf, zipOf } from '@tools/support/trackFiles';
import { adjust, readCard, readGround, spanAt } from '@tools/support/tripSpans';

import { readFiles, removeImports } from './importFiles';
import { readPastImports } from './pastImports';
import { settleImports } from './settleImports';
import { discardStagedImports, holdImports } from './storing/importStore';
import { addStep } from './storing/importWriter';

let journal, db;
beforeEach(async () => ({ db } = journal = await openJournal()));

describe('an import that does not finish', () => {
  test('a cancel leaves nothing', async () => {
    const cancelling = new AbortController();
    const job = {
      signal: cancelling.signal,
      onProgress: (share) => share > 0.6 && cancelling.abort(),
    };
    await expect(
      readFiles(db, [fileOf(LONG), fileOf(`${LONG} `)], NOW, job)
    ).rejects.toThrow('Cancelled');
    expect(await leftOver(db)).toEqual([]);
  });

  test('what a crash leaves at the preview is unseen, and launch clears it', async () => {
    await readFiles(db, [fileOf(LONG)], NOW);
    await settleImports(db);
    expect([
      await db.read(readLatestPlace),
      await db.read(readPastImports),
    ]).toEqual([null, []]);
    await db.write(discardStagedImports);
    await settleImports(db);
    expect(await leftOver(db)).toEqual([]);
  });

  test('once published it carries on after a stop, around a trip that records meanwhile', async () => {
    await publish(db, LONG);
    await db.write(addStep);
    await db.write(discardStagedImports);
    await journal.recordTrip(walkEast(5000, 5100));
    await Promise.all([settleImports(db), settleImports(db)]);
    expect(
      await select(db, 'SELECT id FROM segments WHERE importId')
    ).toHaveLength(1);
    expect((await tripsOf(db))[1].pointCount).toBe(3001);
    await expectRebuildable(db);
  });
});

describe('removing', () => {
  test('takes out that file alone, though the user’s own trip ran along the same street', async () => {
    const tripId = await journal.recordTrip(walkEast(0, 700));
    const [card, ground] = [await readCard(db, tripId), await readGround(db)];
    await add(
      db,
      gpxOf(walkEast(0, 900).map((fix) => ({ ...fix, ts: fix.ts - 864e5 })))
    );
    await adjust(db, 2, spanAt(-86_300, -86_000));
    await removeImports(db, [1]);
    expect([await readCard(db, tripId), await readGround(db)]).toEqual([
      card,
      ground,
    ]);
    expect([(await tripsOf(db)).length, await leftOver(db)]).toEqual([1, []]);
  });

  test('takes out runs along one street from both before and after the user’s own', async () => {
    const runs = (...days) =>
      days.map((day) =>
        walkEast(0, 400).map((fix) => ({ ...fix, ts: fix.ts + day * 864e5 }))
      );
    await journal.recordTrip(walkEast(0, 200));
    const ground = await readGround(db);
    await add(
      db,
      zipOf(
        Object.fromEntries(
          runs(3, -2, 1, -3, 2, -1).map((run, at) => [`${at}.gpx`, gpxOf(run)])
        )
      )
    );
    await removeImports(db, [1]);
    expect(await readGround(db)).toEqual(ground);
    await expectRebuildable(db);
  });

  test('works while the import settles', async () => {
    const importId = await publish(db, LONG);
    let removing;
    await settleImports(db, (share) => {
      if (share > 0.3) removing ??= removeImports(db, [importId]);
    });
    await removing;
    expect([
      await db.read(readCells),
      await tripsOf(db),
      await leftOver(db),
    ]).toEqual([[], [], []]);
  });

  const limitPages = async (sparePages) => {
    await db.maintain((writer) => writer.exec('VACUUM'));
    const [{ page_count: count }] = await select(db, 'PRAGMA page_count');
    await select(db, `PRAGMA max_page_count = ${count + sparePages}`);
  };
  const days = (count) =>
    zipOf(
      Object.fromEntries(
        Array.from({ length: count }, (_, day) => [
          `${day}.gpx`,
          gpxOf(
            Array.from({ length: 300 }, (none, at) =>
              fixAt(
                day * 86_400 + at * 5,
                at * (day % 2 ? 30 : 2500),
                day * 100
              )
            )
          ),
        ])
      )
    );

  test('an import that outgrows the disk is held, so no launch fills it again, and can be removed', async () => {
    const importId = await publish(db, days(8));
    await limitPages(40);
    await expect(settleImports(db)).rejects.toThrow('disk is full');
    const points = await select(db, 'SELECT count(*) FROM points');
    await limitPages(5);
    await settleImports(db);
    expect(await select(db, 'SELECT count(*) FROM points')).toEqual(points);
    expect(await db.read(readPastImports)).toMatchObject([{ status: 'held' }]);

    await limitPages(0);
    await removeImports(db, [importId]);
    expect([
      await db.read(readCells),
      await tripsOf(db),
      await leftOver(db),
    ]).toEqual([[], [], []]);
  });

  test('a held import goes on when there is room and the user says so', async () => {
    await publish(db, days(2));
    await limitPages(10);
    await expect(settleImports(db)).rejects.toThrow('disk is full');
    await limitPages(1e6);
    await db.write((tx) => holdImports(tx, 0));
    await settleImports(db);
    expect((await tripsOf(db)).map(({ pointCount }) => pointCount)).toEqual([
      300, 300,
    ]);
    await expectRebuildable(db);
  });

  test('a settled import can be removed with not a page to spare', async () => {
    await journal.recordTrip(walkEast(-9000, -8000));
    const ground = await readGround(db);
    await add(db, days(8));
    await readGround(db);
    await limitPages(0);
    await removeImports(db, [1]);
    expect(await readGround(db)).toEqual(ground);
  });

  test('files that do not fit to be previewed leave nothing', async () => {
    await limitPages(10);
    await expect(readFiles(db, [fileOf(days(8))], NOW)).rejects.toThrow(
      'disk is full'
    );
    expect(await leftOver(db)).toEqual([]);
  });
});
