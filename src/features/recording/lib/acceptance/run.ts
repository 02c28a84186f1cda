import { GAP_M, isGap } from '@/entities/footprint/lib/footprint';
import { haversineM } from '@/shared/geo/sphere';
import { SECOND_MS } from '@/shared/time/clock';

import { BRISK_WALK_MPS, isJump, isSudden } from './jumps';
import {
  isReachable,
  secondsBetween,
  speedBetween,
  type GoodFix,
} from './limits';
import { copyRoute, extendRoute, startRoute, type Route } from './thinning';

/** So many fixes have a speed of their own. */
export const WITNESS_COUNT = 3;
export const BRIEF_MS = 10 * SECOND_MS;
const SPEED_OVER_MS = 5 * SECOND_MS;
const SILENCE_MS = 30 * SECOND_MS;

/** What the step into a run was, for the speed before it. */
export type Entry = 'expected' | 'plausible' | 'sudden' | 'impossible';

/** Good fixes that follow each other with no jump. It is believed or rejected as a whole. */
export interface Run {
  entry: Entry;
  /** Every fix while the run may still be rejected, and none once it is final. */
  fixes: GoodFix[];
  /** The last few seconds, for the speed. */
  latest: GoodFix[];
  route: Route;
}

export const lastOf = (run: Run): GoodFix => run.route.lastSeen;
export const spanMs = (run: Run): number => lastOf(run).ts - run.fixes[0].ts;
export const hasMoved = (run: Run): boolean => run.route.points.length > 1;
export const isBrief = (run: Run): boolean =>
  run.fixes.length > 0 && spanMs(run) <= BRIEF_MS;
export const isAbrupt = ({ entry }: Run): boolean =>
  entry === 'sudden' || entry === 'impossible';

export const copyRun = (run: Run): Run => ({
  entry: run.entry,
  fixes: [...run.fixes],
  latest: [...run.latest],
  route: copyRoute(run.route),
});

/** Less the fixes' noise, which over a second or two would pass for speed. */
export function speedOf({ latest }: Run): number {
  if (latest.length === 1) return 0;
  const [from, to] = [latest[0], latest[latest.length - 1]];
  return (
    Math.max(0, haversineM(from, to) - to.accuracyM / 2) /
    secondsBetween(from, to)
  );
}

function entryAfter(before: Run, fix: GoodFix): Entry {
  const [from, speedMps] = [lastOf(before), speedOf(before)];
  if (!isReachable(from, fix)) return 'impossible';
  if (isSudden(from, fix, speedMps)) return 'sudden';
  // A vehicle that falls silent is in a tunnel. Anyone else may have gone indoors.
  const mayBeIndoors =
    (before.route.stand || speedMps < BRISK_WALK_MPS) &&
    crossesSilence(from, fix);
  return mayBeIndoors || isJump(from, fix, speedMps) ? 'plausible' : 'expected';
}

export function firstRun(fix: GoodFix, breaksAtLongStands: boolean): Run {
  return {
    entry: 'expected',
    fixes: [fix],
    latest: [fix],
    route: startRoute({ ...fix, startsSegment: true }, breaksAtLongStands),
  };
}

/** Makes `run` follow `before`. */
export function attachRun(run: Run, before: Run): Run {
  const [from, first] = [lastOf(before), run.fixes[0]];
  run.entry = entryAfter(before, first);
  run.route.points[0] = {
    ...first,
    startsSegment: isGap(haversineM(from, first), first.ts - from.ts),
  };
  return run;
}

export const runAfter = (before: Run, fix: GoodFix): Run =>
  attachRun(firstRun(fix, before.route.breaksAtLongStands), before);

export function extendRun(run: Run, fix: GoodFix): void {
  if (run.fixes.length > 0) run.fixes.push(fix);
  run.latest.push(fix);
  while (fix.ts - run.latest[1].ts >= SPEED_OVER_MS) run.latest.shift();
  extendRoute(run.route, fix);
}

/** Whether the fix goes on from this run, which came after `before`. */
export function continues(
  run: Run,
  before: Run | undefined,
  fix: GoodFix
): boolean {
  const last = lastOf(run);
  if (!isReachable(last, fix)) return false;
  if (!isJump(last, fix, speedOf(run))) return true;
  if (!before || run.fixes.length >= WITNESS_COUNT) return false;
  // Too young to have a speed: it may go on as before, or about as fast as it came.
  if (!isJump(last, fix, speedOf(before))) return true;
  const entryMps = speedBetween(lastOf(before), run.fixes[0]);
  return (
    !isJump(last, fix, entryMps) && speedBetween(last, fix) >= entryMps / 2
  );
}

/** A far fix after a silence. It is often wrong, even where the speed explains it. */
export const crossesSilence = (from: GoodFix, to: GoodFix): boolean =>
  to.ts - from.ts >= SILENCE_MS && haversineM(from, to) >= GAP_M;

/** Whether such a fix starts a run. Where all fixes on the move are that far apart, none does. */
export function endsSilence(run: Run, fix: GoodFix): boolean {
  const last = lastOf(run);
  const wasSeenOften = last.ts - run.latest[0].ts < SILENCE_MS;
  return (
    crossesSilence(last, fix) &&
    !isBrief(run) &&
    (wasSeenOften || run.route.stand !== null)
  );
}
