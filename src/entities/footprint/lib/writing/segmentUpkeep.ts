import {
  blockOf,
  POINT_IDS_PER_BLOCK,
  type Stamp,
} from '@/entities/fog/lib/storing/clearing';
import {
  retimeStamped,
  type ReadPoints,
  type SegmentCut,
} from '@/entities/fog/lib/storing/fogWriter';
import { restampBlock } from '@/entities/fog/lib/storing/restamp';
import type { Transaction } from '@/shared/db/database';
import type { SqlReader } from '@/shared/db/sql';

import type { Segment } from '../footprint';
import { readPath } from '../reading/pointReader';

export const pathsOf =
  (reader: SqlReader): ReadPoints =>
  (segmentId, fromId, toId) =>
    readPath(reader, segmentId, fromId, toId);

/** Sets these segments' times from their first and last accepted points, if they have any. */
export async function retimeSegments(
  tx: Transaction,
  segmentIds: number[]
): Promise<void> {
  if (segmentIds.length === 0) return;
  const endPointTs = (order: string) =>
    `(SELECT ts FROM points WHERE segmentId = segments.id AND accepted = 1 ORDER BY id ${order} LIMIT 1)`;
  // Apart and only on a change, because SQLite rewrites the index pages of any column that is set.
  for (const [column, order] of [
    ['startTs', 'ASC'],
    ['endTs', 'DESC'],
  ])
    await tx.run(
      `UPDATE segments SET ${column} = ${endPointTs(order)}
       WHERE id IN (SELECT value FROM json_each(?)) AND ${column} != ${endPointTs(order)}`,
      [JSON.stringify(segmentIds)]
    );
}

/** Removes these segments' rejected points. Nothing derives from them. */
export async function forgetRejected(
  tx: Transaction,
  segmentIds: readonly number[]
): Promise<void> {
  await tx.run(
    'DELETE FROM points WHERE segmentId IN (SELECT value FROM json_each(?)) AND accepted = 0',
    [JSON.stringify(segmentIds)]
  );
}

/** Makes a segment's stamps around a point id match its points, and gives the old ones. */
export async function restampAround(
  tx: Transaction,
  { id, tripId }: Pick<Segment, 'id' | 'tripId'>,
  pointId: number
): Promise<Stamp[]> {
  const startId = blockOf(pointId) * POINT_IDS_PER_BLOCK;
  const [{ beforeId }] = await tx.all<{ beforeId: number | null }>(
    'SELECT max(id) AS beforeId FROM points WHERE segmentId = ? AND accepted = 1 AND id < ?',
    [id, startId]
  );
  const endId = startId + POINT_IDS_PER_BLOCK - 1;
  const points = await readPath(tx, id, beforeId ?? startId, endId);
  return restampBlock(tx, pointId, { segmentId: id, tripId, points });
}

/** Brings back the fog along the lines that led on from deleted points into other segments. */
export async function dropLostLeads(
  tx: Transaction,
  cuts: readonly SegmentCut[]
): Promise<void> {
  const lowestId = cuts.reduce(
    (id, cut) => Math.min(id, cut.fromPointId),
    Infinity
  );
  await dropLeads(
    tx,
    'leadPointId >= ? AND NOT EXISTS (SELECT 1 FROM points WHERE points.id = leadPointId)',
    lowestId
  );
}

/** Brings back the fog along the line that leads into a segment, if one does. */
export function dropLead(tx: Transaction, segmentId: number): Promise<void> {
  return dropLeads(tx, 'id = ? AND leadPointId IS NOT NULL', segmentId);
}

async function dropLeads(
  tx: Transaction,
  condition: string,
  id: number
): Promise<void> {
  const followers = await tx.all<Segment & { firstId: number | null }>(
    `UPDATE segments SET leadPointId = NULL WHERE ${condition}
     RETURNING id, tripId, (SELECT min(p.id) FROM points p WHERE p.segmentId = segments.id AND accepted = 1) AS firstId`,
    [id]
  );
  for (const { firstId, ...segment } of followers)
    if (firstId !== null)
      await retimeStamped(
        tx,
        await restampAround(tx, segment, firstId),
        pathsOf(tx)
      );
}
