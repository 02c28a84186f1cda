// The storage saver. Originals are never deleted from a drive: any backup, or any phone restored from one, may name them.
import {
  holdingMediaFiles,
  newMediaPath,
} from '@/entities/media/lib/mediaFiles';
import { MEDIA_TOPIC, type MediaItem } from '@/entities/media/lib/mediaItem';
import { toHex } from '@/shared/crypto/bytes';
import { firstRow, type SqlReader } from '@/shared/db/sql';
import {
  CancelledError,
  isTrouble,
  type DriveProvider,
} from '@/shared/drive/driveProvider';
import { writeChunks } from '@/shared/files/chunks';

import { DamagedError } from './errors';
import { meter, readChunks, totalBytes } from './fileChunks';
import { currentKey, findKey } from './keyring';
import type { DriveWork } from './parts';
import {
  discarding,
  downloadHead,
  downloadSealed,
  isIntact,
  keysOfStream,
  listKeys,
  uploadSealed,
} from './sealedStream';

type Offloaded = MediaItem & { remoteKey: string };

export function readOffloaded(reader: SqlReader): Promise<Offloaded[]> {
  return reader.all('SELECT * FROM media_items WHERE offloaded');
}

/** A trip under way keeps its originals until it ends. */
export function readOffloadable(reader: SqlReader): Promise<MediaItem[]> {
  return reader.all(
    `SELECT m.* FROM media_items m JOIN trips t ON t.id = m.tripId
     WHERE NOT m.offloaded AND t.state = 'finished' ORDER BY m.id`
  );
}

const keyIdOf = (remoteKey: string) => remoteKey.split('-')[1];

/** The passphrase keys that a database's offloaded originals are under. */
export async function readNeededKeyIds(reader: SqlReader): Promise<string[]> {
  const items = await readOffloaded(reader);
  return [...new Set(items.map(({ remoteKey }) => keyIdOf(remoteKey)))];
}

export function pathLike(path: string): string {
  return newMediaPath(/\.(\w{1,16})$/.exec(path)?.[1] ?? 'bin');
}

function isWhole(
  { remoteKey, sizeBytes }: Offloaded,
  onDrive: Set<string>
): boolean {
  return keysOfStream(remoteKey, sizeBytes).every((key) => onDrive.has(key));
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

export async function offloadOriginals(job: DriveWork): Promise<void> {
  const { db, files, crypto } = job;
  const key = await currentKey(job);
  const items = await db.read(readOffloadable);
  const metered = meter(totalBytes(items), job.onProgress);

  async function upload({
    localUri,
    sizeBytes,
    remoteKey,
  }: MediaItem): Promise<string> {
    if (remoteKey && (await isIntact(job, remoteKey, key))) return remoteKey;
    const name = `original-${key.id}-${toHex(crypto.randomBytes(16))}`;
    await uploadSealed(
      job,
      name,
      key,
      metered(readChunks(files, localUri, sizeBytes))
    ).catch(discarding(job, name));
    return name;
  }

  for (const item of items) {
    await holdingMediaFiles(async () => {
      const { id, localUri, thumbUri, sizeBytes } = item;
      // It may have been removed since. One without its thumbnail would leave nothing to show.
      if (
        (await files.sizeBytes(localUri)) !== sizeBytes ||
        !(await files.sizeBytes(thumbUri))
      )
        return;
      const remoteKey = await upload(item);
      await db.write(async (tx) => {
        await tx.run(
          'UPDATE media_items SET offloaded = 1, remoteKey = ? WHERE id = ?',
          [remoteKey, id]
        );
        tx.changed(MEDIA_TOPIC);
      });
      await files.remove(localUri);
    });
  }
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
  const onDrive = await listKeys(job);
  const absent = (await db.read(readOffloaded)).filter(
    (item) => !isWhole(item, onDrive)
  );
  let copiedCount = 0;

  async function copy({ remoteKey, sizeBytes }: Offloaded): Promise<unknown> {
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
