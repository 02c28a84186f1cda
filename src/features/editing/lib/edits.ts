import type { Point } from '@/entities/footprint/lib/footprint';
import { haversineM } from '@/shared/geo/sphere';

import type { Piece } from './editWriter';
import type { Selection } from './lasso';

export const MAX_JOIN_M = 50_000;

type Pieces = readonly Piece[];

export type Join =
  | { kind: 'too-long'; lengthM: number }
  | { kind: 'out-of-order' }
  /** A bridge is a segment of its own, between two that belong to different recordings. */
  | { kind: 'merge' | 'bridge'; lengthM: number; pieces: Pieces };

const firstOf = ({ points }: Piece): Point => points[0];
const lastOf = ({ points }: Piece): Point => points[points.length - 1];

/** What is left on either side of a deleted point is a piece of its own, so no line is invented. */
export function deleteSelected(pieces: Pieces, selection: Selection): Pieces {
  return pieces.flatMap((piece) => {
    if (!selection.has(piece)) return [piece];
    const deleted = new Set(selection.get(piece));
    const runs: Point[][] = [[]];
    for (const point of piece.points) {
      if (deleted.has(point)) runs.push([]);
      else runs[runs.length - 1].push(point);
    }
    return runs
      .filter((points) => points.length > 0)
      .map((points) => ({ origin: piece.origin, points }));
  });
}

export function canSplit(selection: Selection): boolean {
  const [piece] = selection.keys();
  return selection.size === 1 && piece.points.length > 1;
}

/** Removes the one line that leads to the middle of the selection. */
export function splitSelected(pieces: Pieces, selection: Selection): Pieces {
  const [[piece, chosen]] = selection;
  const { origin, points } = piece;
  const at = Math.max(1, points.indexOf(chosen[chosen.length >> 1]));
  return pieces.flatMap((other) =>
    other === piece
      ? [points.slice(0, at), points.slice(at)].map((part) => ({
          origin,
          points: part,
        }))
      : [other]
  );
}

export const canJoin = (selection: Selection): boolean => selection.size === 2;

export function planJoin(pieces: Pieces, selection: Selection): Join {
  const [one, other] = selection.keys();
  const join =
    one.origin.tripId === other.origin.tripId &&
    one.origin.importId === other.origin.importId
      ? planMerge(pieces, ...inOrder(one, other))
      : planBridge(pieces, one, other);
  return 'lengthM' in join && join.lengthM > MAX_JOIN_M
    ? { kind: 'too-long', lengthM: join.lengthM }
    : join;
}

/** By time or, where their times do not tell, by the shorter line. */
function inOrder(one: Piece, other: Piece): [Piece, Piece] {
  if (lastOf(one).ts < firstOf(other).ts) return [one, other];
  if (lastOf(other).ts < firstOf(one).ts) return [other, one];
  return haversineM(lastOf(one), firstOf(other)) <=
    haversineM(lastOf(other), firstOf(one))
    ? [one, other]
    : [other, one];
}

function planMerge(pieces: Pieces, earlier: Piece, later: Piece): Join {
  const [from, to] = [lastOf(earlier), firstOf(later)];
  const { origin } = earlier;
  const liesBetween = (piece: Piece) =>
    piece.origin.tripId === origin.tripId &&
    firstOf(piece).ts > from.ts &&
    firstOf(piece).ts < to.ts;
  if (origin.tripId !== null && pieces.some(liesBetween))
    return { kind: 'out-of-order' };

  const merged = { origin, points: earlier.points.concat(later.points) };
  return {
    kind: 'merge',
    lengthM: haversineM(from, to),
    pieces: pieces
      .filter((piece) => piece !== later)
      .map((piece) => (piece === earlier ? merged : piece)),
  };
}

/** Between their nearest ends, and owned by neither, so that no trip's card changes. */
function planBridge(pieces: Pieces, one: Piece, other: Piece): Join {
  const [ends] = [firstOf(one), lastOf(one)]
    .flatMap((end) => [
      [end, firstOf(other)],
      [end, lastOf(other)],
    ])
    .sort((a, b) => haversineM(a[0], a[1]) - haversineM(b[0], b[1]));
  const bridge: Piece = {
    origin: {
      ...one.origin,
      source: 'everyday',
      tripId: null,
      importId: null,
      stretchId: null,
    },
    points: ends.map((end) => ({ ...end })).sort((a, b) => a.ts - b.ts),
  };
  return {
    kind: 'bridge',
    lengthM: haversineM(ends[0], ends[1]),
    pieces: [...pieces, bridge],
  };
}
