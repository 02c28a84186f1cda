import * as fc from 'fast-check';

import { offsetBy } from '@/shared/geo/sphere';
import { HOME, START_TS } from '@tools/support/fixes';

import { NO_TIME } from '../reading/values';
import { needsJoining } from './gaps';
import { drawOutlines } from './outline';
import { surveyTrack } from './surveyTrack';
import { dateTrack } from './trackTimes';

const IMPORTED_AT = START_TS + 1e9;
const _ = NO_TIME;
const pace = async () => {};

/** Each line is a list of seconds. Points are a step apart, heading east. */
async function shape(lines: number[][], stepM = 10, period = null) {
  let count = 0;
  const points = Float64Array.from(
    lines.flatMap((line) =>
      line.flatMap((seconds, at) => {
        const { lat, lon } = offsetBy(HOME, stepM * count++, 0);
        return [lat, lon, START_TS + seconds * 1000, at === 0 ? 1 : 0];
      })
    )
  );
  const { timing, isOwn } = await dateTrack(points, period, IMPORTED_AT, pace);
  const seconds = [...points]
    .filter((value, at) => at % 4 === 2)
    .map((ts) => (ts - START_TS) / 1000);
  return { timing, seconds, ...(await surveyTrack(points, isOwn, pace)) };
}

const IN_1970 = -START_TS / 1000 + 5;
const [IN_1980, IN_2099] = [1980, 2099].map(
  (year) => (Date.UTC(year, 0, 6) - START_TS) / 1000
);
const steps = (count, seconds) =>
  Array.from({ length: count }, (none, at) => at * seconds);

test.each([
  ['a missing time', [[0, _, _, 30]], [0, 10, 20, 30]],
  ['missing ends', [[_, 10, 20, _]], [10, 10, 20, 20]],
  ['a placeholder', [[0, IN_1970, 20]], [0, 10, 20]],
  ['a stray time', [[0, 10, 9e6, 30]], [0, 10, 20, 30]],
  ['a stray first time', [[9e6, 10, 20]], [10, 10, 20]],
  ['a stray second time', [[0, -9000, 20, 30]], [0, 10, 20, 30]],
  ['a first time in 1980', [[IN_1980, 10, 20, 30]], [10, 10, 20, 30]],
  ['a last time in 2099', [[0, 10, 20, IN_2099]], [0, 10, 20, 20]],
  [
    'a run from an unset clock',
    [
      steps(8, 10)
        .with(6, IN_1980)
        .with(7, IN_1980 + 1),
    ],
    [0, 10, 20, 30, 40, 50, 50, 50],
  ],
  [
    'a run that is hours early',
    [steps(30, 10).with(9, -9000).with(10, -8990)],
    steps(30, 10),
  ],
  [
    'a run that is hours late',
    [steps(30, 10).with(9, 9000).with(10, 9010)],
    steps(30, 10),
  ],
  [
    'a time at a pause',
    [
      [0, 10, _],
      [_, 900, 910],
    ],
    [0, 10, 10, 900, 900, 910],
  ],
  [
    'a line with none',
    [
      [0, 10],
      [_, _],
    ],
    [0, 10, 10, 10],
  ],
])(
  '%s comes from its neighbours, and splits nothing',
  async (name, lines, seconds) => {
    const track = await shape(lines);
    expect(track).toMatchObject({ timing: 'timed', seconds, gapCount: 0 });
    expect(track.lines).toHaveLength(lines.length);
  }
);

test('only a track with no real time takes the import’s', async () => {
  expect(await shape([[_, IN_1970]])).toMatchObject({
    timing: 'none',
    seconds: [1e6, 1e6],
  });
});

test('a period is spread along the line, and its length is no gap', async () => {
  const period = { fromTs: START_TS, toTs: START_TS + 600_000 };
  expect(await shape([[_, _, _]], 10, period)).toMatchObject({
    timing: 'timed',
    seconds: [0, 300, 600],
    gapCount: 0,
  });
});

test('a reversed track keeps its times and is no outing, and two joined outings are two lines', async () => {
  expect(await shape([[40, 30, 20, 10]])).toMatchObject({
    timing: 'dated',
    seconds: [40, 30, 20, 10],
  });
  const { timing, lines } = await shape([[9000, 9010, 9020, 0, 10, 20]]);
  expect([timing, lines.length]).toEqual(['timed', 2]);
});

test('outings that are years apart keep their own dates', async () => {
  const times = [...steps(40, 10), ...steps(200, 10).map((at) => at + 1e8)];
  expect((await shape([times])).seconds).toEqual(times);
});

test('a long track that is joined to an earlier one loses no time', async () => {
  const times = [...steps(100, 10).map((at) => at + 9000), ...steps(100, 10)];
  const { seconds, lines } = await shape([times]);
  expect([seconds, lines.length]).toEqual([times, 2]);
});

test('whatever the times, each point gets one, and those of a timed track never go back within a line', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.array(fc.oneof(fc.nat(400), fc.constantFrom(_, IN_1970)), {
          minLength: 1,
        }),
        { minLength: 1, maxLength: 3 }
      ),
      async (lines) => {
        const { timing, seconds, batches } = await shape(lines);
        expect(seconds.every((second) => second >= 0 && second <= 1e6)).toBe(
          true
        );
        const links = batches.flatMap(({ points }) =>
          [...points].filter((value, at) => at % 4 === 3)
        );
        if (timing === 'timed')
          expect(
            seconds.filter(
              (second, at) => links[at] !== 3 && second < seconds[at - 1]
            )
          ).toEqual([]);
      }
    ),
    { numRuns: 500 }
  ));

test.each([
  ['a drive logged every 5 s', steps(60, 5), 167, true],
  ['a walk logged every minute', steps(60, 60), 84, true],
  ['a walk with one lost minute', [...steps(60, 10), 700], 80, false],
  ['a stroll whose dots touch', steps(60, 60), 35, false],
  ['a flight', steps(60, 60), 15_000, false],
])('the join switch for %s', async (name, seconds, stepM, isOn) => {
  expect(needsJoining(await shape([seconds], stepM))).toBe(isOn);
});

test('the outline is bounded, and shows the gaps joined or not', async () => {
  const { outline } = await shape([steps(5000, 5)], 167);
  const kindsOf = (joinsGaps) =>
    new Set(
      drawOutlines([outline], joinsGaps, 100)
        .filter(({ coordinates }) => coordinates.length > 1)
        .map(({ kind }) => kind)
    );
  expect(outline.length).toBeLessThanOrEqual(720);
  expect([kindsOf(true), kindsOf(false)]).toEqual([
    new Set(['line']),
    new Set(['gap']),
  ]);
});
