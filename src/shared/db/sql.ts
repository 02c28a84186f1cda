export type SqlValue = string | number | null | Uint8Array;

export interface SqlReader {
  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
}

export interface SqlWriter extends SqlReader {
  run(
    sql: string,
    params?: SqlValue[]
  ): Promise<{ lastRowId: number; changes: number }>;
  /** Runs several statements, with no parameters. */
  exec(sql: string): Promise<void>;
}

/** One open SQLite file. Each platform supplies one. */
export interface Connection extends SqlWriter {
  /** On the disk that holds it. */
  freeBytes(): Promise<number>;
  close(): Promise<void>;
}

export async function firstRow<Row>(
  reader: SqlReader,
  sql: string,
  params?: SqlValue[]
): Promise<Row | null> {
  return (await reader.all<Row>(sql, params))[0] ?? null;
}
