import type { SqlReader } from '@/shared/db/sql';
import type { Bounds } from '@/shared/geo/sphere';

import {
  bandAreaDm2,
  cellAreaDm2,
  DM2_PER_M2,
  type Tile,
  TILE_SIDE,
} from '../grid';
import { countBits, type Mask } from '../mask';
import { TOP_LEVEL } from '../storing/summary';
import type { TileCache } from './tileCache';
import { type CellBox, cellBoxOf, keyOfTile, tilesIn } from './tileRange';

/** Tiles on the view's edge are opened until they hold less than this share of the answer. */
const TOLERANCE = 0.005;

/** The share of the stretch from `start` to `start + size` that lies between two limits. */
function overlap(
  start: number,
  size: number,
  low: number,
  high: number
): number {
  return (
    Math.max(0, Math.min(start + size, high) - Math.max(start, low)) / size
  );
}

function areaInBoxDm2(mask: Mask, tile: Tile, box: CellBox): number {
  let wholeCols = 0;
  const cutCols: { bit: number; share: number }[] = [];
  for (let col = 0; col < TILE_SIDE; col++) {
    const share = overlap(tile.col * TILE_SIDE + col, 1, box.west, box.east);
    if (share === 1) wholeCols |= 1 << col;
    else if (share > 0) cutCols.push({ bit: 1 << col, share });
  }
  return mask.reduce((sum, word, rowInTile) => {
    if (word === 0) return sum;
    const row = tile.row * TILE_SIDE + rowInTile;
    let cells = countBits(word & wholeCols);
    for (const { bit, share } of cutCols) if (word & bit) cells += share;
    return (
      sum + cells * cellAreaDm2(row) * overlap(row, 1, box.south, box.north)
    );
  }, 0);
}

function quartersOf({ level, col, row }: Tile): Tile[] {
  return [0, 1, 2, 3].map((quarter) => ({
    level: level - 1,
    col: col * 2 + (quarter & 1),
    row: row * 2 + (quarter >> 1),
  }));
}

export interface Explored {
  /** The cleared area within a view. */
  exploredM2: number;
  /** That over the view's own, from 0 to 1. */
  exploredShare: number;
}

export async function readExplored(
  reader: SqlReader,
  cache: TileCache,
  bounds: Bounds
): Promise<Explored> {
  const box = cellBoxOf(bounds);
  const boxDm2 = bandAreaDm2(box.south, box.north) * (box.east - box.west);
  if (!(boxDm2 > 0)) return { exploredM2: 0, exploredShare: 0 };
  const longestSide = Math.max(box.east - box.west, box.north - box.south);
  const fittingLevel = Math.ceil(Math.log2(longestSide / TILE_SIDE / 8));

  let clearedDm2 = 0;
  let tiles = tilesIn(box, Math.max(0, Math.min(TOP_LEVEL, fittingLevel)));
  while (tiles.length > 0) {
    await cache.load(reader, tiles.map(keyOfTile));
    const cut: Tile[] = [];
    let cutDm2 = 0;
    let guessDm2 = 0;
    for (const tile of tiles) {
      const summary = cache.get(keyOfTile(tile));
      if (!summary) continue;
      const side = TILE_SIDE << tile.level;
      const share =
        overlap(tile.col * side, side, box.west, box.east) *
        overlap(tile.row * side, side, box.south, box.north);
      if (share === 0) continue;
      if (share === 1) clearedDm2 += summary.areaDm2;
      else if (tile.level === 0)
        clearedDm2 += areaInBoxDm2(summary.mask, tile, box);
      else {
        cut.push(tile);
        cutDm2 += summary.areaDm2;
        guessDm2 += summary.areaDm2 * share;
      }
    }
    if (cutDm2 <= clearedDm2 * TOLERANCE) {
      clearedDm2 += guessDm2;
      break;
    }
    tiles = cut.flatMap(quartersOf);
  }
  return {
    exploredM2: clearedDm2 / DM2_PER_M2,
    exploredShare: Math.min(1, clearedDm2 / boxDm2),
  };
}

/** Two significant digits, so that a small share never reads as 0% nor a large one as 100%. */
export function formatExploredShare(share: number): string {
  if (share <= 0) return '0%';
  // Cell areas are rounded, so a fully cleared view may fall short by a hair.
  if (share > 0.9999) return '100%';
  const percent = Math.min(99, Number((share * 100).toPrecision(2)));
  const decimals = Math.max(0, 1 - Math.floor(Math.log10(percent)));
  return `${percent.toFixed(decimals)}%`;
}
