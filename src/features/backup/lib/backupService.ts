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

import { findBackups, type Backup } from './backupList';
import type { OnProgress } from './fileChunks';
import { deriveKey } from './head';
import { createJobRunner, type JobKind, type RunningJob } from './jobRunner';
import { KEYS_SECRET, saveKey } from './keyring';
import { makeBackup, type BackupReport } from './makeBackup';
import {
  bringOriginalsBack,
  copyOriginalsFrom,
  fetchOriginal,
  offloadOriginals,
  readOffloadable,
} from './originals';
import { STAGING_FOLDER, type BackupParts, type DriveWork } from './parts';
import { restoreBackup } from './restoreBackup';

const credentialSecret = (driveId: string) => `drive-${driveId}`;

export interface BackupStatus {
  job: RunningJob | null;
  /** Why the saver last stopped. It runs unasked, so it has nobody to throw to. */
  saverError: unknown;
}

export const IDLE_BACKUP: BackupStatus = { job: null, saverError: null };

/** A job gives false if it was cancelled. */
export interface BackupService {
  drives: DriveChoice[];
  /** Signs in, and brings offloaded originals along. `leaveBehind` is asked if some cannot come. */
  connect(
    choice: DriveChoice,
    leaveBehind: (count: number) => Promise<boolean>
  ): Promise<boolean>;
  setPassphrase(passphrase: string): Promise<boolean>;
  /** Gives null if it was cancelled. */
  backUp(): Promise<BackupReport | null>;
  listBackups(signal?: AbortSignal): Promise<Backup[]>;
  restore(backup: Backup, passphrase: string): Promise<boolean>;
  /** Offloads what is due, if the saver is on. A failure goes to the status. */
  runSaver(): Promise<void>;
  bringOriginalsBack(): Promise<boolean>;
  fetchOriginal(
    itemId: number,
    toPath: string,
    signal: AbortSignal
  ): Promise<void>;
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
  let saving: Promise<void> | null = null;
  let saverAsked = false;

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

  function onDrive(
    kind: JobKind,
    work: (job: DriveWork) => Promise<void>
  ): Promise<boolean> {
    return runner.run(kind, async (signal, onProgress) =>
      work(await driveWorkOf(signal, onProgress))
    );
  }

  async function staging(work: () => Promise<void>): Promise<void> {
    await files.remove(STAGING_FOLDER);
    await work().finally(() =>
      files.remove(STAGING_FOLDER).catch(parts.onUntidy)
    );
  }

  async function signOutOfAllBut(keptId: string | null): Promise<void> {
    for (const { id } of drives)
      if (id !== keptId) await secrets.remove(credentialSecret(id));
  }

  const isSaverDue = () =>
    db.read(
      async (reader) =>
        (await readSettings(reader)).storageSaverOn &&
        (await readOffloadable(reader)).length > 0
    );

  /** Goes round again for what was attached meanwhile, unless it failed or was stopped. */
  async function save(): Promise<void> {
    try {
      while (saverAsked) {
        saverAsked = false;
        if (!(await isSaverDue())) continue;
        const finished = await onDrive('offload', async (job) => {
          if (await isSaverDue()) await offloadOriginals(job);
        });
        if (!finished) break;
      }
      onStatus({ saverError: null });
    } catch (saverError) {
      onStatus({ saverError });
    }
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
        const { backupInstallId } = await db.read(readSettings);
        const lastOwn = findBackups(await drive.list(signal)).find(
          ({ complete, installId }) => complete && installId === backupInstallId
        );
        await secrets.save(credentialSecret(choice.id), credential);
        await change({
          backupProvider: choice.id,
          lastBackupAt: lastOwn?.createdAt ?? null,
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
    async backUp() {
      let report: BackupReport | null = null;
      await onDrive('backup', (job) =>
        staging(async () => void (report = await makeBackup(job)))
      );
      return report;
    },
    listBackups: async (signal) =>
      findBackups(await (await openDrive()).list(signal)).filter(
        ({ complete }) => complete
      ),
    restore: (backup, passphrase) =>
      onDrive('restore', (job) =>
        staging(() => restoreBackup(job, backup, passphrase))
      ),
    runSaver() {
      saverAsked = true;
      return (saving ??= save().finally(() => (saving = null)));
    },
    bringOriginalsBack: () => onDrive('bringBack', bringOriginalsBack),
    fetchOriginal: async (itemId, toPath, signal) =>
      fetchOriginal(await driveWorkOf(signal, () => undefined), itemId, toPath),
    cancel: runner.cancel,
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
      onStatus({ saverError: null });
    },
  };
}
