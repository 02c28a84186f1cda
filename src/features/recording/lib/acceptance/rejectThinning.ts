import { haversineM } from '@/shared/geo/sphere';
import type { Fix } from '@/shared/location/locationSource';
import { MINUTE_MS } from '@/shared/time/clock';

const REMEMBERED_COUNT = 8;
const NEAR_M = 100;

/** The rejects to remember if this one is worth storing, or null: a phone left indoors would repeat itself all day. */
export function noteReject(stored: readonly Fix[], fix: Fix): Fix[] | null {
  const isNear = (other: Fix) =>
    haversineM(other, fix) <
    Math.max(NEAR_M, (other.accuracyM ?? 0) + (fix.accuracyM ?? 0));
  const lastTs = stored.at(-1)?.ts ?? -Infinity;
  if (fix.ts - lastTs < MINUTE_MS || stored.some(isNear)) return null;
  return [...stored, fix].slice(-REMEMBERED_COUNT);
}
