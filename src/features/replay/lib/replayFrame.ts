import type { MeasuredPoint, RoutePath } from '@/entities/trip/lib/routePath';
import { linkBetween } from '@/entities/trip/lib/routePoint';
import type { TripPause } from '@/entities/trip/lib/trip';

export interface ReplayFrame {
  /** How many points lie behind the marker. */
  pointCount: number;
  tip: MeasuredPoint;
}

/** The moment at which this much recording time had passed, with pauses skipped. */
export function momentAt(
  startTs: number,
  pauses: readonly TripPause[],
  elapsedMs: number
): number {
  let ts = startTs + elapsedMs;
  for (const { fromTs, toTs } of pauses)
    if (ts > fromTs) ts += (toTs ?? fromTs) - fromTs;
  return ts;
}

/** The recording time that had passed at a moment outside the pauses. */
export function elapsedAt(
  startTs: number,
  pauses: readonly TripPause[],
  ts: number
): number {
  let elapsedMs = ts - startTs;
  for (const { fromTs, toTs } of pauses)
    if (ts > fromTs) elapsedMs -= (toTs ?? fromTs) - fromTs;
  return elapsedMs;
}

/** Where the marker is at a moment, by the points' own times. It never slides across a pause. */
export function frameAt(path: RoutePath, ts: number): ReplayFrame | null {
  if (path.pointCount === 0) return null;
  const pointCount = Math.max(1, path.countUntil(ts));
  const from = path.pointAt(pointCount - 1);
  const to = pointCount < path.pointCount ? path.pointAt(pointCount) : null;
  if (!to || ts <= from.ts || linkBetween(from, to) === 'pause')
    return { pointCount, tip: from };

  const share = (ts - from.ts) / (to.ts - from.ts);
  const between = (key: 'lat' | 'lon' | 'distanceM') =>
    from[key] + (to[key] - from[key]) * share;
  return {
    pointCount,
    tip: {
      ...to,
      ts,
      lat: between('lat'),
      lon: between('lon'),
      distanceM: between('distanceM'),
    },
  };
}
