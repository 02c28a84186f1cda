import { firstRow, type SqlWriter } from '@/shared/db/sql';
import type { LatLon } from '@/shared/geo/sphere';

/** What leads to a point from the one before. */
export const StagedLink = { none: 0, line: 1, join: 2 } as const;

export interface ImportedPoint extends LatLon {
  ts: number;
  link: number;
}

const FIELDS = 4;

/** Batches wait apart from the points, so no reader of footprints can see half an import. */
export async function stageBatch(
  writer: SqlWriter,
  importId: number,
  points: readonly ImportedPoint[]
): Promise<void> {
  const packed = new Float64Array(points.length * FIELDS);
  let at = 0;
  for (const { lat, lon, ts, link } of points) {
    packed[at++] = lat;
    packed[at++] = lon;
    packed[at++] = ts;
    packed[at++] = link;
  }
  await writer.run(
    'INSERT INTO import_batches (importId, points) VALUES (?, ?)',
    [importId, new Uint8Array(packed.buffer)]
  );
}

/** Removes and returns the oldest batch of a published import. */
export async function takeBatch(
  writer: SqlWriter
): Promise<{ importId: number; points: ImportedPoint[] } | null> {
  const row = await firstRow<{
    id: number;
    importId: number;
    points: Uint8Array;
  }>(
    writer,
    `SELECT b.* FROM import_batches b CROSS JOIN imports i ON i.id = b.importId
     WHERE i.state = 'published' ORDER BY b.id LIMIT 1`
  );
  if (!row) return null;
  await writer.run('DELETE FROM import_batches WHERE id = ?', [row.id]);
  // Copied, because a blob need not start on an eight-byte boundary.
  const packed = new Float64Array(new Uint8Array(row.points).buffer);
  const points: ImportedPoint[] = [];
  for (let at = 0; at < packed.length; at += FIELDS)
    points.push({
      lat: packed[at],
      lon: packed[at + 1],
      ts: packed[at + 2],
      link: packed[at + 3],
    });
  return { importId: row.importId, points };
}
