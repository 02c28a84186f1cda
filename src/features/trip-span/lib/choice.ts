import {
  pausesWithin,
  totalMs,
  withoutPauses,
  type Span,
} from '@/entities/footprint/lib/span';
import type { NewTrip } from '@/entities/footprint/lib/moving/tripSpan';
import { toPieces, type RoutePiece } from '@/entities/trip/lib/routePieces';
import type { RoutePoint } from '@/entities/trip/lib/routePoint';
import type { LocalMoment } from '@/shared/format/dates';
import { SECOND_MS } from '@/shared/time/clock';
import { utcOffsetMinAt } from '@/shared/time/zones';

import type { Survey } from './survey';

export type Handle = keyof Span;

export const NUDGE_MS = 10 * SECOND_MS;
const SHORTEST_MS = SECOND_MS;
const MOST_DRAWN_POINTS = 2000;
/** So many points beside each handle are all drawn, since that is where the user looks. */
const END_POINTS = 200;

/** The indexes of the span's first and last points. With none, the last is below the first. */
const indexesOf = (
  { path }: Survey,
  { fromTs, toTs }: Span
): [number, number] => [path.countUntil(fromTs - 1), path.countUntil(toTs) - 1];

/** What the card of this span will say. */
export function measureSpan(
  survey: Survey,
  span: Span
): { distanceM: number; durationMs: number; pointCount: number } {
  const { path, pauses } = survey;
  const [first, last] = indexesOf(survey, span);
  return {
    distanceM:
      last > first
        ? path.pointAt(last).distanceM - path.pointAt(first).distanceM
        : 0,
    durationMs: totalMs([span]) - totalMs(pausesWithin(span, pauses)),
    pointCount: last - first + 1,
  };
}

export function routeOfSpan(survey: Survey, span: Span): RoutePiece[] {
  const [first, last] = indexesOf(survey, span);
  const stride = Math.ceil((last - first) / MOST_DRAWN_POINTS);
  const points: RoutePoint[] = [];
  for (let at = first; at <= last;) {
    points.push(survey.path.pointAt(at));
    const isNearEnd =
      at - first < END_POINTS || last - at <= END_POINTS + stride;
    at += isNearEnd ? 1 : stride;
  }
  return toPieces(points);
}

/** From setting out to arriving, without the stands at either end. */
export function movingSpan({ parts, range }: Survey): Span {
  const legs = parts.filter(
    ({ kind, distanceM }) => kind === 'leg' && distanceM > 0
  );
  return {
    fromTs: legs[0]?.fromTs ?? range.fromTs,
    toTs: legs.at(-1)?.toTs ?? range.toTs,
  };
}

/** A handle stays in the range and never passes the other. */
function placeHandle(
  { range }: Survey,
  span: Span,
  handle: Handle,
  ts: number
): Span {
  return handle === 'fromTs'
    ? {
        ...span,
        fromTs: Math.max(range.fromTs, Math.min(ts, span.toTs - SHORTEST_MS)),
      }
    : {
        ...span,
        toTs: Math.min(range.toTs, Math.max(ts, span.fromTs + SHORTEST_MS)),
      };
}

/** To a share of the bar. It settles on the nearest mark within reach. */
export function dragHandle(
  survey: Survey,
  span: Span,
  handle: Handle,
  share: number,
  reachShare: number
): Span {
  const { marks, scale } = survey;
  const apart = (mark: number) => Math.abs(scale.shareOf(mark) - share);
  const [nearest] = marks
    .filter((mark) => apart(mark) <= reachShare)
    .sort((a, b) => apart(a) - apart(b));
  return placeHandle(
    survey,
    span,
    handle,
    nearest ?? Math.round(scale.tsOf(share) / SECOND_MS) * SECOND_MS
  );
}

/** It halts at a mark on its way, so that any mark can be reached exactly. */
export function nudgeHandle(
  survey: Survey,
  span: Span,
  handle: Handle,
  byMs: number
): Span {
  const [fromTs, toTs] = [span[handle], span[handle] + byMs];
  const passed = survey.marks.filter(
    (mark) => (mark - fromTs) * (mark - toTs) < 0
  );
  return placeHandle(
    survey,
    span,
    handle,
    passed.at(byMs > 0 ? 0 : -1) ?? toTs
  );
}

/** The offset of the place, since the phone may have been in another zone then. */
export function utcOffsetMinIn({ path }: Survey, ts: number): number {
  return utcOffsetMinAt(path.pointAt(Math.max(0, path.countUntil(ts) - 1)), ts);
}

/**
 * The offset that a trip's start or end reads in once it has moved. It follows the place, as to
 * the far side of a flight, unless the phone's clock did not.
 */
export function movedUtcOffsetMin(
  survey: Survey,
  { ts, utcOffsetMin }: LocalMoment,
  movedTs: number
): number {
  const followsPlace =
    survey.path.pointCount > 0 && utcOffsetMinIn(survey, ts) === utcOffsetMin;
  return followsPlace ? utcOffsetMinIn(survey, movedTs) : utcOffsetMin;
}

export function newTripOf(survey: Survey, span: Span): NewTrip {
  return {
    origin: 'made',
    title: null,
    stretches: withoutPauses(span, survey.pauses),
    startUtcOffsetMin: utcOffsetMinIn(survey, span.fromTs),
    endUtcOffsetMin: utcOffsetMinIn(survey, span.toTs),
  };
}
