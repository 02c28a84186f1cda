import { STEP_EFFORT } from '@/entities/fog/lib/storing/effort';
import { insertRows } from '@/shared/db/insertRows';
import type { SqlReader, SqlWriter } from '@/shared/db/sql';

import type { Batch } from '../shaping/surveyTrack';

export interface TrackBatch extends Batch {
  trackNo: number;
}

export interface TakenBatch extends TrackBatch {
  endsTrack: boolean;
}

const COLUMNS = [
  'importId',
  'trackNo',
  'lineCount',
  'effort',
  'points',
] as const;
const MOST_TAKEN = 100;
const DELETED_PER_STEP = 100;

/** Batches wait apart from the points, so no reader of footprints can see half an import. */
export function stageBatches(
  writer: SqlWriter,
  importId: number,
  batches: readonly TrackBatch[]
): Promise<void> {
  const rows = batches.map((batch) => ({
    ...batch,
    importId,
    points: new Uint8Array(batch.points.slice().buffer),
  }));
  return insertRows(writer, 'import_batches', COLUMNS, rows);
}

/** Removes and returns an import's next batch, and those after it that fit in the same step. */
export async function takeBatches(
  writer: SqlWriter,
  importId: number,
  isAlone: (trackNo: number) => Promise<boolean>
): Promise<TakenBatch[]> {
  const waiting = await writer.all<{
    id: number;
    trackNo: number;
    effort: number;
  }>(
    `SELECT id, trackNo, effort FROM import_batches WHERE importId = ?
     ORDER BY trackNo, id LIMIT ${MOST_TAKEN + 1}`,
    [importId]
  );
  let [count, effort] = [0, 0];
  for (const next of waiting.slice(0, MOST_TAKEN)) {
    effort += next.effort;
    if (count > 0 && effort > STEP_EFFORT) break;
    if (await isAlone(next.trackNo)) effort = Infinity;
    if (count === 0 || effort <= STEP_EFFORT) count++;
  }
  const ids = JSON.stringify(waiting.slice(0, count).map(({ id }) => id));
  const taken =
    'FROM import_batches WHERE id IN (SELECT value FROM json_each(?))';
  const rows = await writer.all<
    Omit<TrackBatch, 'points'> & { points: Uint8Array }
  >(`SELECT * ${taken} ORDER BY id`, [ids]);
  await writer.run(`DELETE ${taken}`, [ids]);
  return rows.map((row, at) => ({
    ...row,
    // Copied, because a blob need not start on an eight-byte boundary.
    points: new Float64Array(new Uint8Array(row.points).buffer),
    endsTrack: waiting[at + 1]?.trackNo !== row.trackNo,
  }));
}

/** One short step in deleting an import's batches, or only these tracks'. It says whether it found any. */
export async function deleteSomeBatches(
  writer: SqlWriter,
  importId: number,
  trackNos?: readonly number[]
): Promise<boolean> {
  const ofTracks = trackNos
    ? 'AND trackNo IN (SELECT value FROM json_each(?))'
    : '';
  const { changes } = await writer.run(
    `DELETE FROM import_batches WHERE id IN (
       SELECT id FROM import_batches WHERE importId = ? ${ofTracks} LIMIT ${DELETED_PER_STEP})`,
    trackNos ? [importId, JSON.stringify(trackNos)] : [importId]
  );
  return changes > 0;
}

export async function countPendingBatches(reader: SqlReader): Promise<number> {
  const [{ count }] = await reader.all<{ count: number }>(
    `SELECT count(*) AS count FROM import_batches
     WHERE importId IN (SELECT id FROM imports WHERE state = 'published' AND NOT isHeld)`
  );
  return count;
}
