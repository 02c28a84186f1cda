import type { Transaction } from '@/shared/db/database';
import type { SqlReader } from '@/shared/db/sql';

import type { CellTimes } from './clearing';
import { cellAreaDm2, cellIdInTile, cellInTile, tileIdOf } from '../grid';
import { emptyMask, flipSlot } from '../mask';
import { addNewGround } from './newGround';
import { type TileChange, updateSummary } from './summary';

/** One cell as it is stored and as it should be. Null is fog. */
export interface CellChange {
  tileKey: number;
  slot: number;
  cellId: string;
  before: CellTimes | null;
  after: CellTimes | null;
}

/** Reads the given cells, each with `after` as it is stored. */
export async function beginCellChanges(
  reader: SqlReader,
  slotsByTile: Iterable<[tileKey: number, slots: Iterable<number>]>
): Promise<CellChange[]> {
  const changes: CellChange[] = [];
  for (const [tileKey, slots] of slotsByTile) {
    const tileId = tileIdOf(tileKey);
    for (const slot of slots) {
      const cellId = cellIdInTile(tileId, slot);
      changes.push({ tileKey, slot, cellId, before: null, after: null });
    }
  }
  const rows = await reader.all<CellTimes & { key: number }>(
    `SELECT key, firstTs, lastTs, firstTripId
     FROM json_each(?) CROSS JOIN fog_cells ON cellId = value`,
    [JSON.stringify(changes.map(({ cellId }) => cellId))]
  );
  for (const row of rows) {
    const { key, firstTs, lastTs, firstTripId } = row;
    changes[key].before = row;
    changes[key].after = { firstTs, lastTs, firstTripId };
  }
  return changes;
}

/** Stores the changes, with the summary and each trip's new ground. */
export async function saveCellChanges(
  tx: Transaction,
  changes: readonly CellChange[]
): Promise<void> {
  const written: (string | number)[][] = [];
  const fogged: string[] = [];
  const tileChanges = new Map<number, TileChange>();
  const gainsDm2 = new Map<number, number>();
  const credit = (cell: CellTimes | null, areaDm2: number): void => {
    if (!cell) return;
    gainsDm2.set(
      cell.firstTripId,
      (gainsDm2.get(cell.firstTripId) ?? 0) + areaDm2
    );
  };

  for (const { tileKey, slot, cellId, before, after } of changes) {
    const isSameTrip = before?.firstTripId === after?.firstTripId;
    if (
      isSameTrip &&
      before?.firstTs === after?.firstTs &&
      before?.lastTs === after?.lastTs
    )
      continue;
    if (after)
      written.push([cellId, after.firstTs, after.lastTs, after.firstTripId]);
    else fogged.push(cellId);
    if (isSameTrip) continue;

    const areaDm2 = cellAreaDm2(cellInTile(tileKey, slot).row);
    credit(before, -areaDm2);
    credit(after, areaDm2);
    if (before && after) continue;
    const tile = tileChanges.get(tileKey) ?? {
      flipped: emptyMask(),
      areaDm2: 0,
    };
    flipSlot(tile.flipped, slot);
    tile.areaDm2 += after ? areaDm2 : -areaDm2;
    tileChanges.set(tileKey, tile);
  }

  if (written.length > 0) {
    await tx.run(
      `INSERT OR REPLACE INTO fog_cells
       SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)`,
      [JSON.stringify(written)]
    );
  }
  if (fogged.length > 0) {
    await tx.run(
      'DELETE FROM fog_cells WHERE cellId IN (SELECT value FROM json_each(?))',
      [JSON.stringify(fogged)]
    );
  }
  await addNewGround(tx, gainsDm2);
  await updateSummary(tx, tileChanges);
}
