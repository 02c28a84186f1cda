import type { Fix } from '@/shared/location/locationSource';
import type { Journal } from '@tools/support/testJournal';

import type { LogEvent, LogRow } from './fixLog';

const MAX_BATCH_FIXES = 500;

const isEvent = (row: LogRow): row is LogEvent => 'event' in row;

/** Delivers the rows in their order. Taps that the log lacks are added at its ends. */
export async function playLog(journal: Journal, log: LogRow[]): Promise<void> {
  const has = (name: LogEvent['event']) =>
    log.some((row) => isEvent(row) && row.event === name);
  const rows: LogRow[] = has('start')
    ? log
    : [{ ts: log[0].ts, event: 'start' }, ...log];
  let fixes: Fix[] = [];
  for (const row of rows) {
    if (!isEvent(row)) {
      fixes.push(row);
      continue;
    }
    await deliverInOrder(journal, fixes, row.ts);
    fixes = [];
    if (row.event === 'restart') journal.restart();
    else await journal.at(row.ts)[row.event]();
  }
  await deliverInOrder(journal, fixes, Infinity);
  await journal.recorder.finish();
}

/** A log has no arrival times: a fix arrives at its own time, unless that is after the next tap. */
async function deliverInOrder(
  journal: Journal,
  fixes: Fix[],
  nextTapTs: number
): Promise<void> {
  const latestArrivalTs = nextTapTs >= journal.clock.ts ? nextTapTs : Infinity;
  let batch: Fix[] = [];
  for (const logged of fixes) {
    const previousTs = batch.at(-1)?.ts ?? -Infinity;
    const fix =
      logged.ts > latestArrivalTs
        ? { ...logged, ts: Math.max(previousTs, journal.clock.ts) }
        : logged;
    // The recorder sorts a batch, so one that steps back in time starts the next.
    if (fix.ts < previousTs || batch.length === MAX_BATCH_FIXES) {
      await journal.deliver(batch);
      batch = [];
    }
    batch.push(fix);
  }
  if (batch.length > 0) await journal.deliver(batch);
}
