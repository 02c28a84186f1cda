import type { SqlReader, SqlWriter } from '@/shared/db/sql';

import type { Segment } from '../footprint';
import type { Span } from '../span';
import { readUnsealedStretches, type Stretch } from './stretchStore';

/** Always-on's move from a sealed stretch, whose newest point had this time, to a new one. */
export interface Handover {
  sealedId: number;
  nextId: number;
  newestTs: number;
}

/**
 * The rules may still take back a stretch's last points, which an edit may move or remove. So the
 * stretches of these segments are sealed. Always-on goes on in a new one with all that it
 * remembers, since its newest fixes are not points yet. Call it before points change.
 */
export async function closeStretchesForEdit(
  writer: SqlWriter,
  segments: readonly Segment[]
): Promise<Handover[]> {
  const handovers: Handover[] = [];
  for (const stretch of await readUnsealedStretches(writer)) {
    const isEdited = segments.some(({ stretchId, tripId }) =>
      tripId === null ? stretchId === stretch.id : tripId === stretch.tripId
    );
    if (!isEdited) continue;
    const newestTs = await readNewestTs(writer, stretch);
    const goesOn = stretch.tripId === null || stretch.toTs === null;
    await writer.run(
      'UPDATE stretches SET memory = NULL, toTs = ? WHERE id = ?',
      [goesOn ? newestTs : stretch.toTs, stretch.id]
    );
    if (!goesOn) continue;
    // Not from now: fixes that are still on their way belong in it, and repeats of deleted ones do not.
    const [{ id }] = await writer.all<{ id: number }>(
      `INSERT INTO stretches (tripId, fromTs, toTs, clockShiftMs, memory)
       VALUES (?, ?, ?, ?, ?) RETURNING id`,
      [
        stretch.tripId,
        newestTs + 1,
        stretch.toTs,
        stretch.clockShiftMs,
        stretch.tripId === null ? stretch.memory : '',
      ]
    );
    handovers.push({ sealedId: stretch.id, nextId: id, newestTs });
  }
  return handovers;
}

/** After an edit: if it spared always-on's newest point, the line goes on from there. */
export async function carryLinesOver(
  writer: SqlWriter,
  handovers: readonly Handover[]
): Promise<void> {
  for (const { sealedId, nextId, newestTs } of handovers)
    await writer.run(
      `UPDATE segments SET stretchId = ? WHERE id = (
         SELECT max(id) FROM segments WHERE stretchId = ? AND +endTs = ? AND +leadPointId IS NULL)`,
      [nextId, sealedId, newestTs]
    );
}

async function readNewestTs(
  writer: SqlWriter,
  { id, fromTs }: Stretch
): Promise<number> {
  const [{ ts }] = await writer.all<{ ts: number | null }>(
    `SELECT max(endTs) AS ts FROM segments WHERE stretchId = ?
     AND EXISTS (SELECT 1 FROM points WHERE segmentId = segments.id AND accepted = 1)`,
    [id]
  );
  return ts ?? fromTs - 1;
}

type Timed = Pick<Segment, 'importId' | 'stretchId' | 'startTs' | 'endTs'>;

/**
 * Distance runs between neighbouring segments of one stretch. A join can span two, so this gives
 * a finished trip's segments, in order, stretches that differ exactly where a pause lies between.
 */
export async function labelByPauses(
  reader: SqlReader,
  tripId: number,
  segments: readonly Timed[]
): Promise<number[]> {
  const stretches = await reader.all<Span & { id: number }>(
    'SELECT id, fromTs, toTs FROM stretches WHERE tripId = ? ORDER BY id',
    [tripId]
  );
  const byId = new Map(stretches.map((stretch) => [stretch.id, stretch]));
  // An import's stretches are its file's segments, whose times can touch or overlap.
  function stretchAt({ importId, stretchId }: Timed, ts: number): number {
    const own = importId !== null && byId.get(stretchId!);
    return own && own.fromTs <= ts && ts <= own.toTs
      ? own.id
      : stretches.find(({ toTs }) => ts <= toTs)!.id;
  }
  let label = 0;
  return segments.map((segment, at) => {
    const before = segments[at - 1];
    const own = stretchAt(segment, segment.startTs);
    if (!before || stretchAt(before, before.endTs) !== own) label = own;
    return label;
  });
}

export async function relabelStretches(
  writer: SqlWriter,
  tripId: number,
  segments: readonly Segment[]
): Promise<void> {
  const labels = await labelByPauses(writer, tripId, segments);
  for (const [at, { id, stretchId }] of segments.entries())
    if (labels[at] !== stretchId)
      await writer.run('UPDATE segments SET stretchId = ? WHERE id = ?', [
        labels[at],
        id,
      ]);
}
