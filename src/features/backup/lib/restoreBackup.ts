import { FOG_TOPIC } from '@/entities/fog/lib/storing/summary';
import {
  holdingMediaFiles,
  MEDIA_FOLDER,
} from '@/entities/media/lib/mediaFiles';
import {
  changeSettings,
  readSettings,
  type Settings,
} from '@/entities/settings/lib/settings';
import { readOpenTrip } from '@/entities/trip/lib/tripStore';
import { EVERYTHING_TOPIC, type Database } from '@/shared/db/database';
import type { DatabaseCopy } from '@/shared/db/databaseCopies';
import { insertRows } from '@/shared/db/insertRows';
import { NewerDatabaseError } from '@/shared/db/migrate';
import type { SqlReader, SqlValue } from '@/shared/db/sql';
import { stopIfCancelled } from '@/shared/drive/driveProvider';
import { writeChunks } from '@/shared/files/chunks';

import {
  lastBackupAmong,
  listCompleteBackups,
  readLastTripId,
  type Backup,
} from './backupList';
import {
  DamagedError,
  NewerFormatError,
  TripOpenError,
  WrongPassphraseError,
} from './errors';
import { meter } from './fileChunks';
import { deriveKey, type PassphraseKey } from './head';
import { downloadKeyLinks, saveKey } from './keyring';
import { countOf, findMissingMedia, type MissingMedia } from './missingMedia';
import {
  listOriginals,
  neededKeyIds,
  pathLike,
  readAllMedia,
} from './originals';
import {
  DATABASE_ENTRY,
  STAGED_DATABASE,
  STAGING_FOLDER,
  type DriveWork,
} from './parts';
import { downloadHead, downloadSealed } from './sealedStream';
import { readZip } from './zipStream';

/** From an entry's name to where it was staged. A name is only ever looked up, never used as a path. */
type StagedFiles = Map<string, string>;

export interface RestoreReport {
  missing: MissingMedia;
  /**
   * For later backups. This phone keeps its `own`; with none, it has `adopted` the one entered,
   * unless that does not open the drive's newest backup, and may have been `replaced` for a reason.
   */
  passphrase: 'own' | 'adopted' | 'replaced';
}

export async function refuseOpenTrip(reader: SqlReader): Promise<void> {
  if (await readOpenTrip(reader)) throw new TripOpenError();
}

async function unpack(
  { files }: DriveWork,
  zip: AsyncIterator<Uint8Array>
): Promise<StagedFiles> {
  const staged: StagedFiles = new Map();
  for await (const { name, content } of readZip(zip)) {
    const isDatabase = name === DATABASE_ENTRY;
    if (
      staged.has(name) ||
      !(isDatabase || name.startsWith(`${MEDIA_FOLDER}/`))
    )
      throw new DamagedError();
    const path = isDatabase
      ? STAGED_DATABASE
      : `${STAGING_FOLDER}/${staged.size}`;
    await writeChunks(files, path, content);
    staged.set(name, path);
  }
  if (!staged.has(DATABASE_ENTRY)) throw new DamagedError();
  return staged;
}

async function checkDatabase(copy: SqlReader): Promise<void> {
  const [{ sound }] = await copy
    .all<{ sound: number }>(
      `SELECT quick_check = 'ok' AND user_version > 0 AS sound FROM pragma_quick_check, pragma_user_version`
    )
    .catch((error) => Promise.reject(new DamagedError(error)));
  if (!sound) throw new DamagedError();
}

/** Gives every media row fresh paths, so that no file of the present journal is touched. Returns the moves to make. */
function renameMedia(
  next: Database,
  staged: StagedFiles
): Promise<[from: string, to: string][]> {
  return next.write(async (tx) => {
    const moves: [string, string][] = [];
    for (const item of await readAllMedia(tx)) {
      const paths = [item.localUri, item.thumbUri].map((name) => {
        const [from, to] = [staged.get(name), pathLike(name)];
        if (from && name !== DATABASE_ENTRY) moves.push([from, to]);
        return to;
      });
      // The saver had uploaded it, and was waiting for this backup to name it.
      const isOnlyNamed = item.remoteKey !== null && !staged.has(item.localUri);
      await tx.run(
        'UPDATE media_items SET localUri = ?, thumbUri = ?, offloaded = ? WHERE id = ?',
        [...paths, isOnlyNamed ? 1 : item.offloaded, item.id]
      );
    }
    return moves;
  });
}

