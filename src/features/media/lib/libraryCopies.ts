import type { MediaItem } from '@/entities/media/lib/mediaItem';
import type { LibraryAsset, PhotoLibrary } from '@/shared/photos/photoTypes';
import { HOUR_MS } from '@/shared/time/clock';

import { countShots } from './mediaText';

/** After a restore on another phone, an id can name a different photo, so the dates must agree too. */
function isSameShot(item: MediaItem, libraryTs: number | null): boolean {
  return libraryTs !== null && Math.abs(item.captureTs - libraryTs) < HOUR_MS;
}

export function addedTest(
  items: MediaItem[]
): (asset: LibraryAsset) => boolean {
  const byLibraryId = new Map(items.map((item) => [item.libraryId, item]));
  return ({ id, captureTs }) => {
    const item = byLibraryId.get(id);
    return item !== undefined && isSameShot(item, captureTs);
  };
}

/** What deleting these would lose for good, or null when the library has them all. */
export async function warnOfOnlyCopies(
  library: PhotoLibrary,
  items: MediaItem[]
): Promise<string | null> {
  if (items.length === 0) return null;
  const access = await library.access();
  const canLook = access === 'all' || access === 'limited';
  const missing: MediaItem[] = [];
  for (const item of items) {
    const { libraryId } = item;
    const libraryTs =
      libraryId && canLook ? await library.captureTsOf(libraryId) : null;
    if (!isSameShot(item, libraryTs)) missing.push(item);
  }
  if (missing.length === 0) return null;
  const isSure = access === 'all' || missing.every((item) => !item.libraryId);
  const [are, copies] =
    missing.length === 1 ? ['is', 'copy'] : ['are', 'copies'];
  return isSure
    ? `${countShots(missing)} ${are} not in your library, so this deletes the only ${copies}.`
    : `Fog Map cannot see ${countShots(missing)} in your library, so this may delete the only ${copies}.`;
}
