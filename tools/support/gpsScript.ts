import * as fc from 'fast-check';

import { offsetBy, type LatLon } from '@/shared/geo/sphere';
import type { Fix } from '@/shared/location/locationSource';
import { seededRandom } from '@tools/bench/history/routes';

import { fixAt, HOME } from './fixes';

/** How the reported position wanders about the true one. */
export interface Wander {
  spreadM: number;
  /** How long an error lasts. At 0, each fix has its own. */
  lastsS: number;
  accuracyM: number;
}

export const OPEN_SKY: Wander = { spreadM: 1, lastsS: 20, accuracyM: 8 };

/** A made-up outing as a phone would report it. Places are metres ahead and to the left. */
export class GpsScript {
  readonly fixes: Fix[] = [];
  readonly strayTimes = new Set<number>();
  trueM = 0;
  everyS = 1;
  wander = OPEN_SKY;
  private seconds = 0;
  private at = [0, 0];
  private error = [0, 0];
  private strayM: number[] | null = null;
  private isSilent = false;

  constructor(
    private readonly random: () => number,
    private readonly origin: LatLon = HOME,
    private readonly heading = random() * 2 * Math.PI
  ) {}

  between(low: number, high: number): number {
    return low + (high - low) * this.random();
  }

  go(aheadM: number, leftM: number, speedMps = 1.5): this {
    const lengthM = Math.hypot(aheadM, leftM);
    const seconds = Math.max(1, Math.round(lengthM / speedMps));
    this.trueM += lengthM;
    return this.pass(seconds, aheadM / seconds, leftM / seconds);
  }

  stand(seconds: number, wander = this.wander): this {
    const usual = this.wander;
    this.wander = wander;
    this.pass(Math.round(seconds), 0, 0);
    this.wander = usual;
    // Under the open sky a receiver soon sheds an indoor error.
    this.error = this.error.map((m) => (m * usual.spreadM) / wander.spreadM);
    return this;
  }

  unseen(act: () => void): this {
    this.isSilent = true;
    act();
    this.isSilent = false;
    return this;
  }

  /** Meanwhile the position is reported this far off. */
  astray(aheadM: number, leftM: number, act: () => void): this {
    this.strayM = [aheadM, leftM];
    act();
    this.strayM = null;
    return this;
  }

  private pass(seconds: number, aheadMps: number, leftMps: number): this {
    const { spreadM, lastsS, accuracyM } = this.wander;
    const kept = Math.exp(-1 / lastsS);
    for (let second = 0; second < seconds; second++) {
      this.seconds += 1;
      this.at = [this.at[0] + aheadMps, this.at[1] + leftMps];
      this.error = this.error.map(
        (m) => kept * m + spreadM * Math.sqrt(1 - kept ** 2) * this.normal()
      );
      if (this.isSilent || this.seconds % this.everyS > 0) continue;
      const [aheadM, leftM] = this.at.map(
        (m, axis) => m + this.error[axis] + (this.strayM?.[axis] ?? 0)
      );
      const [cos, sin] = [Math.cos(this.heading), Math.sin(this.heading)];
      const place = offsetBy(
        this.origin,
        aheadM * cos - leftM * sin,
        aheadM * sin + leftM * cos
      );
      const fix = { ...fixAt(this.seconds, 0), ...place, accuracyM };
      this.fixes.push(fix);
      if (this.strayM) this.strayTimes.add(fix.ts);
    }
    return this;
  }

  private normal(): number {
    return (
      Math.sqrt(-2 * Math.log(1 - this.random())) *
      Math.cos(2 * Math.PI * this.random())
    );
  }
}

/** Blank scripts, each with its own noise and heading, some of them across 180° or far north. */
export const gpsScripts: fc.Arbitrary<GpsScript> = fc
  .tuple(
    fc.noShrink(fc.integer({ min: 1, max: 2 ** 30 })),
    fc.constantFrom(HOME, { lat: -16.8, lon: 179.999 }, { lat: 69.6, lon: 19 })
  )
  .map(([seed, origin]) => new GpsScript(seededRandom(seed), origin));
