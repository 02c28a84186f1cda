import { readFileSync } from 'node:fs';
import { extname, join } from 'node:path';

import { addMissingTimelines } from '@/entities/footprint/lib/summaries/missingTimelines';
import { settleTrips } from '@/entities/footprint/lib/moving/tripMoves';
import type { Problem } from '@/features/import/lib/preview';
import { settleImports } from '@/features/import/lib/settleImports';
import { discardStagedImports } from '@/features/import/lib/storing/importStore';
import { catchUpRegions } from '@/features/regions/lib/regionBacklog';
import type { Database } from '@/shared/db/database';
import { atlas } from '@tools/support/boundaryFiles';
import { withTemporaryFolder } from '@tools/support/temporaryFolder';
import { openJournal } from '@tools/support/testJournal';

import { copyDatabase } from './databaseCopy';
import { parseFixLog } from './fixLog';
import { importFile } from './importFile';
import { playLog } from './playLog';
import { readTrace, type Trace } from './readTrace';

const FIX_LOG_EXTENSIONS = ['.csv', '.tsv', '.txt', '.log', ''];
const DATABASE_EXTENSIONS = ['.db', '.sqlite', '.sqlite3'];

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
  work: (db: Database, problems: Problem[]) => Promise<T>,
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
      const problems =
        kind === 'tracks' ? await importFile(journal.db, path, importedAt) : [];
      await finishLaunchWork(journal.db);
      return await work(journal.db, problems);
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
    async (db, problems) => ({
      ...(await db.read(readTrace)),
      ...(problems.length > 0 && { problems }),
    }),
    importedAt
  );
  if (kindOf(path) !== 'log') return trace;
  if (trace.trips.length > 1)
    throw new Error('The log holds more than one trip');
  return { trip: trace.trips[0], ...trace };
}
