import { type Tile, TILE_SIDE, tileKeyOf } from '../grid';
import type { TileCache } from './tileCache';
import { tilesPerAxis } from './tileRange';

/**
 * All that decides the drawing of one tile: its squares and an apron of its neighbours'.
 * Each row is three words: the west neighbour's last squares, its own, the east one's first.
 */
export type Patch = Int32Array;

export const APRON = 4;
export const PATCH_SIDE = TILE_SIDE + 2 * APRON;

const KEPT_BITS = [-1 << (TILE_SIDE - APRON), -1, (1 << APRON) - 1];

/** Null if it is all fog. */
export function patchOf(
  cache: TileCache,
  { level, col, row }: Tile
): Patch | null {
  let patch: Patch | null = null;
  for (let north = -1; north <= 1; north++) {
    if (row + north < 0 || row + north >= tilesPerAxis(level)) continue;
    const shift = north * TILE_SIDE + APRON;
    const endRow = Math.min(PATCH_SIDE, shift + TILE_SIDE);
    for (let word = 0; word < 3; word++) {
      const mask = cache.get(
        tileKeyOf(level, col + word - 1, row + north)
      )?.mask;
      if (!mask) continue;
      for (let y = Math.max(0, shift); y < endRow; y++) {
        const bits = mask[y - shift] & KEPT_BITS[word];
        if (bits !== 0)
          (patch ??= new Int32Array(PATCH_SIDE * 3))[y * 3 + word] = bits;
      }
    }
  }
  return patch;
}

export function isSamePatch(a: Patch, b: Patch): boolean {
  for (let index = 0; index < a.length; index++) {
    if (a[index] !== b[index]) return false;
  }
  return true;
}

/** Sets the lowest bit of each cleared square's byte. */
export function unpackPatch(patch: Patch, squares: Uint8Array): void {
  for (let index = 0; index < patch.length; index++) {
    let word = patch[index];
    if (word === 0) continue;
    const part = index % 3;
    const last =
      ((index - part) / 3) * PATCH_SIDE + APRON + part * TILE_SIDE - 1;
    for (; word !== 0; word &= word - 1)
      squares[last - Math.clz32(word & -word)] |= 1;
  }
}
