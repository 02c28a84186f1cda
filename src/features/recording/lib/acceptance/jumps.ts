import { eastNorthM, haversineM } from '@/shared/geo/sphere';

import { secondsBetween, type GoodFix } from './limits';

export type Step = [from: GoodFix, to: GoodFix];

/** What noise and a few seconds of acceleration can add to a step between sharp fixes. */
const SLACK_M = { perAccuracy: 1.5, min: 20, max: 30 };
const SPEED_MARGIN = 1.3;
/** Anyone may have walked while unseen. */
export const BRISK_WALK_MPS = 2;
const HARD_ACCELERATION_MPS2 = 2;

function unexplainedM(from: GoodFix, to: GoodFix, speedMps: number): number {
  const accuraciesM = from.accuracyM + to.accuracyM;
  const slackM = Math.max(
    SLACK_M.min,
    Math.min(SLACK_M.max, SLACK_M.perAccuracy * accuraciesM),
    accuraciesM
  );
  const coveredM =
    Math.max(BRISK_WALK_MPS, SPEED_MARGIN * speedMps) *
    secondsBetween(from, to);
  return haversineM(from, to) - slackM - coveredM;
}

/** A step longer than this speed explains. */
export function isJump(from: GoodFix, to: GoodFix, speedMps: number): boolean {
  return unexplainedM(from, to, speedMps) > 0;
}

/** A jump that no vehicle could have made, starting at this speed. */
export function isSudden(
  from: GoodFix,
  to: GoodFix,
  speedMps: number
): boolean {
  const gainedM = (HARD_ACCELERATION_MPS2 * secondsBetween(from, to) ** 2) / 2;
  return unexplainedM(from, to, speedMps) > gainedM;
}

/**
 * How many times longer these steps are than where they lead together. What moved between
 * them is left out, so a stray that runs beside a road cancels as one that holds still does.
 */
export function detourOf(steps: readonly Step[]): number {
  let [netEastM, netNorthM, lengthM] = [0, 0, 0];
  for (const [from, to] of steps) {
    const [eastM, northM] = eastNorthM(from, to);
    netEastM += eastM;
    netNorthM += northM;
    lengthM += Math.hypot(eastM, northM);
  }
  return lengthM / Math.hypot(netEastM, netNorthM);
}
