import { appendPoints } from '@/entities/footprint/lib/writing/pointWriter';
import { DAY_MS, HOUR_MS } from '@/shared/time/clock';
import { HOME, START_TS } from '@tools/support/fixes';
import { openJournal } from '@tools/support/testJournal';

import { ALL_TIME, periodAt, readDay, readTimesWithin } from './days';

/** A segment for each list of times. */
async function journalOf(...lines: number[][]) {
  const journal = await openJournal();
  journal.clock.ts = START_TS;
  const segment = {
    source: 'import',
    tripId: null,
    importId: null,
    stretchId: null,
    edited: 0,
  } as const;
  const additions = lines.map((times) => ({
    segment,
    points: times.map((ts) => ({
      ...HOME,
      ts,
      accuracyM: null,
      speedMps: null,
      accepted: 1 as const,
    })),
  }));
  await journal.db.write((tx) => appendPoints(tx, additions));
  return journal;
}

test('with no footprints there is no day', async () => {
  const { db, clock } = await openJournal();
  expect(await readDay(db, null, clock)).toBeNull();
});

test('opens on the latest day so far, and reaches those before 1970 and ahead', async () => {
  const [early, ahead] = [Date.UTC(1901, 11, 13, 20), Date.UTC(2099, 0)];
  const { db, clock } = await journalOf([early], [START_TS], [ahead]);
  expect(await readDay(db, null, clock)).toMatchObject({
    earlierTs: early,
    laterTs: ahead,
  });
  expect((await readDay(db, early, clock))!.pieces).toHaveLength(1);
  expect(
    await db.read((reader) => readTimesWithin(reader, ALL_TIME, 'year', clock))
  ).toEqual([ahead, START_TS, early]);
});

test('a segment of several days shows on each that it has a point in', async () => {
  const times = [0, 2, 4].map((days) => START_TS + days * DAY_MS);
  const { db, clock } = await journalOf(times);
  const month = periodAt(START_TS, 'month', clock);
  expect(
    await db.read((reader) => readTimesWithin(reader, month, 'day', clock))
  ).toEqual([...times].reverse());
  expect((await readDay(db, times[1], clock))!.pieces).toHaveLength(1);
  expect((await readDay(db, times[1] + DAY_MS, clock))!.pieces).toEqual([]);
});

test('reads every point of a day that fills many pages', async () => {
  const lines = [Array(9000).fill(START_TS), ...Array(600).fill([START_TS])];
  const { db, clock } = await journalOf(...lines);
  const { pieces } = (await readDay(db, null, clock))!;
  expect(pieces.map(({ points }) => points.length)).toEqual(
    lines.map(({ length }) => length)
  );
});

test('a day follows the phone’s zone through a change of clocks', () => {
  const changeTs = Date.UTC(2026, 9, 25, 1);
  const berlin = {
    now: () => 0,
    utcOffsetMin: (ts) => (ts < changeTs ? 120 : 60),
  };
  const { fromTs, toTs } = periodAt(changeTs, 'day', berlin);
  expect([fromTs, toTs - fromTs]).toEqual([
    Date.UTC(2026, 9, 24, 22),
    25 * HOUR_MS,
  ]);
});
