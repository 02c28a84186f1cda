import polyline from '@mapbox/polyline';
import simplify from 'simplify-js';

import { boundsAround } from '@/shared/geo/bounds';
import {
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  unwrapLon,
  type Bounds,
} from '@/shared/geo/sphere';

import { linkBetween, type RoutePoint } from './routePoint';

export type LonLat = [lon: number, lat: number];

/** Longitudes run on past ±180, so that a route across it is drawn the short way. */
export interface RoutePiece {
  kind: 'line' | 'gap';
  coordinates: LonLat[];
}

/** Finer than GPS can tell. */
export const FULL_DETAIL_M = 1;
const OVERVIEW_VERTICES = 400;
const HALF_EARTH_M = 180 * METRES_PER_DEGREE;

export function toPieces(
  points: readonly RoutePoint[],
  nearLon = points[0]?.lon
): RoutePiece[] {
  const pieces: RoutePiece[] = [];
  let previous: LonLat = [nearLon, 0];
  let piece: RoutePiece | undefined;
  points.forEach((point, index) => {
    const here: LonLat = [unwrapLon(point.lon, previous[0]), point.lat];
    const link = index === 0 ? 'pause' : linkBetween(points[index - 1], point);
    if (link === 'pause')
      pieces.push((piece = { kind: 'line', coordinates: [here] }));
    else if (link === piece?.kind) piece.coordinates.push(here);
    else pieces.push((piece = { kind: link, coordinates: [previous, here] }));
    previous = here;
  });
  return pieces;
}

export function simplifyPieces(
  pieces: RoutePiece[],
  toleranceM: number
): RoutePiece[] {
  return pieces.map(({ kind, coordinates }) => {
    const eastScale = Math.cos(coordinates[0][1] * RADIANS_PER_DEGREE);
    const flat = coordinates.map((at) => ({
      x: at[0] * eastScale,
      y: at[1],
      at,
    }));
    const kept = simplify(flat, toleranceM / METRES_PER_DEGREE) as typeof flat;
    return { kind, coordinates: kept.map(({ at }) => at) };
  });
}

export function boundsOf(pieces: RoutePiece[]): Bounds | null {
  return pieces.length > 0
    ? boundsAround(pieces.flatMap(({ coordinates }) => coordinates))
    : null;
}

/** Joins touching pieces of one kind. A piece too small to see takes the kind before it. */
function mergePieces(pieces: RoutePiece[], invisibleM: number): RoutePiece[] {
  const merged: RoutePiece[] = [];
  for (const piece of pieces) {
    const last = merged.at(-1);
    const [lon, lat] = piece.coordinates[0];
    const end = last?.coordinates.at(-1);
    const touches = end?.[0] === lon && end[1] === lat;
    const { west, south, east, north } = boundsAround(piece.coordinates);
    const invisible =
      Math.max(east - west, north - south) * METRES_PER_DEGREE <= invisibleM;
    if (last && touches && (last.kind === piece.kind || invisible)) {
      for (const at of piece.coordinates.slice(1)) last.coordinates.push(at);
    } else
      merged.push({ kind: piece.kind, coordinates: [...piece.coordinates] });
  }
  return merged;
}

/** A route that strays from the points by about this much. */
export interface Overview {
  pieces: RoutePiece[];
  toleranceM: number;
}

/** The route in a bounded number of vertices, so that a card opens as fast for any trip. */
export const overviewOf = (
  pieces: RoutePiece[],
  toleranceM = FULL_DETAIL_M
): Overview => coarsen({ pieces, toleranceM }, OVERVIEW_VERTICES);

export function coarsen(route: Overview, mostVertices: number): Overview {
  let pieces = mergePieces(route.pieces, 0);
  let { toleranceM } = route;
  const vertexCount = () =>
    pieces.reduce((sum, piece) => sum + piece.coordinates.length, 0);
  // Pieces between pauses never merge, so the budget leaves them their ends.
  const budget = mostVertices + 4 * mergePieces(pieces, Infinity).length;
  while (vertexCount() > budget && toleranceM < HALF_EARTH_M) {
    toleranceM *= vertexCount() > 8 * budget ? 4 : 2;
    pieces = simplifyPieces(mergePieces(pieces, toleranceM), toleranceM);
  }
  return { pieces, toleranceM };
}

export function encodeRoute(pieces: RoutePiece[]): string {
  return JSON.stringify(
    pieces.map(({ kind, coordinates }) => [
      kind,
      polyline.fromGeoJSON({ type: 'LineString', coordinates }),
    ])
  );
}

export function decodeRoute(routePolyline: string): RoutePiece[] {
  const encoded: [RoutePiece['kind'], string][] = JSON.parse(routePolyline);
  return encoded.map(([kind, line]) => ({
    kind,
    coordinates: polyline.toGeoJSON(line).coordinates as LonLat[],
  }));
}

export function endsOf(pieces: RoutePiece[]): { start?: LonLat; end?: LonLat } {
  return {
    start: pieces[0]?.coordinates[0],
    end: pieces.at(-1)?.coordinates.at(-1),
  };
}
