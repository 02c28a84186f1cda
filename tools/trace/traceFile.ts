import { readFileSync, statSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { basename, extname, join } from 'node:path';

import { addMissingTimelines } from '@/entities/footprint/lib/missingTimelines';
import { settleTrips } from '@/entities/footprint/lib/tripMoves';
import { discardStagedImports } from '@/features/import/lib/importStore';
import { settleImports, storeTracks } from '@/features/import/lib/importTracks';
import { readTracks, type TrackSet } from '@/features/import/lib/readTracks';
import { catchUpRegions } from '@/features/regions/lib/regionBacklog';
import type { Database } from '@/shared/db/database';
import { atlas } from '@tools/support/boundaryFiles';
import { withTemporaryFolder } from '@tools/support/temporaryFolder';
import { openJournal } from '@tools/support/testJournal';

import { copyDatabase } from './databaseCopy';
import { parseFixLog } from './fixLog';
import { playLog } from './playLog';
import { readTrace, type Trace } from './readTrace';

const FIX_LOG_EXTENSIONS = ['.csv', '.tsv', '.txt', '.log', ''];
const DATABASE_EXTENSIONS = ['.db', '.sqlite', '.sqlite3'];

export async function readTrackFile(path: string): Promise<TrackSet> {
  const handle = await open(path);
  return readTracks({
    name: basename(path),
    sizeBytes: statSync(path).size,
    read: async (offset, length) =>
      (await handle.read(Buffer.alloc(length), 0, length, offset)).buffer,
  }).finally(() => handle.close());
}

/** What the Import screen does, with its switch off. */
export async function importFile(
  db: Database,
  path: string,
  importedAt: number
): Promise<void> {
  await storeTracks(db, await readTrackFile(path), {
    importedAt,
    joinsGaps: false,
  });
  await settleImports(db);
}

/** What the app does behind its first screen. */
export async function finishLaunchWork(db: Database): Promise<void> {
  await db.write(discardStagedImports);
  await settleImports(db);
  await addMissingTimelines(db);
  await settleTrips(db);
  await catchUpRegions(db, atlas);
}

function kindOf(path: string): 'log' | 'database' | 'tracks' {
  const extension = extname(path).toLowerCase();
  if (FIX_LOG_EXTENSIONS.includes(extension)) return 'log';
  return DATABASE_EXTENSIONS.includes(extension) ? 'database' : 'tracks';
}

/** Runs a file through the app's own code into a database that lasts as long as `work` does. */
export async function withFileLoaded<T>(
  path: string,
  work: (db: Database) => Promise<T>,
  importedAt = Date.now()
): Promise<T> {
  const kind = kindOf(path);
  return withTemporaryFolder(async (folder) => {
    const copyPath = kind === 'database' ? join(folder, 'copy.db') : undefined;
    if (copyPath) await copyDatabase(path, copyPath);
    const journal = await openJournal(copyPath);
    try {
      if (kind === 'log')
        await playLog(journal, parseFixLog(readFileSync(path)));
      if (kind === 'tracks') await importFile(journal.db, path, importedAt);
      await finishLaunchWork(journal.db);
      return await work(journal.db);
    } finally {
      await journal.db.close();
    }
  });
}

export async function traceFile(
  path: string,
  importedAt?: number
): Promise<Trace> {
  const trace = await withFileLoaded(
    path,
    (db) => db.read(readTrace),
    importedAt
  );
  if (kindOf(path) !== 'log') return trace;
  if (trace.trips.length > 1)
    throw new Error('The log holds more than one trip');
  return { trip: trace.trips[0], ...trace };
}
