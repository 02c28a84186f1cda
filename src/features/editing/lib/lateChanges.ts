import { endPointId, type Point } from '@/entities/footprint/lib/footprint';
import type { SqlReader } from '@/shared/db/sql';

import type { DraftPiece } from './editWriter';
import { runsOf } from './selection';

export class StaleEditError extends Error {
  constructor() {
    super(
      'These footprints changed while you were editing them, so nothing was saved. Open the day again.'
    );
  }
}

const ACCEPTED = 'FROM points WHERE segmentId = ? AND accepted = 1';

/** The pieces whose segments have changed, which they do only at their ends. One query, as there may be thousands. */
async function findChanged(
  reader: SqlReader,
  pieces: readonly DraftPiece[]
): Promise<Set<DraftPiece>> {
  const read = pieces.map(({ origin, points }) => [
    origin.id,
    points[0].id,
    points[points.length - 1].id,
  ]);
  const rows = await reader.all<{ key: number }>(
    `SELECT key FROM json_each(?) LEFT JOIN segments s ON s.id = value ->> 0
     WHERE s.id IN dropped_segments OR value ->> 1 IS NOT ${endPointId('min')} OR value ->> 2 IS NOT ${endPointId('max')}`,
    [JSON.stringify(read)]
  );
  return new Set(rows.map(({ key }) => pieces[key]));
}

/** How many of a piece's first points are still stored. Only always-on may have taken the rest back. */
async function countStillStored(
  reader: SqlReader,
  { origin, points }: DraftPiece
): Promise<number> {
  const last = points[points.length - 1];
  const [{ count, lastId, hasLast }] = await reader.all<{
    count: number;
    lastId: number | null;
    hasLast: 0 | 1;
  }>(
    `SELECT count(*) AS count, max(id) AS lastId, EXISTS (SELECT 1 FROM points WHERE id = ?) AS hasLast
     ${ACCEPTED} AND id <= ? AND segmentId NOT IN dropped_segments`,
    [last.id, origin.id, last.id]
  );
  const isAlwaysOn = origin.source === 'everyday' && origin.tripId === null;
  const isExpected =
    lastId === (points[count - 1]?.id ?? null) &&
    (count === points.length || (isAlwaysOn && !hasLast));
  if (!isExpected) throw new StaleEditError();
  return count;
}

/** The pieces without these points, and the times of those that the user had deleted already. */
function withoutPoints(
  pieces: DraftPiece[],
  points: readonly Point[]
): { rest: DraftPiece[]; deletedTimes: Set<number> } {
  const unmet = new Set(points);
  const rest =
    points.length === 0
      ? pieces
      : pieces.map((piece) => ({
          ...piece,
          points: piece.points.filter((point) => !unmet.delete(point)),
        }));
  return {
    rest: rest.filter((piece) => piece.points.length > 0),
    deletedTimes: new Set([...unmet].map(({ ts }) => ts)),
  };
}

/**
 * An edit, brought up to what the recorder has done since the day was read. New points are kept,
 * after the point that they follow, and those taken back as drift stay gone.
 */
export async function withLateChanges(
  reader: SqlReader,
  removed: readonly DraftPiece[],
  added: readonly DraftPiece[]
): Promise<{ stored: DraftPiece[]; edited: DraftPiece[] }> {
  const stored: DraftPiece[] = [];
  let edited = [...added];
  const changed = await findChanged(reader, removed);
  for (const piece of removed) {
    if (!changed.has(piece)) {
      stored.push(piece);
      continue;
    }
    const { origin } = piece;
    const count = await countStillStored(reader, piece);
    const last = piece.points[count - 1];
    const late = await reader.all<Point>(
      `SELECT * ${ACCEPTED} AND id > ? ORDER BY id`,
      [origin.id, last?.id ?? 0]
    );
    const points = piece.points.slice(0, count).concat(late);
    if (points.length > 0) stored.push({ origin, points });

    const { rest, deletedTimes } = withoutPoints(
      edited,
      piece.points.slice(count)
    );
    edited = rest;
    // The rules can take a point back and store it again.
    const deleted = late.filter(({ ts }) => deletedTimes.has(ts));
    for (const run of runsOf(late, deleted).others) {
      const at = edited.findIndex((other) => other.points.at(-1) === last);
      if (at < 0 || run[0] !== late[0]) edited.push({ origin, points: run });
      else
        edited[at] = { ...edited[at], points: edited[at].points.concat(run) };
    }
  }
  return { stored, edited };
}
