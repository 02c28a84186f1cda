import { extendFog } from '@/entities/fog/lib/storing/fogWriter';
import { moveStamps } from '@/entities/fog/lib/storing/restamp';
import { addToBacklog } from '@/entities/region/lib/backlogStore';
import type { Transaction } from '@/shared/db/database';
import { firstRow, type SqlReader } from '@/shared/db/sql';

import { endPointId, FOOTPRINTS_TOPIC, type Segment } from '../footprint';
import { readPath } from '../reading/pointReader';
import { insertSegmentLike, markEdited } from './pointWriter';
import { dropLead, restampAround, retimeSegments } from './segmentUpkeep';

export const POINT_IDS_PER_SHIFT = 8000;
const LAST_ID = Number.MAX_SAFE_INTEGER;

/** A segment with the ids of its first and last accepted points. */
type Extent = Segment & { firstId: number; lastId: number };

/** Two parts of one split segment that have the same owner, `a` before `b`. */
const SELECT_PAIRS = `
  SELECT a.id AS earlierId, b.id AS laterId
  FROM segments b CROSS JOIN points lead ON lead.id = b.leadPointId CROSS JOIN segments a ON a.id = lead.segmentId
  WHERE b.leadPointId > 0 AND a.tripId IS b.tripId AND a.source = b.source AND a.importId IS b.importId
    AND lead.id = ${endPointId('max', 'a')} AND lead.id < ${endPointId('min', 'b')}`;

interface Pair {
  earlierId: number;
  laterId: number;
}

const isHeadShorter = ({ firstId, lastId }: Extent, atId: number): boolean =>
  atId - firstId < lastId - atId;

async function readExtent(reader: SqlReader, id: number): Promise<Extent> {
  const [extent] = await reader.all<Extent>(
    `SELECT *, ${endPointId('min')} AS firstId, ${endPointId('max')} AS lastId FROM segments s WHERE id = ?`,
    [id]
  );
  return extent;
}

/** The segment's accepted point nearest to an id, on one side of it or at it. */
function readPointNear(
  reader: SqlReader,
  segmentId: number,
  side: '<=' | '>=',
  id: number
): Promise<{ id: number; ts: number } | null> {
  return firstRow(
    reader,
    `SELECT id, ts FROM points WHERE segmentId = ? AND accepted = 1 AND id ${side} ?
     ORDER BY id ${side === '<=' ? 'DESC' : 'ASC'} LIMIT 1`,
    [segmentId, id]
  );
}

/**
 * The neighbouring points between which a segment passes a time: it starts before `ts` and ends
 * at or after it. They are found by halving, since points have no index by time.
 */
export async function findCrossing(
  reader: SqlReader,
  segmentId: number,
  ts: number
): Promise<Record<'before' | 'after', { id: number; ts: number }>> {
  const pointUpTo = async (id: number) =>
    (await readPointNear(reader, segmentId, '<=', id))!;
  let { firstId: lowId, lastId: highId } = await readExtent(reader, segmentId);
  while (highId - lowId > 1) {
    const middleId = Math.floor((lowId + highId) / 2);
    const point = await pointUpTo(middleId);
    if (point.ts >= ts) highId = point.id;
    else lowId = middleId;
  }
  return { before: await pointUpTo(lowId), after: await pointUpTo(highId) };
}

/**
 * Moves the border between two parts of a segment, so that the later starts at a point id.
 * Points keep their ids and cells stay as they are. A part that is left empty goes.
 */
async function moveBorder(
  tx: Transaction,
  earlier: Segment,
  later: Segment,
  borderId: number
): Promise<void> {
  const forward = await readPointNear(tx, later.id, '<=', borderId - 1);
  const [giver, taker] = forward ? [later, earlier] : [earlier, later];
  const range = forward ? [0, borderId - 1] : [borderId, LAST_ID];
  const fromPointId = (await readPointNear(tx, giver.id, '>=', range[0]))!.id;
  const toPointId = (await readPointNear(tx, giver.id, '<=', range[1]))!.id;
  const nextPoint = await readPointNear(tx, later.id, '>=', toPointId + 1);

  await tx.run(
    'UPDATE points SET segmentId = ? WHERE segmentId = ? AND accepted IN (0, 1) AND id BETWEEN ? AND ?',
    [taker.id, giver.id, ...range]
  );
  const lead = await readPointNear(tx, earlier.id, '<=', LAST_ID);
  await tx.run('UPDATE segments SET leadPointId = ? WHERE id = ?', [
    lead?.id ?? earlier.leadPointId,
    later.id,
  ]);
  await moveStamps(
    tx,
    { segmentId: giver.id, fromPointId, toPointId },
    taker.id
  );
  for (const segment of [earlier, later])
    for (const pointId of [fromPointId, toPointId, nextPoint?.id ?? toPointId])
      await restampAround(tx, segment, pointId);

  await addToBacklog(tx, [
    { segmentId: earlier.id, fromPointId },
    { segmentId: later.id, fromPointId },
  ]);
  await retimeSegments(tx, [earlier.id, later.id]);
  if (giver.edited) await markEdited(tx, [taker.id]);
  await tx.run(
    'DELETE FROM segments WHERE id = ? AND NOT EXISTS (SELECT 1 FROM points WHERE segmentId = segments.id)',
    [giver.id]
  );
  tx.changed(FOOTPRINTS_TOPIC);
}

