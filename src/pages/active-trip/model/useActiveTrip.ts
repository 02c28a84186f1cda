import type { Trip } from '@/entities/trip/lib/trip';
import { useOpenTrip } from '@/entities/trip/model/useTrips';
import { unreadOf, type Unread } from '@/shared/ui/UnreadPage';

type ActiveTripState =
  Unread | { kind: 'open'; trip: Trip } | { kind: 'closed' };

export function useActiveTrip(): ActiveTripState {
  const query = useOpenTrip();
  if (query.data) return { kind: 'open', trip: query.data };
  // Just after Start, the answer from before it is still at hand.
  return query.data === null && !query.isFetching
    ? { kind: 'closed' }
    : unreadOf(query);
}
