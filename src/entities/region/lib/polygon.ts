import polyline from '@mapbox/polyline';

import {
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type Bounds,
  type LatLon,
} from '@/shared/geo/sphere';

import type { ArcRings, Line } from './boundaryFormat';

export type Corner = [lat: number, lon: number];

/** A run of a ring's edges, with a box that lets most tests skip it. */
interface EdgeRun extends Bounds {
  corners: Corner[];
}

export type Polygon = EdgeRun[];

const EDGES_PER_RUN = 32;

export const decodeLine = (line: Line): Corner[] =>
  polyline.decode(line.slice(1), Number(line[0]));

/** Its edges are in no order, which no test here needs. */
export function decodePolygon(rings: ArcRings, arcs: readonly Line[]): Polygon {
  const runs: Polygon = [];
  for (const arc of rings.flat()) {
    const line = decodeLine(arcs[arc < 0 ? ~arc : arc]);
    for (let from = 0; from < line.length - 1; from += EDGES_PER_RUN) {
      const corners = line.slice(from, from + EDGES_PER_RUN + 1);
      const lats = corners.map((corner) => corner[0]);
      const lons = corners.map((corner) => corner[1]);
      runs.push({
        corners,
        west: Math.min(...lons),
        south: Math.min(...lats),
        east: Math.max(...lons),
        north: Math.max(...lats),
      });
    }
  }
  return runs;
}

export const overlap = (a: Bounds, b: Bounds): boolean =>
  a.south <= b.north &&
  a.north >= b.south &&
  a.west <= b.east &&
  a.east >= b.west;

/** The runs that can matter to a point between these latitudes. */
export const sliceBetween = (
  polygon: Polygon,
  { south, north }: Bounds
): Polygon => polygon.filter((run) => run.south <= north && run.north >= south);

/** Counts the edges due east of the point. */
export function holds(polygon: Polygon, { lat, lon }: LatLon): boolean {
  let inside = false;
  for (const { south, north, east, corners } of polygon) {
    if (lat < south || lat > north || lon > east) continue;
    for (let index = 1; index < corners.length; index++) {
      const from = corners[index - 1];
      const to = corners[index];
      if (from[0] > lat === to[0] > lat) continue;
      const share = (lat - from[0]) / (to[0] - from[0]);
      if (lon < from[1] + share * (to[1] - from[1])) inside = !inside;
    }
  }
  return inside;
}

/** To the nearest edge, of those that may enter the box. */
export function edgeDistanceM(
  polygon: Polygon,
  { lat, lon }: LatLon,
  box: Bounds
): number {
  const narrowing = Math.cos(lat * RADIANS_PER_DEGREE);
  let leastSquare = Infinity;
  for (const run of polygon) {
    if (!overlap(run, box)) continue;
    const { corners } = run;
    for (let index = 1; index < corners.length; index++) {
      const x = (corners[index - 1][1] - lon) * narrowing;
      const y = corners[index - 1][0] - lat;
      const dx = (corners[index][1] - lon) * narrowing - x;
      const dy = corners[index][0] - lat - y;
      const along = -(x * dx + y * dy) / (dx * dx + dy * dy || 1);
      const share = along < 0 ? 0 : along > 1 ? 1 : along;
      const square = (x + share * dx) ** 2 + (y + share * dy) ** 2;
      if (square < leastSquare) leastSquare = square;
    }
  }
  return Math.sqrt(leastSquare) * METRES_PER_DEGREE;
}
