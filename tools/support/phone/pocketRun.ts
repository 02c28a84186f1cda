import { createRecordingService } from '@/features/recording/lib/recordingService';
import type { Fix } from '@/shared/location/locationSource';
import { createScriptedLocation } from '@/shared/location/scriptedLocation';
import { UPDATE_RATES } from '@/shared/location/updateRates';
import { readCells } from '@tools/support/fogCells';
import { openJournal, type Journal } from '@tools/support/testJournal';

import { createFakeReceiver } from './fakeReceiver';

export interface Pocket {
  records: 'trip' | 'everyday';
  /** With false, fixes go straight to the recorder, so the GPS never rests. */
  rests?: boolean;
  seed?: number;
}

/**
 * Runs the app's recording service in the background of a simulated phone, over the fixes that
 * its GPS would give if always on. Gives how long the GPS was on.
 */
export async function runInPocket(
  journal: Journal,
  track: readonly Fix[],
  { records, rests = true, seed = 1 }: Pocket
): Promise<number> {
  const { db, clock } = journal;
  const location = createScriptedLocation([]);
  const receiver = createFakeReceiver(seed);
  let hasFailed = false;
  const service = createRecordingService({
    db,
    clock,
    location,
    lockScreen: { show: async () => {} },
    onStatus(status) {
      hasFailed ||= status.updatesFailed || !!(status.failure ?? status.loss);
    },
  });
  clock.ts = track[0].ts;
  await (records === 'trip' ? service.startTrip() : service.setEveryday('on'));
  const receive = rests ? service.receive : journal.recorder.deliver;

  let gpsOnMs = 0;
  for (const truth of track) {
    const mode = location.mode!;
    const isGpsOn = mode !== 'resting';
    if (isGpsOn) gpsOnMs += truth.ts - clock.ts;
    clock.ts = truth.ts;
    const batch = receiver.sense(truth, { isGpsOn, ...UPDATE_RATES[mode] });
    if (batch.length > 0) await receive(batch);
  }
  await (records === 'trip'
    ? service.finishTrip()
    : service.setEveryday('off'));
  if (hasFailed) throw new Error('The recording service reported a failure.');
  return gpsOnMs;
}

export interface RestingCost {
  totalMs: number;
  gpsOnMs: number;
  cellCount: number;
  keptCellCount: number;
}

/** Always-on over one track, with resting and without. */
export async function measureResting(
  track: readonly Fix[],
  seed: number
): Promise<RestingCost> {
  async function run(rests: boolean) {
    const journal = await openJournal();
    const gpsOnMs = await runInPocket(journal, track, {
      records: 'everyday',
      rests,
      seed,
    });
    const cells = await journal.db.read(readCells);
    await journal.db.close();
    return { gpsOnMs, cellIds: new Set(cells.map(({ cellId }) => cellId)) };
  }
  const [resting, never] = [await run(true), await run(false)];
  return {
    totalMs: track[track.length - 1].ts - track[0].ts,
    gpsOnMs: resting.gpsOnMs,
    cellCount: never.cellIds.size,
    keptCellCount: [...never.cellIds].filter((id) => resting.cellIds.has(id))
      .length,
  };
}

export function restingPercents(costs: readonly RestingCost[]): {
  gpsOn: number;
  cellsKept: number;
} {
  const sum = (name: keyof RestingCost) =>
    costs.reduce((total, cost) => total + cost[name], 0);
  return {
    gpsOn: (100 * sum('gpsOnMs')) / sum('totalMs'),
    cellsKept: (100 * sum('keptCellCount')) / sum('cellCount'),
  };
}
