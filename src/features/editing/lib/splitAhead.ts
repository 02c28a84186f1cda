import type { Point, Segment } from '@/entities/footprint/lib/footprint';
import { closeStretchesForEdit } from '@/entities/footprint/lib/stretches/stretchEdits';
import {
  POINT_IDS_PER_SHIFT,
  splitStep,
} from '@/entities/footprint/lib/writing/segmentSplits';
import type { Database, Transaction } from '@/shared/db/database';
import type { SqlReader } from '@/shared/db/sql';
import type { Pace } from '@/shared/time/pace';

import type { DraftPiece } from './editWriter';
import { kindOf } from './kinds';
import { StaleEditError } from './lateChanges';
import { countShared } from './pieceWriter';

/** Each costs some milliseconds of fog. */
const MOST_BORDERS_AT_ONCE = 6;

/** For a stored piece, the indexes of the points before which an edit parts it, in order. */
export type Borders = ReadonlyMap<DraftPiece, readonly number[]>;

/** None for an edit that one short transaction holds. Always-on's segments are the recorder's until then. */
export async function findBorders(
  removed: readonly DraftPiece[],
  added: readonly DraftPiece[],
  pace: Pace
): Promise<Borders> {
  const sources = new Map(removed.map((piece) => [piece.origin.id, piece]));
  const found = new Map<DraftPiece, Set<number>>();
  for (const { points } of added)
    for (let at = 0, count = 1; at < points.length; at += count || 1) {
      await pace();
      const source = sources.get(points[at].segmentId);
      const index = source?.points.indexOf(points[at]) ?? -1;
      count =
        index < 0 ? 0 : countShared(source!.points.slice(index), points, at);
      // A bridge's points and a turned line's are inserted anew.
      if (count < Math.min(2, points.length)) continue;
      const indexes = found.get(source!) ?? new Set();
      found.set(source!, indexes.add(index).add(index + count));
    }

  const borders = new Map<DraftPiece, number[]>();
  let [pointCount, borderCount] = [0, 0];
  for (const [piece, indexes] of found) {
    const { length } = piece.points;
    const inner = [...indexes].filter((index) => index > 0 && index < length);
    if (inner.length === 0 || kindOf(piece.origin) === 'always-on') continue;
    borders.set(
      piece,
      inner.sort((a, b) => a - b)
    );
    pointCount += length;
    borderCount += inner.length;
  }
  const isLong =
    pointCount > POINT_IDS_PER_SHIFT || borderCount > MOST_BORDERS_AT_ONCE;
  return isLong ? borders : new Map();
}

/** The segments that now hold these points of a piece, which must still have its owner. */
async function readHolders(
  reader: SqlReader,
  { origin }: DraftPiece,
  points: Point[]
): Promise<Segment[]> {
  const holders = await reader.all<Segment>(
    `SELECT s.* FROM json_each(?) CROSS JOIN points p ON p.id = value CROSS JOIN segments s ON s.id = p.segmentId
     WHERE s.tripId IS ? AND s.importId IS ? ORDER BY key`,
    [JSON.stringify(points.map(({ id }) => id)), origin.tripId, origin.importId]
  );
  if (holders.length < points.length) throw new StaleEditError();
  return holders;
}

/**
 * Splits stored segments at the borders, in short transactions. The lines across them still clear
 * fog, so nothing shows, and `settleTrips` makes them whole again if no save follows.
 */
export async function splitAhead(
  db: Database,
  borders: Borders,
  pace: Pace,
  onProgress?: (share: number) => void
): Promise<void> {
  const borderCount = [...borders.values()].flat().length;
  let doneCount = 0;
  for (const [piece, indexes] of borders) {
    const { origin, points } = piece;
    // Bounded, since `settleTrips` may be making the parts whole meanwhile.
    const mostSteps = (points.at(-1)!.id - points[0].id) / POINT_IDS_PER_SHIFT;
    for (const index of indexes) {
      onProgress?.(doneCount++ / borderCount);
      const sides = points.slice(index - 1, index + 1);
      const step = async (tx: Transaction, isBegun: boolean) => {
        const [earlier, later] = await readHolders(tx, piece, sides);
        if (earlier.id !== later.id) return false;
        await closeStretchesForEdit(tx, [origin]);
        await splitStep(tx, later.id, sides[1].id, () => isBegun);
        return true;
      };
      for (let count = 0; count <= mostSteps; count++) {
        await pace();
        if (!(await db.write((tx) => step(tx, count > 0)))) break;
      }
    }
  }
}

/** The pieces as they are stored after `splitAhead`. */
export async function readParts(
  reader: SqlReader,
  pieces: readonly DraftPiece[],
  borders: Borders
): Promise<DraftPiece[]> {
  const parts: DraftPiece[] = [];
  for (const piece of pieces) {
    const indexes = borders.get(piece);
    if (!indexes) {
      parts.push(piece);
      continue;
    }
    const starts = [0, ...indexes];
    const firsts = starts.map((index) => piece.points[index]);
    const holders = await readHolders(reader, piece, firsts);
    let from = 0;
    holders.forEach((holder, at) => {
      if (holder.id === holders[at + 1]?.id) return;
      const points = piece.points.slice(from, (from = starts[at + 1]));
      parts.push({ origin: { ...piece.origin, ...holder }, points });
    });
  }
  return parts;
}
