import { cellCenter, CELLS_PER_AXIS } from '@/entities/fog/lib/grid';
import type { SqlReader } from '@/shared/db/sql';
import type { Bounds, LatLon } from '@/shared/geo/sphere';

/** So much is framed however near each other the places are, so that it still reads as the world. */
const LEAST = { widthDeg: 200, south: -35, north: 62 };
/** Keeps a place clear of the screen's edge. */
const MARGIN_DEG = 6;

/** One place in each area that the user has been to. */
export async function readWalkedPlaces(reader: SqlReader): Promise<LatLon[]> {
  const rows = await reader.all<{ cell: number }>(
    `SELECT (SELECT min(cell) FROM region_cells WHERE regionId = id) AS cell
     FROM region_visits WHERE cell IS NOT NULL`
  );
  return rows.map(({ cell }) =>
    cellCenter({
      row: Math.floor(cell / CELLS_PER_AXIS),
      col: cell % CELLS_PER_AXIS,
    })
  );
}

/** Holds every place, by the shortest way round the globe. It is in whole degrees, so that it seldom changes. */
export function frameWorld(places: readonly LatLon[]): Bounds {
  const lons = places.map(({ lon }) => Math.round(lon)).sort((a, b) => a - b);
  const lats = places.map(({ lat }) => Math.round(lat));
  let [west, east] = [lons[0] ?? 0, lons.at(-1) ?? 0];
  for (let at = 1; at < lons.length; at++)
    if (lons[at - 1] + 360 - lons[at] < east - west)
      [west, east] = [lons[at], lons[at - 1] + 360];
  const marginDeg = Math.max(MARGIN_DEG, (LEAST.widthDeg - (east - west)) / 2);
  return {
    west: west - marginDeg,
    east: east + marginDeg,
    south: Math.min(LEAST.south, ...lats),
    north: Math.max(LEAST.north, ...lats),
  };
}
