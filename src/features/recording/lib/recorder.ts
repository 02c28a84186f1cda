import {
  openStretch,
  readUnsealedStretches,
  saveStretch,
  sealStretches,
} from '@/entities/footprint/lib/stretches/stretchStore';
import { summariseTrip } from '@/entities/footprint/lib/summaries/tripSummaries';
import { reopenTrip } from '@/entities/footprint/lib/moving/tripReopening';
import { setTripSpan } from '@/entities/footprint/lib/moving/tripSpan';
import {
  beginTrip,
  endTrip,
  pauseTrip,
  resumeTrip,
} from '@/entities/trip/lib/tripLifecycle';
import { readOpenTrip } from '@/entities/trip/lib/tripStore';
import type { Database, Transaction } from '@/shared/db/database';
import { isStorageError } from '@/shared/db/storageError';
import type { Fix } from '@/shared/location/locationSource';
import { DAY_MS, SECOND_MS, type Clock } from '@/shared/time/clock';

import {
  changeEveryday,
  PAUSE_MS,
  readEveryday,
  updateEverydayStretch,
  type EverydayMode,
} from './everyday';
import { saveFixes } from './fixSaver';
import { createInbox } from './inbox';
import { endStretch } from './stretchRecording';

const LATEST_BATCH_MS = DAY_MS;
export const RETRY_MS = 5 * SECOND_MS;

export interface SaveState {
  /** Why fixes are waiting in memory. */
  failure: { error: unknown } | null;
  /** Why some will never be stored, until the user has been told. */
  loss: { error: unknown } | null;
}

export const ALL_SAVED: SaveState = { failure: null, loss: null };

/** Calls take effect in their order. A tap that does not apply is harmless, and no fix can block one. */
export interface Recorder {
  /** Gives the open trip's id, whether it is new or not. */
  start(): Promise<number>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  /** Gives the finished trip's id. With `atTs` it ends then, and `settleTrips` trims off what came after. */
  finish(atTs?: number): Promise<number | null>;
  /** Records the newest finished trip further. The time since its end is a pause. */
  continueTrip(tripId: number): Promise<void>;
  /** `paused` lasts an hour. */
  setEveryday(mode: EverydayMode): Promise<void>;
  permitEveryday(permitted: boolean): Promise<void>;
  /**
   * Rejects unless all is stored. What failed is kept, and tried again with later calls.
   * `choose` gets the fixes at once, timed by the phone's clock, and gives those worth judging.
   */
  deliver(
    fixes: readonly Fix[],
    choose?: (fixes: Fix[]) => Fix[]
  ): Promise<void>;
  saveState(): SaveState;
  forgetLoss(): void;
}

/** The open stretches go on as if they had just begun. */
async function forgetHeldFixes(tx: Transaction): Promise<void> {
  for (const stretch of await readUnsealedStretches(tx))
    if (stretch.toTs === null)
      await saveStretch(tx, { ...stretch, memory: '' });
}

async function resumeOpenTrip(tx: Transaction, tapTs: number): Promise<void> {
  const trip = await readOpenTrip(tx);
  if (trip?.state !== 'paused') return;
  const { id: tripId, clockShiftMs } = trip;
  await resumeTrip(tx, tripId, tapTs + clockShiftMs);
  await openStretch(tx, {
    tripId,
    fromTs: tapTs + clockShiftMs,
    clockShiftMs,
  });
}

export function createRecorder(db: Database, clock: Clock): Recorder {
  const inbox = createInbox(db, clock);
  let queue: Promise<unknown> = Promise.resolve();
  let tapCount = 0;
  let tapsDoneCount = 0;
  let failure: { ts: number; error: unknown } | null = null;
  let loss: SaveState['loss'] = null;

  function inTurn<T>(job: () => Promise<T>): Promise<T> {
    const result = queue.then(job);
    queue = result.catch(() => undefined);
    return result;
  }

  /** All that came before the next tap, so a backlog shares its transactions. */
  async function saveWaiting(): Promise<void> {
    // Only at a second try, since the fault may pass.
    const giveUp = failure && ((error: unknown) => void (loss = { error }));
    try {
      await saveFixes(inbox, inbox.dueBy(tapsDoneCount), giveUp);
      failure = null;
    } catch (error) {
      failure = { ts: inbox.now(), error };
    }
  }

  function tap<T>(
    work: (tx: Transaction, tapTs: number) => Promise<T>
  ): Promise<T> {
    const steadyTs = inbox.now();
    const attempt = (forgets: boolean) =>
      inbox.write([], async ({ tx, toClockTs }) => {
        const tapTs = toClockTs(steadyTs);
        if (forgets) await forgetHeldFixes(tx);
        const result = await work(tx, tapTs);
        await updateEverydayStretch(tx, tapTs);
        await sealStretches(tx, tapTs - LATEST_BATCH_MS);
        return result;
      });
    tapCount += 1;
    return inTurn(async () => {
      if (failure || inbox.dueBy(tapsDoneCount).length > 0) await saveWaiting();
      try {
        return await attempt(false);
      } catch (error) {
        if (isStorageError(error)) throw error;
        // Ending a stretch stores the fixes that the rules still hold, and those may be at fault.
        const result = await attempt(true);
        loss = { error };
        return result;
      } finally {
        tapsDoneCount += 1;
      }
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

    resume: () => tap(resumeOpenTrip),

    finish: (atTs) =>
      tap(async (tx, tapTs) => {
        const trip = await readOpenTrip(tx);
        if (!trip) return null;
        const endTs = tapTs + trip.clockShiftMs;
        await endStretch(tx, trip.id, endTs);
        await endTrip(tx, trip.id, endTs, clock.utcOffsetMin(atTs ?? endTs));
        await summariseTrip(tx, trip.id);
        if (atTs !== undefined)
          await setTripSpan(tx, trip.id, { fromTs: trip.startTs, toTs: atTs });
        return trip.id;
      }),

    continueTrip: (tripId) =>
      tap(async (tx, tapTs) => {
        if ((await readOpenTrip(tx))?.id === tripId) return;
        await reopenTrip(tx, tripId, tapTs);
        await resumeOpenTrip(tx, tapTs);
      }),

    setEveryday: (mode) =>
      tap((tx, tapTs) =>
        changeEveryday(tx, {
          mode,
          pausedUntil: mode === 'paused' ? tapTs + PAUSE_MS : null,
        })
      ),

    permitEveryday: (allowed) =>
      tap(async (tx) => {
        const permitted = allowed ? 1 : 0;
        if ((await readEveryday(tx)).permitted !== permitted)
          await changeEveryday(tx, { permitted });
      }),

    async deliver(fixes, choose) {
      inbox.add(fixes, tapCount, choose);
      const lossBefore = loss;
      await inTurn(async () => {
        // Trying with every fix would keep the queue from the screens, where space can be freed.
        const isDue = failure
          ? inbox.now() - failure.ts >= RETRY_MS
          : inbox.hasNews() || inbox.dueBy(tapsDoneCount).length > 0;
        if (isDue) await saveWaiting();
        if (failure && inbox.makeRoom() > 0) loss = failure;
      });
      const trouble = failure ?? (loss === lossBefore ? null : loss);
      if (trouble) throw trouble.error;
    },

    saveState: () => ({ failure, loss }),
    forgetLoss() {
      loss = null;
    },
  };
}
