import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import * as fc from 'fast-check';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { strFromU8, unzipSync } from 'fflate';

import { deleteTrip } from '@/entities/footprint/lib/moving/tripDeletion';
import { readTrip, renameTrip } from '@/entities/trip/lib/tripStore';
import { haversineM } from '@/shared/geo/sphere';
import {
  fixAt,
  HOME,
  START_TS,
  unrulyFixes,
  walkEast,
} from '@tools/support/fixes';
import { createFolderFiles } from '@tools/support/folderFiles';
import { withTemporaryFolder } from '@tools/support/temporaryFolder';
import { openJournal, type Journal } from '@tools/support/testJournal';
import { gpxOf } from '@tools/support/trackFiles';
import { readTrace } from '@tools/trace/readTrace';
import { importFile } from '@tools/trace/importFile';

import { exportAll } from './exportAll';
import { exportTrip } from './exportTrip';

type Point = { lat: number; lon: number; ts?: number };

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  isArray: (tag) => tag === 'trkseg' || tag === 'trkpt',
});

function parse(gpx: string) {
  expect(XMLValidator.validate(gpx)).toBe(true);
  const { name, type, trkseg = [] } = parser.parse(gpx).gpx.trk;
  const segments: Point[][] = trkseg.map(
    ({ trkpt }: { trkpt: Record<string, string>[] }) =>
      trkpt.map(({ lat, lon, time }) => ({
        lat: Number(lat),
        lon: Number(lon),
        ts: time && Date.parse(time),
      }))
  );
  return { name, type, segments };
}

const acceptedPoints = async ({ db }: Journal) =>
  (await db.read(readTrace)).points
    .filter(({ accepted }) => accepted)
    .map(({ lat, lon, ts }) => ({ lat, lon, ts }));

const exported = ({ db }: Journal, tripId: number) =>
  withTemporaryFolder(async (folder) => {
    const trip = (await db.read((reader) => readTrip(reader, tripId)))!;
    const path = await exportTrip(db, createFolderFiles(folder), trip);
    const gpx = readFileSync(join(folder, path), 'utf8');
    return { trip, path, gpx, ...parse(gpx) };
  });

test('a trip’s file has its exact points, and its distance within the trksegs', () =>
  fc.assert(
    fc.asyncProperty(unrulyFixes, fc.nat(), async (fixes, choice) => {
      const journal = await openJournal();
      const tripId = await journal.at(START_TS).start();
      const pauseAt = choice % fixes.length;
      await journal.deliver(fixes.slice(0, pauseAt));
      await journal.recorder.pause();
      await journal.at(fixes[pauseAt].ts).resume();
      await journal.deliver(fixes.slice(pauseAt));
      await journal.recorder.finish();

      const { trip, segments } = await exported(journal, tripId);
      expect(segments.flat()).toEqual(await acceptedPoints(journal));
      expect(segments.length).toBeLessThanOrEqual(2);
      const stepsM = segments.flatMap((points) =>
        points.slice(1).map((point, index) => haversineM(points[index], point))
      );
      expect(stepsM.reduce((sumM, stepM) => sumM + stepM, 0)).toBeCloseTo(
        trip.distanceM,
        1
      );
    })
  ));

test('a place beside the equator is written with no exponent', async () => {
  const journal = await openJournal();
  const fix = { ...fixAt(0, 0), lat: -1.25e-7, lon: 3e-9 };
  const { gpx, segments } = await exported(
    journal,
    await journal.recordTrip([fix])
  );
  expect(gpx).toContain('lat="-0.000000125" lon="0.000000003"');
  expect(segments).toEqual([[{ lat: fix.lat, lon: fix.lon, ts: fix.ts }]]);
});

test.each([
  ['</name> & "x"', '</name> & "x"', 'name-x'],
  ['&amp; ]]> <!-- $& 🚲', '&amp; ]]> <!-- $& 🚲', 'amp'],
  ['../../CON: a#b?c%20\\', '../../CON: a#b?c%20\\', 'CON-a-b-c-20'],
  ['a\u0001b\uffff', 'ab', 'a-b'],
  ['हिन्दी 東京', 'हिन्दी 東京', 'हिन्दी-東京'],
  ['𠮷'.repeat(120), '𠮷'.repeat(120), '𠮷'.repeat(48)],
  ['🗼', '🗼', 'trip'],
])('the title %j stays text', async (title, name, stem) => {
  const journal = await openJournal();
  const tripId = await journal.recordTrip(walkEast(0, 20));
  await journal.db.write((tx) => renameTrip(tx, tripId, title));
  const file = await exported(journal, tripId);
  expect(file.name).toBe(name);
  expect(file.path.split('/').slice(3)).toEqual([`2026-06-09-${stem}.gpx`]);
});

