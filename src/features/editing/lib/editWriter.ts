import {
  readPointsBySegment,
  type DaySegment,
} from '@/entities/footprint/lib/dayReader';
import type { Point, Segment } from '@/entities/footprint/lib/footprint';
import {
  appendPoints,
  cutSegments,
  markEdited,
  type Addition,
} from '@/entities/footprint/lib/pointWriter';
import {
  closeStretchesForEdit,
  relabelStretches,
} from '@/entities/footprint/lib/stretchEdits';
import { summariseTrip } from '@/entities/footprint/lib/tripFootprint';
import { REGIONS_WANTED_TOPIC } from '@/entities/region/lib/region';
import type { Transaction } from '@/shared/db/database';

/** A segment in the editor: as it is stored, or as an edit left it. It is never empty. */
export interface Piece {
  /** The stored segment that it was made from, whose trip or import it keeps. */
  origin: DaySegment;
  points: readonly Point[];
}

export class StaleEditError extends Error {
  constructor() {
    super(
      'These footprints changed while you were editing them, so nothing was saved. Open the day again.'
    );
  }
}

/** Replaces the pieces that an edit changed, with their fog, regions and trips. */
export async function saveDraft(
  tx: Transaction,
  before: readonly Piece[],
  after: readonly Piece[]
): Promise<void> {
  const removed = without(before, after).sort(
    (a, b) => a.origin.id - b.origin.id
  );
  const origins = removed.map(({ origin }) => origin);
  if (origins.some(({ locked }) => locked)) throw new StaleEditError();

  const added = await withLatePoints(tx, removed, without(after, before));
  await closeStretchesForEdit(tx, origins);
  await replacePieces(tx, removed, added);
  tx.changed(REGIONS_WANTED_TOPIC);
  for (const tripId of new Set(origins.map(({ tripId }) => tripId))) {
    if (tripId === null) continue;
    const segments = await tx.all<Segment>(
      `SELECT * FROM segments WHERE tripId = ?
       AND EXISTS (SELECT 1 FROM points WHERE segmentId = segments.id AND accepted = 1)
       ORDER BY startTs, id`,
      [tripId]
    );
    // A late batch landed where a join now runs.
    if (segments.some(({ startTs }, at) => startTs < segments[at - 1]?.endTs))
      throw new StaleEditError();
    await relabelStretches(tx, tripId, segments);
    await summariseTrip(tx, tripId);
  }
}

function without(pieces: readonly Piece[], others: readonly Piece[]): Piece[] {
  const known = new Set(others);
  return pieces.filter((piece) => !known.has(piece));
}

/** Points recorded since the day was read are kept, after the point that they follow. */
async function withLatePoints(
  tx: Transaction,
  removed: Piece[],
  edited: Piece[]
): Promise<Piece[]> {
  const stored = await readPointsBySegment(
    (job) => job(tx),
    removed.map(({ origin }) => origin.id)
  );
  const pieces = [...edited];
  for (const { origin, points } of removed) {
    const current = stored.get(origin.id) ?? [];
    const last = points[points.length - 1];
    if (current[points.length - 1]?.id !== last.id) throw new StaleEditError();
    const late = current.slice(points.length);
    if (late.length === 0) continue;
    const at = pieces.findIndex((piece) => piece.points.at(-1) === last);
    if (at < 0) pieces.push({ origin, points: late });
    else pieces[at] = { ...pieces[at], points: pieces[at].points.concat(late) };
  }
  return pieces;
}

/** Points follow each other by id, so all but a segment's unchanged start is inserted again. */
async function replacePieces(
  tx: Transaction,
  removed: Piece[],
  added: Piece[]
): Promise<void> {
  const storedByStart = new Map(
    removed.map(({ points }) => [points[0], points])
  );
  const lastKeptIds = new Map<number, number>();
  const additions = added.map(({ origin, points }): Addition => {
    const stored = storedByStart.get(points[0]) ?? [];
    let keptCount = 0;
    while (keptCount < stored.length && stored[keptCount] === points[keptCount])
      keptCount++;
    if (keptCount === 0) return { segment: { ...origin, edited: 1 }, points };
    lastKeptIds.set(points[0].segmentId, points[keptCount - 1].id);
    return { segment: points[0].segmentId, points: points.slice(keptCount) };
  });
  const removedIds = removed.map(({ origin }) => origin.id);
  await markEdited(tx, removedIds);
  await cutSegments(
    tx,
    removedIds.map((segmentId) => ({
      segmentId,
      fromPointId: (lastKeptIds.get(segmentId) ?? -1) + 1,
      // Rejected fixes would keep, unseen, the places that the user has just deleted.
      rejectedFromId: 0,
    }))
  );
  await appendPoints(tx, additions);
}
