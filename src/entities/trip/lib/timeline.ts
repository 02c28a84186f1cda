import type { LatLon } from '@/shared/geo/sphere';
import { SECOND_MS } from '@/shared/time/clock';

import { linkBetween, stepM, type RoutePoint } from './routePoint';
import {
  finishStops,
  startStopFinder,
  watchPoint,
  type Milestone,
  type StopFinder,
} from './stopFinder';
import type { TripPause } from './trip';

/** A shorter leg's speed says little about how the user travelled. */
const SHORTEST_RIDE_M = 500;

interface Span {
  fromTs: number;
  toTs: number;
  /** A stop has some only if no leg adjoins it, and a pause only if the user joined across it. */
  distanceM: number;
}

export type Leg = Span & { kind: 'leg' };
export type Stop = Span & LatLon & { kind: 'stop' };
export type TimelinePart = Leg | Stop | (Span & { kind: 'pause' });

/** How a finished trip went. Its parts run from start to end, and add up to its distance. */
export interface Timeline {
  parts: TimelinePart[];
  /** The share of `gapM` that the user's own edits left. */
  editedGapM: number;
}

/** A timeline in the making. It is plain data, and holds no more than one point. */
export interface TimelineDraft extends Timeline {
  finder: StopFinder;
  last: RoutePoint | null;
  reached: Milestone;
  pauseCount: number;
}

export function startTimeline(startTs: number): TimelineDraft {
  const reached = { ts: startTs, distanceM: 0 };
  const finder = startStopFinder(reached);
  return {
    parts: [],
    editedGapM: 0,
    finder,
    last: null,
    reached,
    pauseCount: 0,
  };
}

/** Takes a trip's next accepted points, with all of its pauses so far. */
export function extendTimeline(
  draft: TimelineDraft,
  points: readonly RoutePoint[],
  pauses: readonly TripPause[]
): void {
  for (const point of points) {
    const { last } = draft;
    const lengthM = stepM(last, point);
    const distanceM = draft.reached.distanceM + lengthM;
    passPauses(draft, pauses, { ts: point.ts, distanceM });
    // An edit within a segment marks both of its halves.
    if (last?.edited && point.edited && linkBetween(last, point) === 'gap')
      draft.editedGapM += lengthM;
    draft.reached = { ts: Math.max(point.ts, draft.reached.ts), distanceM };
    watchPoint(draft.finder, point, draft.reached);
    draft.last = point;
  }
}

/** It uses the draft up. */
export function finishTimeline(
  draft: TimelineDraft,
  endTs: number,
  pauses: readonly TripPause[]
): Timeline {
  passPauses(draft, pauses, { ...draft.reached, ts: Infinity });
  endStretch(draft, endTs);
  return { parts: draft.parts, editedGapM: draft.editedGapM };
}

function passPauses(
  draft: TimelineDraft,
  pauses: readonly TripPause[],
  next: Milestone
): void {
  for (; pauses[draft.pauseCount]?.fromTs < next.ts; draft.pauseCount++) {
    const { fromTs, toTs } = pauses[draft.pauseCount];
    const end = endStretch(draft, fromTs);
    draft.reached = { ts: toTs ?? fromTs, distanceM: next.distanceM };
    draft.parts.push({ kind: 'pause', ...between(end, draft.reached) });
    draft.finder = startStopFinder(draft.reached);
  }
}

const between = (from: Milestone, to: Milestone): Span => ({
  fromTs: from.ts,
  toTs: to.ts,
  distanceM: to.distanceM - from.distanceM,
});

function endStretch(draft: TimelineDraft, ts: number): Milestone {
  const end = { ...draft.reached, ts };
  const parts: TimelinePart[] = [];
  let legStart = draft.finder.start;
  const endLeg = (at: Milestone) => {
    if (at.ts > legStart.ts || at.distanceM > legStart.distanceM)
      parts.push({ kind: 'leg', ...between(legStart, at) });
  };
  for (const { from, to, ...place } of finishStops(draft.finder, end)) {
    endLeg(from);
    parts.push({ kind: 'stop', ...place, ...between(from, to) });
    legStart = to;
  }
  endLeg(end);

  // Steps within a stop are in the trip's distance, so a leg shows them, and the legs add up.
  parts.forEach((part, at) => {
    const leg = parts[at - 1] ?? parts[at + 1];
    if (part.kind !== 'stop' || leg?.kind !== 'leg') return;
    leg.distanceM += part.distanceM;
    part.distanceM = 0;
  });
  draft.parts.push(...parts);
  return end;
}

export const stopsOf = ({ parts }: Timeline): Stop[] =>
  parts.filter((part) => part.kind === 'stop');

/** The time and distance of the parts of one kind. */
export function totalOf(
  parts: readonly TimelinePart[],
  kind: TimelinePart['kind']
): { durationMs: number; distanceM: number } {
  const total = { durationMs: 0, distanceM: 0 };
  for (const part of parts) {
    if (part.kind !== kind) continue;
    total.durationMs += part.toTs - part.fromTs;
    total.distanceM += part.distanceM;
  }
  return total;
}

export const movingMs = ({ parts }: Timeline): number =>
  totalOf(parts, 'leg').durationMs;

/** The legs' distance over their time. Null when they have none. */
export function averageSpeedMps(parts: readonly TimelinePart[]): number | null {
  const { distanceM, durationMs } = totalOf(parts, 'leg');
  return distanceM > 0 && durationMs > 0
    ? (distanceM / durationMs) * SECOND_MS
    : null;
}

export function fastestLegMps(parts: readonly TimelinePart[]): number {
  const speedsMps = parts
    .filter(({ distanceM }) => distanceM >= SHORTEST_RIDE_M)
    .map((part) => averageSpeedMps([part]) ?? 0);
  return Math.max(0, ...speedsMps);
}
