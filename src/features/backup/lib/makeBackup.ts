import { holdingMediaFiles } from '@/entities/media/lib/mediaFiles';
import { changeSettings, readSettings } from '@/entities/settings/lib/settings';
import { toHex } from '@/shared/crypto/bytes';
import type { SqlReader } from '@/shared/db/sql';

import { backupName, pruneBackups } from './backupList';
import { meter, readChunks, totalBytes } from './fileChunks';
import type { PassphraseKey } from './head';
import { currentKey, uploadKeyLinks } from './keyring';
import { readNeededKeyIds } from './originals';
import { DATABASE_ENTRY, STAGED_DATABASE, type DriveWork } from './parts';
import { discarding, uploadSealed } from './sealedStream';
import { writeZip } from './zipStream';

const KEPT_EARLIER_BACKUPS = 2;

export interface BackupReport {
  /** Media files that the journal names and the phone has lost. */
  missingFileCount: number;
}

async function readMediaPaths(reader: SqlReader): Promise<string[]> {
  const rows = await reader.all<{ path: string }>(
    'SELECT thumbUri AS path FROM media_items UNION SELECT localUri FROM media_items WHERE NOT offloaded'
  );
  return rows.map(({ path }) => path);
}

async function uploadSnapshot(
  job: DriveWork,
  name: string,
  key: PassphraseKey
): Promise<BackupReport> {
  const { db, files, copies } = job;
  await copies.snapshot(db, STAGED_DATABASE);
  const snapshot = await copies.open(STAGED_DATABASE);
  const [mediaPaths, keyIds] = await Promise.all([
    readMediaPaths(snapshot),
    readNeededKeyIds(snapshot),
  ]).finally(snapshot.close);
  await uploadKeyLinks(job, keyIds, key);

  const paths = [STAGED_DATABASE, ...mediaPaths];
  const stored: { path: string; sizeBytes: number }[] = [];
  for (const path of paths) {
    const sizeBytes = await files.sizeBytes(path);
    if (sizeBytes !== null) stored.push({ path, sizeBytes });
  }
  const metered = meter(totalBytes(stored), job.onProgress);
  const entries = stored.map(({ path, sizeBytes }) => ({
    name: path === STAGED_DATABASE ? DATABASE_ENTRY : path,
    sizeBytes,
    content: metered(readChunks(files, path, sizeBytes)),
  }));
  await uploadSealed(job, name, key, writeZip(entries)).catch(
    discarding(job, name)
  );
  return { missingFileCount: paths.length - stored.length };
}

export async function makeBackup(job: DriveWork): Promise<BackupReport> {
  const { db, crypto, clock } = job;
  const key = await currentKey(job);
  const installId = await db.write(async (tx) => {
    const backupInstallId =
      (await readSettings(tx)).backupInstallId ?? toHex(crypto.randomBytes(8));
    await changeSettings(tx, { backupInstallId });
    return backupInstallId;
  });
  await pruneBackups(job, Infinity);

  const createdAt = Math.floor(clock.now());
  const name = backupName(createdAt, installId, toHex(crypto.randomBytes(4)));
  const report = await holdingMediaFiles(() => uploadSnapshot(job, name, key));
  await db.write((tx) => changeSettings(tx, { lastBackupAt: createdAt }));
  // An earlier backup may hold the only copy of a missing file.
  if (report.missingFileCount > 0) return report;
  // The backup stands either way, and the next one prunes what this leaves.
  await pruneBackups(job, KEPT_EARLIER_BACKUPS).catch(() => undefined);
  return report;
}
