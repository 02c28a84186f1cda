import type { LonLat } from '@/entities/trip/lib/routePieces';
import { unwrapLon, type Bounds } from '@/shared/geo/sphere';
import type { Viewport } from '@/shared/map/mapTypes';
import { fromWorldPx, toWorldPx } from '@/shared/map/projection';
import type { Pace } from '@/shared/time/pace';

import { chunksOf, type Line } from './chunks';

export const MOST_VERTICES = 12_000;
const FINEST_CELL_PX = 1;
/** Drawn past each edge, as a share of the view, so that a pan finds it there. */
const MARGIN = 0.25;
/** More than a view has cells in a column, and in all. They number cells, and pairs of cells. */
const [ROW_COUNT, CELL_COUNT] = [2 ** 13, 2 ** 26];

/** What can be seen of some lines. Longitudes lie near the view's. */
export interface Sketch {
  paths: LonLat[][];
  ends: LonLat[];
}

interface Grid extends Bounds {
  cellLon: number;
  cellLat: number;
}

function gridOf({ center, zoom, bounds }: Viewport, cellPx: number): Grid {
  const { x, y } = toWorldPx(center, zoom);
  const [low, high] = [-cellPx / 2, cellPx / 2].map((px) =>
    fromWorldPx({ x: x + px, y: y - px }, zoom)
  );
  const marginLon = (bounds.east - bounds.west) * MARGIN;
  const marginLat = (bounds.north - bounds.south) * MARGIN;
  return {
    west: bounds.west - marginLon,
    south: bounds.south - marginLat,
    east: bounds.east + marginLon,
    north: bounds.north + marginLat,
    cellLon: high.lon - low.lon,
    cellLat: high.lat - low.lat,
  };
}

/** Draws one step for each pair of cells that lines pass between. Null once that takes too many vertices. */
async function sketchOn(
  grid: Grid,
  lines: readonly Line[],
  pace: Pace
): Promise<Sketch | null> {
  const { west, south, east, north, cellLon, cellLat } = grid;
  const paths: LonLat[][] = [];
  const ends = new Map<number, LonLat>();
  const drawnSteps = new Set<number>();

  for (const line of lines) {
    let path: LonLat[] | null = null;
    let [lastAt, lastLon, lastLat, lastCell, lastSides] = [-1, 0, 0, 0, 0];
    for (const chunk of await chunksOf(line, pace, grid)) {
      const { from, to } = chunk;
      const isSpeck =
        chunk.east - chunk.west < cellLon &&
        chunk.north - chunk.south < cellLat;
      const stride = isSpeck ? to - from || 1 : 1;
      const goesOn = from === lastAt;
      let lon = goesOn ? lastLon : (west + east) / 2;
      for (let at = from; at <= to; at += stride) {
        const { lat } = line[at];
        lon = unwrapLon(line[at].lon, lon);
        const cell =
          Math.floor((lon - west) / cellLon) * ROW_COUNT +
          Math.floor((lat - south) / cellLat);
        // A bit for each edge of the grid that the point lies beyond.
        const sides =
          (lon < west ? 1 : lon > east ? 2 : 0) |
          (lat < south ? 4 : lat > north ? 8 : 0);
        if (sides === 0 && (at === 0 || at === line.length - 1))
          ends.set(cell, [lon, lat]);
        const hasStep = goesOn || at > from;
        if (hasStep && cell === lastCell) continue;

        const step = lastCell * CELL_COUNT + cell;
        if (!hasStep || sides & lastSides || drawnSteps.has(step)) path = null;
        else {
          drawnSteps.add(step);
          if (!path) paths.push((path = [[lastLon, lastLat]]));
          path.push([lon, lat]);
        }
        lastLon = lon;
        lastLat = lat;
        lastCell = cell;
        lastSides = sides;
      }
      lastAt = to;
      if (drawnSteps.size + paths.length + ends.size > MOST_VERTICES)
        return null;
      await pace();
    }
  }
  return { paths, ends: [...ends.values()] };
}

/** The lines in view, as finely as a bounded number of vertices allows. It works in short steps. */
export async function sketchLines(
  lines: readonly Line[],
  viewport: Viewport,
  pace: Pace
): Promise<Sketch> {
  for (let cellPx = FINEST_CELL_PX; ; cellPx *= 2) {
    const sketch = await sketchOn(gridOf(viewport, cellPx), lines, pace);
    if (sketch) return sketch;
  }
}
