// An original leaves the phone in three steps: it is uploaded, a backup names it, and it is read back.
import {
  holdingMediaFiles,
  removeMediaFile,
} from '@/entities/media/lib/mediaFiles';
import { MEDIA_TOPIC, type MediaItem } from '@/entities/media/lib/mediaItem';
import { changeSettings, readSettings } from '@/entities/settings/lib/settings';
import { toHex } from '@/shared/crypto/bytes';
import { DriveError } from '@/shared/drive/driveProvider';
import { createPace } from '@/shared/time/pace';

import { meter, readChunks, totalBytes } from './fileChunks';
import { currentKey, findKey } from './keyring';
import { keyIdOf, listOriginals, type Uploaded } from './originals';
import type { BackupParts, DriveWork } from './parts';
import { discarding, isIntact, isListed, uploadSealed } from './sealedStream';

type Phone = Pick<BackupParts, 'db' | 'files'>;

/** It may have been removed. One without its thumbnail would leave nothing to show. */
async function hasBothFiles({ files }: Phone, item: MediaItem) {
  return (
    (await files.sizeBytes(item.localUri)) === item.sizeBytes &&
    Boolean(await files.sizeBytes(item.thumbUri))
  );
}

/** A trip under way keeps its originals until it ends. */
async function findOnPhone<Item extends MediaItem>(
  phone: Phone,
  condition: string
): Promise<Item[]> {
  const items = await phone.db.read((reader) =>
    reader.all<Item>(
      `SELECT m.* FROM media_items m JOIN trips t ON t.id = m.tripId
       WHERE NOT m.offloaded AND t.state = 'finished' AND ${condition} ORDER BY m.id`
    )
  );
  const pace = createPace();
  const found: Item[] = [];
  for (const item of items) {
    await pace();
    if (await hasBothFiles(phone, item)) found.push(item);
  }
  return found;
}

/** The originals that the saver has yet to move. */
export const findMovable = (phone: Phone): Promise<MediaItem[]> =>
  findOnPhone(phone, 'TRUE');

/** Those that are uploaded, and that the journal's backup names. */
export async function findNamed(phone: Phone): Promise<Uploaded[]> {
  const { journalBackup } = await phone.db.read(readSettings);
  return journalBackup?.namesAllUploads
    ? findOnPhone(phone, 'm.remoteKey NOT NULL')
    : [];
}

export async function uploadOriginals(job: DriveWork): Promise<void> {
  const { db, files, crypto } = job;
  const key = await currentKey(job);
  const isOnDrive = await listOriginals(job);
  const items = (await findMovable(job)).filter((item) => !isOnDrive(item));
  const metered = meter(totalBytes(items), job.onProgress);

  for (const item of items) {
    await holdingMediaFiles(async () => {
      if (!(await hasBothFiles(job, item))) return;
      const name = `original-${key.id}-${toHex(crypto.randomBytes(16))}`;
      await uploadSealed(
        job,
        name,
        key,
        metered(readChunks(files, item.localUri, item.sizeBytes))
      ).catch(discarding(job, name));
      await db.write(async (tx) => {
        await tx.run('UPDATE media_items SET remoteKey = ? WHERE id = ?', [
          name,
          item.id,
        ]);
        const { journalBackup } = await readSettings(tx);
        if (journalBackup?.namesAllUploads)
          await changeSettings(tx, {
            journalBackup: { ...journalBackup, namesAllUploads: false },
          });
      });
    });
  }
}

/** Its owner may have cleared the drive since, or the phone that made it replaced it. One that has gone is forgotten. */
export async function isJournalBackupThere(job: DriveWork): Promise<boolean> {
  const { journalBackup } = await job.db.read(readSettings);
  if (journalBackup && (await isListed(job, journalBackup.name))) return true;
  await job.db.write((tx) => changeSettings(tx, { journalBackup: null }));
  return false;
}

/** Removes from the phone each named original that reads back whole. Gives false if any did not. */
export async function releaseOriginals(job: DriveWork): Promise<boolean> {
  const { db, files } = job;
  const items = await findNamed(job);
  if (items.length === 0) return true;
  if (!(await isJournalBackupThere(job))) return false;

  let releasedCount = 0;
  for (const [index, { id, localUri, remoteKey }] of items.entries()) {
    const key = await findKey(job.secrets, keyIdOf(remoteKey));
    const isSafe = key !== null && (await isIntact(job, remoteKey, key));
    await db.write(async (tx) => {
      await tx.run(
        `UPDATE media_items SET ${isSafe ? 'offloaded = 1' : 'remoteKey = NULL'} WHERE id = ?`,
        [id]
      );
      tx.changed(MEDIA_TOPIC);
    });
    if (isSafe) {
      await removeMediaFile(files, localUri);
      releasedCount++;
    }
    job.onProgress((index + 1) / items.length);
  }
  return releasedCount === items.length;
}

/** For originals that were only just uploaded and named. */
export async function releaseAllOriginals(job: DriveWork): Promise<void> {
  if (!(await releaseOriginals(job))) throw new DriveError('unconfirmed');
}
