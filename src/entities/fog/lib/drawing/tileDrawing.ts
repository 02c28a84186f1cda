import type { Position } from 'geojson';

import { RADIANS_PER_DEGREE } from '@/shared/geo/sphere';
import { toWorldPx } from '@/shared/map/projection';

import { type Line, type Outline, traceFog } from './contour';
import {
  COLS_PER_DEGREE,
  ROWS_PER_DEGREE,
  type Tile,
  TILE_SIDE,
} from '../grid';
import { noise } from './noise';
import type { Patch } from './patch';
import { cutCorners, spaceAlong, thinOut } from './smooth';

/**
 * Soft discs strung along the fog's edge feather it. Close in they are puffs of fog, with
 * larger billows here and there. From afar puffs would close a thin path, so the edge glows.
 */
export interface TileDrawing {
  fog: Position[][][];
  glow: Position[];
  puff: Position[];
  billow: Position[];
}

/** By roundness: the least area, in squares, that earns a vertex. */
const LEAST_AREAS = [0.15, 0.06, 0.02];
const ROUNDER_FROM_PX = [6, 24];
/** Past the edge of a Mercator map, and short of the pole, which it cannot project. */
const MOST_LAT = 89;
const MOST_STRETCHED_LAT = 85;
/** By roundness: the gap between discs, in squares. */
const DISC_SPACINGS = [0.7, 0.5, 0.4];
const FIRST_GLOWING_LEVEL = 3;
const SPECK_LINE_LENGTH = 32;
const BILLOW_SHARE = 0.3;
/** About a centimetre. The phone's map gets the shape as text, which further digits nearly double. */
const STEPS_PER_DEGREE = 1e7;

/** The side of a square with the same area on screen as one cell. */
export function cellSizePx(lat: number, zoom: number): number {
  const widthPx = toWorldPx({ lat: 0, lon: 1 / COLS_PER_DEGREE }, zoom).x;
  return widthPx / Math.sqrt(2 * Math.cos(lat * RADIANS_PER_DEGREE));
}

/** How many corners to cut, so that a curve looks smooth with squares of this size. */
export function roundnessFor(squarePx: number): number {
  return ROUNDER_FROM_PX.filter((px) => squarePx >= px).length;
}

/** About how many vertices a drawing has for each side of a square on its outline. */
export function verticesPerEdge(roundness: number): number {
  return roundness > 0 ? 3 : 1.7;
}

/** Some of the line's vertices, chosen by their squares so that a redraw picks the same. */
function scatterAlong(line: Line): Line {
  const chosen: Line = [];
  for (let at = 0; at < line.length; at += 2) {
    if (
      noise(Math.floor(line[at]), Math.floor(line[at + 1]), 0) < BILLOW_SHARE
    ) {
      chosen.push(line[at], line[at + 1]);
    }
  }
  return chosen;
}

/** The meridian through the centres of a column of squares. */
export function lonOfSquare(level: number, col: number): number {
  const lon = ((col + 0.5) * (1 << level)) / COLS_PER_DEGREE - 180;
  return Math.round(lon * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
}

export function latOfSquare(level: number, row: number): number {
  const lat = ((row + 0.5) * (1 << level)) / ROWS_PER_DEGREE - 90;
  if (lat > MOST_LAT) return MOST_LAT;
  if (lat < -MOST_LAT) return -MOST_LAT;
  return Math.round(lat * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
}

function soften(line: Line, isClosed: boolean, roundness: number): Line {
  let soft = line;
  for (let pass = 0; pass < roundness; pass++)
    soft = cutCorners(soft, isClosed);
  return thinOut(soft, LEAST_AREAS[roundness]);
}

/** A ring ends on its first point, so a triangle has four. Fog in a tile's corner can have fewer. */
const hasArea = (ring: Position[]): boolean => ring.length >= 4;

export function drawTile(
  patch: Patch,
  { level, col, row }: Tile,
  roundness: number
): TileDrawing {
  const drawing: TileDrawing = { fog: [], glow: [], puff: [], billow: [] };
  const spacing = DISC_SPACINGS[roundness];
  const westCol = col * TILE_SIDE;
  const southRow = row * TILE_SIDE;
  const heightOverWidth =
    0.5 /
    Math.cos(
      Math.min(
        MOST_STRETCHED_LAT,
        Math.abs(latOfSquare(level, southRow + TILE_SIDE / 2))
      ) * RADIANS_PER_DEGREE
    );
  const place = (line: Line, positions: Position[]): void => {
    for (let at = 0; at < line.length; at += 2) {
      positions.push([
        lonOfSquare(level, westCol + line[at]),
        latOfSquare(level, southRow + line[at + 1]),
      ]);
    }
  };

  function drawOutline({ isWhole, parts }: Outline, index: number): Position[] {
    // A glow would leave a speck of fog hard, and its puffs can close no path.
    const isSpeck =
      isWhole && index === 0 && parts[0].line.length <= SPECK_LINE_LENGTH;
    const discs =
      level < FIRST_GLOWING_LEVEL || isSpeck ? drawing.puff : drawing.glow;
    const ring: Position[] = [];
    for (const part of parts) {
      const line = part.isEdge
        ? soften(part.line, isWhole, roundness)
        : part.line;
      if (isWhole) line.push(line[0], line[1]);
      place(line, ring);
      if (!part.isEdge) continue;
      place(spaceAlong(line, spacing, heightOverWidth), discs);
      if (discs === drawing.puff && roundness > 0)
        place(scatterAlong(part.line), drawing.billow);
    }
    if (!isWhole) ring.push(ring[0]);
    return ring;
  }

  drawing.fog = traceFog(patch)
    .map((outlines) => outlines.map(drawOutline))
    .filter(([outer]) => hasArea(outer))
    .map((rings) => rings.filter(hasArea));
  return drawing;
}
