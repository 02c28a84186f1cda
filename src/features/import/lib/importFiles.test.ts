import { readCells } from '@/entities/fog/lib/storing/fogCells';
import { readLatestPlace } from '@/entities/footprint/lib/pointReader';
import { deleteTrip } from '@/entities/footprint/lib/tripDeletion';
import { durationMs } from '@/entities/trip/lib/trip';
import { readFinishedTrips, renameTrip } from '@/entities/trip/lib/tripStore';
import { fixAt, START_TS, walkEast } from '@tools/support/fixes';
import { importFiles } from '@tools/support/importing';
import { storedAndRebuilt } from '@tools/support/rebuild';
import { openJournal } from '@tools/support/testJournal';
import { fileOf, gpxOf, namedGpxOf, zipOf } from '@tools/support/trackFiles';
import { adjust, readCard, readGround, spanAt } from '@tools/support/tripSpans';

import { addAsTrips } from './addAsTrips';
import { publishImports, readFiles, removeImports } from './importFiles';
import { readImportBounds, readPastImports } from './pastImports';
import { startingChoices, tracksOf } from './preview';
import { settleImports } from './settleImports';
import { discardStagedImports, holdImports } from './storing/importStore';
import { addStep } from './storing/importWriter';

const NOW = START_TS + 1e9;
const TOKYO = { lat: 35.66, lon: 139.7 };
const untimed = (eastM) => ({ ...fixAt(0, eastM), ts: undefined });
const SPARSE = gpxOf([0, 50, 1000, 4000].map(untimed), [untimed(4010)]);
const LONG = gpxOf(walkEast(0, 3000));
/** 300 m with a gap, a pause of ten minutes, and 100 m. */
const HIKE_LINES = [
  [
    [0, 0],
    [50, 50],
    [200, 300],
  ],
  [
    [800, 900],
    [850, 950],
    [900, 1000],
  ],
].map((line) =>
  line.map(([seconds, eastM]) => fixAt(seconds, eastM, 0, TOKYO))
);
const HIKE = namedGpxOf('Takao &amp; back', ...HIKE_LINES);

const select = (db, sql) => db.read((reader) => reader.all(sql));
const tripsOf = (db) => db.read((reader) => readFinishedTrips(reader));
const add = (db, content, ...rest) =>
  importFiles(db, [fileOf(content)], NOW, ...rest);
const segmentsOf = async (db) =>
  (
    await select(
      db,
      'SELECT count(*) AS size, edited FROM segments s JOIN points ON segmentId = s.id GROUP BY s.id'
    )
  ).map(Object.values);
const leftOver = (db) =>
  select(
    db,
    'SELECT 1 FROM imports UNION SELECT 2 FROM import_batches UNION SELECT 3 FROM import_outings'
  );

async function publish(db, content) {
  const preview = await readFiles(db, [fileOf(content)], NOW);
  await publishImports(db, preview, startingChoices(preview));
  return preview.files[0].importId;
}

async function expectRebuildable(db) {
  const { stored, rebuilt } = await storedAndRebuilt(db);
  expect(stored).toEqual(rebuilt);
}

let journal, db;
beforeEach(async () => ({ db } = journal = await openJournal()));

describe('points', () => {
  test('the gap rule holds, and a track with no times takes the import’s and gets no card', async () => {
    await add(db, SPARSE, { joinsGaps: false });
    expect(await segmentsOf(db)).toEqual([
      [2, 0],
      [1, 0],
      [1, 0],
      [1, 0],
    ]);
    expect(await select(db, 'SELECT DISTINCT ts FROM points')).toEqual([
      { ts: NOW },
    ]);
    expect(await tripsOf(db)).toEqual([]);
  });

  test('importing the same points again replaces them, here without the join', async () => {
    await add(db, gpxOf([untimed(9000)]));
    await add(db, SPARSE);
    expect(await segmentsOf(db)).toEqual([
      [1, 0],
      [3, 1],
      [1, 0],
      [1, 0],
    ]);
    const joinedCells = await db.read(readCells);
    await add(db, zipOf({ 'copy.gpx': `\n${SPARSE}` }), { joinsGaps: false });
    expect(await select(db, 'SELECT id FROM points')).toHaveLength(6);
    expect(await db.read(readPastImports)).toHaveLength(2);
    expect((await db.read(readCells)).length).toBeLessThan(joinedCells.length);
    await expectRebuildable(db);
  });

  test('the same line on another day is another import, and takes its Placemark’s date', async () => {
    for (const day of ['2015-08-01', '2015-08-02', '2015-08-02'])
      await add(
        db,
        `<Placemark><TimeStamp><when>${day}</when></TimeStamp><LineString><coordinates>1,2</coordinates></LineString></Placemark>`
      );
    expect(await select(db, 'SELECT ts FROM points')).toEqual(
      [1, 2].map((day) => ({ ts: Date.UTC(2015, 7, day, 12) }))
    );
  });

  test('replacing untimed copies reads no more points than replacing timed ones', async () => {
    const countReads = async (timed) => {
      const { db: own } = await openJournal();
      const copies = Array.from({ length: 20 }, (_, day) =>
        walkEast(0, 400).map((fix) => ({
          ...fix,
          ts: timed ? fix.ts + day * 864e5 : undefined,
        }))
      );
      await add(own, gpxOf(...copies), { addsTrips: false });
      let count = 0;
      const counting = (tx) => ({
        ...tx,
        all: (sql, params) =>
          tx.all(sql, params).then((rows) => ((count += rows.length), rows)),
      });
      await removeImports(
        { ...own, write: (job) => own.write((tx) => job(counting(tx))) },
        [1]
      );
      return count;
    };
    expect(await countReads(false)).toBeLessThan(
      1.5 * (await countReads(true))
    );
  });

  test('points that circle a pole clear their own ground, a few at a time', async () => {
    const circle = Array.from({ length: 20 }, (_, at) => ({
      lat: 89.9999,
      lon: at * 18 - 180,
      ts: START_TS + at * 1000,
    }));
    await publish(db, gpxOf(circle));
    await db.write(addStep);
    expect((await db.read(readCells)).length).toBeLessThan(5000);
    await settleImports(db);
    expect((await db.read(readCells)).length).toBeLessThan(20 * 2500);
  });
});

