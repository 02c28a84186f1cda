import { MINUTE_MS, SECOND_MS } from '@/shared/time/clock';

import { detourOf, isJump, isSudden, type Step } from './jumps';
import { HINDSIGHT_MS, type GoodFix } from './limits';
import {
  BRIEF_MS,
  crossesSilence,
  hasMoved,
  isAbrupt,
  isBrief,
  lastOf,
  spanMs,
  speedOf,
  WITNESS_COUNT,
  type Run,
} from './run';

/** A run that a vehicle could have reached is real after so long. */
export const PROOF_MS = 30 * SECOND_MS;
const STILL_STRAY_MS = 3 * MINUTE_MS;
/** A phone can repeat an old place for so long before its GPS locks. */
const STALE_START_MS = MINUTE_MS;
const FEW_FIXES = 5;
/** A bend in a subway line makes a detour too, so one between silences must be nearly a round trip. */
const DETOUR = { sharp: 1.8, roundTrip: 3 };

export const outlasts = (run: Run, fixCount: number): boolean =>
  run.fixes.length >= WITNESS_COUNT && run.fixes.length > fixCount;

/** Where the stray begins that this fix jumps back from, or -1. */
export function findStray(runs: readonly Run[], fix: GoodFix): number {
  if (runs.length < 2) return -1;
  const [before, run] = runs.slice(-2);
  const last = lastOf(run);
  const speedMps = speedOf(run.fixes.length < WITNESS_COUNT ? before : run);
  const isLone = isBrief(run) && crossesSilence(last, fix);
  if (!isLone && !isJump(last, fix, speedMps)) return -1;

  const jumps: Step[] = [[last, fix]];
  let abrupt = isSudden(last, fix, speedMps);
  let moved = false;
  for (let at = runs.length - 1; at > 0; at--) {
    const [first] = runs[at].fixes;
    jumps.push([lastOf(runs[at - 1]), first]);
    abrupt ||= isAbrupt(runs[at]);
    moved ||= hasMoved(runs[at]);
    const awayMs = last.ts - first.ts;
    const isStray =
      abrupt || awayMs <= BRIEF_MS
        ? detourOf(jumps) >= DETOUR.sharp
        : detourOf(jumps) >= DETOUR.roundTrip &&
          awayMs <= (moved ? PROOF_MS : STILL_STRAY_MS);
    if (isStray) return at;
  }
  return -1;
}

/** Whether a stretch's only run could still prove to be a false start. */
export const mayBeFalseStart = (run: Run): boolean =>
  isBrief(run) ||
  (run.fixes.length > 0 && !hasMoved(run) && spanMs(run) <= STALE_START_MS);

/** How many of a stretch's first runs are a false start: a while in one place, then an unexplained jump. */
export function countFalseStart(runs: readonly Run[]): number {
  if (runs[0].fixes.length === 0) return 0;
  const startTs = runs[0].fixes[0].ts;
  let fixCount = 0;
  for (let at = 1; at < runs.length; at++) {
    const [before, run] = [runs[at - 1], runs[at]];
    const heldMs = lastOf(before).ts - startTs;
    if (hasMoved(before) || heldMs > STALE_START_MS) break;
    fixCount += before.fixes.length;
    const isTruer =
      heldMs <= BRIEF_MS
        ? isAbrupt(run) || fixCount <= FEW_FIXES
        : isAbrupt(run) && (hasMoved(run) || spanMs(run) > HINDSIGHT_MS);
    if (isTruer && outlasts(run, fixCount)) return at;
  }
  return 0;
}

function isProven(run: Run, hasEnded: boolean): boolean {
  switch (run.entry) {
    case 'expected':
      return true;
    case 'plausible':
      return (
        hasMoved(run) ||
        (hasEnded ? run.fixes.length >= WITNESS_COUNT : spanMs(run) >= PROOF_MS)
      );
    case 'sudden':
      return hasMoved(run);
    case 'impossible':
      return false;
  }
}

/** The runs that count for now. The rest are rejected until they prove themselves, so a stand never flickers. */
export function believedRuns(runs: readonly Run[], hasEnded: boolean): Run[] {
  if (runs.length === 0) return [];
  const from = countFalseStart(runs);
  const last = runs.findLastIndex(
    (run, at) => at <= from || isProven(run, hasEnded)
  );
  return runs.slice(from, last + 1);
}
