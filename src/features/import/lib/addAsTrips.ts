import { endPointId } from '@/entities/footprint/lib/footprint';
import type { Span } from '@/entities/footprint/lib/span';
import { settleTrips } from '@/entities/footprint/lib/moving/tripMoves';
import { offerSegments } from '@/entities/footprint/lib/moving/tripSpan';
import type { Database, Transaction } from '@/shared/db/database';
import type { SqlReader } from '@/shared/db/sql';
import { createPace } from '@/shared/time/pace';

import { findOldOutings } from './storing/oldOutings';
import {
  IMPORTS_TOPIC,
  readImport,
  updateImport,
  type Import,
} from './storing/importStore';
import {
  makeCard,
  readOutingFrom,
  saveOutings,
  type StoredOuting,
} from './storing/outings';

interface LooseSegment {
  id: number;
  startTs: number;
  endTs: number;
}

/**
 * An outing's segments that no card holds or has trimmed off. Point ids tell it from another
 * track of the same hours. Those beyond the import's last are the editor's.
 */
function readLooseSegments(
  reader: SqlReader,
  file: Import,
  { outing, fromPointId, toPointId }: StoredOuting
): Promise<LooseSegment[]> {
  return reader.all(
    `SELECT id, startTs, endTs FROM (
       SELECT *, ${endPointId('min')} AS firstId
       FROM segments s WHERE startTs BETWEEN ? AND ? AND +importId = ? AND +tripId IS NULL
       AND NOT EXISTS (SELECT 1 FROM stretches WHERE id = s.stretchId AND tripId IS NOT NULL))
     WHERE firstId BETWEEN ? AND ? OR firstId > ? ORDER BY firstId`,
    [
      outing.fromTs,
      outing.toTs,
      file.id,
      fromPointId ?? 0,
      toPointId ?? Number.MAX_SAFE_INTEGER,
      file.lastPointId,
    ]
  );
}

/** For each line, its segments. Lines may overlap in time, so both are walked in the file's order. */
function sortIntoLines(segments: LooseSegment[], lines: Span[]): number[][] {
  const sorted = lines.map((): number[] => []);
  let [line, untilTs] = [0, -Infinity];
  for (const { id, startTs, endTs } of segments) {
    const holdsIt = ({ fromTs, toTs }: Span) =>
      fromTs <= startTs && endTs <= toTs;
    if (startTs < untilTs || !holdsIt(lines[line])) {
      const later = lines.findIndex((span, at) => at > line && holdsIt(span));
      line = later >= 0 ? later : Math.max(0, lines.findIndex(holdsIt));
    }
    sorted[line].push(id);
    untilTs = endTs;
  }
  return sorted;
}

async function addCard(
  tx: Transaction,
  importId: number,
  stored: StoredOuting
): Promise<boolean> {
  const file = await readImport(tx, importId);
  if (file?.state !== 'published' || stored.tripId !== null) return false;
  const segments = await readLooseSegments(tx, file, stored);
  if (segments.length === 0) return false;
  const card = await makeCard(tx, importId, stored.outing);
  if (!card) return false;
  for (const [line, ids] of sortIntoLines(
    segments,
    stored.outing.lines
  ).entries())
    await offerSegments(tx, card.stretchIds[line], ids);
  tx.changed(IMPORTS_TOPIC);
  return true;
}

/** Makes a card of each timed track of a settled import that has none, and says how many it made. */
export async function addAsTrips(
  db: Database,
  importId: number,
  onProgress?: (share: number) => void
): Promise<number> {
  const pace = createPace();
  const file = await db.read((reader) => readImport(reader, importId));
  if (file && !file.knowsOutings) {
    const outings = await findOldOutings(db, file, pace);
    await db.write(async (tx) => {
      await saveOutings(tx, importId, outings);
      await updateImport(tx, importId, { knowsOutings: 1 });
      tx.changed(IMPORTS_TOPIC);
    });
  }
  const tracks = await db.read((reader) =>
    reader.all<{ trackNo: number }>(
      'SELECT trackNo FROM import_outings WHERE importId = ? AND +tripId IS NULL ORDER BY trackNo',
      [importId]
    )
  );
  let madeCount = 0;
  for (const [index, { trackNo }] of tracks.entries()) {
    const isMade = await db.write(async (tx) => {
      const stored = await readOutingFrom(tx, importId, trackNo);
      return stored !== null && addCard(tx, importId, stored);
    });
    if (isMade) madeCount++;
    await settleTrips(db);
    onProgress?.((index + 1) / tracks.length);
    await pace();
  }
  return madeCount;
}
