import {
  EARTH_RADIUS_M,
  type LatLon,
  RADIANS_PER_DEGREE,
} from '@/shared/geo/sphere';

/** A geohash-8 cell. Columns count east from 180°W, rows north from the South Pole. */
export interface Cell {
  col: number;
  row: number;
}

/** 32 × 32 squares of 2^level cells a side. At level 0 it is a geohash-6. */
export interface Tile {
  level: number;
  col: number;
  row: number;
}

export const CELLS_PER_AXIS = 1 << 20;
export const COLS_PER_DEGREE = CELLS_PER_AXIS / 360;
export const ROWS_PER_DEGREE = CELLS_PER_AXIS / 180;
export const TILE_BITS = 5;
export const TILE_SIDE = 1 << TILE_BITS;
export const DM2_PER_M2 = 100;

const TILES_PER_AXIS = CELLS_PER_AXIS / TILE_SIDE;
const KEYS_PER_LEVEL = TILES_PER_AXIS * TILES_PER_AXIS;
const BASE_32 = '0123456789bcdefghjkmnpqrstuvwxyz';

export function cellAt({ lat, lon }: LatLon): Cell {
  return {
    col: Math.floor((lon + 180) * COLS_PER_DEGREE) & (CELLS_PER_AXIS - 1),
    row: Math.min(Math.floor((lat + 90) * ROWS_PER_DEGREE), CELLS_PER_AXIS - 1),
  };
}

export function cellCenter({ col, row }: Cell): LatLon {
  return {
    lat: (row + 0.5) / ROWS_PER_DEGREE - 90,
    lon: (col + 0.5) / COLS_PER_DEGREE - 180,
  };
}

/** Columns wrap at 180°. */
export function tileKeyOf(level: number, col: number, row: number): number {
  const wrappedCol = col & ((TILES_PER_AXIS >> level) - 1);
  return level * KEYS_PER_LEVEL + row * TILES_PER_AXIS + wrappedCol;
}

export function tileOfKey(tileKey: number): Tile {
  const place = tileKey % KEYS_PER_LEVEL;
  return {
    level: (tileKey - place) / KEYS_PER_LEVEL,
    col: place % TILES_PER_AXIS,
    row: Math.floor(place / TILES_PER_AXIS),
  };
}

/** A slot numbers a cell within its tile, row by row from the south-west. */
export function cellInTile(tileKey: number, slot: number): Cell {
  const { col, row } = tileOfKey(tileKey);
  return {
    col: col * TILE_SIDE + (slot % TILE_SIDE),
    row: row * TILE_SIDE + (slot >> TILE_BITS),
  };
}

/** Five bits of a column and five of a row make two geohash letters. */
const LETTERS_BY_SLOT = Array.from({ length: TILE_SIDE ** 2 }, (_, slot) => {
  let bits = 0;
  for (let bit = TILE_BITS - 1; bit >= 0; bit--) {
    bits = bits * 4 + ((slot >> bit) & 1) * 2 + ((slot >> (bit + 5)) & 1);
  }
  return BASE_32[bits >> 5] + BASE_32[bits & 31];
});

function lettersOf(col: number, row: number): string {
  return LETTERS_BY_SLOT[((row & 31) << TILE_BITS) | (col & 31)];
}

/** The geohash-6 of a level 0 tile. */
export function tileIdOf(tileKey: number): string {
  const { col, row } = tileOfKey(tileKey);
  return (
    lettersOf(col >> 10, row >> 10) +
    lettersOf(col >> 5, row >> 5) +
    lettersOf(col, row)
  );
}

export function cellIdInTile(tileId: string, slot: number): string {
  return tileId + LETTERS_BY_SLOT[slot];
}

const RADIANS_PER_ROW = RADIANS_PER_DEGREE / ROWS_PER_DEGREE;
const EQUATOR_CELL_DM2 =
  2 * (EARTH_RADIUS_M * RADIANS_PER_ROW) ** 2 * DM2_PER_M2;

/** How wide a row's cells are, as a share of those on the equator. */
export function rowNarrowing(row: number): number {
  return Math.sin((row + 0.5) * RADIANS_PER_ROW);
}

/** A whole number, so that sums are exact in any order. */
export function cellAreaDm2(row: number): number {
  return Math.max(1, Math.round(EQUATOR_CELL_DM2 * rowNarrowing(row)));
}

/** The area of one column between two heights, which are given in rows. */
export function bandAreaDm2(south: number, north: number): number {
  const height =
    Math.cos(south * RADIANS_PER_ROW) - Math.cos(north * RADIANS_PER_ROW);
  return (EQUATOR_CELL_DM2 * height) / RADIANS_PER_ROW;
}
