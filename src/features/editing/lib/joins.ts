import type { Point } from '@/entities/footprint/lib/footprint';
import { haversineM } from '@/shared/geo/sphere';

import type { Line } from './chunks';
import type { DraftPiece, Pieces } from './editWriter';
import { kindOf } from './kinds';
import type { Selection } from './selection';

export const MAX_JOIN_M = 50_000;
/** Untimed lines that would have to be stored again, past this many points, get a bridge instead. */
const MOST_REWRITTEN_POINTS = 2000;

/** A piece, and the end of it that is to be joined. */
interface End {
  piece: DraftPiece;
  point: Point;
}

type Pair = [from: End, to: End];

export type Join = { line: [Point, Point]; lengthM: number } & (
  | { kind: 'too-long' }
  | { kind: 'out-of-order' }
  /** A bridge is a segment of its own, between ends that cannot follow each other in one. */
  | { kind: 'merge' | 'bridge'; pieces: Pieces }
);

const firstOf = (line: Line): Point => line[0];
const lastOf = (line: Line): Point => line[line.length - 1];
const isUntimed = (line: Line): boolean => firstOf(line).ts === lastOf(line).ts;
const lengthOf = ([from, to]: Pair): number => haversineM(from.point, to.point);

/** The chosen ends of each piece that has any, as far as a third piece. Lines that only pass through do not count. */
export function chosenEndsOf(selection: Selection): End[][] {
  const ends: End[][] = [];
  for (const [piece, chosen] of selection) {
    const own = [firstOf, lastOf]
      .filter((endOf) => endOf(chosen) === endOf(piece.points))
      .map((endOf) => ({ piece, point: endOf(chosen) }));
    if (own.length > 0 && ends.push(own) > 2) break;
  }
  return ends;
}

/** Whether the selection is one end and nothing else: the first of a join's two taps. */
export function isOneEnd(selection: Selection): boolean {
  const [chosen] = selection.values();
  return (
    selection.size === 1 &&
    chosen.length === 1 &&
    chosenEndsOf(selection).length === 1
  );
}

/** Null unless the selection holds ends of exactly two pieces. */
export function planJoin(pieces: Pieces, selection: Selection): Join | null {
  const ends = chosenEndsOf(selection);
  if (ends.length !== 2) return null;

  const pair = choosePair(ends[0], ends[1]);
  const line: Join['line'] = [pair[0].point, pair[1].point];
  const lengthM = lengthOf(pair);
  if (lengthM > MAX_JOIN_M) return { line, lengthM, kind: 'too-long' };
  if (!canMerge(pair)) {
    const bridged = [...pieces, bridgeOf(pair)];
    return { line, lengthM, kind: 'bridge', pieces: bridged };
  }
  return skipsPartOfTrip(pieces, pair)
    ? { line, lengthM, kind: 'out-of-order' }
    : { line, lengthM, kind: 'merge', pieces: merge(pieces, pair) };
}

/** Where both ends of a piece were chosen: the way that was travelled if times tell it, or else the shortest. */
function choosePair(ones: End[], others: End[]): Pair {
  const pairs = ones
    .flatMap((one) =>
      others.flatMap((other): Pair[] => [
        [one, other],
        [other, one],
      ])
    )
    .sort((a, b) => lengthOf(a) - lengthOf(b));
  const mergeable = pairs.filter(canMerge);
  const shortest = mergeable
    .filter((pair) => lengthOf(pair) === lengthOf(pairs[0]))
    .sort((a, b) => countRewritten(a) - countRewritten(b));
  const travelled = mergeable.find(([from, to]) => from.point.ts < to.point.ts);
  return travelled ?? shortest[0] ?? pairs[0];
}

/** Stored points follow each other by id, so those that come to lie against that order are inserted again. */
function countRewritten([from, to]: Pair): number {
  const [earlier, later] = [from.piece.points, to.piece.points];
  if (from.point !== lastOf(earlier)) return earlier.length + later.length;
  const follows = to.point === firstOf(later) && to.point.id > from.point.id;
  return follows ? 0 : later.length;
}

/** One segment has one owner, and runs forward in time. A line with no times runs either way. */
function canMerge(pair: Pair): boolean {
  const [from, to] = pair;
  const [earlier, later] = [from.piece, to.piece];
  const [one, other] = [earlier.origin, later.origin];
  return (
    kindOf(one) === kindOf(other) &&
    kindOf(one) !== 'bridge' &&
    one.tripId === other.tripId &&
    one.importId === other.importId &&
    from.point.ts <= to.point.ts &&
    (from.point === lastOf(earlier.points) || isUntimed(earlier.points)) &&
    (to.point === firstOf(later.points) || isUntimed(later.points)) &&
    (one.tripId !== null ||
      from.point.ts < to.point.ts ||
      countRewritten(pair) <= MOST_REWRITTEN_POINTS)
  );
}

function skipsPartOfTrip(pieces: Pieces, [from, to]: Pair): boolean {
  const { tripId } = from.piece.origin;
  return pieces.some(
    ({ origin, points }) =>
      tripId !== null &&
      origin.tripId === tripId &&
      firstOf(points).ts > from.point.ts &&
      firstOf(points).ts < to.point.ts
  );
}

function merge(pieces: Pieces, [from, to]: Pair): Pieces {
  const turned = ({ piece: { points }, point }: End, endOf: typeof lastOf) =>
    endOf(points) === point ? points : [...points].reverse();
  const merged = {
    origin: from.piece.origin,
    points: turned(from, lastOf).concat(turned(to, firstOf)),
  };
  return pieces
    .filter((piece) => piece !== to.piece)
    .map((piece) => (piece === from.piece ? merged : piece));
}

/** Owned by neither, so that no trip's card changes. */
function bridgeOf(pair: Pair): DraftPiece {
  return {
    origin: {
      ...pair[0].piece.origin,
      source: 'everyday',
      tripId: null,
      importId: null,
      stretchId: null,
      homeStretchId: null,
    },
    points: pair.map(({ point }) => ({ ...point })).sort((a, b) => a.ts - b.ts),
  };
}
