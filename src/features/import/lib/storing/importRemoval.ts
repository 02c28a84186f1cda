import {
  deleteTrip,
  dropSegments,
  removeDroppedStep,
} from '@/entities/footprint/lib/moving/tripDeletion';
import { MEDIA_TOPIC } from '@/entities/media/lib/mediaItem';
import type { Transaction } from '@/shared/db/database';
import { firstRow, type SqlReader, type SqlValue } from '@/shared/db/sql';

import { deleteSomeBatches } from './importBatches';
import { IMPORTS_TOPIC } from './importStore';

const SEGMENTS_PER_STEP = 200;
const OUTINGS_PER_STEP = 500;

async function dropSome(
  tx: Transaction,
  condition: string,
  params: SqlValue[]
): Promise<boolean> {
  const segments = await tx.all<{ id: number }>(
    `SELECT id FROM segments WHERE ${condition} LIMIT ${SEGMENTS_PER_STEP}`,
    params
  );
  if (segments.length > 0)
    await dropSegments(
      tx,
      segments.map(({ id }) => id)
    );
  return segments.length > 0;
}

/** Its points go first, or deleting the card would give them back. */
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
  const ofCard =
    '+importId = ? AND stretchId IN (SELECT id FROM stretches WHERE tripId = ?)';
  if (await dropSome(tx, ofCard, [importId, card.tripId])) return true;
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
 * first, since on a full disk their room is what the other steps write in.
 */
export async function removalStep(tx: Transaction): Promise<boolean> {
  const dropped = await tx.all<{ id: number }>(
    `SELECT id FROM imports WHERE state = 'dropped'`
  );
  if (dropped.length === 0) return false;
  const phases = [
    deleteSomeBatches,
    removeCardStep,
    forgetSomeOutings,
    (_: Transaction, id: number) => dropSome(tx, 'importId = ?', [id]),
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
