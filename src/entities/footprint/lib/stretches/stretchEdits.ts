import type { SqlWriter } from '@/shared/db/sql';

import type { Segment } from '../footprint';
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

/**
 * Distance runs between neighbouring segments of one stretch. A join can span two, so this labels
 * a finished trip's segments, given in order, to differ exactly where a pause lies between them.
 */
export async function relabelStretches(
  writer: SqlWriter,
  tripId: number,
  segments: readonly Segment[]
): Promise<void> {
  const stretches = await writer.all<{ id: number; toTs: number }>(
    'SELECT id, toTs FROM stretches WHERE tripId = ? ORDER BY id',
    [tripId]
  );
  const stretchAt = (ts: number) =>
    stretches.find(({ toTs }) => ts <= toTs)!.id;
  let label = 0;
  for (const [at, { id, startTs, stretchId }] of segments.entries()) {
    const own = stretchAt(startTs);
    if (at === 0 || stretchAt(segments[at - 1].endTs) !== own) label = own;
    if (label !== stretchId)
      await writer.run('UPDATE segments SET stretchId = ? WHERE id = ?', [
        label,
        id,
      ]);
  }
}
