import { useNavigation } from '@react-navigation/native';
import { Plus, Route, SearchX } from 'lucide-react-native';
import {
  useCallback,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { SectionList, View } from 'react-native';

import { useFormats } from '@/entities/settings/model/useSettings';
import { useOpenTrip } from '@/entities/trip/model/useTrips';
import { OpenTripBar } from '@/entities/trip/ui/OpenTripBar';
import { BackupReminder } from '@/features/backup/ui/BackupReminder';
import { Button } from '@/shared/ui/Button';
import { Page } from '@/shared/ui/Page';
import { Skeleton } from '@/shared/ui/Skeleton';
import { ReadFailed, StateMessage } from '@/shared/ui/StateMessage';
import { spacingPx } from '@/shared/ui/tokens';
import { useBottomClearancePx } from '@/shared/ui/useBottomClearancePx';

import { groupByMonth } from '../lib/months';
import { useTripList } from '../model/useTripList';
import { MonthHeader } from './MonthHeader';
import { SearchField } from './SearchField';
import { TripListCard } from './TripListCard';

export function TripListPage(): ReactElement {
  const navigation = useNavigation();
  const formats = useFormats();
  const [query, setQuery] = useState('');
  const { trips, matches, hasFailed, retry, readMore } = useTripList(
    query,
    formats
  );
  const bottomPx = useBottomClearancePx();
  const months = useMemo(() => groupByMonth(trips ?? []), [trips]);
  const openCard = useCallback(
    (tripId: number) => navigation.navigate('TripCard', { tripId }),
    [navigation]
  );

  return (
    <Page
      title="Trips"
      action={
        <Button
          kind="link"
          icon={Plus}
          label="Make a trip"
          className="max-w-[60%]"
          onPress={() => navigation.navigate('MakeTrip')}
        />
      }
    >
      {(query !== '' || months.length > 0) && (
        <SearchField query={query} onChange={setQuery} />
      )}
      <TripInProgress />
      <SectionList
        // Each search starts at the top.
        key={matches?.map(({ id }) => id).join()}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        automaticallyAdjustKeyboardInsets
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
        onEndReached={readMore}
        ListHeaderComponent={matches ? null : <BackupReminder />}
        renderSectionHeader={({ section }) => (
          <MonthHeader
            firstTrip={section.data[0]}
            matches={matches}
            formats={formats}
          />
        )}
        renderItem={({ item }) => (
          <TripListCard trip={item} formats={formats} onOpen={openCard} />
        )}
        ListEmptyComponent={
          hasFailed ? null : !trips ? (
            <Skeleton blocks={['h-5 w-1/3', 'h-cover', 'h-cover']} />
          ) : matches ? (
            <StateMessage
              icon={SearchX}
              title="No trip found"
              detail="Try a word of its title, a place, a month or a year."
              action={{ label: 'Show all trips', onPress: () => setQuery('') }}
            />
          ) : (
            <NoTrips />
          )
        }
        ListFooterComponent={
          hasFailed ? <ReadFailed what="your trips" onRetry={retry} /> : null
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
