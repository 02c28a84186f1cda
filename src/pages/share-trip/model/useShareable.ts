import { useQuery } from '@tanstack/react-query';

import type { MediaItem } from '@/entities/media/lib/mediaItem';
import { useFirstPhoto } from '@/entities/media/model/useTripMedia';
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
  photo: MediaItem | null;
  route: RoutePiece[];
  routeWithoutEnds: RoutePiece[];
}

export function useShareable(
  tripId: number
): Unread | ({ kind: 'ready' } & Shareable) {
  const db = useDatabase();
  const photo = useFirstPhoto(tripId) ?? null;
  const stored = useStored(
    [TRIPS_TOPIC, 'to-share', tripId],
    async (reader) => {
      const trip = await readTrip(reader, tripId);
      if (!trip) throw new Error('This trip was deleted.');
      return trip;
    }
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
    enabled: trip !== undefined,
  });
  if (!trip) return unreadOf(stored);
  return routes.data
    ? { kind: 'ready', trip, photo, ...routes.data }
    : unreadOf(routes);
}
