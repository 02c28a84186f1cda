import { haversineM, type LatLon } from '@/shared/geo/sphere';
import type { Pace } from '@/shared/time/pace';

import type { Period } from '../reading/trackListener';
import { FIELDS, LAT, LINK, LON, TS } from '../reading/trackPoints';
import { isRealTime, NO_TIME } from '../reading/values';
import { findDisorder, type Disorder } from './strayTimes';

export interface Dating {
  /** Only a track that is `timed` can be a trip. One that is `dated` says when, but not in what order or how long. */
  timing: 'timed' | 'dated' | 'none';
  /** For each point, whether the file gave its time. */
  isOwn: Uint8Array;
}

/** Indexes of points, from one up to the other. */
type Range = [from: number, to: number];

export const POINTS_PER_PACE = 2048;
/** With more of its times out of order than this share, a track was not recorded in its order. */
const MOST_STRAY_SHARE = 0.1;

export const placeAt = (points: Float64Array, index: number): LatLon => ({
  lat: points[index * FIELDS + LAT],
  lon: points[index * FIELDS + LON],
});

function linesOf(points: Float64Array): Range[] {
  const lines: Range[] = [];
  for (let index = 0; index * FIELDS < points.length; index++) {
    if (points[index * FIELDS + LINK] === 1) lines.push([index, index]);
    lines[lines.length - 1][1]++;
  }
  return lines;
}

/** As indexes of the track's points. */
async function disorderOf(
  points: Float64Array,
  isOwn: Uint8Array,
  pace: Pace
): Promise<Disorder> {
  const all: Disorder = { unset: [], strays: [], restarts: [] };
  const indexes = new Uint32Array(isOwn.length);
  const times = new Float64Array(isOwn.length);
  for (const [from, to] of linesOf(points)) {
    let count = 0;
    for (let index = from; index < to; index++) {
      if (!isOwn[index]) continue;
      indexes[count] = index;
      times[count++] = points[index * FIELDS + TS];
    }
    const found = await findDisorder(times.subarray(0, count), pace);
    for (const kind of ['unset', 'strays', 'restarts'] as const)
      for (const at of found[kind]) all[kind].push(indexes[at]);
  }
  return all;
}

/** Spreads the time between two points over those between them, by distance. */
async function spread(
  points: Float64Array,
  [first, last]: Range,
  pace: Pace
): Promise<void> {
  const alongM = new Float64Array(last - first + 1);
  for (let index = first + 1; index <= last; index++) {
    alongM[index - first] =
      alongM[index - first - 1] +
      haversineM(placeAt(points, index - 1), placeAt(points, index));
    if (index % POINTS_PER_PACE === 0) await pace();
  }
  const fromTs = points[first * FIELDS + TS];
  const msPerM =
    (points[last * FIELDS + TS] - fromTs) / (alongM[last - first] || Infinity);
  for (let index = first + 1; index < last; index++)
    points[index * FIELDS + TS] =
      fromTs + Math.round(alongM[index - first] * msPerM);
}

function setTimes(points: Float64Array, [from, to]: Range, ts: number): void {
  for (let index = from; index < to; index++) points[index * FIELDS + TS] = ts;
}

/** Nothing is spread across the file's own breaks, which are pauses. */
async function fillFromNeighbours(
  points: Float64Array,
  isOwn: Uint8Array,
  pace: Pace
): Promise<void> {
  let knownTs = points[isOwn.indexOf(1) * FIELDS + TS];
  for (const [from, to] of linesOf(points)) {
    let known = from - 1;
    for (let index = from; index < to; index++) {
      if (!isOwn[index]) continue;
      knownTs = points[index * FIELDS + TS];
      if (known < from) setTimes(points, [from, index], knownTs);
      else if (index - known > 1) await spread(points, [known, index], pace);
      known = index;
    }
    setTimes(points, [known + 1, to], knownTs);
    await pace();
  }
}

/** Gives every point of a track a time, in place. Only a track with none at all takes the import's. */
export async function dateTrack(
  points: Float64Array,
  period: Period | null,
  importedAt: number,
  pace: Pace
): Promise<Dating> {
  const count = points.length / FIELDS;
  const isOwn = new Uint8Array(count);
  let ownCount = 0;
  for (let index = 0; index < count; index++) {
    if (isRealTime(points[index * FIELDS + TS])) ownCount += isOwn[index] = 1;
    else points[index * FIELDS + TS] = NO_TIME;
    if (index % POINTS_PER_PACE === 0) await pace();
  }

  if (ownCount === 0) {
    setTimes(points, [0, count], period?.fromTs ?? importedAt);
    if (!period) return { timing: 'none', isOwn };
    if (count < 2 || period.toTs === period.fromTs)
      return { timing: 'dated', isOwn };
    setTimes(points, [count - 1, count], period.toTs);
    await spread(points, [0, count - 1], pace);
    return { timing: 'timed', isOwn };
  }

  const { unset, strays, restarts } = await disorderOf(points, isOwn, pace);
  for (const index of unset) isOwn[index] = 0;
  const isInOrder =
    strays.length + restarts.length <= Math.max(1, ownCount * MOST_STRAY_SHARE);
  if (isInOrder) {
    for (const index of strays) isOwn[index] = 0;
    for (const index of restarts) points[index * FIELDS + LINK] = 1;
  }
  if (isOwn.includes(0)) await fillFromNeighbours(points, isOwn, pace);
  return { timing: isInOrder ? 'timed' : 'dated', isOwn };
}
