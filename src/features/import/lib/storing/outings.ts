import type { Span } from '@/entities/footprint/lib/span';
import { makeTrip } from '@/entities/footprint/lib/moving/tripSpan';
import type { Transaction } from '@/shared/db/database';
import { insertRows } from '@/shared/db/insertRows';
import { firstRow, type SqlReader, type SqlWriter } from '@/shared/db/sql';
import type { Bounds, LatLon } from '@/shared/geo/sphere';
import { utcOffsetMinAt } from '@/shared/time/zones';

import { findTwinTrip } from './twins';

/** A timed track, with all that its card is made from. */
export interface Outing extends Span {
  trackNo: number;
  title: string | null;
  /** The file's own segments. The time between them is a pause. */
  lines: Span[];
  start: LatLon;
  end: LatLon;
  bounds: Bounds;
}

export interface StoredOuting {
  outing: Outing;
  tripId: number | null;
  /** The ids that its points were given. Null for an import from 0.1.1. */
  fromPointId: number | null;
  toPointId: number | null;
}

export function saveOutings(
  writer: SqlWriter,
  importId: number,
  outings: readonly Outing[]
): Promise<void> {
  return insertRows(
    writer,
    'import_outings',
    ['importId', 'trackNo', 'outing'],
    outings.map((outing) => ({
      importId,
      trackNo: outing.trackNo,
      outing: JSON.stringify(outing),
    }))
  );
}

/** The first one of an import from this track on. */
export async function readOutingFrom(
  reader: SqlReader,
  importId: number,
  trackNo: number
): Promise<StoredOuting | null> {
  const row = await firstRow<Omit<StoredOuting, 'outing'> & { outing: string }>(
    reader,
    'SELECT * FROM import_outings WHERE importId = ? AND trackNo >= ? ORDER BY trackNo LIMIT 1',
    [importId, trackNo]
  );
  return row && { ...row, outing: JSON.parse(row.outing) };
}

export async function updateOuting(
  writer: SqlWriter,
  importId: number,
  trackNo: number,
  column: Exclude<keyof StoredOuting, 'outing'>,
  value: number
): Promise<void> {
  await writer.run(
    `UPDATE import_outings SET ${column} = ? WHERE importId = ? AND trackNo = ?`,
    [value, importId, trackNo]
  );
}

/** Makes an outing's card, with no points yet, unless the same activity has one. */
export async function makeCard(
  tx: Transaction,
  importId: number,
  outing: Outing
): Promise<{ tripId: number; stretchIds: number[] } | null> {
  if ((await findTwinTrip(tx, outing)) !== null) return null;
  const card = await makeTrip(tx, {
    origin: 'imported',
    title: outing.title,
    stretches: outing.lines,
    startUtcOffsetMin: utcOffsetMinAt(outing.start, outing.fromTs),
    endUtcOffsetMin: utcOffsetMinAt(outing.end, outing.toTs),
  });
  await updateOuting(tx, importId, outing.trackNo, 'tripId', card.tripId);
  return card;
}
