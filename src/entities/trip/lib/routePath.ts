import { boundsMeet } from '@/shared/geo/bounds';
import { unwrapLon, type Bounds } from '@/shared/geo/sphere';

import { toPieces, type RoutePiece } from './routePieces';
import { linkBetween, stepM, type Link, type RoutePoint } from './routePoint';

export interface MeasuredPoint extends RoutePoint {
  /** From the start of the trip. */
  distanceM: number;
}

export interface Chunk {
  index: number;
  bounds: Bounds;
  /** The points, in order, at which the way of drawing changes. No thinning drops them. */
  turnIndexes: number[];
}

const STEPS_PER_CHUNK = 128;
/** With more in view, every second point is drawn, or every fourth, and so on. */
const MOST_DRAWN_POINTS = 12_000;
/** Where each of a point's numbers lies. */
const [LAT, LON, TS, DISTANCE, ID, SEGMENT, STRETCH] = [0, 1, 2, 3, 4, 5, 6];
const NUMBERS_PER_POINT = 7;
const NO_STRETCH = -1;

/**
 * Every point of a trip, for the live route, replay and close zoom. It is drawn as settled
 * chunks and a short head, so a new point costs the same on any trip.
 */
export class RoutePath {
  pointCount = 0;
  /** Packed, since a fortnight's points would take ten times the memory as objects. */
  private numbers = new Float64Array(STEPS_PER_CHUNK * NUMBERS_PER_POINT);
  private readonly chunks: Chunk[] = [];

  pointAt(index: number): MeasuredPoint {
    const { numbers } = this;
    const at = index * NUMBERS_PER_POINT;
    return {
      lat: numbers[at + LAT],
      lon: numbers[at + LON],
      ts: numbers[at + TS],
      distanceM: numbers[at + DISTANCE],
      id: numbers[at + ID],
      segmentId: numbers[at + SEGMENT],
      stretchId:
        numbers[at + STRETCH] === NO_STRETCH ? null : numbers[at + STRETCH],
    };
  }

  get first(): MeasuredPoint | null {
    return this.pointCount > 0 ? this.pointAt(0) : null;
  }

  get last(): MeasuredPoint | null {
    return this.pointCount > 0 ? this.pointAt(this.pointCount - 1) : null;
  }

  append(points: readonly RoutePoint[]): void {
    const numbers = this.roomFor(this.pointCount + points.length);
    let last: RoutePoint | null = this.last;
    let { lon, distanceM } = this.last ?? { lon: points[0]?.lon, distanceM: 0 };
    for (const point of points) {
      const at = this.pointCount++ * NUMBERS_PER_POINT;
      numbers[at + LAT] = point.lat;
      numbers[at + LON] = lon = unwrapLon(point.lon, lon);
      numbers[at + TS] = point.ts;
      numbers[at + DISTANCE] = distanceM += stepM(last, point);
      numbers[at + ID] = point.id;
      numbers[at + SEGMENT] = point.segmentId;
      numbers[at + STRETCH] = point.stretchId ?? NO_STRETCH;
      last = point;
    }
    while (this.chunks.length < settledChunkCount(this.pointCount))
      this.chunks.push(this.surveyChunk(this.chunks.length));
  }

  dropFrom(ts: number): void {
    while (this.pointCount > 0 && this.tsAt(this.pointCount - 1) >= ts)
      this.pointCount--;
    this.chunks.length = settledChunkCount(this.pointCount);
  }

  /** How many points lie at or before a time. */
  countUntil(ts: number): number {
    let count = 0;
    for (let most = this.pointCount; count < most;) {
      const middle = Math.ceil((count + most) / 2);
      if (this.tsAt(middle - 1) <= ts) count = middle;
      else most = middle - 1;
    }
    return count;
  }

  /** It stays the same object for as long as the settled pieces stay the same. */
  lastSettledChunk(pointCount: number): Chunk | undefined {
    return this.chunks[settledChunkCount(pointCount) - 1];
  }

  settledPieces(last: Chunk, within?: Bounds): RoutePiece[] {
    const seen = within
      ? this.chunks.filter(({ bounds }) => boundsMeet(bounds, within))
      : this.chunks;
    // By the whole path, so that a replay's line keeps its shape as it grows.
    const excess = (seen.length * STEPS_PER_CHUNK) / MOST_DRAWN_POINTS;
    const stride = 2 ** Math.max(0, Math.ceil(Math.log2(excess)));
    return seen
      .filter(({ index }) => index <= last.index)
      .flatMap((chunk) => toPieces(this.thin(chunk, stride)));
  }

  /** What follows the settled chunks, drawn on to `tip` if there is one. */
  headPieces(pointCount: number, tip?: RoutePoint): RoutePiece[] {
    const head: RoutePoint[] = [];
    const start = settledChunkCount(pointCount) * STEPS_PER_CHUNK;
    for (let index = start; index < pointCount; index++)
      head.push(this.pointAt(index));
    return toPieces(tip ? [...head, tip] : head);
  }

  /** The whole path, in a bounded number of points. */
  allPieces(): RoutePiece[] {
    const last = this.chunks.at(-1);
    return (last ? this.settledPieces(last) : []).concat(
      this.headPieces(this.pointCount)
    );
  }

  private tsAt(index: number): number {
    return this.numbers[index * NUMBERS_PER_POINT + TS];
  }

  private roomFor(pointCount: number): Float64Array {
    const length = pointCount * NUMBERS_PER_POINT;
    if (length > this.numbers.length) {
      const larger = new Float64Array(Math.ceil(length * 1.5));
      larger.set(this.numbers);
      this.numbers = larger;
    }
    return this.numbers;
  }

  private surveyChunk(index: number): Chunk {
    const { numbers } = this;
    const start = index * STEPS_PER_CHUNK;
    const { lat, lon } = this.pointAt(start);
    const bounds = { west: lon, south: lat, east: lon, north: lat };
    const turnIndexes: number[] = [];
    let lastLink: Link = 'line';
    for (let point = start + 1; point <= start + STEPS_PER_CHUNK; point++) {
      const at = point * NUMBERS_PER_POINT;
      if (numbers[at + LAT] < bounds.south) bounds.south = numbers[at + LAT];
      if (numbers[at + LAT] > bounds.north) bounds.north = numbers[at + LAT];
      if (numbers[at + LON] < bounds.west) bounds.west = numbers[at + LON];
      if (numbers[at + LON] > bounds.east) bounds.east = numbers[at + LON];
      const link =
        numbers[at + SEGMENT] === numbers[at + SEGMENT - NUMBERS_PER_POINT]
          ? 'line'
          : linkBetween(this.pointAt(point - 1), this.pointAt(point));
      if (link !== lastLink || link === 'pause') turnIndexes.push(point - 1);
      lastLink = link;
    }
    return { index, bounds, turnIndexes };
  }

  private thin({ index, turnIndexes }: Chunk, stride: number): RoutePoint[] {
    const start = index * STEPS_PER_CHUNK;
    const kept = new Set([...turnIndexes, start + STEPS_PER_CHUNK]);
    for (let step = 0; step < STEPS_PER_CHUNK; step += stride)
      kept.add(start + step);
    return [...kept].sort((a, b) => a - b).map((point) => this.pointAt(point));
  }
}

/** How many whole chunks lie within the first `pointCount` points. */
function settledChunkCount(pointCount: number): number {
  return Math.floor(Math.max(0, pointCount - 1) / STEPS_PER_CHUNK);
}
