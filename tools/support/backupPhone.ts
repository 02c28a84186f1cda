import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { adoptBackup, DEVICE_TABLES } from '@/app/storage/adoptBackup';
import { newMediaPath } from '@/entities/media/lib/mediaFiles';
import type { MediaItem } from '@/entities/media/lib/mediaItem';
import {
  createBackupService,
  IDLE_BACKUP,
  type BackupService,
  type BackupStatus,
} from '@/features/backup/lib/backupService';
import type { BackupParts } from '@/features/backup/lib/parts';
import type { DriveChoice, DriveProvider } from '@/shared/drive/driveProvider';

import { testCrypto } from './drives/folderDrive';
import { createFolderFiles } from './folderFiles';
import { createNodeCopies } from './nodeConnection';
import { openJournal, type Journal } from './testJournal';

export const LIVE_DATABASE = 'live.db';

/** One install of the app: a database and files in a folder, and the real backup service. */
export interface BackupPhone {
  folder: string;
  journal: Journal;
  parts: BackupParts;
  service: BackupService;
  status: BackupStatus;
  secrets: Map<string, string>;
  untidy: unknown[];
  attach(tripId: number, original: Uint8Array): Promise<void>;
  items(): Promise<MediaItem[]>;
  /** The SHA-256 of each item's original, fetched from the drive if need be. */
  originalHashes(): Promise<string[]>;
}

export const sha256 = (bytes: Uint8Array): string =>
  createHash('sha256').update(bytes).digest('hex');

export function choiceOf(id: string, drive: DriveProvider): DriveChoice {
  return {
    id,
    name: id,
    signIn: async () => `token-for-${id}`,
    open: () => drive,
  };
}

export async function openBackupPhone(
  folder: string,
  drives: DriveChoice[]
): Promise<BackupPhone> {
  mkdirSync(folder, { recursive: true });
  const journal = await openJournal(join(folder, LIVE_DATABASE));
  const { db, clock } = journal;
  const files = createFolderFiles(folder);
  const secrets = new Map<string, string>();
  const untidy: unknown[] = [];
  const status = { ...IDLE_BACKUP };
  const parts: BackupParts = {
    db,
    clock,
    files,
    drives,
    copies: createNodeCopies(folder),
    crypto: testCrypto,
    secrets: {
      read: async (name) => secrets.get(name) ?? null,
      save: async (name, value) => void secrets.set(name, value),
      remove: async (name) => void secrets.delete(name),
    },
    adopt: adoptBackup,
    deviceTables: DEVICE_TABLES,
    afterRestore: () => journal.recorder.permitEveryday(true),
    onUntidy: (error) => void untidy.push(error),
  };
  const service = createBackupService(parts, (change) =>
    Object.assign(status, change)
  );
  const items = () =>
    db.read((reader) =>
      reader.all<MediaItem>('SELECT * FROM media_items ORDER BY id')
    );

  async function store(bytes: Uint8Array): Promise<string> {
    const path = newMediaPath('jpg');
    const file = await files.create(path);
    await file.write(bytes);
    await file.close();
    return path;
  }

  return {
    folder,
    journal,
    parts,
    service,
    status,
    secrets,
    untidy,
    items,
    async attach(tripId, original) {
      const paths = [
        await store(original),
        await store(Buffer.from(`thumbnail of ${original.length}`)),
      ];
      await db.write((tx) =>
        tx.run(
          `INSERT INTO media_items (tripId, kind, localUri, thumbUri, captureTs, sizeBytes) VALUES (?, 'photo', ?, ?, 0, ?)`,
          [tripId, ...paths, original.length]
        )
      );
    },
    async originalHashes() {
      const hashes: string[] = [];
      for (const { id, offloaded, localUri } of await items()) {
        if (offloaded)
          await service.fetchOriginal(
            id,
            'cache/opened',
            new AbortController().signal
          );
        hashes.push(
          sha256(
            readFileSync(join(folder, offloaded ? 'cache/opened' : localUri))
          )
        );
      }
      return hashes;
    },
  };
}
