import { insertRows } from '@/shared/db/insertRows';
import type { SqlReader, SqlWriter } from '@/shared/db/sql';

import { addMask, maskFromBlob, maskToBlob } from '../mask';
import { blockOf, type Stamp } from './clearing';

/** A segment has lost its points from this id on. */
export interface SegmentCut {
  segmentId: number;
  fromPointId: number;
}

export type TimeEnd = 'firstTs' | 'lastTs';

type StampRow = Omit<Stamp, 'mask'> & { mask: Uint8Array };

/** Stamps are the rows of `fog_visits`. */
const COLUMNS = [
  'segmentId',
  'block',
  'tileKey',
  'tripId',
  'fromPointId',
  'toPointId',
  'firstTs',
  'lastTs',
  'mask',
] as const;

export async function selectStamps(
  reader: SqlReader,
  clauses: string,
  params: (string | number)[]
): Promise<Stamp[]> {
  const rows = await reader.all<StampRow>(
    `SELECT fog_visits.* FROM ${clauses}`,
    params
  );
  return rows.map((row) => ({ ...row, mask: maskFromBlob(row.mask) }));
}

export function widenStamp(stamp: Stamp, other: Stamp): void {
  stamp.fromPointId = Math.min(stamp.fromPointId, other.fromPointId);
  stamp.toPointId = Math.max(stamp.toPointId, other.toPointId);
  stamp.firstTs = Math.min(stamp.firstTs, other.firstTs);
  stamp.lastTs = Math.max(stamp.lastTs, other.lastTs);
  addMask(stamp.mask, other.mask);
}

/** Adds these to what is stored. */
export async function saveStamps(
  writer: SqlWriter,
  stamps: readonly Stamp[]
): Promise<void> {
  if (stamps.length === 0) return;
  const keyOf = (stamp: Stamp): string =>
    `[${stamp.segmentId},${stamp.block},${stamp.tileKey}]`;
  const stored = await selectStamps(
    writer,
    `json_each(?) CROSS JOIN fog_visits
     ON segmentId = value ->> 0 AND block = value ->> 1 AND tileKey = value ->> 2`,
    [`[${stamps.map(keyOf).join()}]`]
  );
  const merged = new Map<string, Stamp>();
  for (const stamp of [...stored, ...stamps]) {
    const key = keyOf(stamp);
    const known = merged.get(key);
    if (known) widenStamp(known, stamp);
    else merged.set(key, stamp);
  }
  const rows = [...merged.values()].map((stamp) => ({
    ...stamp,
    mask: maskToBlob(stamp.mask),
  }));
  await insertRows(writer, 'fog_visits', COLUMNS, rows);
}

/** Removes and returns the stamps that the lost points had a part in. */
export async function takeCutStamps(
  writer: SqlWriter,
  cuts: readonly SegmentCut[]
): Promise<Stamp[]> {
  const cutStamps = `json_each(?) CROSS JOIN fog_visits
    ON segmentId = value ->> 0 AND block >= value ->> 1 AND toPointId >= value ->> 2`;
  const json = JSON.stringify(
    cuts.map(({ segmentId, fromPointId }) => [
      segmentId,
      blockOf(fromPointId),
      fromPointId,
    ])
  );
  const stamps = await selectStamps(writer, cutStamps, [json]);
  await writer.run(
    `DELETE FROM fog_visits WHERE (segmentId, block, tileKey) IN
     (SELECT segmentId, block, tileKey FROM ${cutStamps})`,
    [json]
  );
  return stamps;
}

/**
 * A page of a tile's stamps that overlap a period: the earliest first, or the latest. Those that
 * wait to be removed are left out, or each would take a cell's time over from the one before.
 */
export function readStampsFrom(
  reader: SqlReader,
  end: TimeEnd,
  tileKey: number,
  period: { firstTs: number; lastTs: number },
  page: { offset: number; limit: number }
): Promise<Stamp[]> {
  const [index, order] =
    end === 'firstTs'
      ? ['fog_visits_by_first', 'firstTs']
      : ['fog_visits_by_last', 'lastTs DESC'];
  return selectStamps(
    reader,
    `fog_visits INDEXED BY ${index}
     WHERE tileKey = ? AND lastTs >= ? AND firstTs <= ? AND segmentId NOT IN dropped_segments
     ORDER BY ${order} LIMIT ${page.limit} OFFSET ${page.offset}`,
    [tileKey, period.firstTs, period.lastTs]
  );
}
