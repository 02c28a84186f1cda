import type { Span } from '@/entities/footprint/lib/span';
import type { TimelinePart } from '@/entities/trip/lib/timeline';

/** A stand takes this much of the room that travel of the same length would. */
const STAND_WEIGHT = 0.5;

/** Between a time and its place on the slider's bar, from 0 to 1. */
export interface TimeScale {
  shareOf(ts: number): number;
  tsOf(share: number): number;
}

/** Both lists ascend. A value outside the first goes to the second's nearer end. */
function interpolate(value: number, from: number[], to: number[]): number {
  let [low, high] = [0, from.length - 1];
  if (value <= from[low]) return to[low];
  if (value >= from[high]) return to[high];
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (from[middle] <= value) low = middle;
    else high = middle;
  }
  const along = (value - from[low]) / (from[high] - from[low]);
  return to[low] + along * (to[high] - to[low]);
}

/** Each part is as wide as the square root of its time, so that a short walk can be picked out of a long day. */
export function createTimeScale(
  range: Span,
  parts: readonly Pick<TimelinePart, 'kind' | 'fromTs' | 'toTs'>[]
): TimeScale {
  const [times, widths] = [[range.fromTs], [0]];
  function extendTo(ts: number, weight: number): void {
    const lengthMs = ts - times.at(-1)!;
    if (lengthMs <= 0) return;
    times.push(ts);
    widths.push(widths.at(-1)! + weight * Math.sqrt(lengthMs));
  }
  for (const { kind, toTs } of parts)
    extendTo(toTs, kind === 'leg' ? 1 : STAND_WEIGHT);
  extendTo(range.toTs, STAND_WEIGHT);
  const shares = widths.map((width) => width / (widths.at(-1) || 1));
  return {
    shareOf: (ts) => interpolate(ts, times, shares),
    tsOf: (share) => interpolate(share, shares, times),
  };
}
