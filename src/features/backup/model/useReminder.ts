import { useSettings } from '@/entities/settings/model/useSettings';
import { TRIPS_TOPIC } from '@/entities/trip/lib/trip';
import { useStored } from '@/shared/db/useStored';
import { HOUR_MS } from '@/shared/time/clock';
import { useClock, useClockReading } from '@/shared/time/useClock';

import { readReminder, type Reminder } from '../lib/reminder';

export function useReminder(): Reminder | null {
  const clock = useClock();
  // It falls due with no commit to tell of it.
  const hour = useClockReading((nowTs) => Math.floor(nowTs / HOUR_MS));
  const { lastBackupAt, journalBackup, backupPutOffAt } = useSettings();
  const { data } = useStored(
    [
      TRIPS_TOPIC,
      'reminder',
      hour,
      lastBackupAt,
      journalBackup,
      backupPutOffAt,
    ],
    (reader) => readReminder(reader, clock.now())
  );
  return data ?? null;
}
