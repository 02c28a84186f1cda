import { offsetBy } from '@/shared/geo/sphere';

import { RoutePath } from './routePath';
import {
  boundsOf,
  decodeRoute,
  encodeRoute,
  endsOf,
  overviewOf,
  toPieces,
} from './routePieces';
import { sketchRoute } from './routeSketch';

const TAVEUNI = { lat: -16.8, lon: 179.999 };
const point = (index, eastM, northM, segmentId = 1, stretchId = 1) => ({
  id: index,
  ts: index,
  segmentId,
  stretchId,
  ...offsetBy(TAVEUNI, eastM, northM),
});
const wiggle = (count, segmentOf = (_) => 1) =>
  Array.from({ length: count }, (_, index) =>
    point(index, index * 10, 300 * Math.sin(index / 20), segmentOf(index))
  );

test('a route is solid in a segment, a gap between segments, and broken at a pause', () => {
  const pieces = toPieces([
    point(0, 0, 0),
    point(1, 20, 0),
    point(2, 200, 0, 2),
    point(3, 400, 0, 3),
    point(4, 420, 0, 3),
    point(5, 900, 0, 4, 2),
  ]);
  expect(
    decodeRoute(encodeRoute(pieces)).map(({ kind, coordinates }) => [
      kind,
      coordinates.length,
    ])
  ).toEqual([
    ['line', 2],
    ['gap', 3],
    ['line', 2],
    ['line', 1],
  ]);
});

test('a route across 180° is bounded and sketched the short way', () => {
  const pieces = decodeRoute(
    encodeRoute(toPieces([point(0, 0, 0), point(1, 150, 0), point(2, 300, 0)]))
  );
  const { west, east } = boundsOf(pieces);
  expect(east - west).toBeCloseTo(0.00282, 4);
  expect(
    sketchRoute(pieces, { width: 120, height: 100, margin: 10 }).line
  ).toBe('M10.0 50.0L10.0 50.0 60.0 50.0 110.0 50.0');
});

test.each([
  ['one long line', (_) => 1],
  ['thousands of gaps', (index) => Math.floor(index / 4)],
])('the overview of %s is small and keeps both ends', (_, segmentOf) => {
  const detailed = toPieces(wiggle(30_000, segmentOf));
  const { pieces } = overviewOf(detailed);
  expect(pieces.flatMap(({ coordinates }) => coordinates).length).toBeLessThan(
    410
  );
  expect(endsOf(pieces)).toEqual(endsOf(detailed));
});

test('a long path is drawn in a bounded number of points, with its gaps and pauses in place', () => {
  const points = wiggle(100_000, (index) => Math.floor(index / 7777)).map(
    (at) => ({ ...at, stretchId: at.segmentId >> 2 })
  );
  const path = new RoutePath();
  path.append(points);
  const drawn = path.allPieces();
  const gapsOf = (pieces) => pieces.filter(({ kind }) => kind === 'gap');
  const breaksOf = (pieces) =>
    pieces
      .map(({ coordinates }, at) => [
        pieces[at - 1]?.coordinates.at(-1),
        coordinates[0],
      ])
      .filter(([end, start]) => String(end) !== String(start));
  const whole = toPieces(points);

  expect(drawn.flatMap(({ coordinates }) => coordinates).length).toBeLessThan(
    13_000
  );
  expect(gapsOf(drawn)).toEqual(gapsOf(whole));
  expect(breaksOf(drawn)).toEqual(breaksOf(whole));
  expect(endsOf(drawn)).toEqual(endsOf(whole));
});

test('a growing path rebuilds no settled chunk, and draws only those in view', () => {
  const points = wiggle(2000);
  const path = new RoutePath();
  path.append(points.slice(0, 1950));
  const chunk = path.lastSettledChunk(1950);
  path.append(points.slice(1950));
  expect(path.lastSettledChunk(2000)).toBe(chunk);
  expect(path.headPieces(2000)[0].coordinates).toHaveLength(80);
  expect(
    path.settledPieces(chunk, {
      west: -179.99,
      east: -179.97,
      south: -17,
      north: -16,
    })
  ).toHaveLength(3);

  path.dropFrom(1900);
  path.append(points.slice(1900));
  expect(path.lastSettledChunk(2000)).not.toBe(chunk);
  expect(path.lastSettledChunk(2000)).toEqual(chunk);
});
