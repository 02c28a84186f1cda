import type { SqlReader } from '@/shared/db/sql';

import {
  addTimes,
  type CellTimes,
  type Clearing,
  type Visit,
} from './clearing';
import type { CellEdit } from './fogCells';
import { hasSlot } from './mask';
import { readVisitsFrom, type TimeEnd } from './visits';

/** Clears a visit's points again, in memory. */
export type Retrace = (visit: Visit) => Promise<Clearing>;

interface Doubt {
  slot: number;
  times: CellTimes;
}

const FIRST_PAGE_SIZE = 8;
const LARGEST_PAGE_SIZE = 1024;

/** Walks a tile's visits inward from one end of time, until none can better any cell's time. */
async function settle(
  reader: SqlReader,
  retrace: Retrace,
  end: TimeEnd,
  edits: readonly CellEdit[]
): Promise<void> {
  if (edits.length === 0) return;
  const { tileKey } = edits[0];
  // Whatever else covers a cell did so between its old first and last times.
  const period = {
    firstTs: Math.min(...edits.map(({ before }) => before!.firstTs)),
    lastTs: Math.max(...edits.map(({ before }) => before!.lastTs)),
  };
  let doubts: Doubt[] = edits.map(({ slot, after }) => ({
    slot,
    times: after!,
  }));
  const couldBetter = (visit: Visit, { times }: Doubt): boolean =>
    end === 'firstTs'
      ? visit.firstTs <= times.firstTs
      : visit.lastTs > times.lastTs;

  const page = { offset: 0, limit: FIRST_PAGE_SIZE };
  while (doubts.length > 0) {
    const visits = await readVisitsFrom(reader, end, tileKey, period, page);
    for (const visit of visits) {
      doubts = doubts.filter((doubt) => couldBetter(visit, doubt));
      if (!doubts.some(({ slot }) => hasSlot(visit.mask, slot))) continue;
      const cells = (await retrace(visit)).tiles.get(tileKey);
      for (const { slot, times } of doubts) {
        const cell = cells?.get(slot);
        if (cell) addTimes(times, cell.firstTs, cell.lastTs, cell.firstTripId);
      }
    }
    if (visits.length < page.limit) return;
    page.offset += page.limit;
    page.limit = Math.min(LARGEST_PAGE_SIZE, page.limit * 4);
  }
}

/** Works out what is left of one tile's cells, now that visits of the `lost` period are gone. */
export async function retimeCells(
  reader: SqlReader,
  retrace: Retrace,
  edits: readonly CellEdit[],
  lost: { firstTs: number; lastTs: number }
): Promise<void> {
  const inDoubt = (end: TimeEnd): CellEdit[] =>
    edits.filter(
      ({ before }) =>
        before && before[end] >= lost.firstTs && before[end] <= lost.lastTs
    );
  const firsts = inDoubt('firstTs');
  const lasts = inDoubt('lastTs');
  for (const { after } of firsts) after!.firstTs = Infinity;
  for (const { after } of lasts) after!.lastTs = -Infinity;

  await settle(reader, retrace, 'firstTs', firsts);
  for (const edit of firsts) {
    if (edit.after!.firstTs === Infinity) edit.after = null;
  }
  await settle(
    reader,
    retrace,
    'lastTs',
    lasts.filter(({ after }) => after)
  );
}
