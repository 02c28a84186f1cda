import { createDatabase, type Database } from '@/shared/db/database';
import { migrate } from '@/shared/db/migrate';
import type { Connection } from '@/shared/db/sql';

import { journal } from './migrations/001-journal';
import { fog } from './migrations/002-fog';
import { regions } from './migrations/003-regions';
import { imports } from './migrations/004-imports';
import { media } from './migrations/005-media';
import { tripPlaces } from './migrations/006-trip-places';
import { droppedSegments } from './migrations/007-dropped-segments';
import { timelines } from './migrations/008-timelines';
import { recorderState } from './migrations/009-recorder-state';
import { tripSpans } from './migrations/010-trip-spans';
import { summaryDrafts } from './migrations/011-summary-drafts';
import { importCards } from './migrations/012-import-cards';

/** Append only: a released migration never changes. */
export const MIGRATIONS = [
  journal,
  fog,
  regions,
  imports,
  media,
  tripPlaces,
  droppedSegments,
  timelines,
  recorderState,
  tripSpans,
  summaryDrafts,
  importCards,
];

export async function openStorage(connection: Connection): Promise<Database> {
  const db = createDatabase(connection);
  try {
    await migrate(db, MIGRATIONS);
  } catch (error) {
    await db.close();
    throw error;
  }
  return db;
}
