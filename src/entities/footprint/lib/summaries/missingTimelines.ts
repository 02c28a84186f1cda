import {
  extendTimeline,
  finishTimeline,
  startTimeline,
  type Timeline,
} from '@/entities/trip/lib/timeline';
import {
  readTimeline,
  readTripsWithoutTimeline,
  saveTimeline,
} from '@/entities/trip/lib/timelineStore';
import { readPauses, readTrip } from '@/entities/trip/lib/tripStore';
import type { Database } from '@/shared/db/database';
import { createPace } from '@/shared/time/pace';

import { readRoutePage } from '../reading/pointReader';

/** Gives a finished trip the timeline that it lacks, in short steps, and leaves its figures alone. */
export async function addTimeline(
  db: Database,
  tripId: number,
  pace = createPace()
): Promise<Timeline | null> {
  const trip = await db.read((reader) => readTrip(reader, tripId));
  if (!trip || trip.endTs === null) return null;
  const pauses = await db.read((reader) => readPauses(reader, tripId));
  const draft = startTimeline(trip.startTs);
  for (;;) {
    await pace();
    const page = await db.read((reader) =>
      readRoutePage(reader, tripId, draft.last)
    );
    if (page.length === 0) break;
    extendTimeline(draft, page, pauses);
  }
  const found = finishTimeline(draft, trip.endTs, pauses);
  return db.write(async (tx) => {
    // An edit in the meantime has stored a newer one.
    const stored = await readTimeline(tx, tripId);
    if (!stored) await saveTimeline(tx, tripId, found);
    return stored ?? found;
  });
}

export async function addMissingTimelines(db: Database): Promise<void> {
  const pace = createPace();
  for (const tripId of await db.read(readTripsWithoutTimeline))
    await addTimeline(db, tripId, pace);
}
