import {
  appendPoints,
  markEdited,
  type NewPoint,
  type NewSegment,
} from '@/entities/footprint/lib/writing/pointWriter';
import { unsettleTrip } from '@/entities/footprint/lib/moving/tripSpan';
import { REGIONS_WANTED_TOPIC } from '@/entities/region/lib/region';
import type { Transaction } from '@/shared/db/database';
import { firstRow } from '@/shared/db/sql';

import { FIELDS, LAT, LINK, LON, TS } from '../reading/trackPoints';
import { ImportLink } from '../shaping/gaps';
import { takeBatches, type TakenBatch } from './importBatches';
import { IMPORTS_TOPIC, updateImport, type Import } from './importStore';
import { makeCard, readOutingFrom, updateOuting } from './outings';

interface Card {
  tripId: number;
  /** One for each of its track's lines. */
  stretchIds: number[];
}

const SELECT_SETTLING = `
  SELECT * FROM imports WHERE state = 'published' AND NOT isHeld
  AND EXISTS (SELECT 1 FROM import_batches WHERE importId = imports.id) ORDER BY id LIMIT 1`;

const readTripId = (tx: Transaction, importId: number, trackNo: number) =>
  firstRow<{ tripId: number | null }>(
    tx,
    'SELECT tripId FROM import_outings WHERE importId = ? AND trackNo = ?',
    [importId, trackNo]
  );

/** A card is made with its track's first batch. One that was kept from a replaced import is there already. */
async function cardOf(
  tx: Transaction,
  { id, addsTrips }: Import,
  { trackNo, lineCount }: TakenBatch,
  tripId: number | null
): Promise<Card | null> {
  if (tripId === null)
    return addsTrips && lineCount === 0
      ? makeCard(tx, id, (await readOutingFrom(tx, id, trackNo))!.outing)
      : null;
  const stretches = await tx.all<{ id: number }>(
    'SELECT id FROM stretches WHERE tripId = ? ORDER BY id',
    [tripId]
  );
  return { tripId, stretchIds: stretches.map((stretch) => stretch.id) };
}

/** By its last point, since adjusting a card meanwhile makes newer segments of the same import. */
async function readOpenSegmentId(
  tx: Transaction,
  { id, lastPointId }: Import
): Promise<number | null> {
  const [{ segmentId }] = await tx.all<{ segmentId: number | null }>(
    `SELECT iif(? IS NULL, (SELECT max(id) FROM segments WHERE importId = ?),
       (SELECT segmentId FROM points WHERE id = ?)) AS segmentId`,
    [lastPointId, id, lastPointId]
  );
  return segmentId;
}

/** Gives the ids of the first and last points that it stored. */
async function addPoints(
  tx: Transaction,
  file: Import,
  batches: TakenBatch[],
  card: Card | null
): Promise<[fromId: number, toId: number]> {
  const additions: { segment: number | NewSegment; points: NewPoint[] }[] = [];
  const isJoined: boolean[] = [];
  for (const { points, lineCount } of batches) {
    let line = lineCount - 1;
    for (let at = 0; at < points.length; at += FIELDS) {
      const link = points[at + LINK];
      if (link === ImportLink.break) line++;
      const joins = link === ImportLink.shortGap && file.joinsGaps === 1;
      const goesOn = joins || link === ImportLink.line;
      if (!goesOn || additions.length === 0)
        additions.push({
          segment: (goesOn && (await readOpenSegmentId(tx, file))) || {
            source: 'import',
            importId: file.id,
            tripId: card?.tripId ?? null,
            stretchId:
              card?.stretchIds[line] ?? card?.stretchIds.at(-1) ?? null,
            edited: 0,
          },
          points: [],
        });
      additions[additions.length - 1].points.push({
        lat: points[at + LAT],
        lon: points[at + LON],
        ts: points[at + TS],
        accuracyM: null,
        speedMps: null,
        accepted: 1,
      });
      isJoined.push(joins);
    }
  }
  const stored = await appendPoints(tx, additions);
  const joined = stored.filter((_, index) => isJoined[index]);
  if (joined.length > 0)
    await markEdited(tx, [
      ...new Set(joined.map(({ segmentId }) => segmentId)),
    ]);
  return [stored[0].id, stored.at(-1)!.id];
}

/** One short step in turning batches into footprints. After one that ends a card, `settleTrips` gives it its figures. */
export async function addStep(
  tx: Transaction
): Promise<{ batchCount: number; endsCard: boolean } | null> {
  const file = await firstRow<Import>(tx, SELECT_SETTLING);
  if (!file) return null;
  const batches = await takeBatches(
    tx,
    file.id,
    async (trackNo) => (await readTripId(tx, file.id, trackNo)) !== null
  );
  const [{ trackNo, lineCount, endsTrack }] = batches;
  const outing = await readTripId(tx, file.id, trackNo);
  const card = outing && (await cardOf(tx, file, batches[0], outing.tripId));
  const [fromId, toId] = await addPoints(tx, file, batches, card);

  await updateImport(tx, file.id, { lastPointId: toId });
  if (outing && lineCount === 0)
    await updateOuting(tx, file.id, trackNo, 'fromPointId', fromId);
  if (outing && endsTrack)
    await updateOuting(tx, file.id, trackNo, 'toPointId', toId);
  if (card && endsTrack) await unsettleTrip(tx, card.tripId);
  if (batches.at(-1)!.endsTrack) tx.changed(IMPORTS_TOPIC);
  tx.changed(REGIONS_WANTED_TOPIC);
  return { batchCount: batches.length, endsCard: card !== null && endsTrack };
}
