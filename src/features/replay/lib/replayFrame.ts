import type { PathStop } from '@/entities/trip/lib/routePath';
import { linkBetween } from '@/entities/trip/lib/routePoint';
import type { TripPause } from '@/entities/trip/lib/trip';

export interface ReplayFrame {
  /** How many stops lie behind the marker. */
  stopCount: number;
  tip: PathStop;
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

/** Where the marker is at a moment, by the points' own times. It never slides across a pause. */
export function frameAt(
  stops: readonly PathStop[],
  ts: number
): ReplayFrame | null {
  if (stops.length === 0) return null;
  let stopCount = 1;
  for (let most = stops.length; stopCount < most;) {
    const middle = Math.ceil((stopCount + most) / 2);
    if (stops[middle - 1].ts <= ts) stopCount = middle;
    else most = middle - 1;
  }
  const [from, to] = [stops[stopCount - 1], stops[stopCount]];
  if (!to || ts <= from.ts || linkBetween(from, to) === 'pause')
    return { stopCount, tip: from };

  const share = (ts - from.ts) / (to.ts - from.ts);
  const between = (key: 'lat' | 'lon' | 'distanceM') =>
    from[key] + (to[key] - from[key]) * share;
  return {
    stopCount,
    tip: {
      ...to,
      ts,
      lat: between('lat'),
      lon: between('lon'),
      distanceM: between('distanceM'),
    },
  };
}
