import type { Point } from '@/entities/footprint/lib/footprint';
import type { Region } from '@/entities/region/lib/region';
import { readVisits } from '@/entities/region/lib/visitStore';
import type { Timeline } from '@/entities/trip/lib/timeline';
import { readTimeline } from '@/entities/trip/lib/timelineStore';
import type { Trip } from '@/entities/trip/lib/trip';
import { readFinishedTrips } from '@/entities/trip/lib/tripStore';
import type { Problem } from '@/features/import/lib/preview';
import type { SqlReader } from '@/shared/db/sql';
import { readCells } from '@tools/support/fogCells';

export type TracedTrip = Trip & { timeline: Timeline };

export interface Trace {
  /** The one trip of a fix log. */
  trip?: TracedTrip;
  /** Every finished trip, oldest first. */
  trips: TracedTrip[];
  points: (Pick<Point, 'ts' | 'lat' | 'lon' | 'segmentId'> & {
    accepted: boolean;
  })[];
  cells: string[];
  regions: Pick<Region, 'id' | 'level' | 'name'>[];
  /** The files in an archive that could not be read. */
  problems?: Problem[];
}

export async function readEveryFinishedTrip(
  reader: SqlReader
): Promise<Trip[]> {
  const trips: Trip[] = [];
  for (;;) {
    const page = await readFinishedTrips(reader, trips.at(-1));
    if (page.length === 0) return trips.reverse();
    trips.push(...page);
  }
}

export async function readTrace(reader: SqlReader): Promise<Trace> {
  const points = await reader.all<Point>(
    'SELECT ts, lat, lon, accepted, segmentId FROM points ORDER BY ts, id'
  );
  const trips: TracedTrip[] = [];
  for (const trip of await readEveryFinishedTrip(reader))
    trips.push({ ...trip, timeline: (await readTimeline(reader, trip.id))! });
  return {
    trips,
    points: points.map((point) => ({
      ...point,
      accepted: point.accepted === 1,
    })),
    cells: (await readCells(reader)).map(({ cellId }) => cellId),
    regions: (await readVisits(reader)).map(({ id, level, name }) => ({
      id,
      level,
      name,
    })),
  };
}
