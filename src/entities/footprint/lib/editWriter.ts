import type { Transaction } from '@/shared/db/database';
import { nextId } from '@/shared/db/insertRows';

import { readPointsBySegment, type DaySegment } from './dayReader';
import { deriveFromPaths, type Cut, type Path } from './derivedData';
import type { Point, Segment } from './footprint';
import {
  cutSegments,
  insertPoints,
  insertSegments,
  retimeSegments,
} from './pointWriter';
import { closeStretchesForEdit, relabelStretches } from './stretchEdits';
import { summariseTrip } from './tripFootprint';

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
export async function saveEdits(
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
  const segments: Segment[] = [];
  const points: Point[] = [];
  const paths: Path[] = [];
  let newSegmentId = await nextId(tx, 'segments');
  let newPointId = await nextId(tx, 'points');

  for (const { origin, points: wanted } of added) {
    const stored = storedByStart.get(wanted[0]) ?? [];
    let keptCount = 0;
    while (keptCount < stored.length && stored[keptCount] === wanted[keptCount])
      keptCount++;
    const segmentId = keptCount > 0 ? wanted[0].segmentId : newSegmentId++;
    if (keptCount > 0) lastKeptIds.set(segmentId, wanted[keptCount - 1].id);
    else segments.push({ ...origin, id: segmentId, edited: 1 });
    if (keptCount === wanted.length) continue;

    const path = keptCount > 0 ? [wanted[keptCount - 1]] : [];
    for (const point of wanted.slice(keptCount)) {
      const inserted = { ...point, id: newPointId++, segmentId };
      points.push(inserted);
      path.push(inserted);
    }
    paths.push({ segmentId, tripId: origin.tripId, points: path });
  }

  const cuts = removed.map(({ origin: { id } }): Cut => ({
    segmentId: id,
    fromPointId: (lastKeptIds.get(id) ?? -1) + 1,
  }));
  const removedIds = JSON.stringify(cuts.map(({ segmentId }) => segmentId));
  // Rejected fixes would keep, unseen, the places that the user has just deleted.
  await tx.run(
    'DELETE FROM points WHERE accepted = 0 AND segmentId IN (SELECT value FROM json_each(?))',
    [removedIds]
  );
  await tx.run(
    'UPDATE segments SET edited = 1 WHERE id IN (SELECT value FROM json_each(?))',
    [removedIds]
  );
  await cutSegments(tx, cuts);
  await insertSegments(tx, segments);
  await insertPoints(tx, points);
  await retimeSegments(
    tx,
    paths.map(({ segmentId }) => segmentId)
  );
  await deriveFromPaths(tx, paths);
}
