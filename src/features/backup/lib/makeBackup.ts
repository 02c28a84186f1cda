import { holdingMediaFiles } from '@/entities/media/lib/mediaFiles';
import type { MediaItem } from '@/entities/media/lib/mediaItem';
import {
  changeSettings,
  readSettings,
  type JournalBackup,
} from '@/entities/settings/lib/settings';
import { toHex } from '@/shared/crypto/bytes';
import { createPace } from '@/shared/time/pace';

import { backupName, pruneBackups, readLastTripId } from './backupList';
import { meter, readChunks, totalBytes } from './fileChunks';
import type { PassphraseKey } from './head';
import { currentKey, uploadKeyLinks } from './keyring';
import {
  countOf,
  findMissingMedia,
  pathsOnPhone,
  type MissingMedia,
} from './missingMedia';
import { listOriginals, neededKeyIds, readAllMedia } from './originals';
import {
  DATABASE_ENTRY,
  STAGED_DATABASE,
  withStaging,
  type DriveWork,
} from './parts';
import { deleteStream, discarding, uploadSealed } from './sealedStream';
import { writeZip } from './zipStream';

const KEPT_EARLIER_BACKUPS = 2;

async function uploadZip(
  job: DriveWork,
  name: string,
  key: PassphraseKey,
  paths: string[]
): Promise<void> {
  const stored: { path: string; sizeBytes: number }[] = [];
  const pace = createPace();
  for (const path of new Set(paths)) {
    await pace();
    const sizeBytes = await job.files.sizeBytes(path);
    if (sizeBytes !== null) stored.push({ path, sizeBytes });
  }
  const metered = meter(totalBytes(stored), job.onProgress);
  const entries = stored.map(({ path, sizeBytes }) => ({
    name: path === STAGED_DATABASE ? DATABASE_ENTRY : path,
    sizeBytes,
    content: metered(readChunks(job.files, path, sizeBytes)),
  }));
  await uploadSealed(job, name, key, writeZip(entries)).catch(
    discarding(job, name)
  );
}

async function uploadSnapshot(
  job: DriveWork,
  name: string,
  key: PassphraseKey
): Promise<{ missing: MissingMedia; lastTripId: number }> {
  const { db, files, copies } = job;
  const isOnDrive = await listOriginals(job);
  await copies.snapshot(db, STAGED_DATABASE);
  const snapshot = await copies.open(STAGED_DATABASE);
  const [rows, { storageSaverOn }, lastTripId] = await Promise.all([
    readAllMedia(snapshot),
    readSettings(snapshot),
    readLastTripId(snapshot),
  ]).finally(snapshot.close);
  // An original that is about to leave is named, so that the drive holds it only once.
  const items = rows.map((item): MediaItem =>
    storageSaverOn && isOnDrive(item) ? { ...item, offloaded: 1 } : item
  );
  const missing = await findMissingMedia(files, items, isOnDrive);
  await uploadKeyLinks(job, neededKeyIds(items), key);
  await uploadZip(job, name, key, [
    STAGED_DATABASE,
    ...items.flatMap(pathsOnPhone),
  ]);
  return { missing, lastTripId };
}

export async function makeBackup(
  job: DriveWork,
  madeBy: JournalBackup['madeBy']
): Promise<MissingMedia> {
  const { db, crypto, clock } = job;
  const key = await currentKey(job);
  const { backupInstallId, journalBackup: earlier } =
    await db.read(readSettings);
  const installId = backupInstallId ?? toHex(crypto.randomBytes(8));
  if (!backupInstallId)
    await db.write((tx) => changeSettings(tx, { backupInstallId: installId }));
  await pruneBackups(job, Infinity);

  const createdAt = Math.floor(clock.now());
  const name = backupName(createdAt, installId, toHex(crypto.randomBytes(4)));
  const { missing, lastTripId } = await withStaging(job, () =>
    holdingMediaFiles(() => uploadSnapshot(job, name, key))
  );
  const missingCount = countOf(missing);
  await db.write((tx) =>
    changeSettings(tx, {
      lastBackupAt: createdAt,
      lastBackupIsOwn: true,
      confirmedBackupName: name,
      journalBackup: {
        name,
        madeBy,
        lastTripId,
        missingCount,
        namesAllUploads: true,
      },
    })
  );
  // An earlier backup may hold the only copy of what is missing.
  if (missingCount > 0) return missing;

  async function prune(): Promise<void> {
    if (madeBy === 'user') await pruneBackups(job, KEPT_EARLIER_BACKUPS);
    // Nobody asked for this one, so it pushes out none that the user made.
    else if (earlier?.madeBy === 'saver')
      await deleteStream(job.drive, earlier.name, job.signal);
  }
  // The backup stands either way, and the user's next one prunes what this leaves.
  await prune().catch(() => undefined);
  return missing;
}
