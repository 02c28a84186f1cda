import type { Fix } from '@/shared/location/locationSource';
import { MINUTE_MS } from '@/shared/time/clock';

/** Any point or segment changed. */
export const FOOTPRINTS_TOPIC = 'footprints';

/** A trip's accepted points changed. The keys are the times from which they did. */
export const routeTopic = (tripId: number): string => `route/${tripId}`;

export interface Segment {
  id: number;
  source: 'everyday' | 'trip' | 'import';
  tripId: number | null;
  importId: number | null;
  stretchId: number | null;
  startTs: number;
  endTs: number;
  edited: 0 | 1;
  /** While a trip holds it on loan, the stretch that it goes back to. */
  homeStretchId: number | null;
  /** Where a trip's edge split a segment, the point before this one's first. The line from it still clears fog. */
  leadPointId: number | null;
}

/** Within a segment, points follow each other in the order of their ids. */
export interface Point extends Fix {
  id: number;
  segmentId: number;
  accepted: 0 | 1;
}

/** SQL for the id of the first or last accepted point of the segment `s`. */
export const endPointId = (end: 'min' | 'max', segment = 's'): string =>
  `(SELECT ${end}(id) FROM points WHERE segmentId = ${segment}.id AND accepted = 1)`;

export const GAP_M = 100;

export function isGap(distanceM: number, unseenMs: number): boolean {
  return distanceM >= GAP_M || unseenMs >= MINUTE_MS;
}
