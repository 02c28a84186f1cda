import { ROUTE_PAGE_POINTS } from '@/entities/footprint/lib/reading/pointReader';
import { holds, pausesWithin, type Span } from '@/entities/footprint/lib/span';
import {
  claimedTimes,
  readClaims,
  type Claim,
} from '@/entities/footprint/lib/moving/tripClaims';
import { RoutePath } from '@/entities/trip/lib/routePath';
import type { RoutePoint } from '@/entities/trip/lib/routePoint';
import {
  extendTimeline,
  finishTimeline,
  startTimeline,
  type TimelinePart,
} from '@/entities/trip/lib/timeline';
import type { Trip } from '@/entities/trip/lib/trip';
import type { Database } from '@/shared/db/database';
import { SECOND_MS } from '@/shared/time/clock';
import { createPace } from '@/shared/time/pace';

import { createTimeScale, type TimeScale } from './timeScale';

const STEPS_MS = 45 * SECOND_MS;

/** All that a trip could hold, as its card would count it. */
export interface Survey {
  /** How far the handles go. */
  range: Span;
  path: RoutePath;
  pauses: Span[];
  parts: TimelinePart[];
  /** The times at which a handle settles, in order. */
  marks: number[];
  scale: TimeScale;
}

interface Scope {
  trip: Trip | null;
  /** Where to look for points. */
  window: Span;
  pauses: Span[];
  /** Times that the range holds even without a point, and at which a handle settles. */
  anchors: number[];
}

/** A claim's points of one time, a page at a time, each page with the id of the point that leads to it. */
async function readPages(
  db: Database,
  claim: Claim,
  { fromTs, toTs }: Span,
  onPage: (page: RoutePoint[], leadId: number | null) => Promise<void>
): Promise<void> {
  if (fromTs > claim.endTs || toTs < claim.startTs) return;
  const IN_SEGMENT = 'FROM points WHERE segmentId = ? AND accepted = 1';
  for (let afterId = 0; ;) {
    const page = await db.read((reader) =>
      reader.all<RoutePoint>(
        `SELECT id, lat, lon, ts ${IN_SEGMENT} AND id > ? AND ts BETWEEN ? AND ?
         ORDER BY id LIMIT ${ROUTE_PAGE_POINTS}`,
        [claim.id, afterId, fromTs, toTs]
      )
    );
    if (page.length === 0) return;
    const [lead] = await db.read((reader) =>
      reader.all<{ id: number | null }>(
        `SELECT max(id) AS id ${IN_SEGMENT} AND id < ?`,
        [claim.id, page[0].id]
      )
    );
    await onPage(page, lead.id ?? claim.leadPointId);
    if (page.length < ROUTE_PAGE_POINTS) return;
    afterId = page[page.length - 1].id;
  }
}

/** The route over the window, linked as it would be once the trip held it. */
async function readRoute(
  db: Database,
  { trip, window, pauses }: Scope,
  onPage: (page: RoutePoint[]) => void
): Promise<void> {
  const pace = createPace();
  const claims = await db.read((reader) => readClaims(reader, trip, window));
  let last: RoutePoint | undefined;
  let [segmentId, stretchId] = [0, 0];
  for (const claim of claims)
    for (const time of claimedTimes(claim, window, pauses))
      await readPages(db, claim, time, (page, leadId) => {
        if (last && leadId !== last.id) {
          const between = { fromTs: last.ts, toTs: page[0].ts };
          segmentId++;
          if (
            pauses.some(
              ({ fromTs, toTs }) =>
                holds(between, fromTs) && holds(between, toTs)
            )
          )
            stretchId++;
        }
        for (const point of page) {
          point.segmentId = segmentId;
          point.stretchId =
            trip?.origin === 'imported' ? claim.stretchId : stretchId;
        }
        last = page.at(-1);
        onPage(page);
        return pace();
      });
}

/** A stop takes in the last steps to it and the first from it. A handle that settles there must not cut those off. */
function giveStepsToLegs(parts: TimelinePart[], path: RoutePath): void {
  parts.forEach((stop, at) => {
    if (stop.kind !== 'stop' || path.pointCount === 0) return;
    const [before, after] = [parts[at - 1], parts[at + 1]];
    const tsAt = (index: number) =>
      path.pointAt(Math.max(0, Math.min(index, path.pointCount - 1))).ts;
    const arrivalTs = tsAt(path.countUntil(stop.fromTs + STEPS_MS) - 1);
    const departureTs = tsAt(path.countUntil(stop.toTs - STEPS_MS));
    if (before?.kind === 'leg' && holds(stop, arrivalTs))
      before.toTs = stop.fromTs = arrivalTs;
    if (after?.kind === 'leg' && holds(stop, departureTs))
      after.fromTs = stop.toTs = departureTs;
  });
}

/** Null if the window has neither a point nor an anchor. */
export async function readSurvey(
  db: Database,
  scope: Scope
): Promise<Survey | null> {
  const { pauses, anchors } = scope;
  const path = new RoutePath();
  const startOf = (ts: number) => {
    const fromTs = Math.min(ts, ...anchors);
    const ahead = pausesWithin({ fromTs, toTs: Infinity }, pauses);
    return { fromTs, ahead, draft: startTimeline(fromTs) };
  };
  let start: ReturnType<typeof startOf> | undefined;
  await readRoute(db, scope, (page) => {
    start ??= startOf(page[0].ts);
    extendTimeline(start.draft, page, start.ahead);
    path.append(page);
  });
  if (!start && anchors.length === 0) return null;
  const { fromTs, draft } = start ?? startOf(Infinity);
  const range = { fromTs, toTs: Math.max(path.last?.ts ?? fromTs, ...anchors) };
  const { parts } = finishTimeline(
    draft,
    range.toTs,
    pausesWithin(range, pauses)
  );
  giveStepsToLegs(parts, path);
  const edges = [range, ...parts].flatMap((span) => [span.fromTs, span.toTs]);
  const marks = [...new Set([...edges, ...anchors])].sort((a, b) => a - b);
  const scale = createTimeScale(range, parts);
  return { range, path, pauses, parts, marks, scale };
}
