import { MINUTE_MS, SECOND_MS } from '@/shared/time/clock';

import type { RecordingStatus } from './recordingService';

const FRESH_MS = 20 * SECOND_MS;
const SILENT_MS = MINUTE_MS;

export type GpsState =
  { kind: 'searching' | 'weak' | 'good' } | { kind: 'silent'; forMs: number };

export function gpsStateAt(
  { lastFix, lastGoodFix, modeSinceTs }: RecordingStatus,
  nowTs: number
): GpsState {
  if (lastGoodFix && nowTs - lastGoodFix.ts < FRESH_MS) return { kind: 'good' };
  if (lastFix && nowTs - lastFix.ts < FRESH_MS) return { kind: 'weak' };
  const forMs = nowTs - Math.max(lastFix?.ts ?? 0, modeSinceTs);
  return forMs < SILENT_MS ? { kind: 'searching' } : { kind: 'silent', forMs };
}
