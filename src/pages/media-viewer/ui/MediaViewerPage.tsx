import { Share, Trash2 } from 'lucide-react-native';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { MediaItem } from '@/entities/media/lib/mediaItem';
import { useTripMedia } from '@/entities/media/model/useTripMedia';
import { useFormats } from '@/entities/settings/model/useSettings';
import type { Trip } from '@/entities/trip/lib/trip';
import { shotLabel, whenTaken } from '@/features/media/lib/mediaText';
import { useOriginal } from '@/features/media/model/useOriginal';
import { useRemoveItem } from '@/features/media/model/useRemoval';
import { useShare } from '@/features/media/model/useShare';
import { TripGate } from '@/features/media/ui/TripGate';
import type { PageProps } from '@/shared/navigation/routes';
import { Button } from '@/shared/ui/Button';
import { Page } from '@/shared/ui/Page';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Text } from '@/shared/ui/Text';
import { unreadOf, UnreadPage } from '@/shared/ui/UnreadPage';

import { Pager } from './Pager';
import { Stage } from './Stage';

export function MediaViewerPage({
  route,
  navigation,
}: PageProps<'MediaViewer'>): ReactElement {
  const { tripId, itemId } = route.params;
  const media = useTripMedia(tripId);
  const items = media.data;
  const isEmpty = items?.length === 0;
  useEffect(() => {
    if (isEmpty) navigation.goBack();
  }, [isEmpty, navigation]);

  if (items && !isEmpty) {
    return (
      <TripGate tripId={tripId}>
        {(trip) => <Viewer trip={trip} items={items} firstId={itemId} />}
      </TripGate>
    );
  }
  return <UnreadPage state={unreadOf(media)} what="photos" />;
}

function Viewer({
  trip,
  items,
  firstId,
}: {
  trip: Trip;
  items: MediaItem[];
  firstId: number;
}): ReactElement {
  const formats = useFormats();
  const [place, setPlace] = useState({ id: firstId, index: 0 });
  // By id, since an add may still be going on. After a removal, its neighbour takes its place.
  const foundAt = items.findIndex(({ id }) => id === place.id);
  const index = foundAt < 0 ? Math.min(place.index, items.length - 1) : foundAt;
  const item = items[index];
  if (place.id !== item.id || place.index !== index)
    setPlace({ id: item.id, index });

  const original = useOriginal(item);
  const share = useShare(item);
  const remove = useRemoveItem(item);

  return (
    <Page
      title={whenTaken(item, trip, formats)}
      back
      footer={
        <>
          {share.busy && item.kind === 'video' && (
            <ProgressBar label="Removing the location" share={share.progress} />
          )}
          <Text size="caption" tone="faint" className="text-center">
            Shared copies have their location removed.
          </Text>
          <View className="flex-row gap-3">
            <Button
              className="flex-1"
              kind="outline"
              icon={Trash2}
              label="Remove"
              busy={remove.busy}
              onPress={remove.run}
            />
            <Button
              className="flex-1"
              icon={Share}
              label="Share"
              busy={share.busy}
              disabled={original.status !== 'ready'}
              onPress={() =>
                original.status === 'ready' && share.run(original.path)
              }
            />
          </View>
        </>
      }
    >
      <Pager
        items={items}
        index={index}
        onTurn={(to) => setPlace({ id: items[to].id, index: to })}
        renderPage={(shown, zoom) => (
          <Stage
            zoom={zoom}
            item={shown}
            label={shotLabel(shown, trip, formats)}
            original={shown === item ? original : null}
          />
        )}
      />
    </Page>
  );
}
