import {
  extendFog,
  restoreFog,
  type FogPath,
  type PathPoint,
} from '@/entities/fog/lib/storing/fogWriter';
import { addToBacklog } from '@/entities/region/lib/backlogStore';
import type { Transaction } from '@/shared/db/database';
import { insertRows, nextId } from '@/shared/db/insertRows';

import {
  endPointId,
  FOOTPRINTS_TOPIC,
  type Point,
  type Segment,
} from '../footprint';
import { dropLostLeads, pathsOf, retimeSegments } from './segmentUpkeep';

export type NewPoint = Omit<Point, 'id' | 'segmentId'>;
export type NewSegment = Pick<
  Segment,
  'source' | 'tripId' | 'importId' | 'stretchId' | 'edited'
> &
  Partial<Pick<Segment, 'homeStretchId'>>;

/** Points for the end of one segment: a stored one, by its id, or a new one. */
export interface Addition {
  segment: number | NewSegment;
  points: readonly NewPoint[];
}

/** A segment's accepted points from this id on. */
export interface Cut {
  segmentId: number;
  fromPointId: number;
  /** Its rejected points from this id on go too. Without it they stay. */
  rejectedFromId?: number;
}

export const SEGMENT_COLUMNS = [
  'id',
  'source',
  'tripId',
  'importId',
  'stretchId',
  'startTs',
  'endTs',
  'edited',
  'homeStretchId',
  'leadPointId',
] as const;
export const POINT_COLUMNS = [
  'id',
  'segmentId',
  'lat',
  'lon',
  'accuracyM',
  'speedMps',
  'ts',
  'accepted',
] as const;

/**
 * Stores points, clears their fog and leaves their regions to the backlog. It gives them with
 * their ids, in order. A stored segment may be named only once.
 */
export async function appendPoints(
  tx: Transaction,
  all: readonly Addition[]
): Promise<Point[]> {
  const additions = all.filter(({ points }) => points.length > 0);
  if (additions.length === 0) return [];
  const storedIds = additions
    .map(({ segment }) => segment)
    .filter((segment) => typeof segment === 'number');
  const ends = await readSegmentEnds(tx, storedIds);
  let newSegmentId =
    storedIds.length < additions.length ? await nextId(tx, 'segments') : 0;
  let pointId = await nextId(tx, 'points');
  const segments: Segment[] = [];
  const stored: Point[] = [];
  const paths: FogPath[] = [];
  const starts: Cut[] = [];

  for (const { segment, points } of additions) {
    const isNew = typeof segment !== 'number';
    const segmentId = isNew ? newSegmentId++ : segment;
    const accepted: Point[] = [];
    for (const point of points) {
      const row = { ...point, id: pointId++, segmentId };
      stored.push(row);
      if (row.accepted) accepted.push(row);
    }
    if (isNew) {
      const startTs = (accepted[0] ?? points[0]).ts;
      const endTs = accepted.at(-1)?.ts ?? startTs;
      segments.push({
        homeStretchId: null,
        ...segment,
        id: segmentId,
        startTs,
        endTs,
        leadPointId: null,
      });
    }
    if (accepted.length === 0) continue;
    const { tripId } = isNew ? segment : ends.get(segmentId)!;
    const last = ends.get(segmentId)?.last;
    paths.push({
      segmentId,
      tripId,
      points: last ? [last, ...accepted] : accepted,
    });
    starts.push({ segmentId, fromPointId: accepted[0].id });
  }

  await insertRows(tx, 'segments', SEGMENT_COLUMNS, segments);
  await insertRows(tx, 'points', POINT_COLUMNS, stored);
  if (paths.length === 0) return stored;
  await retimeSegments(tx, storedIds);
  await extendFog(tx, paths);
  await addToBacklog(tx, starts);
  tx.changed(FOOTPRINTS_TOPIC);
  return stored;
}

/** An empty segment with the same owner, for a part of this one's points to move to. */
export async function insertSegmentLike(
  tx: Transaction,
  segment: Segment
): Promise<Segment> {
  const other = { ...segment, id: await nextId(tx, 'segments') };
  await insertRows(tx, 'segments', SEGMENT_COLUMNS, [other]);
  return other;
}

/** Removes points, the segments that this empties, and their fog. The backlog takes back their regions. */
export async function cutSegments(
  tx: Transaction,
  cuts: readonly Cut[]
): Promise<void> {
  if (cuts.length === 0) return;
  const segmentIds = cuts.map(({ segmentId }) => segmentId);
  const cutPoints = (accepted: 0 | 1, from: keyof Cut) =>
    `SELECT p.id FROM cuts CROSS JOIN points p
     ON p.segmentId = cut ->> 'segmentId' AND p.accepted = ${accepted} AND p.id >= cut ->> '${from}'`;
  await tx.run(
    `WITH cuts (cut) AS (SELECT value FROM json_each(?))
     DELETE FROM points WHERE id IN (${cutPoints(1, 'fromPointId')} UNION ALL ${cutPoints(0, 'rejectedFromId')})`,
    [JSON.stringify(cuts)]
  );
  await restoreFog(tx, cuts, pathsOf(tx));
  await dropLostLeads(tx, cuts);
  await addToBacklog(tx, cuts);
  await tx.run(
    `DELETE FROM segments WHERE id IN (SELECT value FROM json_each(?))
     AND NOT EXISTS (SELECT 1 FROM points WHERE segmentId = segments.id)`,
    [JSON.stringify(segmentIds)]
  );
  await retimeSegments(tx, segmentIds);
  tx.changed(FOOTPRINTS_TOPIC);
}

/** Says that the user has changed these segments, or joined their gaps. */
export async function markEdited(
  tx: Transaction,
  segmentIds: readonly number[]
): Promise<void> {
  await tx.run(
    'UPDATE segments SET edited = 1 WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(segmentIds)]
  );
}

async function readSegmentEnds(
  tx: Transaction,
  segmentIds: number[]
): Promise<Map<number, { tripId: number | null; last: PathPoint | null }>> {
  if (segmentIds.length === 0) return new Map();
  const rows = await tx.all<
    PathPoint & { segmentId: number; tripId: number | null }
  >(
    `SELECT s.id AS segmentId, s.tripId, p.id, p.lat, p.lon, p.ts
     FROM json_each(?) CROSS JOIN segments s ON s.id = value
     LEFT JOIN points p ON p.id = ${endPointId('max')}`,
    [JSON.stringify(segmentIds)]
  );
  return new Map(
    rows.map((row) => [
      row.segmentId,
      { tripId: row.tripId, last: row.id === null ? null : row },
    ])
  );
}
