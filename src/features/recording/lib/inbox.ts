import type { Transaction } from '@/shared/db/database';
import type { Fix } from '@/shared/location/locationSource';

import { watchClock } from './clockWatch';
import { recordFixes } from './stretchRecording';

export interface Batch {
  fixes: Fix[];
  arrivalTs: number;
}

export function toBatch(fixes: readonly Fix[], arrivalTs: number): Batch {
  return {
    arrivalTs,
    fixes: fixes
      .filter(({ ts, lat, lon }) => Number.isFinite(ts + lat + lon))
      .map((fix) => ({ ...fix, ts: Math.min(Math.floor(fix.ts), arrivalTs) })),
  };
}

/** Each by the clock as it read on arrival. Those in time order go in together, as a backlog can be long. */
export async function recordBatches(
  tx: Transaction,
  batches: readonly Batch[]
): Promise<void> {
  let run: Fix[] = [];
  let newestTs = -Infinity;
  for (const [index, { fixes, arrivalTs }] of batches.entries()) {
    const next = batches[index + 1];
    for (const fix of fixes) {
      run.push(fix);
      newestTs = Math.max(newestTs, fix.ts);
    }
    const continues =
      next &&
      next.arrivalTs >= arrivalTs &&
      next.fixes.every(({ ts }) => ts > newestTs);
    // Only a run's first and last readings can show a step back.
    if (run.length === fixes.length || !continues)
      await watchClock(tx, arrivalTs);
    if (continues) continue;
    await recordFixes(tx, run);
    run = [];
    newestTs = -Infinity;
  }
}
