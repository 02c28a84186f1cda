import type { MediaItem } from '@/entities/media/lib/mediaItem';
import type { FileStore } from '@/shared/files/fileStore';
import { createPace } from '@/shared/time/pace';

import type { IsOnDrive } from './originals';

/** What a journal names that a backup of it cannot give back. */
export interface MissingMedia {
  /** Originals and thumbnails that should be on the phone. */
  fileCount: number;
  /** Originals that should be on the drive. */
  offloadedCount: number;
  /** The trips that they belong to. */
  tripIds: number[];
}

export const countOf = ({ fileCount, offloadedCount }: MissingMedia): number =>
  fileCount + offloadedCount;

export function pathsOnPhone(item: MediaItem): string[] {
  return item.offloaded ? [item.thumbUri] : [item.thumbUri, item.localUri];
}

export async function findMissingMedia(
  files: FileStore,
  items: MediaItem[],
  isOnDrive: IsOnDrive
): Promise<MissingMedia> {
  const missing: MissingMedia = {
    fileCount: 0,
    offloadedCount: 0,
    tripIds: [],
  };
  const pace = createPace();
  for (const item of items) {
    await pace();
    const earlierCount = countOf(missing);
    if (item.offloaded && !isOnDrive(item)) missing.offloadedCount++;
    for (const path of pathsOnPhone(item))
      if ((await files.sizeBytes(path)) === null) missing.fileCount++;
    if (countOf(missing) > earlierCount) missing.tripIds.push(item.tripId);
  }
  return { ...missing, tripIds: [...new Set(missing.tripIds)] };
}
