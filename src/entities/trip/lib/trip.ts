import type { LocalMoment } from '@/shared/format/dates';

export const TRIPS_TOPIC = 'trips';
/** Apart from the rest, so that a fix does not reload the list. */
export const OPEN_TRIP_TOPIC = 'open-trip';

/** What derives from a trip's accepted points. */
export interface TripTotals {
  distanceM: number;
  /** The part of the distance that is a straight line across lost GPS. */
  gapM: number;
  /** Time spent within segments. */
  recordedMs: number;
  pointCount: number;
}

/** What the phone delivered, stored or not. */
export interface FixTally {
  fixCount: number;
  poorFixCount: number;
  fastFixCount: number;
}

export interface Trip extends TripTotals, FixTally {
  id: number;
  title: string | null;
  /** A made trip is a span of always-on. */
  origin: 'recorded' | 'made' | 'imported';
  /** Of the fixes in its tally, the rejected ones that now lie outside it. */
  trimmedRejectCount: number;
  state: 'recording' | 'paused' | 'finished';
  startTs: number;
  endTs: number | null;
  startUtcOffsetMin: number;
  endUtcOffsetMin: number | null;
  /** Closed pauses only. */
  pausedMs: number;
  pausedAtTs: number | null;
  /** Trip time minus phone time. It grows when the phone's clock steps back. */
  clockShiftMs: number;
  routePolyline: string;
  routeToleranceM: number;
  /** For the default title. It is looked up a moment after the route changes. */
  placeName: string | null;
  /** The place is the trip's farthest, and not where it began. */
  placeIsAway: 0 | 1;
  isDemo: 0 | 1;
}

export interface TripPause {
  fromTs: number;
  toTs: number | null;
}

export type TripSpan = Pick<
  Trip,
  'startTs' | 'startUtcOffsetMin' | 'endTs' | 'endUtcOffsetMin'
>;

export const startOf = (trip: TripSpan): LocalMoment => ({
  ts: trip.startTs,
  utcOffsetMin: trip.startUtcOffsetMin,
});

export const endOf = (trip: TripSpan): LocalMoment => ({
  ts: trip.endTs ?? trip.startTs,
  utcOffsetMin: trip.endUtcOffsetMin ?? trip.startUtcOffsetMin,
});

/** Time without pauses. `phoneTs` matters only while the trip is recording. */
export function elapsedMs(trip: Trip, phoneTs: number): number {
  const untilTs = trip.endTs ?? trip.pausedAtTs ?? phoneTs + trip.clockShiftMs;
  return Math.max(0, untilTs - trip.startTs - trip.pausedMs);
}

export function durationMs(finished: Trip): number {
  return elapsedMs(finished, finished.startTs);
}
