import { type TripSession, tripSession } from '@modules/trip-session';

import { type Clock, SECOND_MS } from '@/shared/time/clock';

export interface TimedTrip {
  id: number;
  /** Without pauses. */
  elapsedMs: number;
  paused: boolean;
}

export interface LockScreenTimer {
  /**
   * Brings the lock screen in line with the open trip, and never rejects.
   * `renew` puts up a new timer, since the system or the user may have removed the last.
   */
  show(trip: TimedTrip | null, options?: { renew: boolean }): Promise<void>;
}

interface Reading extends TimedTrip {
  atTs: number;
}

const MAX_DRIFT_MS = SECOND_MS;

function elapsedMsAt(reading: Reading, ts: number): number {
  return reading.elapsedMs + (reading.paused ? 0 : ts - reading.atTs);
}

export function createLockScreenTimer(
  clock: Clock,
  session: TripSession = tripSession
): LockScreenTimer {
  // A timer outlives the process, so at launch there may be one.
  let shown: Reading | null | 'unknown' = 'unknown';
  let queue = Promise.resolve();

  async function apply(wanted: Reading | null, renew: boolean): Promise<void> {
    const before = renew ? 'unknown' : shown;
    const now = clock.now();
    if (wanted === null) {
      if (before !== null) await session.end();
      shown = null;
      return;
    }

    const elapsedMs = elapsedMsAt(wanted, now);
    const isInStep =
      before !== 'unknown' &&
      before?.id === wanted.id &&
      Math.abs(elapsedMsAt(before, now) - elapsedMs) < MAX_DRIFT_MS;
    if (!isInStep) {
      await session.start(wanted.id, now - elapsedMs);
      if (wanted.paused) await session.pause();
      shown = wanted;
    } else if (before.paused !== wanted.paused) {
      await (wanted.paused ? session.pause() : session.resume());
      // The native timer carries on from its own reading, so drift can add up.
      shown = { ...wanted, elapsedMs: elapsedMsAt(before, now), atTs: now };
    }
  }

  return {
    show(trip, options) {
      const wanted = trip && { ...trip, atTs: clock.now() };
      queue = queue
        .then(() => apply(wanted, options?.renew ?? false))
        .catch((error: unknown) => {
          shown = 'unknown';
          console.warn('The lock-screen timer was not updated.', error);
        });
      return queue;
    },
  };
}
