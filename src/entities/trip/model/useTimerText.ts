import { formatTimer } from '@/shared/format/measures';
import { useClockReading } from '@/shared/time/useClock';

import { elapsedMs, type Trip } from '../lib/trip';

export function useTimerText(trip: Trip): string {
  return useClockReading((nowTs) => formatTimer(elapsedMs(trip, nowTs)));
}
