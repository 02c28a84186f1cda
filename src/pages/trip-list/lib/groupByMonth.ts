import { startOf, type Trip } from '@/entities/trip/lib/trip';
import { formatMoment } from '@/shared/format/dates';
import type { Formats } from '@/shared/format/measures';

/** By the month where each trip began, in the order given. */
export function groupByMonth(
  trips: Trip[],
  formats: Formats
): { key: string; data: Trip[] }[] {
  const months = new Map<string, Trip[]>();
  for (const trip of trips) {
    const month = formatMoment(startOf(trip), 'month', formats);
    months.set(month, [...(months.get(month) ?? []), trip]);
  }
  return [...months].map(([key, data]) => ({ key, data }));
}
