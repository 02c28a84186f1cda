import {
  backupDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';

import { readFreeBytes } from '@/shared/files/freeSpace';

import type { DatabaseCopy } from './databaseCopies';
import type { Connection, SqlReader } from './sql';

const handles = new WeakMap<SqlReader, SQLiteDatabase>();

function connect(file: SQLiteDatabase): Connection {
  const connection: Connection = {
    all: (sql, params = []) => file.getAllAsync(sql, params),
    async run(sql, params = []) {
      const { lastInsertRowId, changes } = await file.runAsync(sql, params);
      return { lastRowId: lastInsertRowId, changes };
    },
    exec: (sql) => file.execAsync(sql),
    freeBytes: readFreeBytes,
    close: () => file.closeAsync(),
  };
  handles.set(connection, file);
  return connection;
}

export async function openExpoConnection(
  fileName: string
): Promise<Connection> {
  return connect(await openDatabaseAsync(fileName));
}

/** The library's own object behind what `read` and `maintain` hand to a job. */
export function handleOf(connection: SqlReader): SQLiteDatabase {
  const file = handles.get(connection);
  if (!file) throw new Error('Not an expo-sqlite connection.');
  return file;
}

export function connectToCopy(file: SQLiteDatabase): DatabaseCopy {
  return {
    ...connect(file),
    overwrite: (live) =>
      backupDatabaseAsync({
        sourceDatabase: file,
        destDatabase: handleOf(live),
      }),
  };
}
