import { clearingEffort, STEP_EFFORT } from '@/entities/fog/lib/storing/effort';
import { REGIONS_WANTED_TOPIC } from '@/entities/region/lib/region';
import { TRIPS_TOPIC } from '@/entities/trip/lib/trip';
import type { Database, Transaction } from '@/shared/db/database';
import { createPace } from '@/shared/time/pace';

import { FOOTPRINTS_TOPIC, type Point } from '../footprint';
import { cutSegments, type Cut } from '../writing/pointWriter';
import { giveBackSegments } from './segmentOwners';

const SEGMENTS_PER_STEP = 100;
/** Each cell's other stamps are traced again too. */
const EFFORT_PER_STEP = STEP_EFFORT / 4;
/** No point takes less effort than 1. */
const POINTS_PER_STEP = EFFORT_PER_STEP;

/**
 * The trip is gone at once. `removeDroppedSegments` finishes the points and fog of a long one, and
 * `settleTrips` what it gives back to always-on or an import.
 */
export async function deleteTrip(
  tx: Transaction,
  tripId: number
): Promise<void> {
  await giveBackSegments(tx, tripId);
  const segments = await tx.all<{ id: number }>(
    'SELECT id FROM segments WHERE tripId = ?',
    [tripId]
  );
  await dropSegments(
    tx,
    segments.map(({ id }) => id)
  );
  await tx.run('DELETE FROM trips WHERE id = ?', [tripId]);
  tx.changed(TRIPS_TOPIC);
}

/** Hides segments, and removes as much of them as one short step allows. */
export async function dropSegments(
  tx: Transaction,
  segmentIds: readonly number[]
): Promise<void> {
  await hideSegments(tx, segmentIds);
  await removeDroppedStep(tx);
}

/** Until they are removed they read as a trip's with no trip, so that no trip, import or day of always-on has them. */
export async function hideSegments(
  tx: Transaction,
  segmentIds: readonly number[]
): Promise<void> {
  const params = [JSON.stringify(segmentIds)];
  await tx.run(
    'INSERT INTO dropped_segments SELECT value FROM json_each(?)',
    params
  );
  await tx.run(
    `UPDATE segments SET source = 'trip', tripId = NULL, importId = NULL, stretchId = NULL
     WHERE id IN (SELECT value FROM json_each(?))`,
    params
  );
  tx.changed(FOOTPRINTS_TOPIC);
}

/** A dropped segment with no points left has a row with no id. */
type Tail = Pick<Point, 'segmentId' | 'lat' | 'lon' | 'accepted'> & {
  id: number | null;
};

/** As many of these points, newest first, as bring their fog back in one short step. */
function cutsOf(tails: Tail[]): Cut[] {
  const cuts: Cut[] = [];
  let effort = 0;
  for (const [index, point] of tails.entries()) {
    const { segmentId, id, accepted } = point;
    if (segmentId !== cuts.at(-1)?.segmentId) {
      if (cuts.length === SEGMENTS_PER_STEP) break;
      cuts.push({ segmentId, fromPointId: 0 });
    }
    if (id !== null)
      cuts.at(-1)![accepted ? 'fromPointId' : 'rejectedFromId'] = id;
    if (!accepted) continue;
    const before = tails[index + 1];
    const hasLine = before?.accepted && before.segmentId === segmentId;
    effort += clearingEffort(hasLine ? before : null, point);
    if (effort >= EFFORT_PER_STEP) break;
  }
  return cuts;
}

/** Takes dropped segments' points from the end, accepted ones first. It says whether it found any. */
export async function removeDroppedStep(tx: Transaction): Promise<boolean> {
  const cuts = cutsOf(
    await tx.all<Tail>(
      `SELECT d.segmentId, p.id, p.accepted, p.lat, p.lon
       FROM dropped_segments d LEFT JOIN points p ON p.segmentId = d.segmentId
       ORDER BY d.segmentId DESC, p.accepted DESC, p.id DESC LIMIT ${POINTS_PER_STEP}`
    )
  );
  if (cuts.length === 0) return false;
  await cutSegments(tx, cuts);
  tx.changed(REGIONS_WANTED_TOPIC);
  return true;
}

/** In short transactions, so that a kill loses nothing and the next launch goes on. */
export async function removeDroppedSegments(db: Database): Promise<void> {
  const pace = createPace();
  while (await db.write(removeDroppedStep)) await pace();
}
