import type { SqlValue, SqlWriter } from './sql';

const ROWS_PER_CALL = 500;

/** Many rows a call, bound rather than sent as JSON so that coordinates keep every bit. */
export async function insertRows<Column extends string>(
  writer: SqlWriter,
  table: string,
  columns: readonly Column[],
  rows: readonly Record<Column, SqlValue>[]
): Promise<void> {
  const slots = `(${columns.map(() => '?').join()})`;
  for (let start = 0; start < rows.length; start += ROWS_PER_CALL) {
    const slice = rows.slice(start, start + ROWS_PER_CALL);
    const values: SqlValue[] = [];
    for (const row of slice)
      for (const column of columns) values.push(row[column]);
    await writer.run(
      `INSERT INTO ${table} (${columns.join()}) VALUES ${slice.map(() => slots).join()}`,
      values
    );
  }
}

/** The next id of an AUTOINCREMENT table, for rows that refer to each other before they are inserted. */
export async function nextId(
  writer: SqlWriter,
  table: string
): Promise<number> {
  const [row] = await writer.all<{ seq: number }>(
    'SELECT seq FROM sqlite_sequence WHERE name = ?',
    [table]
  );
  return (row?.seq ?? 0) + 1;
}
