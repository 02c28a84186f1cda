import { deleteTrip } from '@/entities/footprint/lib/moving/tripDeletion';
import { durationMs } from '@/entities/trip/lib/trip';
import { renameTrip } from '@/entities/trip/lib/tripStore';
import { fixAt, START_TS, walkEast } from '@tools/support/fixes';
import { readCells } from '@tools/support/fogCells';
import { importFiles } from '@tools/support/importing';
import {
  add,
  expectRebuildable,
  LONG,
  NOW,
  publish,
  select,
  tripsOf,
} from '@tools/support/importScenes';
import { openJournal } from '@tools/support/testJournal';
import { fileOf, gpxOf, namedGpxOf, zipOf } from '@tools/support/trackFiles';
import { adjust, readCard, readGround, spanAt } from '@tools/support/tripSpans';

import { addAsTrips } from './addAsTrips';
import { publishImports, readFiles, removeImports } from './importFiles';
import { readImportBounds, readPastImports } from './pastImports';
import { tracksOf } from './preview';
import { settleImports } from './settleImports';
import { addStep } from './storing/importWriter';

const TOKYO = { lat: 35.66, lon: 139.7 };
const untimed = (eastM) => ({ ...fixAt(0, eastM), ts: undefined });
const SPARSE = gpxOf([0, 50, 1000, 4000].map(untimed), [untimed(4010)]);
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

const segmentsOf = async (db) =>
  (
    await select(
      db,
      'SELECT count(*) AS size, edited FROM segments s JOIN points ON segmentId = s.id GROUP BY s.id'
    )
  ).map(Object.values);

let db;
beforeEach(async () => ({ db } = await openJournal()));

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
