import type { SqlValue, SqlWriter } from '@/shared/db/sql';

const ROWS_PER_STATEMENT = 400;

/** Writes whole rows, many to a statement. For rows with blobs, which JSON cannot carry. */
export async function replaceRows(
  writer: SqlWriter,
  table: string,
  rows: readonly SqlValue[][]
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    const marks = `(${batch[0].map(() => '?').join()})`;
    await writer.run(
      `INSERT OR REPLACE INTO ${table} VALUES ${batch.map(() => marks).join()}`,
      batch.flat()
    );
  }
}
