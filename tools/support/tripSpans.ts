import { readNewGroundM2 } from '@/entities/fog/lib/storing/newGround';
import type { Span } from '@/entities/footprint/lib/span';
import { settleTrips } from '@/entities/footprint/lib/moving/tripMoves';
import {
  makeTrip,
  setTripSpan,
} from '@/entities/footprint/lib/moving/tripSpan';
import { readTripPlaces, readVisits } from '@/entities/region/lib/visitStore';
import { readTimeline } from '@/entities/trip/lib/timelineStore';
import { readPauses, readTrip } from '@/entities/trip/lib/tripStore';
import { catchUpRegions } from '@/features/regions/lib/regionBacklog';
import type { Database } from '@/shared/db/database';
import { SECOND_MS } from '@/shared/time/clock';

import { atlas } from './boundaryFiles';
import { START_TS } from './fixes';
import { readCells } from './fogCells';

/** In seconds after START_TS. */
export const spanAt = (fromS: number, toS: number): Span => ({
  fromTs: START_TS + fromS * SECOND_MS,
  toTs: START_TS + toS * SECOND_MS,
});

export async function adjust(
  db: Database,
  tripId: number,
  span: Span
): Promise<void> {
  await db.write((tx) => setTripSpan(tx, tripId, span));
  await settleTrips(db);
}

export async function make(db: Database, span: Span): Promise<number> {
  const { tripId } = await db.write((tx) =>
    makeTrip(tx, {
      origin: 'made',
      title: null,
      stretches: [span],
      startUtcOffsetMin: 0,
      endUtcOffsetMin: 0,
    })
  );
  await settleTrips(db);
  return tripId;
}

/** All that a card shows. */
export async function readCard(db: Database, tripId: number) {
  await catchUpRegions(db, atlas);
  return db.read(async (reader) => ({
    trip: (await readTrip(reader, tripId))!,
    pauses: await readPauses(reader, tripId),
    timeline: await readTimeline(reader, tripId),
    places: await readTripPlaces(reader, tripId),
    newGroundM2: await readNewGroundM2(reader, tripId),
  }));
}

/** All that no move into or out of a trip may change. */
export async function readGround(db: Database) {
  await catchUpRegions(db, atlas);
  return db.read(async (reader) => ({
    points: await reader.all(
      'SELECT id, lat, lon, ts, accuracyM, accepted FROM points ORDER BY id'
    ),
    cells: await readCells(reader),
    regions: await readVisits(reader),
  }));
}
