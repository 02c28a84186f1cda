import simplify from 'simplify-js';

import type { Atlas } from '@/entities/region/lib/atlas';
import { unpackCells, type PassRow } from '@/entities/region/lib/passStore';
import type { Database } from '@/shared/db/database';
import { firstRow, type SqlReader } from '@/shared/db/sql';
import { METRES_PER_DEGREE, type LatLon } from '@/shared/geo/sphere';
import { createPace } from '@/shared/time/pace';

export type Street = [lon: number, lat: number][];

const PASSES_PER_PAGE = 32;
/** An area with more cells than this is drawn from a share of its points. */
const CELLS_IN_FULL_DETAIL = 30_000;
const TOLERANCE_DEG = 4 / METRES_PER_DEGREE;

type PassPoint = LatLon & { passId: number };

/** Every nth of each pass's points, with its last and the one before it so that the blocks of a segment join up. */
function readPassPoints(
  reader: SqlReader,
  passIds: number[],
  nth: number
): Promise<PassPoint[]> {
  return reader.all(
    `SELECT pass.id AS passId, lat, lon
     FROM json_each(?) CROSS JOIN region_passes pass ON pass.id = value
     CROSS JOIN points p ON p.segmentId = pass.segmentId AND accepted = 1 AND p.id <= toPointId
       AND p.id >= coalesce((SELECT max(id) FROM points
         WHERE segmentId = pass.segmentId AND accepted = 1 AND id < pass.fromPointId), 0)
       AND (p.id % ${nth} = 0 OR p.id <= pass.fromPointId OR p.id = toPointId)
     ORDER BY pass.id, p.id`,
    [JSON.stringify(passIds)]
  );
}

/** Lines through the points that lie in the area. A lone point is a line to itself. */
async function toStreets(
  atlas: Atlas,
  points: PassPoint[],
  regionId: string
): Promise<Street[]> {
  const places = await atlas.placesOf(points);
  const runs: { x: number; y: number }[][] = [];
  let runPassId: number | null = null;
  points.forEach(({ passId, lat, lon }, index) => {
    const isInside = places[index]?.[0].id === regionId;
    if (isInside && passId !== runPassId) runs.push([]);
    if (isInside) runs[runs.length - 1].push({ x: lon, y: lat });
    runPassId = isInside ? passId : null;
  });
  return runs.map((run) =>
    (run.length > 1 ? simplify(run, TOLERANCE_DEG) : [run[0], run[0]]).map(
      ({ x, y }) => [x, y]
    )
  );
}

/**
 * The routes taken in an area. Those that broke most new ground come first, and it stops
 * once every cell is covered, so a street walked daily for years is read only a few times.
 */
export async function readStreets(
  db: Database,
  atlas: Atlas,
  regionId: string,
  onProgress?: (share: number) => void
): Promise<Street[]> {
  const visit = await db.read((reader) =>
    firstRow<{ cellCount: number }>(
      reader,
      'SELECT cellCount FROM region_visits WHERE id = ?',
      [regionId]
    )
  );
  const cellCount = visit?.cellCount ?? 0;
  const nth = Math.ceil(cellCount / CELLS_IN_FULL_DETAIL);
  const pace = createPace();
  const covered = new Set<number>();
  const streets: Street[] = [];
  let last = { newGround: Number.MAX_SAFE_INTEGER, id: 0 };
  while (covered.size < cellCount) {
    const points = await db.read(async (reader) => {
      const passes = await reader.all<PassRow & { id: number }>(
        `SELECT id, newGround, cells FROM region_passes WHERE regionId = ? AND (newGround, id) < (?, ?)
         ORDER BY newGround DESC, id DESC LIMIT ${PASSES_PER_PAGE * Math.min(nth, 4)}`,
        [regionId, last.newGround, last.id]
      );
      if (passes.length === 0) return null;
      last = passes[passes.length - 1];
      const telling = passes.filter(({ cells }) => {
        const countBefore = covered.size;
        for (const cell of unpackCells(cells)) covered.add(cell);
        return covered.size > countBefore;
      });
      return readPassPoints(
        reader,
        telling.map(({ id }) => id),
        nth
      );
    });
    if (!points) break;
    streets.push(...(await toStreets(atlas, points, regionId)));
    onProgress?.(covered.size / cellCount);
    await pace();
  }
  return streets;
}
