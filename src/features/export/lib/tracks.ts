import { readRoutePage } from '@/entities/footprint/lib/reading/pointReader';
import { linkBetween, type RoutePoint } from '@/entities/trip/lib/routePoint';
import type { Trip } from '@/entities/trip/lib/trip';
import { titleOf } from '@/entities/trip/lib/tripTitle';
import type { Database } from '@/shared/db/database';
import type { SqlReader } from '@/shared/db/sql';
import { wallClock } from '@/shared/format/dates';
import { MINUTE_MS, type Clock } from '@/shared/time/clock';

import type { Track, TrackPoint } from './gpx';

const PAGE_POINTS = 2000;

type LoosePoint = Omit<RoutePoint, 'stretchId'> & { segmentStartTs: number };

export interface StoredImport {
  id: number;
  fileName: string;
  importedAt: number;
}

/** Each page is a read of its own, so the recorder never waits for more than one. */
async function* pagesOf<Point>(
  db: Database,
  readPage: (reader: SqlReader, after: Point | null) => Promise<Point[]>
): AsyncGenerator<Point[]> {
  for (let after: Point | null = null; ;) {
    const page: Point[] = await db.read((reader) => readPage(reader, after));
    if (page.length === 0) return;
    yield page;
    after = page[page.length - 1];
  }
}

async function* withBreaks<Point extends Omit<TrackPoint, 'afterBreak'>>(
  pages: AsyncIterable<Point[]>,
  isBreak: (from: Point, to: Point) => boolean,
  untimedTs?: number
): AsyncGenerator<TrackPoint[]> {
  let previous: Point | undefined;
  for await (const page of pages)
    yield page.map((point) => {
      const afterBreak = !previous || isBreak(previous, point);
      previous = point;
      const { lat, lon, ts } = point;
      return { lat, lon, ts: ts === untimedTs ? null : ts, afterBreak };
    });
}

const isNewSegment = (from: LoosePoint, to: LoosePoint) =>
  from.segmentId !== to.segmentId;

// CROSS JOIN keeps segments as the outer loop, which gives the points in order without a sort.
const SELECT_LOOSE = `
  SELECT p.id, p.lat, p.lon, p.ts, p.segmentId, s.startTs AS segmentStartTs
  FROM segments s CROSS JOIN points p ON p.segmentId = s.id AND p.accepted = 1
  WHERE +s.tripId IS NULL AND p.id > iif(s.id = ?, ?, 0)`;

/** Lost GPS stays within a `trkseg`, since the card's distance counts it. */
export function tripTrack(db: Database, trip: Trip): Track {
  return {
    name: titleOf(trip),
    pages: withBreaks(
      pagesOf<RoutePoint>(db, (reader, after) =>
        readRoutePage(reader, trip.id, after)
      ),
      (from, to) => linkBetween(from, to) === 'pause'
    ),
  };
}

/** Those with points that belong to no trip. */
export function readLooseImports(reader: SqlReader): Promise<StoredImport[]> {
  return reader.all(
    `SELECT id, fileName, importedAt FROM imports WHERE state = 'published'
     AND EXISTS (SELECT 1 FROM segments WHERE importId = imports.id AND +tripId IS NULL) ORDER BY id`
  );
}

export function importTrack(
  db: Database,
  { id, fileName, importedAt }: StoredImport
): Track {
  const pages = pagesOf<LoosePoint>(db, (reader, after) => {
    const segmentId = after?.segmentId ?? 0;
    return reader.all(
      `${SELECT_LOOSE} AND s.importId = ? AND s.id >= ? ORDER BY s.id, p.id LIMIT ${PAGE_POINTS}`,
      [segmentId, after?.id ?? 0, id, segmentId]
    );
  });
  return {
    name: fileName,
    type: 'footprints',
    pages: withBreaks(pages, isNewSegment, importedAt),
  };
}

function readEverydayPage(
  reader: SqlReader,
  after: LoosePoint | null
): Promise<LoosePoint[]> {
  const segmentId = after?.segmentId ?? 0;
  return reader.all(
    `${SELECT_LOOSE} AND s.source = 'everyday' AND (s.startTs, s.id) >= (?, ?)
     ORDER BY s.startTs, s.id, p.id LIMIT ${PAGE_POINTS}`,
    [
      segmentId,
      after?.id ?? 0,
      after?.segmentStartTs ?? Number.MIN_SAFE_INTEGER,
      segmentId,
    ]
  );
}

function monthAround(ts: number, clock: Clock) {
  const wall = wallClock({ ts, utcOffsetMin: clock.utcOffsetMin(ts) });
  const startOfMonth = (monthsOn: number) => {
    const wallTs = Date.UTC(
      wall.getUTCFullYear(),
      wall.getUTCMonth() + monthsOn
    );
    return wallTs - clock.utcOffsetMin(wallTs) * MINUTE_MS;
  };
  return {
    label: wall.toISOString().slice(0, 7),
    // A change of clocks at midnight must not leave the point outside its own month.
    fromTs: Math.min(ts, startOfMonth(0)),
    toTs: Math.max(ts + 1, startOfMonth(1)),
  };
}

/** Always-on, cut at each month of the phone's time zone. Read a track to its end before the next. */
export async function* monthTracks(
  db: Database,
  clock: Clock
): AsyncGenerator<Track & { month: string }> {
  const source = pagesOf(db, readEverydayPage);
  const nextPage = async (): Promise<LoosePoint[]> =>
    (await source.next()).value ?? [];
  let unread = await nextPage();

  async function* within(fromTs: number, toTs: number) {
    for (; unread.length > 0; unread = await nextPage()) {
      const count = unread.findIndex(({ ts }) => ts < fromTs || ts >= toTs);
      yield count < 0 ? unread : unread.splice(0, count);
      if (count >= 0) return;
    }
  }

  while (unread.length > 0) {
    const { label, fromTs, toTs } = monthAround(unread[0].ts, clock);
    yield {
      month: label,
      name: `Always-on, ${label}`,
      type: 'always-on',
      pages: withBreaks(within(fromTs, toTs), isNewSegment),
    };
  }
}
