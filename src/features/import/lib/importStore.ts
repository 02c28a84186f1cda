import { firstRow, type SqlReader, type SqlWriter } from '@/shared/db/sql';

export type ImportFormat = 'gpx' | 'kml';

export interface Import {
  fileName: string;
  format: ImportFormat;
  fingerprint: string;
  importedAt: number;
  pointCount: number;
}

export async function beginImport(
  writer: SqlWriter,
  { fileName, format, fingerprint, importedAt, pointCount }: Import
): Promise<number> {
  const { lastRowId } = await writer.run(
    `INSERT INTO imports (fileName, format, fingerprint, importedAt, pointCount, state)
     VALUES (?, ?, ?, ?, ?, 'staged')`,
    [fileName, format, fingerprint, importedAt, pointCount]
  );
  return lastRowId;
}

/** From here on the import is certain. It replaces any earlier one of the same points. */
export async function publishImport(
  writer: SqlWriter,
  importId: number
): Promise<void> {
  await writer.run(
    `UPDATE imports SET state = iif(id = ?, 'published', 'dropped')
     WHERE fingerprint = (SELECT fingerprint FROM imports WHERE id = ?)`,
    [importId, importId]
  );
}

/** For an import that has no segments. Its batches go with it. */
export async function discardImport(
  writer: SqlWriter,
  importId: number
): Promise<void> {
  await writer.run('DELETE FROM imports WHERE id = ?', [importId]);
}

export async function discardStagedImports(writer: SqlWriter): Promise<void> {
  await writer.run(`DELETE FROM imports WHERE state = 'staged'`);
}

/** The import of these same points, if anything is left of it. */
export function readEarlierImport(
  reader: SqlReader,
  fingerprint: string
): Promise<Import | null> {
  return firstRow(
    reader,
    `SELECT * FROM imports WHERE fingerprint = ? AND state = 'published'
     AND EXISTS (SELECT 1 FROM segments WHERE importId = imports.id)`,
    [fingerprint]
  );
}
