import * as fc from 'fast-check';

import { eastNorthM, offsetBy } from '@/shared/geo/sphere';
import { fromWorldPx, toWorldPx } from '@/shared/map/projection';
import { loopAround, pieceOf } from '@tools/support/drafts';
import { HOME } from '@tools/support/fixes';

import { splitSelected } from './edits';
import { planJoin } from './joins';
import { selectWithin } from './lasso';
import { holdingsOf, NO_SELECTION, runsOf } from './selection';
import { selectTapped, tapAt } from './tap';
import { toolNeeds } from './toolNeeds';

const FIJI = { lat: -16.8, lon: 180 };
/** About a metre to a point of the screen. */
const ZOOM = 15.67;

const lineOf = (eastsM, origin = {}, from = HOME) =>
  pieceOf(
    eastsM.map((eastM) => offsetBy(from, eastM, 0)),
    origin
  );
const every = (stepM, fromM, count) =>
  Array.from({ length: count }, (_, at) => fromM + at * stepM);
const tap = (pieces, [eastM, northM = 0], selection = NO_SELECTION) =>
  selectTapped(
    pieces,
    { place: offsetBy(HOME, eastM, northM), zoom: ZOOM },
    selection
  );
const eastsIn = (selection) =>
  [...selection.values()]
    .flat()
    .map((at) => Math.round(eastNorthM(HOME, at)[0]));

test('a tap on one end and then on another chooses a join, and says so on the way', async () => {
  const pieces = [lineOf(every(2, 0, 51)), lineOf(every(2, 300, 51))];
  const one = await tap(pieces, [94, 4]);
  expect(eastsIn(one)).toEqual([100]);
  expect(toolNeeds(one)).toEqual(['To join, tap an end of another segment.']);

  const both = await tap(pieces, [306, -4], one);
  expect(planJoin(pieces, both).lengthM).toBeCloseTo(200, 0);
  expect(eastsIn(await tap(pieces, [400], both))).toEqual([400]);
  expect(eastsIn(await tap(pieces, [350], one))).toEqual([350]);
  expect((await tap(pieces, [200], one)).size).toBe(0);
});

test('two taps on a gap narrower than a finger take both of its sides', async () => {
  const pieces = [lineOf([0, 100]), lineOf([104, 200])];
  const both = await tap(pieces, [100], await tap(pieces, [100]));
  expect(eastsIn(both)).toEqual([100, 104]);
});

test('a tap on a long line takes its two points, and Split removes that line', async () => {
  const pieces = [lineOf([0, 20, 5000, 5020])];
  const line = await tap(pieces, [700, 15]);
  expect(eastsIn(line)).toEqual([20, 5000]);
  expect(
    splitSelected(pieces, line).map(({ points }) => points.length)
  ).toEqual([2, 2]);
  expect((await tap(pieces, [700, 30])).size).toBe(0);
  expect((await tap([lineOf([0, 99], { locked: 1 })], [0])).size).toBe(0);
});

test('a tap finds a line across 180°, at the zoom that the screen shows', async () => {
  const pieces = [lineOf([-500, 500], {}, FIJI)];
  const { x, y } = toWorldPx(FIJI, 17);
  const beside = { ...fromWorldPx({ x: x + 1, y }, 17) };
  const tapped = tapAt(FIJI, { ...beside, lon: beside.lon - 360 });
  expect(tapped.zoom).toBeCloseTo(17, 3);
  expect(await selectTapped(pieces, tapped, NO_SELECTION)).toEqual(
    new Map([[pieces[0], pieces[0].points]])
  );
});

test('a selection says what it holds, and what each tool lacks', async () => {
  const trip = (tripId) => ({ source: 'trip', tripId, importId: null });
  const pieces = [
    lineOf([0, 10, 500], trip(1)),
    lineOf([20, 600], trip(2)),
    lineOf([30, 40, 50], { source: 'everyday', importId: null, stretchId: 3 }),
    lineOf([60]),
    lineOf([700, 800, 900]),
  ];
  const lasso = (fromM, toM) => selectWithin(pieces, loopAround(fromM, toM));
  expect(holdingsOf(await lasso(-5, 65))).toEqual([
    { kind: 'always-on', pointCount: 3, ownerCount: 1 },
    { kind: 'import', pointCount: 1, ownerCount: 1 },
    { kind: 'trip', pointCount: 3, ownerCount: 2 },
  ]);
  expect(toolNeeds(await lasso(-5, 65))).toEqual([
    'Split needs points of one segment only.',
    'Join needs the ends of only two segments.',
  ]);
  expect(toolNeeds(await lasso(795, 805))).toEqual([
    'Join needs an end of each of two segments.',
  ]);
  expect(toolNeeds(await lasso(55, 65))[0]).toBe(
    'Split needs a segment that has a line.'
  );
  expect(toolNeeds(NO_SELECTION)).toHaveLength(2);
});

test('a lasso takes exactly the points inside it, once each and in order', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(HOME, FIJI),
      fc.array(fc.noBias(fc.tuple(fc.nat(40), fc.nat(40))), {
        minLength: 1,
        maxLength: 400,
        size: 'max',
      }),
      fc.integer({ min: 1, max: 30 }),
      async (from, steps, radius) => {
        const at = ([east, north]) => offsetBy(from, east - 20, north - 20);
        const piece = pieceOf(steps.map(at));
        const reach = radius + 0.5;
        const diamond = [
          [20 + reach, 20],
          [20, 20 + reach],
          [20 - reach, 20],
          [20, 20 - reach],
        ].map(at);
        const isInside = (_, index) =>
          Math.abs(steps[index][0] - 20) + Math.abs(steps[index][1] - 20) <
          reach;
        const chosen = (await selectWithin([piece], diamond)).get(piece) ?? [];
        expect(chosen).toEqual(piece.points.filter(isInside));

        const runs = runsOf(piece.points, chosen);
        expect(runs.chosen.flat()).toEqual(chosen);
        expect(runs.others.flat()).toEqual(
          piece.points.filter((point, index) => !isInside(point, index))
        );
        for (const run of [...runs.chosen, ...runs.others])
          expect(run.at(-1).id - run[0].id).toBe(run.length - 1);
      }
    ),
    { numRuns: 50 }
  ));
