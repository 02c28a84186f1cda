import type { Fix } from '@/shared/location/locationSource';
import { MINUTE_MS, SECOND_MS } from '@/shared/time/clock';

/** Dates further apart than this may come from different clocks. */
const APART_MS = 10 * MINUTE_MS;
const MIN_BEAT_MS = SECOND_MS / 2;

/**
 * How the fixes' own times relate to the phone's clock. Some phones stamp a fix
 * by that clock and some by the satellites', and either can be wrong.
 */
export interface FixTiming {
  /** A fix's own time, less the clock's at that moment. */
  leadMs: number;
  /** Other leads that the next batch may bear out. */
  rivalLeadsMs: number[];
  /** The last batch's newest fix, by its own time and by the clock. */
  last: { ownTs: number; ts: number; arrivalTs: number } | null;
}

export const FRESH_TIMING: FixTiming = {
  leadMs: 0,
  rivalLeadsMs: [],
  last: null,
};

export interface TimedBatch {
  timing: FixTiming;
  /** By the clock, in order, and none later than its arrival. */
  fixes: Fix[];
  /** Above 0 when this batch has shown that live fixes run so far behind the clock. */
  lagMs: number;
}

/** The clock was set, and the fixes' times may have gone with it or not. */
export function afterClockStep(timing: FixTiming, stepMs: number): FixTiming {
  const { leadMs, rivalLeadsMs, last } = timing;
  return {
    leadMs,
    rivalLeadsMs: [...rivalLeadsMs, leadMs - stepMs],
    last: last && {
      ...last,
      ts: last.ts + stepMs,
      arrivalTs: last.arrivalTs + stepMs,
    },
  };
}

/** Moves a batch onto the phone's clock as a whole, so that its fixes keep their spacing. */
export function timeBatch(
  timing: FixTiming,
  batch: readonly Fix[],
  arrivalTs: number
): TimedBatch {
  const runs = cutAtDateJumps(batch);
  const newestRun = runs.pop();
  if (!newestRun) return { timing, fixes: [], lagMs: 0 };

  const ownTs = newestRun[newestRun.length - 1].ts;
  const lagMs = steadyLagMs(timing, ownTs, arrivalTs);
  const leadMs = lagMs
    ? ownTs - arrivalTs
    : chooseLead(timing, ownTs, arrivalTs);
  let fixes = shiftWithoutOverlap(newestRun, leadMs, timing.last);
  const leadsMs = new Set([timing.leadMs]);
  for (const run of runs.reverse()) {
    const runTs = run[run.length - 1].ts;
    const chosenMs = chooseLead(timing, runTs, arrivalTs);
    const isAhead = runTs - chosenMs === arrivalTs;
    // A date in the future says nothing, so the run goes just before what followed it.
    const runLeadMs = isAhead ? runTs - fixes[0].ts + MIN_BEAT_MS : chosenMs;
    fixes = [...shift(run, runLeadMs), ...fixes];
    leadsMs.add(chosenMs);
  }
  leadsMs.delete(leadMs);
  return {
    timing: {
      leadMs,
      rivalLeadsMs: [...leadsMs],
      last: { ownTs, ts: ownTs - leadMs, arrivalTs },
    },
    fixes: fixes.sort(byTime),
    lagMs,
  };
}

const byTime = (a: Fix, b: Fix): number => a.ts - b.ts;

const shift = (run: Fix[], leadMs: number): Fix[] =>
  run.map((fix) => ({ ...fix, ts: fix.ts - leadMs }));

/** The usable fixes in order of delivery, in runs that are each sorted. */
function cutAtDateJumps(batch: readonly Fix[]): Fix[][] {
  const runs: Fix[][] = [];
  let previousTs = Infinity;
  for (const fix of batch) {
    if (!Number.isFinite(fix.ts + fix.lat + fix.lon)) continue;
    if (Math.abs(fix.ts - previousTs) > APART_MS) runs.push([]);
    runs[runs.length - 1].push({ ...fix, ts: Math.floor(fix.ts) });
    previousTs = fix.ts;
  }
  return runs.map((run) => run.sort(byTime));
}

/** The known lead that puts the fix nearest to its arrival, raised if it would be later still. */
function chooseLead(
  { leadMs, rivalLeadsMs }: FixTiming,
  ownTs: number,
  arrivalTs: number
): number {
  const aheadMs = ownTs - arrivalTs;
  const missMs = (candidateMs: number) => Math.abs(aheadMs - candidateMs);
  const nearestMs = [
    ...rivalLeadsMs,
    ...(missMs(leadMs) > APART_MS ? [0] : []),
  ].reduce((best, it) => (missMs(it) < missMs(best) ? it : best), leadMs);
  return Math.max(nearestMs, aheadMs);
}

/** Late fixes come in a burst. Old dates that keep pace with their arrivals are live. */
function steadyLagMs(
  { last, leadMs }: FixTiming,
  ownTs: number,
  arrivalTs: number
): number {
  if (!last || last.arrivalTs - last.ts <= APART_MS) return 0;
  const beatMs = arrivalTs - last.arrivalTs;
  const slipMs = Math.abs(ownTs - last.ownTs - beatMs);
  const keepsPace =
    beatMs >= MIN_BEAT_MS && slipMs < Math.min(beatMs / 2, 5 * SECOND_MS);
  return keepsPace ? arrivalTs - (ownTs - leadMs) : 0;
}

/** A batch that came sooner than the last raises the lead. If it would then reach back into that one, it is squeezed. */
function shiftWithoutOverlap(
  run: Fix[],
  leadMs: number,
  last: FixTiming['last']
): Fix[] {
  const first = last && run.find(({ ts }) => ts > last.ownTs);
  const newestOwnTs = run[run.length - 1].ts;
  const roomMs = last ? newestOwnTs - leadMs - last.ts : 0;
  if (!first || first.ts - leadMs > last.ts || roomMs <= 0)
    return shift(run, leadMs);
  const scale = roomMs / (newestOwnTs - last.ownTs);
  return run.map((fix) => {
    const sinceMs = fix.ts - last.ownTs;
    return {
      ...fix,
      ts: last.ts + (sinceMs > 0 ? Math.ceil(sinceMs * scale) : sinceMs),
    };
  });
}
