import {
  countStep,
  noTotals,
  type RoutePoint,
} from '@/entities/trip/lib/routePoint';
import { addToTrip } from '@/entities/trip/lib/tripStore';
import type { Transaction } from '@/shared/db/database';
import { nextId } from '@/shared/db/insertRows';
import { firstRow } from '@/shared/db/sql';
import type { Fix } from '@/shared/location/locationSource';

import { deriveFromPaths, type Path } from './derivedData';
import {
  routeTopic,
  type Point,
  type PointStep,
  type Segment,
} from './footprint';
import { readLastPointOfStretch } from './pointReader';
import {
  cutSegments,
  insertPoints,
  insertSegments,
  retimeSegments,
} from './pointWriter';
import type { Stretch } from './stretchStore';

type Addition = Exclude<PointStep, { kind: 'revoke' }>;

/** Stores the recorder's decisions with all that derives from them. */
export async function recordSteps(
  tx: Transaction,
  stretch: Stretch,
  steps: PointStep[]
): Promise<void> {
  let additions: Addition[] = [];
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
  stretch: Stretch,
  additions: Addition[]
): Promise<void> {
  if (additions.length === 0) return;
  const { id: stretchId, tripId } = stretch;
  const storedSegment = await firstRow<{ id: number }>(
    tx,
    'SELECT id FROM segments WHERE stretchId = ? ORDER BY id DESC LIMIT 1',
    [stretchId]
  );
  let segmentId = storedSegment?.id;
  let last = await readLastPointOfStretch(tx, stretchId);
  let pointId = await nextId(tx, 'points');
  const segments: Segment[] = [];
  const points: Point[] = [];
  const paths: Path[] = [];
  const totals = noTotals();

  async function addSegment({ ts }: Fix): Promise<number> {
    const id =
      segments.length > 0
        ? segments[0].id + segments.length
        : await nextId(tx, 'segments');
    const source = tripId === null ? 'everyday' : 'trip';
    segments.push({
      id,
      source,
      tripId,
      importId: null,
      stretchId,
      startTs: ts,
      endTs: ts,
      edited: 0,
    });
    return id;
  }

  for (const step of additions) {
    const { fix } = step;
    if (step.kind === 'unreject') {
      const unsaved = points.findLastIndex(({ ts }) => ts === fix.ts);
      if (unsaved >= 0) points.splice(unsaved, 1);
      else await deleteRejected(tx, stretchId, fix.ts);
      continue;
    }
    // A segment that holds only rejected points is taken over by the next accepted one.
    const breaks =
      step.kind === 'accept' &&
      step.startsSegment &&
      last?.segmentId === segmentId;
    if (segmentId === undefined || breaks) segmentId = await addSegment(fix);
    const id = pointId++;
    points.push({
      ...fix,
      id,
      segmentId,
      accepted: step.kind === 'accept' ? 1 : 0,
    });
    if (step.kind === 'reject') continue;

    const point: RoutePoint = {
      id,
      lat: fix.lat,
      lon: fix.lon,
      ts: fix.ts,
      segmentId,
      stretchId,
    };
    if (paths.at(-1)?.segmentId !== segmentId) {
      paths.push({
        segmentId,
        tripId,
        points: last?.segmentId === segmentId ? [last] : [],
      });
    }
    paths[paths.length - 1].points.push(point);
    countStep(totals, last, point);
    last = point;
  }

  await insertSegments(tx, segments);
  await insertPoints(tx, points);
  if (paths.length === 0) return;
  await retimeSegments(
    tx,
    paths.map((path) => path.segmentId)
  );
  await deriveFromPaths(tx, paths);
  if (tripId === null) return;
  await addToTrip(tx, tripId, totals);
  tx.changed(routeTopic(tripId), [points.find(({ accepted }) => accepted)!.ts]);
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
