import { useNavigation } from '@react-navigation/native';
import { ImagePlus, Images, Plus, Sparkles } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTripMedia } from '@/entities/media/model/useTripMedia';
import { useFormats, useSettings } from '@/entities/settings/model/useSettings';
import type { Trip } from '@/entities/trip/lib/trip';
import { Button } from '@/shared/ui/Button';
import { LinkRow, RowGroup } from '@/shared/ui/Rows';
import { Skeleton } from '@/shared/ui/Skeleton';
import { ReadFailed } from '@/shared/ui/StateMessage';
import { Text } from '@/shared/ui/Text';
import { colors, iconPx } from '@/shared/ui/tokens';

import { countShots, shotLabel } from '../lib/mediaText';
import { MediaGrid } from './MediaGrid';
import { SuggestionsSheet } from './SuggestionsSheet';

// The card is one scroll view, which draws all that is in it.
const FIRST_TILES = 9;
const MORE_TILES = 30;

/** The trip card's section of photos and videos. */
export function TripMedia({ trip }: { trip: Trip }): ReactElement {
  const navigation = useNavigation();
  const formats = useFormats();
  const { suggestionsOn } = useSettings();
  const { data: items, isError, refetch } = useTripMedia(trip.id);
  const [tileCount, setTileCount] = useState(FIRST_TILES);
  const [suggesting, setSuggesting] = useState(false);
  const tripId = trip.id;
  const openPicker = () => navigation.navigate('MediaPicker', { tripId });

  return (
    <View className="gap-3">
      {isError ? (
        <ReadFailed what="the photos" onRetry={refetch} />
      ) : !items ? (
        <Skeleton blocks={['h-cover']} />
      ) : items.length === 0 ? (
        <NoMedia onAdd={openPicker} />
      ) : (
        <View className="gap-1">
          <View className="flex-row items-center justify-between gap-3">
            <Text role="heading" size="lead" bold className="flex-1">
              {countShots(items)}
            </Text>
            <Button
              kind="link"
              icon={Plus}
              label="Add media"
              onPress={openPicker}
            />
          </View>
          <MediaGrid
            items={items.slice(0, tileCount)}
            labelOf={(item) => shotLabel(item, trip, formats)}
            onOpen={({ id }) =>
              navigation.navigate('MediaViewer', { tripId, itemId: id })
            }
          />
          {items.length > tileCount && (
            <Button
              kind="quiet"
              label={`Show ${Math.min(MORE_TILES, items.length - tileCount)} more`}
              onPress={() => setTileCount(tileCount + MORE_TILES)}
            />
          )}
        </View>
      )}
      {suggestionsOn && (
        <RowGroup>
          <LinkRow
            icon={Sparkles}
            label="Suggested Memories"
            detail="Photos taken along this route"
            onPress={() => setSuggesting(true)}
          />
        </RowGroup>
      )}
      {suggestionsOn && suggesting && (
        <SuggestionsSheet trip={trip} onClosed={() => setSuggesting(false)} />
      )}
    </View>
  );
}

function NoMedia({ onAdd }: { onAdd(): void }): ReactElement {
  return (
    <View className="gap-4 rounded-card border border-line p-4">
      <View className="flex-row items-center gap-3">
        <View className="h-button w-button items-center justify-center rounded-full bg-accent-wash">
          <Images size={iconPx.tab} color={colors['accent-deep']} />
        </View>
        <View className="flex-1">
          <Text role="heading" size="lead" bold>
            No photos yet
          </Text>
          <Text size="label" tone="faint">
            Keep the photos and videos of this trip beside its route.
          </Text>
        </View>
      </View>
      <Button
        kind="outline"
        icon={ImagePlus}
        label="Add media"
        onPress={onAdd}
      />
    </View>
  );
}
