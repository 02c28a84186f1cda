import {
  appendPoints,
  cutSegments,
  markEdited,
  type Cut,
  type NewPoint,
  type NewSegment,
} from '@/entities/footprint/lib/pointWriter';
import { REGIONS_WANTED_TOPIC } from '@/entities/region/lib/region';
import type { Transaction } from '@/shared/db/database';
import { firstRow, type SqlReader } from '@/shared/db/sql';

import { StagedLink, takeBatch, type ImportedPoint } from './importBatches';
import { discardImport } from './importStore';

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
  tx.changed(REGIONS_WANTED_TOPIC);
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
  SELECT p.id, p.segmentId
  FROM segments s CROSS JOIN points p ON p.segmentId = s.id AND p.accepted = 1
  WHERE s.importId = ? ORDER BY s.id DESC, p.id DESC`;

async function addBatch(
  tx: Transaction,
  importId: number,
  imported: ImportedPoint[]
): Promise<void> {
  const additions: { segment: number | NewSegment; points: NewPoint[] }[] = [];
  if (imported[0].link !== StagedLink.none) {
    const [last] = await tx.all<Cut>(`${SELECT_IMPORT_END} LIMIT 1`, [
      importId,
    ]);
    additions.push({ segment: last.segmentId, points: [] });
  }
  for (const { lat, lon, ts, link } of imported) {
    if (link === StagedLink.none)
      additions.push({
        segment: {
          source: 'import',
          tripId: null,
          importId,
          stretchId: null,
          edited: 0,
        },
        points: [],
      });
    additions[additions.length - 1].points.push({
      lat,
      lon,
      ts,
      accuracyM: null,
      speedMps: null,
      accepted: 1,
    });
  }
  const points = await appendPoints(tx, additions);
  const joined = points.filter(
    (_, at) => imported[at].link === StagedLink.join
  );
  await markEdited(
    tx,
    joined.map(({ segmentId }) => segmentId)
  );
}
