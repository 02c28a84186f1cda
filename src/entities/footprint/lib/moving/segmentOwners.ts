import { assignStamps } from '@/entities/fog/lib/storing/restamp';
import { assignPasses } from '@/entities/region/lib/passStore';
import type { Transaction } from '@/shared/db/database';
import type { SqlReader } from '@/shared/db/sql';

import { FOOTPRINTS_TOPIC } from '../footprint';

const AMONG_IDS = 'id IN (SELECT value FROM json_each(?))';

/**
 * Gives whole segments to a trip, or with null lets them go. Those trimmed off keep the trip's
 * stretch, by which it knows them again. Those on loan go back to the stretch that they came from.
 */
export async function assignSegments(
  tx: Transaction,
  segmentIds: readonly number[],
  tripId: number | null
): Promise<void> {
  const ids = JSON.stringify(segmentIds);
  if (tripId === null) {
    await tx.run(
      `UPDATE segments SET tripId = NULL, source = iif(source = 'trip', 'everyday', source),
         stretchId = coalesce(homeStretchId, stretchId), homeStretchId = NULL
       WHERE ${AMONG_IDS}`,
      [ids]
    );
  } else {
    await tx.run(
      `UPDATE segments SET homeStretchId = stretchId,
         stretchId = (SELECT min(id) FROM stretches WHERE tripId = ?)
       WHERE ${AMONG_IDS} AND stretchId NOT IN (SELECT id FROM stretches WHERE tripId = ?)`,
      [tripId, ids, tripId]
    );
    await tx.run(
      `UPDATE segments SET tripId = ?, source = iif(importId IS NULL AND homeStretchId IS NULL, 'trip', source)
       WHERE ${AMONG_IDS}`,
      [tripId, ids]
    );
  }
  await assignStamps(tx, segmentIds, tripId);
  await assignPasses(tx, segmentIds, tripId);
  tx.changed(FOOTPRINTS_TOPIC);
}

/** Before a trip is deleted: lets go of all that it did not record itself, and of what was trimmed off it. */
export async function giveBackSegments(
  tx: Transaction,
  tripId: number
): Promise<void> {
  const borrowed = await tx.all<{ id: number }>(
    `SELECT id FROM segments WHERE tripId = ? AND source <> 'trip'`,
    [tripId]
  );
  await assignSegments(
    tx,
    borrowed.map(({ id }) => id),
    null
  );
  await tx.run('DELETE FROM unsettled_trips WHERE tripId = ?', [tripId]);
  await tx.run(
    `UPDATE stretches SET tripId = NULL, memory = NULL WHERE tripId = ? AND (
       EXISTS (SELECT 1 FROM segments WHERE stretchId = stretches.id AND +tripId IS NULL) OR
       EXISTS (SELECT 1 FROM segments WHERE homeStretchId = stretches.id))`,
    [tripId]
  );
}

/** Whether deleting the trip would leave footprints that it holds or once held. */
export async function hasKeptFootprints(
  reader: SqlReader,
  tripId: number
): Promise<boolean> {
  const kept = await reader.all(
    `SELECT 1 FROM segments WHERE source <> 'trip'
     AND stretchId IN (SELECT id FROM stretches WHERE tripId = ?) LIMIT 1`,
    [tripId]
  );
  return kept.length > 0;
}
