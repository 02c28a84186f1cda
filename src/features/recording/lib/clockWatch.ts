import {
  saveStretch,
  sealStretches,
} from '@/entities/footprint/lib/stretchStore';
import { readOpenTrip, updateTrip } from '@/entities/trip/lib/tripStore';
import type { Transaction } from '@/shared/db/database';

import { alignEverydayStretch, changeEveryday, readEveryday } from './everyday';
import { endStretch, readOpenStretch } from './stretchRecording';

/** If the phone's clock stepped back, a trip's time carries on and always-on starts afresh. */
export async function watchClock(
  tx: Transaction,
  nowTs: number
): Promise<void> {
  const [{ lastReadTs }] = await tx.all<{ lastReadTs: number }>(
    'SELECT lastReadTs FROM recorder_clock'
  );
  await tx.run('UPDATE recorder_clock SET lastReadTs = ?', [nowTs]);
  const stepMs = lastReadTs - nowTs;
  if (stepMs <= 0) return;

  const trip = await readOpenTrip(tx);
  if (trip) {
    const clockShiftMs = trip.clockShiftMs + stepMs;
    await updateTrip(tx, trip.id, { clockShiftMs });
    const stretch = await readOpenStretch(tx, trip.id);
    if (stretch) await saveStretch(tx, { ...stretch, clockShiftMs });
  }

  const { pausedUntil } = await readEveryday(tx);
  if (pausedUntil !== null)
    await changeEveryday(tx, { pausedUntil: pausedUntil - stepMs });
  await endStretch(tx, null, lastReadTs);
  // Ended stretches may now cover the present, and would claim its fixes.
  await sealStretches(tx, Number.MAX_SAFE_INTEGER);
  await alignEverydayStretch(tx, nowTs);
}