describe('Export all', () => {
  const MIDNIGHT_S = (Date.parse('2026-07-01T00:00+02:00') - START_TS) / 1000;
  const UNTIMED = [HOME, { ...HOME, lat: 48.1371 }];
  let journal: Journal;

  beforeAll(async () => {
    journal = await openJournal();
    journal.clock.offsetMin = 120;
    await journal.recordTrip(walkEast(0, 2500));
    await journal.recordTrip(walkEast(3000, 3100));
    await journal.at(START_TS + MIDNIGHT_S * 1000 - 3e6).setEveryday('on');
    await journal.deliver(walkEast(MIDNIGHT_S - 2500, MIDNIGHT_S + 2500));
    await journal.recorder.setEveryday('off');
    await withTemporaryFolder(async (folder) => {
      writeFileSync(join(folder, 'plan.gpx'), gpxOf(UNTIMED));
      await importFile(journal.db, join(folder, 'plan.gpx'), 1);
    });
  });

  const run = (
    folder: string,
    onProgress: (share: number) => void = () => {},
    signal?: AbortSignal
  ) =>
    exportAll({
      ...journal,
      files: createFolderFiles(folder),
      onProgress,
      signal,
    });
  const unzipped = (path: string) =>
    Object.fromEntries(
      Object.entries(unzipSync(readFileSync(path))).map(([name, bytes]) => [
        name,
        parse(strFromU8(bytes)),
      ])
    );

  test('holds each point once, by trip, import and local month', () =>
    withTemporaryFolder(async (folder) => {
      const shares: number[] = [];
      const { path, counts } = await run(folder, (share) => shares.push(share));
      const files = unzipped(join(folder, path));
      expect(Object.keys(files)).toEqual([
        'trips/2026-06-09-Tuesday-morning-trip.gpx',
        'trips/2026-06-09-Tuesday-morning-trip-2.gpx',
        'imports/plan.gpx',
        'always-on/2026-06.gpx',
        'always-on/2026-07.gpx',
      ]);
      expect(counts).toEqual({ trips: 2, imports: 1, 'always-on': 2 });
      expect(files['imports/plan.gpx'].segments).toEqual([UNTIMED]);
      const july = files['always-on/2026-07.gpx'];
      expect(july.type).toBe('always-on');
      expect(july.segments[0][0].ts).toBe(
        (await acceptedPoints(journal)).find(
          ({ ts }) => ts >= START_TS + MIDNIGHT_S * 1000
        )?.ts
      );
      const points = Object.values(files)
        .flatMap(({ segments }) => segments.flat())
        .map((point) => ({ ...point, ts: point.ts ?? 1 }));
      expect(points.sort((a, b) => a.ts - b.ts)).toEqual(
        await acceptedPoints(journal)
      );
      expect(shares).toEqual([...shares].sort((a, b) => a - b));
      expect([shares[0] < 0.1, shares.at(-1)]).toEqual([true, 1]);
    }));

  test('replaces the zip before it, and leaves none when cancelled', () =>
    withTemporaryFolder(async (folder) => {
      const files = createFolderFiles(folder);
      await run(folder);
      const { path } = await run(folder);
      expect(await files.list('cache')).toEqual([path]);
      const stop = new AbortController();
      await expect(
        run(folder, () => stop.abort(), stop.signal)
      ).rejects.toThrow('Cancelled');
      expect(await files.list('cache')).toEqual([]);
    }));

  test('leaves out a trip whose points are still being deleted', () =>
    withTemporaryFolder(async (folder) => {
      const { db, clock, recordTrip } = await openJournal();
      const tripId = await recordTrip(walkEast(0, 9000));
      await db.write((tx) => deleteTrip(tx, tripId));
      expect((await db.read(readTrace)).points).not.toEqual([]);
      const { path } = await exportAll({
        db,
        clock,
        files: createFolderFiles(folder),
        onProgress() {},
      });
      expect(unzipped(join(folder, path))).toEqual({});
    }));
});
