import type { FixTally } from '@/entities/trip/lib/trip';
import type { Fix } from '@/shared/location/locationSource';

import { addToRuns, type OpenRuns } from './hindsight';
import { isGoodFix, type GoodFix } from './limits';
import { noteReject } from './rejectThinning';
import { copyRun, firstRun, lastOf, type Run } from './run';
import { believedRuns } from './strays';
import {
  closeRoute,
  copyRoute,
  withoutFinalPoints,
  type KeptFix,
} from './thinning';

const REMEMBERED_TIMES = 64;

/** All of a stretch that may still be judged again. Saved as JSON with the points, so a restart changes nothing. */
export interface FixWindow {
  runs: Run[];
  hasEnded: boolean;
  /** Always-on stores few rejects, and starts a segment after a long stand. */
  isEveryday: boolean;
  recentTimes: number[];
  recentRejects: Fix[];
}

/** Accepted points in order, and rejected ones. */
export interface Tail {
  accepted: KeptFix[];
  rejected: Fix[];
}

/** What turns the stored tail into the one that the rules now believe. */
export interface Revision {
  /** The accepted ones are the newest that are stored. */
  withdrawn: Tail;
  added: Tail;
}

export interface Verdict {
  window: FixWindow;
  revision: Revision;
  tally: FixTally;
}

/** With `lastPoint`, the stretch goes on from that stored point. */
export function openWindow(
  isEveryday: boolean,
  lastPoint?: GoodFix
): FixWindow {
  return {
    runs: lastPoint ? [{ ...firstRun(lastPoint, isEveryday), fixes: [] }] : [],
    hasEnded: false,
    isEveryday,
    recentTimes: lastPoint ? [lastPoint.ts] : [],
    recentRejects: [],
  };
}

/** Where the rules believe that the user last was. */
export function believedFix({ runs, hasEnded }: FixWindow): Fix | null {
  const run = believedRuns(runs, hasEnded).at(-1);
  return run ? lastOf(run) : null;
}

/** Decides fixes that are sorted by time, one by one. docs/recording.md gives the rules and their reasons. */
export function judgeFixes(
  before: FixWindow,
  fixes: readonly Fix[],
  hasEnded: boolean
): Verdict {
  const runs = before.runs.map(copyRun);
  const recentTimes = [...before.recentTimes];
  const window = { ...before, runs, recentTimes, hasEnded };
  const final: Tail = { accepted: [], rejected: [] };
  const tally = { fixCount: 0, poorFixCount: 0, fastFixCount: 0 };

  function reject(fix: Fix): void {
    if (window.isEveryday) {
      const noted = noteReject(window.recentRejects, fix);
      if (!noted) return;
      window.recentRejects = noted;
    }
    final.rejected.push(fix);
  }
  const open: OpenRuns = {
    runs,
    accept(run) {
      for (const point of closedPointsOf(run, true)) final.accepted.push(point);
    },
    reject(run) {
      if (run.entry === 'impossible') tally.fastFixCount += run.fixes.length;
      run.fixes.forEach(reject);
    },
  };

  for (const fix of fixes) {
    const newestTs =
      runs.length > 0 ? lastOf(runs[runs.length - 1]).ts : -Infinity;
    if (fix.ts === newestTs || recentTimes.includes(fix.ts)) continue;
    if (recentTimes.push(fix.ts) > REMEMBERED_TIMES) recentTimes.shift();
    if (fix.ts < newestTs) {
      reject(fix);
      continue;
    }
    tally.fixCount += 1;
    if (!isGoodFix(fix)) {
      tally.poorFixCount += 1;
      reject(fix);
    } else if (runs.length > 0) addToRuns(open, fix);
    else runs.push(firstRun(fix, window.isEveryday));
  }

  const { accepted, rejected } = tailOf(window);
  const revision = revisionBetween(tailOf(before), {
    accepted: final.accepted.concat(accepted),
    rejected: final.rejected.concat(rejected),
  });
  if (runs[0]?.fixes.length === 0)
    runs[0].route = withoutFinalPoints(runs[0].route);
  return { window, revision, tally };
}

function closedPointsOf(run: Run, goesOn: boolean): KeptFix[] {
  const route = copyRoute(run.route);
  closeRoute(route, goesOn);
  return route.points;
}

/** The stored points that a window still answers for. */
function tailOf({ runs, hasEnded, isEveryday }: FixWindow): Tail {
  const believed = believedRuns(runs, hasEnded);
  const doubted = isEveryday
    ? []
    : runs.filter((run) => !believed.includes(run));
  return {
    accepted: believed.flatMap((run) => {
      const goesOn = run !== believed.at(-1);
      return goesOn || hasEnded
        ? closedPointsOf(run, goesOn)
        : run.route.points;
    }),
    rejected: doubted.flatMap((run) => run.fixes),
  };
}

function revisionBetween(stored: Tail, wanted: Tail): Revision {
  const isSame = (point: KeptFix, at: number) =>
    point.ts === wanted.accepted[at]?.ts &&
    point.startsSegment === wanted.accepted[at].startsSegment;
  const differsAt = stored.accepted.findIndex(
    (point, at) => !isSame(point, at)
  );
  const keptCount = differsAt < 0 ? stored.accepted.length : differsAt;
  const only = (tail: Tail, other: Tail): Tail => {
    const otherTimes = new Set(other.rejected.map(({ ts }) => ts));
    return {
      accepted: tail.accepted.slice(keptCount),
      rejected: tail.rejected.filter(({ ts }) => !otherTimes.has(ts)),
    };
  };
  return { withdrawn: only(stored, wanted), added: only(wanted, stored) };
}
