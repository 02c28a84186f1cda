import { strToU8 } from 'fflate';

import {
  endsOf,
  type LonLat,
  type RoutePiece,
} from '@/entities/trip/lib/routePieces';
import { viewOf } from '@/shared/crypto/bytes';
import type { Cryptography } from '@/shared/crypto/crypto';
import {
  haversineM,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  unwrapLon,
} from '@/shared/geo/sphere';

export const HIDDEN_M = 200;
const SMALLEST_OFFSET_M = 30;
const LARGEST_OFFSET_M = 80;
/** One size for all, since a radius that followed the offset would tell its length. */
export const HOLE_RADIUS_M = HIDDEN_M + LARGEST_OFFSET_M;
/** Ends within one such square share an offset. Otherwise many pictures from home would average out to it. */
const SQUARE_DEGREES = 0.01;
/** A corner this near an end may be the door itself. */
const DOORSTEP_M = 60;
/** If nothing longer is left, it would look like dirt. */
const SCRAP_M = 40;

interface Hole {
  end: LonLat;
  centre: LonLat;
  /** Metres to a degree of longitude there. */
  eastScale: number;
}

type Span = [from: number, to: number];

const distanceM = (from: LonLat, to: LonLat) =>
  haversineM({ lon: from[0], lat: from[1] }, { lon: to[0], lat: to[1] });

async function holeAround(
  end: LonLat,
  secret: string,
  crypto: Cryptography
): Promise<Hole> {
  const [lon, lat] = end;
  const square = [unwrapLon(lon, 0), lat].map((degrees) =>
    Math.floor(degrees / SQUARE_DEGREES)
  );
  const digest = viewOf(
    await crypto.hash('sha256', strToU8(`${square.join()} ${secret}`))
  );
  const [turn, reach] = [0, 4].map((at) => digest.getUint32(at) / 2 ** 32);
  // Even over the ring's area, so that no spot in it is a better guess.
  const offsetM = Math.sqrt(
    SMALLEST_OFFSET_M ** 2 +
      reach * (LARGEST_OFFSET_M ** 2 - SMALLEST_OFFSET_M ** 2)
  );
  const eastScale = METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
  const centre: LonLat = [
    lon + (offsetM * Math.cos(2 * Math.PI * turn)) / eastScale,
    lat + (offsetM * Math.sin(2 * Math.PI * turn)) / METRES_PER_DEGREE,
  ];
  return { end, centre, eastScale };
}

/** A long straight line to the door would point at it even when cut short, so it aims at the centre. */
function awayFromDoor(corner: LonLat, holes: Hole[]): LonLat {
  const hole = holes.find(({ end }) => distanceM(end, corner) < DOORSTEP_M);
  return hole ? [unwrapLon(hole.centre[0], corner[0]), hole.centre[1]] : corner;
}

/** The part of a step that lies in the hole, as shares of the step. */
function spanWithin(
  { centre, eastScale }: Hole,
  from: LonLat,
  to: LonLat
): Span | null {
  const x = (from[0] - unwrapLon(centre[0], (from[0] + to[0]) / 2)) * eastScale;
  const y = (from[1] - centre[1]) * METRES_PER_DEGREE;
  const dx = (to[0] - from[0]) * eastScale;
  const dy = (to[1] - from[1]) * METRES_PER_DEGREE;
  const lengthSquared = dx * dx + dy * dy;
  const outside = x * x + y * y - HOLE_RADIUS_M ** 2;
  if (lengthSquared === 0) return outside <= 0 ? [0, 1] : null;
  const nearest = -(x * dx + y * dy) / lengthSquared;
  const half = Math.sqrt(nearest ** 2 - outside / lengthSquared);
  return nearest - half < 1 && nearest + half > 0
    ? [nearest - half, nearest + half]
    : null;
}

function visibleSpans(holes: Hole[], from: LonLat, to: LonLat): Span[] {
  const hidden = holes
    .map((hole) => spanWithin(hole, from, to))
    .filter((span) => span !== null);
  const spans: Span[] = [];
  let reached = 0;
  for (const [start, end] of hidden.sort((a, b) => a[0] - b[0])) {
    if (start > reached) spans.push([reached, start]);
    reached = Math.max(reached, end);
  }
  return reached < 1 ? [...spans, [reached, 1]] : spans;
}

function cutPiece(
  { kind, coordinates }: RoutePiece,
  holes: Hole[]
): RoutePiece[] {
  const corners = coordinates.map((corner) => awayFromDoor(corner, holes));
  const pieces: RoutePiece[] = [];
  let isUnbroken = false;
  for (let index = 1; index < corners.length; index++) {
    const [from, to] = [corners[index - 1], corners[index]];
    const at = (share: number): LonLat =>
      share === 1
        ? to
        : [
            from[0] + (to[0] - from[0]) * share,
            from[1] + (to[1] - from[1]) * share,
          ];
    const spans = visibleSpans(holes, from, to);
    for (const [start, end] of spans) {
      if (isUnbroken && start === 0)
        pieces[pieces.length - 1].coordinates.push(at(end));
      else pieces.push({ kind, coordinates: [at(start), at(end)] });
    }
    isUnbroken = spans.at(-1)?.[1] === 1;
  }
  return pieces;
}

const lengthM = ({ coordinates }: RoutePiece) =>
  coordinates
    .slice(1)
    .reduce(
      (sumM, corner, index) => sumM + distanceM(coordinates[index], corner),
      0
    );

/** What is left of a route outside a circle around each end. The secret decides how far off centre each is. */
export async function hideEnds(
  route: RoutePiece[],
  secret: string,
  crypto: Cryptography
): Promise<RoutePiece[]> {
  const { start, end } = endsOf(route);
  if (!start || !end) return [];
  const holes = await Promise.all(
    [start, end].map((at) => holeAround(at, secret, crypto))
  );
  const pieces = route.flatMap((piece) => cutPiece(piece, holes));
  return pieces.some((piece) => lengthM(piece) >= SCRAP_M) ? pieces : [];
}
