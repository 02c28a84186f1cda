import {
  haversineM,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  unwrapLon,
  type Bounds,
  type LatLon,
} from '@/shared/geo/sphere';

import type { ArcRings, AreaRow, Line } from './boundaryFormat';
import {
  decodePolygon,
  edgeDistanceM,
  holds,
  overlap,
  sliceBetween,
  type Polygon,
} from './polygon';

interface AreaPart extends Bounds {
  id: string;
  rings: ArcRings;
  polygon?: Polygon;
}

/** What decides the area of any point in one cell: those whose border may cross it, then one that covers it. */
interface Survey {
  crossing: { id: string; polygon: Polygon }[];
  coveringId: string | null;
}

export interface Nearest {
  id: string;
  distanceM: number;
}

/** Areas side by side, such as a country's subdivisions. Where two overlap, the earlier wins. */
export interface Layer {
  idAt(point: LatLon): string | null;
  nearest(point: LatLon): Nearest | null;
}

/** Makes up for simplified coasts, and reaches across territorial waters. */
const REACH_M = 25_000;
const SURVEY_CELLS_PER_DEGREE = 64;
const NEAREST_CELLS_PER_DEGREE = 512;
const MOST_CACHED_CELLS = 4096;

/** Remembers an answer for each square of a grid. */
function cachedByCell<T>(
  cellsPerDegree: number,
  answer: (cell: Bounds, middle: LatLon) => T
): (point: LatLon) => T {
  const answers = new Map<number, T>();
  return ({ lat, lon }) => {
    const row = Math.floor(lat * cellsPerDegree);
    const col = Math.floor(lon * cellsPerDegree);
    const key = row * 361 * cellsPerDegree + col;
    let known = answers.get(key);
    if (known !== undefined) return known;
    if (answers.size === MOST_CACHED_CELLS) answers.clear();
    known = answer(
      {
        west: col / cellsPerDegree,
        south: row / cellsPerDegree,
        east: (col + 1) / cellsPerDegree,
        north: (row + 1) / cellsPerDegree,
      },
      { lat: (row + 0.5) / cellsPerDegree, lon: (col + 0.5) / cellsPerDegree }
    );
    answers.set(key, known);
    return known;
  };
}

function boxAround({ lat, lon }: LatLon, radiusM: number): Bounds {
  const dLat = radiusM / METRES_PER_DEGREE;
  const dLon = dLat / Math.abs(Math.cos(lat * RADIANS_PER_DEGREE));
  return {
    west: lon - dLon,
    south: lat - dLat,
    east: lon + dLon,
    north: lat + dLat,
  };
}

/** The point in the copy of the world that the part is in, for those either side of 180°. */
const beside = ({ west, east }: AreaPart, { lat, lon }: LatLon): LatLon => ({
  lat,
  lon: unwrapLon(lon, (west + east) / 2),
});

const cornerDistanceM = ({ south, west }: Bounds, middle: LatLon): number =>
  haversineM(middle, { lat: south, lon: west });

export function createLayer(
  rows: readonly AreaRow[],
  arcs: readonly Line[]
): Layer {
  const parts: AreaPart[] = [];
  for (const row of rows) {
    for (const [west, south, east, north, rings] of row[3])
      parts.push({ id: row[0], west, south, east, north, rings });
  }
  const polygonOf = (part: AreaPart) =>
    (part.polygon ??= decodePolygon(part.rings, arcs));

  const partsOver = cachedByCell(1, (cell) =>
    parts.filter((part) => overlap(part, cell))
  );
  const partsInReach = cachedByCell(1, (cell, middle) => {
    const radiusM = 2 * (cornerDistanceM(cell, middle) + REACH_M);
    return parts.filter((part) =>
      overlap(part, boxAround(beside(part, middle), radiusM))
    );
  });

  const surveyAt = cachedByCell(SURVEY_CELLS_PER_DEGREE, (cell, middle) => {
    const survey: Survey = { crossing: [], coveringId: null };
    for (const part of partsOver(middle)) {
      if (!overlap(part, cell)) continue;
      const polygon = sliceBetween(polygonOf(part), cell);
      // A little over, since the two distances are not measured alike.
      const radiusM = 1.05 * cornerDistanceM(cell, middle);
      if (edgeDistanceM(polygon, middle, cell) <= radiusM)
        survey.crossing.push({ id: part.id, polygon });
      else if (holds(polygon, middle))
        return { ...survey, coveringId: part.id };
    }
    return survey;
  });

  return {
    idAt(point) {
      const { crossing, coveringId } = surveyAt(point);
      for (let index = 0; index < crossing.length; index++) {
        if (holds(crossing[index].polygon, point)) return crossing[index].id;
      }
      return coveringId;
    },
    nearest: cachedByCell(NEAREST_CELLS_PER_DEGREE, (_, middle) => {
      let nearest: Nearest | null = null;
      for (const part of partsInReach(middle)) {
        const limitM: number = nearest?.distanceM ?? REACH_M;
        const from = beside(part, middle);
        const box = boxAround(from, limitM);
        if (!overlap(part, box)) continue;
        const distanceM = edgeDistanceM(polygonOf(part), from, box);
        if (distanceM < limitM) nearest = { id: part.id, distanceM };
      }
      return nearest;
    }),
  };
}
