import type { Transaction } from '@/shared/db/database';

import { OPEN_TRIP_TOPIC } from './trip';
import { readPauses, updateTrip } from './tripStore';

export async function beginTrip(
  tx: Transaction,
  startTs: number,
  utcOffsetMin: number
): Promise<number> {
  const { lastRowId } = await tx.run(
    `INSERT INTO trips (state, startTs, startUtcOffsetMin) VALUES ('recording', ?, ?)`,
    [startTs, utcOffsetMin]
  );
  tx.changed(OPEN_TRIP_TOPIC);
  return lastRowId;
}

export async function pauseTrip(
  tx: Transaction,
  tripId: number,
  ts: number
): Promise<void> {
  await tx.run('INSERT INTO trip_pauses (tripId, fromTs) VALUES (?, ?)', [
    tripId,
    ts,
  ]);
  await updateTrip(tx, tripId, { state: 'paused' });
}

export async function resumeTrip(
  tx: Transaction,
  tripId: number,
  ts: number
): Promise<void> {
  await updateTrip(tx, tripId, {
    state: 'recording',
    pausedMs: await closePauses(tx, tripId, ts),
  });
}

export async function endTrip(
  tx: Transaction,
  tripId: number,
  endTs: number,
  endUtcOffsetMin: number
): Promise<void> {
  const pausedMs = await closePauses(tx, tripId, endTs);
  await updateTrip(tx, tripId, {
    state: 'finished',
    endTs,
    endUtcOffsetMin,
    pausedMs,
  });
}

async function closePauses(
  tx: Transaction,
  tripId: number,
  ts: number
): Promise<number> {
  await tx.run('DELETE FROM trip_pauses WHERE tripId = ? AND fromTs > ?', [
    tripId,
    ts,
  ]);
  await tx.run(
    'UPDATE trip_pauses SET toTs = ? WHERE tripId = ? AND (toTs IS NULL OR toTs > ?)',
    [ts, tripId, ts]
  );
  const pauses = await readPauses(tx, tripId);
  return pauses.reduce(
    (sumMs, { fromTs, toTs }) => sumMs + (toTs ?? ts) - fromTs,
    0
  );
}
