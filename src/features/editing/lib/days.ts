import {
  readDaySegments,
  readNearestTs,
  readPointsBySegment,
  type Only,
  type Period,
  type ReadPage,
} from '@/entities/footprint/lib/reading/dayReader';
import type { Database } from '@/shared/db/database';
import type { SqlReader } from '@/shared/db/sql';
import { wallClock } from '@/shared/format/dates';
import type { Bounds } from '@/shared/geo/sphere';
import { MINUTE_MS, type Clock } from '@/shared/time/clock';
import { createPace } from '@/shared/time/pace';

import { boundsOfLines } from './chunks';
import type { DraftPiece } from './editWriter';

export type Unit = 'year' | 'month' | 'day';

export const ALL_TIME: Period = {
  fromTs: Number.MIN_SAFE_INTEGER,
  toTs: Number.MAX_SAFE_INTEGER,
};

export interface FoundDay extends Period {
  /** Times on the nearest other days that have footprints. */
  earlierTs: number | null;
  laterTs: number | null;
}

export interface Day extends FoundDay {
  pieces: DraftPiece[];
  bounds: Bounds | null;
}

/** The year, month or day around a time, by the phone's time zone. */
export function periodAt(ts: number, unit: Unit, clock: Clock): Period {
  const wall = wallClock({ ts, utcOffsetMin: clock.utcOffsetMin(ts) });
  const startOf = (ahead: number) => {
    const [year, month] = [wall.getUTCFullYear(), wall.getUTCMonth()];
    const wallTs = {
      year: Date.UTC(year + ahead, 0),
      month: Date.UTC(year, month + ahead),
      day: Date.UTC(year, month, wall.getUTCDate() + ahead),
    }[unit];
    const nearTs = wallTs - clock.utcOffsetMin(wallTs) * MINUTE_MS;
    return wallTs - clock.utcOffsetMin(nearTs) * MINUTE_MS;
  };
  // Where clocks change at midnight, a day's edge can fall on the wrong side of the time.
  return {
    fromTs: Math.min(ts, startOf(0)),
    toTs: Math.max(ts + 1, startOf(1)),
  };
}

/** A time in each year, month or day of the period that has footprints, newest first. */
export async function readTimesWithin(
  reader: SqlReader,
  { fromTs, toTs }: Period,
  unit: Unit,
  clock: Clock,
  only?: Only
): Promise<number[]> {
  const times: number[] = [];
  for (let beforeTs = toTs; ;) {
    const ts = await readNearestTs(reader, 'before', beforeTs, only);
    if (ts === null || ts < fromTs) return times;
    times.push(ts);
    beforeTs = periodAt(ts, unit, clock).fromTs;
  }
}

/** The day of `ts` or, given null, the latest up to today. Null if there are no footprints at all. */
export async function findDay(
  db: Database,
  ts: number | null,
  clock: Clock,
  only?: Only
): Promise<FoundDay | null> {
  const nearest = (side: 'before' | 'from', boundTs: number) =>
    db.read((reader) => readNearestTs(reader, side, boundTs, only));
  const tomorrowTs = periodAt(clock.now(), 'day', clock).toTs;
  const dayTs =
    ts ??
    (await nearest('before', tomorrowTs)) ??
    (await nearest('from', tomorrowTs));
  if (dayTs === null) return null;

  const period = periodAt(dayTs, 'day', clock);
  return {
    ...period,
    earlierTs: await nearest('before', period.fromTs),
    laterTs: await nearest('from', period.toTs),
  };
}

export async function readDay(
  db: Database,
  ts: number | null,
  clock: Clock
): Promise<Day | null> {
  const day = await findDay(db, ts, clock);
  if (!day) return null;
  const pace = createPace();
  const read: ReadPage = (job) => pace().then(() => db.read(job));
  const segments = await readDaySegments(read, day);
  const points = await readPointsBySegment(
    read,
    segments.map(({ id }) => id)
  );
  return {
    ...day,
    bounds: await boundsOfLines([...points.values()], pace),
    pieces: segments
      .filter(({ id }) => points.has(id))
      .map((origin) => ({ origin, points: points.get(origin.id)! })),
  };
}
