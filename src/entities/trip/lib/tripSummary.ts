import {
  coarsen,
  encodeRoute,
  FULL_DETAIL_M,
  overviewOf,
  simplifyPieces,
  toPieces,
  type Overview,
} from './routePieces';
import { countStep, noTotals, type RoutePoint } from './routePoint';
import {
  extendTimeline,
  finishTimeline,
  startTimeline,
  type Timeline,
  type TimelineDraft,
} from './timeline';
import type { Trip, TripPause, TripTotals } from './trip';

/** Several times the card's, so that the way is still true when it is thinned for that. */
const MOST_DRAFT_VERTICES = 3000;

/** A trip's summary as far as some point. It is plain data, and stays small on any trip. */
export interface SummaryDraft {
  totals: TripTotals;
  route: Overview;
  timeline: TimelineDraft;
}

export const startSummary = (startTs: number): SummaryDraft => ({
  totals: noTotals(),
  route: { pieces: [], toleranceM: FULL_DETAIL_M },
  timeline: startTimeline(startTs),
});

/** Takes a trip's next accepted points, with all of its pauses so far. */
export function extendSummary(
  draft: SummaryDraft,
  page: readonly RoutePoint[],
  pauses: readonly TripPause[]
): void {
  if (page.length === 0) return;
  const { pieces, toleranceM } = draft.route;
  const { last } = draft.timeline;
  const lastLon = pieces.at(-1)?.coordinates.at(-1)?.[0];
  const added = toPieces(last ? [last, ...page] : page, lastLon);
  draft.route = coarsen(
    { pieces: pieces.concat(simplifyPieces(added, toleranceM)), toleranceM },
    MOST_DRAFT_VERTICES
  );
  page.forEach((point, at) =>
    countStep(draft.totals, at > 0 ? page[at - 1] : last, point)
  );
  extendTimeline(draft.timeline, page, pauses);
}

/** It uses the draft up. */
export function finishSummary(
  draft: SummaryDraft,
  endTs: number,
  pauses: readonly TripPause[]
): {
  figures: TripTotals & Pick<Trip, 'routePolyline' | 'routeToleranceM'>;
  timeline: Timeline;
} {
  const overview = overviewOf(draft.route.pieces, draft.route.toleranceM);
  return {
    figures: {
      ...draft.totals,
      routePolyline: encodeRoute(overview.pieces),
      routeToleranceM: overview.toleranceM,
    },
    timeline: finishTimeline(draft.timeline, endTs, pauses),
  };
}
