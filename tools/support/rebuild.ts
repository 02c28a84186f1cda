import { extendFog } from '@/entities/fog/lib/storing/fogWriter';
import { readNewGroundM2 } from '@/entities/fog/lib/storing/newGround';
import type { Point, Segment } from '@/entities/footprint/lib/footprint';
import {
  readPath,
  readRoutePage,
} from '@/entities/footprint/lib/reading/pointReader';
import {
  POINT_COLUMNS,
  SEGMENT_COLUMNS,
} from '@/entities/footprint/lib/writing/pointWriter';
import { removeDroppedSegments } from '@/entities/footprint/lib/moving/tripDeletion';
import { readJoinedPausesMs } from '@/entities/footprint/lib/summaries/tripSummaries';
import { settleTrips } from '@/entities/footprint/lib/moving/tripMoves';
import { readTripPlaces, readVisits } from '@/entities/region/lib/visitStore';
import {
  countStep,
  noTotals,
  type RoutePoint,
} from '@/entities/trip/lib/routePoint';
import type { TripPause, TripTotals } from '@/entities/trip/lib/trip';
import { catchUpRegions } from '@/features/regions/lib/regionBacklog';
import type { Database } from '@/shared/db/database';
import { insertRows } from '@/shared/db/insertRows';
import type { SqlReader } from '@/shared/db/sql';

import { atlas } from './boundaryFiles';
import { readCells } from './fogCells';
import { openJournal } from './testJournal';

const SELECT_TRIPS =
  'SELECT id, distanceM, gapM, recordedMs, pointCount FROM trips ORDER BY id';

type TripRow = TripTotals & { id: number };

async function measureTrip(
  reader: SqlReader,
  tripId: number
): Promise<TripTotals> {
  const totals = noTotals();
  let last: RoutePoint | null = null;
  for (let page; (page = await readRoutePage(reader, tripId, last)).length > 0;)
    for (const point of page as RoutePoint[]) {
      countStep(totals, last, point);
      last = point;
    }
  totals.recordedMs -= await readJoinedPausesMs(reader, tripId);
  return totals;
}

async function readDerived(reader: SqlReader, trips: TripRow[]) {
  return {
    trips,
    cells: await readCells(reader),
    regions: await readVisits(reader),
    regionCells: await reader.all('SELECT * FROM region_cells'),
    tripPlaces: await Promise.all(
      trips.map(({ id }) => readTripPlaces(reader, id))
    ),
    newGroundM2: await Promise.all(
      trips.map(({ id }) => readNewGroundM2(reader, id))
    ),
  };
}

/** All that derives from points: as stored, and as built afresh from the points alone. */
export async function storedAndRebuilt(
  db: Database
): Promise<{ stored: object; rebuilt: object }> {
  const { db: fresh } = await openJournal();
  await removeDroppedSegments(db);
  await settleTrips(db);
  await catchUpRegions(db, atlas);
  return db.read(async (reader) => {
    const trips = await reader.all<TripRow>(SELECT_TRIPS);
    const segments = await reader.all<Segment>('SELECT * FROM segments');
    const points = await reader.all<Point>('SELECT * FROM points');
    const pauses = await reader.all<TripPause & { tripId: number }>(
      'SELECT * FROM trip_pauses'
    );
    await fresh.maintain((writer) => writer.exec('PRAGMA foreign_keys = OFF'));
    const measuredTrips = await fresh.write(async (tx) => {
      await insertRows(tx, 'trip_pauses', ['tripId', 'fromTs', 'toTs'], pauses);
      await insertRows(tx, 'segments', SEGMENT_COLUMNS, segments);
      await insertRows(tx, 'points', POINT_COLUMNS, points);
      for (const { id, tripId } of segments) {
        const path = await readPath(tx, id);
        if (path.length > 0)
          await extendFog(tx, [{ segmentId: id, tripId, points: path }]);
      }
      const measured = trips.map(async ({ id }) => ({
        id,
        ...(await measureTrip(tx, id)),
      }));
      return Promise.all(measured);
    });
    await catchUpRegions(fresh, atlas);
    const rebuilt = await fresh.read((other) =>
      readDerived(other, measuredTrips)
    );
    await fresh.close();
    return { stored: await readDerived(reader, trips), rebuilt };
  });
}
