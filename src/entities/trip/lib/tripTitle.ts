import { toFileStem } from '@/shared/files/outgoing';
import { formatIsoDay, wallClock } from '@/shared/format/dates';
import { DAY_MS, HOUR_MS } from '@/shared/time/clock';

import { endOf, startOf, type Trip, type TripSpan } from './trip';

const WEEKDAYS = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];
/** Each with the hour at which it ends. */
const PARTS_OF_DAY = [
  [5, 'night'],
  [12, 'morning'],
  [17, 'afternoon'],
  [22, 'evening'],
  [24, 'night'],
] as const;
/** A longer trip is more than a morning or an evening. */
const PART_OF_DAY_MS = 6 * HOUR_MS;
/** A shorter trip past midnight is a late evening, not two days. */
const OVERNIGHT_MS = 16 * HOUR_MS;
const [FRIDAY, SATURDAY, SUNDAY] = [5, 6, 0];

export type Titled = TripSpan &
  Pick<Trip, 'title' | 'placeName' | 'placeIsAway'>;

function spanOf(trip: TripSpan): { words: string; isDays: boolean } {
  const [start, end] = [wallClock(startOf(trip)), wallClock(endOf(trip))];
  const lengthMs = endOf(trip).ts - trip.startTs;
  const dayCount = Math.floor(+end / DAY_MS) - Math.floor(+start / DAY_MS) + 1;
  if (dayCount > 1 && lengthMs >= OVERNIGHT_MS) {
    const isWeekend =
      dayCount <= 3 &&
      [FRIDAY, SATURDAY].includes(start.getUTCDay()) &&
      end.getUTCDay() === SUNDAY;
    return { words: isWeekend ? 'Weekend' : `${dayCount} days`, isDays: true };
  }
  const weekday = WEEKDAYS[start.getUTCDay()];
  const [, part] = PARTS_OF_DAY.find(
    ([endHour]) => start.getUTCHours() < endHour
  )!;
  return {
    words: lengthMs < PART_OF_DAY_MS ? `${weekday} ${part}` : weekday,
    isDays: false,
  };
}

/** "Monday evening in Shibuya", "Saturday trip to Hakone", "Weekend in Kyoto". */
export function defaultTitle(trip: Titled): string {
  const { words, isDays } = spanOf(trip);
  const { placeName, placeIsAway } = trip;
  if (!placeName) return isDays ? `${words} away` : `${words} trip`;
  return placeIsAway && !isDays
    ? `${words} trip to ${placeName}`
    : `${words} in ${placeName}`;
}

export const titleOf = (trip: Titled): string =>
  trip.title ?? defaultTitle(trip);

/** The name of a trip's file, such as "2026-06-09-Weekend-in-Kyoto". */
export function fileStemOf(trip: Titled): string {
  return `${formatIsoDay(startOf(trip))}-${toFileStem(titleOf(trip)) || 'trip'}`;
}
