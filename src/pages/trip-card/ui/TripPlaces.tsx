import type { ReactNode } from 'react';

import { REGIONS_TOPIC } from '@/entities/region/lib/region';
import { describePlaces } from '@/entities/region/lib/regionText';
import { readTripPlaces } from '@/entities/region/lib/visitStore';
import { useStored } from '@/shared/db/useStored';
import { Text } from '@/shared/ui/Text';

export function TripPlaces({ tripId }: { tripId: number }): ReactNode {
  const { data: text } = useStored(
    [REGIONS_TOPIC, 'trip', tripId],
    async (reader) => describePlaces(await readTripPlaces(reader, tripId))
  );
  return text ? <Text tone="faint">{text}</Text> : null;
}
