import { z } from 'zod';

import type { Transaction } from '@/shared/db/database';
import type { SqlReader } from '@/shared/db/sql';

export const SETTINGS_TOPIC = 'settings';

const journalBackupSchema = z.object({
  name: z.string(),
  madeBy: z.enum(['user', 'saver']),
  lastTripId: z.number(),
  /** Media files that it lacks, or names in vain. */
  missingCount: z.number(),
  /** False once an original has been uploaded since. */
  namesAllUploads: z.boolean(),
});

export type JournalBackup = z.infer<typeof journalBackupSchema>;

const settingsSchema = z.object({
  /** Null until chosen, which means by the phone's locale. */
  units: z.enum(['metric', 'imperial']).nullable().catch(null),
  suggestionsOn: z.boolean().catch(false),
  storageSaverOn: z.boolean().catch(false),
  backupProvider: z.string().nullable().catch(null),
  /** Of the newest backup on the drive, whichever install made it. */
  lastBackupAt: z.number().nullable().catch(null),
  lastBackupIsOwn: z.boolean().catch(true),
  /** The backup on this drive that this journal was last saved to, or restored from. */
  journalBackup: journalBackupSchema.nullable().catch(null),
  /** The last one that this install made. No listing changes it, since a search can miss a new backup. */
  confirmedBackupName: z.string().nullable().catch(null),
  /** When the reminder to back up was last put off. */
  backupPutOffAt: z.number().nullable().catch(null),
  /** Names the passphrase's key among the secrets. It is the key's salt, which is public. */
  backupKeyId: z.string().nullable().catch(null),
  /** Marks this install's backups. It is not a secret, because iOS keeps those through a reinstall. */
  backupInstallId: z.string().nullable().catch(null),
  /** Decides where the holes of "Hide start and end" lie. */
  hidingSecret: z.string().nullable().catch(null),
  /** The permission states at the end of onboarding; null before it. */
  onboarding: z
    .object({ grant: z.string(), always: z.boolean() })
    .nullable()
    .catch(null),
});

export type Settings = z.infer<typeof settingsSchema>;

export async function readSettings(reader: SqlReader): Promise<Settings> {
  const rows = await reader.all<{ name: string; value: string }>(
    'SELECT name, value FROM settings'
  );
  return settingsSchema.parse(
    Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value)]))
  );
}

export async function changeSettings(
  tx: Transaction,
  change: Partial<Settings>
): Promise<void> {
  for (const [name, value] of Object.entries(change)) {
    await tx.run('INSERT OR REPLACE INTO settings VALUES (?, ?)', [
      name,
      JSON.stringify(value),
    ]);
  }
  tx.changed(SETTINGS_TOPIC);
}
