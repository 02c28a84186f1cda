import type { Point } from '@/entities/footprint/lib/footprint';
import { boundsAround } from '@/shared/geo/bounds';
import { unwrapLon, type Bounds, type LatLon } from '@/shared/geo/sphere';
import { createPace } from '@/shared/time/pace';

import { chunksOf } from './chunks';
import type { DraftPiece } from './editWriter';
import type { Selection } from './selection';

/** A point is tested only against the loop's edges that cross its band of latitude. */
const BAND_COUNT = 256;

type Edge = { from: LatLon; to: LatLon };

function shapeOf(drawn: readonly LatLon[]): {
  bounds: Bounds;
  encloses(place: LatLon): boolean;
} {
  const loop: LatLon[] = [];
  for (const { lat, lon } of drawn)
    loop.push({ lat, lon: unwrapLon(lon, loop.at(-1)?.lon ?? lon) });
  const bounds = boundsAround(loop.map(({ lat, lon }) => [lon, lat]));
  const { west, south, east, north } = bounds;

  const bandsPerDegree = BAND_COUNT / (north - south || 1);
  const bandOf = (lat: number) => Math.floor((lat - south) * bandsPerDegree);
  const bands = Array.from({ length: BAND_COUNT + 1 }, (): Edge[] => []);
  loop.forEach((to, at) => {
    const from = loop.at(at - 1)!;
    const lastBand = bandOf(Math.max(from.lat, to.lat));
    for (
      let band = bandOf(Math.min(from.lat, to.lat));
      band <= lastBand;
      band++
    )
      bands[band].push({ from, to });
  });

  // By winding, so that a finger that goes round twice still encloses what it circled.
  function encloses({ lat, lon }: LatLon): boolean {
    if (lat < south || lat > north) return false;
    const nearLon = unwrapLon(lon, (west + east) / 2);
    const edges = bands[bandOf(lat)];
    let windings = 0;
    for (let at = 0; at < edges.length; at++) {
      const { from, to } = edges[at];
      if (from.lat > lat === to.lat > lat) continue;
      const along = (lat - from.lat) / (to.lat - from.lat);
      if (nearLon < from.lon + along * (to.lon - from.lon))
        windings += to.lat > from.lat ? 1 : -1;
    }
    return windings !== 0;
  }
  return { bounds, encloses };
}

/** The editable points inside a drawn loop, which closes itself. It works in short steps. */
export async function selectWithin(
  pieces: readonly DraftPiece[],
  drawn: readonly LatLon[]
): Promise<Selection> {
  const { bounds, encloses } = shapeOf(drawn);
  const pace = createPace();
  const selection = new Map<DraftPiece, Point[]>();
  for (const piece of pieces) {
    if (piece.origin.locked) continue;
    const { points } = piece;
    const inside: Point[] = [];
    let at = 0;
    for (const { from, to } of await chunksOf(points, pace, bounds)) {
      for (at = Math.max(at, from); at <= to; at++)
        if (encloses(points[at])) inside.push(points[at]);
      await pace();
    }
    if (inside.length > 0) selection.set(piece, inside);
  }
  return selection;
}
