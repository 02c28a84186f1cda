import { haversineM, isOnEarth } from '@/shared/geo/sphere';
import type { Fix } from '@/shared/location/locationSource';
import { MINUTE_MS, SECOND_MS } from '@/shared/time/clock';

const MAX_ACCURACY_M = 30;
const MAX_SPEED_MPS = 70;
const MAX_JUMP_M = 500;
const MAX_JUMP_WITHIN_MS = 10 * SECOND_MS;

/** How long a judgement stays open. */
export const HINDSIGHT_MS = 5 * MINUTE_MS;

export interface GoodFix extends Fix {
  accuracyM: number;
}

export function isGoodFix(fix: Fix): fix is GoodFix {
  const accurate =
    fix.accuracyM !== null &&
    fix.accuracyM > 0 &&
    fix.accuracyM <= MAX_ACCURACY_M;
  return accurate && isOnEarth(fix) && (fix.lat !== 0 || fix.lon !== 0);
}

export const secondsBetween = (from: Fix, to: Fix): number =>
  (to.ts - from.ts) / SECOND_MS;

/** The limits on speed and on a jump. */
export function isReachable(from: Fix, to: Fix): boolean {
  const distanceM = haversineM(from, to);
  if (distanceM > MAX_JUMP_M && to.ts - from.ts <= MAX_JUMP_WITHIN_MS)
    return false;
  return distanceM <= MAX_SPEED_MPS * secondsBetween(from, to);
}

export const speedBetween = (from: Fix, to: Fix): number =>
  haversineM(from, to) / secondsBetween(from, to);
