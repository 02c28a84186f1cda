import {
  openStretch,
  readOpenStretch,
} from '@/entities/footprint/lib/stretches/stretchStore';
import { readOpenTrip } from '@/entities/trip/lib/tripStore';
import type { Transaction } from '@/shared/db/database';
import type { SqlReader } from '@/shared/db/sql';
import { HOUR_MS } from '@/shared/time/clock';

import { endStretch } from './stretchRecording';

export const EVERYDAY_TOPIC = 'everyday';
export const PAUSE_MS = HOUR_MS;

export type EverydayMode = 'on' | 'paused' | 'off';

export interface EverydayState {
  mode: EverydayMode;
  pausedUntil: number | null;
  /** Whether the location permission allows it just now. */
  permitted: 0 | 1;
}

export async function readEveryday(reader: SqlReader): Promise<EverydayState> {
  const [state] = await reader.all<EverydayState>(
    'SELECT mode, pausedUntil, permitted FROM everyday_state'
  );
  return state;
}

/** A pause ends by the clock alone, so nothing has to run at that moment. */
export function modeAt(
  { mode, pausedUntil }: EverydayState,
  ts: number
): EverydayMode {
  return mode === 'paused' && ts >= (pausedUntil ?? 0) ? 'on' : mode;
}

export async function changeEveryday(
  tx: Transaction,
  change: Partial<EverydayState>
): Promise<void> {
  const { mode, pausedUntil, permitted } = {
    ...(await readEveryday(tx)),
    ...change,
  };
  await tx.run(
    'UPDATE everyday_state SET mode = ?, pausedUntil = ?, permitted = ?',
    [mode, pausedUntil, permitted]
  );
  tx.changed(EVERYDAY_TOPIC);
}

/** Opens or ends always-on's stretch to match the mode and the trip. A pause opens one ahead of time. */
export async function updateEverydayStretch(
  tx: Transaction,
  ts: number
): Promise<void> {
  const state = await readEveryday(tx);
  const tripRecords = (await readOpenTrip(tx))?.state === 'recording';
  const wanted = state.mode !== 'off' && state.permitted && !tripRecords;
  const fromTs = Math.max(ts, state.pausedUntil ?? ts);
  const open = await readOpenStretch(tx, null);
  if (wanted && open && Math.max(ts, open.fromTs) === fromTs) return;

  // The tap's own millisecond is already private.
  await endStretch(tx, null, ts - 1);
  if (wanted) await openStretch(tx, { tripId: null, fromTs, clockShiftMs: 0 });
}
