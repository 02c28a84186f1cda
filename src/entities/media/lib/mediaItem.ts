import type { MediaKind } from '@/shared/photos/photoTypes';

export const MEDIA_TOPIC = 'media';

export interface MediaItem {
  id: number;
  tripId: number;
  kind: MediaKind;
  /** The original's path in the file store. No file is there while it is offloaded. */
  localUri: string;
  /** The path of a JPEG of at most 1024 px. */
  thumbUri: string;
  captureTs: number;
  lat: number | null;
  lon: number | null;
  offloaded: 0 | 1;
  remoteKey: string | null;
  sizeBytes: number;
  /** Of the original, in lower-case hex. */
  sha256: string | null;
  /** The same item in the phone's library, if it was ever there. */
  libraryId: string | null;
  durationMs: number | null;
}
