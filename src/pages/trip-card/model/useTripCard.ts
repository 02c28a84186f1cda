import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { canContinue } from '@/entities/footprint/lib/moving/tripReopening';
import { addTimeline } from '@/entities/footprint/lib/summaries/missingTimelines';
import { useTripMedia } from '@/entities/media/model/useTripMedia';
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
import type { Spot } from '@/entities/trip/ui/SpotMarks';
import { useDatabase } from '@/shared/db/DatabaseContext';
import { useStored } from '@/shared/db/useStored';
import { tell } from '@/shared/ui/dialog';
import { unreadOf, type Unread } from '@/shared/ui/UnreadPage';
import { explainError } from '@/shared/ui/useAction';

export interface TripCard {
  trip: Trip;
  pauses: TripPause[];
  timeline: Timeline | null;
  /** Read with the card, since a menu that opens at once must have it. */
  isContinuable: boolean;
}

type CardState = Unread | { kind: 'ready'; card: TripCard };

export function useTripCard(tripId: number): CardState {
  const query = useStored([TRIPS_TOPIC, 'card', tripId], async (reader) => {
    const trip = await readTrip(reader, tripId);
    return (
      trip && {
        trip,
        pauses: await readPauses(reader, tripId),
        timeline: await readTimeline(reader, tripId),
        isContinuable: await canContinue(reader, tripId),
      }
    );
  });
  return query.data ? { kind: 'ready', card: query.data } : unreadOf(query);
}

/** It changes with other footprints too, such as an import of an earlier walk. */
export function useNewGroundM2(tripId: number): number | undefined {
  return useStored([FOOTPRINTS_TOPIC, 'new-ground', tripId], (reader) =>
    readNewGroundM2(reader, tripId)
  ).data;
}

/** A trip from before there were timelines gets its own now, if it has not had its turn yet. */
export function useTimeline({ trip, timeline }: TripCard): Timeline | null {
  const db = useDatabase();
  const added = useQuery({
    queryKey: [TRIPS_TOPIC, 'added-timeline', trip.id],
    queryFn: () =>
      addTimeline(db, trip.id).catch((error) => {
        void tell('Could not find the trip’s stops', explainError(error));
        return null;
      }),
    enabled: timeline === null,
  });
  return timeline ?? added.data ?? null;
}

export function usePhotoSpots(tripId: number): Spot[] {
  const { data: items } = useTripMedia(tripId);
  return useMemo(
    () =>
      (items ?? []).flatMap(({ id, lat, lon }) =>
        lat === null || lon === null ? [] : [{ id, lat, lon }]
      ),
    [items]
  );
}
