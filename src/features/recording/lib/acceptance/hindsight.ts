import { MINUTE_MS, SECOND_MS } from '@/shared/time/clock';

import { isJump, isSudden } from './jumps';
import { HINDSIGHT_MS, isReachable, type GoodFix } from './limits';
import {
  attachRun,
  continues,
  endsSilence,
  extendRun,
  hasMoved,
  isAbrupt,
  isBrief,
  lastOf,
  runAfter,
  spanMs,
  speedOf,
  WITNESS_COUNT,
  type Run,
} from './run';
import {
  countFalseStart,
  findStray,
  mayBeFalseStart,
  outlasts,
  PROOF_MS,
} from './strays';

const MAX_OPEN_RUNS = 6;
const EXPLAINED_WITHIN_MS = 15 * SECOND_MS;
const FAST_TRAVEL = { unseenMs: 10 * MINUTE_MS, agreedMs: MINUTE_MS };

/** The open runs, oldest first and never none, and where they go once they are final. */
export interface OpenRuns {
  runs: Run[];
  accept(run: Run): void;
  reject(run: Run): void;
}

/** Adds a fix, and judges the open runs again in its light. */
export function addToRuns(open: OpenRuns, fix: GoodFix): void {
  const { runs } = open;
  const newest = () => runs[runs.length - 1];
  const goesOn = () => continues(newest(), runs[runs.length - 2], fix);

  const strayAt = findStray(runs, fix);
  if (strayAt > 0) rejectRuns(open, strayAt);
  // Nothing is built on a run that failed the speed limit.
  if (newest().entry === 'impossible' && !goesOn()) {
    if (followsFalseStart(runs)) settleFirst(open);
    else rejectRuns(open, runs.length - 1);
  }
  if (
    goesOn() &&
    (newest().entry === 'impossible' || !endsSilence(newest(), fix))
  ) {
    extendRun(newest(), fix);
    reconsiderEntry(open);
  } else runs.push(runAfter(newest(), fix));
  settleOldRuns(open);
}

const followsFalseStart = (runs: Run[]): boolean =>
  runs.length > 1 && countFalseStart(runs) === runs.length - 1;

function rejectRuns(open: OpenRuns, at: number, count = Infinity): void {
  for (const run of open.runs.splice(at, count)) open.reject(run);
}

/** What the newest run's own fixes now say of the jump that led to it. */
function reconsiderEntry(open: OpenRuns): void {
  const { runs } = open;
  if (runs.length < 2) return;
  const [before, run] = runs.slice(-2);
  if (isExplainedAfterwards(before, run)) {
    runs.pop();
    for (const fix of run.fixes) extendRun(before, fix);
    reconsiderEntry(open);
  } else if (!isAbrupt(run) || followsFalseStart(runs)) {
    return;
  } else if (
    runs.length > 2 &&
    isBrief(before) &&
    outlasts(run, before.fixes.length)
  ) {
    // The position came by way of a wrong place.
    rejectRuns(open, runs.length - 2, 1);
    attachRun(run, runs[runs.length - 2]);
    reconsiderEntry(open);
  } else if (run.entry === 'impossible') reconsiderImpossible(open);
}

function isExplainedAfterwards(before: Run, run: Run): boolean {
  const { entry, fixes } = run;
  const hasFirstSpeed =
    fixes.length === WITNESS_COUNT ||
    (fixes.length > WITNESS_COUNT && spanMs(run) <= EXPLAINED_WITHIN_MS);
  return (
    (entry === 'plausible' || entry === 'sudden') &&
    hasFirstSpeed &&
    !isJump(lastOf(before), fixes[0], speedOf(run))
  );
}

function reconsiderImpossible(open: OpenRuns): void {
  const { runs } = open;
  const [before, run] = runs.slice(-2);
  const [from, fix] = [lastOf(before), lastOf(run)];
  if (
    fix.ts - from.ts > FAST_TRAVEL.unseenMs &&
    spanMs(run) >= FAST_TRAVEL.agreedMs
  ) {
    while (runs.length > 1) settleFirst(open);
    return;
  }
  if (!isReachable(from, fix) && spanMs(run) <= HINDSIGHT_MS) return;
  // Time has brought the place within reach, but it was still come to by a jump.
  const next = runAfter(before, fix);
  if (!isAbrupt(next) && isSudden(from, run.fixes[0], speedOf(before)))
    next.entry = 'sudden';
  run.fixes.pop();
  rejectRuns(open, runs.length - 1);
  runs.push(next);
}

function settleOldRuns(open: OpenRuns): void {
  const { runs } = open;
  const run = runs[runs.length - 1];
  if (runs.length === 1) {
    if (!mayBeFalseStart(run)) run.fixes = [];
    return;
  }
  const isTrueStart = followsFalseStart(runs);
  if (run.entry === 'impossible' && !isTrueStart) return;
  const isLikely = !isAbrupt(run) || (isTrueStart && isBrief(runs[0]));
  const openMs = isLikely && hasMoved(run) ? PROOF_MS : HINDSIGHT_MS;
  const keptCount = spanMs(run) > openMs ? 1 : MAX_OPEN_RUNS;
  while (runs.length > keptCount) settleFirst(open);
}

/** Makes the oldest run final, and so the jump from it too. */
function settleFirst(open: OpenRuns): void {
  const { runs } = open;
  const falseCount = countFalseStart(runs);
  if (falseCount > 0) rejectRuns(open, 0, falseCount);
  else open.accept(runs.shift()!);
  runs[0].entry = 'expected';
  runs[0].fixes = [];
}
