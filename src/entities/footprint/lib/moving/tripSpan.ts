import { TRIPS_TOPIC, type Trip } from '@/entities/trip/lib/trip';
import { readTrip, updateTrip } from '@/entities/trip/lib/tripStore';
import type { Transaction } from '@/shared/db/database';
import { insertRows } from '@/shared/db/insertRows';

import { pausesWithin, totalMs, withoutPauses, type Span } from '../span';
import { readAllPauses } from './tripClaims';

export interface NewTrip extends Pick<
  Trip,
  'title' | 'startUtcOffsetMin' | 'endUtcOffsetMin'
> {
  origin: 'made' | 'imported';
  /** At least one. The time between them is paused. */
  stretches: readonly Span[];
}

export const spanOf = ({ startTs, endTs }: Trip): Span => ({
  fromTs: startTs,
  toTs: endTs ?? startTs,
});

/** Has `settleTrips` bring a finished trip's points and figures in line with its span. */
export async function unsettleTrip(
  tx: Transaction,
  tripId: number
): Promise<void> {
  await tx.run('INSERT OR IGNORE INTO unsettled_trips VALUES (?)', [tripId]);
}

/** Gives a finished trip another start and end. Its points follow with `settleTrips`. */
export async function setTripSpan(
  tx: Transaction,
  tripId: number,
  span: Span
): Promise<void> {
  if ((await readTrip(tx, tripId))?.state !== 'finished')
    throw new Error('Only a finished trip can be adjusted.');
  if (!(span.fromTs <= span.toTs))
    throw new Error('A trip cannot end before it starts.');
  const pauses = await readAllPauses(tx, tripId);
  const kept = pausesWithin(span, pauses);
  const trimmed = pauses.filter(
    ({ fromTs, toTs }) => fromTs < span.fromTs || toTs > span.toTs
  );
  await savePauses(tx, 'trip_pauses', tripId, kept);
  await savePauses(tx, 'trimmed_pauses', tripId, trimmed);
  await updateTrip(tx, tripId, {
    startTs: span.fromTs,
    endTs: span.toTs,
    pausedMs: totalMs(kept),
  });
  // A late fix could no longer tell whether it belongs.
  await tx.run('UPDATE stretches SET memory = NULL WHERE tripId = ?', [tripId]);
  for (const time of withoutPauses(span, pauses))
    if (time.fromTs < time.toTs) await coverWithStretch(tx, tripId, time);
  await unsettleTrip(tx, tripId);
}

/** A finished trip with no points yet. A made one takes in always-on's with `settleTrips`. */
export async function makeTrip(
  tx: Transaction,
  { origin, title, stretches, startUtcOffsetMin, endUtcOffsetMin }: NewTrip
): Promise<{ tripId: number; stretchIds: number[] }> {
  const [first, ...others] = [...stretches].sort((a, b) => a.fromTs - b.fromTs);
  const pauses: Span[] = [];
  let endTs = first.toTs;
  for (const { fromTs, toTs } of others) {
    if (fromTs >= endTs) pauses.push({ fromTs: endTs, toTs: fromTs });
    endTs = Math.max(endTs, toTs);
  }
  const { lastRowId: tripId } = await tx.run(
    `INSERT INTO trips (state, origin, title, startTs, endTs, pausedMs, startUtcOffsetMin, endUtcOffsetMin)
     VALUES ('finished', ?, ?, ?, ?, ?, ?, ?)`,
    [
      origin,
      title,
      first.fromTs,
      endTs,
      totalMs(pauses),
      startUtcOffsetMin,
      endUtcOffsetMin,
    ]
  );
  await savePauses(tx, 'trip_pauses', tripId, pauses);
  const stretchIds: number[] = [];
  for (const stretch of stretches)
    stretchIds.push(await addStretch(tx, tripId, stretch));
  await unsettleTrip(tx, tripId);
  tx.changed(TRIPS_TOPIC);
  return { tripId, stretchIds };
}

/** Has the trip of this stretch take these imported segments with `settleTrips`, unless another holds them. */
export async function offerSegments(
  tx: Transaction,
  stretchId: number,
  segmentIds: readonly number[]
): Promise<void> {
  await tx.run(
    'UPDATE segments SET stretchId = ? WHERE id IN (SELECT value FROM json_each(?)) AND +tripId IS NULL',
    [stretchId, JSON.stringify(segmentIds)]
  );
  await tx.run(
    'INSERT OR IGNORE INTO unsettled_trips SELECT tripId FROM stretches WHERE id = ?',
    [stretchId]
  );
}

async function savePauses(
  tx: Transaction,
  table: 'trip_pauses' | 'trimmed_pauses',
  tripId: number,
  pauses: readonly Span[]
): Promise<void> {
  await tx.run(`DELETE FROM ${table} WHERE tripId = ?`, [tripId]);
  await insertRows(
    tx,
    table,
    ['tripId', 'fromTs', 'toTs'],
    pauses.map((pause) => ({ ...pause, tripId }))
  );
}

async function addStretch(
  tx: Transaction,
  tripId: number,
  { fromTs, toTs }: Span
): Promise<number> {
  const { lastRowId } = await tx.run(
    'INSERT INTO stretches (tripId, fromTs, toTs, clockShiftMs) VALUES (?, ?, ?, 0)',
    [tripId, fromTs, toTs]
  );
  return lastRowId;
}

/** Distance runs within a stretch, so the time between two pauses must lie in one. */
async function coverWithStretch(
  tx: Transaction,
  tripId: number,
  time: Span
): Promise<void> {
  const { changes } = await tx.run(
    `UPDATE stretches SET toTs = max(toTs, ?)
     WHERE id = (SELECT min(id) FROM stretches WHERE tripId = ? AND fromTs <= ? AND (toTs > ? OR fromTs = ?))`,
    [time.toTs, tripId, time.toTs, time.fromTs, time.fromTs]
  );
  if (changes === 0) await addStretch(tx, tripId, time);
}
