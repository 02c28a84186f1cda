import { isOnEarth } from '@/shared/geo/sphere';
import type { Pace } from '@/shared/time/pace';

/** A packed point is four numbers. As read, its link is 1 at the start of a `trkseg`, a `LineString` or a `gx:Track`. */
export const [LAT, LON, TS, LINK] = [0, 1, 2, 3];
export const FIELDS = 4;

const POINTS_PER_BLOCK = 2048;

/** A file's points in its own order, packed: 50 MB can hold millions. */
export class TrackPoints {
  count = 0;
  /** Out of range, unreadable, or at the 0,0 that devices write when they have no position. */
  skippedCount = 0;
  private readonly blocks: Float64Array[] = [];
  private atLineStart = true;

  startLine(): void {
    this.atLineStart = true;
  }

  /** Gives the point's index, or null if it was skipped. */
  add(lat: number, lon: number, ts: number): number | null {
    if (!isOnEarth({ lat, lon }) || (lat === 0 && lon === 0)) {
      this.skippedCount++;
      return null;
    }
    const at = (this.count % POINTS_PER_BLOCK) * FIELDS;
    if (at === 0) this.blocks.push(new Float64Array(POINTS_PER_BLOCK * FIELDS));
    const block = this.blocks[this.blocks.length - 1];
    block[at + LAT] = lat;
    block[at + LON] = lon;
    block[at + TS] = ts;
    block[at + LINK] = this.atLineStart ? 1 : 0;
    this.atLineStart = false;
    return this.count++;
  }

  setTime(index: number, ts: number): void {
    const block = this.blocks[Math.floor(index / POINTS_PER_BLOCK)];
    block[(index % POINTS_PER_BLOCK) * FIELDS + TS] = ts;
  }

  /** A packed copy of the points from one index up to another. */
  slice(from: number, to: number): Float64Array {
    const packed = new Float64Array((to - from) * FIELDS);
    for (let index = from; index < to;) {
      const start = index % POINTS_PER_BLOCK;
      const count = Math.min(to - index, POINTS_PER_BLOCK - start);
      const block = this.blocks[(index - start) / POINTS_PER_BLOCK];
      packed.set(
        block.subarray(start * FIELDS, (start + count) * FIELDS),
        (index - from) * FIELDS
      );
      index += count;
    }
    return packed;
  }

  /** The same for the same points, whatever the file's layout. It goes on from that of an archive's files before it. */
  async fingerprint(pace: Pace, before = ''): Promise<string> {
    const { imul } = Math;
    let [count, low, high] = (before || '0,1,2').split(',').map(Number);
    for (const block of this.blocks) {
      const words = new Int32Array(block.buffer);
      for (let at = 0; at < words.length; at++) {
        low = imul(low ^ (low >>> 15) ^ words[at], 0x85ebca6b);
        high = imul(high ^ (high >>> 13) ^ words[at], 0xc2b2ae35);
      }
      await pace();
    }
    return [count + this.count, low, high].join();
  }
}
