import type { Position } from 'geojson';

import { unwrapLon, type Bounds } from './sphere';

export function boundsAround(positions: readonly Position[]): Bounds {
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

/** Whether they overlap, in any copy of the world. */
export function boundsMeet(a: Bounds, b: Bounds): boolean {
  if (a.north < b.south || a.south > b.north) return false;
  const centresApart = Math.abs(
    unwrapLon((a.west + a.east - b.west - b.east) / 2, 0)
  );
  return centresApart <= (a.east - a.west + b.east - b.west) / 2;
}
