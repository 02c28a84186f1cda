import type { Bounds } from '@/shared/geo/sphere';

import {
  CELLS_PER_AXIS,
  COLS_PER_DEGREE,
  ROWS_PER_DEGREE,
  type Tile,
  TILE_SIDE,
  tileKeyOf,
} from '../grid';

/** A rectangle in columns and rows of cells. East may lie in the next copy of the world. */
export type CellBox = Bounds;

export function cellBoxOf({ west, south, east, north }: Bounds): CellBox {
  const westCol = (west + 180) * COLS_PER_DEGREE;
  return {
    west: westCol,
    east: westCol + Math.min(360, east - west) * COLS_PER_DEGREE,
    south: Math.max(0, (south + 90) * ROWS_PER_DEGREE),
    north: Math.min(CELLS_PER_AXIS, (north + 90) * ROWS_PER_DEGREE),
  };
}

export function tilesPerAxis(level: number): number {
  return CELLS_PER_AXIS / (TILE_SIDE << level);
}

/**
 * The tiles that meet the box, and `border` more on each side, row by row. Columns are not
 * wrapped, so a box as wide as the world meets one column twice.
 */
export function tilesIn(box: CellBox, level: number, border = 0): Tile[] {
  const tileAt = (cells: number): number =>
    Math.floor(cells / (TILE_SIDE << level));
  const northRow = Math.min(
    tilesPerAxis(level) - 1,
    tileAt(box.north) + border
  );
  const westCol = tileAt(box.west) - border;
  const eastCol = tileAt(box.east) + border;
  const tiles: Tile[] = [];
  for (
    let row = Math.max(0, tileAt(box.south) - border);
    row <= northRow;
    row++
  ) {
    for (let col = westCol; col <= eastCol; col++)
      tiles.push({ level, col, row });
  }
  return tiles;
}

export function keyOfTile({ level, col, row }: Tile): number {
  return tileKeyOf(level, col, row);
}
