import { FOG_TOPIC } from '@/entities/fog/lib/storing/summary';
import { EVERYTHING_TOPIC, type Database } from '@/shared/db/database';

/** These hold no places, and the app needs their rows. */
const KEPT_TABLES = ['settings', 'everyday_state', 'recorder_clock'];

/** Empties every table, and leaves nothing of them in the file or its log. */
export async function eraseAllData(
  db: Database,
  eraseFiles: () => Promise<void>
): Promise<void> {
  await db.write(async (tx) => {
    const tables = await tx.all<{ name: string }>(
      `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'`
    );
    await tx.exec('PRAGMA defer_foreign_keys = ON');
    // Newest tables first: they are the ones that refer to others.
    for (const { name } of tables.reverse())
      if (!KEPT_TABLES.includes(name)) await tx.exec(`DELETE FROM "${name}"`);
    await tx.exec(`
      DELETE FROM settings WHERE name NOT IN ('units', 'onboarding');
      UPDATE everyday_state SET mode = 'off', pausedUntil = NULL`);
    tx.changed(EVERYTHING_TOPIC);
    tx.changed(FOG_TOPIC);
  });
  // Files go before VACUUM, which needs room that a full phone may not have.
  await db.maintain((writer) => writer.exec('PRAGMA wal_checkpoint(TRUNCATE)'));
  await eraseFiles();
  await db.maintain((writer) =>
    writer.exec('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)')
  );
}
