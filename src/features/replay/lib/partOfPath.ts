import type { RoutePath } from '@/entities/trip/lib/routePath';
import { toPieces, type RoutePiece } from '@/entities/trip/lib/routePieces';
import { linkBetween } from '@/entities/trip/lib/routePoint';
import type { TimelinePart } from '@/entities/trip/lib/timeline';

const MOST_POINTS = 4000;

/** The route of a leg or a stop, from where the user was as it began. The path is not empty. */
export function piecesOfPart(
  path: RoutePath,
  { fromTs, toTs }: TimelinePart
): RoutePiece[] {
  const last = Math.max(0, path.countUntil(toTs) - 1);
  let first = Math.max(0, path.countUntil(fromTs) - 1);
  if (
    first < last &&
    linkBetween(path.pointAt(first), path.pointAt(first + 1)) === 'pause'
  )
    first += 1;
  const stride = Math.ceil((last - first + 1) / MOST_POINTS);
  const points = [];
  for (let index = first; index < last; index += stride)
    points.push(path.pointAt(index));
  return toPieces([...points, path.pointAt(last)]);
}
