import { chmodSync, copyFileSync, existsSync } from 'node:fs';

import { openNodeConnection } from '@tools/support/nodeConnection';

const FIRST_TABLES = ['trips', 'segments', 'points'];

async function findFault(path: string): Promise<string | null> {
  const connection = openNodeConnection(path);
  try {
    const [{ quick_check: verdict }] = await connection.all<{
      quick_check: string;
    }>('PRAGMA quick_check(1)');
    if (verdict !== 'ok') return `The database is damaged: ${verdict}`;
    const tables = await connection.all<{ name: string }>(
      'SELECT name FROM sqlite_schema'
    );
    return FIRST_TABLES.every((table) =>
      tables.some(({ name }) => name === table)
    )
      ? null
      : 'This is not a Fog Map database.';
  } catch (error) {
    return `The database is damaged: ${(error as Error).message}`;
  } finally {
    await connection.close();
  }
}

/** A plain copy of a read-only file is read-only too. */
export function copyWritable(fromPath: string, toPath: string): void {
  copyFileSync(fromPath, toPath);
  chmodSync(toPath, 0o600);
}

/** SQLite never opens the original, since even a read can fold its WAL into it. */
export async function copyDatabase(
  fromPath: string,
  toPath: string
): Promise<void> {
  copyWritable(fromPath, toPath);
  if (existsSync(`${fromPath}-wal`))
    copyWritable(`${fromPath}-wal`, `${toPath}-wal`);
  const fault = await findFault(toPath);
  if (fault) throw new Error(fault);
}
