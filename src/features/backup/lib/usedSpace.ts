import type { Database } from '@/shared/db/database';
import type { SqlReader } from '@/shared/db/sql';
import type { FileStore } from '@/shared/files/fileStore';

export interface UsedSpace {
  journalBytes: number;
  /** Originals and thumbnails on this phone. */
  mediaBytes: number;
  offloadedBytes: number;
  offloadedCount: number;
}

async function readUsedSpace(
  reader: SqlReader
): Promise<UsedSpace & { thumbPaths: string[] }> {
  const [space] = await reader.all<UsedSpace>(
    `SELECT (SELECT page_count * page_size FROM pragma_page_count, pragma_page_size) AS journalBytes,
            total(sizeBytes * (NOT offloaded)) AS mediaBytes,
            total(sizeBytes * offloaded) AS offloadedBytes,
            total(offloaded) AS offloadedCount
     FROM media_items`
  );
  const thumbs = await reader.all<{ thumbUri: string }>(
    'SELECT thumbUri FROM media_items'
  );
  return { ...space, thumbPaths: thumbs.map(({ thumbUri }) => thumbUri) };
}

export async function measureUsedSpace(
  db: Database,
  files: FileStore
): Promise<UsedSpace> {
  const { thumbPaths, ...space } = await db.read(readUsedSpace);
  for (const path of thumbPaths)
    space.mediaBytes += (await files.sizeBytes(path)) ?? 0;
  return space;
}
