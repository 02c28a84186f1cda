import {
  deleteTrip,
  hideSegments,
  removeDroppedStep,
} from '@/entities/footprint/lib/moving/tripDeletion';
import { MEDIA_TOPIC } from '@/entities/media/lib/mediaItem';
import type { Transaction } from '@/shared/db/database';
import { firstRow, type SqlReader } from '@/shared/db/sql';

import { deleteSomeBatches } from './importBatches';
import { IMPORTS_TOPIC } from './importStore';

const SEGMENTS_PER_STEP = 200;
const OUTINGS_PER_STEP = 500;

async function hideSomeSegments(
  tx: Transaction,
  importId: number
): Promise<boolean> {
  const segments = await tx.all<{ id: number }>(
    `SELECT id FROM segments WHERE importId = ? LIMIT ${SEGMENTS_PER_STEP}`,
    [importId]
  );
  if (segments.length === 0) return false;
  await hideSegments(
    tx,
    segments.map(({ id }) => id)
  );
  return true;
}

async function removeCardStep(
  tx: Transaction,
  importId: number
): Promise<boolean> {
  const card = await firstRow<{ tripId: number }>(
    tx,
    'SELECT tripId FROM import_outings WHERE importId = ? AND +tripId IS NOT NULL LIMIT 1',
    [importId]
  );
  if (!card) return false;
  await deleteTrip(tx, card.tripId);
  tx.changed(MEDIA_TOPIC);
  return true;
}

async function forgetSomeOutings(
  tx: Transaction,
  importId: number
): Promise<boolean> {
  const { changes } = await tx.run(
    `DELETE FROM import_outings WHERE rowid IN (
       SELECT rowid FROM import_outings WHERE importId = ? LIMIT ${OUTINGS_PER_STEP})`,
    [importId]
  );
  return changes > 0;
}

/**
 * One short step in taking out a dropped import. It says whether there was one. The batches go
 * first, since on a full disk their room is what the other steps write in. Segments go before
 * cards, which would give them back.
 */
export async function removalStep(tx: Transaction): Promise<boolean> {
  const dropped = await tx.all<{ id: number }>(
    `SELECT id FROM imports WHERE state = 'dropped'`
  );
  if (dropped.length === 0) return false;
  const phases = [
    deleteSomeBatches,
    hideSomeSegments,
    removeCardStep,
    forgetSomeOutings,
  ];
  for (const phase of phases)
    for (const { id } of dropped) if (await phase(tx, id)) return true;
  if (await removeDroppedStep(tx)) return true;
  await tx.run(`DELETE FROM imports WHERE state = 'dropped'`);
  tx.changed(IMPORTS_TOPIC);
  return true;
}

/** How many segments are still to be taken out. */
export async function countLeavingSegments(reader: SqlReader): Promise<number> {
  const [{ count }] = await reader.all<{ count: number }>(
    `SELECT (SELECT count(*) FROM dropped_segments) + count(*) AS count FROM segments
     WHERE importId IN (SELECT id FROM imports WHERE state = 'dropped')`
  );
  return count;
}
