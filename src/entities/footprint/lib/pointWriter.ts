import type { Transaction } from '@/shared/db/database';
import { insertRows } from '@/shared/db/insertRows';

import { deriveFromCuts, type Cut } from './derivedData';
import type { Point, Segment } from './footprint';

const SEGMENT_COLUMNS = [
  'id',
  'source',
  'tripId',
  'importId',
  'stretchId',
  'startTs',
  'endTs',
  'edited',
] as const;
const POINT_COLUMNS = [
  'id',
  'segmentId',
  'lat',
  'lon',
  'accuracyM',
  'speedMps',
  'ts',
  'accepted',
] as const;

export function insertSegments(
  tx: Transaction,
  segments: Segment[]
): Promise<void> {
  return insertRows(tx, 'segments', SEGMENT_COLUMNS, segments);
}

export function insertPoints(tx: Transaction, points: Point[]): Promise<void> {
  return insertRows(tx, 'points', POINT_COLUMNS, points);
}

/** Sets these segments' times from their first and last accepted points, if they have any. */
export async function retimeSegments(
  tx: Transaction,
  segmentIds: number[]
): Promise<void> {
  const endPointTs = (order: string) =>
    `(SELECT ts FROM points WHERE segmentId = segments.id AND accepted = 1 ORDER BY id ${order} LIMIT 1)`;
  await tx.run(
    `UPDATE segments
     SET startTs = coalesce(${endPointTs('ASC')}, startTs), endTs = coalesce(${endPointTs('DESC')}, endTs)
     WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(segmentIds)]
  );
}

/** Removes accepted points, the segments that this empties, and their fog. */
export async function cutSegments(tx: Transaction, cuts: Cut[]): Promise<void> {
  const segmentIds = cuts.map(({ segmentId }) => segmentId);
  await tx.run(
    `DELETE FROM points WHERE id IN (
       SELECT p.id FROM json_each(?) cut CROSS JOIN points p
       ON p.segmentId = cut.value ->> 'segmentId' AND p.accepted = 1 AND p.id >= cut.value ->> 'fromPointId')`,
    [JSON.stringify(cuts)]
  );
  await deriveFromCuts(tx, cuts);
  await tx.run(
    `DELETE FROM segments WHERE id IN (SELECT value FROM json_each(?))
     AND NOT EXISTS (SELECT 1 FROM points WHERE segmentId = segments.id)`,
    [JSON.stringify(segmentIds)]
  );
  await retimeSegments(tx, segmentIds);
}
