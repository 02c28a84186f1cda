import { readSettings, type Settings } from '@/entities/settings/lib/settings';
import type { SqlReader } from '@/shared/db/sql';
import type { DriveFile, DriveProvider } from '@/shared/drive/driveProvider';

import { totalBytes } from './fileChunks';
import type { DriveWork } from './parts';
import { deleteStream, headKey } from './sealedStream';

const BACKUP_FILE = /^(backup-(\d+)-([0-9a-f]+)-[0-9a-f]+)\.(?:head|\d+)$/;

export interface Backup {
  name: string;
  createdAt: number;
  installId: string;
  sizeBytes: number;
  /** Whether its head arrived. */
  complete: boolean;
}

export function backupName(
  createdAt: number,
  installId: string,
  randomId: string
): string {
  return `backup-${createdAt}-${installId}-${randomId}`;
}

/** Newest first. */
function findBackups(listing: DriveFile[]): Backup[] {
  const found = new Map<string, { match: string[]; files: DriveFile[] }>();
  for (const file of listing) {
    const match = BACKUP_FILE.exec(file.key);
    if (!match) continue;
    const backup = found.get(match[1]) ?? { match, files: [] };
    backup.files.push(file);
    found.set(match[1], backup);
  }
  return Array.from(
    found.values(),
    ({ match: [, name, createdAt, installId], files }) => ({
      name,
      createdAt: Number(createdAt),
      installId,
      sizeBytes: totalBytes(files),
      complete: files.some(({ key }) => key === headKey(name)),
    })
  ).sort((a, b) => b.createdAt - a.createdAt);
}

/** Newest first. */
export async function listCompleteBackups(
  drive: DriveProvider,
  signal?: AbortSignal
): Promise<Backup[]> {
  return findBackups(await drive.list(signal)).filter(
    ({ complete }) => complete
  );
}

export function lastBackupAmong(
  [newest]: (Backup | undefined)[],
  installId: string | null
): Pick<Settings, 'lastBackupAt' | 'lastBackupIsOwn'> {
  return {
    lastBackupAt: newest?.createdAt ?? null,
    lastBackupIsOwn: !newest || newest.installId === installId,
  };
}

/** Ids only grow, so a trip with a higher one is not in a backup of this journal. */
export async function readLastTripId(reader: SqlReader): Promise<number> {
  const [{ id }] = await reader.all<{ id: number }>(
    'SELECT coalesce(max(id), 0) AS id FROM trips'
  );
  return id;
}

/** Removes this install's unfinished backups and all but this many of its earlier ones. The last one confirmed always stays. */
export async function pruneBackups(
  { db, drive, signal }: DriveWork,
  keptCount: number
): Promise<void> {
  const { backupInstallId, confirmedBackupName } = await db.read(readSettings);
  const others = findBackups(await drive.list(signal)).filter(
    ({ installId, name }) =>
      installId === backupInstallId && name !== confirmedBackupName
  );
  const kept = others.filter(({ complete }) => complete).slice(0, keptCount);
  for (const backup of others)
    if (!kept.includes(backup)) await deleteStream(drive, backup.name, signal);
}
