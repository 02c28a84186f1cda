import type { Position } from 'geojson';

import { unwrapLon, type Bounds } from '@/shared/geo/sphere';

import type { ArcRings, Line, Rings } from './boundaryFormat';
import { decodeLine } from './polygon';

export type Polygons = Position[][][];

/** Far-flung specks are left out of the frame, or Tokyo would be a dot among its islands. */
const FRAMED_SHARE = 0.9;

export function boundsOf(positions: readonly Position[]): Bounds {
  const bounds = {
    west: Infinity,
    south: Infinity,
    east: -Infinity,
    north: -Infinity,
  };
  for (const [lon, lat] of positions) {
    if (lon < bounds.west) bounds.west = lon;
    if (lon > bounds.east) bounds.east = lon;
    if (lat < bounds.south) bounds.south = lat;
    if (lat > bounds.north) bounds.north = lat;
  }
  return bounds;
}

export const cornersOf = ({ west, south, east, north }: Bounds): Position[] => [
  [west, south],
  [east, north],
];

const positionsOf = (line: Line): Position[] =>
  decodeLine(line).map(([lat, lon]) => [lon, lat]);

export const decodePolygons = (polygons: readonly Rings[]): Polygons =>
  polygons.map((rings) => rings.map(positionsOf));

export const joinArcs = (
  rings: ArcRings,
  arcs: readonly Line[]
): Position[][] =>
  rings.map((ring) =>
    ring.flatMap((arc, index) =>
      (arc < 0
        ? positionsOf(arcs[~arc]).reverse()
        : positionsOf(arcs[arc])
      ).slice(index > 0 ? 1 : 0)
    )
  );

const sizeOf = ({ west, south, east, north }: Bounds): number =>
  (east - west) * (north - south);

/** Moves polygons in place to the same side of 180° as the largest, and frames the bulk of them. */
export function gatherAndFrame(polygons: Polygons): Bounds {
  const bySize = polygons
    .map((rings) => ({ rings, box: boundsOf(rings[0]) }))
    .sort((a, b) => sizeOf(b.box) - sizeOf(a.box));
  const middleLon = ({ west, east }: Bounds) => (west + east) / 2;
  const homeLon = middleLon(bySize[0].box);
  let unframed =
    FRAMED_SHARE * bySize.reduce((sum, { box }) => sum + sizeOf(box), 0);
  const corners: Position[] = [];
  for (const { rings, box } of bySize) {
    const shift = unwrapLon(middleLon(box), homeLon) - middleLon(box);
    if (shift !== 0) for (const position of rings.flat()) position[0] += shift;
    if (unframed >= 0)
      corners.push(...cornersOf(box).map(([lon, lat]) => [lon + shift, lat]));
    unframed -= sizeOf(box);
  }
  return boundsOf(corners);
}
