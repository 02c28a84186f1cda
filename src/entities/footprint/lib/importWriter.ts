import type { PathPoint } from '@/entities/fog/lib/storing/fogWriter';
import type { Transaction } from '@/shared/db/database';
import { nextId } from '@/shared/db/insertRows';
import { firstRow, type SqlReader } from '@/shared/db/sql';

import { deriveFromPaths, type Cut, type Path } from './derivedData';
import type { Point, Segment } from './footprint';
import { Link, takeBatch, type ImportedPoint } from './importBatches';
import { discardImport } from './importStore';
import { cutSegments, insertPoints, insertSegments } from './pointWriter';

const POINTS_PER_REMOVAL = 250;

export async function countPendingBatches(reader: SqlReader): Promise<number> {
  const [{ count }] = await reader.all<{ count: number }>(
    `SELECT count(*) AS count FROM import_batches
     WHERE importId IN (SELECT id FROM imports WHERE state = 'published')`
  );
  return count;
}

/** One short step: it adds a published batch, or else removes a part of a replaced import. */
export async function advanceImports(
  tx: Transaction
): Promise<'added' | 'removed' | 'idle'> {
  const batch = await takeBatch(tx);
  if (batch) {
    await addBatch(tx, batch.importId, batch.points);
    return 'added';
  }
  const dropped = await firstRow<{ id: number }>(
    tx,
    `SELECT id FROM imports WHERE state = 'dropped'`
  );
  if (!dropped) return 'idle';
  const cuts = await tx.all<Cut>(
    `SELECT segmentId, min(id) AS fromPointId FROM (${SELECT_IMPORT_END} LIMIT ${POINTS_PER_REMOVAL})
     GROUP BY segmentId`,
    [dropped.id]
  );
  if (cuts.length > 0) await cutSegments(tx, cuts);
  else await discardImport(tx, dropped.id);
  return 'removed';
}

const SELECT_IMPORT_END = `
  SELECT p.id, p.lat, p.lon, p.ts, p.segmentId
  FROM segments s CROSS JOIN points p ON p.segmentId = s.id AND p.accepted = 1
  WHERE s.importId = ? ORDER BY s.id DESC, p.id DESC`;

async function addBatch(
  tx: Transaction,
  importId: number,
  imported: ImportedPoint[]
): Promise<void> {
  const last = await firstRow<PathPoint & { segmentId: number }>(
    tx,
    `${SELECT_IMPORT_END} LIMIT 1`,
    [importId]
  );
  let segmentId = await nextId(tx, 'segments');
  let pointId = await nextId(tx, 'points');
  const paths: Path[] = [];
  const points: Point[] = [];
  const joinedIds = new Set<number>();
  if (last && imported[0].link !== Link.none)
    paths.push({ segmentId: last.segmentId, tripId: null, points: [last] });

  for (const { lat, lon, ts, link } of imported) {
    if (link === Link.none)
      paths.push({ segmentId: segmentId++, tripId: null, points: [] });
    const path = paths[paths.length - 1];
    if (link === Link.join) joinedIds.add(path.segmentId);
    const point: Point = {
      id: pointId++,
      segmentId: path.segmentId,
      lat,
      lon,
      accuracyM: null,
      speedMps: null,
      ts,
      accepted: 1,
    };
    points.push(point);
    path.points.push(point);
  }

  const segments = paths.map((path): Segment => ({
    id: path.segmentId,
    source: 'import',
    tripId: null,
    importId,
    stretchId: null,
    startTs: path.points[0].ts,
    endTs: path.points[path.points.length - 1].ts,
    edited: joinedIds.has(path.segmentId) ? 1 : 0,
  }));
  if (segments[0].id === last?.segmentId) {
    const { id, endTs, edited } = segments.shift()!;
    await tx.run(
      'UPDATE segments SET endTs = ?, edited = max(edited, ?) WHERE id = ?',
      [endTs, edited, id]
    );
  }
  await insertSegments(tx, segments);
  await insertPoints(tx, points);
  await deriveFromPaths(tx, paths);
}
