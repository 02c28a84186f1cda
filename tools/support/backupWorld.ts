import { randomBytes } from 'node:crypto';
import { mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readSettings, type Settings } from '@/entities/settings/lib/settings';
import type { MissingMedia } from '@/features/backup/lib/missingMedia';
import type { RestoreReport } from '@/features/backup/lib/restoreBackup';
import {
  DriveError,
  type DriveChoice,
  type DriveProvider,
} from '@/shared/drive/driveProvider';
import { createStandInDrive } from '@/shared/drive/standInDrive';
import { copyDatabase } from '@tools/trace/databaseCopy';

import {
  choiceOf,
  LIVE_DATABASE,
  openBackupPhone,
  sha256,
  type BackupPhone,
} from './backupPhone';
import { folderShelf, testCrypto } from './drives/folderDrive';
import { START_TS, walkEast } from './fixes';

export const PASSPHRASE = 'crème brûlée 東京';

export const NOTHING_MISSING: MissingMedia = {
  fileCount: 0,
  offloadedCount: 0,
  tripIds: [],
};

/** A folder drive that asks `before` ahead of each call. */
export interface WatchedDrive extends DriveProvider {
  folder: string;
  before(call: string, key?: string): unknown;
}

/** Two drives, and any number of phones that can reach them. */
export interface BackupWorld {
  drives: WatchedDrive[];
  /** A fresh install, or one with a copy of this database, connected to that drive. */
  newPhone(driveIndex?: number, databasePath?: string): Promise<BackupPhone>;
  /** With a passphrase, and a trip that has these originals. */
  usedPhone(originals?: Uint8Array[]): Promise<BackupPhone>;
  close(): Promise<void>;
}

export function goOffline(): never {
  throw new DriveError('unreachable');
}

function watchedDrive(folder: string): WatchedDrive {
  const inner = createStandInDrive(folderShelf(folder), testCrypto);
  const drive: WatchedDrive = {
    folder,
    before: () => undefined,
    upload: async (key, ...rest) => (
      await drive.before('upload', key),
      inner.upload(key, ...rest)
    ),
    download: async (key, signal) => (
      await drive.before('download', key),
      inner.download(key, signal)
    ),
    list: async (signal) => (await drive.before('list'), inner.list(signal)),
    delete: async (key, signal) => (
      await drive.before('delete', key),
      inner.delete(key, signal)
    ),
  };
  return drive;
}

/** With `hosted`, the phones are offered those in place of the folders. */
export function createBackupWorld(hosted?: DriveChoice[]): BackupWorld {
  const root = mkdtempSync(join(tmpdir(), 'backup-'));
  const drives = ['first', 'second'].map((name) =>
    watchedDrive(join(root, name))
  );
  const choices =
    hosted ?? drives.map((drive, index) => choiceOf(`drive${index}`, drive));
  const phones: BackupPhone[] = [];

  async function newPhone(
    driveIndex = 0,
    databasePath?: string
  ): Promise<BackupPhone> {
    const folder = join(root, `phone${phones.length}`);
    mkdirSync(folder);
    if (databasePath)
      await copyDatabase(databasePath, join(folder, LIVE_DATABASE));
    const phone = await openBackupPhone(folder, choices);
    phones.push(phone);
    await phone.service.connect(choices[driveIndex], async () => false);
    return phone;
  }

  return {
    drives,
    newPhone,
    async usedPhone(originals = [randomBytes(3000)]) {
      const phone = await newPhone();
      await phone.service.setPassphrase(PASSPHRASE);
      const tripId = await phone.journal.recordTrip(walkEast(0, 100));
      for (const original of originals) await phone.attach(tripId, original);
      return phone;
    },
    async close() {
      for (const { journal } of phones) await journal.db.close();
      rmSync(root, { recursive: true, force: true });
    },
  };
}

export const settingsOf = ({ journal }: BackupPhone): Promise<Settings> =>
  journal.db.read(readSettings);

export function backUpAt(
  phone: BackupPhone,
  seconds: number
): Promise<MissingMedia | null> {
  phone.journal.at(START_TS + seconds * 1000);
  return phone.service.backUp();
}

export async function restoreNewest(
  { service }: BackupPhone,
  passphrase = PASSPHRASE
): Promise<RestoreReport | null> {
  return service.restore((await service.listBackups())[0], passphrase);
}

/** Every row of the journal, with each media file's hash in place of its path. */
export async function journalOf(
  phone: BackupPhone
): Promise<Record<string, unknown>> {
  const hashAt = (path: string) =>
    sha256(readFileSync(join(phone.folder, path)));
  const rows: Record<string, unknown> = {};
  await phone.journal.db.read(async (reader) => {
    const tables = await reader.all<{ name: string }>(
      `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT IN ('settings', 'stretches', 'recorder_clock')`
    );
    for (const { name } of tables)
      rows[name] = await reader.all(`SELECT * FROM ${name}`);
  });
  rows.media_items = (await phone.items()).map((item) => ({
    ...item,
    localUri: item.offloaded ? null : hashAt(item.localUri),
    thumbUri: hashAt(item.thumbUri),
  }));
  return rows;
}
