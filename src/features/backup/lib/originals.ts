// Originals on a drive. They are never deleted there: any backup, or any phone restored from one, may name them.
import {
  holdingMediaFiles,
  newMediaPath,
} from '@/entities/media/lib/mediaFiles';
import { MEDIA_TOPIC, type MediaItem } from '@/entities/media/lib/mediaItem';
import { readSettings } from '@/entities/settings/lib/settings';
import { firstRow, type SqlReader } from '@/shared/db/sql';
import {
  CancelledError,
  isTrouble,
  type DriveProvider,
} from '@/shared/drive/driveProvider';
import { writeChunks } from '@/shared/files/chunks';

import { DamagedError } from './errors';
import { meter, totalBytes } from './fileChunks';
import { findKey, readKeyring } from './keyring';
import type { DriveWork } from './parts';
import {
  downloadHead,
  downloadSealed,
  isWhole,
  keysOfStream,
  listFiles,
} from './sealedStream';

export type Uploaded = MediaItem & { remoteKey: string };

export function readAllMedia(reader: SqlReader): Promise<MediaItem[]> {
  return reader.all('SELECT * FROM media_items ORDER BY id');
}

function readOffloaded(reader: SqlReader): Promise<Uploaded[]> {
  return reader.all('SELECT * FROM media_items WHERE offloaded');
}

export async function hasOffloadedOriginals(
  reader: SqlReader
): Promise<boolean> {
  const sql = 'SELECT 1 FROM media_items WHERE offloaded LIMIT 1';
  return (await firstRow(reader, sql)) !== null;
}

/** Off the phone, with no backup on this drive known to name them: after a change of drive, or as release 0.1 left them. */
export async function hasStrandedOriginals(
  reader: SqlReader
): Promise<boolean> {
  return (
    (await readSettings(reader)).journalBackup === null &&
    (await hasOffloadedOriginals(reader))
  );
}

export const keyIdOf = (remoteKey: string): string => remoteKey.split('-')[1];

/** The passphrase keys that these items' offloaded originals are under. */
export function neededKeyIds(items: MediaItem[]): string[] {
  const ids = items.flatMap(({ offloaded, remoteKey }) =>
    offloaded && remoteKey ? keyIdOf(remoteKey) : []
  );
  return [...new Set(ids)];
}

/** Whether an item's original is whole on the drive, under a key that this phone has. */
export type IsOnDrive = (item: MediaItem) => boolean;

export async function listOriginals(job: DriveWork): Promise<IsOnDrive> {
  const listing = await listFiles(job);
  const keyring = await readKeyring(job.secrets);
  return ({ remoteKey, sizeBytes }) =>
    remoteKey !== null &&
    keyIdOf(remoteKey) in keyring &&
    isWhole(listing, remoteKey, sizeBytes);
}

export function pathLike(path: string): string {
  return newMediaPath(/\.(\w{1,16})$/.exec(path)?.[1] ?? 'bin');
}

async function* downloadOriginal(
  job: DriveWork,
  name: string
): AsyncGenerator<Uint8Array> {
  const head = await downloadHead(job, name);
  const key = await findKey(job.secrets, head.keyId);
  if (!key)
    throw new Error(
      'This phone lacks the key to this original. Restore a backup to get it.'
    );
  yield* downloadSealed(job, name, head, key);
}

export async function fetchOriginal(
  job: DriveWork,
  itemId: number,
  toPath: string
): Promise<void> {
  const item = await job.db.read((reader) =>
    firstRow<MediaItem>(reader, 'SELECT * FROM media_items WHERE id = ?', [
      itemId,
    ])
  );
  if (!item?.remoteKey) throw new Error('This item has no copy on the drive.');
  await writeChunks(job.files, toPath, downloadOriginal(job, item.remoteKey));
}

/** One original that is damaged or gone does not hold back the others. */
export async function bringOriginalsBack(job: DriveWork): Promise<void> {
  const { db, files } = job;
  const items = await db.read(readOffloaded);
  const metered = meter(totalBytes(items), job.onProgress);
  let damagedCount = 0;
  for (const { id, localUri, remoteKey } of items) {
    await holdingMediaFiles(async () => {
      // A new path, since a sweep may be about to remove the old one.
      const path = pathLike(localUri);
      await writeChunks(files, path, metered(downloadOriginal(job, remoteKey)));
      await db.write(async (tx) => {
        await tx.run(
          'UPDATE media_items SET offloaded = 0, localUri = ? WHERE id = ?',
          [path, id]
        );
        tx.changed(MEDIA_TOPIC);
      });
    }).catch((error) => {
      if (!(error instanceof DamagedError)) throw error;
      damagedCount++;
    });
  }
  if (damagedCount > 0)
    throw new Error(
      `${damagedCount} of ${items.length} originals are damaged or missing on this drive.`
    );
}

/**
 * Copies offloaded originals, still sealed, to the job's drive from the one used so far.
 * Gives the number that the old drive could not supply.
 */
export async function copyOriginalsFrom(
  job: DriveWork,
  openOld: () => Promise<DriveProvider>
): Promise<number> {
  const { db, drive, signal } = job;
  const listing = await listFiles(job);
  const absent = (await db.read(readOffloaded)).filter(
    ({ remoteKey, sizeBytes }) => !isWhole(listing, remoteKey, sizeBytes)
  );
  let copiedCount = 0;

  async function copy({ remoteKey, sizeBytes }: Uploaded): Promise<unknown> {
    for (const key of keysOfStream(remoteKey, sizeBytes)) {
      let bytes: Uint8Array;
      try {
        bytes = await (await openOld()).download(key, signal);
      } catch (error) {
        if (error instanceof CancelledError) throw error;
        return error;
      }
      await drive.upload(key, bytes, signal);
    }
    job.onProgress(++copiedCount / absent.length);
  }

  for (const item of absent) {
    const oldDriveError = await copy(item);
    if (oldDriveError && !isTrouble(oldDriveError, 'missing')) break;
  }
  return absent.length - copiedCount;
}
