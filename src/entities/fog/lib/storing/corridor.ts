import { type LatLon, METRES_PER_DEGREE } from '@/shared/geo/sphere';

import {
  CELLS_PER_AXIS,
  COLS_PER_DEGREE,
  rowNarrowing,
  ROWS_PER_DEGREE,
} from '../grid';

export interface PathPoint extends LatLon {
  id: number;
  ts: number;
}

/** Cells of one row, cleared by each of the steps from one point's index to another's. */
export interface Span {
  row: number;
  /** Not wrapped: they may lie in any copy of the world. */
  westCol: number;
  eastCol: number;
  firstStep: number;
  lastStep: number;
}

export const CLEARING_RADIUS_M = 20;

const RADIUS_ROWS = (CLEARING_RADIUS_M / METRES_PER_DEGREE) * ROWS_PER_DEGREE;
/** A longer line is cut up, since cells change width along it. */
const LONGEST_PIECE_ROWS = 8;
/** A power of two, and more rows than one piece can touch. */
const OPEN_ROWS = 16;
/** Within 11 km of a pole the corridor narrows, or one fix would clear a million slivers. */
export const LEAST_NARROWING = Math.cos((89.9 * Math.PI) / 180);
const RADIUS_SQUARED = RADIUS_ROWS * RADIUS_ROWS;
const HALF_WORLD_COLS = CELLS_PER_AXIS / 2;
const NO_COL = 4 * CELLS_PER_AXIS;

/**
 * Reports the cells within 20 m of points[start..end) and of the line that leads to each.
 * A span that several steps in a row repeat is reported once, and its steps ascend in time.
 *
 * A step clears the discs at its two ends and what lies between their tangents. Each disc is
 * worked out once, from its own point alone, so cutting a path in two changes nothing.
 */
export function traceCorridor(
  points: readonly PathPoint[],
  start: number,
  end: number,
  report: (span: Span) => void
): void {
  const { sqrt } = Math;
  const open: (Span | null)[] = new Array(OPEN_ROWS).fill(null);
  const reportOpen = (): void => {
    for (const span of open) if (span) report(span);
    open.fill(null);
  };

  // The disc that the step leaves from, in columns and rows. It is `stretch` times as many
  // columns wide as it is rows high. Columns start a world to the east, so none is negative.
  let fromX = 0;
  let fromY = 0;
  let fromSouth = 0;
  let fromNorth = -1;
  const fromWests = new Int32Array(OPEN_ROWS);
  const fromEasts = new Int32Array(OPEN_ROWS);
  let stretchRow = -1;
  let stretch = 0;

  /** With a step of -1 it only sets the disc down. */
  function moveTo(x: number, y: number, step: number): void {
    const centreRow = y | 0;
    if (centreRow !== stretchRow) {
      stretchRow = centreRow;
      stretch = 0.5 / Math.max(LEAST_NARROWING, rowNarrowing(centreRow));
    }
    const toSouth = y < RADIUS_ROWS ? 0 : (y - RADIUS_ROWS) | 0;
    let toNorth = (y + RADIUS_ROWS) | 0;
    if (toNorth >= CELLS_PER_AXIS) toNorth = CELLS_PER_AXIS - 1;

    // A tangent adds nothing to the discs unless it crosses from one row to another.
    const dy = y - fromY;
    const evenDx = (x - fromX) / stretch;
    const toRadius =
      dy === 0 ? 0 : RADIUS_ROWS / sqrt(evenDx * evenDx + dy * dy);
    const sideY = -evenDx * toRadius;
    const hasTangent =
      ((fromY + sideY) | 0) !== ((y + sideY) | 0) ||
      ((fromY - sideY) | 0) !== ((y - sideY) | 0);

    const north = toNorth > fromNorth ? toNorth : fromNorth;
    for (
      let row = toSouth < fromSouth ? toSouth : fromSouth;
      row <= north;
      row++
    ) {
      const at = row & (OPEN_ROWS - 1);
      let westCol = NO_COL;
      let eastCol = -1;
      if (row >= fromSouth && row <= fromNorth) {
        westCol = fromWests[at];
        eastCol = fromEasts[at];
      }
      if (row >= toSouth && row <= toNorth) {
        const gap =
          row > centreRow ? row - y : row < centreRow ? y - (row + 1) : 0;
        const reach =
          (gap === 0 ? RADIUS_ROWS : sqrt(RADIUS_SQUARED - gap * gap) || 0) *
          stretch;
        const west = (fromWests[at] = (x - reach) | 0);
        const east = (fromEasts[at] = (x + reach) | 0);
        if (west < westCol) westCol = west;
        if (east > eastCol) eastCol = east;
      }
      if (step < 0) continue;
      for (let crossing = hasTangent ? 0 : 4; crossing < 4; crossing++) {
        const side = crossing & 1 ? 1 : -1;
        const along = (row + (crossing >> 1) - fromY - side * sideY) / dy;
        if (along < 0 || along > 1) continue;
        const col =
          (fromX + side * dy * toRadius * stretch + along * (x - fromX)) | 0;
        if (col < westCol) westCol = col;
        if (col > eastCol) eastCol = col;
      }

      const span = open[at];
      if (
        span !== null &&
        span.westCol === westCol &&
        span.eastCol === eastCol &&
        span.row === row
      ) {
        span.lastStep = step;
      } else if (westCol <= eastCol) {
        if (span !== null) report(span);
        open[at] = { row, westCol, eastCol, firstStep: step, lastStep: step };
      }
    }
    fromX = x;
    fromY = y;
    fromSouth = toSouth;
    fromNorth = toNorth;
  }

  let previousTs = -Infinity;
  for (let step = start - 1; step < end; step++) {
    const { lat, lon, ts } = points[step < 0 ? 0 : step];
    const x = (lon + 540) * COLS_PER_DEGREE;
    const y = (lat + 90) * ROWS_PER_DEGREE;
    if (ts < previousTs) reportOpen();
    previousTs = ts;
    if (step < start) {
      fromSouth = y | 0;
      moveTo(x, y, -1);
      continue;
    }
    const dx = x - fromX;
    if (dx > HALF_WORLD_COLS || -dx > HALF_WORLD_COLS) {
      const shift = Math.sign(dx) * CELLS_PER_AXIS;
      fromX += shift;
      for (const cols of [fromWests, fromEasts])
        cols.forEach((col, at) => (cols[at] = col + shift));
    }
    const dy = y - fromY;
    if (dy > LONGEST_PIECE_ROWS || dy < -LONGEST_PIECE_ROWS) {
      for (
        let left = Math.ceil(Math.abs(dy) / LONGEST_PIECE_ROWS);
        left > 1;
        left--
      ) {
        moveTo(fromX + (x - fromX) / left, fromY + (y - fromY) / left, step);
      }
    }
    moveTo(x, y, step);
  }
  reportOpen();
}
