import { uniqueName } from '@/entities/media/lib/mediaFiles';
import { CACHE_FOLDER, extensionOf } from '@/shared/files/fileStore';
import { writeCleanVideo } from '@/shared/mp4/cleanVideo';
import type { MediaKind } from '@/shared/photos/photoTypes';
import { redrawnExtension } from '@/shared/photos/redrawnExtension';

import type { MediaKit } from './mediaKit';

type Sharer = Pick<MediaKit, 'files' | 'pictures' | 'shareSheet'>;

async function copyVideo(
  { files }: Sharer,
  path: string,
  toPath: string,
  onProgress: (share: number) => void
): Promise<void> {
  const sizeBytes = (await files.sizeBytes(path)) ?? 0;
  const writer = await files.create(toPath);
  try {
    await writeCleanVideo(
      { sizeBytes, read: (offset, length) => files.read(path, offset, length) },
      writer,
      onProgress
    );
  } finally {
    await writer.close();
  }
}

/** Hands over a temporary copy with no location, or nothing. To stop it, throw from `onProgress`. */
export async function shareWithoutLocation(
  kit: Sharer,
  kind: MediaKind,
  originalPath: string,
  onProgress: (share: number) => void
): Promise<void> {
  const { files, pictures, shareSheet } = kit;
  if ((await files.sizeBytes(originalPath)) === null)
    throw new Error('The original is missing from this phone.');
  const folder = `${CACHE_FOLDER}/${uniqueName()}`;
  // The original's name could tell of a place too.
  const path =
    kind === 'video'
      ? `${folder}/video.${extensionOf(originalPath)}`
      : `${folder}/photo.${redrawnExtension(originalPath)}`;
  // What cannot be removed now goes at the next launch.
  const clearUp = () => files.remove(folder).catch(() => undefined);
  try {
    if (kind === 'video') await copyVideo(kit, originalPath, path, onProgress);
    else await pictures.writeBareCopy(originalPath, path);
    onProgress(1);
    await shareSheet.share(path);
  } catch (error) {
    await clearUp();
    throw error;
  }
  setTimeout(clearUp, shareSheet.lingerMs);
}
