import { ImageOff, Images, Lock } from 'lucide-react-native';
import type { ComponentType, ReactElement } from 'react';
import { FlatList, Linking, View, type FlatListProps } from 'react-native';

import { useFormats } from '@/entities/settings/model/useSettings';
import type { Trip } from '@/entities/trip/lib/trip';
import type { LibraryAsset } from '@/shared/photos/photoTypes';
import { Notice } from '@/shared/ui/Notice';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Skeleton } from '@/shared/ui/Skeleton';
import { ReadFailed, StateMessage } from '@/shared/ui/StateMessage';

import { shotLabel } from '../lib/mediaText';
import type { Choice } from '../model/useChoice';
import type { LibrarySearch } from '../model/useLibrarySearch';
import { useMediaKit } from '../model/useMediaKit';
import { ChoiceTile } from './ChoiceTile';

interface Props {
  trip: Trip;
  search: LibrarySearch;
  choice: Choice;
  nothingFound: { title: string; detail: string };
  /** A bottom sheet has a list of its own. */
  List?: ComponentType<FlatListProps<LibraryAsset>>;
}

/** What a search of the library found, to tick, or why there is nothing. */
export function ChoiceList({
  trip,
  search,
  choice,
  nothingFound,
  List = FlatList,
}: Props): ReactElement {
  const formats = useFormats();
  const { limitedWording } = useMediaKit().library;
  const { found, chooseMore } = search;
  const assets = found.data?.assets ?? [];
  return (
    <List
      data={assets}
      keyExtractor={({ id }) => id}
      numColumns={3}
      windowSize={5}
      contentContainerStyle={{ flexGrow: 1 }}
      ListHeaderComponent={
        found.data?.access === 'limited' ? (
          <View className="px-4 pb-4 pt-1">
            <Notice
              icon={Images}
              text={limitedWording.text}
              action={{
                label: limitedWording.action,
                onPress: () => chooseMore.run(),
              }}
            />
          </View>
        ) : null
      }
      ListEmptyComponent={<NoAssets search={search} {...nothingFound} />}
      renderItem={({ item }) => (
        <ChoiceTile
          asset={item}
          label={shotLabel(item, trip, formats)}
          state={choice.stateOf(item)}
          locked={choice.adding !== null}
          onToggle={choice.toggle}
        />
      )}
    />
  );
}

function NoAssets({
  search: { found, progress, requestAccess, chooseMore },
  ...nothingFound
}: Pick<Props, 'search'> & Props['nothingFound']): ReactElement {
  if (found.isFetching || chooseMore.busy) {
    return (
      <View className="gap-3 px-4">
        {progress !== null && (
          <ProgressBar label="Looking along the route" share={progress} />
        )}
        <Skeleton blocks={['h-cover', 'h-emblem']} />
      </View>
    );
  }
  if (found.isError)
    return <ReadFailed what="your library" onRetry={found.refetch} />;
  switch (found.data?.access) {
    case 'unasked':
      return (
        <StateMessage
          icon={Images}
          title="Find this trip’s photos"
          detail="Fog Map looks at your library on this phone, and copies only what you tick."
          action={{ label: 'Allow access to photos', onPress: requestAccess }}
        />
      );
    case 'refused':
      return (
        <StateMessage
          icon={Lock}
          title="Photo access is off"
          detail="Allow access to photos and videos in Settings, then come back."
          action={{
            label: 'Open Settings',
            onPress: () => Linking.openSettings(),
          }}
        />
      );
    default:
      return <StateMessage icon={ImageOff} {...nothingFound} />;
  }
}
