import type { Transaction } from '@/shared/db/database';
import { insertRows } from '@/shared/db/insertRows';

import type { BacklogEntry } from './backlogStore';
import { REGIONS_TOPIC, type Place } from './region';
import { narrowVisits, widenVisits, type Gain } from './visitStore';

/** What one block of a segment's points did in one area. It is what a removal takes back. */
export interface Pass {
  segmentId: number;
  block: number;
  regionId: string;
  tripId: number | null;
  fromPointId: number;
  toPointId: number;
  firstTs: number;
  lastTs: number;
  cells: Set<number>;
}

export type PassRow = Omit<Pass, 'cells'> & {
  cells: string;
  newGround: number;
};

const COLUMNS = [
  'segmentId',
  'block',
  'regionId',
  'tripId',
  'fromPointId',
  'toPointId',
  'firstTs',
  'lastTs',
  'newGround',
  'cells',
] as const;

/** Bounds how many points a removal reads again, however long their segment. */
export const POINT_IDS_PER_BLOCK = 128;

/** Each cell as its step from the one before, which is short. */
function packCells(cells: Set<number>): string {
  const list = [...cells];
  for (let index = list.length - 1; index > 0; index--)
    list[index] -= list[index - 1];
  return JSON.stringify(list);
}

export function unpackCells(packed: string): number[] {
  const list: number[] = JSON.parse(packed);
  for (let index = 1; index < list.length; index++)
    list[index] += list[index - 1];
  return list;
}

export const passKey = ({
  segmentId,
  block,
  regionId,
}: Pick<Pass, 'segmentId' | 'block' | 'regionId'>): string =>
  JSON.stringify([segmentId, block, regionId]);

/** Counts one more pass through each cell, and gives how many are new to the area. */
async function enterCells(
  tx: Transaction,
  regionId: string,
  cells: number[]
): Promise<number> {
  if (cells.length === 0) return 0;
  const params = [regionId, JSON.stringify(cells)];
  const known = await tx.run(
    `UPDATE region_cells SET passCount = passCount + 1
     WHERE regionId = ? AND cell IN (SELECT value FROM json_each(?))`,
    params
  );
  if (known.changes < cells.length) {
    await tx.run(
      'INSERT OR IGNORE INTO region_cells SELECT ?, value, 1 FROM json_each(?)',
      params
    );
  }
  return cells.length - known.changes;
}

/** The reverse, for cells that may repeat. It gives how many the area has lost. */
async function leaveCells(
  tx: Transaction,
  regionId: string,
  cells: number[]
): Promise<number> {
  const params = [regionId, JSON.stringify(cells)];
  await tx.run(
    `INSERT INTO region_cells SELECT ?, value, 0 FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET passCount = passCount - 1`,
    params
  );
  const { changes } = await tx.run(
    `DELETE FROM region_cells
     WHERE regionId = ? AND cell IN (SELECT value FROM json_each(?)) AND passCount = 0`,
    params
  );
  return changes;
}

/** Adds these to what is stored. Adding the same twice changes nothing. */
export async function savePasses(
  tx: Transaction,
  passes: Map<string, Pass & { place: Place }>
): Promise<void> {
  if (passes.size === 0) return;
  const storedRows = await tx.all<PassRow>(
    `SELECT region_passes.* FROM json_each(?) CROSS JOIN region_passes
     ON segmentId = value ->> 0 AND block = value ->> 1 AND regionId = value ->> 2`,
    [`[${[...passes.keys()].join()}]`]
  );
  const stored = new Map(storedRows.map((row) => [passKey(row), row]));
  const rows: PassRow[] = [];
  const gains: Gain[] = [];
  for (const [key, { place, ...pass }] of passes) {
    const before = stored.get(key);
    const cells = new Set(before && unpackCells(before.cells));
    const entered = [...pass.cells].filter((cell) => !cells.has(cell));
    for (const cell of entered) cells.add(cell);
    const cellCount = await enterCells(tx, pass.regionId, entered);
    const other = before ?? pass;
    const firstTs = Math.min(pass.firstTs, other.firstTs);
    const lastTs = Math.max(pass.lastTs, other.lastTs);
    gains.push({ place, firstTs, lastTs, cellCount });
    rows.push({
      ...pass,
      fromPointId: Math.min(pass.fromPointId, other.fromPointId),
      toPointId: Math.max(pass.toPointId, other.toPointId),
      firstTs,
      lastTs,
      newGround: (before?.newGround ?? 0) + cellCount,
      cells: packCells(cells),
    });
  }
  await insertRows(tx, 'region_passes', COLUMNS, rows);
  await widenVisits(tx, gains);
}

/** Removes the last of a segment's passes that reach a point id or beyond, with all that they counted for. */
export async function takePasses(
  tx: Transaction,
  { segmentId, fromPointId }: BacklogEntry,
  mostCount: number
): Promise<PassRow[]> {
  const rows = await tx.all<PassRow>(
    `DELETE FROM region_passes WHERE id IN (
       SELECT id FROM region_passes WHERE segmentId = ? AND toPointId >= ? AND block >= ?
       ORDER BY block DESC LIMIT ${mostCount})
     RETURNING *`,
    [segmentId, fromPointId, Math.floor(fromPointId / POINT_IDS_PER_BLOCK)]
  );
  const cellsByRegion = new Map<string, number[]>();
  for (const { regionId, cells } of rows) {
    if (!cellsByRegion.has(regionId)) cellsByRegion.set(regionId, []);
    cellsByRegion.get(regionId)!.push(...unpackCells(cells));
  }
  for (const [regionId, cells] of cellsByRegion)
    await narrowVisits(tx, regionId, await leaveCells(tx, regionId, cells));
  return rows;
}

/** Counts these segments' passes for a trip, or for none. */
export async function assignPasses(
  tx: Transaction,
  segmentIds: readonly number[],
  tripId: number | null
): Promise<void> {
  await tx.run(
    'UPDATE region_passes SET tripId = ? WHERE segmentId IN (SELECT value FROM json_each(?))',
    [tripId, JSON.stringify(segmentIds)]
  );
  tx.changed(REGIONS_TOPIC);
}
