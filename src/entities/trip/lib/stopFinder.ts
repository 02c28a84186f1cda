import { haversineM, unwrapLon, type LatLon } from '@/shared/geo/sphere';
import { MINUTE_MS, SECOND_MS } from '@/shared/time/clock';

const SHORTEST_STOP_MS = 5 * MINUTE_MS;
const STOP_SPEED_MPS = 0.2;
/** Two places within 100 m of one spot can be further than that from each other. */
const STOP_REACH_M = 150;
/** The first fix after a silence indoors is often well off. */
const UNSEEN_REACH_M = 300;
/** Points are averaged over this long, so that a dense track's jitter is not read as travel. */
const SAMPLE_MS = 20 * SECOND_MS;
const SAMPLE_REACH_M = 50;
const DWELL_REACH_M = 25;
/** No walker stays within one dwell for this long. */
const STILL_MS = MINUTE_MS;
/** A walk across this much is still part of a stop. */
const STOP_WIDTH_M = 100;
const WALK_MPS = 1.3;
const RIDE_MPS = 10;

/** A moment of a trip, with the distance covered by then. */
export interface Milestone {
  ts: number;
  distanceM: number;
}

/** Time spent at one place. */
export interface Stay extends LatLon {
  from: Milestone;
  to: Milestone;
}

/**
 * Finds the stops of one stretch, a point at a time, however dense or thinned the points are.
 * Points are averaged into samples, samples at one spot make a dwell, and still dwells close
 * together make a rest, which is a stop if it lasts. It is plain data of a fixed size.
 */
export interface StopFinder {
  start: Milestone;
  sample: (Stay & { pointCount: number }) | null;
  dwell: Stay | null;
  /** It lies where its longest dwell does. */
  rest: (Stay & { longestMs: number; fromRouteM: number }) | null;
  /** Distance from dwell to dwell. */
  routeM: number;
  /** Whether the last step between dwells was at a vehicle's speed. */
  isRiding: boolean;
  /** Whether it was a slow one, across a silence. */
  isUnseen: boolean;
  stops: Stay[];
}

export const startStopFinder = (start: Milestone): StopFinder => ({
  start,
  sample: null,
  dwell: null,
  rest: null,
  routeM: 0,
  isRiding: false,
  isUnseen: false,
  stops: [],
});

const lengthMs = ({ from, to }: Stay) => to.ts - from.ts;
const isSlow = (distanceM: number, durationMs: number) =>
  distanceM < (STOP_SPEED_MPS * durationMs) / SECOND_MS;

export function watchPoint(
  finder: StopFinder,
  { lat, lon }: LatLon,
  at: Milestone
): void {
  const { sample } = finder;
  if (
    sample &&
    at.ts - sample.from.ts < SAMPLE_MS &&
    haversineM(sample, { lat, lon }) < SAMPLE_REACH_M
  ) {
    sample.pointCount += 1;
    sample.lat += (lat - sample.lat) / sample.pointCount;
    sample.lon += unwrapLon(lon - sample.lon, 0) / sample.pointCount;
    sample.to = at;
    return;
  }
  if (sample) takeSample(finder, sample);
  finder.sample = { lat, lon, from: at, to: at, pointCount: 1 };
}

/**
 * Ends the stretch. As at its start, time with no points counts as spent at the nearest one,
 * unless the user was riding there: into a tunnel, or taking off.
 */
export function finishStops(finder: StopFinder, end: Milestone): Stay[] {
  if (finder.sample) takeSample(finder, finder.sample);
  const { dwell, isRiding } = finder;
  if (dwell)
    takeDwell(
      finder,
      isRiding && lengthMs(dwell) < STILL_MS ? dwell : { ...dwell, to: end }
    );
  endRest(finder);
  return finder.stops;
}

function takeSample(finder: StopFinder, { lat, lon, from, to }: Stay): void {
  const { dwell } = finder;
  if (!dwell) {
    finder.dwell = { lat, lon, from, to };
    return;
  }
  const stepM = haversineM(dwell, { lat, lon });
  if (stepM < DWELL_REACH_M) {
    dwell.to = to;
    return;
  }
  // Whoever turns up close by after a silence was indoors for all of it but the walk.
  const isUnseen = isSlow(stepM, from.ts - dwell.to.ts);
  if (isUnseen) {
    const walkMs = Math.round(
      (Math.max(0, stepM - STOP_WIDTH_M) / WALK_MPS) * SECOND_MS
    );
    dwell.to = { ...dwell.to, ts: from.ts - walkMs };
  }
  finder.isRiding = stepM > (RIDE_MPS * (from.ts - dwell.from.ts)) / SECOND_MS;
  takeDwell(finder, dwell);
  finder.routeM += stepM;
  finder.isUnseen = isUnseen;
  finder.dwell = { lat, lon, from, to };
}

function takeDwell(finder: StopFinder, dwell: Stay): void {
  const { rest, routeM } = finder;
  if (routeM === 0 && !finder.isRiding) dwell.from = finder.start;
  const dwellMs = lengthMs(dwell);
  const isNear =
    rest !== null &&
    haversineM(rest, dwell) <
      (finder.isUnseen ? UNSEEN_REACH_M : STOP_REACH_M) &&
    dwell.from.ts - rest.to.ts < SHORTEST_STOP_MS;
  if (!isNear) endRest(finder);
  if (dwellMs < STILL_MS) return;

  // The way across the last dwell counts too, or any two of a slow climb would pass.
  if (
    isNear &&
    isSlow(routeM - rest.fromRouteM + DWELL_REACH_M, dwell.to.ts - rest.from.ts)
  ) {
    rest.to = dwell.to;
    if (dwellMs > rest.longestMs)
      Object.assign(rest, {
        lat: dwell.lat,
        lon: dwell.lon,
        longestMs: dwellMs,
      });
    return;
  }
  endRest(finder);
  finder.rest = { ...dwell, longestMs: dwellMs, fromRouteM: routeM };
}

function endRest(finder: StopFinder): void {
  if (finder.rest && lengthMs(finder.rest) >= SHORTEST_STOP_MS) {
    const { lat, lon, from, to } = finder.rest;
    finder.stops.push({ lat, lon: unwrapLon(lon, 0), from, to });
  }
  finder.rest = null;
}
