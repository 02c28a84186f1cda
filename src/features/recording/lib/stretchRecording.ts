import {
  readOpenStretch,
  readUnsealedStretches,
  type Stretch,
} from '@/entities/footprint/lib/stretches/stretchStore';
import { summariseTrip } from '@/entities/footprint/lib/summaries/tripSummaries';
import { readOpenTrip, readTrip } from '@/entities/trip/lib/tripStore';
import type { Transaction } from '@/shared/db/database';
import type { SqlReader } from '@/shared/db/sql';
import type { Fix } from '@/shared/location/locationSource';

import { advanceStretch } from './fixWindows';

/** Gives each fix to the recording that its own timestamp falls in, if any. */
export async function recordFixes(
  tx: Transaction,
  fixes: readonly Fix[]
): Promise<void> {
  let unclaimed = [...fixes].sort((a, b) => a.ts - b.ts);
  const [oldest, newest] = [unclaimed.at(0), unclaimed.at(-1)];
  for (const stretch of await readUnsealedStretches(
    tx,
    oldest?.ts,
    newest?.ts
  )) {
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

/** The recording trip's, or else always-on's. */
export async function readRunningStretch(
  reader: SqlReader
): Promise<Stretch | null> {
  const trip = await readOpenTrip(reader);
  return readOpenStretch(reader, trip?.state === 'recording' ? trip.id : null);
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
