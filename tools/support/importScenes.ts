import { readFinishedTrips } from '@/entities/trip/lib/tripStore';
import { publishImports, readFiles } from '@/features/import/lib/importFiles';
import { startingChoices, type Choices } from '@/features/import/lib/preview';
import type { Database } from '@/shared/db/database';

import { START_TS, walkEast } from './fixes';
import { importFiles } from './importing';
import { storedAndRebuilt } from './rebuild';
import { fileOf, gpxOf } from './trackFiles';

type Content = string | Uint8Array;

export const NOW = START_TS + 1e9;
/** Several batches. */
export const LONG = gpxOf(walkEast(0, 3000));

export const select = (db: Database, sql: string) =>
  db.read((reader) => reader.all(sql));
export const tripsOf = (db: Database) =>
  db.read((reader) => readFinishedTrips(reader));
export const leftOver = (db: Database) =>
  select(
    db,
    'SELECT 1 FROM imports UNION SELECT 2 FROM import_batches UNION SELECT 3 FROM import_outings'
  );

export const add = (
  db: Database,
  content: Content,
  choices?: Partial<Choices>,
  ticks?: 'all'
) => importFiles(db, [fileOf(content)], NOW, choices, ticks);

/** As far as Import is tapped: stored, and not yet settled. */
export async function publish(db: Database, content: Content): Promise<number> {
  const preview = await readFiles(db, [fileOf(content)], NOW);
  await publishImports(db, preview, startingChoices(preview));
  return preview.files[0].importId;
}

export async function expectRebuildable(db: Database): Promise<void> {
  const { stored, rebuilt } = await storedAndRebuilt(db);
  expect(stored).toEqual(rebuilt);
}
