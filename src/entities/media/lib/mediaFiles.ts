import type { Database } from '@/shared/db/database';
import type { FileStore } from '@/shared/files/fileStore';

export const MEDIA_FOLDER = 'media';

const holds = new Set<Promise<unknown>>();
/** For each file on show, when it no longer is. */
const shownUntil = new Map<string, Promise<void>>();

/** A name that is never used again, so a stale path cannot reach another item's file. */
export function uniqueName(): string {
  const randomPart = () => Math.random().toString(36).slice(2, 10);
  return randomPart() + randomPart() + randomPart();
}

export function newMediaPath(extension: string): string {
  return `${MEDIA_FOLDER}/${uniqueName()}.${extension}`;
}

/**
 * Wraps work that writes files under `media/` before their rows, or reads files whose
 * rows may go. Sweeps wait for it, so it must not wait for a sweep.
 */
export function holdingMediaFiles<T>(work: () => Promise<T>): Promise<T> {
  const held = Promise.resolve()
    .then(work)
    .finally(() => holds.delete(held));
  holds.add(held);
  return held;
}

/** Puts off the file's removal until the function that it gives is called. */
export function keepWhileShown(path: string): () => void {
  let release: () => void;
  shownUntil.set(path, new Promise((resolve) => (release = resolve)));
  return () => {
    shownUntil.delete(path);
    release();
  };
}

/** For a file that no row names any more. One on show goes afterwards, or failing that with a sweep. */
export async function removeMediaFile(
  files: FileStore,
  path: string
): Promise<void> {
  const shown = shownUntil.get(path);
  if (!shown) return files.remove(path);
  shown.then(() => files.remove(path)).catch(() => undefined);
}

/** Removes the files that no row names. An offloaded row names only its thumbnail. */
export async function sweepMediaFiles(
  db: Database,
  files: FileStore
): Promise<void> {
  // In this order: whatever wrote a listed file has its row, or has failed, before the read.
  const paths = await files.list(MEDIA_FOLDER);
  while (holds.size > 0) await Promise.allSettled([...holds]);
  const rows = await db.read((reader) =>
    reader.all<{ path: string }>(
      `SELECT thumbUri AS path FROM media_items
       UNION ALL SELECT localUri FROM media_items WHERE NOT offloaded`
    )
  );
  const named = new Set(rows.map(({ path }) => path));
  for (const path of paths)
    if (!named.has(path)) await removeMediaFile(files, path);
}
