import { TILE_BITS, TILE_SIDE } from './grid';

/** One bit for each square of a tile: a word a row, the lowest bit in the west. */
export type Mask = Int32Array;

export function emptyMask(): Mask {
  return new Int32Array(TILE_SIDE);
}

export function maskFromBlob(blob: Uint8Array): Mask {
  // Copied, because a driver's bytes need not start on a word.
  return new Int32Array(new Uint8Array(blob).buffer);
}

export function maskToBlob(mask: Mask): Uint8Array {
  return new Uint8Array(mask.buffer);
}

export function hasSlot(mask: Mask, slot: number): boolean {
  return (mask[slot >> TILE_BITS] & (1 << slot)) !== 0;
}

export function flipSlot(mask: Mask, slot: number): void {
  mask[slot >> TILE_BITS] ^= 1 << slot;
}

export function addMask(target: Mask, added: Mask): void {
  for (let row = 0; row < TILE_SIDE; row++) target[row] |= added[row];
}

export function masksMeet(a: Mask, b: Mask): boolean {
  for (let row = 0; row < TILE_SIDE; row++) if (a[row] & b[row]) return true;
  return false;
}

export function slotsOf(mask: Mask): number[] {
  const slots: number[] = [];
  for (let row = 0; row < TILE_SIDE; row++) {
    for (let word = mask[row]; word !== 0; word &= word - 1) {
      slots.push(row * TILE_SIDE + 31 - Math.clz32(word & -word));
    }
  }
  return slots;
}

/** Sixteen bits, each set if either of a pair of the word's bits is. */
function halveWord(word: number): number {
  let bits = (word | (word >>> 1)) & 0x55555555;
  bits = (bits | (bits >>> 1)) & 0x33333333;
  bits = (bits | (bits >>> 2)) & 0x0f0f0f0f;
  bits = (bits | (bits >>> 4)) & 0x00ff00ff;
  return (bits | (bits >>> 8)) & 0xffff;
}

/** Replaces one quarter of `parent` with `child` at half its size. */
export function shrinkInto(
  parent: Mask,
  child: Mask,
  isEast: boolean,
  isNorth: boolean
): void {
  const half = TILE_SIDE / 2;
  const shift = isEast ? half : 0;
  const kept = ~(0xffff << shift);
  const firstRow = isNorth ? half : 0;
  for (let row = 0; row < half; row++) {
    const word = child[2 * row] | child[2 * row + 1];
    parent[firstRow + row] =
      (parent[firstRow + row] & kept) | (word && halveWord(word) << shift);
  }
}

export function countBits(word: number): number {
  const pairs = word - ((word >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

/** How many sides lie between a set square and an unset one: the length of the outline. */
export function countEdges(mask: Mask): number {
  let count = 0;
  for (let row = 0, below = mask[0]; row < TILE_SIDE; below = mask[row++]) {
    const word = mask[row];
    if (word !== 0) count += countBits((word ^ (word >> 1)) & 0x7fffffff);
    if (word !== below) count += countBits(word ^ below);
  }
  return count;
}
