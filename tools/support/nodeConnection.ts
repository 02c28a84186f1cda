import { mkdirSync, statfsSync } from 'node:fs';
import { dirname, join } from 'node:path';

import Sqlite from 'better-sqlite3';

import type { DatabaseCopies } from '@/shared/db/databaseCopies';
import type { Connection, SqlReader, SqlValue } from '@/shared/db/sql';

/** Real SQLite for tools and tests. Like the phone's, it prepares each statement afresh. */
export function openNodeConnection(path = ':memory:'): Connection {
  return connect(new Sqlite(path));
}

async function pathOf(reader: SqlReader): Promise<string> {
  return (await reader.all<{ file: string }>('PRAGMA database_list'))[0].file;
}

/** As on the phone, for a database on disk and a file store in this folder. */
export function createNodeCopies(folder: string): DatabaseCopies {
  return {
    async snapshot(db, toPath) {
      mkdirSync(dirname(join(folder, toPath)), { recursive: true });
      const second = openNodeConnection(await db.read(pathOf));
      await second
        .run('VACUUM INTO ?', [join(folder, toPath)])
        .finally(second.close);
    },
    async open(path) {
      const file = new Sqlite(join(folder, path));
      return {
        ...connect(file),
        overwrite: async (live) => void (await file.backup(await pathOf(live))),
      };
    },
  };
}

function connect(file: Sqlite.Database): Connection {
  async function attempt<T>(call: () => T): Promise<T> {
    try {
      return call();
    } catch (error) {
      // The addon's own error class belongs to whichever Jest sandbox loaded it first.
      throw new Error((error as Error).message);
    }
  }

  return {
    all: <Row>(sql: string, params: SqlValue[] = []) =>
      attempt(() => file.prepare(sql).all(params) as Row[]),
    run: (sql, params = []) =>
      attempt(() => {
        const { lastInsertRowid, changes } = file.prepare(sql).run(params);
        return { lastRowId: Number(lastInsertRowid), changes };
      }),
    exec: (sql) => attempt(() => void file.exec(sql)),
    async freeBytes() {
      if (file.memory) return Infinity;
      const { bavail, bsize } = statfsSync(file.name);
      return bavail * bsize;
    },
    close: () => attempt(() => void file.close()),
  };
}
