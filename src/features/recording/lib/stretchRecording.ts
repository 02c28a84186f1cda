import { readStoredTimes } from '@/entities/footprint/lib/pointReader';
import {
  readUnsealedStretches,
  saveStretch,
  type Stretch,
} from '@/entities/footprint/lib/stretchStore';
import { summariseTrip } from '@/entities/footprint/lib/tripFootprint';
import { addToTrip, readTrip } from '@/entities/trip/lib/tripStore';
import type { Transaction } from '@/shared/db/database';
import type { Fix } from '@/shared/location/locationSource';

import { FRESH_MEMORY, judgeFixes, type Memory } from './acceptance';
import { recordSteps } from './stretchWriter';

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
    await advance(tx, stretch, claimed);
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
  if (stretch) await advance(tx, { ...stretch, toTs }, []);
}

async function advance(
  tx: Transaction,
  stretch: Stretch,
  fixes: Fix[]
): Promise<void> {
  const before: Memory = stretch.memory
    ? JSON.parse(stretch.memory)
    : FRESH_MEMORY;
  const repeated = await findRepeatedTimes(tx, stretch.id, before, fixes);
  const { memory, steps, tally } = judgeFixes(
    before,
    fixes.filter(({ ts }) => !repeated.has(ts)),
    { ended: stretch.toTs !== null, thinsRejects: stretch.tripId === null }
  );
  await recordSteps(tx, stretch, steps);
  await saveStretch(tx, { ...stretch, memory: JSON.stringify(memory) });
  if (stretch.tripId !== null && tally.fixCount > 0)
    await addToTrip(tx, stretch.tripId, tally);
}

/** Memory holds only recent times, so older repeats are looked for among the points. */
async function findRepeatedTimes(
  tx: Transaction,
  stretchId: number,
  { recentTimes }: Memory,
  fixes: Fix[]
): Promise<Set<number>> {
  const newestTs = Math.max(...recentTimes);
  const oldTimes = fixes
    .map(({ ts }) => ts)
    .filter((ts) => ts < newestTs && !recentTimes.includes(ts));
  return new Set([
    ...recentTimes,
    ...(await readStoredTimes(tx, stretchId, oldTimes)),
  ]);
}
