import type { SqlReader } from '@/shared/db/sql';

import {
  addTimes,
  type CellTimes,
  type Clearing,
  NO_TRIP,
  type Stamp,
} from './clearing';
import type { CellChange } from './fogCells';
import { emptyMask, flipSlot, hasSlot, masksMeet } from '../mask';
import { readStampsFrom, type TimeEnd } from './stamps';

/** Clears a stamp's points again, in memory. */
export type Retrace = (stamp: Stamp) => Promise<Clearing>;

interface Doubt {
  slot: number;
  before: CellTimes;
  times: CellTimes;
}

const FIRST_PAGE_SIZE = 8;
const LARGEST_PAGE_SIZE = 1024;

/** Walks a tile's stamps inward from one end of time, until none can better any cell's time. */
async function settle(
  reader: SqlReader,
  retrace: Retrace,
  end: TimeEnd,
  changes: readonly CellChange[]
): Promise<void> {
  if (changes.length === 0) return;
  const { tileKey } = changes[0];
  // Whatever else covers a cell did so between its old first and last times.
  const period = {
    firstTs: Math.min(...changes.map(({ before }) => before!.firstTs)),
    lastTs: Math.max(...changes.map(({ before }) => before!.lastTs)),
  };
  let doubts: Doubt[] = changes.map(({ slot, before, after }) => ({
    slot,
    before: before!,
    times: after!,
  }));
  const doubted = emptyMask();
  for (const { slot } of doubts) flipSlot(doubted, slot);

  // Of equal first times the lowest trip id wins, so nothing betters one of no trip.
  const couldBetter = (
    stamp: Stamp,
    { before, times }: Doubt,
    tripId: number
  ): boolean =>
    end === 'firstTs'
      ? stamp.firstTs <= before.lastTs &&
        (stamp.firstTs < times.firstTs ||
          (stamp.firstTs === times.firstTs && tripId < times.firstTripId))
      : stamp.lastTs > times.lastTs;
  /** Drops the doubts that neither this stamp nor any further in can change. */
  function passOver(stamp: Stamp): void {
    doubts = doubts.filter((doubt) => {
      const isOpen = couldBetter(stamp, doubt, NO_TRIP);
      if (!isOpen) flipSlot(doubted, doubt.slot);
      return isOpen;
    });
  }

  const page = { offset: 0, limit: FIRST_PAGE_SIZE };
  while (doubts.length > 0) {
    const stamps = await readStampsFrom(reader, end, tileKey, period, page);
    for (const stamp of stamps) {
      if (!masksMeet(stamp.mask, doubted)) continue;
      passOver(stamp);
      const matters = doubts.some(
        (doubt) =>
          hasSlot(stamp.mask, doubt.slot) &&
          couldBetter(stamp, doubt, stamp.tripId)
      );
      if (!matters) continue;
      const cells = (await retrace(stamp)).tiles.get(tileKey);
      for (const { slot, times } of doubts) {
        const cell = cells?.get(slot);
        if (cell) addTimes(times, cell.firstTs, cell.lastTs, cell.firstTripId);
      }
    }
    if (stamps.length < page.limit) return;
    passOver(stamps[stamps.length - 1]);
    page.offset += page.limit;
    page.limit = Math.min(LARGEST_PAGE_SIZE, page.limit * 4);
  }
}

/** Works out what is left of one tile's cells, now that stamps of the `lost` period are gone. */
export async function retimeCells(
  reader: SqlReader,
  retrace: Retrace,
  changes: readonly CellChange[],
  lost: { firstTs: number; lastTs: number }
): Promise<void> {
  const inDoubt = (end: TimeEnd): CellChange[] =>
    changes.filter(
      ({ before }) =>
        before && before[end] >= lost.firstTs && before[end] <= lost.lastTs
    );
  const firsts = inDoubt('firstTs');
  const lasts = inDoubt('lastTs');
  for (const { after } of firsts) after!.firstTs = Infinity;
  for (const { after } of lasts) after!.lastTs = -Infinity;

  await settle(reader, retrace, 'firstTs', firsts);
  for (const change of firsts) {
    if (change.after!.firstTs === Infinity) change.after = null;
  }
  await settle(
    reader,
    retrace,
    'lastTs',
    lasts.filter(({ after }) => after)
  );
  for (const change of lasts) {
    if (change.after?.lastTs === -Infinity) change.after = null;
  }
}
