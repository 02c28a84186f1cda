import { CLEARING_RADIUS_M } from '@/entities/fog/lib/storing/corridor';
import { lonApart } from '@/entities/fog/lib/storing/effort';
import { isGap } from '@/entities/footprint/lib/footprint';
import type { LatLon } from '@/shared/geo/sphere';

/** What leads to a point from the one before. These numbers are stored. */
export const ImportLink = {
  longGap: 0,
  line: 1,
  shortGap: 2,
  break: 3,
} as const;

export const JOINABLE_GAP_M = 2000;
/** Only beside a pole does a short step cross so many meridians, and so thousands of slivers of cells. */
const WIDEST_LINE_DEGREES = 0.25;
const MOST_UNCLEARED_SHARE = 0.25;

/** For a step within one of the file's own lines. */
export function linkOf(
  from: LatLon,
  to: LatLon,
  distanceM: number,
  unseenMs: number
): number {
  if (distanceM > JOINABLE_GAP_M || lonApart(from, to) > WIDEST_LINE_DEGREES)
    return ImportLink.longGap;
  return isGap(distanceM, unseenMs) ? ImportLink.shortGap : ImportLink.line;
}

/** The points at a gap's ends clear a part of it. */
export const unclearedM = (gapM: number): number =>
  Math.max(0, gapM - 2 * CLEARING_RADIUS_M);

/** Whether a track would come out as dots unless its short gaps are joined. */
export function needsJoining(track: {
  distanceM: number;
  unclearedM: number;
  joinableGapCount: number;
}): boolean {
  return (
    track.joinableGapCount > 0 &&
    track.unclearedM > track.distanceM * MOST_UNCLEARED_SHARE
  );
}
