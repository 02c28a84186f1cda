import { open } from 'node:fs/promises';
import { basename } from 'node:path';

import type { Problem } from '@/features/import/lib/preview';
import type { TrackFile } from '@/features/import/lib/reading/trackFile';
import type { Database } from '@/shared/db/database';
import { importFiles } from '@tools/support/importing';

export async function withTrackFile<T>(
  path: string,
  work: (file: TrackFile) => Promise<T>
): Promise<T> {
  const handle = await open(path);
  try {
    return await work({
      name: basename(path),
      sizeBytes: (await handle.stat()).size,
      read: async (offset, length) =>
        (await handle.read(Buffer.alloc(length), 0, length, offset)).buffer,
    });
  } finally {
    await handle.close();
  }
}

/** Imports a file as the screen would, and gives what it passed over. It throws if that is everything. */
export async function importFile(
  db: Database,
  path: string,
  importedAt: number
): Promise<Problem[]> {
  const { files, problems } = await withTrackFile(path, (file) =>
    importFiles(db, [file], importedAt)
  );
  if (files.length > 0) return problems;
  const [{ title, detail }] = problems;
  throw Object.assign(new Error(title), { detail });
}
