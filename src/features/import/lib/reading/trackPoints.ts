import { isOnEarth, type LatLon } from '@/shared/geo/sphere';

export interface TrackPoint extends LatLon {
  ts: number;
  /** It is the first of a `trkseg`, a `LineString` or a `gx:Track`. */
  startsLine: boolean;
}

const POINTS_PER_BLOCK = 2048;
const FIELDS = 4;

/** A file's points in its own order, packed: 50 MB can hold millions. */
export class TrackPoints {
  count = 0;
  /** Out of range or unreadable. */
  skippedCount = 0;
  private readonly blocks: Float64Array[] = [];
  private atLineStart = true;

  startLine(): void {
    this.atLineStart = true;
  }

  /** Gives the point's index, or null if it was skipped. */
  add(lat: number, lon: number, ts: number): number | null {
    if (!isOnEarth({ lat, lon })) {
      this.skippedCount++;
      return null;
    }
    const at = (this.count % POINTS_PER_BLOCK) * FIELDS;
    if (at === 0) this.blocks.push(new Float64Array(POINTS_PER_BLOCK * FIELDS));
    const block = this.blocks[this.blocks.length - 1];
    block[at] = lat;
    block[at + 1] = lon;
    block[at + 2] = ts;
    block[at + 3] = this.atLineStart ? 1 : 0;
    this.atLineStart = false;
    return this.count++;
  }

  setTime(index: number, ts: number): void {
    const block = this.blocks[Math.floor(index / POINTS_PER_BLOCK)];
    block[(index % POINTS_PER_BLOCK) * FIELDS + 2] = ts;
  }

  *pages(): Generator<TrackPoint[]> {
    for (const [index, block] of this.blocks.entries()) {
      const left = this.count - index * POINTS_PER_BLOCK;
      const end = Math.min(left, POINTS_PER_BLOCK) * FIELDS;
      const page: TrackPoint[] = [];
      for (let at = 0; at < end; at += FIELDS)
        page.push({
          lat: block[at],
          lon: block[at + 1],
          ts: block[at + 2],
          startsLine: block[at + 3] === 1,
        });
      yield page;
    }
  }

  /** The same for the same points, whatever the file's name or layout. */
  async fingerprint(pace: () => Promise<void>): Promise<string> {
    const { imul } = Math;
    let low = 1;
    let high = 2;
    for (const block of this.blocks) {
      const words = new Int32Array(block.buffer);
      for (let at = 0; at < words.length; at++) {
        low = imul(low ^ (low >>> 15) ^ words[at], 0x85ebca6b);
        high = imul(high ^ (high >>> 13) ^ words[at], 0xc2b2ae35);
      }
      await pace();
    }
    return [this.count, low, high].join();
  }
}
