import type { Database } from './database';

export class NewerDatabaseError extends Error {
  constructor() {
    super('This data was saved by a newer version of the app.');
  }
}

/** Brings the file up to date. Its version is the number of migrations that it has had. */
export async function migrate(
  db: Database,
  migrations: readonly string[]
): Promise<void> {
  const [{ user_version: version }] = await db.read((reader) =>
    reader.all<{ user_version: number }>('PRAGMA user_version')
  );
  if (version > migrations.length) throw new NewerDatabaseError();

  await db.maintain((writer) =>
    writer.exec(`
      PRAGMA busy_timeout = 5000;
      PRAGMA cache_size = -16000;
      PRAGMA journal_mode = WAL;
      PRAGMA synchronous = FULL;
      PRAGMA foreign_keys = ON;
      PRAGMA secure_delete = FAST;`)
  );
  if (version === migrations.length) return;
  await db.write(async (tx) => {
    for (const migration of migrations.slice(version)) await tx.exec(migration);
    await tx.exec(`PRAGMA user_version = ${migrations.length}`);
  });
}
