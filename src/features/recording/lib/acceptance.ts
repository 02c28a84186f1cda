import { isGap, type PointStep } from '@/entities/footprint/lib/footprint';
import type { FixTally } from '@/entities/trip/lib/trip';
import { haversineM } from '@/shared/geo/sphere';
import type { Fix } from '@/shared/location/locationSource';
import { MINUTE_MS, SECOND_MS } from '@/shared/time/clock';

import {
  isGoodFix,
  isReachable,
  passesSpeedAndJump,
  speedMps,
} from './fixTests';

const LEAP_M = 50;
const MIN_STEP_M = 10;
const UNWITNESSED_LEAP_MPS = 5;
const DOUBTFUL_START = { seenMs: 10 * SECOND_MS, runLength: 3 };
const FAST_TRAVEL = { unseenMs: 10 * MINUTE_MS, runMs: MINUTE_MS };
const REMEMBERED_TIMES = 64;
const REMEMBERED_REJECTS = 8;
const NEAR_REJECT_M = 100;

/** The previous accepted point. */
interface Anchor {
  point: Fix;
  lastSeen: Fix;
  /** Of the step that led here; null for a stretch's first point. */
  stepMps: number | null;
}

/** Saved as JSON with the points, so that a restart changes nothing. */
export interface Memory {
  anchor: Anchor | null;
  leap: { fix: Fix; stored: boolean } | null;
  run: { length: number; firstTs: number; last: Fix } | null;
  newestGoodTs: number | null;
  recentTimes: number[];
  recentRejects: Fix[];
  /** The point that ending the stretch added. A late batch takes it back and ends again. */
  endedWith: 'leap' | 'last-seen' | null;
}

export const FRESH_MEMORY: Memory = {
  anchor: null,
  leap: null,
  run: null,
  newestGoodTs: null,
  recentTimes: [],
  recentRejects: [],
  endedWith: null,
};

export interface Verdict {
  memory: Memory;
  steps: PointStep[];
  tally: FixTally;
}

interface Draft extends Verdict {
  thinsRejects: boolean;
}

/** Decides fixes that are sorted by time. docs/recording.md gives the rules and their reasons. */
export function judgeFixes(
  memory: Memory,
  fixes: readonly Fix[],
  stretch: { ended: boolean; thinsRejects: boolean }
): Verdict {
  const draft: Draft = {
    memory: { ...memory, recentTimes: [...memory.recentTimes] },
    steps: [],
    tally: { fixCount: 0, poorFixCount: 0, fastFixCount: 0 },
    thinsRejects: stretch.thinsRejects,
  };
  undoEnding(draft);
  for (const fix of fixes) judgeFix(draft, fix);
  if (stretch.ended) end(draft);
  return draft;
}

function judgeFix(draft: Draft, fix: Fix): void {
  const { memory, tally } = draft;
  if (fix.ts === memory.newestGoodTs || memory.recentTimes.includes(fix.ts))
    return;
  if (memory.recentTimes.push(fix.ts) > REMEMBERED_TIMES)
    memory.recentTimes.shift();
  if (fix.ts < (memory.newestGoodTs ?? -Infinity))
    return void reject(draft, fix);

  tally.fixCount += 1;
  if (!isGoodFix(fix)) {
    tally.poorFixCount += 1;
    return void reject(draft, fix);
  }
  memory.newestGoodTs = fix.ts;
  witnessLeap(draft, fix);

  const { anchor } = memory;
  if (!anchor) return accept(draft, fix);
  if (
    !passesSpeedAndJump(anchor.point, fix) ||
    !passesSpeedAndJump(anchor.lastSeen, fix)
  ) {
    return judgeFailure(draft, anchor, fix);
  }
  memory.run = null;
  const distanceM = haversineM(anchor.point, fix);
  if (distanceM >= LEAP_M) memory.leap = { fix, stored: reject(draft, fix) };
  else if (distanceM < Math.max(MIN_STEP_M, fix.accuracyM ?? 0))
    memory.anchor = { ...anchor, lastSeen: fix };
  else accept(draft, fix);
}

