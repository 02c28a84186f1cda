import type { Transaction } from '@/shared/db/database';
import { firstRow, type SqlReader, type SqlWriter } from '@/shared/db/sql';

/** An import came, went, or finished a part of its work. */
export const IMPORTS_TOPIC = 'imports';

export type ImportFormat = 'gpx' | 'kml';

/** One chosen file: a track file or an archive. */
export interface Import {
  id: number;
  fileName: string;
  format: ImportFormat;
  fingerprint: string;
  importedAt: number;
  pointCount: number;
  /** Staged ones are unseen, and dropped ones are on their way out. */
  state: 'staged' | 'published' | 'dropped';
  joinsGaps: 0 | 1;
  addsTrips: 0 | 1;
  /** It filled the disk, and waits for the user to go on or remove it. */
  isHeld: 0 | 1;
  /** Release 0.1.1 kept no list of an import's tracks. */
  knowsOutings: 0 | 1;
  lastPointId: number | null;
}

export async function beginImport(
  writer: SqlWriter,
  fileName: string,
  importedAt: number
): Promise<number> {
  const { lastRowId } = await writer.run(
    `INSERT INTO imports (fileName, format, importedAt, pointCount, state, knowsOutings)
     VALUES (?, 'gpx', ?, 0, 'staged', 1)`,
    [fileName, importedAt]
  );
  return lastRowId;
}

export function readImport(
  reader: SqlReader,
  importId: number
): Promise<Import | null> {
  return firstRow(reader, 'SELECT * FROM imports WHERE id = ?', [importId]);
}

export async function updateImport(
  writer: SqlWriter,
  importId: number,
  values: Partial<Omit<Import, 'id'>>
): Promise<void> {
  const assignments = Object.keys(values).map((column) => `${column} = ?`);
  await writer.run(`UPDATE imports SET ${assignments.join()} WHERE id = ?`, [
    ...Object.values(values),
    importId,
  ]);
}

/** It only marks them. `settleImports` does the rest. */
export async function dropImports(
  tx: Transaction,
  importIds: readonly number[]
): Promise<void> {
  await tx.run(
    `UPDATE imports SET state = 'dropped' WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(importIds)]
  );
  tx.changed(IMPORTS_TOPIC);
}

/** For launch, when no preview is open. */
export async function discardStagedImports(writer: SqlWriter): Promise<void> {
  await writer.run(
    `UPDATE imports SET state = 'dropped', pointCount = 0 WHERE state = 'staged'`
  );
}

/** Stops or restarts all imports that are still settling. */
export async function holdImports(
  tx: Transaction,
  isHeld: 0 | 1
): Promise<void> {
  await tx.run(
    `UPDATE imports SET isHeld = ? WHERE state = 'published'
     AND EXISTS (SELECT 1 FROM import_batches WHERE importId = imports.id)`,
    [isHeld]
  );
  tx.changed(IMPORTS_TOPIC);
}

/** The import of these same points, if there is one. Release 0.1.1's fingerprints have only the part before any space. */
export function readEarlierImport(
  reader: SqlReader,
  fingerprint: string
): Promise<Import | null> {
  return firstRow(
    reader,
    `SELECT * FROM imports WHERE fingerprint IN (?, ?) AND state = 'published' ORDER BY id DESC`,
    [fingerprint, fingerprint.split(' ')[0]]
  );
}
