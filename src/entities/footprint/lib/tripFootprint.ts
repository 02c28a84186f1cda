import {
  encodeRoute,
  FULL_DETAIL_M,
  overviewOf,
  simplifyPieces,
  toPieces,
  type RoutePiece,
} from '@/entities/trip/lib/routePieces';
import {
  countStep,
  noTotals,
  type RoutePoint,
} from '@/entities/trip/lib/routePoint';
import {
  extendTimeline,
  finishTimeline,
  startTimeline,
} from '@/entities/trip/lib/timeline';
import { saveTimeline } from '@/entities/trip/lib/timelineStore';
import { endOf, type TripTotals } from '@/entities/trip/lib/trip';
import {
  readPauses,
  readTrip,
  updateTrip,
} from '@/entities/trip/lib/tripStore';
import type { Transaction } from '@/shared/db/database';
import type { SqlReader } from '@/shared/db/sql';

import { routeTopic } from './footprint';
import { readRoutePage } from './pointReader';
import { cutSegments, type Cut } from './pointWriter';

const BEFORE_ALL_TS = Number.MIN_SAFE_INTEGER;

/** A trip's totals and route, from its points alone. */
export async function measureTrip(
  reader: SqlReader,
  tripId: number,
  onPage?: (page: RoutePoint[]) => void
): Promise<{ totals: TripTotals; pieces: RoutePiece[] }> {
  const totals = noTotals();
  const pieces: RoutePiece[] = [];
  let last: RoutePoint | null = null;
  for (;;) {
    const page: RoutePoint[] = await readRoutePage(reader, tripId, last);
    if (page.length === 0) break;
    onPage?.(page);
    const lastLon = pieces.at(-1)?.coordinates.at(-1)?.[0];
    pieces.push(
      ...simplifyPieces(
        toPieces(last ? [last, ...page] : page, lastLon),
        FULL_DETAIL_M
      )
    );
    for (const point of page) {
      countStep(totals, last, point);
      last = point;
    }
  }
  totals.recordedMs -= await readJoinedPausesMs(reader, tripId);
  return { totals, pieces };
}

/** A join can put a pause inside a segment, where it must not slow the trip's pace. */
async function readJoinedPausesMs(
  reader: SqlReader,
  tripId: number
): Promise<number> {
  const [{ pausedMs }] = await reader.all<{ pausedMs: number }>(
    `SELECT total(toTs - fromTs) AS pausedMs FROM trip_pauses p WHERE tripId = ? AND EXISTS (
       SELECT 1 FROM segments WHERE tripId = p.tripId AND edited AND startTs <= p.fromTs AND endTs >= p.toTs)`,
    [tripId]
  );
  return pausedMs;
}

/** Rewrites a finished trip's totals, timeline and stored route after its points changed. */
export async function summariseTrip(
  tx: Transaction,
  tripId: number
): Promise<void> {
  const trip = (await readTrip(tx, tripId))!;
  const pauses = await readPauses(tx, tripId);
  const draft = startTimeline(trip.startTs);
  const { totals, pieces } = await measureTrip(tx, tripId, (page) =>
    extendTimeline(draft, page, pauses)
  );
  await saveTimeline(tx, tripId, finishTimeline(draft, endOf(trip).ts, pauses));
  const overview = overviewOf(pieces);
  await updateTrip(tx, tripId, {
    ...totals,
    routePolyline: encodeRoute(overview.pieces),
    routeToleranceM: overview.toleranceM,
  });
  tx.changed(routeTopic(tripId), [BEFORE_ALL_TS]);
}

/** Removes what a trip recorded after this time. It then takes no more fixes. */
export async function cutTripAfter(
  tx: Transaction,
  tripId: number,
  ts: number
): Promise<void> {
  await tx.run(
    `DELETE FROM points WHERE accepted = 0 AND ts > ?
     AND segmentId IN (SELECT id FROM segments WHERE tripId = ?)`,
    [ts, tripId]
  );
  const cuts = await tx.all<Cut>(
    `SELECT id AS segmentId, coalesce(
       (SELECT min(id) FROM points WHERE segmentId = segments.id AND accepted = 1 AND ts > ?), 0
     ) AS fromPointId
     FROM segments WHERE tripId = ? AND endTs > ?`,
    [ts, tripId, ts]
  );
  await cutSegments(tx, cuts);
  await tx.run('UPDATE stretches SET memory = NULL WHERE tripId = ?', [tripId]);
}
