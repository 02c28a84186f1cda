import { clearingEffort, STEP_EFFORT } from '@/entities/fog/lib/storing/effort';
import type { Span } from '@/entities/footprint/lib/span';
import { haversineM, unwrapLon, type Bounds } from '@/shared/geo/sphere';
import type { Pace } from '@/shared/time/pace';

import { FIELDS, LINK, TS } from '../reading/trackPoints';
import { ImportLink, linkOf, unclearedM } from './gaps';
import { startOutline, type Outline } from './outline';
import { placeAt, POINTS_PER_PACE } from './trackTimes';

/** As many of a track's points as clear their fog in one short transaction. */
export interface Batch {
  points: Float64Array;
  effort: number;
  /** How many of the track's lines began before it. */
  lineCount: number;
}

export interface Survey {
  /** The sum within the file's own lines. */
  distanceM: number;
  unclearedM: number;
  gapCount: number;
  joinableGapCount: number;
  /** When each of those lines began and ended. */
  lines: Span[];
  bounds: Bounds;
  outline: Outline;
  batches: Batch[];
}

/** Measures a dated track, and sets each point's link in place. */
export async function surveyTrack(
  points: Float64Array,
  isOwn: Uint8Array,
  pace: Pace
): Promise<Survey> {
  const count = points.length / FIELDS;
  const outline = startOutline();
  let previous = placeAt(points, 0);
  let { lon } = previous;
  const bounds = { west: lon, east: lon, south: 90, north: -90 };
  const [lines, batches]: [Span[], Batch[]] = [[], []];
  const sums = {
    distanceM: 0,
    unclearedM: 0,
    gapCount: 0,
    joinableGapCount: 0,
  };
  let [batchFrom, effort, lineCount] = [0, 0, 0];

  for (let index = 0; index < count; index++) {
    const at = index * FIELDS;
    const place = placeAt(points, index);
    const ts = points[at + TS];
    const stepM = haversineM(previous, place);
    let link: number = ImportLink.break;
    if (points[at + LINK] === 1) lines.push({ fromTs: ts, toTs: ts });
    else {
      const line = lines[lines.length - 1];
      // A time that was filled in says nothing of how long the track went unseen.
      const unseenMs = isOwn[index] && isOwn[index - 1] ? ts - line.toTs : 0;
      link = linkOf(previous, place, stepM, Math.abs(unseenMs));
      line.toTs = ts;
      sums.distanceM += stepM;
      if (link !== ImportLink.line) {
        sums.gapCount++;
        sums.unclearedM += unclearedM(stepM);
        if (link === ImportLink.shortGap) sums.joinableGapCount++;
      }
    }
    points[at + LINK] = link;

    lon = unwrapLon(place.lon, lon);
    if (lon < bounds.west) bounds.west = lon;
    if (lon > bounds.east) bounds.east = lon;
    if (place.lat < bounds.south) bounds.south = place.lat;
    if (place.lat > bounds.north) bounds.north = place.lat;
    outline.add(lon, place.lat, link, stepM);

    // The join switch is set later, so a short gap counts both ways.
    if (link !== ImportLink.line) effort += clearingEffort(null, place);
    if (link === ImportLink.line || link === ImportLink.shortGap)
      effort += clearingEffort(previous, place);
    if (effort >= STEP_EFFORT || index === count - 1) {
      const batch = points.subarray(batchFrom, at + FIELDS);
      batches.push({ points: batch, effort, lineCount });
      [batchFrom, effort, lineCount] = [at + FIELDS, 0, lines.length];
    }
    previous = place;
    if (index % POINTS_PER_PACE === 0) await pace();
  }
  return { ...sums, lines, bounds, outline: outline.finish(), batches };
}
