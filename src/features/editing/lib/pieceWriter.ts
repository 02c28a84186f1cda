import type { Point } from '@/entities/footprint/lib/footprint';
import {
  appendPoints,
  cutSegments,
  markEdited,
  type Addition,
  type Cut,
} from '@/entities/footprint/lib/writing/pointWriter';
import {
  breakSegment,
  joinSegments,
} from '@/entities/footprint/lib/writing/segmentSplits';
import { dropSegments } from '@/entities/footprint/lib/moving/tripDeletion';
import type { Transaction } from '@/shared/db/database';

import type { Piece } from './editWriter';

/** Fewer points than this are quicker to insert again, or to remove at once, than to leave in place. */
const LONG_POINTS = 500;

/** A stored segment, and how many of its first points stay in it. */
interface Stored {
  id: number;
  points: readonly Point[];
  keptCount: number;
}

function countShared(
  stored: readonly Point[],
  points: readonly Point[],
  at: number
): number {
  let count = 0;
  while (at + count < points.length && stored[count] === points[at + count])
    count++;
  return count;
}

/** The segment keeps its points before an index, and it gives the one that has the rest. */
async function breakAt(
  tx: Transaction,
  segment: Stored,
  index: number
): Promise<Stored> {
  const { id, points } = segment;
  const { earlierId, laterId } = await breakSegment(tx, id, points[index].id);
  Object.assign(segment, { id: earlierId, points: points.slice(0, index) });
  return { id: laterId, points: points.slice(index), keptCount: 0 };
}

/** The segments whose first points, one after another, start the piece and need not be inserted again. */
async function keepInPlace(
  tx: Transaction,
  stored: Stored[],
  { points }: Piece
): Promise<Stored[]> {
  const isLong = points.length >= LONG_POINTS;
  const kept: Stored[] = [];
  for (let at = 0; at < points.length;) {
    const point = points[at];
    // Points follow each other by id.
    if (at > 0 && (!isLong || point.id < points[at - 1].id)) break;
    let segment = stored.find((one) =>
      isLong ? one.points.includes(point) : one.points[0] === point
    );
    if (!segment) break;
    const index = segment.points.indexOf(point);
    if (index > 0) stored.push((segment = await breakAt(tx, segment, index)));
    segment.keptCount = countShared(segment.points, points, at);
    kept.push(segment);
    at += segment.keptCount;
  }
  return kept;
}

/** Removes all that is not kept. Long runs go in short steps, after the commit. */
async function removeTheRest(tx: Transaction, stored: Stored[]): Promise<void> {
  const cuts: Cut[] = [];
  const droppedIds: number[] = [];
  for (const segment of stored) {
    const { points, keptCount } = segment;
    if (points.length - keptCount >= LONG_POINTS) {
      const rest =
        keptCount > 0 ? await breakAt(tx, segment, keptCount) : segment;
      droppedIds.push(rest.id);
      if (rest === segment) continue;
    }
    cuts.push({
      segmentId: segment.id,
      fromPointId: (points[keptCount - 1]?.id ?? -1) + 1,
      // Rejected fixes would keep, unseen, the places that the user has just deleted.
      rejectedFromId: 0,
    });
  }
  await cutSegments(tx, cuts);
  if (droppedIds.length > 0) await dropSegments(tx, droppedIds);
}

/** Stores pieces in place of others. Work follows the change: long runs of points stay where they are. */
export async function replacePieces(
  tx: Transaction,
  removed: readonly Piece[],
  added: readonly Piece[]
): Promise<void> {
  const stored = removed.map(({ origin, points }): Stored => ({
    id: origin.id,
    points,
    keptCount: 0,
  }));
  await markEdited(
    tx,
    stored.map(({ id }) => id)
  );
  const keptByPiece: Stored[][] = [];
  for (const piece of added)
    keptByPiece.push(await keepInPlace(tx, stored, piece));
  await removeTheRest(tx, stored);

  const additions: Addition[] = [];
  for (const [at, { origin, points }] of added.entries()) {
    const [first, ...others] = keptByPiece[at];
    for (const { id } of others) await joinSegments(tx, first.id, id);
    const keptCount = keptByPiece[at].reduce(
      (sum, one) => sum + one.keptCount,
      0
    );
    additions.push({
      segment: first?.id ?? { ...origin, edited: 1 },
      points: points.slice(keptCount),
    });
  }
  await appendPoints(tx, additions);
}
