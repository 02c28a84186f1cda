import type { MediaItem } from '@/entities/media/lib/mediaItem';
import { endsOf, type RoutePiece } from '@/entities/trip/lib/routePieces';
import { endOf, type TripSpan } from '@/entities/trip/lib/trip';
import { haversineM } from '@/shared/geo/sphere';
import { MINUTE_MS } from '@/shared/time/clock';

import { HIDDEN_M } from './hideEnds';

/** About the time to walk out of what is hidden. */
const HIDDEN_MS = 3 * MINUTE_MS;

/** Such a photo may show the door. One with no place is judged by its time. */
export function isPhotoNearEnds(
  { lat, lon, captureTs }: Pick<MediaItem, 'lat' | 'lon' | 'captureTs'>,
  trip: TripSpan,
  route: RoutePiece[]
): boolean {
  const { start, end } = endsOf(route);
  if (!start || !end) return false;
  if (lat === null || lon === null)
    return (
      captureTs < trip.startTs + HIDDEN_MS ||
      captureTs > endOf(trip).ts - HIDDEN_MS
    );
  return [start, end].some(
    (at) => haversineM({ lon: at[0], lat: at[1] }, { lat, lon }) < HIDDEN_M
  );
}
