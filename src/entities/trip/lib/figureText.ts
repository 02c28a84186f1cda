import {
  formatDistance,
  formatExactDuration,
  formatDuration,
  formatSpeed,
  type Formats,
} from '@/shared/format/measures';
import { MINUTE_MS, SECOND_MS } from '@/shared/time/clock';

import {
  averageSpeedMps,
  fastestLegMps,
  totalOf,
  type Timeline,
} from './timeline';
import type { Trip } from './trip';

/** Less than both of these is only the way in and out of a building. */
const NOTICEABLE_M = 100;
const NOTICEABLE_SHARE = 0.05;
/** A shorter duration shows its seconds. */
const SHORT_MS = 10 * MINUTE_MS;

export interface FigureText {
  speedLabel: string;
  speed: string;
  /** False when the trip never moved. */
  hasSpeed: boolean;
  /** Null unless the trip has both legs and stops. */
  split: { moving: string; stopped: string } | null;
  /** What the figures leave out or guess. */
  caveat: string | null;
}

export function describeFigures(
  trip: Trip,
  timeline: Timeline,
  formats: Formats
): FigureText {
  const speedMps = averageSpeedMps(timeline.parts);
  const speed = formatSpeed(speedMps, formats, fastestLegMps(timeline.parts));
  const movingMs = totalOf(timeline.parts, 'leg').durationMs;
  const stoppedMs = totalOf(timeline.parts, 'stop').durationMs;
  // How often another app logged says nothing of its GPS.
  const caveats =
    trip.origin === 'imported'
      ? []
      : [...lineCaveats(trip, timeline, formats), signalCaveat(trip)];
  return {
    speedLabel: speed.label,
    speed: speed.text,
    hasSpeed: speedMps !== null,
    split:
      movingMs > 0 && stoppedMs > 0 ? describeSplit(movingMs, stoppedMs) : null,
    caveat: caveats.filter(Boolean).join(' ') || null,
  };
}

/** Each rounded alone, the two could miss the duration above them by a minute. */
function describeSplit(
  movingMs: number,
  stoppedMs: number
): FigureText['split'] {
  const totalMs = movingMs + stoppedMs;
  const [unitMs, format] =
    totalMs < SHORT_MS
      ? [SECOND_MS, formatExactDuration]
      : [MINUTE_MS, formatDuration];
  const rounded = (lengthMs: number) => Math.round(lengthMs / unitMs) * unitMs;
  return {
    moving: format(
      movingMs < unitMs ? movingMs : rounded(totalMs) - rounded(stoppedMs)
    ),
    stopped: format(stoppedMs),
  };
}

function lineCaveats(
  { distanceM, gapM }: Trip,
  { parts, editedGapM }: Timeline,
  formats: Formats
): string[] {
  const lines: [lengthM: number, what: string][] = [
    [gapM - editedGapM, 'a straight line across lost GPS'],
    [editedGapM, 'a straight line where you edited the route'],
    [
      totalOf(parts, 'pause').distanceM,
      'your join across a pause, and is not in the average',
    ],
  ];
  const leastM = Math.max(
    1,
    Math.min(NOTICEABLE_M, distanceM * NOTICEABLE_SHARE)
  );
  return lines
    .filter(([lengthM]) => lengthM >= leastM)
    .map(
      ([lengthM, what]) =>
        `${formatDistance(lengthM, formats)} of the distance is ${what}.`
    );
}

/** A card made from footprints that were already there has points, but has counted no fixes. */
function signalCaveat(trip: Trip): string | null {
  const { poorFixCount, fastFixCount, pointCount, trimmedRejectCount } = trip;
  const fixCount = Math.max(0, trip.fixCount - trimmedRejectCount);
  const unusedCount = poorFixCount + fastFixCount - trimmedRejectCount;
  if (unusedCount > fixCount / 2) {
    const why = poorFixCount >= fastFixCount ? 'too poor' : 'too fast';
    return `${Math.floor((unusedCount * 100) / fixCount)}% of GPS readings were ${why} to use.`;
  }
  if (pointCount === 1) return 'Only one position was recorded.';
  return pointCount + fixCount === 0
    ? 'No GPS signal reached the phone during this trip.'
    : null;
}
