import type { ReactElement } from 'react';

import { useFormats } from '@/entities/settings/model/useSettings';
import type { Trip } from '@/entities/trip/lib/trip';
import { describeTrip } from '@/entities/trip/lib/tripText';
import { useChoice } from '@/features/media/model/useChoice';
import { useLibrarySearch } from '@/features/media/model/useLibrarySearch';
import { AddButton } from '@/features/media/ui/AddButton';
import { ChoiceList } from '@/features/media/ui/ChoiceList';
import { TripGate } from '@/features/media/ui/TripGate';
import type { PageProps } from '@/shared/navigation/routes';
import { Page } from '@/shared/ui/Page';
import { Text } from '@/shared/ui/Text';

export function MediaPickerPage({
  route,
  navigation,
}: PageProps<'MediaPicker'>): ReactElement {
  // Adding carries on if the user leaves, and must not then close another screen.
  const close = () => navigation.isFocused() && navigation.goBack();
  return (
    <TripGate tripId={route.params.tripId}>
      {(trip) => <Picker trip={trip} onDone={close} />}
    </TripGate>
  );
}

function Picker({
  trip,
  onDone,
}: {
  trip: Trip;
  onDone(): void;
}): ReactElement {
  const { dates } = describeTrip(trip, useFormats());
  const search = useLibrarySearch(trip, 'days');
  const choice = useChoice(trip.id, search.found.data?.assets, onDone);
  return (
    <Page
      title="Add media"
      back
      footer={!search.needsAccess && <AddButton choice={choice} />}
    >
      <Text tone="faint" className="px-4 pb-3">
        {`Photos and videos from ${dates}`}
      </Text>
      <ChoiceList
        trip={trip}
        search={search}
        choice={choice}
        nothingFound={{
          title: 'Nothing from the trip’s dates',
          detail: 'Photos and videos taken on other days are left out.',
        }}
      />
    </Page>
  );
}
