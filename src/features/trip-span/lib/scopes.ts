import {
  readNearestTs,
  type Period,
} from '@/entities/footprint/lib/reading/dayReader';
import { holds, type Span } from '@/entities/footprint/lib/span';
import { readAllPauses } from '@/entities/footprint/lib/moving/tripClaims';
import { settleTrips } from '@/entities/footprint/lib/moving/tripMoves';
import { spanOf } from '@/entities/footprint/lib/moving/tripSpan';
import { durationMs, type Trip } from '@/entities/trip/lib/trip';
import { readTrip } from '@/entities/trip/lib/tripStore';
import type { Database } from '@/shared/db/database';
import type { SqlReader } from '@/shared/db/sql';
import { DAY_MS, MINUTE_MS } from '@/shared/time/clock';

import { readSurvey, type Survey } from './survey';

const LEAST_REACH_MS = 30 * MINUTE_MS;
const REACH_GROWTH = 4;

export interface TripSurvey extends Survey {
  trip: Trip;
  /** Always-on has more within a day of the trip than this survey holds. */
  hasMore: boolean;
}

/** The times of the other trips that this phone lived through, in order. An import may overlap any. */
function readOtherTrips(
  reader: SqlReader,
  { fromTs, toTs }: Span,
  exceptId = 0
): Promise<Span[]> {
  return reader.all(
    `SELECT startTs AS fromTs, coalesce(endTs, ${Number.MAX_SAFE_INTEGER}) AS toTs FROM trips
     WHERE origin <> 'imported' AND id <> ? AND startTs <= ? AND toTs >= ? ORDER BY startTs`,
    [exceptId, toTs, fromTs]
  );
}

const widened = ({ fromTs, toTs }: Span, byMs: number): Span => ({
  fromTs: fromTs - byMs,
  toTs: toTs + byMs,
});

/** From the trip before to the trip after, as far as either lies within these bounds. */
async function readRoom(
  reader: SqlReader,
  trip: Trip,
  bounds: Span
): Promise<Span> {
  if (trip.origin === 'imported') return bounds;
  const span = spanOf(trip);
  const room = { ...bounds };
  for (const other of await readOtherTrips(reader, bounds, trip.id)) {
    if (other.toTs <= span.fromTs)
      room.fromTs = Math.max(room.fromTs, other.toTs);
    if (other.fromTs >= span.toTs)
      room.toTs = Math.min(room.toTs, other.fromTs);
  }
  return room;
}

/** A finished trip with what was trimmed off it, and always-on around it: more at each `reachLevel`. */
export async function surveyTrip(
  db: Database,
  tripId: number,
  reachLevel = 0
): Promise<TripSurvey | null> {
  await settleTrips(db);
  const scope = await db.read(async (reader) => {
    const trip = await readTrip(reader, tripId);
    if (trip?.state !== 'finished') return null;
    const span = spanOf(trip);
    const pauses = await readAllPauses(reader, tripId);
    const [stretched] = await reader.all<Span>(
      'SELECT min(fromTs) AS fromTs, max(toTs) AS toTs FROM stretches WHERE tripId = ?',
      [tripId]
    );
    const whole = {
      fromTs: Math.min(span.fromTs, stretched.fromTs ?? Infinity),
      toTs: Math.max(
        span.toTs,
        stretched.toTs ?? -Infinity,
        pauses.at(-1)?.toTs ?? -Infinity
      ),
    };
    const room = await readRoom(reader, trip, widened(whole, DAY_MS));
    const reach = widened(
      whole,
      Math.max(LEAST_REACH_MS, durationMs(trip) / 2) *
        REACH_GROWTH ** reachLevel
    );
    const window = {
      fromTs: Math.max(room.fromTs, reach.fromTs),
      toTs: Math.min(room.toTs, reach.toTs),
    };
    const beyond = [
      await readNearestTs(reader, 'before', window.fromTs, 'always-on'),
      await readNearestTs(reader, 'from', window.toTs + 1, 'always-on'),
    ];
    return {
      trip,
      window,
      pauses,
      anchors: [span.fromTs, span.toTs, whole.fromTs, whole.toTs].filter((ts) =>
        holds(window, ts)
      ),
      hasMore:
        trip.origin !== 'imported' &&
        beyond.some((ts) => ts !== null && holds(room, ts)),
    };
  });
  return (
    scope && {
      ...(await readSurvey(db, scope))!,
      trip: scope.trip,
      hasMore: scope.hasMore,
    }
  );
}

/** A day's always-on. The time of another trip is a pause in it. Null if it has no point. */
export async function surveyDay(
  db: Database,
  day: Period
): Promise<Survey | null> {
  await settleTrips(db);
  const window = { fromTs: day.fromTs, toTs: day.toTs - 1 };
  const pauses: Span[] = [];
  for (const other of await db.read((reader) =>
    readOtherTrips(reader, window)
  )) {
    const last = pauses.at(-1);
    // A trip can lie in another's pause.
    if (last && other.fromTs <= last.toTs)
      last.toTs = Math.max(last.toTs, other.toTs);
    else pauses.push(other);
  }
  return readSurvey(db, { trip: null, window, pauses, anchors: [] });
}
