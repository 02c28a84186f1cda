import type { SqlReader } from '@/shared/db/sql';
import type { LatLon } from '@/shared/geo/sphere';

import { endPointId, type Point, type Segment } from '../footprint';

/** From one time up to, and without, another. */
export interface Period {
  fromTs: number;
  toTs: number;
}

export interface DaySegment extends Segment {
  /** Its trip is still open or its import still being written, so it may yet change. */
  locked: 0 | 1;
}

const POINTS_PER_PAGE = 4000;
const SEGMENTS_PER_PAGE = 500;

// Any shorter segment starts or ends on each day that it touches. The words must match the index's.
const LONG_SEGMENTS =
  'segments s INDEXED BY long_segments CROSS JOIN points p ON p.segmentId = s.id AND p.accepted = 1 WHERE endTs - startTs > 72000000 AND s.id NOT IN dropped_segments';
const HAS_POINTS =
  'id NOT IN dropped_segments AND EXISTS (SELECT 1 FROM points WHERE segmentId = segments.id AND accepted = 1)';

/** Footprints that could become a trip: no trip or import holds them, and they are no editor's bridge. */
export type Only = 'always-on';
export const ALWAYS_ON = `AND source = 'everyday' AND +tripId IS NULL AND +stretchId IS NOT NULL`;

/** A time on the nearest day with footprints: before `ts`, or from it on. */
export async function readNearestTs(
  reader: SqlReader,
  side: 'before' | 'from',
  ts: number,
  only?: Only
): Promise<number | null> {
  const kind = only ? ALWAYS_ON : '';
  const [nearest, compare, order] =
    side === 'before' ? ['max', '<', 'DESC'] : ['min', '>=', 'ASC'];
  const segmentEnd = (column: string) =>
    `SELECT (SELECT ${column} FROM segments WHERE ${column} ${compare} ? ${kind} AND ${HAS_POINTS}
      ORDER BY ${column} ${order} LIMIT 1) AS ts`;
  const [found] = await reader.all<{ ts: number | null }>(
    `SELECT ${nearest}(ts) AS ts FROM (
       ${segmentEnd('startTs')} UNION ALL ${segmentEnd('endTs')} UNION ALL
       SELECT p.ts FROM ${LONG_SEGMENTS} ${kind} AND endTs >= ? AND startTs < ? AND p.ts ${compare} ?)`,
    [ts, ts, ts, ts, ts]
  );
  return found.ts;
}

/** Runs one short read of many. */
export type ReadPage = <Row>(
  job: (reader: SqlReader) => Promise<Row[]>
) => Promise<Row[]>;

/** In the order of their ids. */
export async function readDaySegments(
  read: ReadPage,
  { fromTs, toTs }: Period
): Promise<DaySegment[]> {
  const day = [fromTs, toTs];
  const found = await read((reader) =>
    reader.all<{ id: number }>(
      `SELECT id FROM segments WHERE startTs >= ? AND startTs < ?
       UNION SELECT id FROM segments WHERE endTs >= ? AND endTs < ?
       UNION SELECT s.id FROM ${LONG_SEGMENTS} AND endTs >= ? AND startTs < ? AND p.ts >= ? AND p.ts < ?
       ORDER BY 1`,
      [...day, ...day, ...day, ...day]
    )
  );
  const segments: DaySegment[] = [];
  for (let start = 0; start < found.length; start += SEGMENTS_PER_PAGE) {
    const ids = found
      .slice(start, start + SEGMENTS_PER_PAGE)
      .map(({ id }) => id);
    const page = await read((reader) =>
      reader.all<DaySegment>(
        `SELECT *,
           EXISTS (SELECT 1 FROM trips WHERE id = segments.tripId AND state <> 'finished')
           OR EXISTS (SELECT 1 FROM import_batches WHERE importId = segments.importId)
           OR EXISTS (SELECT 1 FROM imports WHERE id = segments.importId AND state = 'dropped') AS locked
         FROM segments WHERE id IN (SELECT value FROM json_each(?)) AND ${HAS_POINTS} ORDER BY id`,
        [JSON.stringify(ids)]
      )
    );
    segments.push(...page);
  }
  return segments;
}

/** A segment with the places of its first and last accepted points. */
export type PlacedSegment = Segment & Record<'first' | 'last', LatLon>;

/** A trip's segments in order, whichever days they lie on. */
export async function readTripSegments(
  reader: SqlReader,
  tripId: number
): Promise<PlacedSegment[]> {
  const rows = await reader.all<
    Segment & LatLon & Record<'lastLat' | 'lastLon', number>
  >(
    `SELECT s.*, a.lat, a.lon, z.lat AS lastLat, z.lon AS lastLon FROM segments s
     CROSS JOIN points a ON a.id = ${endPointId('min')} CROSS JOIN points z ON z.id = ${endPointId('max')}
     WHERE s.tripId = ? ORDER BY s.startTs, s.id`,
    [tripId]
  );
  return rows.map(({ lat, lon, lastLat, lastLon, ...segment }) => ({
    ...segment,
    first: { lat, lon },
    last: { lat: lastLat, lon: lastLon },
  }));
}

/** The accepted points of segments whose ids ascend. Each page is a read of its own. */
export async function readPointsBySegment(
  read: ReadPage,
  segmentIds: number[]
): Promise<Map<number, Point[]>> {
  const found = new Map<number, Point[]>();
  for (let start = 0; start < segmentIds.length; start += SEGMENTS_PER_PAGE) {
    const ids = segmentIds.slice(start, start + SEGMENTS_PER_PAGE);
    let page: Point[] = [];
    do {
      const { segmentId = 0, id = 0 } = page.at(-1) ?? {};
      page = await read((reader) =>
        reader.all<Point>(
          `SELECT p.* FROM segments s CROSS JOIN points p ON p.segmentId = s.id AND p.accepted = 1
           WHERE s.id IN (SELECT value FROM json_each(?) WHERE value >= ?) AND p.id > iif(s.id = ?, ?, 0)
           ORDER BY s.id, p.id LIMIT ${POINTS_PER_PAGE}`,
          [JSON.stringify(ids), segmentId, segmentId, id]
        )
      );
      for (const point of page) {
        const points = found.get(point.segmentId);
        if (points) points.push(point);
        else found.set(point.segmentId, [point]);
      }
    } while (page.length === POINTS_PER_PAGE);
  }
  return found;
}
