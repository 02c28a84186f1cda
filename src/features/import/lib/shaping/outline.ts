import type { LonLat, RoutePiece } from '@/entities/trip/lib/routePieces';
import { unwrapLon } from '@/shared/geo/sphere';

import { ImportLink } from './gaps';

/** A track in a bounded number of corners, packed: each one's longitude, latitude and link. */
export type Outline = Float32Array;

const CORNER_FIELDS = 3;
const MOST_CORNERS = 240;
const LEAST_SPACING_M = 5;

interface Corner {
  lon: number;
  lat: number;
  /** The length of each kind of link since the corner before. */
  linksM: number[];
  lengthM: number;
}

/** Corners merge until they are this far apart, but a long step keeps its two ends. */
function addCorner(corners: Corner[], next: Corner, spacingM: number): void {
  const last = corners.at(-1)!;
  if (corners.length < 2 || last.lengthM + next.lengthM > spacingM)
    return void corners.push(next);
  [last.lon, last.lat] = [next.lon, next.lat];
  last.lengthM += next.lengthM;
  for (let link = 0; link <= ImportLink.break; link++)
    last.linksM[link] += next.linksM[link];
}

export function startOutline(): {
  add(lon: number, lat: number, link: number, stepM: number): void;
  finish(): Outline;
} {
  let corners: Corner[] = [];
  let spacingM = LEAST_SPACING_M;
  return {
    add(lon, lat, link, stepM) {
      const linksM = [0, 0, 0, 0];
      linksM[link] = stepM + Number.EPSILON;
      addCorner(corners, { lon, lat, linksM, lengthM: stepM }, spacingM);
      while (corners.length > MOST_CORNERS) {
        const fine = corners;
        [corners, spacingM] = [[], spacingM * 2];
        for (const corner of fine) addCorner(corners, corner, spacingM);
      }
    },
    finish: () =>
      Float32Array.from(
        corners.flatMap(({ lon, lat, linksM }) => [
          lon,
          lat,
          linksM.indexOf(Math.max(...linksM)),
        ])
      ),
  };
}

/** Tracks as they will clear fog, in about this many corners: solid where they do, dashed across gaps. */
export function drawOutlines(
  outlines: readonly Outline[],
  joinsGaps: boolean,
  mostCorners: number
): RoutePiece[] {
  const pieces: RoutePiece[] = [];
  const everyNth = Math.ceil((2 * outlines.length) / mostCorners);
  const shown = outlines.filter((_, index) => index % everyNth === 0);
  for (const outline of shown) {
    const count = outline.length / CORNER_FIELDS;
    const stride = Math.ceil((count * shown.length) / mostCorners);
    const shift = unwrapLon(outline[0], shown[0][0]) - outline[0];
    let [piece, previous]: [RoutePiece?, LonLat?] = [];
    for (let index = 0; index < count + stride - 1; index += stride) {
      const at = Math.min(index, count - 1) * CORNER_FIELDS;
      const here: LonLat = [outline[at] + shift, outline[at + 1]];
      const link = outline[at + 2];
      const isSolid =
        link === ImportLink.line || (link === ImportLink.shortGap && joinsGaps);
      if (previous && link !== ImportLink.break && !isSolid)
        pieces.push({ kind: 'gap', coordinates: [previous, here] });
      if (piece && isSolid) piece.coordinates.push(here);
      else pieces.push((piece = { kind: 'line', coordinates: [here] }));
      previous = here;
    }
  }
  return pieces;
}
