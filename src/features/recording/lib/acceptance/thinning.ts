import simplify from 'simplify-js';

import { GAP_M, isGap } from '@/entities/footprint/lib/footprint';
import {
  eastNorthM,
  haversineM,
  offsetBy,
  type LatLon,
} from '@/shared/geo/sphere';
import { MINUTE_MS, SECOND_MS } from '@/shared/time/clock';

import {
  endsStride,
  isSteady,
  nextGait,
  startGait,
  wanderM,
  type Gait,
} from './gait';
import { HINDSIGHT_MS, type GoodFix } from './limits';

const MIN_STEP_M = 10;
const MIN_CORNER_M = 2;
/** Phones claim no better than about this, however sharp their track. */
const BEST_ACCURACY_M = 4;
const STAND_AFTER_MS = 90 * SECOND_MS;
const LOOP_MS = 2 * MINUTE_MS;
const LONG_STAND_MS = 10 * MINUTE_MS;
/** In wander radii: how far an unsteady position must go to count, and how far drift from a stand can. */
const WANDERS = { unsteadyStep: 1.5, fromStand: 2 };
const MAX_TRAIL_FIXES = 64;

export interface KeptFix extends GoodFix {
  startsSegment: boolean;
}

interface Stand {
  centre: LatLon;
  fixCount: number;
  /** The newest fix beside the stand's point. The route goes on from here. */
  stillThere: GoodFix;
}

/** Believed fixes, thinned to the steps and corners that they show. Walking only appends. */
export interface Route {
  /** Never empty. */
  points: KeptFix[];
  /** Points after this one may yet prove to be drift. */
  openAt: number;
  opensAtStand: boolean;
  /** Steady strides since the last point, among which are the next step's corners. */
  trail: GoodFix[];
  /** Set while the user stands at the last point. */
  stand: Stand | null;
  gait: Gait;
  lastSeen: GoodFix;
  /** The next point starts a segment. */
  isBroken: boolean;
  breaksAtLongStands: boolean;
}

export function startRoute(first: KeptFix, breaksAtLongStands: boolean): Route {
  return {
    points: [first],
    openAt: 0,
    opensAtStand: false,
    trail: [],
    stand: null,
    gait: startGait(first),
    lastSeen: first,
    isBroken: false,
    breaksAtLongStands,
  };
}

export const copyRoute = (route: Route): Route => ({
  ...route,
  points: [...route.points],
  trail: [...route.trail],
});

export const withoutFinalPoints = (route: Route): Route => ({
  ...route,
  points: route.points.slice(route.openAt),
  openAt: 0,
});

const lastPoint = ({ points }: Route): KeptFix => points[points.length - 1];

export function extendRoute(route: Route, fix: GoodFix): void {
  const { lastSeen } = route;
  const gait = nextGait(route.gait, lastSeen, fix);
  const blurM = Math.max(gait.blurM, fix.accuracyM);
  const awayM = () => haversineM(lastPoint(route), fix);
  const followsGap = isGap(haversineM(lastSeen, fix), fix.ts - lastSeen.ts);
  const standsThroughGap = route.stand && awayM() <= wanderM(blurM);
  if (followsGap ? !standsThroughGap : awayM() >= GAP_M)
    closeRoute(route, !followsGap);
  route.isBroken ||= followsGap;
  route.lastSeen = fix;
  route.gait = gait;
  closeOldPoints(route, fix.ts, blurM);

  const loopAt = findLoopStart(route, fix, blurM, fix.ts - LOOP_MS);
  if (loopAt >= 0) standAt(route, loopAt, blurM);
  else if (
    !route.stand &&
    fix.ts - lastPoint(route).ts >= STAND_AFTER_MS &&
    awayM() < wanderM(blurM)
  )
    comeToRest(route, blurM);

  if (route.stand) {
    route.stand = widenStand(route.stand, fix);
    if (awayM() <= blurM) {
      route.stand.stillThere = fix;
      route.trail = [];
      return;
    }
  }
  if (hasLeft(route, fix, blurM)) stepTo(route, fix);
  else if (isSteady(gait) && endsStride(gait))
    route.trail = [...route.trail.slice(1 - MAX_TRAIL_FIXES), fix];
}

/** Takes the route on to where the user was last seen. A stand's wander counts only if a line goes on from it. */
export function closeRoute(route: Route, goesOn: boolean): void {
  const { stand, gait, lastSeen } = route;
  const wanders =
    stand &&
    !goesOn &&
    !isSteady(gait) &&
    haversineM(lastPoint(route), lastSeen) < wanderM(gait.blurM);
  stepTo(route, wanders ? stand.stillThere : lastSeen);
}

