import type { Timeline } from '@/entities/trip/lib/timeline';
import { readTimeline } from '@/entities/trip/lib/timelineStore';
import { readNewGroundM2 } from '@/entities/fog/lib/storing/newGround';
import {
  TRIPS_TOPIC,
  type Trip,
  type TripPause,
} from '@/entities/trip/lib/trip';
import { readPauses, readTrip } from '@/entities/trip/lib/tripStore';
import { FOOTPRINTS_TOPIC } from '@/entities/footprint/lib/footprint';
import { useStored } from '@/shared/db/useStored';
import { unreadOf, type Unread } from '@/shared/ui/UnreadPage';

export interface TripCard {
  trip: Trip;
  pauses: TripPause[];
  timeline: Timeline | null;
}

type CardState =
  Unread | { kind: 'deleted' } | { kind: 'ready'; card: TripCard };

export function useTripCard(tripId: number): CardState {
  const query = useStored([TRIPS_TOPIC, 'card', tripId], async (reader) => {
    const trip = await readTrip(reader, tripId);
    return (
      trip && {
        trip,
        pauses: await readPauses(reader, tripId),
        timeline: await readTimeline(reader, tripId),
      }
    );
  });
  if (query.data === undefined) return unreadOf(query);
  return query.data ? { kind: 'ready', card: query.data } : { kind: 'deleted' };
}

/** It changes with other footprints too, such as an import of an earlier walk. */
export function useNewGroundM2(tripId: number): number | undefined {
  return useStored([FOOTPRINTS_TOPIC, 'new-ground', tripId], (reader) =>
    readNewGroundM2(reader, tripId)
  ).data;
}
