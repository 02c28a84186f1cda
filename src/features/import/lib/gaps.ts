import { isGap } from '@/entities/footprint/lib/footprint';
import { haversineM } from '@/shared/geo/sphere';

import type { TrackPoint } from './reading/trackPoints';

export const JOINABLE_GAP_M = 2000;

/** How a point follows the one before it. The file's own breaks are never joined. */
export function stepTo(
  point: TrackPoint,
  previous: TrackPoint | null
): 'break' | 'line' | 'short-gap' | 'long-gap' {
  if (!previous || point.startsLine) return 'break';
  const distanceM = haversineM(previous, point);
  // Two missing times are the same time.
  const apartMs = previous.ts === point.ts ? 0 : point.ts - previous.ts;
  if (!isGap(distanceM, Math.abs(apartMs))) return 'line';
  return distanceM <= JOINABLE_GAP_M ? 'short-gap' : 'long-gap';
}
