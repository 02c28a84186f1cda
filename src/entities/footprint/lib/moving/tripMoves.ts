import {
  countUncreditedStamps,
  creditStep,
} from '@/entities/fog/lib/storing/restamp';
import type { Trip } from '@/entities/trip/lib/trip';
import { readTrip, updateTrip } from '@/entities/trip/lib/tripStore';
import type { Database, Transaction } from '@/shared/db/database';
import { firstRow } from '@/shared/db/sql';
import { createPace } from '@/shared/time/pace';

import { FOOTPRINTS_TOPIC } from '../footprint';
import { assignSegments } from './segmentOwners';
import { findCrossing, mergeStep, splitStep } from '../writing/segmentSplits';
import { pathsOf } from '../writing/segmentUpkeep';
import { holds } from '../span';
import {
  closeStretchesForEdit,
  relabelStretches,
} from '../stretches/stretchEdits';
import {
  claimedTimes,
  readAllPauses,
  readClaims,
  type Claim,
} from './tripClaims';
import { finishSummaries, summariseTrip } from '../summaries/tripSummaries';
import { spanOf } from './tripSpan';

const SEGMENTS_PER_STEP = 100;

/** One short step toward the trip holding just the points of its span. It says whether any was needed. */
async function moveStep(tx: Transaction, trip: Trip): Promise<boolean> {
  const span = spanOf(trip);
  const pauses = await readAllPauses(tx, trip.id);
  const joining: Claim[] = [];
  const leaving: Claim[] = [];
  for (const claim of await readClaims(tx, trip, span)) {
    const times = claimedTimes(claim, span, pauses);
    const belongsAt = (ts: number) => times.some((time) => holds(time, ts));
    const isSamePart = (ts: number, otherTs: number) =>
      belongsAt(ts) === belongsAt(otherTs);
    for (const edgeTs of times.flatMap(({ fromTs, toTs }) => [
      fromTs,
      toTs + 1,
    ])) {
      if (edgeTs <= claim.startTs || edgeTs > claim.endTs) continue;
      const { before, after } = await findCrossing(tx, claim.id, edgeTs);
      // A stand is stored as few points, so a whole span can lie between two.
      if (isSamePart(before.ts, after.ts)) continue;
      await closeStretchesForEdit(tx, [claim]);
      await splitStep(tx, claim.id, after.id, isSamePart);
      return true;
    }
    const belongs = belongsAt(claim.startTs);
    if (belongs && claim.tripId === null) joining.push(claim);
    if (!belongs && claim.tripId !== null) leaving.push(claim);
  }
  const moving = (joining.length > 0 ? joining : leaving).slice(
    0,
    SEGMENTS_PER_STEP
  );
  if (moving.length === 0) return false;
  await closeStretchesForEdit(tx, moving);
  const ids = moving.map(({ id }) => id);
  await assignSegments(tx, ids, joining.length > 0 ? trip.id : null);
  return true;
}

async function finishMove(tx: Transaction, trip: Trip): Promise<void> {
  const claims = await readClaims(tx, trip, spanOf(trip));
  // An import's stretches are its file's segments, whatever their times.
  if (trip.origin !== 'imported')
    await relabelStretches(
      tx,
      trip.id,
      claims.filter(({ tripId }) => tripId !== null)
    );
  const [{ count }] = await tx.all<{ count: number }>(
    `WITH own AS (SELECT id FROM stretches WHERE tripId = ?)
     SELECT count(*) AS count FROM points WHERE accepted = 0 AND ts NOT BETWEEN ? AND ? AND segmentId IN (
       SELECT id FROM segments WHERE stretchId IN own AND homeStretchId IS NULL UNION
       SELECT id FROM segments WHERE homeStretchId IN own)`,
    [trip.id, trip.startTs, trip.endTs]
  );
  await updateTrip(tx, trip.id, { trimmedRejectCount: count });
  await summariseTrip(tx, trip.id);
  await tx.run('DELETE FROM unsettled_trips WHERE tripId = ?', [trip.id]);
}

/** One short step of `settleTrips`. It says whether there was anything to do. */
export async function settleStep(tx: Transaction): Promise<boolean> {
  // First, because this backlog names segments, which the other steps split and merge.
  if (await creditStep(tx, pathsOf(tx))) return true;
  const next = await firstRow<{ tripId: number }>(
    tx,
    'SELECT tripId FROM unsettled_trips LIMIT 1'
  );
  const trip = next && (await readTrip(tx, next.tripId));
  if (trip && (await moveStep(tx, trip))) return true;
  if (await mergeStep(tx)) return true;
  if (trip) await finishMove(tx, trip);
  tx.changed(FOOTPRINTS_TOPIC);
  return trip !== null;
}

/** Moves points into and out of trips until each holds those of its span. It can stop anywhere and run again. */
export async function settleTrips(
  db: Database,
  onProgress?: (share: number) => void
): Promise<void> {
  const pace = createPace();
  let [mostCount, share] = [1, 0];
  while (await db.write(settleStep)) {
    await pace();
    const count = onProgress && (await db.read(countUncreditedStamps));
    if (!count) continue;
    mostCount = Math.max(mostCount, count);
    onProgress((share = Math.max(share, 1 - count / mostCount)));
  }
  await finishSummaries(db);
}
