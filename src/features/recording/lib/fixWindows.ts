import { readStoredTimes } from '@/entities/footprint/lib/reading/pointReader';
import {
  saveStretch,
  type Stretch,
} from '@/entities/footprint/lib/stretches/stretchStore';
import { readStretchEnd } from '@/entities/footprint/lib/stretches/stretchTail';
import { addToTrip } from '@/entities/trip/lib/tripStore';
import type { Transaction } from '@/shared/db/database';
import type { SqlReader } from '@/shared/db/sql';
import type { Fix } from '@/shared/location/locationSource';

import {
  judgeFixes,
  openWindow,
  type FixWindow,
} from './acceptance/acceptance';
import { reviseTail } from './reviseTail';

/** Typical outdoors. It only sizes the first step from a stored point. */
const STORED_POINT_ACCURACY_M = 10;

/** A stretch with points but no window, as after an upgrade, goes on from its last point. */
export async function readWindow(
  reader: SqlReader,
  stretch: Stretch
): Promise<FixWindow> {
  if (stretch.memory) return JSON.parse(stretch.memory);
  const [last] = await readStretchEnd(reader, stretch.id, 1);
  return openWindow(
    stretch.tripId === null,
    last && {
      ts: last.ts,
      lat: last.lat,
      lon: last.lon,
      accuracyM: STORED_POINT_ACCURACY_M,
      speedMps: null,
    }
  );
}

/** Judges fixes that belong to the stretch, and stores the outcome with its window. */
export async function advanceStretch(
  tx: Transaction,
  stretch: Stretch,
  fixes: Fix[]
): Promise<void> {
  const before = await readWindow(tx, stretch);
  const repeated = await findRepeatedTimes(tx, stretch.id, before, fixes);
  const { window, revision, tally } = judgeFixes(
    before,
    fixes.filter(({ ts }) => !repeated.has(ts)),
    stretch.toTs !== null
  );
  await reviseTail(tx, stretch, revision);
  await saveStretch(tx, { ...stretch, memory: JSON.stringify(window) });
  if (stretch.tripId !== null && tally.fixCount > 0)
    await addToTrip(tx, stretch.tripId, tally);
}

/** The window holds only recent times, so older repeats are looked for among the points. */
async function findRepeatedTimes(
  tx: Transaction,
  stretchId: number,
  { recentTimes }: FixWindow,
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
