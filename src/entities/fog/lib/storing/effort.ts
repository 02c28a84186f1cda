import { RADIANS_PER_DEGREE, type LatLon } from '@/shared/geo/sphere';

import { COLS_PER_DEGREE, ROWS_PER_DEGREE } from '../grid';
import { LEAST_NARROWING } from './corridor';

/** As much clearing as one short transaction holds. */
export const STEP_EFFORT = 1200;

const LONE_POINT_EFFORT = 6;
const COL_EFFORT = 1.7;
const ROW_EFFORT = 1.3;
const USUAL_NARROWING = 2 / 3;

/** How far apart two meridians are, the short way round. */
export function lonApart(from: LatLon, to: LatLon): number {
  const degrees = Math.abs(to.lon - from.lon);
  return degrees > 180 ? 360 - degrees : degrees;
}

/**
 * The work of a point's fog, with its line from the one before if there is one. A point that
 * hardly moves is 1. It follows the number of cells, which narrow toward the poles.
 */
export function clearingEffort(from: LatLon | null, to: LatLon): number {
  const narrowing = Math.cos(to.lat * RADIANS_PER_DEGREE);
  const width =
    narrowing > USUAL_NARROWING
      ? 1
      : USUAL_NARROWING / Math.max(LEAST_NARROWING, narrowing);
  if (!from) return LONE_POINT_EFFORT * width;
  const rows = Math.abs(to.lat - from.lat) * ROWS_PER_DEGREE;
  const cols = lonApart(from, to) * COLS_PER_DEGREE;
  return width * (1 + rows * ROW_EFFORT) + cols * COL_EFFORT;
}
