import {
  formatMoment,
  formatUtcOffset,
  wallClock,
  type LocalMoment,
} from '@/shared/format/dates';
import {
  formatDistance,
  formatDuration,
  formatSpeed,
  type Formats,
} from '@/shared/format/measures';
import { MINUTE_MS } from '@/shared/time/clock';

import { averageSpeedMps, durationMs, endOf, startOf, type Trip } from './trip';
import { titleOf } from './tripTitle';

const NOTICEABLE_SHARE = 0.05;

export interface TripText {
  title: string;
  dates: string;
  startTime: string;
  endTime: string;
  distance: string;
  duration: string;
  speedLabel: string;
  speed: string;
  /** What the figures leave out or guess, if anything. */
  caveat: string | null;
}

export function describeTrip(trip: Trip, formats: Formats): TripText {
  const [start, end] = [startOf(trip), endOf(trip)];
  const date = formatMoment(start, 'date', formats);
  const oneDay = date === formatMoment(end, 'date', formats);
  const oneYear =
    wallClock(start).getUTCFullYear() === wallClock(end).getUTCFullYear();
  const timeText = (moment: LocalMoment) =>
    (oneDay ? '' : `${formatMoment(moment, 'day', formats)}, `) +
    formatMoment(moment, 'time', formats) +
    // Otherwise the two times would not add up to the duration.
    (start.utcOffsetMin === end.utcOffsetMin
      ? ''
      : ` ${formatUtcOffset(moment.utcOffsetMin)}`);
  const speed = formatSpeed(averageSpeedMps(trip), formats);
  return {
    title: titleOf(trip),
    dates: oneDay
      ? date
      : `${formatMoment(start, oneYear ? 'day' : 'shortDate', formats)} – ${formatMoment(end, 'shortDate', formats)}`,
    startTime: timeText(start),
    endTime: timeText(end),
    distance: formatDistance(trip.distanceM, formats),
    duration: formatDuration(durationMs(trip)),
    speedLabel: speed.label,
    speed: speed.text,
    caveat: caveatOf(trip, formats),
  };
}

function caveatOf(trip: Trip, formats: Formats): string | null {
  const { fixCount, poorFixCount, fastFixCount, gapM, pointCount } = trip;
  if (fixCount === 0)
    return 'No GPS signal reached the phone during this trip.';
  const sentences: string[] = [];
  if (gapM >= 1)
    sentences.push(
      `${formatDistance(gapM, formats)} of the distance is a straight line across lost GPS.`
    );
  const unrecordedMs = durationMs(trip) - trip.recordedMs;
  // Otherwise the three figures would seem not to agree.
  if (
    averageSpeedMps(trip) !== null &&
    unrecordedMs >= Math.max(MINUTE_MS, durationMs(trip) * NOTICEABLE_SHARE)
  )
    sentences.push(
      `The average leaves out ${formatDuration(unrecordedMs)} without GPS.`
    );
  const unusedShare = (poorFixCount + fastFixCount) / fixCount;
  if (unusedShare > 0.5) {
    const why = poorFixCount >= fastFixCount ? 'too poor' : 'too fast';
    sentences.push(
      `${Math.floor(unusedShare * 100)}% of GPS readings were ${why} to use.`
    );
  } else if (pointCount === 1)
    sentences.push('Only one position was recorded.');
  return sentences.join(' ') || null;
}
