import {
  openStretch,
  sealStretches,
} from '@/entities/footprint/lib/stretchStore';
import {
  cutTripAfter,
  summariseTrip,
} from '@/entities/footprint/lib/tripFootprint';
import {
  beginTrip,
  endTrip,
  pauseTrip,
  resumeTrip,
} from '@/entities/trip/lib/tripLifecycle';
import { readOpenTrip } from '@/entities/trip/lib/tripStore';
import type { Database, Transaction } from '@/shared/db/database';
import type { Fix } from '@/shared/location/locationSource';
import { DAY_MS, HOUR_MS, SECOND_MS, type Clock } from '@/shared/time/clock';

import { watchClock } from './clockWatch';
import {
  alignEverydayStretch,
  changeEveryday,
  readEveryday,
  type EverydayMode,
} from './everyday';
import { recordBatches, toBatch, type Batch } from './inbox';
import { endStretch } from './stretchRecording';

const LATEST_BATCH_MS = DAY_MS;
export const RETRY_MS = 5 * SECOND_MS;

/** Each call is one transaction, and a tap that does not apply is harmless. */
export interface Recorder {
  /** Gives the open trip's id, whether it is new or not. */
  start(): Promise<number>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  /** Gives the finished trip's id. With `atTs`, it ends then and drops what came after. */
  finish(atTs?: number): Promise<number | null>;
  /** `paused` lasts an hour. */
  setEveryday(mode: EverydayMode): Promise<void>;
  permitEveryday(permitted: boolean): Promise<void>;
  /** If the write fails, the batch is kept and goes in ahead of the next call's work. */
  deliver(fixes: readonly Fix[]): Promise<void>;
}

export function createRecorder(db: Database, clock: Clock): Recorder {
  let unsaved: Batch[] = [];
  let failure: { ts: number; error: unknown } | null = null;

  async function transact<T>(
    work: (tx: Transaction) => Promise<T>
  ): Promise<T> {
    const due = new Set(unsaved);
    try {
      const result = await db.write(
        async (tx) => {
          await recordBatches(
            tx,
            unsaved.filter((batch) => due.has(batch))
          );
          return work(tx);
        },
        { urgent: true }
      );
      unsaved = unsaved.filter((batch) => !due.has(batch));
      failure = null;
      return result;
    } catch (error) {
      failure = { ts: clock.now(), error };
      throw error;
    }
  }

  function tap<T>(
    work: (tx: Transaction, tapTs: number) => Promise<T>
  ): Promise<T> {
    const tapTs = clock.now();
    return transact(async (tx) => {
      await watchClock(tx, tapTs);
      const result = await work(tx, tapTs);
      await alignEverydayStretch(tx, tapTs);
      await sealStretches(tx, tapTs - LATEST_BATCH_MS);
      return result;
    });
  }

  return {
    start: () =>
      tap(async (tx, tapTs) => {
        const open = await readOpenTrip(tx);
        if (open) return open.id;
        const tripId = await beginTrip(tx, tapTs, clock.utcOffsetMin(tapTs));
        await openStretch(tx, { tripId, fromTs: tapTs, clockShiftMs: 0 });
        return tripId;
      }),

    pause: () =>
      tap(async (tx, tapTs) => {
        const trip = await readOpenTrip(tx);
        if (trip?.state !== 'recording') return;
        await endStretch(tx, trip.id, tapTs + trip.clockShiftMs);
        await pauseTrip(tx, trip.id, tapTs + trip.clockShiftMs);
      }),

    resume: () =>
      tap(async (tx, tapTs) => {
        const trip = await readOpenTrip(tx);
        if (trip?.state !== 'paused') return;
        const { id: tripId, clockShiftMs } = trip;
        await resumeTrip(tx, tripId, tapTs + clockShiftMs);
        await openStretch(tx, {
          tripId,
          fromTs: tapTs + clockShiftMs,
          clockShiftMs,
        });
      }),

    finish: (atTs) =>
      tap(async (tx, tapTs) => {
        const trip = await readOpenTrip(tx);
        if (!trip) return null;
        const endTs = atTs ?? tapTs + trip.clockShiftMs;
        await endStretch(tx, trip.id, endTs);
        if (atTs !== undefined) await cutTripAfter(tx, trip.id, atTs);
        await endTrip(tx, trip.id, endTs, clock.utcOffsetMin(endTs));
        await summariseTrip(tx, trip.id);
        return trip.id;
      }),

    setEveryday: (mode) =>
      tap((tx, tapTs) =>
        changeEveryday(tx, {
          mode,
          pausedUntil: mode === 'paused' ? tapTs + HOUR_MS : null,
        })
      ),

    permitEveryday: (allowed) =>
      tap(async (tx) => {
        const permitted = allowed ? 1 : 0;
        if ((await readEveryday(tx)).permitted !== permitted)
          await changeEveryday(tx, { permitted });
      }),

    async deliver(fixes) {
      const arrivalTs = clock.now();
      unsaved.push(toBatch(fixes, arrivalTs));
      // Trying with every fix would keep the queue from the screens, where space can be freed.
      if (failure && Math.abs(arrivalTs - failure.ts) < RETRY_MS)
        throw failure.error;
      await transact(async () => undefined);
    },
  };
}
