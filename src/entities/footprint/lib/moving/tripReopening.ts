import { pauseTrip } from '@/entities/trip/lib/tripLifecycle';
import { readTrip, updateTrip } from '@/entities/trip/lib/tripStore';
import type { Transaction } from '@/shared/db/database';
import type { SqlReader } from '@/shared/db/sql';

/** Only the newest card can, if this phone recorded it and no trip is open. */
export async function canContinue(
  reader: SqlReader,
  tripId: number
): Promise<boolean> {
  const rows = await reader.all(
    `SELECT 1 FROM trips t WHERE id = ? AND origin = 'recorded' AND NOT isDemo
     AND id NOT IN unsettled_trips
     AND NOT EXISTS (SELECT 1 FROM trips WHERE endTs IS NULL)
     AND NOT EXISTS (SELECT 1 FROM trips WHERE (startTs, id) > (t.startTs, t.id))`,
    [tripId]
  );
  return rows.length > 0;
}

/** Opens a finished trip again, as paused since its end. */
export async function reopenTrip(
  tx: Transaction,
  tripId: number,
  phoneTs: number
): Promise<void> {
  if (!(await canContinue(tx, tripId)))
    throw new Error(
      'Only the newest trip can be continued, while no other is open.'
    );
  const { endTs, pausedMs, clockShiftMs } = (await readTrip(tx, tripId))!;
  await tx.run('DELETE FROM trimmed_pauses WHERE tripId = ? AND toTs >= ?', [
    tripId,
    endTs,
  ]);
  // A trip that was finished while paused has been in that pause ever since.
  const [last] = await tx.all<{ fromTs: number }>(
    'DELETE FROM trip_pauses WHERE tripId = ? AND toTs = ? AND fromTs < toTs RETURNING fromTs',
    [tripId, endTs]
  );
  const pausedAtTs = last?.fromTs ?? endTs!;
  const [{ latestTs }] = await tx.all<{ latestTs: number }>(
    'SELECT max(?, coalesce(max(toTs), 0)) AS latestTs FROM stretches WHERE tripId = ?',
    [endTs, tripId]
  );
  await updateTrip(tx, tripId, {
    endTs: null,
    endUtcOffsetMin: null,
    pausedMs: pausedMs - (endTs! - pausedAtTs),
    // The clock may have gone back since, and the trip's time never does.
    clockShiftMs: Math.max(clockShiftMs, latestTs + 1 - phoneTs),
  });
  await pauseTrip(tx, tripId, pausedAtTs);
}
