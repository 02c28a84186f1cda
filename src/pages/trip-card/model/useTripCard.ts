import type { UseQueryResult } from '@tanstack/react-query';

import { readNewGroundM2 } from '@/entities/fog/lib/storing/newGround';
import {
  TRIPS_TOPIC,
  type Trip,
  type TripPause,
} from '@/entities/trip/lib/trip';
import { readPauses, readTrip } from '@/entities/trip/lib/tripStore';
import { FOOTPRINTS_TOPIC } from '@/entities/footprint/lib/footprint';
import { useStored } from '@/shared/db/useStored';

export interface TripCard {
  trip: Trip;
  pauses: TripPause[];
}

export function useTripCard(tripId: number): UseQueryResult<TripCard | null> {
  return useStored([TRIPS_TOPIC, 'card', tripId], async (reader) => {
    const trip = await readTrip(reader, tripId);
    return trip && { trip, pauses: await readPauses(reader, tripId) };
  });
}

/** It changes with other footprints too, such as an import of an earlier walk. */
export function useNewGroundM2(tripId: number): number | undefined {
  return useStored([FOOTPRINTS_TOPIC, 'new-ground', tripId], (reader) =>
    readNewGroundM2(reader, tripId)
  ).data;
}