function hasLeft(route: Route, fix: GoodFix, blurM: number): boolean {
  const { stand, gait } = route;
  const fromPointM = haversineM(lastPoint(route), fix);
  if (fromPointM >= GAP_M) return true;
  // A stand's point may lie at the edge of its wander.
  const awayM = stand
    ? Math.min(fromPointM, haversineM(stand.centre, fix))
    : fromPointM;
  if (!isSteady(gait)) return awayM >= WANDERS.unsteadyStep * wanderM(blurM);
  return awayM >= (stand ? wanderM(blurM) : Math.max(MIN_STEP_M, blurM));
}

/** Keeps the end of a stand, if there is one, the corners since, and this fix. */
function stepTo(route: Route, to: GoodFix): void {
  const from = route.stand?.stillThere ?? lastPoint(route);
  if (
    route.breaksAtLongStands &&
    from.ts - lastPoint(route).ts >= LONG_STAND_MS
  )
    route.isBroken = true;
  const path = [from, ...route.trail.filter(({ ts }) => ts < to.ts), to];
  const toleranceM = Math.max(MIN_CORNER_M, route.gait.blurM - BEST_ACCURACY_M);
  for (const fix of cornersOf(path, toleranceM)) {
    if (fix.ts <= lastPoint(route).ts) continue;
    route.points.push({ ...fix, startsSegment: route.isBroken });
    route.isBroken = false;
  }
  route.trail = [];
  route.stand = null;
}

function cornersOf(path: GoodFix[], toleranceM: number): GoodFix[] {
  if (path.length <= 2) return path;
  const flat = path.map((fix) => {
    const [x, y] = eastNorthM(path[0], fix);
    return { x, y, fix };
  });
  return (simplify(flat, toleranceM, true) as typeof flat).map(
    ({ fix }) => fix
  );
}

/** The user stopped where steady strides ended. Steps that only circled that place go. */
function comeToRest(route: Route, blurM: number): void {
  const arrival = route.trail.at(-1);
  if (arrival) stepTo(route, arrival);
  const loopAt = findLoopStart(route, lastPoint(route), blurM, Infinity);
  standAt(route, loopAt >= 0 ? loopAt : route.points.length - 1, blurM);
}

function standAt(route: Route, at: number, blurM: number): void {
  const drift = route.points.splice(at + 1);
  route.isBroken ||= drift.some(({ startsSegment }) => startsSegment);
  const point = lastPoint(route);
  route.stand = { centre: point, fixCount: 1, stillThere: point };
  route.trail = [];
  // Otherwise the way back from a stand would undo the way there, a step at a time.
  const mayBeSameStand =
    route.opensAtStand &&
    haversineM(route.points[route.openAt], point) <=
      WANDERS.fromStand * wanderM(blurM);
  if (!mayBeSameStand) route.openAt = at;
  route.opensAtStand = true;
}

function widenStand(
  { centre, fixCount, stillThere }: Stand,
  fix: GoodFix
): Stand {
  const [eastM, northM] = eastNorthM(centre, fix);
  const count = fixCount + 1;
  return {
    centre: offsetBy(centre, eastM / count, northM / count),
    fixCount: count,
    stillThere,
  };
}

/** The oldest open point from before `untilTs` that the position has only wandered around, and is back at. */
function findLoopStart(
  { points, openAt, opensAtStand }: Route,
  place: LatLon,
  blurM: number,
  untilTs: number
): number {
  for (
    let at = openAt;
    at < points.length - 1 && points[at].ts <= untilTs;
    at++
  ) {
    const start = points[at];
    if (haversineM(start, place) > blurM) continue;
    const radii = at === openAt && opensAtStand ? WANDERS.fromStand : 1;
    const staysNear = (later: KeptFix) =>
      haversineM(start, later) <=
      radii * wanderM(Math.max(blurM, later.accuracyM));
    if (points.slice(at + 1).every(staysNear)) return at;
  }
  return -1;
}

/** A step is final once it is minutes old, or the user is far from where it began. */
function closeOldPoints(route: Route, nowTs: number, blurM: number): void {
  const { points } = route;
  while (
    route.openAt < points.length - 1 &&
    (nowTs - points[route.openAt + 1].ts > HINDSIGHT_MS ||
      haversineM(points[route.openAt], lastPoint(route)) >
        WANDERS.fromStand * wanderM(blurM))
  ) {
    route.openAt += 1;
    route.opensAtStand =
      route.stand !== null && route.openAt === points.length - 1;
  }
}
