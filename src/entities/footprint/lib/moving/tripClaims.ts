import type { Trip } from '@/entities/trip/lib/trip';
import type { SqlReader } from '@/shared/db/sql';

import { ALWAYS_ON } from '../reading/dayReader';
import type { Segment } from '../footprint';
import { withoutPauses, type Span } from '../span';

/** A segment that a trip holds, or could hold. */
export interface Claim extends Segment {
  /** The trip holds it, or it was trimmed off the trip. Otherwise it is always-on's. */
  isOwn: 0 | 1;
}

const HAS_POINTS =
  'EXISTS (SELECT 1 FROM points WHERE segmentId = s.id AND accepted = 1)';
const LONG_SEGMENT_MS = 72_000_000;

/** Every pause that the trip has had, whole, though its span may now leave some out. */
export function readAllPauses(
  reader: SqlReader,
  tripId: number
): Promise<Span[]> {
  return reader.all(
    `SELECT fromTs, toTs FROM trimmed_pauses WHERE tripId = ? UNION ALL
     SELECT fromTs, toTs FROM trip_pauses p WHERE tripId = ? AND NOT EXISTS (
       SELECT 1 FROM trimmed_pauses WHERE tripId = p.tripId AND fromTs <= p.fromTs AND toTs >= p.toTs)
     ORDER BY 1, 2`,
    [tripId, tripId]
  );
}

/**
 * In the order of time: the trip's own segments, and always-on's that touch the span. With no
 * trip, always-on's alone. A route cannot be in two places at once, as it would be after a
 * clock step, so one of always-on's that overlaps another claim is left out.
 */
export async function readClaims(
  reader: SqlReader,
  trip: Pick<Trip, 'id' | 'origin'> | null,
  { fromTs, toTs }: Span
): Promise<Claim[]> {
  const own = await reader.all<Claim>(
    `SELECT *, 1 AS isOwn FROM segments s WHERE ${HAS_POINTS}
     AND stretchId IN (SELECT id FROM stretches WHERE tripId = ?) ORDER BY startTs, id`,
    [trip?.id ?? null]
  );
  if (trip?.origin === 'imported') return own;
  const free = await reader.all<Claim>(
    `SELECT *, 0 AS isOwn FROM segments s WHERE id IN (
       SELECT id FROM segments WHERE endTs BETWEEN ? AND ? + ${LONG_SEGMENT_MS} UNION
       SELECT id FROM segments INDEXED BY long_segments WHERE endTs - startTs > ${LONG_SEGMENT_MS} AND endTs >= ?)
     AND startTs <= ? ${ALWAYS_ON} AND ${HAS_POINTS}
     ORDER BY startTs, id`,
    [fromTs, toTs, fromTs, toTs]
  );
  const ownIds = new Set(own.map(({ id }) => id));
  let [at, takenUntilTs] = [0, -Infinity];
  const taken = free.filter(({ id, startTs, endTs }) => {
    while (own[at]?.endTs <= startTs) at++;
    if (ownIds.has(id) || startTs < takenUntilTs || own[at]?.startTs < endTs)
      return false;
    takenUntilTs = endTs;
    return true;
  });
  return [...own, ...taken].sort(
    (a, b) => a.startTs - b.startTs || a.id - b.id
  );
}

/** The times at which a claim's points belong to a trip of this span and these pauses. */
export function claimedTimes(
  { isOwn, homeStretchId, edited, tripId, startTs, endTs }: Claim,
  span: Span,
  pauses: readonly Span[]
): Span[] {
  if (!isOwn || (homeStretchId !== null && !edited))
    return withoutPauses(span, pauses).filter(
      ({ fromTs, toTs }) => fromTs < toTs
    );
  // A join may run across a pause, so only what was trimmed off before Continue lies in one.
  const isInPause =
    tripId === null &&
    pauses.some(({ fromTs, toTs }) => fromTs < startTs && endTs < toTs);
  return isInPause ? [] : [span];
}
