import {
  formatMoment,
  formatUtcOffset,
  wallClock,
  type LocalMoment,
} from '@/shared/format/dates';
import {
  formatDistance,
  formatExactDuration,
  type Formats,
} from '@/shared/format/measures';

import { durationMs, endOf, startOf, type Trip } from './trip';
import { titleOf } from './tripTitle';

export interface TripText {
  title: string;
  dates: string;
  startTime: string;
  endTime: string;
  distance: string;
  duration: string;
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
  return {
    title: titleOf(trip),
    dates: oneDay
      ? date
      : `${formatMoment(start, oneYear ? 'day' : 'shortDate', formats)} – ${formatMoment(end, 'shortDate', formats)}`,
    startTime: timeText(start),
    endTime: timeText(end),
    distance: formatDistance(trip.distanceM, formats),
    duration: formatExactDuration(durationMs(trip)),
  };
}
