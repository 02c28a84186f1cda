import { MapPinOff } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { TRIPS_TOPIC, type Trip } from '@/entities/trip/lib/trip';
import { readTrip } from '@/entities/trip/lib/tripStore';
import { useStored } from '@/shared/db/useStored';
import { Page, PageBody } from '@/shared/ui/Page';
import { Skeleton } from '@/shared/ui/Skeleton';
import { ReadFailed, StateMessage } from '@/shared/ui/StateMessage';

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
  return (
    <Page title="" back>
      <PageBody>
        {read.isPending && <Skeleton blocks={['h-cover']} />}
        {read.isError && <ReadFailed what="the trip" onRetry={read.refetch} />}
        {read.isSuccess && (
          <StateMessage
            icon={MapPinOff}
            title="This trip was deleted"
            detail="Its photos and videos went with it."
          />
        )}
      </PageBody>
    </Page>
  );
}
