import { SECOND_MS } from '@/shared/time/clock';

import type { UpdateMode } from './locationSource';

export interface UpdateRate {
  /** How often Android is asked for a fix. iOS chooses for itself. */
  everyMs: number;
  /** In the background, fixes wait in memory for this long, so it is also what a crash can lose. */
  batchMs: number;
}

export const UPDATE_RATES: Record<UpdateMode, UpdateRate> = {
  trip: { everyMs: SECOND_MS, batchMs: 10 * SECOND_MS },
  // Any slower, and a car moves too far between fixes to clear a line.
  everyday: { everyMs: 2 * SECOND_MS, batchMs: 30 * SECOND_MS },
  // Not batched, since any of these may be the one that shows the user leaving.
  resting: { everyMs: 15 * SECOND_MS, batchMs: 0 },
};
