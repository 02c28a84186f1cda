import type { MediaItem } from '@/entities/media/lib/mediaItem';
import type { Database } from '@/shared/db/database';
import type { SqlReader } from '@/shared/db/sql';
import { boundsAround } from '@/shared/geo/bounds';
import type { Bounds } from '@/shared/geo/sphere';
import { createPace } from '@/shared/time/pace';

import type { Import } from './storing/importStore';
import { HAS_OWN_TIMES } from './storing/oldOutings';

export interface PastImport extends Pick<
  Import,
  'id' | 'fileName' | 'importedAt' | 'pointCount'
> {
  status: 'settled' | 'settling' | 'held' | 'removing';
  tripCount: number;
  /** It has timed tracks with no card. */
  canAddTrips: 0 | 1;
}

const SEGMENTS_PER_PAGE = 200;
const AMONG_IDS = 'IN (SELECT value FROM json_each(?))';

/** Newest first. One that was cancelled, or that another replaces, counts no points and is not among them. */
export function readPastImports(reader: SqlReader): Promise<PastImport[]> {
  return reader.all(
    `SELECT id, fileName, importedAt, pointCount,
       CASE WHEN state = 'dropped' THEN 'removing'
         WHEN NOT EXISTS (SELECT 1 FROM import_batches WHERE importId = i.id) THEN 'settled'
         WHEN isHeld THEN 'held' ELSE 'settling' END AS status,
       (SELECT count(tripId) FROM import_outings WHERE importId = i.id) AS tripCount,
       iif(knowsOutings,
         EXISTS (SELECT 1 FROM import_outings WHERE importId = i.id AND +tripId IS NULL),
         EXISTS (SELECT 1 FROM segments s WHERE importId = i.id AND ${HAS_OWN_TIMES})) AS canAddTrips
     FROM imports i
     WHERE state = 'published' OR (state = 'dropped' AND pointCount > 0)
     ORDER BY id DESC`
  );
}

/** The cards that these imports have made, with the photos and videos on them. */
export async function readImportCards(
  reader: SqlReader,
  importIds: readonly number[]
): Promise<{ tripCount: number; media: MediaItem[] }> {
  const cards = `SELECT tripId FROM import_outings WHERE importId ${AMONG_IDS} AND +tripId IS NOT NULL`;
  const params = [JSON.stringify(importIds)];
  return {
    tripCount: (await reader.all(cards, params)).length,
    media: await reader.all(
      `SELECT * FROM media_items WHERE tripId IN (${cards})`,
      params
    ),
  };
}

type Edges = Bounds & {
  lastId: number | null;
  shiftedWest: number;
  shiftedEast: number;
};

/** Where these imports' footprints lie. It reads one point in each tile of their fog, and not every point. */
export async function readImportBounds(
  db: Database,
  importIds: readonly number[]
): Promise<Bounds | null> {
  const pace = createPace();
  const pages: Edges[] = [];
  for (const importId of importIds)
    for (let afterId = 0; ; await pace()) {
      const [page] = await db.read((reader) =>
        reader.all<Edges>(
          `SELECT max(s.id) AS lastId, min(lon) AS west, min(lat) AS south, max(lon) AS east, max(lat) AS north,
             min(iif(lon < 0, lon + 360, lon)) AS shiftedWest, max(iif(lon < 0, lon + 360, lon)) AS shiftedEast
           FROM (SELECT id FROM segments WHERE importId = ? AND id > ? ORDER BY id LIMIT ${SEGMENTS_PER_PAGE}) s
           CROSS JOIN fog_visits v ON v.segmentId = s.id CROSS JOIN points p ON p.id IN (v.fromPointId, v.toPointId)`,
          [importId, afterId]
        )
      );
      if (page.lastId === null) break;
      pages.push(page);
      afterId = page.lastId;
    }
  if (pages.length === 0) return null;
  const around = (west: keyof Edges, east: keyof Edges) =>
    boundsAround(
      pages.flatMap((page) => [
        [page[west]!, page.south],
        [page[east]!, page.north],
      ])
    );
  const [plain, across180] = [
    around('west', 'east'),
    around('shiftedWest', 'shiftedEast'),
  ];
  const savedDegrees =
    plain.east - plain.west - (across180.east - across180.west);
  return savedDegrees > 1 ? across180 : plain;
}
