import type { Transaction } from '@/shared/db/database';

import { slotsOf } from '../mask';
import {
  addTimes,
  type Clearing,
  clearPart,
  clearPath,
  emptyClearing,
  type FogPath,
  type Stamp,
} from './clearing';
import type { PathPoint } from './corridor';
import { beginCellChanges, type CellChange, saveCellChanges } from './fogCells';
import { retimeCells } from './retime';
import {
  saveStamps,
  type SegmentCut,
  takeCutStamps,
  widenStamp,
} from './stamps';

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
  { tiles, stamps }: Clearing
): Promise<void> {
  if (tiles.size === 0) return;
  const changes = await beginCellChanges(
    tx,
    [...tiles].map(([tileKey, cells]) => [tileKey, cells.keys()])
  );
  for (const change of changes) {
    const cell = tiles.get(change.tileKey)!.get(change.slot)!;
    if (change.after)
      addTimes(change.after, cell.firstTs, cell.lastTs, cell.firstTripId);
    else change.after = cell;
  }
  await saveCellChanges(tx, changes);
  await saveStamps(tx, stamps);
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

/** Gathers stamps that share a key into one that spans them all. */
function mergeBy(
  stamps: readonly Stamp[],
  key: 'segmentId' | 'tileKey'
): Map<number, Stamp> {
  const merged = new Map<number, Stamp>();
  for (const stamp of stamps) {
    const known = merged.get(stamp[key]);
    if (known) widenStamp(known, stamp);
    else merged.set(stamp[key], { ...stamp, mask: stamp.mask.slice() });
  }
  return merged;
}

async function retrace(
  { segmentId, tripId, fromPointId, toPointId }: Stamp,
  readPoints: ReadPoints
): Promise<Clearing> {
  const points = await readPoints(segmentId, fromPointId, toPointId);
  return clearPath({ segmentId, tripId, points });
}

/** Brings back the fog of points that are already deleted, where nothing else covers it. */
export async function restoreFog(
  tx: Transaction,
  cuts: readonly SegmentCut[],
  readPoints: ReadPoints
): Promise<void> {
  if (cuts.length === 0) return;
  const lostStamps = await takeCutStamps(tx, cuts);
  const lostBySegment = mergeBy(lostStamps, 'segmentId');
  for (const { segmentId, fromPointId } of cuts) {
    const lost = lostBySegment.get(segmentId);
    if (!lost || lost.fromPointId >= fromPointId) continue;
    const kept = await retrace(
      { ...lost, toPointId: fromPointId - 1 },
      readPoints
    );
    await saveStamps(tx, kept.stamps);
  }
  await retimeStamped(tx, lostStamps, readPoints);
}

/** Works out again, from the stamps that are stored now, the cells whose times these gave. */
export async function retimeStamped(
  tx: Transaction,
  stamps: readonly Stamp[],
  readPoints: ReadPoints
): Promise<void> {
  let changes: CellChange[] = [];
  for (const [tileKey, lost] of mergeBy(stamps, 'tileKey')) {
    const tileChanges = await beginCellChanges(tx, [
      [tileKey, slotsOf(lost.mask)],
    ]);
    await retimeCells(
      tx,
      (stamp) => retrace(stamp, readPoints),
      tileChanges,
      lost
    );
    changes.push(...tileChanges);
    if (changes.length < CELLS_PER_SAVE) continue;
    await saveCellChanges(tx, changes);
    changes = [];
  }
  await saveCellChanges(tx, changes);
}
