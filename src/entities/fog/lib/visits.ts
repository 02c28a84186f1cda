import { insertRows } from '@/shared/db/insertRows';
import type { SqlReader, SqlWriter } from '@/shared/db/sql';

import { blockOf, type Visit } from './clearing';
import { addMask, maskFromBlob, maskToBlob } from './mask';

/** A segment has lost its points from this id on. */
export interface SegmentCut {
  segmentId: number;
  fromPointId: number;
}

export type TimeEnd = 'firstTs' | 'lastTs';

type VisitRow = Omit<Visit, 'mask'> & { mask: Uint8Array };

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

async function selectVisits(
  reader: SqlReader,
  clauses: string,
  params: (string | number)[]
): Promise<Visit[]> {
  const rows = await reader.all<VisitRow>(
    `SELECT fog_visits.* FROM ${clauses}`,
    params
  );
  return rows.map((row) => ({ ...row, mask: maskFromBlob(row.mask) }));
}

export function widenVisit(visit: Visit, other: Visit): void {
  visit.fromPointId = Math.min(visit.fromPointId, other.fromPointId);
  visit.toPointId = Math.max(visit.toPointId, other.toPointId);
  visit.firstTs = Math.min(visit.firstTs, other.firstTs);
  visit.lastTs = Math.max(visit.lastTs, other.lastTs);
  addMask(visit.mask, other.mask);
}

/** Adds these to what is stored. */
export async function saveVisits(
  writer: SqlWriter,
  visits: readonly Visit[]
): Promise<void> {
  if (visits.length === 0) return;
  const keyOf = (visit: Visit): string =>
    `[${visit.segmentId},${visit.block},${visit.tileKey}]`;
  const stored = await selectVisits(
    writer,
    `json_each(?) CROSS JOIN fog_visits
     ON segmentId = value ->> 0 AND block = value ->> 1 AND tileKey = value ->> 2`,
    [`[${visits.map(keyOf).join()}]`]
  );
  const merged = new Map<string, Visit>();
  for (const visit of [...stored, ...visits]) {
    const key = keyOf(visit);
    const known = merged.get(key);
    if (known) widenVisit(known, visit);
    else merged.set(key, visit);
  }
  const rows = [...merged.values()].map((visit) => ({
    ...visit,
    mask: maskToBlob(visit.mask),
  }));
  await insertRows(writer, 'fog_visits', COLUMNS, rows);
}

/** Removes and returns the visits that the lost points had a part in. */
export async function takeCutVisits(
  writer: SqlWriter,
  cuts: readonly SegmentCut[]
): Promise<Visit[]> {
  const cutVisits = `json_each(?) CROSS JOIN fog_visits
    ON segmentId = value ->> 0 AND block >= value ->> 1 AND toPointId >= value ->> 2`;
  const json = JSON.stringify(
    cuts.map(({ segmentId, fromPointId }) => [
      segmentId,
      blockOf(fromPointId),
      fromPointId,
    ])
  );
  const visits = await selectVisits(writer, cutVisits, [json]);
  await writer.run(
    `DELETE FROM fog_visits WHERE (segmentId, block, tileKey) IN
     (SELECT segmentId, block, tileKey FROM ${cutVisits})`,
    [json]
  );
  return visits;
}

/** A page of a tile's visits that overlap a period: the earliest first, or the latest. */
export function readVisitsFrom(
  reader: SqlReader,
  end: TimeEnd,
  tileKey: number,
  period: { firstTs: number; lastTs: number },
  page: { offset: number; limit: number }
): Promise<Visit[]> {
  const [index, order] =
    end === 'firstTs'
      ? ['fog_visits_by_first', 'firstTs']
      : ['fog_visits_by_last', 'lastTs DESC'];
  return selectVisits(
    reader,
    `fog_visits INDEXED BY ${index}
     WHERE tileKey = ? AND lastTs >= ? AND firstTs <= ?
     ORDER BY ${order} LIMIT ${page.limit} OFFSET ${page.offset}`,
    [tileKey, period.firstTs, period.lastTs]
  );
}
