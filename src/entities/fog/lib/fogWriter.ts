import type { Transaction } from '@/shared/db/database';

import {
  addTimes,
  type Clearing,
  clearPart,
  clearPath,
  emptyClearing,
  type FogPath,
  type Visit,
} from './clearing';
import type { PathPoint } from './corridor';
import { beginEdits, type CellEdit, saveEdits } from './fogCells';
import { slotsOf } from './mask';
import { retimeCells } from './retime';
import {
  saveVisits,
  type SegmentCut,
  takeCutVisits,
  widenVisit,
} from './visits';

export type { FogPath, PathPoint, SegmentCut };

/** A segment's accepted points from one id to another, both included, in the order of id. */
export type ReadPoints = (
  segmentId: number,
  fromId: number,
  toId: number
) => Promise<PathPoint[]>;

const CELLS_PER_SAVE = 10_000;

async function saveClearing(
  tx: Transaction,
  { tiles, visits }: Clearing
): Promise<void> {
  if (tiles.size === 0) return;
  const edits = await beginEdits(
    tx,
    [...tiles].map(([tileKey, cells]) => [tileKey, cells.keys()])
  );
  for (const edit of edits) {
    const cell = tiles.get(edit.tileKey)!.get(edit.slot)!;
    if (edit.after)
      addTimes(edit.after, cell.firstTs, cell.lastTs, cell.firstTripId);
    else edit.after = cell;
  }
  await saveEdits(tx, edits);
  await saveVisits(tx, visits);
}

/**
 * Clears the cells within 20 m of each point, and of the line to it from the one before.
 * A path that continues a segment starts with that segment's last point again.
 */
export async function extendFog(
  tx: Transaction,
  paths: readonly FogPath[]
): Promise<void> {
  let clearing = emptyClearing();
  for (const path of paths) {
    for (let next = 0; next < path.points.length;) {
      next = clearPart(clearing, path, next);
      if (clearing.cellCount < CELLS_PER_SAVE) continue;
      await saveClearing(tx, clearing);
      clearing = emptyClearing();
    }
  }
  await saveClearing(tx, clearing);
}

/** Gathers visits that share a key into one that spans them all. */
function mergeBy(
  visits: readonly Visit[],
  key: 'segmentId' | 'tileKey'
): Map<number, Visit> {
  const merged = new Map<number, Visit>();
  for (const visit of visits) {
    const known = merged.get(visit[key]);
    if (known) widenVisit(known, visit);
    else merged.set(visit[key], { ...visit, mask: visit.mask.slice() });
  }
  return merged;
}

/** Brings back the fog of points that are already deleted, where nothing else covers it. */
export async function restoreFog(
  tx: Transaction,
  cuts: readonly SegmentCut[],
  readPoints: ReadPoints
): Promise<void> {
  if (cuts.length === 0) return;
  const retrace = async ({
    segmentId,
    tripId,
    fromPointId,
    toPointId,
  }: Visit): Promise<Clearing> =>
    clearPath({
      segmentId,
      tripId,
      points: await readPoints(segmentId, fromPointId, toPointId),
    });

  const lostVisits = await takeCutVisits(tx, cuts);
  const lostBySegment = mergeBy(lostVisits, 'segmentId');
  for (const { segmentId, fromPointId } of cuts) {
    const lost = lostBySegment.get(segmentId);
    if (!lost || lost.fromPointId >= fromPointId) continue;
    const kept = await retrace({ ...lost, toPointId: fromPointId - 1 });
    await saveVisits(tx, kept.visits);
  }

  let edits: CellEdit[] = [];
  for (const [tileKey, lost] of mergeBy(lostVisits, 'tileKey')) {
    const tileEdits = await beginEdits(tx, [[tileKey, slotsOf(lost.mask)]]);
    await retimeCells(tx, retrace, tileEdits, lost);
    edits.push(...tileEdits);
    if (edits.length < CELLS_PER_SAVE) continue;
    await saveEdits(tx, edits);
    edits = [];
  }
  await saveEdits(tx, edits);
}