describe('cards', () => {
  const expectHike = (trip) => {
    expect(trip).toMatchObject({
      title: 'Takao & back',
      startTs: START_TS,
      pausedMs: 600_000,
      startUtcOffsetMin: 540,
      endUtcOffsetMin: 540,
    });
    expect([Math.round(trip.distanceM), durationMs(trip)]).toEqual([
      400, 300_000,
    ]);
  };

  test('a timed track is a card in its own zone, with the time between its segments paused', async () => {
    await add(db, HIKE);
    expectHike((await tripsOf(db))[0]);
  });

  test('it is the same card when added later, also beside a second copy of the track', async () => {
    await add(db, zipOf({ 'a.gpx': HIKE, 'b.gpx': HIKE }), {
      addsTrips: false,
    });
    expect(await db.read(readPastImports)).toMatchObject([
      { tripCount: 0, canAddTrips: 1 },
    ]);
    const ground = await readGround(db);
    expect([await addAsTrips(db, 1), await addAsTrips(db, 1)]).toEqual([1, 0]);
    expectHike((await tripsOf(db))[0]);
    expect(await readGround(db)).toEqual(ground);
    await expectRebuildable(db);
  });

  test('a deleted card leaves its points, and can be added again', async () => {
    await add(db, HIKE);
    await db.write((tx) => deleteTrip(tx, 1));
    await addAsTrips(db, 1);
    expectHike((await tripsOf(db))[0]);
  });

  test('the same activity as a KML, thinned and a little off, makes no second card, even once trimmed', async () => {
    const places = HIKE_LINES.flat().filter((_, at) => at % 2 === 1);
    const kml = `<kml><Placemark><gx:Track>${places
      .map(
        ({ lat, lon, ts }) =>
          `<when>${new Date(ts + 900).toISOString()}</when><gx:coord>${lon.toFixed(5)} ${lat + 1e-4}</gx:coord>`
      )
      .join('')}</gx:Track></Placemark></kml>`;
    await add(db, HIKE);
    await adjust(db, 1, spanAt(0, 60));
    const preview = await add(db, kml, {}, 'all');
    expect(tracksOf(preview)).toMatchObject([{ standing: 'isTrip' }]);
    expect(await tripsOf(db)).toHaveLength(1);
  });

  test('another place at the same time, or the same place at another, is a card of its own', async () => {
    const files = [
      HIKE,
      gpxOf(walkEast(0, 900)),
      gpxOf(walkEast(0, 900).map((fix) => ({ ...fix, ts: fix.ts + 864e5 }))),
    ];
    await importFiles(
      db,
      files.map((text) => fileOf(text)),
      NOW
    );
    expect(await tripsOf(db)).toHaveLength(3);
  });

  test('importing a file again keeps its card as the user left it', async () => {
    await add(db, HIKE);
    await db.write((tx) => renameTrip(tx, 1, 'Mine'));
    await adjust(db, 1, spanAt(50, 850));
    const card = await readCard(db, 1);
    await add(db, HIKE);
    expect(await readCard(db, 1)).toEqual(card);
    expect(await db.read(readPastImports)).toMatchObject([
      { id: 2, tripCount: 1 },
    ]);
    expect(await select(db, 'SELECT id FROM points')).toHaveLength(6);
  });

  test('an unticked track, a bad file and a file chosen twice stop nothing else', async () => {
    const archive = zipOf({ 'flight.gpx': LONG, 'hike.gpx': HIKE });
    const files = [
      fileOf('{}', 'bad.json'),
      { ...fileOf(LONG, 'gone.gpx'), read: () => Promise.reject(new Error()) },
      fileOf(archive),
      fileOf(archive, 'copy.zip'),
      fileOf(SPARSE),
    ];
    const preview = await readFiles(db, files, NOW);
    expect(preview.problems.map(({ name }) => name)).toEqual([
      'bad.json',
      'gone.gpx',
      'copy.zip',
    ]);
    await publishImports(db, preview, {
      ticked: new Set([tracksOf(preview)[1]]),
      joinsGaps: false,
      addsTrips: true,
    });
    await settleImports(db);
    expect(await db.read(readPastImports)).toMatchObject([
      { pointCount: 6, tripCount: 1, canAddTrips: 0 },
    ]);
    expect(await select(db, 'SELECT id FROM points')).toHaveLength(6);
  });
});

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
    expect((await segmentsOf(db))[0]).toEqual([3001, 0]);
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

test('an import is shown the short way across 180°', async () => {
  await add(
    db,
    gpxOf([
      { lat: -17, lon: 179.9 },
      { lat: -16, lon: -179.9 },
    ])
  );
  expect(await readImportBounds(db, [1])).toEqual({
    west: 179.9,
    east: expect.closeTo(180.1),
    south: -17,
    north: -16,
  });
});