function witnessLeap(draft: Draft, witness: Fix): void {
  const { leap, anchor } = draft.memory;
  draft.memory.leap = null;
  if (!leap || !anchor) return;
  const nearer =
    haversineM(leap.fix, witness) < haversineM(anchor.point, witness);
  if (!nearer || !isReachable(leap.fix, witness)) return;
  if (leap.stored) draft.steps.push({ kind: 'unreject', fix: leap.fix });
  accept(draft, leap.fix);
}

/** Failures that agree with each other can show that the anchor is the one at fault. */
function judgeFailure(draft: Draft, anchor: Anchor, fix: Fix): void {
  const before = draft.memory.run;
  const run =
    before && passesSpeedAndJump(before.last, fix)
      ? { ...before, length: before.length + 1, last: fix }
      : { length: 1, firstTs: fix.ts, last: fix };
  const doubtful =
    anchor.stepMps === null &&
    anchor.lastSeen.ts - anchor.point.ts < DOUBTFUL_START.seenMs;
  const longUnseen = fix.ts - anchor.lastSeen.ts > FAST_TRAVEL.unseenMs;

  if (doubtful && run.length >= DOUBTFUL_START.runLength) {
    draft.steps.push({ kind: 'revoke' }, { kind: 'reject', fix: anchor.point });
    draft.memory.anchor = null;
    accept(draft, fix);
  } else if (longUnseen && fix.ts - run.firstTs >= FAST_TRAVEL.runMs) {
    accept(draft, fix);
  } else {
    draft.memory.run = run;
    draft.tally.fastFixCount += 1;
    reject(draft, fix);
  }
}

function acceptStep(anchor: Anchor | null, fix: Fix): PointStep {
  const startsSegment =
    !anchor ||
    isGap(haversineM(anchor.point, fix), fix.ts - anchor.lastSeen.ts);
  return { kind: 'accept', fix, startsSegment };
}

function accept({ memory, steps }: Draft, fix: Fix): void {
  const { anchor } = memory;
  steps.push(acceptStep(anchor, fix));
  memory.anchor = {
    point: fix,
    lastSeen: fix,
    stepMps: anchor && speedMps(anchor.point, fix),
  };
  memory.run = null;
}

/** Returns whether the fix is stored: a phone left indoors would repeat itself all day. */
function reject({ memory, steps, thinsRejects }: Draft, fix: Fix): boolean {
  if (thinsRejects) {
    const isNear = (other: Fix) =>
      haversineM(other, fix) <
      Math.max(NEAR_REJECT_M, (other.accuracyM ?? 0) + (fix.accuracyM ?? 0));
    const lastStoredTs = memory.recentRejects.at(-1)?.ts ?? -Infinity;
    if (fix.ts - lastStoredTs < MINUTE_MS || memory.recentRejects.some(isNear))
      return false;
    memory.recentRejects = [...memory.recentRejects, fix].slice(
      -REMEMBERED_REJECTS
    );
  }
  steps.push({ kind: 'reject', fix });
  return true;
}

function end({ memory, steps }: Draft): void {
  const { anchor, leap } = memory;
  if (!anchor) return;
  const plausibleMps = Math.max(
    UNWITNESSED_LEAP_MPS,
    2 * (anchor.stepMps ?? 0)
  );
  if (leap && speedMps(anchor.lastSeen, leap.fix) <= plausibleMps) {
    if (leap.stored) steps.push({ kind: 'unreject', fix: leap.fix });
    steps.push(acceptStep(anchor, leap.fix));
    memory.endedWith = 'leap';
  } else if (anchor.lastSeen.ts > anchor.point.ts) {
    steps.push(acceptStep(anchor, anchor.lastSeen));
    memory.endedWith = 'last-seen';
  }
}

function undoEnding({ memory, steps }: Draft): void {
  const { endedWith, leap } = memory;
  if (endedWith) steps.push({ kind: 'revoke' });
  if (endedWith === 'leap' && leap?.stored)
    steps.push({ kind: 'reject', fix: leap.fix });
  memory.endedWith = null;
}
