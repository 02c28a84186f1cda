import { type LatLon, METRES_PER_DEGREE } from '@/shared/geo/sphere';

import {
  CELLS_PER_AXIS,
  COLS_PER_DEGREE,
  rowNarrowing,
  ROWS_PER_DEGREE,
} from './grid';

export interface PathPoint extends LatLon {
  id: number;
  ts: number;
}

/** Cells of one row, cleared by each of the steps from one point's index to another's. */
export interface Span {
  row: number;
  /** Not wrapped: near 180° a column may lie in the next copy of the world. */
  westCol: number;
  eastCol: number;
  firstStep: number;
  lastStep: number;
}

export const CLEARING_RADIUS_M = 20;

const RADIUS_ROWS = (CLEARING_RADIUS_M / METRES_PER_DEGREE) * ROWS_PER_DEGREE;
/** A longer line is cut up, since cells change width along it. */
const LONGEST_PIECE_ROWS = 8;
const OPEN_ROWS = 16;
/** Within 11 km of a pole the corridor narrows, or one fix would clear a million slivers. */
const LEAST_NARROWING = Math.cos((89.9 * Math.PI) / 180);

/**
 * Reports the cells within 20 m of points[start..end) and of the line that leads to each.
 * A span that several steps in a row repeat is reported once, and its steps ascend in time.
 */
export function traceCorridor(
  points: readonly PathPoint[],
  start: number,
  end: number,
  report: (span: Span) => void
): void {
  const { sqrt, floor, ceil, abs } = Math;
  const open: (Span | undefined)[] = new Array(OPEN_ROWS).fill(undefined);
  const reportOpen = (): void => {
    for (const span of open) if (span) report(span);
    open.fill(undefined);
  };

  // Positions are in columns and rows. A circle is `stretch` times as many columns as rows.
  let stretchRow = -1;
  let stretch = 0;

  function tracePiece(
    ax: number,
    ay: number,
    bx: number,
    by: number,
    step: number
  ): void {
    const stretchA = stretch;
    if (floor(by) !== stretchRow) {
      stretchRow = floor(by);
      stretch = 0.5 / Math.max(LEAST_NARROWING, rowNarrowing(stretchRow));
    }
    const dx = (bx - ax) / stretch;
    const dy = by - ay;
    const toRadius = dy === 0 ? 0 : RADIUS_ROWS / sqrt(dx * dx + dy * dy);
    const sideX = dy * toRadius * stretch;
    const sideY = -dx * toRadius;
    const south = Math.max(0, floor((dy < 0 ? by : ay) - RADIUS_ROWS));
    const north = Math.min(
      CELLS_PER_AXIS - 1,
      floor((dy < 0 ? ay : by) + RADIUS_ROWS)
    );
    for (let row = south; row <= north; row++) {
      let west = Infinity;
      let east = -Infinity;
      for (let side = 0; side < 2; side++) {
        const x = side ? bx : ax;
        const y = side ? by : ay;
        const gap = y < row ? row - y : y > row + 1 ? y - row - 1 : 0;
        if (gap <= RADIUS_ROWS) {
          const reach =
            sqrt(RADIUS_ROWS * RADIUS_ROWS - gap * gap) *
            (side ? stretch : stretchA);
          if (x - reach < west) west = x - reach;
          if (x + reach > east) east = x + reach;
        }
        if (dy === 0) continue;
        const sign = side ? 1 : -1;
        for (let y = row; y <= row + 1; y++) {
          const along = (y - ay - sign * sideY) / dy;
          if (along < 0 || along > 1) continue;
          const edgeX = ax + sign * sideX + along * (bx - ax);
          if (edgeX < west) west = edgeX;
          if (edgeX > east) east = edgeX;
        }
      }
      if (west > east) continue;
      const westCol = floor(west);
      const eastCol = floor(east);
      const span = open[row % OPEN_ROWS];
      if (
        span?.row === row &&
        span.westCol === westCol &&
        span.eastCol === eastCol
      ) {
        span.lastStep = step;
      } else {
        if (span) report(span);
        open[row % OPEN_ROWS] = {
          row,
          westCol,
          eastCol,
          firstStep: step,
          lastStep: step,
        };
      }
    }
  }

  let from = points[Math.max(0, start - 1)];
  stretchRow = floor((from.lat + 90) * ROWS_PER_DEGREE);
  stretch = 0.5 / Math.max(LEAST_NARROWING, rowNarrowing(stretchRow));
  for (let step = start; step < end; step++) {
    const to = points[step];
    if (to.ts < from.ts) reportOpen();
    const bx = (to.lon + 180) * COLS_PER_DEGREE;
    const by = (to.lat + 90) * ROWS_PER_DEGREE;
    let ax = (from.lon + 180) * COLS_PER_DEGREE;
    let ay = (from.lat + 90) * ROWS_PER_DEGREE;
    ax += CELLS_PER_AXIS * Math.round((bx - ax) / CELLS_PER_AXIS);
    for (let left = ceil(abs(by - ay) / LONGEST_PIECE_ROWS); left > 1; left--) {
      const x = ax + (bx - ax) / left;
      const y = ay + (by - ay) / left;
      tracePiece(ax, ay, x, y, step);
      ax = x;
      ay = y;
    }
    tracePiece(ax, ay, bx, by, step);
    from = to;
  }
  reportOpen();
}
