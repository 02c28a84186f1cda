import { TILE_BITS, TILE_SIDE, tileKeyOf } from '../grid';
import { emptyMask, type Mask } from '../mask';
import { type PathPoint, traceCorridor } from './corridor';

export const NO_TRIP = 0;

export interface FogPath {
  segmentId: number;
  tripId: number | null;
  points: readonly PathPoint[];
}

export interface CellTimes {
  firstTs: number;
  lastTs: number;
  /** Of the trips that cleared it at `firstTs`, the lowest id. */
  firstTripId: number;
}

/** What one block of a segment's points cleared in one tile: the index of points by place. */
export interface Stamp {
  segmentId: number;
  block: number;
  tileKey: number;
  tripId: number;
  fromPointId: number;
  toPointId: number;
  firstTs: number;
  lastTs: number;
  mask: Mask;
}

/** Cleared cells in memory, by tile key and slot. */
export interface Clearing {
  tiles: Map<number, Map<number, CellTimes>>;
  stamps: Stamp[];
  cellCount: number;
}

/** Bounds how many points are read again to check one stamp, however long its segment. */
export const POINT_IDS_PER_BLOCK = 256;
/** Long lines count too, so that a block of them never fills the memory. */
const MOST_DEGREES_AT_ONCE = 1;

export function blockOf(pointId: number): number {
  return Math.floor(pointId / POINT_IDS_PER_BLOCK);
}

export function emptyClearing(): Clearing {
  return { tiles: new Map(), stamps: [], cellCount: 0 };
}

export function addTimes(
  cell: CellTimes,
  firstTs: number,
  lastTs: number,
  tripId: number
): void {
  if (lastTs > cell.lastTs) cell.lastTs = lastTs;
  if (firstTs > cell.firstTs) return;
  if (firstTs < cell.firstTs || tripId < cell.firstTripId) {
    cell.firstTs = firstTs;
    cell.firstTripId = tripId;
  }
}

function endOfPart(points: readonly PathPoint[], start: number): number {
  const { id, lat, lon } = points[start];
  const nextBlockId = (blockOf(id) + 1) * POINT_IDS_PER_BLOCK;
  let end = start + 1;
  while (end < points.length && points[end].id < nextBlockId) {
    // Sampled, since this loop would otherwise cost as much as the clearing.
    if (end % 8 === 0) {
      const degrees =
        Math.abs(points[end].lat - lat) + Math.abs(points[end].lon - lon);
      if (degrees > MOST_DEGREES_AT_ONCE) break;
    }
    end++;
  }
  return end;
}

/** Clears a bounded part of the path from index `start`, and returns where the next begins. */
export function clearPart(
  clearing: Clearing,
  { segmentId, tripId: tripOrNull, points }: FogPath,
  start: number
): number {
  const end = endOfPart(points, start);
  const block = blockOf(points[start].id);
  const tripId = tripOrNull ?? NO_TRIP;
  const stamps = new Map<number, Stamp>();

  traceCorridor(points, start, end, (span) => {
    const { row, westCol, eastCol, firstStep, lastStep } = span;
    const firstTs = points[firstStep].ts;
    const { ts: lastTs, id: toPointId } = points[lastStep];
    const fromPointId = points[firstStep && firstStep - 1].id;
    const rowInTile = row % TILE_SIDE;
    for (let col = westCol; col <= eastCol;) {
      const tileKey = tileKeyOf(0, col >> TILE_BITS, row >> TILE_BITS);
      let stamp = stamps.get(tileKey);
      if (!stamp) {
        const mask = emptyMask();
        stamp = {
          segmentId,
          block,
          tileKey,
          tripId,
          fromPointId,
          toPointId,
          firstTs,
          lastTs,
          mask,
        };
        stamps.set(tileKey, stamp);
        clearing.stamps.push(stamp);
        if (!clearing.tiles.has(tileKey))
          clearing.tiles.set(tileKey, new Map());
      }
      if (fromPointId < stamp.fromPointId) stamp.fromPointId = fromPointId;
      if (toPointId > stamp.toPointId) stamp.toPointId = toPointId;
      if (firstTs < stamp.firstTs) stamp.firstTs = firstTs;
      if (lastTs > stamp.lastTs) stamp.lastTs = lastTs;

      const cells = clearing.tiles.get(tileKey)!;
      const lastCol = Math.min(eastCol, col | (TILE_SIDE - 1));
      for (; col <= lastCol; col++) {
        stamp.mask[rowInTile] |= 1 << col;
        const slot = rowInTile * TILE_SIDE + (col & (TILE_SIDE - 1));
        const cell = cells.get(slot);
        if (cell) {
          addTimes(cell, firstTs, lastTs, tripId);
        } else {
          cells.set(slot, { firstTs, lastTs, firstTripId: tripId });
          clearing.cellCount++;
        }
      }
    }
  });
  return end;
}

export function clearPath(path: FogPath): Clearing {
  const clearing = emptyClearing();
  for (let next = 0; next < path.points.length;) {
    next = clearPart(clearing, path, next);
  }
  return clearing;
}
