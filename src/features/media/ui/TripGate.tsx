import type { ReactElement } from 'react';

import { TRIPS_TOPIC, type Trip } from '@/entities/trip/lib/trip';
import { readTrip } from '@/entities/trip/lib/tripStore';
import { useStored } from '@/shared/db/useStored';
import { unreadOf, UnreadPage } from '@/shared/ui/UnreadPage';

/** Stands in for a media screen until its trip is read. */
export function TripGate({
  tripId,
  children,
}: {
  tripId: number;
  children(trip: Trip): ReactElement;
}): ReactElement {
  const read = useStored([TRIPS_TOPIC, 'alone', tripId], (reader) =>
    readTrip(reader, tripId)
  );
  if (read.data) return children(read.data);
  return <UnreadPage state={unreadOf(read)} what="trip" />;
}
