import {
  readTripSegments,
  type PlacedSegment,
} from '@/entities/footprint/lib/reading/dayReader';
import { labelByPauses } from '@/entities/footprint/lib/stretches/stretchEdits';
import type { Trip } from '@/entities/trip/lib/trip';
import { readTrip } from '@/entities/trip/lib/tripStore';
import type { Database } from '@/shared/db/database';
import { haversineM } from '@/shared/geo/sphere';
import { createPace, type Pace } from '@/shared/time/pace';

import { chunksOf } from './chunks';
import { changedPieces, type DraftPiece } from './editWriter';

/** Less does not show on a card. */
const LEAST_LOSS_M = 1;

export interface TripLoss {
  trip: Trip;
  lostM: number;
}

async function sumLengthsM(pieces: DraftPiece[], pace: Pace): Promise<number> {
  let sumM = 0;
  for (const { points } of pieces)
    for (const { from, to } of await chunksOf(points, pace)) {
      for (let at = from; at < to; at++)
        sumM += haversineM(points[at], points[at + 1]);
      await pace();
    }
  return sumM;
}

/** Distance runs across the gap between two segments of one stretch. */
function sumGapsM(
  segments: PlacedSegment[],
  stretchIds: (number | null)[]
): number {
  return segments.reduce(
    (sumM, { first }, at) =>
      at > 0 && stretchIds[at] === stretchIds[at - 1]
        ? sumM + haversineM(segments[at - 1].last, first)
        : sumM,
    0
  );
}

function segmentOf({ origin, points }: DraftPiece): PlacedSegment {
  const [first, last] = [points[0], points[points.length - 1]];
  return { ...origin, startTs: first.ts, endTs: last.ts, first, last };
}

/** The trips that saving these edits would shorten. Nothing is written. */
export async function findTripLosses(
  db: Database,
  before: readonly DraftPiece[],
  after: readonly DraftPiece[]
): Promise<TripLoss[]> {
  const { removed, added } = changedPieces(before, after);
  const pace = createPace();
  const losses: TripLoss[] = [];
  for (const tripId of new Set(removed.map(({ origin }) => origin.tripId))) {
    const trip =
      tripId && (await db.read((reader) => readTrip(reader, tripId)));
    if (!trip) continue;
    const [gone, made] = [removed, added].map((pieces) =>
      pieces.filter(({ origin }) => origin.tripId === tripId)
    );
    const goneIds = new Set(gone.map(({ origin }) => origin.id));
    const segments = await db.read((reader) =>
      readTripSegments(reader, tripId)
    );
    const newSegments = segments
      .filter(({ id }) => !goneIds.has(id))
      .concat(made.map(segmentOf))
      .sort((a, b) => a.startTs - b.startTs);
    const newIds = await db.read((reader) =>
      labelByPauses(reader, tripId, newSegments)
    );
    const oldIds = segments.map(({ stretchId }) => stretchId);
    const oldM = sumGapsM(segments, oldIds) + (await sumLengthsM(gone, pace));
    const newM =
      sumGapsM(newSegments, newIds) + (await sumLengthsM(made, pace));
    if (oldM - newM >= LEAST_LOSS_M) losses.push({ trip, lostM: oldM - newM });
  }
  return losses;
}
