import type { RoutePoint } from '@/entities/trip/lib/routePoint';
import type { SqlReader, SqlWriter } from '@/shared/db/sql';

// Newest first, so that a search near the end of a long stretch stops at once.
const fromStretchEnd = (accepted: 0 | 1, condition = 'true') =>
  `FROM segments s CROSS JOIN points p ON p.segmentId = s.id AND p.accepted = ${accepted}
   WHERE s.stretchId = ? AND ${condition} ORDER BY s.id DESC, p.id DESC LIMIT ?`;

/** A stretch's last accepted points, newest first. */
export function readStretchEnd(
  reader: SqlReader,
  stretchId: number,
  count: number
): Promise<RoutePoint[]> {
  return reader.all(
    `SELECT p.id, p.lat, p.lon, p.ts, p.segmentId, s.stretchId ${fromStretchEnd(1)}`,
    [stretchId, count]
  );
}

/** Removes a stretch's rejected points of these times. Nothing derives from them. */
export async function removeRejected(
  writer: SqlWriter,
  stretchId: number,
  times: number[]
): Promise<void> {
  if (times.length === 0) return;
  await writer.run(
    `DELETE FROM points WHERE id IN (
       SELECT p.id ${fromStretchEnd(0, 'p.ts IN (SELECT value FROM json_each(?))')})`,
    [stretchId, JSON.stringify(times), times.length]
  );
}
