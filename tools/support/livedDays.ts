import * as fc from 'fast-check';

import { settleTrips } from '@/entities/footprint/lib/moving/tripMoves';

import { fixAt, unrulyFixes } from './fixes';
import { importFiles } from './importing';
import { openJournal } from './testJournal';
import { fileOf, gpxOf } from './trackFiles';

const TAPS = ['start', 'pause', 'resume', 'finish'] as const;

/** Laps over the line between Kansas and Missouri, long enough to fill several blocks of ids. */
const laps = fc.integer({ min: 50, max: 700 }).map((count) =>
  Array.from({ length: count }, (_, at) =>
    fixAt(at * 8, 500 * Math.sin(at / 12), 300 * Math.cos(at / 17), {
      lat: 39.05,
      lon: -94.607,
    })
  )
);
/** Shares of a whole, in order. */
export const shares = (count: number) =>
  fc
    .array(fc.nat(100), { minLength: count, maxLength: count })
    .map((all) => all.map((share) => share / 100).sort((a, b) => a - b));
export const days = fc.record({
  fixes: fc.oneof(unrulyFixes, laps),
  taps: shares(4),
  isOn: fc.boolean(),
  resumes: fc.boolean(),
});

/** A trip with a pause, perhaps amid always-on, and an import of the very same way and times. */
export async function play({
  fixes,
  taps,
  isOn,
  resumes,
}: typeof days extends fc.Arbitrary<infer Day> ? Day : never) {
  const journal = await openJournal();
  const [firstTs, lastTs] = [fixes[0].ts, fixes.at(-1)!.ts];
  const tsAt = (share: number) =>
    Math.round(firstTs + share * (lastTs - firstTs));
  await journal.at(firstTs).setEveryday(isOn ? 'on' : 'off');
  let [left, tripId] = [fixes, 0];
  for (const [at, tap] of TAPS.entries()) {
    const tapTs = tsAt(taps[at]);
    await journal.deliver(left.filter(({ ts }) => ts < tapTs));
    left = left.filter(({ ts }) => ts >= tapTs);
    if (tap !== 'resume' || resumes)
      tripId = (await journal.at(tapTs)[tap]()) || tripId;
  }
  await journal.deliver(left);
  await journal.at(lastTs + 1).setEveryday('off');
  await importFiles(
    journal.db,
    [fileOf(gpxOf(fixes.slice(0, 40)))],
    0,
    { addsTrips: false },
    'all'
  );
  await settleTrips(journal.db);
  const spanOfShares = ([from, to]: number[]) => ({
    fromTs: tsAt(from),
    toTs: tsAt(to),
  });
  return { journal, db: journal.db, tripId, spanOfShares };
}
