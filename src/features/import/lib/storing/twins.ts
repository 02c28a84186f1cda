import { endPointId } from '@/entities/footprint/lib/footprint';
import type { Span } from '@/entities/footprint/lib/span';
import { firstRow, type SqlReader } from '@/shared/db/sql';
import { unwrapLon, type Bounds, type LatLon } from '@/shared/geo/sphere';

/** When and where something took place. */
export type Activity = Span & { bounds: Bounds };

/** About 100 m, by which two devices on one person may differ. */
const MARGIN_DEGREES = 0.001;

/** Each takes up at least half of the other's time. */
function isSameTime(a: Span, b: Span): boolean {
  const sharedMs = Math.min(a.toTs, b.toTs) - Math.max(a.fromTs, b.fromTs);
  return 2 * sharedMs >= Math.max(a.toTs - a.fromTs, b.toTs - b.fromTs);
}

const widened = ({ west, south, east, north }: Bounds): Bounds => ({
  west: west - MARGIN_DEGREES,
  south: south - MARGIN_DEGREES,
  east: east + MARGIN_DEGREES,
  north: north + MARGIN_DEGREES,
});

/** By time and place, since another format or device never gives quite the same points. */
export function isSameActivity(a: Activity, b: Activity): boolean {
  if (!isSameTime(a, b)) return false;
  const { west, south, east, north } = widened(a.bounds);
  const shift = unwrapLon(b.bounds.west, west) - b.bounds.west;
  return (
    b.bounds.west + shift <= east &&
    b.bounds.east + shift >= west &&
    b.bounds.south <= north &&
    b.bounds.north >= south
  );
}

/** The trip that is this same activity, as it is now or was before it was trimmed. */
export async function findTwinTrip(
  reader: SqlReader,
  activity: Activity
): Promise<number | null> {
  const { fromTs, toTs } = activity;
  const lengthMs = toTs - fromTs;
  const trips = await reader.all<
    Span & { id: number; firstTs: number; lastTs: number }
  >(
    `SELECT t.id, t.startTs AS fromTs, coalesce(t.endTs, ?) AS toTs,
       min(s.fromTs) AS firstTs, max(coalesce(s.toTs, s.fromTs)) AS lastTs
     FROM trips t LEFT JOIN stretches s ON s.tripId = t.id
     WHERE t.startTs BETWEEN ? AND ? AND NOT EXISTS (
       SELECT 1 FROM import_outings o JOIN imports i ON i.id = o.importId
       WHERE o.tripId = t.id AND i.state = 'dropped')
     GROUP BY t.startTs, t.id`,
    [toTs, fromTs - lengthMs, toTs + lengthMs]
  );
  const { west, south, east, north } = widened(activity.bounds);
  for (const trip of trips) {
    const untrimmed = { fromTs: trip.firstTs, toTs: trip.lastTs };
    if (!isSameTime(activity, trip) && !isSameTime(activity, untrimmed))
      continue;
    const isThere = await firstRow(
      reader,
      `SELECT 1 FROM segments s CROSS JOIN points p ON p.segmentId = s.id AND p.accepted = 1
       WHERE s.tripId = ? AND p.lat BETWEEN ? AND ? AND p.lon + 360 * round((? - p.lon) / 360.0) BETWEEN ? AND ? LIMIT 1`,
      [trip.id, south, north, (west + east) / 2, west, east]
    );
    if (isThere) return trip.id;
  }
  return null;
}

/** Whether a stored segment starts or ends with this very point, as those of our own export do. */
export async function isStoredEnd(
  reader: SqlReader,
  end: 'startTs' | 'endTs',
  { lat, lon, ts }: LatLon & { ts: number }
): Promise<boolean> {
  const found = await firstRow(
    reader,
    `SELECT 1 FROM segments s CROSS JOIN points p ON p.id = ${endPointId(end === 'startTs' ? 'min' : 'max')}
     WHERE s.${end} = ? AND p.lat = ? AND p.lon = ? AND s.id NOT IN dropped_segments
       AND NOT EXISTS (SELECT 1 FROM imports WHERE id = s.importId AND state = 'dropped') LIMIT 1`,
    [ts, lat, lon]
  );
  return found !== null;
}
