import { haversineM } from '@/shared/geo/sphere';

import type { GoodFix } from './limits';

const BLUR_FADE = 0.1;
const STEADINESS_FADE = 0.3;
const STEADY = 0.6;
const MIN_STRIDE_M = 2;
const STRIDE_PER_BLUR = 0.3;
const WANDER_M = { perBlur: 3, min: 15, max: 60 };

/** How the position has moved of late. A walker keeps a heading, and drift does not. */
export interface Gait {
  /** Mean accuracy. One confident fix among vague ones proves little. */
  blurM: number;
  /** Mean cosine of the turns between strides: 1 on a straight road, 0 or less in drift. */
  steadiness: number;
  /** The ends of the last stride, which is a step long enough to have a heading. */
  stride: GoodFix[];
}

export function startGait(fix: GoodFix): Gait {
  return { blurM: fix.accuracyM, steadiness: 1, stride: [fix] };
}

export function nextGait(gait: Gait, fix: GoodFix): Gait {
  const blurM = gait.blurM + BLUR_FADE * (fix.accuracyM - gait.blurM);
  const [from, via = from] = gait.stride;
  const strideM = haversineM(via, fix);
  if (strideM < Math.max(MIN_STRIDE_M, STRIDE_PER_BLUR * blurM))
    return { ...gait, blurM };
  const beforeM = haversineM(from, via);
  const turnCosine =
    beforeM === 0
      ? 1
      : (haversineM(from, fix) ** 2 - beforeM ** 2 - strideM ** 2) /
        (2 * beforeM * strideM);
  const steadiness =
    gait.steadiness + STEADINESS_FADE * (turnCosine - gait.steadiness);
  return { blurM, steadiness, stride: [via, fix] };
}

export const isSteady = ({ steadiness }: Gait): boolean => steadiness >= STEADY;

/** How far the position of a phone at rest strays, at this accuracy. */
export function wanderM(blurM: number): number {
  return Math.min(
    WANDER_M.max,
    Math.max(WANDER_M.min, WANDER_M.perBlur * blurM)
  );
}
