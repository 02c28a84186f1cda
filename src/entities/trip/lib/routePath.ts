import { unwrapLon, type Bounds } from '@/shared/geo/sphere';

import {
  boundsOf,
  FULL_DETAIL_M,
  simplifyPieces,
  toPieces,
  type RoutePiece,
} from './routePieces';
import { stepM, type RoutePoint } from './routePoint';

export interface PathStop extends RoutePoint {
  /** From the start of the trip. */
  distanceM: number;
}

export interface Chunk {
  index: number;
  pieces: RoutePiece[];
  bounds: Bounds;
}

const STEPS_PER_CHUNK = 128;

/**
 * Every point of a trip, for the live route, replay and close zoom. It is drawn as settled
 * chunks, each built once, and a short head, so a new point costs the same on any trip.
 */
export class RoutePath {
  readonly stops: PathStop[] = [];
  private readonly chunks: Chunk[] = [];

  append(points: readonly RoutePoint[]): void {
    const { stops, chunks } = this;
    for (const point of points) {
      const last = stops.at(-1) ?? null;
      stops.push({
        ...point,
        lon: unwrapLon(point.lon, last?.lon ?? point.lon),
        distanceM: (last?.distanceM ?? 0) + stepM(last, point),
      });
    }
    while (chunks.length < this.settledChunkCount(stops.length)) {
      const start = chunks.length * STEPS_PER_CHUNK;
      const pieces = simplifyPieces(
        toPieces(stops.slice(start, start + STEPS_PER_CHUNK + 1)),
        FULL_DETAIL_M
      );
      chunks.push({ index: chunks.length, pieces, bounds: boundsOf(pieces)! });
    }
  }

  dropFrom(ts: number): void {
    while ((this.stops.at(-1)?.ts ?? -Infinity) >= ts) this.stops.pop();
    this.chunks.length = this.settledChunkCount(this.stops.length);
  }

  /** How many whole chunks lie within the first `stopCount` stops. */
  private settledChunkCount(stopCount: number): number {
    return Math.floor(Math.max(0, stopCount - 1) / STEPS_PER_CHUNK);
  }

  /** It stays the same object for as long as the settled pieces stay the same. */
  lastSettledChunk(stopCount: number): Chunk | undefined {
    return this.chunks[this.settledChunkCount(stopCount) - 1];
  }

  settledPieces(last: Chunk, within: Bounds): RoutePiece[] {
    return this.chunks
      .slice(0, last.index + 1)
      .filter(({ bounds }) => overlap(bounds, within))
      .flatMap(({ pieces }) => pieces);
  }

  /** What follows the settled chunks, drawn on to `tip` if there is one. */
  headPieces(stopCount: number, tip?: RoutePoint): RoutePiece[] {
    const head: RoutePoint[] = this.stops.slice(
      this.settledChunkCount(stopCount) * STEPS_PER_CHUNK,
      stopCount
    );
    return toPieces(tip ? [...head, tip] : head);
  }
}

function overlap(a: Bounds, b: Bounds): boolean {
  if (a.north < b.south || a.south > b.north) return false;
  const centresApart = Math.abs(
    unwrapLon((a.west + a.east - b.west - b.east) / 2, 0)
  );
  return centresApart <= (a.east - a.west + b.east - b.west) / 2;
}
