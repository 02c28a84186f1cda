import type { Point } from '@/entities/footprint/lib/footprint';
import { boundsAround, boundsMeet } from '@/shared/geo/bounds';
import { unwrapLon, type Bounds } from '@/shared/geo/sphere';
import type { Pace } from '@/shared/time/pace';

export type Line = readonly Point[];

/** A short run of a line, by its first and last index. It starts where the one before it ends. */
export interface Chunk extends Bounds {
  from: number;
  to: number;
}

const STEPS_PER_CHUNK = 128;

/** Lines never change: an edit makes new ones. */
const knownChunks = new WeakMap<Line, Chunk[]>();

function surveyChunk(line: Line, from: number): Chunk {
  const to = Math.min(from + STEPS_PER_CHUNK, line.length - 1);
  let nearLon = line[from].lon;
  const positions = line
    .slice(from, to + 1)
    .map(({ lat, lon }) => [(nearLon = unwrapLon(lon, nearLon)), lat]);
  return { ...boundsAround(positions), from, to };
}

/** The parts of a line that may reach into the bounds or, with none, all of them. */
export async function chunksOf(
  line: Line,
  pace: Pace,
  bounds?: Bounds
): Promise<Chunk[]> {
  let chunks = knownChunks.get(line);
  if (!chunks) {
    chunks = [];
    do {
      await pace();
      chunks.push(surveyChunk(line, chunks.length * STEPS_PER_CHUNK));
    } while (chunks[chunks.length - 1].to < line.length - 1);
    knownChunks.set(line, chunks);
  }
  await pace();
  return bounds ? chunks.filter((chunk) => boundsMeet(chunk, bounds)) : chunks;
}

export async function boundsOfLines(
  lines: readonly Line[],
  pace: Pace
): Promise<Bounds | null> {
  const corners: number[][] = [];
  for (const line of lines)
    for (const { west, south, east, north } of await chunksOf(line, pace)) {
      const nearWest = unwrapLon(west, corners.at(-1)?.[0] ?? west);
      corners.push([nearWest, south], [nearWest + east - west, north]);
    }
  return corners.length > 0 ? boundsAround(corners) : null;
}