/**
 * One short step in splitting a segment before an accepted point other than its first. The
 * shorter side moves, to the part that an earlier step began if `isSamePart` holds for their facing times.
 */
export async function splitStep(
  tx: Transaction,
  segmentId: number,
  atId: number,
  isSamePart: (ts: number, otherTs: number) => boolean
): Promise<void> {
  const segment = await readExtent(tx, segmentId);
  const { firstId, lastId } = segment;
  const movesHead = isHeadShorter(segment, atId);
  const pair = await firstRow<Pair>(
    tx,
    `${SELECT_PAIRS} AND ${movesHead ? 'b' : 'a'}.id = ?`,
    [segmentId]
  );
  const next =
    pair && (await readExtent(tx, movesHead ? pair.earlierId : pair.laterId));
  const isBegun =
    next &&
    (movesHead
      ? isSamePart(next.endTs, segment.startTs)
      : isSamePart(next.startTs, segment.endTs));
  const other = isBegun ? next : await insertSegmentLike(tx, segment);
  await (movesHead
    ? moveBorder(
        tx,
        other,
        segment,
        Math.min(atId, firstId + POINT_IDS_PER_SHIFT)
      )
    : moveBorder(
        tx,
        segment,
        other,
        Math.max(atId, lastId - POINT_IDS_PER_SHIFT)
      ));
}

/** Parts a segment for good before an accepted point other than its first, with no line between. The shorter side moves. */
export async function breakSegment(
  tx: Transaction,
  segmentId: number,
  atId: number
): Promise<Pair> {
  const segment = await readExtent(tx, segmentId);
  const other = await insertSegmentLike(tx, segment);
  const [earlier, later] = isHeadShorter(segment, atId)
    ? [other, segment]
    : [segment, other];
  await moveBorder(tx, earlier, later, atId);
  await dropLead(tx, later.id);
  return { earlierId: earlier.id, laterId: later.id };
}

/** Makes one segment, with a line between, of two of the same trip or none whose ids follow each other. It gives its id. */
export async function joinSegments(
  tx: Transaction,
  earlierId: number,
  laterId: number
): Promise<number> {
  await dropLead(tx, laterId);
  const earlier = await readExtent(tx, earlierId);
  const later = await readExtent(tx, laterId);
  const movesEarlier =
    earlier.stretchId === later.stretchId &&
    earlier.homeStretchId === later.homeStretchId &&
    earlier.lastId - earlier.firstId < later.lastId - later.firstId;
  await moveBorder(tx, earlier, later, movesEarlier ? 0 : LAST_ID);
  const segmentId = movesEarlier ? laterId : earlierId;
  const points = await readPath(tx, segmentId, earlier.lastId, later.firstId);
  await extendFog(tx, [{ segmentId, tripId: earlier.tripId, points }]);
  return segmentId;
}

/** One short step in making split segments whole where their parts have one owner again. It says whether any were left. */
export async function mergeStep(tx: Transaction): Promise<boolean> {
  const pair = await firstRow<Pair>(tx, `${SELECT_PAIRS} LIMIT 1`);
  if (!pair) return false;
  const earlier = await readExtent(tx, pair.earlierId);
  const later = await readExtent(tx, pair.laterId);
  const toEnd = later.firstId + POINT_IDS_PER_SHIFT;
  const toStart = earlier.lastId - POINT_IDS_PER_SHIFT;
  if (later.lastId - later.firstId <= earlier.lastId - earlier.firstId)
    await moveBorder(
      tx,
      earlier,
      later,
      toEnd > later.lastId ? LAST_ID : toEnd
    );
  else
    await moveBorder(
      tx,
      earlier,
      later,
      toStart > earlier.firstId ? toStart : 0
    );
  return true;
}
