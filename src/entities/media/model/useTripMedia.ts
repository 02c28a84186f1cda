import type { UseQueryResult } from '@tanstack/react-query';

import { useStored } from '@/shared/db/useStored';

import { MEDIA_TOPIC, type MediaItem } from '../lib/mediaItem';
import { readFirstPhoto, readTripMedia } from '../lib/mediaStore';

export function useTripMedia(tripId: number): UseQueryResult<MediaItem[]> {
  return useStored([MEDIA_TOPIC, 'of-trip', tripId], (reader) =>
    readTripMedia(reader, tripId)
  );
}

export function useFirstPhoto(tripId: number): MediaItem | null | undefined {
  return useStored([MEDIA_TOPIC, 'first-photo', tripId], (reader) =>
    readFirstPhoto(reader, tripId)
  ).data;
}
