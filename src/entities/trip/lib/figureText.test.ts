import * as fc from 'fast-check';

import { readDay } from '@/features/editing/lib/days';
import { deleteSelected } from '@/features/editing/lib/edits';
import { saveDraft } from '@/features/editing/lib/editWriter';
import { planJoin } from '@/features/editing/lib/joins';
import { selectWithin } from '@/features/editing/lib/lasso';
import { formatExactDuration } from '@/shared/format/measures';
import { loopAround } from '@tools/support/drafts';
import { fixAt, START_TS } from '@tools/support/fixes';
import { openJournal } from '@tools/support/testJournal';
import { adjust, make, spanAt } from '@tools/support/tripSpans';

import { describeFigures } from './figureText';
import { readTimeline } from './timelineStore';
import { describeTimeline } from './timelineText';
import { readTrip } from './tripStore';

const FORMATS = { units: 'metric', locale: 'en-GB' } as const;
const DAY_S = 86_400;

/** East at a steady speed, with a fix each 10 s. */
const go = (fromS, fromM, lengthS, speedMps = 2) =>
  Array.from({ length: lengthS / 10 + 1 }, (_, at) =>
    fixAt(fromS + at * 10, fromM + at * 10 * speedMps)
  );

async function cardOf({ db }, id) {
  const trip = await db.read((reader) => readTrip(reader, id));
  const timeline = await db.read((reader) => readTimeline(reader, id));
  const text = describeTimeline(trip, timeline, FORMATS);
  return {
    ...describeFigures(trip, timeline, FORMATS),
    zone: text?.zone,
    lines: text?.days.flatMap(({ heading, rows }) => [
      ...(heading ? [`${heading.date}: ${heading.totals}`] : []),
      ...rows().map(({ time, title, detail }) =>
        [time, title, detail].filter(Boolean).join(' | ')
      ),
    ]),
  };
}

async function cardAfter(fixes) {
  const journal = await openJournal();
  return cardOf(journal, await journal.recordTrip(fixes));
}

async function edit({ db, clock }, change, fromM, toM) {
  const { pieces } = await readDay(db, START_TS, clock);
  const loop = loopAround(fromM, toM);
  const after = change(pieces, await selectWithin(pieces, loop));
  await db.write((tx) => saveDraft(tx, pieces, after));
}

test('a trip with no stop and no pause has nothing more to say', async () => {
  expect(await cardAfter(go(0, 0, 600))).toMatchObject({
    speed: '8:20 /km',
    split: null,
    caveat: null,
    lines: undefined,
  });
});

test.each([
  ['with', go(1810, 3600, 3580, 0)],
  ['without', []],
])(
  'lunch %s a signal is a stop, and leaves the pace alone',
  async (_, lunch) => {
    expect(
      await cardAfter([...go(0, 0, 1800), ...lunch, ...go(5400, 3600, 1800)])
    ).toMatchObject({
      speed: expect.stringMatching(/^8:(1[5-9]|2[0-5]) \/km$/),
      split: { moving: '1 h', stopped: '1 h' },
      caveat: null,
    });
  }
);

test('moving and stopped time add up to the duration, as they are written', () => {
  const UNITS_S = { h: 3600, min: 60, s: 1 };
  const secondsIn = (text) =>
    [...text.matchAll(/(\d+) (\w+)/g)].reduce(
      (sum, [, count, unit]) => sum + count * UNITS_S[unit],
      0
    );
  const lengthsMs = (min) =>
    fc.oneof(fc.integer({ min, max: 400_000 }), fc.integer({ min, max: 4e7 }));
  fc.assert(
    fc.property(
      lengthsMs(60_000),
      lengthsMs(300_000),
      (movingMs, stoppedMs) => {
        const toTs = movingMs + stoppedMs;
        const parts = [
          { kind: 'leg', fromTs: 0, toTs: movingMs, distanceM: 100 },
          { kind: 'stop', fromTs: movingMs, toTs, distanceM: 0 },
        ];
        const { split } = describeFigures(
          { origin: 'imported' },
          { parts },
          FORMATS
        );
        expect(secondsIn(split.moving) + secondsIn(split.stopped)).toBe(
          secondsIn(formatExactDuration(toTs))
        );
      }
    )
  );
});

