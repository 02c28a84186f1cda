import type { Position } from 'geojson';

import { type Line, traceFog } from './contour';
import { COLS_PER_DEGREE, ROWS_PER_DEGREE, type Tile, TILE_SIDE } from './grid';
import type { Patch } from './patch';
import { cutCorners, thinOut } from './smooth';

export interface TileDrawing {
  fog: Position[][][];
  /** The fog's edge: rings that lie within the tile, and lines that carry on in the next. */
  rings: Position[][];
  lines: Position[][];
}

/** By roundness: the least area, in squares, that earns a vertex. */
const LEAST_AREAS = [0.2, 0.06, 0.015, 0.003];
export const MOST_ROUNDNESS = LEAST_AREAS.length - 1;
/** A line of so few coordinates would lose its shape if it were thinned. */
const SHORT_LINE_LENGTH = 12;
/** Past the edge of a Mercator map, and short of the pole, which it cannot project. */
const MOST_LAT = 89;

/** The meridian through the centres of a column of squares. */
export function lonOfSquare(level: number, col: number): number {
  return ((col + 0.5) * (1 << level)) / COLS_PER_DEGREE - 180;
}

export function latOfSquare(level: number, row: number): number {
  const lat = ((row + 0.5) * (1 << level)) / ROWS_PER_DEGREE - 90;
  return lat > MOST_LAT ? MOST_LAT : lat < -MOST_LAT ? -MOST_LAT : lat;
}

function soften(line: Line, isClosed: boolean, roundness: number): Line {
  let soft = line;
  for (let pass = 0; pass < roundness; pass++)
    soft = cutCorners(soft, isClosed);
  return soft.length > SHORT_LINE_LENGTH
    ? thinOut(soft, LEAST_AREAS[roundness])
    : soft;
}

export function drawTile(
  patch: Patch,
  { level, col, row }: Tile,
  roundness: number
): TileDrawing {
  const drawing: TileDrawing = { fog: [], rings: [], lines: [] };
  const westCol = col * TILE_SIDE;
  const southRow = row * TILE_SIDE;
  for (const outlines of traceFog(patch)) {
    const polygon = outlines.map(({ isWhole, parts }) => {
      const ring: Position[] = [];
      for (const part of parts) {
        const line = part.isEdge
          ? soften(part.line, isWhole, roundness)
          : part.line;
        const start = ring.length;
        for (let at = 0; at < line.length; at += 2) {
          ring.push([
            lonOfSquare(level, westCol + line[at]),
            latOfSquare(level, southRow + line[at + 1]),
          ]);
        }
        if (part.isEdge && !isWhole) drawing.lines.push(ring.slice(start));
      }
      ring.push(ring[0]);
      if (isWhole) drawing.rings.push(ring);
      return ring;
    });
    drawing.fog.push(polygon);
  }
  return drawing;
}
