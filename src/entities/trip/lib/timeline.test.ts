import * as fc from 'fast-check';

import { addMissingTimelines } from '@/entities/footprint/lib/summaries/missingTimelines';
import { MINUTE_MS } from '@/shared/time/clock';
import { seededRandom } from '@tools/bench/history/routes';
import { fixAt, START_TS, unrulyFixes } from '@tools/support/fixes';
import { openJournal } from '@tools/support/testJournal';

import {
  extendTimeline,
  finishTimeline,
  movingMs,
  startTimeline,
  stopsOf,
  totalOf,
} from './timeline';
import { readTimeline } from './timelineStore';
import { durationMs } from './trip';
import { readPauses, readTrip } from './tripStore';

/** Each step is [minutes, metres east], with a point every `everyS` unless it is 'unseen'. */
function stopsIn(
  steps,
  { everyS = 10, noiseM = 0, bend = (m) => [m, 0] } = {}
) {
  const random = seededRandom(5);
  const noise = () => (random() * 2 - 1) * noiseM;
  const points = [];
  let [startS, startM] = [0, 0];
  for (const [minutes, lengthM, unseen] of steps) {
    for (let s = 0; s <= minutes * 60 && !unseen; s += everyS) {
      const [eastM, northM] = bend(startM + (lengthM * s) / (minutes * 60));
      points.push(fixAt(startS + s, eastM + noise(), northM + noise()));
    }
    startS += minutes * 60;
    startM += lengthM;
  }
  const draft = startTimeline(START_TS);
  extendTimeline(draft, points, []);
  return stopsOf(finishTimeline(draft, START_TS + startS * 1000, [])).map(
    ({ fromTs, toTs }) =>
      [fromTs, toTs].map((ts) => Math.round((ts - START_TS) / MINUTE_MS))
  );
}

const WALK = [10, 840];
const RIDE = [10, 12_000];

test.each([
  ['a stand', [WALK, [20, 0], WALK], [[10, 30]]],
  ['a wait of four minutes', [WALK, [4, 0], WALK], []],
  ['a wait of six minutes between rides', [RIDE, [6, 0], RIDE], [[10, 16]]],
  [
    'indoors, and out by another door',
    [WALK, [60, 160, 'unseen'], WALK],
    [[10, 69]],
  ],
  ['a change of table', [WALK, [20, 0], [1, 60], [20, 0], WALK], [[10, 51]]],
  [
    'two shops a street apart',
    [WALK, [20, 0], [4, 330], [20, 0], WALK],
    [
      [10, 30],
      [34, 54],
    ],
  ],
  [
    'indoors, with one far fix',
    [WALK, [60, 180, 'unseen'], [0.01, 0], [60, -180, 'unseen'], WALK],
    [[10, 129]],
  ],
  ['a tunnel', [RIDE, [10, 9000, 'unseen'], RIDE], []],
  ['a crawl', [WALK, [40, 720], WALK], []],
  [
    'a start and an end indoors',
    [[15, 0, 'unseen'], WALK, [30, 0, 'unseen']],
    [
      [0, 15],
      [25, 55],
    ],
  ],
  [
    'a start and an end in a tunnel',
    [[15, 9000, 'unseen'], RIDE, [30, 9000, 'unseen']],
    [],
  ],
])('%s', (_, steps, stops) => {
  expect(stopsIn(steps)).toEqual(stops);
  expect(stopsIn(steps, { everyS: 30 })).toEqual(stops);
});

test('a dense track that jitters about a table is one stop', () => {
  expect(stopsIn([WALK, [45, 0], WALK], { everyS: 1, noiseM: 15 })).toEqual([
    [10, 55],
  ]);
});

test('laps between two long rests at the track are a leg', () => {
  const bend = (m) => [50 * Math.cos(m / 50), 50 * Math.sin(m / 50)];
  expect(
    stopsIn(
      [
        [120, 0],
        [10, 1800],
        [120, 0],
      ],
      { bend }
    )
  ).toEqual([
    [0, 120],
    [130, 250],
  ]);
});

const taps = fc.array(
  fc.constantFrom(null, null, null, null, 'wait', 'pause', 'resume'),
  { minLength: 50, maxLength: 50 }
);

test('legs and stops add up to the card, and an older trip gets the same ones', async () => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(unrulyFixes, taps, async (fixes, tapAfter) => {
      const journal = await openJournal();
      const { db, clock } = journal;
      const id = await journal.at(START_TS).start();
      let waitedMs = 0;
      for (const [at, fix] of fixes.entries()) {
        await journal.deliver([{ ...fix, ts: fix.ts + waitedMs }]);
        if (tapAfter[at] === 'wait') waitedMs += 20 * MINUTE_MS;
        else if (tapAfter[at]) await journal.recorder[tapAfter[at]]();
      }
      await journal.at(clock.ts + (waitedMs % (7 * MINUTE_MS))).finish();
      const read = (reader) => db.read((handle) => reader(handle, id));
      const [trip, timeline] = [await read(readTrip), await read(readTimeline)];

      let [ts, distanceM] = [trip.startTs, 0];
      for (const part of timeline.parts) {
        seen.add(part.kind);
        expect(part.fromTs).toBe(ts);
        expect(part.toTs - ts).toBeGreaterThanOrEqual(
          part.kind === 'stop' ? 5 * MINUTE_MS : 0
        );
        expect(part.distanceM).toBeGreaterThanOrEqual(0);
        ts = part.toTs;
        distanceM += part.distanceM;
      }
      expect([ts, distanceM]).toEqual([trip.endTs, trip.distanceM]);
      expect(
        movingMs(timeline) + totalOf(timeline.parts, 'stop').durationMs
      ).toBe(durationMs(trip));
      expect(
        timeline.parts.filter(({ kind }) => kind === 'pause')
      ).toMatchObject(await read(readPauses));

      await db.write((tx) => tx.run('DELETE FROM trip_timelines'));
      await addMissingTimelines(db);
      expect([await read(readTrip), await read(readTimeline)]).toEqual([
        trip,
        timeline,
      ]);
      await db.close();
    }),
    { numRuns: 60 }
  );
  expect(seen).toEqual(new Set(['leg', 'stop', 'pause']));
});
