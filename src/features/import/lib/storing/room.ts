import type { Database, Transaction } from '@/shared/db/database';
import { isStorageError } from '@/shared/db/storageError';

/** A step that a power cut undoes is simply done again. */
export const UNFLUSHED = { urgent: false, flushes: false };

/** What an import leaves for recording, and for its own removal. */
export const SPARE_BYTES = 32 * 1024 * 1024;

/**
 * Fails as a full disk does, while there is still room. Once the write-ahead log holds more than
 * the disk lets the database take in, nothing can be written at all, not even a deletion.
 */
export async function requireRoom(db: Database): Promise<void> {
  const freeBytes = await db.freeBytes();
  if (freeBytes >= SPARE_BYTES) return;
  const [{ unusedBytes }] = await db.read((reader) =>
    reader.all<{ unusedBytes: number }>(
      'SELECT freelist_count * page_size AS unusedBytes FROM pragma_freelist_count, pragma_page_size'
    )
  );
  if (freeBytes + unusedBytes < SPARE_BYTES)
    throw new Error('The disk is full.');
}

/** A write that finds the disk full empties the write-ahead log, which may make room for a second try. */
export async function writeInLittleRoom<T>(
  db: Database,
  job: (tx: Transaction) => Promise<T>,
  options?: typeof UNFLUSHED
): Promise<T> {
  try {
    return await db.write(job, options);
  } catch (error) {
    if (!isStorageError(error)) throw error;
    return db.write(job, options);
  }
}
