import {
  readUnsealedStretches,
  type Stretch,
} from '@/entities/footprint/lib/stretchStore';
import { summariseTrip } from '@/entities/footprint/lib/tripFootprint';
import { readTrip } from '@/entities/trip/lib/tripStore';
import type { Transaction } from '@/shared/db/database';
import type { Fix } from '@/shared/location/locationSource';

import { advanceStretch } from './fixWindows';

/** Gives each fix to the recording that its own timestamp falls in, if any. */
export async function recordFixes(
  tx: Transaction,
  fixes: readonly Fix[]
): Promise<void> {
  let unclaimed = [...fixes].sort((a, b) => a.ts - b.ts);
  for (const stretch of await readUnsealedStretches(tx)) {
    const { fromTs, toTs, clockShiftMs, tripId } = stretch;
    const belongs = ({ ts }: Fix) =>
      ts + clockShiftMs >= fromTs && ts + clockShiftMs <= (toTs ?? Infinity);
    const claimed = unclaimed
      .filter(belongs)
      .map((fix) => ({ ...fix, ts: fix.ts + clockShiftMs }));
    if (claimed.length === 0) continue;
    unclaimed = unclaimed.filter((fix) => !belongs(fix));
    await advanceStretch(tx, stretch, claimed);
    if (
      tripId !== null &&
      toTs !== null &&
      (await readTrip(tx, tripId))?.state === 'finished'
    ) {
      await summariseTrip(tx, tripId);
    }
  }
}

export async function readOpenStretch(
  tx: Transaction,
  tripId: number | null
): Promise<Stretch | undefined> {
  return (await readUnsealedStretches(tx)).find(
    (stretch) => stretch.tripId === tripId && stretch.toTs === null
  );
}

/** Ends the open stretch of a trip or, with a null id, of always-on. */
export async function endStretch(
  tx: Transaction,
  tripId: number | null,
  toTs: number
): Promise<void> {
  const stretch = await readOpenStretch(tx, tripId);
  if (stretch) await advanceStretch(tx, { ...stretch, toTs }, []);
}
