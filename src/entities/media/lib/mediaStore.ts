import type { Transaction } from '@/shared/db/database';
import { firstRow, type SqlReader } from '@/shared/db/sql';

import { MEDIA_TOPIC, type MediaItem } from './mediaItem';

export type NewMediaItem = Omit<MediaItem, 'id' | 'offloaded' | 'remoteKey'>;

export function readTripMedia(
  reader: SqlReader,
  tripId: number
): Promise<MediaItem[]> {
  return reader.all(
    'SELECT * FROM media_items WHERE tripId = ? ORDER BY captureTs, id',
    [tripId]
  );
}

export function readFirstPhoto(
  reader: SqlReader,
  tripId: number
): Promise<MediaItem | null> {
  return firstRow(
    reader,
    `SELECT * FROM media_items WHERE tripId = ? AND kind = 'photo'
     ORDER BY captureTs, id LIMIT 1`,
    [tripId]
  );
}

/** False when the trip has the same bytes already. Then only their place in the library is noted. */
export async function insertMediaItem(
  tx: Transaction,
  item: NewMediaItem
): Promise<boolean> {
  if (!(await firstRow(tx, 'SELECT 1 FROM trips WHERE id = ?', [item.tripId])))
    throw new Error('The trip was deleted.');
  const columns = Object.keys(item);
  const [{ localUri }] = await tx.all<Pick<MediaItem, 'localUri'>>(
    `INSERT INTO media_items (${columns.join()}) VALUES (${columns.map(() => '?').join()})
     ON CONFLICT (tripId, sha256) DO UPDATE SET libraryId = coalesce(excluded.libraryId, libraryId)
     RETURNING localUri`,
    Object.values(item)
  );
  tx.changed(MEDIA_TOPIC);
  return localUri === item.localUri;
}

/** Its files go with the next sweep. */
export async function deleteMediaItem(
  tx: Transaction,
  itemId: number
): Promise<void> {
  await tx.run('DELETE FROM media_items WHERE id = ?', [itemId]);
  tx.changed(MEDIA_TOPIC);
}
