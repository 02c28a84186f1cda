import { GAP_M, routeTopic } from '@/entities/footprint/lib/footprint';
import {
  appendPoints,
  cutSegments,
  type NewPoint,
  type NewSegment,
} from '@/entities/footprint/lib/writing/pointWriter';
import type { Stretch } from '@/entities/footprint/lib/stretches/stretchStore';
import {
  readStretchEnd,
  removeRejected,
} from '@/entities/footprint/lib/stretches/stretchTail';
import {
  countStep,
  noTotals,
  type RoutePoint,
} from '@/entities/trip/lib/routePoint';
import { addToTrip } from '@/entities/trip/lib/tripStore';
import type { Transaction } from '@/shared/db/database';
import { firstRow } from '@/shared/db/sql';
import { haversineM } from '@/shared/geo/sphere';

import type { Revision, Tail } from './acceptance/acceptance';
import type { KeptFix } from './acceptance/thinning';

const isEmpty = ({ accepted, rejected }: Tail): boolean =>
  accepted.length + rejected.length === 0;

/** After an edit, always-on still remembers points from before its stretch. Those are final. */
const ownPart = (tail: Tail, { tripId, fromTs }: Stretch): Tail =>
  tripId === null
    ? { ...tail, accepted: tail.accepted.filter(({ ts }) => ts >= fromTs) }
    : tail;

/** Makes a stretch's stored points, their fog and its trip's totals what the rules now believe. */
export async function reviseTail(
  tx: Transaction,
  stretch: Stretch,
  revision: Revision
): Promise<void> {
  const withdrawn = ownPart(revision.withdrawn, stretch);
  const added = ownPart(revision.added, stretch);
  if (isEmpty(withdrawn) && isEmpty(added)) return;
  const { id: stretchId, tripId } = stretch;
  const newestFirst = await readStretchEnd(
    tx,
    stretchId,
    withdrawn.accepted.length + 1
  );
  const cut = newestFirst.splice(0, withdrawn.accepted.length).reverse();
  const last = newestFirst[0] ?? null;

  await removeRejected(
    tx,
    stretchId,
    withdrawn.rejected.map(({ ts }) => ts)
  );
  await cutSegments(
    tx,
    cut
      .filter(({ segmentId }, at) => segmentId !== cut[at - 1]?.segmentId)
      .map(({ id, segmentId }) => ({ segmentId, fromPointId: id }))
  );
  const appended = await appendTail(tx, stretch, last, added);

  if (tripId === null || cut.length + appended.length === 0) return;
  const totals = noTotals();
  cut.forEach((point, at) => countStep(totals, cut[at - 1] ?? last, point, -1));
  appended.forEach((point, at) =>
    countStep(totals, appended[at - 1] ?? last, point)
  );
  await addToTrip(tx, tripId, totals);
  tx.changed(
    routeTopic(tripId),
    [...cut.slice(0, 1), ...appended.slice(0, 1)].map(({ ts }) => ts)
  );
}

/** Gives the accepted points as stored. */
async function appendTail(
  tx: Transaction,
  { id: stretchId, tripId, fromTs }: Stretch,
  last: RoutePoint | null,
  { accepted, rejected }: Tail
): Promise<RoutePoint[]> {
  const source = tripId === null ? 'everyday' : 'trip';
  const fresh: NewSegment = {
    source,
    tripId,
    importId: null,
    stretchId,
    edited: 0,
  };
  // A stretch's first point takes over the segment that holds the rejects before it.
  const segment =
    last?.segmentId ??
    (
      await firstRow<{ id: number }>(
        tx,
        'SELECT id FROM segments WHERE stretchId = ? ORDER BY id DESC LIMIT 1',
        [stretchId]
      )
    )?.id ??
    fresh;
  const additions = [{ segment, points: [] as NewPoint[] }];
  // A final point may be one that the rules no longer believe.
  const leavesFinalPoint = (fix: KeptFix) =>
    last !== null && last.ts < fromTs && haversineM(last, fix) >= GAP_M;
  const inOrder = [
    ...accepted.map((fix, at) => ({
      ...fix,
      accepted: 1 as const,
      startsSegment:
        (fix.startsSegment && (at > 0 || last !== null)) ||
        (at === 0 && leavesFinalPoint(fix)),
    })),
    ...rejected.map((fix) => ({
      ...fix,
      accepted: 0 as const,
      startsSegment: false,
    })),
  ].sort((a, b) => a.ts - b.ts);
  for (const point of inOrder) {
    if (point.startsSegment) additions.push({ segment: fresh, points: [] });
    additions[additions.length - 1].points.push(point);
  }
  return (await appendPoints(tx, additions))
    .filter((point) => point.accepted)
    .map((point) => ({ ...point, stretchId }));
}
