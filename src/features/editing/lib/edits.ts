import type { Line } from './chunks';
import type { DraftPiece, Pieces } from './editWriter';
import { kindOf } from './kinds';
import { runsOf, type Selection } from './selection';

/** A bridge's ends are copies of other points, and mean nothing without its line. */
function partsOf({ origin, points }: DraftPiece, lines: Line[]): DraftPiece[] {
  if (kindOf(origin) === 'bridge' && points.length === 2) return [];
  return lines.map((line) => ({ origin, points: line }));
}

/** What is left on either side of a deleted point is a piece of its own, so no line is invented. */
export function deleteSelected(pieces: Pieces, selection: Selection): Pieces {
  return pieces.flatMap((piece) => {
    const chosen = selection.get(piece);
    return chosen ? partsOf(piece, runsOf(piece.points, chosen).others) : piece;
  });
}

export function canSplit(selection: Selection): boolean {
  const [piece] = selection.keys();
  return selection.size === 1 && piece.points.length > 1;
}

/** Removes the one line that leads to the middle of the selection. */
export function splitSelected(pieces: Pieces, selection: Selection): Pieces {
  const [[piece, chosen]] = selection;
  const { points } = piece;
  const at = Math.max(1, points.indexOf(chosen[chosen.length >> 1]));
  return pieces.flatMap((other) =>
    other === piece
      ? partsOf(piece, [points.slice(0, at), points.slice(at)])
      : other
  );
}
