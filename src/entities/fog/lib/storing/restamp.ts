import type { Transaction } from '@/shared/db/database';
import type { SqlReader } from '@/shared/db/sql';

import {
  blockOf,
  clearPath,
  NO_TRIP,
  type FogPath,
  type Stamp,
} from './clearing';
import { retimeStamped, type ReadPoints } from './fogWriter';
import { saveStamps, selectStamps } from './stamps';

/** In streets walked for years, one stamp can mean reading thousands of others. */
const STAMPS_PER_STEP = 6;

const WAITING_STAMPS = `fog_credit_backlog b CROSS JOIN fog_visits
  ON fog_visits.segmentId = b.segmentId AND (fog_visits.block, fog_visits.tileKey) > (b.block, b.tileKey)`;

/** Hands a range of point ids' stamps to another segment. Blocks at its ends must then be restamped. */
export async function moveStamps(
  tx: Transaction,
  from: { segmentId: number; fromPointId: number; toPointId: number },
  toSegmentId: number
): Promise<void> {
  await tx.run(
    'UPDATE fog_visits SET segmentId = ? WHERE segmentId = ? AND block > ? AND block < ?',
    [
      toSegmentId,
      from.segmentId,
      blockOf(from.fromPointId),
      blockOf(from.toPointId),
    ]
  );
  // Any that wait for `creditStep` still do.
  await tx.run(
    'REPLACE INTO fog_credit_backlog SELECT ?, -1, 0 FROM fog_credit_backlog WHERE segmentId = ?',
    [toSegmentId, from.segmentId]
  );
}

/**
 * Stamps afresh the block of a segment that holds a point id, and gives the stamps that it had.
 * The path has the block's points, after the one that leads to them. No cell changes.
 */
export async function restampBlock(
  tx: Transaction,
  pointId: number,
  path: FogPath
): Promise<Stamp[]> {
  const key = [path.segmentId, blockOf(pointId)];
  const inBlock = 'fog_visits WHERE segmentId = ? AND block = ?';
  const old = await selectStamps(tx, inBlock, key);
  await tx.run(`DELETE FROM ${inBlock}`, key);
  await saveStamps(
    tx,
    clearPath(path).stamps.filter(({ block }) => block === blockOf(pointId))
  );
  return old;
}

/** Gives these segments' stamps to a trip, or to none. `creditStep` then hands over their new ground. */
export async function assignStamps(
  tx: Transaction,
  segmentIds: readonly number[],
  tripId: number | null
): Promise<void> {
  const ids = JSON.stringify(segmentIds);
  await tx.run(
    'UPDATE fog_visits SET tripId = ? WHERE segmentId IN (SELECT value FROM json_each(?))',
    [tripId ?? NO_TRIP, ids]
  );
  await tx.run(
    'INSERT OR REPLACE INTO fog_credit_backlog SELECT value, -1, 0 FROM json_each(?)',
    [ids]
  );
}

/** Credits a few cells to the trip that now cleared them first, and says whether any were waiting. */
export async function creditStep(
  tx: Transaction,
  readPoints: ReadPoints
): Promise<boolean> {
  const stamps = await selectStamps(
    tx,
    `${WAITING_STAMPS} ORDER BY b.segmentId, fog_visits.block, fog_visits.tileKey LIMIT ${STAMPS_PER_STEP}`,
    []
  );
  const last = stamps.at(-1);
  await tx.run('DELETE FROM fog_credit_backlog WHERE segmentId < ?', [
    last?.segmentId ?? Number.MAX_SAFE_INTEGER,
  ]);
  if (!last) return false;
  await tx.run(
    'UPDATE fog_credit_backlog SET block = ?, tileKey = ? WHERE segmentId = ?',
    [last.block, last.tileKey, last.segmentId]
  );
  await retimeStamped(tx, stamps, readPoints);
  return true;
}

export async function countUncreditedStamps(
  reader: SqlReader
): Promise<number> {
  const [{ count }] = await reader.all<{ count: number }>(
    `SELECT count(*) AS count FROM ${WAITING_STAMPS}`
  );
  return count;
}
