import {
  readLastRejected,
  readRouteEnd,
} from '@/entities/footprint/lib/reading/pointReader';
import type { Trip } from '@/entities/trip/lib/trip';
import type { SqlReader } from '@/shared/db/sql';
import { haversineM } from '@/shared/geo/sphere';
import { MINUTE_MS } from '@/shared/time/clock';

const FORGOTTEN_MS = 30 * MINUTE_MS;
/** A phone lying still wanders about this far. */
const RESTING_RADIUS_M = 50;
const WITNESS_COUNT = 15;
const LAST_STEPS_MS = 2 * MINUTE_MS;

/** When the user came to rest, if that was half an hour ago or more. */
export async function readForgottenSinceTs(
  reader: SqlReader,
  trip: Trip,
  phoneTs: number
): Promise<number | null> {
  const newestFirst = await readRouteEnd(reader, trip.id);
  const away = newestFirst.findIndex(
    (point) => haversineM(point, newestFirst[0]) > RESTING_RADIUS_M
  );
  const resting = away < 0 ? newestFirst : newestFirst.slice(0, away);
  const arrival = resting.at(-1);
  if (!arrival) return null;
  const { ts } =
    resting.find((point) => point.ts - arrival.ts <= LAST_STEPS_MS) ?? arrival;
  if (ts <= trip.startTs || phoneTs + trip.clockShiftMs - ts < FORGOTTEN_MS)
    return null;

  // Fixes too poor or too fast for the route can still show that the user went on.
  const since = (await readLastRejected(reader, trip.id, WITNESS_COUNT)).filter(
    (fix) => fix.ts > newestFirst[0].ts
  );
  const elsewhere = since.filter(
    (fix) =>
      haversineM(fix, arrival) > 2 * RESTING_RADIUS_M + (fix.accuracyM ?? 0)
  );
  return elsewhere.length > since.length / 2 ? null : ts;
}
