import type { Transaction } from '@/shared/db/database';
import { firstRow, type SqlReader } from '@/shared/db/sql';
import { HOUR_MS, MINUTE_MS } from '@/shared/time/clock';

import { readRunningStretch } from './stretchRecording';

export const INTERRUPTION_TOPIC = 'interruption';

/** A running recorder notes the time at least this often, so long as fixes come. */
export const HEARTBEAT_MS = 10 * MINUTE_MS;
const WORTH_TELLING_MS = { trip: 2 * MINUTE_MS, everyday: HOUR_MS };

/** Time that should have been recorded while the app was not running, summed until the user has seen it. */
export interface Interruption {
  fromTs: number;
  lostMs: number;
}

export function readInterruption(
  reader: SqlReader
): Promise<Interruption | null> {
  return firstRow(reader, 'SELECT fromTs, lostMs FROM interruption');
}

/** For a new process, with the last reading of the one before. */
export async function noteInterruption(
  tx: Transaction,
  lastReadTs: number,
  nowTs: number
): Promise<void> {
  const stretch = await readRunningStretch(tx);
  if (!stretch) return;
  const fromTs = Math.max(lastReadTs, stretch.fromTs - stretch.clockShiftMs);
  const lostMs = nowTs - fromTs;
  if (lostMs < WORTH_TELLING_MS[stretch.tripId === null ? 'everyday' : 'trip'])
    return;
  await tx.run(
    `INSERT INTO interruption VALUES (1, ?, ?)
     ON CONFLICT DO UPDATE SET lostMs = lostMs + excluded.lostMs`,
    [fromTs, lostMs]
  );
  tx.changed(INTERRUPTION_TOPIC);
}

export async function forgetInterruption(tx: Transaction): Promise<void> {
  await tx.run('DELETE FROM interruption');
  tx.changed(INTERRUPTION_TOPIC);
}
