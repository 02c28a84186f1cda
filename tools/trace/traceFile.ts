import { readFileSync, statSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { basename, extname } from 'node:path';

import { settleImports, storeTracks } from '@/features/import/lib/importTracks';
import { readTracks, type TrackSet } from '@/features/import/lib/readTracks';
import type { Database } from '@/shared/db/database';
import { openJournal } from '@tools/support/testJournal';

import { parseFixLog } from './fixLog';
import { playLog } from './playLog';
import { readTrace, type Trace } from './readTrace';

const FIX_LOG_EXTENSIONS = ['.csv', '.tsv', '.txt', '.log', ''];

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

/** Runs a file through the app's own code into a fresh database, and reads the result back. */
export async function traceFile(
  path: string,
  importedAt = Date.now()
): Promise<Trace> {
  const journal = await openJournal();
  try {
    if (FIX_LOG_EXTENSIONS.includes(extname(path).toLowerCase()))
      await playLog(journal, parseFixLog(readFileSync(path)));
    else await importFile(journal.db, path, importedAt);
    return await journal.db.read(readTrace);
  } finally {
    await journal.db.close();
  }
}
