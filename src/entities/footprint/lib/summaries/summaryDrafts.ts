import type { Trip } from '@/entities/trip/lib/trip';
import {
  startSummary,
  type SummaryDraft,
} from '@/entities/trip/lib/tripSummary';
import { firstRow, type SqlReader, type SqlWriter } from '@/shared/db/sql';

/**
 * Stands for all that a draft was made from. Points join or leave a segment only at its ends,
 * and no id is used twice, so any change shows in the segments and their end points.
 */
async function readBasis(
  reader: SqlReader,
  { id: tripId, startTs }: Trip,
  { timeline }: SummaryDraft
): Promise<string> {
  const { id, segmentId, ts } = timeline.last!;
  const accepted = 'FROM points WHERE segmentId = s.id AND accepted = 1';
  const segments = await reader.all(
    `SELECT count(*), total(id), total(id * stretchId), total(id * edited),
       total(id * (SELECT min(id) ${accepted})) AS firsts,
       total(id * (SELECT max(id) ${accepted} AND id <= iif(s.id = ?, ?, 9e15))) AS lasts
     FROM segments s
     WHERE tripId = ? AND (startTs, id) <= ((SELECT startTs FROM segments WHERE id = ?), ?)`,
    [segmentId, id, tripId, segmentId, segmentId]
  );
  const pauses = await reader.all(
    'SELECT fromTs, toTs FROM trip_pauses WHERE tripId = ? AND fromTs < ? ORDER BY id',
    [tripId, ts]
  );
  return JSON.stringify([startTs, segments, pauses]);
}

/** The stored draft if it still holds, or else a new one. */
export async function resumeDraft(
  reader: SqlReader,
  trip: Trip
): Promise<SummaryDraft> {
  const row = await firstRow<{ draft: string; basis: string }>(
    reader,
    'SELECT draft, basis FROM summary_drafts WHERE tripId = ?',
    [trip.id]
  );
  const draft: SummaryDraft | null = row && JSON.parse(row.draft);
  return draft && row!.basis === (await readBasis(reader, trip, draft))
    ? draft
    : startSummary(trip.startTs);
}

/** `isDue` says that the trip's card waits for the rest. */
export async function storeDraft(
  writer: SqlWriter,
  trip: Trip,
  draft: SummaryDraft,
  isDue: boolean
): Promise<void> {
  await writer.run(
    'REPLACE INTO summary_drafts (tripId, isDue, pointCount, basis, draft) VALUES (?, ?, ?, ?, ?)',
    [
      trip.id,
      Number(isDue),
      draft.totals.pointCount,
      await readBasis(writer, trip, draft),
      JSON.stringify(draft),
    ]
  );
}

/** Once a summary is whole, its draft is kept for late fixes if it was used, and older ones go. */
export async function retireDraft(
  writer: SqlWriter,
  tripId: number,
  wasUsed: boolean
): Promise<void> {
  await writer.run('UPDATE summary_drafts SET isDue = 0 WHERE tripId = ?', [
    tripId,
  ]);
  await writer.run(
    `DELETE FROM summary_drafts WHERE NOT isDue
     AND iif(tripId = ?, ?, (SELECT endTs IS NOT NULL FROM trips WHERE id = tripId))`,
    [tripId, Number(!wasUsed)]
  );
}

export async function readDueTripId(reader: SqlReader): Promise<number | null> {
  const row = await firstRow<{ tripId: number }>(
    reader,
    'SELECT tripId FROM summary_drafts WHERE isDue LIMIT 1'
  );
  return row && row.tripId;
}

/** How many of the open trip's points its draft has yet to take. None while it is due, since that is seen to. */
export async function countUndrafted(reader: SqlReader): Promise<number> {
  const row = await firstRow<{ count: number }>(
    reader,
    `SELECT iif(isDue, 0, t.pointCount - coalesce(d.pointCount, 0)) AS count
     FROM trips t INDEXED BY one_open_trip LEFT JOIN summary_drafts d ON tripId = id WHERE endTs IS NULL`
  );
  return row?.count ?? 0;
}
