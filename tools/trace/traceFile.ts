import { readFileSync } from 'node:fs';

import { openJournal } from '@tools/support/testJournal';

import { parseFixLog } from './fixLog';
import { playLog } from './playLog';
import { readTrace, type Trace } from './readTrace';

/** Runs a file through the app's own code into a fresh database, and reads the result back. */
export async function traceFile(path: string): Promise<Trace> {
  const bytes = readFileSync(path);
  const journal = await openJournal();
  try {
    await playLog(journal, parseFixLog(bytes));
    return await journal.db.read(readTrace);
  } finally {
    await journal.db.close();
  }
}
