import { haversineM, isOnEarth, type LatLon } from '@/shared/geo/sphere';
import type { Fix } from '@/shared/location/locationSource';
import { MINUTE_MS, SECOND_MS } from '@/shared/time/clock';

/** Longer than a red light or a train's call at a station. */
const REST_AFTER_MS = 5 * MINUTE_MS;
/** After waking, how long the GPS looks before it may find that the user never left. */
const SECOND_LOOK_MS = 90 * SECOND_MS;
/** Shorter absences are the position flipping away and back. */
const LEFT_AFTER_MS = 20 * SECOND_MS;
/** A fix is away when this far beyond its own accuracy. */
const PLACE_RADIUS_M = 40;
const FINE_ACCURACY_M = 30;

/** Where always-on last found the user staying, and whether the GPS rests there. */
export interface GpsRest extends LatLon {
  accuracyM: number;
  sinceTs: number;
  awaySinceTs: number | null;
  resting: 0 | 1;
}

type Sighting = Fix & { accuracyM: number };

export const isSighting = (fix: Fix): fix is Sighting =>
  (fix.accuracyM ?? 0) > 0 && isOnEarth(fix);

export function showsLeaving(rest: LatLon, fix: Fix): boolean {
  return (
    isSighting(fix) && haversineM(rest, fix) > PLACE_RADIUS_M + fix.accuracyM
  );
}

/** Gives the same object when these fixes change nothing. */
export function restAfter(
  rest: GpsRest | null,
  fixes: readonly Fix[]
): GpsRest | null {
  return fixes.filter(isSighting).reduce(afterFix, rest);
}

function arriveAt({ lat, lon, accuracyM, ts }: Sighting): GpsRest {
  return { lat, lon, accuracyM, sinceTs: ts, awaySinceTs: null, resting: 0 };
}

function afterFix(rest: GpsRest | null, fix: Sighting): GpsRest {
  if (!rest) return arriveAt(fix);
  const isAway = showsLeaving(rest, fix);
  if (rest.resting) {
    // One fix is enough: a false alarm costs a little battery, and a missed one costs the route.
    const sinceTs = fix.ts - REST_AFTER_MS + SECOND_LOOK_MS;
    return isAway ? { ...rest, sinceTs, resting: 0 } : rest;
  }
  // The clock was set back.
  if (fix.ts < rest.sinceTs) return arriveAt(fix);
  if (isAway) {
    if (rest.awaySinceTs === null) return { ...rest, awaySinceTs: fix.ts };
    return fix.ts - rest.awaySinceTs >= LEFT_AFTER_MS ? arriveAt(fix) : rest;
  }
  if (fix.ts - rest.sinceTs < REST_AFTER_MS)
    return rest.awaySinceTs === null ? rest : { ...rest, awaySinceTs: null };
  // The place was noted on the way in. Where the user has settled is its centre.
  const isCentre = fix.accuracyM <= Math.max(rest.accuracyM, FINE_ACCURACY_M);
  return {
    ...(isCentre ? arriveAt(fix) : rest),
    awaySinceTs: null,
    resting: 1,
  };
}
