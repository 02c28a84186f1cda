import type { Feature, FeatureCollection } from 'geojson';

import {
  boundsOf,
  type LonLat,
  type RoutePiece,
} from '@/entities/trip/lib/routePieces';
import { unwrapLon, type Bounds, type LatLon } from '@/shared/geo/sphere';

import type { Piece } from './editWriter';

const MOST_DOTS = 1500;

function toLines(pieces: readonly Piece[]): RoutePiece[] {
  let nearLon = pieces[0]?.points[0].lon;
  return pieces.map(({ points }) => ({
    kind: 'line',
    coordinates: points.map(({ lat, lon }): LonLat => [
      (nearLon = unwrapLon(lon, nearLon)),
      lat,
    ]),
  }));
}

export const boundsOfPieces = (pieces: readonly Piece[]): Bounds | null =>
  boundsOf(toLines(pieces));

export function linesOf(pieces: readonly Piece[]): FeatureCollection {
  const coordinates = toLines(pieces)
    .map((line) => line.coordinates)
    .filter((line) => line.length > 1);
  return {
    type: 'FeatureCollection',
    features: [
      {
        type: 'Feature',
        properties: { kind: 'line' },
        geometry: { type: 'MultiLineString', coordinates },
      },
    ],
  };
}

/** Those in view, thinned evenly when there are too many to tell apart. */
export function dotsOf(
  kind: string,
  places: readonly LatLon[],
  { west, south, east, north }: Bounds
): Feature {
  const inView: LonLat[] = [];
  for (const { lat, lon } of places) {
    if (lat < south || lat > north) continue;
    const nearLon = unwrapLon(lon, (west + east) / 2);
    if (nearLon >= west && nearLon <= east) inView.push([nearLon, lat]);
  }
  const stride = Math.ceil(inView.length / MOST_DOTS);
  return {
    type: 'Feature',
    properties: { kind },
    geometry: {
      type: 'MultiPoint',
      coordinates: inView.filter((_, at) => at % stride === 0),
    },
  };
}
