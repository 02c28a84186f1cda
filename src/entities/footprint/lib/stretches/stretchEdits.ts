import type { SqlWriter } from '@/shared/db/sql';

import type { Segment } from '../footprint';
import {
  openStretch,
  readUnsealedStretches,
  type Stretch,
} from './stretchStore';

/**
 * A stretch that still takes fixes remembers its last point, which an edit may remove. So those
 * of these segments are sealed, and always-on goes on in a new one. Call it before points change.
 */
export async function closeStretchesForEdit(
  writer: SqlWriter,
  segments: readonly Segment[]
): Promise<void> {
  for (const stretch of await readUnsealedStretches(writer)) {
    const isEdited = segments.some(({ stretchId, tripId }) =>
      tripId === null ? stretchId === stretch.id : tripId === stretch.tripId
    );
    if (!isEdited) continue;
    const toTs = stretch.toTs ?? (await readNewestTs(writer, stretch));
    await writer.run(
      'UPDATE stretches SET memory = NULL, toTs = ? WHERE id = ?',
      [toTs, stretch.id]
    );
    // Not from now: fixes that are still on their way belong in it, and repeats of deleted ones do not.
    if (stretch.toTs === null)
      await openStretch(writer, { ...stretch, fromTs: toTs + 1 });
  }
}

async function readNewestTs(
  writer: SqlWriter,
  { id }: Stretch
): Promise<number> {
  const [{ ts }] = await writer.all<{ ts: number }>(
    'SELECT max(endTs) AS ts FROM segments WHERE stretchId = ?',
    [id]
  );
  return ts;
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
