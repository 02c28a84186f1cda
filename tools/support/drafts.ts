import type { Point } from '@/entities/footprint/lib/footprint';
import type { DaySegment } from '@/entities/footprint/lib/reading/dayReader';
import type { DraftPiece } from '@/features/editing/lib/editWriter';
import type { Selection } from '@/features/editing/lib/selection';
import { offsetBy, type LatLon } from '@/shared/geo/sphere';

import { HOME, START_TS } from './fixes';

let lastId = 0;

/** A piece that was never stored: an import's, unless told otherwise. Places with no time share one. */
export function pieceOf(
  places: readonly (LatLon & { ts?: number })[],
  origin: Partial<DaySegment> = {}
): DraftPiece {
  const segmentId = ++lastId;
  const points = places.map((place): Point => ({
    ts: START_TS,
    accuracyM: null,
    speedMps: null,
    ...place,
    id: ++lastId,
    segmentId,
    accepted: 1,
  }));
  return {
    points,
    origin: {
      id: segmentId,
      source: 'import',
      tripId: null,
      importId: 1,
      stretchId: null,
      homeStretchId: null,
      leadPointId: null,
      startTs: points[0].ts,
      endTs: points[points.length - 1].ts,
      edited: 0,
      locked: 0,
      ...origin,
    },
  };
}

/** A lasso, ten metres high, from one distance east of a place to another. */
export const loopAround = (fromM: number, toM: number, from = HOME): LatLon[] =>
  [
    [fromM, -5],
    [toM, -5],
    [toM, 5],
    [fromM, 5],
  ].map(([eastM, northM]) => offsetBy(from, eastM, northM));

/** The last point of one piece and the first of another. */
export const gapBetween = (earlier: DraftPiece, later: DraftPiece): Selection =>
  new Map([
    [earlier, earlier.points.slice(-1)],
    [later, later.points.slice(0, 1)],
  ]);
