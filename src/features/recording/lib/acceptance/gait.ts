import {
  eastNorthM,
  haversineM,
  offsetBy,
  type LatLon,
} from '@/shared/geo/sphere';

import { secondsBetween, type GoodFix } from './limits';

const BLUR_FADE = 0.1;
const STEADINESS_FADE = 0.2;
const JITTER_S = 1.5;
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
  /** The position less its jitter, which would hide a slow walker's heading. */
  calm: LatLon;
  /** The ends of the last stride, which is a step long enough to have a heading. */
  stride: LatLon[];
}

export function startGait({ lat, lon, accuracyM }: GoodFix): Gait {
  const calm = { lat, lon };
  return { blurM: accuracyM, steadiness: 1, calm, stride: [calm] };
}

export function nextGait(gait: Gait, last: GoodFix, fix: GoodFix): Gait {
  const blurM = gait.blurM + BLUR_FADE * (fix.accuracyM - gait.blurM);
  const share = 1 - Math.exp(-secondsBetween(last, fix) / JITTER_S);
  const [eastM, northM] = eastNorthM(gait.calm, fix);
  const calm = offsetBy(gait.calm, share * eastM, share * northM);
  const [from, via = from] = gait.stride;
  const strideM = haversineM(via, calm);
  if (strideM < Math.max(MIN_STRIDE_M, STRIDE_PER_BLUR * blurM))
    return { ...gait, blurM, calm };
  const beforeM = haversineM(from, via);
  const turnCosine =
    beforeM === 0
      ? 1
      : (haversineM(from, calm) ** 2 - beforeM ** 2 - strideM ** 2) /
        (2 * beforeM * strideM);
  const steadiness =
    gait.steadiness + STEADINESS_FADE * (turnCosine - gait.steadiness);
  return { blurM, steadiness, calm, stride: [via, calm] };
}

/** Whether the fix that gave this gait completed a stride. */
export const endsStride = ({ stride, calm }: Gait): boolean =>
  stride[1] === calm;

export const isSteady = ({ steadiness }: Gait): boolean => steadiness >= STEADY;

/** How far the position of a phone at rest strays, at this accuracy. */
export function wanderM(blurM: number): number {
  return Math.min(
    WANDER_M.max,
    Math.max(WANDER_M.min, WANDER_M.perBlur * blurM)
  );
}
