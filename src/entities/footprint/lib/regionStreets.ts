import simplify from 'simplify-js';

import { bundledAtlas } from '@/entities/region/lib/bundledAtlas';
import { unpackCells, type PassRow } from '@/entities/region/lib/passStore';
import type { Database } from '@/shared/db/database';
import { firstRow, type SqlReader } from '@/shared/db/sql';
import { METRES_PER_DEGREE, type LatLon } from '@/shared/geo/sphere';

export type Street = [lon: number, lat: number][];

const PASSES_PER_PAGE = 32;
const TOLERANCE_DEG = 4 / METRES_PER_DEGREE;

type PassPoint = LatLon & { passId: number };

/** Each pass's points, from the one before it so that the blocks of a segment join up. */
function readPassPoints(
  reader: SqlReader,
  passIds: number[]
): Promise<PassPoint[]> {
  return reader.all(
    `SELECT pass.id AS passId, lat, lon
     FROM json_each(?) CROSS JOIN region_passes pass ON pass.id = value
     CROSS JOIN points p ON p.segmentId = pass.segmentId AND accepted = 1 AND p.id <= toPointId
       AND p.id >= coalesce((SELECT max(id) FROM points
         WHERE segmentId = pass.segmentId AND accepted = 1 AND id < pass.fromPointId), 0)
     ORDER BY pass.id, p.id`,
    [JSON.stringify(passIds)]
  );
}

/** Lines through the points that lie in the area. A lone point is a line to itself. */
async function toStreets(
  points: PassPoint[],
  regionId: string
): Promise<Street[]> {
  const places = await bundledAtlas().placesOf(points);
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
  regionId: string
): Promise<Street[]> {
  const visit = await db.read((reader) =>
    firstRow<{ cellCount: number }>(
      reader,
      'SELECT cellCount FROM region_visits WHERE id = ?',
      [regionId]
    )
  );
  const covered = new Set<number>();
  const streets: Street[] = [];
  for (
    let offset = 0;
    covered.size < (visit?.cellCount ?? 0);
    offset += PASSES_PER_PAGE
  ) {
    const points = await db.read(async (reader) => {
      const passes = await reader.all<PassRow & { id: number }>(
        `SELECT id, cells FROM region_passes WHERE regionId = ?
         ORDER BY newGround DESC, id DESC LIMIT ${PASSES_PER_PAGE} OFFSET ${offset}`,
        [regionId]
      );
      const telling = passes.filter(({ cells }) => {
        const countBefore = covered.size;
        for (const cell of unpackCells(cells)) covered.add(cell);
        return covered.size > countBefore;
      });
      return passes.length > 0
        ? readPassPoints(
            reader,
            telling.map(({ id }) => id)
          )
        : null;
    });
    if (!points) break;
    streets.push(...(await toStreets(points, regionId)));
    await new Promise((resolve) => setTimeout(resolve));
  }
  return streets;
}
