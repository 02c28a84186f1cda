import {
  FOOTPRINTS_TOPIC,
  type Point,
} from '@/entities/footprint/lib/footprint';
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
import { hideSegments } from '@/entities/footprint/lib/moving/tripDeletion';
import {
  dropLead,
  forgetRejected,
} from '@/entities/footprint/lib/writing/segmentUpkeep';
import type { Transaction } from '@/shared/db/database';

import type { DraftPiece } from './editWriter';

/** Fewer points than this are quicker to insert again, or to remove at once, than to leave in place. */
const LONG_POINTS = 500;

/** A stored segment, and how many of its first points stay in it. */
interface Stored {
  id: number;
  points: readonly Point[];
  keptCount: number;
}

/** How many of the stored points come one after another in `points`, from an index on. */
export function countShared(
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
  stored: Map<Point, Stored>,
  { points }: DraftPiece
): Promise<Stored[]> {
  const isLong = points.length >= LONG_POINTS;
  const kept: Stored[] = [];
  for (let at = 0; at < points.length;) {
    const point = points[at];
    // Points follow each other by id.
    if (at > 0 && (!isLong || point.id < points[at - 1].id)) break;
    let segment = stored.get(point);
    if (!segment && isLong) {
      const holder = [...stored.values()].find((one) =>
        one.points.includes(point)
      );
      segment =
        holder && (await breakAt(tx, holder, holder.points.indexOf(point)));
    }
    if (!segment) break;
    stored.set(point, segment);
    segment.keptCount = countShared(segment.points, points, at);
    kept.push(segment);
    at += segment.keptCount;
  }
  return kept;
}

const countLost = ({ points, keptCount }: Stored): number =>
  points.length - keptCount;

/** Removes all that is not kept: a few points at once, and the rest in short steps after the commit. */
async function removeTheRest(tx: Transaction, stored: Stored[]): Promise<void> {
  const cuts: Cut[] = [];
  const droppedIds: number[] = [];
  const isLong =
    stored.reduce((sum, one) => sum + countLost(one), 0) >= LONG_POINTS;
  for (const segment of stored) {
    const { id, points, keptCount } = segment;
    const lostCount = countLost(segment);
    if (lostCount === 0) continue;
    if (isLong && keptCount === 0) droppedIds.push(id);
    else if (lostCount >= LONG_POINTS)
      droppedIds.push((await breakAt(tx, segment, keptCount)).id);
    else {
      const fromPointId = (points[keptCount - 1]?.id ?? -1) + 1;
      cuts.push({ segmentId: id, fromPointId, rejectedFromId: 0 });
    }
  }
  const keptIds = stored.filter((one) => one.keptCount > 0).map(({ id }) => id);
  await markEdited(tx, keptIds);
  // They would keep, unseen, the places that the user has just deleted.
  await forgetRejected(tx, keptIds);
  await cutSegments(tx, cuts);
  if (droppedIds.length > 0) await hideSegments(tx, droppedIds);
}

/** Ends the lines between parts of one split segment that both stay, which would otherwise grow together again. */
async function partKept(
  tx: Transaction,
  removed: readonly DraftPiece[],
  stored: ReadonlyMap<Point, Stored>
): Promise<void> {
  const partOf = ({ points }: DraftPiece) => stored.get(points[0])!;
  const kept = removed.filter((piece) => partOf(piece).keptCount > 0);
  const byLastId = new Map(kept.map((one) => [one.points.at(-1)!.id, one]));
  for (const later of kept) {
    const earlier = byLastId.get(later.origin.leadPointId!);
    if (earlier?.origin.tripId === later.origin.tripId)
      await dropLead(tx, partOf(later).id);
  }
}

/** Stores pieces in place of others. Work follows the change: long runs of points stay where they are. */
export async function replacePieces(
  tx: Transaction,
  removed: readonly DraftPiece[],
  added: readonly DraftPiece[]
): Promise<void> {
  const stored = new Map<Point, Stored>(
    removed.map(({ origin: { id }, points }) => [
      points[0],
      { id, points, keptCount: 0 },
    ])
  );
  const keptByPiece: Stored[][] = [];
  for (const piece of added)
    keptByPiece.push(await keepInPlace(tx, stored, piece));
  await removeTheRest(tx, [...stored.values()]);
  await partKept(tx, removed, stored);

  const additions: Addition[] = [];
  for (const [at, { origin, points }] of added.entries()) {
    let segmentId: number | undefined;
    let keptCount = 0;
    for (const part of keptByPiece[at]) {
      segmentId = segmentId
        ? await joinSegments(tx, segmentId, part.id)
        : part.id;
      keptCount += part.keptCount;
    }
    additions.push({
      segment: segmentId ?? { ...origin, edited: 1 },
      points: points.slice(keptCount),
    });
  }
  await appendPoints(tx, additions);
  tx.changed(FOOTPRINTS_TOPIC);
}
