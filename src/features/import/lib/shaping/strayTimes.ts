import { DAY_MS, MINUTE_MS } from '@/shared/time/clock';
import type { Pace } from '@/shared/time/pace';

const YEAR_MS = 365 * DAY_MS;
const MOST_STRAYS_IN_A_ROW = 30;
const TIMES_PER_PACE = 2048;

/** Each lists places in the times that were given. */
export interface Disorder {
  /** From a clock that was not set: a few times that are years from the rest. */
  unset: number[];
  /** Out of order, among times that agree without them. */
  strays: number[];
  /** The clock was put back here, or two outings were joined. */
  restarts: number[];
}

function findUnset(times: Float64Array): number[] {
  const runs: [from: number, to: number][] = [];
  for (let at = 0, from = 0; at < times.length; at++)
    if (!(Math.abs(times[at + 1] - times[at]) <= YEAR_MS))
      runs.push([from, (from = at + 1)]);
  if (runs.length < 2) return [];
  const [mainFrom, mainTo] = runs.reduce((a, b) =>
    b[1] - b[0] > a[1] - a[0] ? b : a
  );
  const mostCount = Math.min(MOST_STRAYS_IN_A_ROW, (mainTo - mainFrom) / 3);
  const isFar = (ts: number) =>
    ts < times[mainFrom] - YEAR_MS || ts > times[mainTo - 1] + YEAR_MS;
  return runs
    .filter(([from, to]) => to - from <= mostCount && isFar(times[from]))
    .flatMap(([from, to]) =>
      Array.from({ length: to - from }, (_, at) => from + at)
    );
}

/**
 * How many times must go for the rest to agree, counting from a step back to one side. A run
 * that reaches the line's end may be an outing of its own, unless it is a single time.
 */
function countAstray(
  leftCount: number,
  isAstray: (nth: number) => boolean
): number {
  for (let nth = 0; nth <= MOST_STRAYS_IN_A_ROW; nth++) {
    if (nth === leftCount) return nth === 1 ? 1 : Infinity;
    if (!isAstray(nth)) return nth;
  }
  return Infinity;
}

/** Finds the times of one line that do not fit. Where time goes back, the side with fewer gives way. */
export async function findDisorder(
  times: Float64Array,
  pace: Pace
): Promise<Disorder> {
  const unset = findUnset(times);
  const isUnset = new Set(unset);
  const [strays, restarts]: number[][] = [[], []];
  let kept: number[] = [];
  for (let at = 0; at < times.length; at++) {
    if (at % TIMES_PER_PACE === 0) await pace();
    if (isUnset.has(at)) continue;
    const [ts, lastTs] = [times[at], times[kept[kept.length - 1]]];
    if (ts < lastTs) {
      const earlyCount = countAstray(
        times.length - at,
        (nth) => times[at + nth] < lastTs
      );
      const lateCount = countAstray(
        kept.length,
        (nth) => times[kept[kept.length - 1 - nth]] > ts
      );
      const dropsLate =
        lateCount < earlyCount ||
        (lateCount === earlyCount && lateCount < kept.length);
      if (dropsLate) strays.push(...kept.splice(-lateCount));
      else if (earlyCount < Infinity || lastTs - ts < MINUTE_MS) {
        strays.push(at);
        continue;
      } else {
        restarts.push(at);
        kept = [];
      }
    }
    kept.push(at);
  }
  return { unset, strays, restarts };
}
