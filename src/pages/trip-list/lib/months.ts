import { startOf, type Trip, type TripSpan } from '@/entities/trip/lib/trip';
import type { SqlReader } from '@/shared/db/sql';
import { formatIsoDay } from '@/shared/format/dates';
import { DAY_MS } from '@/shared/time/clock';

/** "2026-06", by the wall clock where the trip began. */
export const monthOf = (trip: TripSpan): string =>
  formatIsoDay(startOf(trip)).slice(0, 7);

/** In the order given. */
export function groupByMonth(trips: Trip[]): { key: string; data: Trip[] }[] {
  const months = new Map<string, Trip[]>();
  for (const trip of trips)
    months.set(monthOf(trip), [...(months.get(monthOf(trip)) ?? []), trip]);
  return [...months].map(([key, data]) => ({ key, data }));
}

export function sumDistanceM(
  trips: (TripSpan & Pick<Trip, 'distanceM'>)[],
  month: string
): number {
  return trips.reduce(
    (sumM, trip) => sumM + (monthOf(trip) === month ? trip.distanceM : 0),
    0
  );
}

/** Of the whole month, however little of it the list has read. */
export async function readMonthDistanceM(
  reader: SqlReader,
  month: string
): Promise<number> {
  const firstTs = Date.parse(`${month}-01T00:00:00Z`);
  const trips = await reader.all<TripSpan & Pick<Trip, 'distanceM'>>(
    `SELECT startTs, startUtcOffsetMin, endTs, endUtcOffsetMin, distanceM FROM trips
     WHERE startTs BETWEEN ? AND ? AND state = 'finished'`,
    [firstTs - DAY_MS, firstTs + 32 * DAY_MS]
  );
  return sumDistanceM(trips, month);
}
