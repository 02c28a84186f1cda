import type { Connection, SqlReader, SqlWriter } from './sql';
import { isStorageError } from './storageError';

/** What a commit changed: topics such as `trips`, each with the keys that its writer named. */
export type Changes = ReadonlyMap<string, ReadonlySet<number>>;

/** The topic for when all data was erased or replaced. */
export const EVERYTHING_TOPIC = 'everything';

export interface Transaction extends SqlWriter {
  /** Tells subscribers after the commit. Queries whose key starts with the topic are read again. */
  changed(topic: string, keys?: Iterable<number>): void;
}

export interface WriteOptions {
  /** Goes ahead of the jobs that wait. */
  urgent: boolean;
  /**
   * With false, the commit does not wait for the disk. It survives the app's death, and a power
   * cut can undo it whole. Never for a write that something outside the database relies on.
   */
  flushes?: boolean;
}

/**
 * The one queue in front of SQLite. Reads wait in it too, so they never see half a
 * transaction. A job that calls the database again, not its argument, waits for ever.
 */
export interface Database {
  read<T>(job: (reader: SqlReader) => Promise<T>): Promise<T>;
  write<T>(
    job: (tx: Transaction) => Promise<T>,
    options?: WriteOptions
  ): Promise<T>;
  /** For what SQLite refuses inside a transaction: pragmas, VACUUM, ATTACH. */
  maintain<T>(job: (writer: SqlWriter) => Promise<T>): Promise<T>;
  subscribe(listener: (changes: Changes) => void): () => void;
  /** Tells subscribers of a change that no transaction made. */
  announce(topics: string[]): void;
  freeBytes: Connection['freeBytes'];
  close(): Promise<void>;
}

/** With a write-ahead log, this level flushes only at checkpoints. */
const SYNCHRONOUS_NORMAL = 1;

export function createDatabase(connection: Connection): Database {
  const urgentJobs: (() => Promise<void>)[] = [];
  const otherJobs: (() => Promise<void>)[] = [];
  const listeners = new Set<(changes: Changes) => void>();
  let draining = false;
  /** The level to go back to, while commits are not flushed. */
  let usualSynchronous: number | null = null;

  async function drain(): Promise<void> {
    draining = true;
    for (let job; (job = urgentJobs.shift() ?? otherJobs.shift());) await job();
    draining = false;
  }

  function enqueue<T>(job: () => Promise<T>, urgent = false): Promise<T> {
    return new Promise((resolve, reject) => {
      (urgent ? urgentJobs : otherJobs).push(() =>
        Promise.resolve().then(job).then(resolve, reject)
      );
      if (!draining) void drain();
    });
  }

  /** Apart from the commit, so that a listener's fault never reads as a failed write. */
  function notify(changes: Changes): void {
    for (const listener of listeners)
      void Promise.resolve(changes).then(listener);
  }

  async function transact<T>(job: (tx: Transaction) => Promise<T>): Promise<T> {
    const changes = new Map<string, Set<number>>();
    const changed: Transaction['changed'] = (topic, keys = []) => {
      const known = changes.get(topic) ?? new Set();
      for (const key of keys) known.add(key);
      changes.set(topic, known);
    };
    let result: T;
    await connection.exec('BEGIN IMMEDIATE');
    try {
      result = await job({ ...connection, changed });
      await connection.exec('COMMIT');
    } catch (error) {
      // On a full disk SQLite has rolled back already, and this would hide the cause.
      await connection.exec('ROLLBACK').catch(() => undefined);
      // A write-ahead log that cannot grow is used again from its start once it is emptied.
      if (isStorageError(error))
        await connection.exec('PRAGMA wal_checkpoint').catch(() => undefined);
      throw error;
    }
    if (changes.size > 0) notify(changes);
    return result;
  }

  async function setFlushing(flushes: boolean): Promise<void> {
    if (flushes === (usualSynchronous === null)) return;
    const [{ synchronous }] = await connection.all<{ synchronous: number }>(
      'PRAGMA synchronous'
    );
    await connection.exec(
      `PRAGMA synchronous = ${usualSynchronous ?? Math.min(synchronous, SYNCHRONOUS_NORMAL)}`
    );
    usualSynchronous = flushes ? null : synchronous;
  }

  return {
    read: (job) => enqueue(() => job(connection)),
    write: (job, options) =>
      enqueue(
        () => setFlushing(options?.flushes ?? true).then(() => transact(job)),
        options?.urgent
      ),
    maintain: (job) =>
      enqueue(() => setFlushing(true).then(() => job(connection))),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    announce: (topics) =>
      notify(new Map(topics.map((topic) => [topic, new Set()]))),
    freeBytes: () => connection.freeBytes(),
    close: () => enqueue(() => connection.close()),
  };
}
