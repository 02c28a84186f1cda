import {
  readOpenStretch,
  saveStretch,
  sealStretches,
} from '@/entities/footprint/lib/stretches/stretchStore';
import { readOpenTrip, updateTrip } from '@/entities/trip/lib/tripStore';
import type { Transaction } from '@/shared/db/database';
import type { SqlReader } from '@/shared/db/sql';

import {
  changeEveryday,
  readEveryday,
  updateEverydayStretch,
} from './everyday';
import { endStretch } from './stretchRecording';

export interface ClockReading {
  nowTs: number;
  /** How far the clock is known to have been set forward since the last saved reading. */
  stepMs: number;
}

export async function readLastClockReading(reader: SqlReader): Promise<number> {
  const [{ lastReadTs }] = await reader.all<{ lastReadTs: number }>(
    'SELECT lastReadTs FROM recorder_clock'
  );
  return lastReadTs;
}

/** If the phone's clock was set, either way, a trip's time carries on and always-on starts afresh. */
export async function saveClockReading(
  tx: Transaction,
  { nowTs, stepMs }: ClockReading
): Promise<void> {
  if (stepMs !== 0) await followStep(tx, stepMs);
  await tx.run('UPDATE recorder_clock SET lastReadTs = ?', [nowTs]);
}

/**
 * For fixes that run steadily behind the clock. If they carry on the open trip's
 * time, it was the clock that left them, by this step; otherwise it was always wrong.
 */
export async function isStepInTrip(
  tx: Transaction,
  fixTs: number
): Promise<boolean> {
  const trip = await readOpenTrip(tx);
  const stretch = trip && (await readOpenStretch(tx, trip.id));
  return !!stretch && fixTs + stretch.clockShiftMs >= stretch.fromTs;
}

async function followStep(tx: Transaction, stepMs: number): Promise<void> {
  const trip = await readOpenTrip(tx);
  if (trip) {
    const clockShiftMs = trip.clockShiftMs - stepMs;
    await updateTrip(tx, trip.id, { clockShiftMs });
    const stretch = await readOpenStretch(tx, trip.id);
    if (stretch) await saveStretch(tx, { ...stretch, clockShiftMs });
  }

  const { pausedUntil } = await readEveryday(tx);
  if (pausedUntil !== null)
    await changeEveryday(tx, { pausedUntil: pausedUntil + stepMs });
  const lastReadTs = await readLastClockReading(tx);
  await endStretch(tx, null, lastReadTs);
  // Ended stretches may now cover the present, and would claim its fixes.
  await sealStretches(tx, Number.MAX_SAFE_INTEGER);
  // From the last reading by the new clock, for the fixes that are still on their way.
  await updateEverydayStretch(tx, lastReadTs + stepMs);
}
