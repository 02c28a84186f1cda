import { firstRow, type SqlReader, type SqlWriter } from '@/shared/db/sql';

import type { Timeline } from './timeline';

/** Null for a trip from before there were timelines, until its own has been found. */
export async function readTimeline(
  reader: SqlReader,
  tripId: number
): Promise<Timeline | null> {
  const row = await firstRow<{ timeline: string }>(
    reader,
    'SELECT timeline FROM trip_timelines WHERE tripId = ?',
    [tripId]
  );
  return row && JSON.parse(row.timeline);
}

/** It does nothing if the trip has been deleted. */
export async function saveTimeline(
  writer: SqlWriter,
  tripId: number,
  timeline: Timeline
): Promise<void> {
  await writer.run(
    'REPLACE INTO trip_timelines SELECT id, ? FROM trips WHERE id = ?',
    [JSON.stringify(timeline), tripId]
  );
}

/** Newest first. */
export async function readTripsWithoutTimeline(
  reader: SqlReader
): Promise<number[]> {
  const trips = await reader.all<{ id: number }>(
    `SELECT id FROM trips WHERE state = 'finished'
     AND id NOT IN (SELECT tripId FROM trip_timelines) ORDER BY startTs DESC`
  );
  return trips.map(({ id }) => id);
}
