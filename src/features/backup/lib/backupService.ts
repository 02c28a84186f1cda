import {
  changeSettings,
  readSettings,
  type Settings,
} from '@/entities/settings/lib/settings';
import {
  CancelledError,
  DriveError,
  type DriveChoice,
  type DriveProvider,
} from '@/shared/drive/driveProvider';

import {
  lastBackupAmong,
  listCompleteBackups,
  type Backup,
} from './backupList';
import type { OnProgress } from './fileChunks';
import { deriveKey } from './head';
import { createJobRunner, type JobKind, type RunningJob } from './jobRunner';
import { KEYS_SECRET, saveKey } from './keyring';
import { makeBackup } from './makeBackup';
import type { MissingMedia } from './missingMedia';
import { findMovable, uploadOriginals } from './offloading';
import {
  bringOriginalsBack,
  copyOriginalsFrom,
  fetchOriginal,
} from './originals';
import {
  STAGING_FOLDER,
  stepOf,
  withStaging,
  type BackupParts,
  type DriveWork,
} from './parts';
import { restoreBackup, type RestoreReport } from './restoreBackup';
import { createSaver, type Saver, type SaverStop } from './saver';

const credentialSecret = (driveId: string) => `drive-${driveId}`;

export interface BackupStatus {
  job: RunningJob | null;
  saverStop: SaverStop | null;
}

export const IDLE_BACKUP: BackupStatus = { job: null, saverStop: null };

/** A job gives false or null if it was cancelled. */
export interface BackupService {
  drives: DriveChoice[];
  /** Signs in, and brings offloaded originals along. `leaveBehind` is asked if some cannot come. */
  connect(
    choice: DriveChoice,
    leaveBehind: (count: number) => Promise<boolean>
  ): Promise<boolean>;
  setPassphrase(passphrase: string): Promise<boolean>;
  backUp(): Promise<MissingMedia | null>;
  listBackups(signal?: AbortSignal): Promise<Backup[]>;
  restore(backup: Backup, passphrase: string): Promise<RestoreReport | null>;
  saver: Saver;
  bringOriginalsBack(): Promise<boolean>;
  fetchOriginal(
    itemId: number,
    toPath: string,
    signal: AbortSignal
  ): Promise<void>;
  /** At the user's wish, so the saver stays paused. */
  cancel(kind: JobKind): void;
  /** Cancels every job, waits for its end, and clears what any left behind. */
  stop(): Promise<void>;
  /** Signs out and drops the keys. A backup's passphrase recovers all that it needs from the drive. */
  forget(): Promise<void>;
}

export function createBackupService(
  parts: BackupParts,
  onStatus: (change: Partial<BackupStatus>) => void
): BackupService {
  const { db, files, secrets, crypto, drives } = parts;
  const runner = createJobRunner((job) => onStatus({ job }));
  const change = (settings: Partial<Settings>) =>
    db.write((tx) => changeSettings(tx, settings));
  /** Kept for its access token. */
  let opened: DriveProvider | null = null;

  async function openDrive(): Promise<DriveProvider> {
    const { backupProvider } = await db.read(readSettings);
    const choice = drives.find(({ id }) => id === backupProvider);
    if (!choice) throw new Error('Choose a drive first.');
    const credential = await secrets.read(credentialSecret(choice.id));
    if (credential === null) throw new DriveError('signedOut');
    return (opened ??= choice.open(credential));
  }

  async function driveWorkOf(
    signal: AbortSignal,
    onProgress: OnProgress
  ): Promise<DriveWork> {
    return { ...parts, drive: await openDrive(), signal, onProgress };
  }

  async function onDrive<T>(
    kind: JobKind,
    work: (job: DriveWork) => Promise<T>
  ): Promise<T | null> {
    let result: T | null = null;
    await runner.run(kind, async (signal, onProgress) => {
      result = await work(await driveWorkOf(signal, onProgress));
    });
    return result;
  }

  async function signOutOfAllBut(keptId: string | null): Promise<void> {
    for (const { id } of drives)
      if (id !== keptId) await secrets.remove(credentialSecret(id));
  }

  const saver = createSaver(parts, {
    runJob: async (work) => (await onDrive('offload', work)) !== null,
    cancelJob: () => runner.cancel('offload'),
    onStop: (saverStop) => onStatus({ saverStop }),
  });

  /** With the saver on, originals go up by themselves first, and not in the zip and again later. */
  async function backUp(job: DriveWork): Promise<MissingMedia> {
    const { storageSaverOn } = await db.read(readSettings);
    if (!storageSaverOn || (await findMovable(parts)).length === 0)
      return makeBackup(job, 'user');
    await uploadOriginals(stepOf(job, 0, 2));
    return makeBackup(stepOf(job, 1, 2), 'user');
  }

  async function tidy(work: () => Promise<void>): Promise<void> {
    await runner.run('tidy', work);
  }

  return {
    drives,
    async connect(choice, leaveBehind) {
      const credential = await choice.signIn();
      if (credential === null) return false;
      return runner.run('connect', async (signal, onProgress) => {
        const drive = choice.open(credential);
        const leftCount = await copyOriginalsFrom(
          { ...parts, drive, signal, onProgress },
          openDrive
        );
        if (leftCount > 0 && !(await leaveBehind(leftCount)))
          throw new CancelledError();
        const { backupInstallId, journalBackup } = await db.read(readSettings);
        const backups = await listCompleteBackups(drive, signal);
        const isThere = backups.some(
          ({ name }) => name === journalBackup?.name
        );
        await secrets.save(credentialSecret(choice.id), credential);
        await change({
          backupProvider: choice.id,
          ...lastBackupAmong(backups, backupInstallId),
          journalBackup: isThere ? journalBackup : null,
        }).finally(() => (opened = null));
        await signOutOfAllBut(choice.id);
      });
    },
    setPassphrase: (passphrase) =>
      runner.run('passphrase', async () => {
        const key = await deriveKey(crypto, passphrase);
        await saveKey(secrets, key);
        await change({ backupKeyId: key.id });
      }),
    backUp: () => onDrive('backup', backUp),
    listBackups: async (signal) =>
      listCompleteBackups(await openDrive(), signal),
    restore: (backup, passphrase) =>
      onDrive('restore', (job) =>
        withStaging(job, () => restoreBackup(job, backup, passphrase))
      ),
    saver,
    bringOriginalsBack: async () =>
      (await onDrive('bringBack', bringOriginalsBack)) !== null,
    fetchOriginal: async (itemId, toPath, signal) =>
      fetchOriginal(await driveWorkOf(signal, () => undefined), itemId, toPath),
    cancel: (kind) =>
      kind === 'offload' ? saver.pause() : runner.cancel(kind),
    stop() {
      runner.cancel();
      return tidy(() => files.remove(STAGING_FOLDER));
    },
    async forget() {
      await tidy(async () => {
        opened = null;
        await signOutOfAllBut(null);
        await secrets.remove(KEYS_SECRET);
      });
      saver.clearStop();
    },
  };
}
