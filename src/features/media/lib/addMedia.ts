import { readRouteEnd } from '@/entities/footprint/lib/reading/pointReader';
import {
  holdingMediaFiles,
  newMediaPath,
} from '@/entities/media/lib/mediaFiles';
import { insertMediaItem } from '@/entities/media/lib/mediaStore';
import type { Trip } from '@/entities/trip/lib/trip';
import { extensionOf } from '@/shared/files/fileStore';
import { hashFile } from '@/shared/files/hashFile';
import type { LatLon } from '@/shared/geo/sphere';
import type {
  Capture,
  LibraryAsset,
  Original,
  Shot,
} from '@/shared/photos/photoTypes';
import { redrawnExtension } from '@/shared/photos/redrawnExtension';

import type { MediaKit } from './mediaKit';

const USUAL_EXTENSIONS = { photo: 'jpg', video: 'mp4' };

/**
 * Copies a library's original, or moves the file at a path. The row comes last, so an item is
 * either whole or absent. False when the trip has the same bytes already.
 */
function addOriginal(
  { db, files, pictures, createSha256 }: MediaKit,
  tripId: number,
  source: Original | { path: string },
  facts: Shot & { place: LatLon | null; libraryId: string | null }
): Promise<boolean> {
  const { kind, captureTs, durationMs, place, libraryId } = facts;
  const extension =
    'path' in source ? extensionOf(source.path) : source.extension;
  const localUri = newMediaPath(extension || USUAL_EXTENSIONS[kind]);
  const thumbUri = newMediaPath(redrawnExtension(localUri));
  const path = 'path' in source ? source.path : localUri;
  return holdingMediaFiles(async () => {
    let isAdded = false;
    let isMoved = false;
    try {
      if ('copyTo' in source) await source.copyTo(path);
      await pictures.writeThumbnail(path, kind, thumbUri);
      const hashed = await hashFile(files, path, createSha256());
      isAdded = await db.write(async (tx) => {
        const isNew = await insertMediaItem(tx, {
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
        });
        // Just before the commit, since a shot that has left its folder is not found after a kill.
        if (isNew && path !== localUri) {
          await files.move(path, localUri);
          isMoved = true;
        }
        return isNew;
      });
      return isAdded;
    } finally {
      if (!isAdded) {
        if (isMoved) await files.move(localUri, path);
        // What cannot be removed now goes with the next sweep.
        await Promise.allSettled([localUri, thumbUri].map(files.remove));
      }
    }
  });
}

export interface AddOutcome {
  failures: { asset: LibraryAsset; error: unknown }[];
  /** Those whose bytes the trip had already. */
  duplicates: LibraryAsset[];
}

/** One item's failure does not stop the rest. */
export async function addFromLibrary(
  kit: MediaKit,
  tripId: number,
  assets: LibraryAsset[],
  onProgress: (doneCount: number) => void
): Promise<AddOutcome> {
  const { library } = kit;
  const outcome: AddOutcome = { failures: [], duplicates: [] };
  for (const [index, asset] of assets.entries()) {
    onProgress(index);
    try {
      const original = await library.open(asset.id);
      const isNew = await addOriginal(kit, tripId, original, {
        ...asset,
        libraryId: asset.id,
        // The original keeps its own location, so an unreadable one loses nothing.
        place: await library.placeOf(asset.id).catch(() => null),
      });
      if (!isNew) outcome.duplicates.push(asset);
    } catch (error) {
      outcome.failures.push({ asset, error });
    }
  }
  return outcome;
}

export type CaptureOutcome =
  | { keptIn: 'both' }
  | { keptIn: 'trip' | 'library' | 'neither'; error: unknown };

/** Each of its two homes is tried whatever the other does. The library gets a copy, and the trip the file itself. */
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
