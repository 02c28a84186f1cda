import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@/shared/geo/sphere';

import { boundsOf, type LonLat, type RoutePiece } from './routePieces';

/** A few steps are not blown up to look like a journey. */
const SMALLEST_SPAN_M = 120;

export interface RouteSketch {
  /** SVG path data for each kind of piece. */
  line: string;
  gap: string;
  place(at: LonLat): { x: number; y: number };
}

/** Fits a route into a box, north up and true to shape. */
export function sketchRoute(
  pieces: RoutePiece[],
  box: { width: number; height: number; margin: number }
): RouteSketch | null {
  const bounds = boundsOf(pieces);
  if (!bounds) return null;
  const { west, south, east, north } = bounds;
  const eastScale = Math.cos(((south + north) / 2) * RADIANS_PER_DEGREE);
  const atLeast = (degrees: number) =>
    Math.max(degrees, SMALLEST_SPAN_M / METRES_PER_DEGREE);
  const scale = Math.min(
    (box.width - 2 * box.margin) / atLeast((east - west) * eastScale),
    (box.height - 2 * box.margin) / atLeast(north - south)
  );
  const place: RouteSketch['place'] = ([lon, lat]) => ({
    x: box.width / 2 + (lon - (west + east) / 2) * eastScale * scale,
    y: box.height / 2 - (lat - (south + north) / 2) * scale,
  });
  const pathOf = (kind: RoutePiece['kind']) =>
    pieces
      .filter((piece) => piece.kind === kind)
      .map(({ coordinates }) =>
        coordinates
          .map(place)
          .map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`)
      )
      .map((corners) => `M${corners[0]}L${corners.join(' ')}`)
      .join('');
  return { line: pathOf('line'), gap: pathOf('gap'), place };
}
