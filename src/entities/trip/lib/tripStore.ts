import type { Transaction } from '@/shared/db/database';
import { firstRow, type SqlReader } from '@/shared/db/sql';

import {
  OPEN_TRIP_TOPIC,
  TRIPS_TOPIC,
  type FixTally,
  type Trip,
  type TripPause,
  type TripTotals,
} from './trip';

export const TRIPS_PER_PAGE = 20;

const SELECT_TRIPS = `
  SELECT *, CASE state WHEN 'paused' THEN
    (SELECT fromTs FROM trip_pauses WHERE tripId = trips.id ORDER BY id DESC LIMIT 1)
  END AS pausedAtTs FROM trips`;

export function readTrip(
  reader: SqlReader,
  tripId: number
): Promise<Trip | null> {
  return firstRow(reader, `${SELECT_TRIPS} WHERE id = ?`, [tripId]);
}

export function readOpenTrip(reader: SqlReader): Promise<Trip | null> {
  return firstRow(
    reader,
    `${SELECT_TRIPS} INDEXED BY one_open_trip WHERE endTs IS NULL`
  );
}

/** One page of the list, newest first, from after the given trip. It reads no points. */
export function readFinishedTrips(
  reader: SqlReader,
  after?: Pick<Trip, 'id' | 'startTs'>
): Promise<Trip[]> {
  return reader.all(
    `${SELECT_TRIPS} WHERE (startTs, id) < (?, ?) AND state = 'finished'
     ORDER BY startTs DESC, id DESC LIMIT ${TRIPS_PER_PAGE}`,
    [after?.startTs ?? Number.MAX_SAFE_INTEGER, after?.id ?? 0]
  );
}

export function readPauses(
  reader: SqlReader,
  tripId: number
): Promise<TripPause[]> {
  return reader.all(
    'SELECT fromTs, toTs FROM trip_pauses WHERE tripId = ? ORDER BY id',
    [tripId]
  );
}

export async function updateTrip(
  tx: Transaction,
  tripId: number,
  values: Partial<Omit<Trip, 'id' | 'pausedAtTs'>>
): Promise<void> {
  const assignments = Object.keys(values).map((column) => `${column} = ?`);
  await tx.run(`UPDATE trips SET ${assignments.join()} WHERE id = ?`, [
    ...Object.values(values),
    tripId,
  ]);
  tx.changed(TRIPS_TOPIC);
  tx.changed(OPEN_TRIP_TOPIC);
}

export async function addToTrip(
  tx: Transaction,
  tripId: number,
  amounts: TripTotals | FixTally
): Promise<void> {
  const assignments = Object.keys(amounts).map(
    (column) => `${column} = ${column} + ?`
  );
  await tx.run(`UPDATE trips SET ${assignments.join()} WHERE id = ?`, [
    ...Object.values(amounts),
    tripId,
  ]);
  tx.changed(OPEN_TRIP_TOPIC);
}

/** A blank title brings the default back. */
export function renameTrip(
  tx: Transaction,
  tripId: number,
  title: string
): Promise<void> {
  return updateTrip(tx, tripId, { title: title.trim() || null });
}
