import type { Trip } from '@/entities/trip/lib/trip';
import { useOpenTrip } from '@/entities/trip/model/useTrips';
import { unreadOf, type Unread } from '@/shared/ui/UnreadPage';

type ActiveTripState =
  Unread | { kind: 'open'; trip: Trip } | { kind: 'closed' };

export function useActiveTrip(): ActiveTripState {
  const query = useOpenTrip();
  if (query.data) return { kind: 'open', trip: query.data };
  if (query.data === undefined) return unreadOf(query);
  // Just after Start, the answer from before it is still at hand.
  return { kind: query.isFetching ? 'loading' : 'closed' };
}
