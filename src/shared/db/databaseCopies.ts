import type { Database } from './database';
import type { Connection, SqlWriter } from './sql';

export interface DatabaseCopy extends Connection {
  /** Replaces every page of the live database in one transaction. Call it inside `maintain`. */
  overwrite(live: SqlWriter): Promise<void>;
}

/** Whole databases as files of the file store. */
export interface DatabaseCopies {
  /** Writes the database as of one moment, with nothing of deleted rows. No file may be there yet. */
  snapshot(db: Database, toPath: string): Promise<void>;
  open(path: string): Promise<DatabaseCopy>;
}
