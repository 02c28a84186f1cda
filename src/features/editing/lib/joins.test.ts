import * as fc from 'fast-check';

import { haversineM, offsetBy } from '@/shared/geo/sphere';
import { loopAround, pieceOf } from '@tools/support/drafts';
import { fixAt, HOME } from '@tools/support/fixes';

import { splitSelected } from './edits';
import { planJoin } from './joins';
import { selectWithin } from './lasso';

const TRIP = { source: 'trip', tripId: 1, importId: null, stretchId: 1 };
const untimed = (...eastsM) =>
  pieceOf(eastsM.map((eastM) => offsetBy(HOME, eastM, 0)));
const timed = (fromS, eastsM, origin = {}) =>
  pieceOf(
    eastsM.map((eastM, at) => fixAt(fromS + at, eastM)),
    origin
  );
const lassoJoin = async (pieces, fromM, toM) =>
  planJoin(pieces, await selectWithin(pieces, loopAround(fromM, toM)));
const eastsOf = ({ points }) =>
  points.map((point) => Math.round(haversineM(HOME, point)));

test('two untimed lines drawn toward each other become one, across their near ends', async () => {
  const join = await lassoJoin(
    [untimed(0, 450, 900), untimed(2000, 1550, 1100)],
    850,
    1150
  );
  expect(join.lengthM).toBeCloseTo(200, 0);
  expect(join.pieces.map(eastsOf)).toEqual([[0, 450, 900, 1100, 1550, 2000]]);
});

test.each([
  ['an import', {}],
  ['a trip', TRIP],
])(
  'timed ones of %s keep their order, and get a line of its own',
  async (_, origin) => {
    const pieces = [
      timed(0, [0, 450, 900], origin),
      timed(100, [2000, 1550, 1100], origin),
    ];
    const join = await lassoJoin(pieces, 850, 1150);
    expect(join.pieces.slice(0, 2)).toEqual(pieces);
    expect(eastsOf(join.pieces[2])).toEqual([900, 1100]);

    const bridge = join.pieces[2];
    expect(
      splitSelected(join.pieces, new Map([[bridge, bridge.points]]))
    ).toEqual(pieces);
  }
);

test('lines that are chosen whole join as they were travelled, or else by the shortest way', async () => {
  const easts = [
    [0, 900],
    [2000, 1100],
  ];
  const travelled = easts.map((line, at) => timed(at * 100, line, TRIP));
  expect((await lassoJoin(travelled, -50, 2050)).lengthM).toBeCloseTo(1100, 0);
  const drawn = easts.map((line) => untimed(...line));
  expect((await lassoJoin(drawn, -50, 2050)).lengthM).toBeCloseTo(200, 0);
});

test('a join needs two ends, and a line that passes through is no third', async () => {
  const pieces = [untimed(0, 900), untimed(1100, 2000), untimed(0, 1000, 2000)];
  expect((await lassoJoin(pieces, 850, 1150)).lengthM).toBeCloseTo(200, 0);
  expect(await lassoJoin(pieces, 850, 1050)).toBeNull();
  expect(await lassoJoin(pieces, -50, 1150)).toBeNull();
});

test('a very long untimed line is not stored again to turn it', async () => {
  const long = Array.from({ length: 3000 }, (_, at) => at * 10);
  const pieces = [untimed(...long), untimed(...long.map((at) => 60_180 - at))];
  expect(await lassoJoin(pieces, 29_985, 30_195)).toMatchObject({
    kind: 'bridge',
    lengthM: expect.closeTo(200, 0),
  });
});

const anyEnd = fc.record({
  eastsM: fc.array(fc.nat(5000), { minLength: 1, maxLength: 4 }),
  fromS: fc.option(fc.nat(8)),
  origin: fc.constantFrom({}, { importId: 2 }, TRIP),
  endAt: fc.constantFrom(0, -1),
});
const stepsOf = (pieces) =>
  pieces.flatMap(({ points }) =>
    points.slice(1).map(({ id }, at) => [points[at].id, id].sort().join())
  );

test('a join adds the line between the chosen ends and no other, and time never runs backward', () =>
  fc.assert(
    fc.property(fc.tuple(anyEnd, anyEnd), (sides) => {
      const pieces = sides.map(({ eastsM, fromS, origin }) =>
        fromS === null ? untimed(...eastsM) : timed(fromS, eastsM, origin)
      );
      const ends = pieces.map(({ points }, at) => points.at(sides[at].endAt));
      const join = planJoin(
        pieces,
        new Map(pieces.map((piece, at) => [piece, [ends[at]]]))
      );
      expect(new Set(join.line)).toEqual(new Set(ends));
      expect(stepsOf(join.pieces).sort()).toEqual(
        stepsOf([...pieces, { points: ends }]).sort()
      );
      for (const { points } of join.pieces) {
        const times = points.map(({ ts }) => ts);
        expect(times).toEqual([...times].sort());
      }
    }),
    { numRuns: 500 }
  ));
