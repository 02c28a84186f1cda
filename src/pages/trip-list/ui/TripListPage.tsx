import { useNavigation } from '@react-navigation/native';
import { Route } from 'lucide-react-native';
import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { SectionList, View } from 'react-native';

import { useFormats } from '@/entities/settings/model/useSettings';
import { useFinishedTrips, useOpenTrip } from '@/entities/trip/model/useTrips';
import { OpenTripBar } from '@/entities/trip/ui/OpenTripBar';
import { Page } from '@/shared/ui/Page';
import { Skeleton } from '@/shared/ui/Skeleton';
import { ReadFailed, StateMessage } from '@/shared/ui/StateMessage';
import { Text } from '@/shared/ui/Text';
import { spacingPx } from '@/shared/ui/tokens';
import { useBottomClearancePx } from '@/shared/ui/useBottomClearancePx';

import { groupByMonth } from '../lib/groupByMonth';
import { TripListCard } from './TripListCard';

export function TripListPage(): ReactElement {
  const navigation = useNavigation();
  const formats = useFormats();
  const trips = useFinishedTrips();
  const bottomPx = useBottomClearancePx();
  const months = useMemo(
    () => groupByMonth(trips.data ?? [], formats),
    [trips.data, formats]
  );
  const openCard = useCallback(
    (tripId: number) => navigation.navigate('TripCard', { tripId }),
    [navigation]
  );

  return (
    <Page title="Trips">
      <TripInProgress />
      <SectionList
        sections={months}
        keyExtractor={({ id }) => String(id)}
        initialNumToRender={5}
        windowSize={5}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={{
          flexGrow: 1,
          paddingHorizontal: spacingPx[4],
          paddingBottom: bottomPx,
        }}
        onEndReached={() =>
          trips.hasNextPage && !trips.isFetching && trips.fetchNextPage()
        }
        renderSectionHeader={({ section }) => (
          <Text
            role="heading"
            size="lead"
            tone="soft"
            bold
            className="pb-3 pt-2"
          >
            {section.key}
          </Text>
        )}
        renderItem={({ item }) => (
          <TripListCard trip={item} formats={formats} onOpen={openCard} />
        )}
        ListEmptyComponent={
          trips.isSuccess ? (
            <NoTrips />
          ) : trips.isPending ? (
            <Skeleton blocks={['h-5 w-1/3', 'h-cover', 'h-cover']} />
          ) : null
        }
        ListFooterComponent={
          trips.isError ? (
            <ReadFailed what="your trips" onRetry={trips.refetch} />
          ) : null
        }
      />
    </Page>
  );
}

function TripInProgress(): ReactNode {
  const navigation = useNavigation();
  const formats = useFormats();
  const { data: trip } = useOpenTrip();
  return (
    trip && (
      <View className="px-4 py-2">
        <OpenTripBar
          trip={trip}
          formats={formats}
          onPress={() => navigation.navigate('ActiveTrip')}
        />
      </View>
    )
  );
}

function NoTrips(): ReactElement {
  const navigation = useNavigation();
  return useOpenTrip().data ? (
    <StateMessage
      icon={Route}
      title="Your first trip is under way"
      detail="Finish it, and its card appears here."
    />
  ) : (
    <StateMessage
      icon={Route}
      title="No trips yet. Tap Start Trip on the map."
      detail="Each trip becomes a card with its route, duration and distance."
      action={{
        label: 'Go to the map',
        onPress: () => navigation.navigate('Tabs', { screen: 'Map' }),
      }}
    />
  );
}
