import { memo, useMemo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { FirstPhoto } from '@/entities/media/ui/FirstPhoto';
import { useTripPlaces } from '@/entities/region/model/useTripPlaces';
import { decodeRoute } from '@/entities/trip/lib/routePieces';
import type { Trip } from '@/entities/trip/lib/trip';
import { describeTrip } from '@/entities/trip/lib/tripText';
import { RouteCover } from '@/entities/trip/ui/RouteCover';
import type { Formats } from '@/shared/format/measures';
import { Text } from '@/shared/ui/Text';
import { useIsCramped } from '@/shared/ui/useIsCramped';

interface Props {
  trip: Trip;
  formats: Formats;
  onOpen(tripId: number): void;
}

export const TripListCard = memo(function TripListCard({
  trip,
  formats,
  onOpen,
}: Props): ReactElement {
  const pieces = useMemo(
    () => decodeRoute(trip.routePolyline),
    [trip.routePolyline]
  );
  const text = describeTrip(trip, formats);
  const places = useTripPlaces(trip.id);
  const isCramped = useIsCramped();
  return (
    <Pressable
      role="button"
      testID="trip-list-card"
      onPress={() => onOpen(trip.id)}
      className="mb-4 overflow-hidden rounded-card border border-line bg-page active:opacity-80"
    >
      <View className="h-cover flex-row">
        <View className="flex-1">
          <RouteCover pieces={pieces} />
        </View>
        <FirstPhoto tripId={trip.id} />
      </View>
      <View className="gap-1 px-4 py-3">
        <Text size="heading" bold numberOfLines={2}>
          {text.title}
        </Text>
        {places !== '' && (
          <Text size="label" tone="faint" numberOfLines={isCramped ? 3 : 1}>
            {/* The line keeps its height while the places are read. */}
            {places ?? '\u00a0'}
          </Text>
        )}
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 gap-y-1">
          <Text size="label" tone="faint">
            {text.dates}
          </Text>
          <Text
            size="body"
            tone="soft"
            figure
          >{`${text.distance} · ${text.duration}`}</Text>
        </View>
      </View>
    </Pressable>
  );
});