async function opensWith(
  job: DriveWork,
  backup: Backup,
  passphrase: string,
  key: PassphraseKey
): Promise<boolean> {
  try {
    const head = await downloadHead(job, backup.name);
    // Setting the same passphrase again gives it a new salt.
    await head.unlock(
      head.keyId === key.id
        ? key
        : await deriveKey(job.crypto, passphrase, head.keyId)
    );
    return true;
  } catch (error) {
    const refusals = [WrongPassphraseError, DamagedError, NewerFormatError];
    if (refusals.some((refusal) => error instanceof refusal)) return false;
    throw error;
  }
}

/** In one turn of the live queue, so that no fix or tap falls between the check and the swap. */
function swap(
  job: DriveWork,
  copy: DatabaseCopy,
  next: Database,
  backupSettings: Partial<Settings>
): Promise<void> {
  return job.db.maintain(async (live) => {
    await refuseOpenTrip(live);
    const { onboarding, backupProvider, backupInstallId, confirmedBackupName } =
      await readSettings(live);
    await next.write(async (tx) => {
      await changeSettings(tx, {
        onboarding,
        backupProvider,
        backupInstallId,
        confirmedBackupName,
        ...backupSettings,
      });
      for (const table of job.deviceTables) {
        const rows = await live.all<Record<string, SqlValue>>(
          `SELECT * FROM ${table}`
        );
        await tx.exec(`DELETE FROM ${table}`);
        await insertRows(tx, table, Object.keys(rows[0] ?? {}), rows);
      }
    });
    stopIfCancelled(job.signal);
    await copy.overwrite(live);
  });
}

export async function restoreBackup(
  job: DriveWork,
  backup: Backup,
  passphrase: string
): Promise<RestoreReport> {
  const { db, files, copies } = job;
  await db.read(refuseOpenTrip);
  const head = await downloadHead(job, backup.name);
  const key = await deriveKey(job.crypto, passphrase, head.keyId);
  const metered = meter(head.sizeBytes, job.onProgress);
  const staged = await unpack(
    job,
    metered(downloadSealed(job, backup.name, head, key))
  );

  const { backupKeyId, backupInstallId } = await db.read(readSettings);
  const onDrive = [
    ...(await listCompleteBackups(job.drive, job.signal)),
    backup,
  ];
  const isAdopted =
    backupKeyId === null && (await opensWith(job, onDrive[0], passphrase, key));

  const copy = await copies.open(STAGED_DATABASE);
  let missing: MissingMedia;
  let closing: Promise<void> | undefined;
  const close = () => (closing ??= copy.close());
  try {
    await checkDatabase(copy);
    const next = await job.adopt({ ...copy, close }).catch((error) => {
      throw error instanceof NewerDatabaseError
        ? new NewerFormatError()
        : error;
    });
    const moves = await renameMedia(next, staged);
    // Keys are only added, so saving them early takes nothing from the present journal.
    await saveKey(job.secrets, key);
    const items = await next.read(readAllMedia);
    await downloadKeyLinks(job, neededKeyIds(items), key);
    const isOnDrive = await listOriginals(job);
    missing = await holdingMediaFiles(async () => {
      try {
        for (const [from, to] of moves) await files.move(from, to);
        const lacking = await findMissingMedia(files, items, isOnDrive);
        await swap(job, copy, next, {
          ...lastBackupAmong(onDrive, backupInstallId),
          backupKeyId: isAdopted ? key.id : backupKeyId,
          journalBackup: {
            name: backup.name,
            // Whoever made it, the user chose it, so the saver must not replace it.
            madeBy: 'user',
            lastTripId: await next.read(readLastTripId),
            missingCount: countOf(lacking),
            namesAllUploads: true,
          },
        });
        return lacking;
      } catch (error) {
        for (const [, to] of moves) await files.remove(to);
        throw error;
      }
    });
  } finally {
    await close().catch(job.onUntidy);
  }

  // The journal is replaced by now, so nothing below may read as a failed restore.
  db.announce([EVERYTHING_TOPIC, FOG_TOPIC]);
  await job.afterRestore().catch(job.onUntidy);
  // The log is now as large as the database.
  await db
    .maintain((live) => live.exec('PRAGMA wal_checkpoint(TRUNCATE)'))
    .catch(job.onUntidy);
  if (backupKeyId !== null) return { missing, passphrase: 'own' };
  return { missing, passphrase: isAdopted ? 'adopted' : 'replaced' };
}