test('a drive and a walk get a speed, though their average is a runner’s', async () => {
  const { speed } = await cardAfter([
    ...go(0, 0, 300, 9),
    ...go(1200, 2700, 2700, 1),
  ]);
  expect(speed).toMatch(/^6\.\d km\/h$/);
});

test('the note tells lost GPS from an edit', async () => {
  const journal = await openJournal();
  const id = await journal.recordTrip([
    ...go(0, 0, 600),
    ...go(900, 1800, 300),
  ]);
  const lost = '600 m of the distance is a straight line across lost GPS.';
  expect((await cardOf(journal, id)).caveat).toBe(lost);
  await edit(journal, deleteSelected, 310, 690);
  const { caveat } = await cardOf(journal, id);
  expect(caveat).toContain(lost);
  expect(caveat).toMatch(
    /4\d\d m of the distance is a straight line where you edited/
  );
});

test('poor readings count only while they lie within the trip', async () => {
  const journal = await openJournal();
  const indoors = go(610, 1200, 3590, 0).map((fix) => ({
    ...fix,
    accuracyM: 65,
  }));
  const id = await journal.recordTrip([...go(0, 0, 600), ...indoors]);
  const caveatUntil = async (endS) => {
    await adjust(journal.db, id, spanAt(0, endS));
    return (await cardOf(journal, id)).caveat;
  };
  expect(await caveatUntil(600)).toBeNull();
  expect(await caveatUntil(1800)).toBe(
    '66% of GPS readings were too poor to use.'
  );
  expect(await caveatUntil(4200)).toBe(
    '85% of GPS readings were too poor to use.'
  );
});

test('a card made of always-on has its stop, and no complaint about the signal', async () => {
  const journal = await openJournal();
  await journal.at(START_TS).setEveryday('on');
  await journal.deliver([...go(0, 0, 1800), ...go(5400, 3600, 1800)]);
  await journal.recorder.setEveryday('off');
  const id = await make(journal.db, spanAt(0, 7200));
  expect(await cardOf(journal, id)).toMatchObject({
    split: { stopped: '1 h' },
    caveat: null,
  });
});

async function pausedTrip(resumeS) {
  const journal = await openJournal();
  const id = await journal.at(START_TS).start();
  await journal.deliver(go(0, 0, 600));
  await journal.recorder.pause();
  await journal.at(START_TS + resumeS * 1000).resume();
  await journal.deliver(go(resumeS, 3000, 300));
  return { journal, id };
}

test('a join across a pause does not change the pace', async () => {
  const { journal, id } = await pausedTrip(1200);
  await journal.recorder.finish();
  await edit(
    journal,
    (...selected) => planJoin(...selected).pieces,
    1190,
    3010
  );
  expect(await cardOf(journal, id)).toMatchObject({
    speed: '8:20 /km',
    caveat:
      '1.80 km of the distance is your join across a pause, and is not in the average.',
    lines: [
      '8:00 | 1.20 km | 10 min · 8:20 /km',
      '8:10 | Paused for 10 min | 1.80 km joined by you',
      '8:20 | 600 m | 5 min · 8:20 /km',
      '8:25 | End',
    ],
  });
});

test('several days are grouped with their totals, in the time zone of the start', async () => {
  const { journal, id } = await pausedTrip(DAY_S);
  journal.clock.offsetMin = 60;
  await journal.at(START_TS + 2 * DAY_S * 1000).finish();
  expect(await cardOf(journal, id)).toMatchObject({
    zone: 'Times in UTC',
    lines: [
      'Tue 9 Jun: 1.20 km · 10 min moving',
      '8:00 | 1.20 km | 10 min · 8:20 /km',
      '8:10 | Paused for 23 h 50 min',
      'Wed 10 Jun: 600 m · 5 min moving',
      expect.stringMatching(/^8:00 \| 600 m \| [45] min/),
      expect.stringMatching(/^8:0[45] \| Stopped for 23 h 55 min$/),
      '8:00 | End | Thu 11 Jun',
    ],
  });
});
