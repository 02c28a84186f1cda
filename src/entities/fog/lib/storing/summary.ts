import type { Transaction } from '@/shared/db/database';
import { insertRows } from '@/shared/db/insertRows';
import type { SqlReader } from '@/shared/db/sql';

import { tileKeyOf, tileOfKey } from '../grid';
import {
  emptyMask,
  type Mask,
  maskFromBlob,
  maskToBlob,
  shrinkInto,
} from '../mask';

export const FOG_TOPIC = 'fog';
/** Here the world is 256 squares wide, which is enough for the farthest zoom. */
export const TOP_LEVEL = 12;

/** A square's bit is set if any cell in it is cleared. The area is that of the cells. */
export interface SummaryTile {
  mask: Mask;
  areaDm2: number;
}

/** The cells of a level 0 tile that cleared or fogged over, and the area gained. */
export interface TileChange {
  flipped: Mask;
  areaDm2: number;
}

/** Tiles with nothing cleared are left out. */
export async function readTiles(
  reader: SqlReader,
  tileKeys: readonly number[]
): Promise<Map<number, SummaryTile>> {
  const rows = await reader.all<{
    tileKey: number;
    areaDm2: number;
    mask: Uint8Array;
  }>(
    `SELECT tileKey, areaDm2, mask
     FROM json_each(?) CROSS JOIN fog_tiles ON tileKey = value`,
    [JSON.stringify(tileKeys)]
  );
  return new Map(
    rows.map(({ tileKey, areaDm2, mask }) => [
      tileKey,
      { areaDm2, mask: maskFromBlob(mask) },
    ])
  );
}

/** Carries changed cells up through every level, and names each changed tile to subscribers. */
export async function updateSummary(
  tx: Transaction,
  changes: ReadonlyMap<number, TileChange>
): Promise<void> {
  if (changes.size === 0) return;
  // A map is walked in the order of insertion, so children come before their parents.
  const gainsDm2 = new Map<number, number>();
  for (const [tileKey, { areaDm2 }] of changes) gainsDm2.set(tileKey, areaDm2);
  const links: {
    childKey: number;
    parentKey: number;
    col: number;
    row: number;
  }[] = [];
  for (const [childKey, gainDm2] of gainsDm2) {
    const { level, col, row } = tileOfKey(childKey);
    if (level === TOP_LEVEL) break;
    const parentKey = tileKeyOf(level + 1, col >> 1, row >> 1);
    gainsDm2.set(parentKey, (gainsDm2.get(parentKey) ?? 0) + gainDm2);
    links.push({ childKey, parentKey, col, row });
  }

  const tiles = await readTiles(tx, [...gainsDm2.keys()]);
  for (const [tileKey, gainDm2] of gainsDm2) {
    const tile = tiles.get(tileKey) ?? { mask: emptyMask(), areaDm2: 0 };
    tile.areaDm2 += gainDm2;
    changes
      .get(tileKey)
      ?.flipped.forEach((word, row) => (tile.mask[row] ^= word));
    tiles.set(tileKey, tile);
  }
  for (const { childKey, parentKey, col, row } of links) {
    shrinkInto(
      tiles.get(parentKey)!.mask,
      tiles.get(childKey)!.mask,
      col % 2 === 1,
      row % 2 === 1
    );
  }

  const emptied: number[] = [];
  const rows = [];
  for (const [tileKey, { areaDm2, mask }] of tiles) {
    if (areaDm2 === 0) emptied.push(tileKey);
    else rows.push({ tileKey, areaDm2, mask: maskToBlob(mask) });
  }
  await insertRows(tx, 'fog_tiles', ['tileKey', 'areaDm2', 'mask'], rows);
  if (emptied.length > 0) {
    await tx.run(
      'DELETE FROM fog_tiles WHERE tileKey IN (SELECT value FROM json_each(?))',
      [JSON.stringify(emptied)]
    );
  }
  tx.changed(FOG_TOPIC, tiles.keys());
}
