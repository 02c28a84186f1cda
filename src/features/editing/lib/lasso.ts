import type { Point } from '@/entities/footprint/lib/footprint';
import { unwrapLon, type LatLon } from '@/shared/geo/sphere';

import type { Piece } from './editWriter';

/** The chosen points of each piece that has any, in the piece's order. */
export type Selection = ReadonlyMap<Piece, readonly Point[]>;

export const NO_SELECTION: Selection = new Map();

/** The editable points inside a drawn loop, which closes itself. */
export function selectWithin(
  pieces: readonly Piece[],
  drawn: readonly LatLon[]
): Selection {
  const loop: LatLon[] = [];
  for (const { lat, lon } of drawn)
    loop.push({ lat, lon: unwrapLon(lon, loop.at(-1)?.lon ?? lon) });
  const lats = loop.map(({ lat }) => lat);
  const lons = loop.map(({ lon }) => lon);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lons), Math.max(...lons)];

  // By winding, so that a finger that goes round twice still encloses what it circled.
  function encloses({ lat, lon }: LatLon): boolean {
    if (lat < south || lat > north) return false;
    const nearLon = unwrapLon(lon, (west + east) / 2);
    if (nearLon < west || nearLon > east) return false;
    let windings = 0;
    let from = loop[loop.length - 1];
    for (const to of loop) {
      if (from.lat > lat !== to.lat > lat) {
        const along = (lat - from.lat) / (to.lat - from.lat);
        if (nearLon < from.lon + along * (to.lon - from.lon))
          windings += to.lat > from.lat ? 1 : -1;
      }
      from = to;
    }
    return windings !== 0;
  }

  const selection = new Map<Piece, Point[]>();
  for (const piece of pieces) {
    const inside = piece.origin.locked ? [] : piece.points.filter(encloses);
    if (inside.length > 0) selection.set(piece, inside);
  }
  return selection;
}
