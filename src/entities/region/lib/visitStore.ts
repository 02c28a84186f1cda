import type { Transaction } from '@/shared/db/database';
import type { SqlReader } from '@/shared/db/sql';

import { REGIONS_TOPIC, type Place, type RegionVisit } from './region';

export interface Gain {
  place: Place;
  firstTs: number;
  lastTs: number;
  cellCount: number;
}

/** Counts each gain for its area and for all that hold it. */
export async function widenVisits(
  tx: Transaction,
  gains: readonly Gain[]
): Promise<void> {
  const visits = gains.flatMap(({ place, ...gain }) =>
    place.map((region) => ({ ...region, ...gain }))
  );
  await tx.run(
    `INSERT INTO region_visits
     SELECT value ->> 'id', value ->> 'level', value ->> 'parentId', value ->> 'name',
       value ->> 'countryCode', value ->> 'firstTs', value ->> 'lastTs', value ->> 'cellCount'
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET firstTs = min(firstTs, excluded.firstTs),
       lastTs = max(lastTs, excluded.lastTs), cellCount = cellCount + excluded.cellCount`,
    [JSON.stringify(visits)]
  );
  tx.changed(REGIONS_TOPIC);
}

/** An end of a region's time, from its own passes and its children's visits. */
const timeLeft = (end: 'min' | 'max', column: string): string =>
  `(SELECT ${end}(ts) FROM (
     SELECT ${end}(${column}) AS ts FROM region_passes WHERE regionId = visit.id UNION ALL
     SELECT ${end}(${column}) FROM region_visits WHERE parentId = visit.id))`;

/** Call it once the area's lost passes are deleted. */
export async function narrowVisits(
  tx: Transaction,
  regionId: string,
  lostCellCount: number
): Promise<void> {
  for (let id: string | null = regionId; id;) {
    const [visit]: Pick<RegionVisit, 'parentId' | 'cellCount'>[] = await tx.all(
      `UPDATE region_visits AS visit SET cellCount = cellCount - ?,
         firstTs = ${timeLeft('min', 'firstTs')}, lastTs = ${timeLeft('max', 'lastTs')}
       WHERE id = ? RETURNING parentId, cellCount`,
      [lostCellCount, id]
    );
    if (visit.cellCount === 0)
      await tx.run('DELETE FROM region_visits WHERE id = ?', [id]);
    id = visit.parentId;
  }
  tx.changed(REGIONS_TOPIC);
}

/** Every visited region: countries, then subdivisions, then local areas. */
export function readVisits(reader: SqlReader): Promise<RegionVisit[]> {
  return reader.all(
    `SELECT * FROM region_visits
     ORDER BY parentId IS NOT NULL, parentId IS NOT countryCode, id`
  );
}

/** The places that a trip passed through, in the order in which it reached them. None until all are known. */
export async function readTripPlaces(
  reader: SqlReader,
  tripId: number
): Promise<Place[]> {
  // Steps from area to area through the index, so a long trip costs no more than a short one.
  const rows = await reader.all<RegionVisit & { step: string }>(
    `WITH RECURSIVE
       passed (id) AS (
         SELECT '' UNION ALL
         SELECT (SELECT min(regionId) FROM region_passes WHERE tripId = ? AND regionId > passed.id)
         FROM passed WHERE id IS NOT NULL),
       chain (step, id, depth, reachedTs) AS (
         SELECT id, id, 0, (SELECT min(firstTs) FROM region_passes WHERE tripId = ? AND regionId = passed.id)
         FROM passed UNION ALL
         SELECT step, parentId, depth + 1, reachedTs FROM chain JOIN region_visits USING (id))
     SELECT step, region_visits.* FROM chain CROSS JOIN region_visits USING (id)
     WHERE NOT EXISTS (SELECT 1 FROM segments s CROSS JOIN region_backlog ON segmentId = s.id WHERE s.tripId = ?)
     ORDER BY reachedTs, step, depth`,
    [tripId, tripId, tripId]
  );
  const places = new Map<string, RegionVisit[]>();
  for (const { step, ...region } of rows)
    places.set(step, [...(places.get(step) ?? []), region]);
  return [...places.values()];
}
