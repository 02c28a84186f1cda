import type { Cryptography } from '@/shared/crypto/crypto';
import type { Database } from '@/shared/db/database';
import type { DatabaseCopies } from '@/shared/db/databaseCopies';
import type { Connection } from '@/shared/db/sql';
import type { DriveChoice } from '@/shared/drive/driveProvider';
import type { FileStore } from '@/shared/files/fileStore';
import type { SecretStore } from '@/shared/secrets/secretStore';
import type { Clock } from '@/shared/time/clock';

import type { OnProgress } from './fileChunks';
import type { Remote } from './sealedStream';

/** Holds what a running job has under way. Nothing in it is needed afterwards. */
export const STAGING_FOLDER = 'staging';
export const DATABASE_ENTRY = 'journal.sqlite';
export const STAGED_DATABASE = `${STAGING_FOLDER}/${DATABASE_ENTRY}`;

export interface BackupParts {
  db: Database;
  files: FileStore;
  copies: DatabaseCopies;
  crypto: Cryptography;
  secrets: SecretStore;
  clock: Clock;
  drives: DriveChoice[];
  /** Migrates a backup's database, and ends what it was recording. */
  adopt(connection: Connection): Promise<Database>;
  /** Tables about this phone rather than the journal. A restore keeps their rows. */
  deviceTables: string[];
  /** Starts recording again, and does what a launch would for the new data. */
  afterRestore(): Promise<void>;
  /** Tells of clean-up that failed. The job's own result stands. */
  onUntidy(error: unknown): void;
}

export interface DriveWork extends BackupParts, Remote {
  onProgress: OnProgress;
}

export async function withStaging<T>(
  { files, onUntidy }: BackupParts,
  work: () => Promise<T>
): Promise<T> {
  await files.remove(STAGING_FOLDER);
  return work().finally(() => files.remove(STAGING_FOLDER).catch(onUntidy));
}

/** One of a job's steps, with an equal share of its progress. */
export function stepOf(
  job: DriveWork,
  index: number,
  count: number
): DriveWork {
  return {
    ...job,
    onProgress: (share) => job.onProgress((index + share) / count),
  };
}
