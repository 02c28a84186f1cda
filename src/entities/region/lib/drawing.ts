import type { Position } from 'geojson';

import { boundsAround } from '@/shared/geo/bounds';
import { unwrapLon, type Bounds } from '@/shared/geo/sphere';

import type { ArcRings, Line, Rings } from './boundaryFormat';
import { decodeLine } from './polygon';

export type Polygons = Position[][][];

/** What lies twice as far out as this share of the land is left out, or Tokyo would be a dot among its islands. */
const FRAMED_SHARE = 0.67;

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

const middleOf = ({ west, south, east, north }: Bounds): Position => [
  (west + east) / 2,
  (south + north) / 2,
];

/** The smallest value of `measure` that has this share of the boxes' size at or below it. */
function quantile(
  boxes: Bounds[],
  share: number,
  measure: (box: Bounds) => number
): number {
  let remaining = share * boxes.reduce((sum, box) => sum + sizeOf(box), 0);
  const ordered = [...boxes].sort((a, b) => measure(a) - measure(b));
  return measure(
    ordered.find((box) => (remaining -= sizeOf(box)) <= 0) ?? ordered[0]
  );
}

/** Moves polygons in place to the same side of 180° as the largest, and frames the bulk of them. */
export function gatherAndFrame(polygons: Polygons): Bounds {
  const outlineBoxes = () => polygons.map(([outline]) => boundsAround(outline));
  const apart = outlineBoxes();
  const [homeLon] = middleOf(
    apart.reduce((a, b) => (sizeOf(a) >= sizeOf(b) ? a : b))
  );
  polygons.forEach((rings, index) => {
    const [lon] = middleOf(apart[index]);
    const shift = unwrapLon(lon, homeLon) - lon;
    if (shift !== 0) for (const position of rings.flat()) position[0] += shift;
  });

  const boxes = outlineBoxes();
  const [lon, lat] = [0, 1].map((axis) =>
    quantile(boxes, 0.5, (box) => middleOf(box)[axis])
  );
  const reachOf = ({ west, south, east, north }: Bounds) =>
    Math.hypot(
      Math.max(lon - west, east - lon),
      Math.max(lat - south, north - lat)
    );
  const framedReach = 2 * quantile(boxes, FRAMED_SHARE, reachOf);
  return boundsAround(
    boxes.filter((box) => reachOf(box) <= framedReach).flatMap(cornersOf)
  );
}
