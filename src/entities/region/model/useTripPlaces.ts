import { useStored } from '@/shared/db/useStored';

import { REGIONS_TOPIC } from '../lib/region';
import { describePlaces } from '../lib/regionText';
import { readTripPlaces } from '../lib/visitStore';

/** A short line of where a trip went. It is empty until its regions are known. */
export function useTripPlaces(tripId: number): string | undefined {
  return useStored([REGIONS_TOPIC, 'trip', tripId], async (reader) =>
    describePlaces(await readTripPlaces(reader, tripId))
  ).data;
}
