import type { DaySegment } from '@/entities/footprint/lib/reading/dayReader';
import type { Point, Segment } from '@/entities/footprint/lib/footprint';
import {
  carryLinesOver,
  closeStretchesForEdit,
  relabelStretches,
} from '@/entities/footprint/lib/stretches/stretchEdits';
import { removeDroppedSegments } from '@/entities/footprint/lib/moving/tripDeletion';
import { settleTrips } from '@/entities/footprint/lib/moving/tripMoves';
import {
  finishSummaries,
  summariseTrip,
} from '@/entities/footprint/lib/summaries/tripSummaries';
import { REGIONS_WANTED_TOPIC } from '@/entities/region/lib/region';
import type { Database, Transaction } from '@/shared/db/database';
import { createPace } from '@/shared/time/pace';

import { StaleEditError, withLateChanges } from './lateChanges';
import { replacePieces } from './pieceWriter';
import { findBorders, readParts, splitAhead } from './splitAhead';

/** A segment in the editor: as it is stored, or as an edit left it. It is never empty. */
export interface DraftPiece {
  /** The stored segment that it was made from, whose trip or import it keeps. */
  origin: DaySegment;
  points: readonly Point[];
}

export type Pieces = readonly DraftPiece[];

export function changedPieces(
  before: readonly DraftPiece[],
  after: readonly DraftPiece[]
): Record<'removed' | 'added', DraftPiece[]> {
  return {
    removed: without(before, after).sort((a, b) => a.origin.id - b.origin.id),
    added: without(after, before),
  };
}

/** Stores all of the edits or none, in short transactions. `finishEdits` does the rest. */
export async function saveEdits(
  db: Database,
  before: readonly DraftPiece[],
  after: readonly DraftPiece[],
  onProgress?: (share: number) => void
): Promise<void> {
  const { removed, added } = changedPieces(before, after);
  const pace = createPace();
  const borders = await findBorders(removed, added, pace);
  try {
    await splitAhead(db, borders, pace, onProgress);
    await pace();
    await db.write(async (tx) =>
      saveDraft(tx, await readParts(tx, before, borders), after)
    );
  } catch (error) {
    if (borders.size > 0) await settleTrips(db);
    throw error;
  }
}

/** Replaces the pieces that an edit changed, in one transaction. */
export async function saveDraft(
  tx: Transaction,
  before: readonly DraftPiece[],
  after: readonly DraftPiece[]
): Promise<void> {
  const { removed, added } = changedPieces(before, after);
  const origins = removed.map(({ origin }) => origin);
  if (origins.some(({ locked }) => locked)) throw new StaleEditError();

  const { stored, edited } = await withLateChanges(tx, removed, added);
  const handovers = await closeStretchesForEdit(tx, origins);
  await replacePieces(tx, stored, edited);
  await carryLinesOver(tx, handovers);
  tx.changed(REGIONS_WANTED_TOPIC);
  for (const tripId of new Set(origins.map(({ tripId }) => tripId))) {
    if (tripId === null) continue;
    const segments = await tx.all<Segment>(
      `SELECT * FROM segments WHERE tripId = ?
       AND EXISTS (SELECT 1 FROM points WHERE segmentId = segments.id AND accepted = 1)
       ORDER BY startTs, id`,
      [tripId]
    );
    // A late batch landed where a join now runs. A file's own segments may overlap.
    const overlaps = segments.some(
      ({ startTs, importId }, at) =>
        importId === null && startTs < segments[at - 1]?.endTs
    );
    if (overlaps) throw new StaleEditError();
    await relabelStretches(tx, tripId, segments);
    await summariseTrip(tx, tripId);
  }
}

/** Removes long runs of deleted points, and sums up long trips again, in short steps. */
export async function finishEdits(db: Database): Promise<void> {
  await finishSummaries(db);
  await removeDroppedSegments(db);
}

function without(
  pieces: readonly DraftPiece[],
  others: readonly DraftPiece[]
): DraftPiece[] {
  const known = new Set(others);
  return pieces.filter((piece) => !known.has(piece));
}
