import { haversineM, type LatLon } from '@/shared/geo/sphere';

import type { TripTotals } from './trip';

/** An accepted point of a trip. */
export interface RoutePoint extends LatLon {
  id: number;
  ts: number;
  segmentId: number;
  stretchId: number | null;
  /** Whether the user has edited its segment. */
  edited?: 0 | 1;
}

export type Link = 'line' | 'gap' | 'pause';

export function linkBetween(from: RoutePoint, to: RoutePoint): Link {
  if (from.segmentId === to.segmentId) return 'line';
  return from.stretchId === to.stretchId ? 'gap' : 'pause';
}

// Steps in 1024ths of a metre add and subtract exactly, so totals never depend on batching.
const STEPS_PER_METRE = 1024;

/** What a step adds to the distance. */
export function stepM(from: RoutePoint | null, to: RoutePoint): number {
  if (!from || linkBetween(from, to) === 'pause') return 0;
  return Math.round(haversineM(from, to) * STEPS_PER_METRE) / STEPS_PER_METRE;
}

export const noTotals = (): TripTotals => ({
  distanceM: 0,
  gapM: 0,
  recordedMs: 0,
  pointCount: 0,
});

/** Adds a point to the totals, or with a sign of -1 takes it out again. */
export function countStep(
  totals: TripTotals,
  from: RoutePoint | null,
  to: RoutePoint,
  sign: 1 | -1 = 1
): void {
  const lengthM = sign * stepM(from, to);
  totals.pointCount += sign;
  totals.distanceM += lengthM;
  if (from?.segmentId === to.segmentId)
    totals.recordedMs += sign * (to.ts - from.ts);
  else totals.gapM += lengthM;
}
