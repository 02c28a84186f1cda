import type { PathPoint } from '@/entities/fog/lib/storing/fogWriter';
import type { RoutePoint } from '@/entities/trip/lib/routePoint';
import { firstRow, type SqlReader } from '@/shared/db/sql';
import type { LatLon } from '@/shared/geo/sphere';

import type { Point } from '../footprint';

export const ROUTE_PAGE_POINTS = 1000;

// CROSS JOIN keeps segments as the outer loop, which gives the points in order without a sort.
const SELECT_ROUTE = `
  SELECT p.id, p.lat, p.lon, p.ts, p.segmentId, s.stretchId, s.edited
  FROM segments s CROSS JOIN points p ON p.segmentId = s.id AND p.accepted = 1`;

/** What clears fog. A lead point stands in at the first point's id and time, as its line is this segment's. */
export function readPath(
  reader: SqlReader,
  segmentId: number,
  fromId = 0,
  toId = Number.MAX_SAFE_INTEGER
): Promise<PathPoint[]> {
  return reader.all(
    `SELECT p.id, lead.lat, lead.lon, p.ts
     FROM segments s CROSS JOIN points lead ON lead.id = s.leadPointId
     CROSS JOIN points p ON p.id = (SELECT min(id) FROM points WHERE segmentId = s.id AND accepted = 1)
     WHERE s.id = ? AND p.id BETWEEN ? AND ?
     UNION ALL SELECT * FROM (
       SELECT id, lat, lon, ts FROM points
       WHERE segmentId = ? AND accepted = 1 AND id BETWEEN ? AND ? ORDER BY id LIMIT -1)`,
    [segmentId, fromId, toId, segmentId, fromId, toId]
  );
}

/** The next page of a trip's route. A short page is the last. */
export function readRoutePage(
  reader: SqlReader,
  tripId: number,
  after: RoutePoint | null
): Promise<RoutePoint[]> {
  const segmentId = after?.segmentId ?? 0;
  return reader.all(
    `${SELECT_ROUTE}
     WHERE s.tripId = ?
       AND (s.startTs, s.id) >= (coalesce((SELECT startTs FROM segments WHERE id = ?), -9e15), ?)
       AND p.id > iif(s.id = ?, ?, 0)
     ORDER BY s.startTs, s.id, p.id LIMIT ${ROUTE_PAGE_POINTS}`,
    [tripId, segmentId, segmentId, segmentId, after?.id ?? 0]
  );
}

/** The end of a trip's route, newest first. */
export function readRouteEnd(
  reader: SqlReader,
  tripId: number
): Promise<RoutePoint[]> {
  return reader.all(
    `${SELECT_ROUTE} WHERE s.tripId = ?
     ORDER BY s.startTs DESC, s.id DESC, p.id DESC LIMIT ${ROUTE_PAGE_POINTS}`,
    [tripId]
  );
}

/** A trip's newest rejected points. */
export function readLastRejected(
  reader: SqlReader,
  tripId: number,
  count: number
): Promise<Point[]> {
  return reader.all(
    `SELECT p.* FROM segments s CROSS JOIN points p ON p.segmentId = s.id AND p.accepted = 0
     WHERE s.tripId = ? ORDER BY s.startTs DESC, s.id DESC, p.id DESC LIMIT ?`,
    [tripId, count]
  );
}

export function readLatestPlace(reader: SqlReader): Promise<LatLon | null> {
  return firstRow(
    reader,
    `${SELECT_ROUTE} ORDER BY s.endTs DESC, s.id DESC, p.id DESC LIMIT 1`
  );
}

/** Which of these times already have a point in the stretch. */
export async function readStoredTimes(
  reader: SqlReader,
  stretchId: number,
  times: number[]
): Promise<Set<number>> {
  if (times.length === 0) return new Set();
  const rows = await reader.all<{ ts: number }>(
    `SELECT p.ts FROM segments s CROSS JOIN points p ON p.segmentId = s.id
     WHERE s.stretchId = ? AND p.ts IN (SELECT value FROM json_each(?))`,
    [stretchId, JSON.stringify(times)]
  );
  return new Set(rows.map(({ ts }) => ts));
}
