import { readRouteEnd } from '@/entities/footprint/lib/reading/pointReader';
import {
  holdingMediaFiles,
  newMediaPath,
} from '@/entities/media/lib/mediaFiles';
import { insertMediaItem } from '@/entities/media/lib/mediaStore';
import type { Trip } from '@/entities/trip/lib/trip';
import { hashFile } from '@/shared/files/hashFile';
import type { LatLon } from '@/shared/geo/sphere';
import type {
  Capture,
  LibraryAsset,
  Original,
  Shot,
} from '@/shared/photos/photoTypes';

import type { MediaKit } from './mediaKit';

const USUAL_EXTENSIONS = { photo: 'jpg', video: 'mp4' };

/** The row comes last, so an item is either whole or absent. */
function addOriginal(
  { db, files, pictures, createSha256 }: MediaKit,
  tripId: number,
  original: Original,
  facts: Shot & { place: LatLon | null; libraryId: string | null }
): Promise<void> {
  const { kind, captureTs, durationMs, place, libraryId } = facts;
  const localUri = newMediaPath(original.extension || USUAL_EXTENSIONS[kind]);
  const thumbUri = newMediaPath('jpg');
  return holdingMediaFiles(async () => {
    let isAdded = false;
    try {
      await original.copyTo(localUri);
      await pictures.writeThumbnail(localUri, kind, thumbUri);
      const hashed = await hashFile(files, localUri, createSha256());
      isAdded = await db.write((tx) =>
        insertMediaItem(tx, {
          tripId,
          kind,
          localUri,
          thumbUri,
          captureTs,
          durationMs,
          libraryId,
          lat: place?.lat ?? null,
          lon: place?.lon ?? null,
          sizeBytes: hashed.sizeBytes,
          sha256: hashed.hex,
        })
      );
    } finally {
      // What cannot be removed now goes with the next sweep.
      if (!isAdded)
        await Promise.allSettled([localUri, thumbUri].map(files.remove));
    }
  });
}

export interface AddFailure {
  asset: LibraryAsset;
  error: unknown;
}

/** One item's failure does not stop the rest. */
export async function addFromLibrary(
  kit: MediaKit,
  tripId: number,
  assets: LibraryAsset[],
  onProgress: (doneCount: number) => void
): Promise<AddFailure[]> {
  const { library } = kit;
  const failures: AddFailure[] = [];
  for (const [index, asset] of assets.entries()) {
    onProgress(index);
    try {
      await addOriginal(kit, tripId, await library.open(asset.id), {
        ...asset,
        libraryId: asset.id,
        // The original keeps its own location, so an unreadable one loses nothing.
        place: await library.placeOf(asset.id).catch(() => null),
      });
    } catch (error) {
      failures.push({ asset, error });
    }
  }
  return failures;
}

export type CaptureOutcome =
  | { keptIn: 'both' }
  | { keptIn: 'trip' | 'library' | 'neither'; error: unknown };

/** Each of its two homes is tried whatever the other does. */
export async function keepCapture(
  kit: MediaKit,
  trip: Pick<Trip, 'id' | 'state'> | null,
  capture: Capture
): Promise<CaptureOutcome> {
  const [saved] = await Promise.allSettled([capture.saveToLibrary()]);
  const libraryId = saved.status === 'fulfilled' ? saved.value : null;
  try {
    if (!trip) throw new Error('The trip has ended.');
    const points =
      trip.state === 'recording'
        ? await kit.db.read((reader) => readRouteEnd(reader, trip.id))
        : [];
    // Newest first. The trip may have moved on since a recovered shot.
    const endTs = capture.captureTs + (capture.durationMs ?? 0);
    const place = points.find(({ ts }) => ts <= endTs) ?? null;
    await addOriginal(kit, trip.id, capture, { ...capture, libraryId, place });
  } catch (error) {
    return { keptIn: libraryId ? 'library' : 'neither', error };
  }
  return saved.status === 'fulfilled'
    ? { keptIn: 'both' }
    : { keptIn: 'trip', error: saved.reason };
}
