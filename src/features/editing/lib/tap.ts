import { distanceToStep } from '@/shared/geo/plane';
import { unwrapLon, type LatLon } from '@/shared/geo/sphere';
import type { PointPx } from '@/shared/map/mapTypes';
import { fromWorldPx, toWorldPx } from '@/shared/map/projection';
import { createPace } from '@/shared/time/pace';

import { chunksOf, type Line } from './chunks';
import type { DraftPiece } from './editWriter';
import { isOneEnd } from './joins';
import { NO_SELECTION, type Selection } from './selection';

/** Half of a touch target. */
const REACH_PX = 22;
/** Added to the distance from the finger: an end beats a point beside it, and a point the line through it. */
const HANDICAP_PX = { end: 0, point: 10, line: 20 };

export interface Tap {
  place: LatLon;
  zoom: number;
}

/** From the place under the finger, and the place one point of the screen east of it. */
export function tapAt(place: LatLon, beside: LatLon): Tap {
  const stepLon = unwrapLon(beside.lon - place.lon, 0);
  return { place, zoom: -Math.log2(toWorldPx({ lat: 0, lon: stepLon }, 0).x) };
}

interface Hit {
  scorePx: number;
  piece: DraftPiece;
  points: Line;
  isEnd: boolean;
}

const distanceToLinePx = (from: PointPx, to: PointPx): number =>
  distanceToStep(from.x, from.y, to.x - from.x, to.y - from.y);

/** The ends of `passedOver` count as mere points, so that the other side of a narrow gap wins. */
async function findHit(
  pieces: readonly DraftPiece[],
  { place, zoom }: Tap,
  passedOver?: DraftPiece
): Promise<Hit | null> {
  const finger = toWorldPx(place, zoom);
  const cornerAt = (px: number) =>
    fromWorldPx({ x: finger.x + px, y: finger.y - px }, zoom);
  const [{ lon: west, lat: south }, { lon: east, lat: north }] = [
    cornerAt(-REACH_PX),
    cornerAt(REACH_PX),
  ];
  const reach = { west, south, east, north };
  const pace = createPace();
  let best: Hit | null = null;

  for (const piece of pieces) {
    if (piece.origin.locked) continue;
    const { points } = piece;
    const offer = (
      target: keyof typeof HANDICAP_PX,
      distancePx: number,
      at: number
    ) => {
      const scorePx = distancePx + HANDICAP_PX[target];
      if (distancePx > REACH_PX || (best && best.scorePx <= scorePx)) return;
      const chosen = points.slice(target === 'line' ? at - 1 : at, at + 1);
      best = { scorePx, piece, points: chosen, isEnd: target === 'end' };
    };
    for (const { from, to } of await chunksOf(points, pace, reach)) {
      let lon = place.lon;
      let before: PointPx | undefined;
      for (let at = from; at <= to; at++) {
        lon = unwrapLon(points[at].lon, lon);
        const { x, y } = toWorldPx({ lat: points[at].lat, lon }, zoom);
        const here = { x: x - finger.x, y: y - finger.y };
        const isEnd =
          piece !== passedOver && (at === 0 || at === points.length - 1);
        offer(isEnd ? 'end' : 'point', Math.hypot(here.x, here.y), at);
        if (before) offer('line', distanceToLinePx(before, here), at);
        before = here;
      }
      await pace();
    }
  }
  return best;
}

/**
 * The end, point or line under a finger; a line is its two points. An end adds to a selection
 * of one other segment's end, so that two taps choose a join.
 */
export async function selectTapped(
  pieces: readonly DraftPiece[],
  tap: Tap,
  selection: Selection
): Promise<Selection> {
  const [started] = isOneEnd(selection) ? selection.keys() : [];
  const hit = await findHit(pieces, tap, started);
  if (!hit) return NO_SELECTION;
  const kept = started && hit.isEnd ? selection : NO_SELECTION;
  return new Map(kept).set(hit.piece, hit.points);
}
