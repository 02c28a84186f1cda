import { titleOf } from '@/entities/trip/lib/tripTitle';
import { formatDistance, type Formats } from '@/shared/format/measures';
import { confirm } from '@/shared/ui/dialog';

import type { TripLoss } from '../lib/tripLosses';

/** Whether to go on with a save that shortens these trips, if any. */
export async function confirmLosses(
  losses: readonly TripLoss[],
  formats: Formats
): Promise<boolean> {
  if (losses.length === 0) return true;
  const lines = losses.map(({ trip, lostM }) => {
    const left = formatDistance(Math.max(0, trip.distanceM - lostM), formats);
    return `“${titleOf(trip)}” loses ${formatDistance(lostM, formats)}, which leaves ${left}.`;
  });
  return confirm({
    title:
      losses.length === 1
        ? 'Shorten this trip?'
        : `Shorten ${losses.length} trips?`,
    detail: [...lines, 'This cannot be undone.'].join('\n'),
    label: 'Save and shorten',
    dismissLabel: 'Keep editing',
  });
}
