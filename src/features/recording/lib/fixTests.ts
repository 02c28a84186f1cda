import { haversineM, isOnEarth } from '@/shared/geo/sphere';
import type { Fix } from '@/shared/location/locationSource';
import { SECOND_MS } from '@/shared/time/clock';

const MAX_ACCURACY_M = 30;
const MAX_SPEED_MPS = 70;
const JUMP_M = 500;
const JUMP_WINDOW_MS = 10 * SECOND_MS;

export function isGoodFix(fix: Fix): boolean {
  const accurate =
    fix.accuracyM !== null &&
    fix.accuracyM > 0 &&
    fix.accuracyM <= MAX_ACCURACY_M;
  return accurate && isOnEarth(fix) && (fix.lat !== 0 || fix.lon !== 0);
}

export function speedMps(from: Fix, to: Fix): number {
  return (haversineM(from, to) / (to.ts - from.ts)) * SECOND_MS;
}

export function isReachable(from: Fix, to: Fix): boolean {
  return speedMps(from, to) <= MAX_SPEED_MPS;
}

export function passesSpeedAndJump(from: Fix, to: Fix): boolean {
  const jumps =
    to.ts - from.ts <= JUMP_WINDOW_MS && haversineM(from, to) > JUMP_M;
  return !jumps && isReachable(from, to);
}
