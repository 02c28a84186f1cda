import Sqlite from 'better-sqlite3';

import type { Connection, SqlValue } from '@/shared/db/sql';

/** Real SQLite for tools and tests. Like the phone's, it prepares each statement afresh. */
export function openNodeConnection(path = ':memory:'): Connection {
  const file = new Sqlite(path);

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
    close: () => attempt(() => void file.close()),
  };
}
