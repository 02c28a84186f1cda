import {
  formatDistance,
  formatDuration,
  formatExactDuration,
  formatSpeed,
  type Formats,
} from '@/shared/format/measures';
import { SECOND_MS } from '@/shared/time/clock';

import { totalOf, type Timeline } from './timeline';
import type { Trip } from './trip';

/** Less than both of these is only the way in and out of a building. */
const NOTICEABLE_M = 100;
const NOTICEABLE_SHARE = 0.05;

export interface FigureText {
  speedLabel: string;
  speed: string;
  /** Each is null when there is nothing to say. */
  moving: string | null;
  stopped: string | null;
  paused: string | null;
  /** What the figures leave out or guess. */
  caveat: string | null;
}

export function averageSpeedMps({ parts }: Timeline): number | null {
  const { distanceM, durationMs } = totalOf(parts, 'leg');
  return distanceM > 0 && durationMs > 0
    ? (distanceM / durationMs) * SECOND_MS
    : null;
}

export function describeFigures(
  trip: Trip,
  timeline: Timeline,
  formats: Formats
): FigureText {
  const speed = formatSpeed(averageSpeedMps(timeline), formats);
  const movingMs = totalOf(timeline.parts, 'leg').durationMs;
  const stoppedMs = totalOf(timeline.parts, 'stop').durationMs;
  const caveats = [...lineCaveats(trip, timeline, formats), signalCaveat(trip)];
  return {
    speedLabel: speed.label,
    speed: speed.text,
    moving: stoppedMs > 0 && movingMs > 0 ? formatDuration(movingMs) : null,
    stopped: stoppedMs > 0 ? formatDuration(stoppedMs) : null,
    paused: trip.pausedMs > 0 ? formatExactDuration(trip.pausedMs) : null,
    caveat: caveats.filter(Boolean).join(' ') || null,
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
  const { fixCount, poorFixCount, fastFixCount, pointCount } = trip;
  const unusedCount = poorFixCount + fastFixCount;
  if (unusedCount > fixCount / 2) {
    const why = poorFixCount >= fastFixCount ? 'too poor' : 'too fast';
    return `${Math.floor((unusedCount * 100) / fixCount)}% of GPS readings were ${why} to use.`;
  }
  if (pointCount === 1) return 'Only one position was recorded.';
  return pointCount + fixCount === 0
    ? 'No GPS signal reached the phone during this trip.'
    : null;
}
