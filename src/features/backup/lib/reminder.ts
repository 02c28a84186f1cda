import { readSettings } from '@/entities/settings/lib/settings';
import type { SqlReader } from '@/shared/db/sql';
import { DAY_MS } from '@/shared/time/clock';

import { hasStrandedOriginals } from './originals';

const QUIET_MS = 14 * DAY_MS;

/** Why the user should back up now. */
export type Reminder =
  { about: 'trips'; count: number } | { about: 'originals' };

export async function readReminder(
  reader: SqlReader,
  nowTs: number
): Promise<Reminder | null> {
  const { journalBackup, lastBackupAt, lastBackupIsOwn, backupPutOffAt } =
    await readSettings(reader);
  // A time far ahead came from a wrong clock, and must not silence this for good.
  const isRecent = (ts: number | null) =>
    ts !== null && Math.abs(nowTs - ts) < QUIET_MS;
  if (isRecent(backupPutOffAt)) return null;
  if (await hasStrandedOriginals(reader)) return { about: 'originals' };

  // Another install's backup holds none of these trips, unless they were restored from it.
  const backedUpAt = journalBackup || lastBackupIsOwn ? lastBackupAt : null;
  if (isRecent(backedUpAt)) return null;
  // A trip that was imported or made since can have any date, so its id tells.
  const [{ count, firstAddedTs }] = await reader.all<{
    count: number;
    firstAddedTs: number | null;
  }>(
    `WITH given (backedUpAt, nowTs, lastTripId) AS (VALUES (?, ?, ?))
     SELECT count(*) AS count,
            min(iif(origin = 'imported', (SELECT min(importedAt) FROM imports), endTs)) AS firstAddedTs
     FROM trips, given
     WHERE state = 'finished' AND NOT isDemo AND (
       backedUpAt IS NULL
       OR coalesce(id > lastTripId, origin <> 'recorded')
       OR (endTs > backedUpAt AND endTs <= nowTs))`,
    [backedUpAt, nowTs, journalBackup?.lastTripId ?? null]
  );
  if (count === 0 || (backedUpAt === null && isRecent(firstAddedTs)))
    return null;
  return { about: 'trips', count };
}
