import { summariseAhead } from '@/entities/footprint/lib/summaries/tripSummaries';
import type { Database, Transaction } from '@/shared/db/database';
import type { Fix } from '@/shared/location/locationSource';
import type { Clock } from '@/shared/time/clock';

import { BELIEVED_PLACE_TOPIC } from './believedPlace';
import {
  isStepInTrip,
  readLastClockReading,
  saveClockReading,
} from './clockSteps';
import { afterClockStep, FRESH_TIMING, timeBatch } from './fixTiming';
import { HEARTBEAT_MS, noteInterruption } from './interruption';
import { recordFixes } from './stretchRecording';

/** Fourteen hours of a trip, in a few megabytes. */
export const MAX_WAITING_FIXES = 50_000;

/** A time that stays the same moment when the clock is set: its reading less all steps so far. */
type SteadyTs = number;

export interface Writing {
  tx: Transaction;
  /** What the clock, as this transaction knows it, read at that moment. */
  toClockTs(ts: SteadyTs): number;
}

/** Fixes that are not stored yet, and what the database has not yet heard about the clock. */
export interface Inbox {
  /** Those that came before the tap of this number, in order of arrival. */
  dueBy(turn: number): WaitingFix[];
  remove(fixes: readonly WaitingFix[]): void;
  now(): SteadyTs;
  /** Keeps what `choose` gives back of the fixes, which it gets as the clock times them. */
  add(
    batch: readonly Fix[],
    turn: number,
    choose?: (fixes: Fix[]) => Fix[]
  ): void;
  /** Whether the database should hear of the clock even with no fixes to store. */
  hasNews(): boolean;
  /** Thins what waits if it is too much, and gives the number dropped. */
  makeRoom(): number;
  /** One transaction: the clock's news, these fixes, then the work. */
  write<T>(
    fixes: readonly WaitingFix[],
    work: (writing: Writing) => Promise<T>
  ): Promise<T>;
}

export interface WaitingFix {
  /** With its steady time. */
  fix: Fix;
  /** How many taps came before it. */
  turn: number;
}

export function createInbox(db: Database, clock: Clock): Inbox {
  let waiting: WaitingFix[] = [];
  let timing = FRESH_TIMING;
  let first: SteadyTs | null = null;
  let latest: SteadyTs = -Infinity;
  let toldStepsMs = clock.steps?.totalMs() ?? 0;
  let stepsMs = 0;
  /** Null until this process has saved a reading. */
  let savedStepsMs: number | null = null;
  let savedTs: SteadyTs = -Infinity;
  let lag: { ms: number; fixTs: SteadyTs } | null = null;

  function now(): SteadyTs {
    const nowTs = clock.now();
    const toldMs = (clock.steps?.totalMs() ?? 0) - toldStepsMs;
    toldStepsMs += toldMs;
    // Any clock shows a step back, by reading less than it did.
    const stepMs = Math.min(toldMs, nowTs - stepsMs - latest);
    if (stepMs !== 0) timing = afterClockStep(timing, stepMs);
    stepsMs += stepMs;
    latest = nowTs - stepsMs;
    first ??= latest;
    return latest;
  }

  /** Halves the density of the older half, which keeps the shape of the route. */
  function makeRoom(): number {
    const count = waiting.length;
    while (waiting.length > MAX_WAITING_FIXES) {
      const half = waiting.length / 2;
      waiting = waiting.filter((_, at) => at >= half || at % 2 === 0);
    }
    return count - waiting.length;
  }

  return {
    dueBy: (turn) => waiting.filter((it) => it.turn <= turn),
    remove(fixes) {
      const gone = new Set(fixes);
      waiting = waiting.filter((it) => !gone.has(it));
    },
    now,
    makeRoom,
    hasNews: () => stepsMs !== savedStepsMs || latest - savedTs >= HEARTBEAT_MS,
    add(batch, turn, choose = (fixes) => fixes) {
      const arrivalTs = now() + stepsMs;
      const timed = timeBatch(timing, batch, arrivalTs);
      timing = timed.timing;
      if (timed.lagMs > 0)
        lag = { ms: timed.lagMs, fixTs: latest - timed.lagMs };
      for (const fix of choose(timed.fixes))
        waiting.push({ fix: { ...fix, ts: fix.ts - stepsMs }, turn });
    },

    async write(fixes, work) {
      const [knownMs, knownLag, readTs] = [stepsMs, lag, latest];
      const toClockTs = (ts: SteadyTs) => ts + knownMs;
      const result = await db.write(
        async (tx) => {
          let stepMs = knownMs - (savedStepsMs ?? 0);
          if (savedStepsMs === null) {
            const lastReadTs = await readLastClockReading(tx);
            stepMs += Math.min(0, first! - lastReadTs);
            await noteInterruption(tx, lastReadTs, first!);
          }
          if (knownLag && (await isStepInTrip(tx, toClockTs(knownLag.fixTs))))
            stepMs += knownLag.ms;
          await saveClockReading(tx, { nowTs: toClockTs(readTs), stepMs });
          for (const run of inTimeOrder(fixes, knownMs))
            await recordFixes(tx, run);
          if (fixes.length > 0) await summariseAhead(tx);
          tx.changed(BELIEVED_PLACE_TOPIC);
          return work({ tx, toClockTs });
        },
        // A tap is flushed. A flush for each batch of fixes would keep the disk awake all day.
        { urgent: true, flushes: fixes.length === 0 }
      );
      savedStepsMs = knownMs;
      savedTs = readTs;
      if (lag === knownLag) lag = null;
      return result;
    },
  };
}

/** The rules sort what they are given, so a fix that came out of order starts a run of its own. */
function inTimeOrder(fixes: readonly WaitingFix[], stepsMs: number): Fix[][] {
  const runs: Fix[][] = [];
  let previousTs = Infinity;
  for (const { fix } of fixes) {
    if (fix.ts < previousTs) runs.push([]);
    runs[runs.length - 1].push({ ...fix, ts: fix.ts + stepsMs });
    previousTs = fix.ts;
  }
  return runs;
}
