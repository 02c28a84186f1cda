import { useQuery } from '@tanstack/react-query';

import type { MediaItem } from '@/entities/media/lib/mediaItem';
import { useTripMedia } from '@/entities/media/model/useTripMedia';
import { decodeRoute, type RoutePiece } from '@/entities/trip/lib/routePieces';
import { TRIPS_TOPIC, type Trip } from '@/entities/trip/lib/trip';
import { readTrip } from '@/entities/trip/lib/tripStore';
import { hideEnds } from '@/features/sharing/lib/hideEnds';
import { readHidingSecret } from '@/features/sharing/lib/hidingSecret';
import { deviceCrypto } from '@/shared/crypto/deviceCrypto';
import { useDatabase } from '@/shared/db/DatabaseContext';
import { useStored } from '@/shared/db/useStored';
import { unreadOf, type Unread } from '@/shared/ui/UnreadPage';

export interface Shareable {
  trip: Trip;
  photos: MediaItem[];
  route: RoutePiece[];
  routeWithoutEnds: RoutePiece[];
}

export function useShareable(
  tripId: number
): Unread | ({ kind: 'ready' } & Shareable) {
  const db = useDatabase();
  const media = useTripMedia(tripId);
  const stored = useStored([TRIPS_TOPIC, 'to-share', tripId], (reader) =>
    readTrip(reader, tripId)
  );
  const trip = stored.data;
  const routes = useQuery({
    queryKey: ['routes-to-share', trip?.routePolyline],
    async queryFn() {
      const route = decodeRoute(trip!.routePolyline);
      const secret = await readHidingSecret(db, deviceCrypto);
      return {
        route,
        routeWithoutEnds: await hideEnds(route, secret, deviceCrypto),
      };
    },
    enabled: Boolean(trip),
  });
  if (!trip) return unreadOf(stored);
  if (!media.data) return unreadOf(media);
  const photos = media.data.filter(({ kind }) => kind === 'photo');
  return routes.data
    ? { kind: 'ready', trip, photos, ...routes.data }
    : unreadOf(routes);
}
