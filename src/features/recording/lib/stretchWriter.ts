import { routeTopic, type PointStep } from '@/entities/footprint/lib/footprint';
import { readLastPointOfStretch } from '@/entities/footprint/lib/pointReader';
import {
  appendPoints,
  cutSegments,
  type NewPoint,
  type NewSegment,
} from '@/entities/footprint/lib/pointWriter';
import type { Stretch } from '@/entities/footprint/lib/stretchStore';
import { countStep, noTotals } from '@/entities/trip/lib/routePoint';
import { addToTrip } from '@/entities/trip/lib/tripStore';
import type { Transaction } from '@/shared/db/database';
import { firstRow } from '@/shared/db/sql';

type AddingStep = Exclude<PointStep, { kind: 'revoke' }>;

/** Stores the recorder's decisions with all that derives from them. */
export async function recordSteps(
  tx: Transaction,
  stretch: Stretch,
  steps: PointStep[]
): Promise<void> {
  let additions: AddingStep[] = [];
  for (const step of steps) {
    if (step.kind === 'revoke') {
      await addPoints(tx, stretch, additions);
      await revokeLastPoint(tx, stretch);
      additions = [];
    } else additions.push(step);
  }
  await addPoints(tx, stretch, additions);
}

async function addPoints(
  tx: Transaction,
  { id: stretchId, tripId }: Stretch,
  steps: AddingStep[]
): Promise<void> {
  if (steps.length === 0) return;
  const stored = await firstRow<{ id: number }>(
    tx,
    'SELECT id FROM segments WHERE stretchId = ? ORDER BY id DESC LIMIT 1',
    [stretchId]
  );
  let last = await readLastPointOfStretch(tx, stretchId);
  const source = tripId === null ? 'everyday' : 'trip';
  const fresh: NewSegment = {
    source,
    tripId,
    importId: null,
    stretchId,
    edited: 0,
  };
  const additions = [
    { segment: stored?.id ?? fresh, points: [] as NewPoint[] },
  ];
  // A segment that holds only rejected points is taken over by the next accepted one.
  let hasAccepted = last !== null && last.segmentId === stored?.id;
  for (const step of steps) {
    const { fix } = step;
    if (step.kind === 'unreject') {
      const { points } = additions[additions.length - 1];
      const unsaved = points.findLastIndex(({ ts }) => ts === fix.ts);
      if (unsaved >= 0) points.splice(unsaved, 1);
      else await deleteRejected(tx, stretchId, fix.ts);
      continue;
    }
    const accepted = step.kind === 'accept' ? 1 : 0;
    if (step.kind === 'accept' && step.startsSegment && hasAccepted)
      additions.push({ segment: fresh, points: [] });
    if (accepted) hasAccepted = true;
    additions[additions.length - 1].points.push({ ...fix, accepted });
  }

  const added = (await appendPoints(tx, additions)).filter(
    ({ accepted }) => accepted
  );
  if (tripId === null || added.length === 0) return;
  const totals = noTotals();
  for (const point of added) {
    const next = { ...point, stretchId };
    countStep(totals, last, next);
    last = next;
  }
  await addToTrip(tx, tripId, totals);
  tx.changed(routeTopic(tripId), [added[0].ts]);
}

async function deleteRejected(
  tx: Transaction,
  stretchId: number,
  ts: number
): Promise<void> {
  await tx.run(
    `DELETE FROM points WHERE id = (
       SELECT p.id FROM segments s CROSS JOIN points p ON p.segmentId = s.id AND p.accepted = 0
       WHERE s.stretchId = ? AND p.ts = ? ORDER BY s.id DESC, p.id DESC LIMIT 1)`,
    [stretchId, ts]
  );
}

async function revokeLastPoint(
  tx: Transaction,
  { id: stretchId, tripId }: Stretch
): Promise<void> {
  const revoked = await readLastPointOfStretch(tx, stretchId);
  if (!revoked) return;
  await cutSegments(tx, [
    { segmentId: revoked.segmentId, fromPointId: revoked.id },
  ]);
  if (tripId === null) return;
  const totals = noTotals();
  countStep(totals, await readLastPointOfStretch(tx, stretchId), revoked, -1);
  await addToTrip(tx, tripId, totals);
  tx.changed(routeTopic(tripId), [revoked.ts]);
}
