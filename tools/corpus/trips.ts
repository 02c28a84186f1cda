import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import {
  isGoodFix,
  isReachable,
} from '@/features/recording/lib/acceptance/limits';
import { haversineM } from '@/shared/geo/sphere';
import type { Fix } from '@/shared/location/locationSource';
import { parseFixLog } from '@tools/trace/fixLog';
import { traceFile } from '@tools/trace/traceFile';

import { mean, percent, readJson, type Suite } from './suite';

const MAX_MEAN_ERROR = 0.068;

/** The limits on accuracy, speed and jumps alone, with every fix that passes them stored. */
function plainDistanceM(fixes: Fix[]): number {
  let distanceM = 0;
  let last: Fix | undefined;
  for (const fix of fixes.filter(isGoodFix)) {
    if (last && !isReachable(last, fix)) continue;
    distanceM += haversineM(last ?? fix, fix);
    last = fix;
  }
  return distanceM;
}

export const trips: Suite = (folder) => [
  {
    name: 'trips: mean distance error',
    async run() {
      const ours: number[] = [];
      const plain: number[] = [];
      for (const { file, trueM } of readJson<{ file: string; trueM: number }[]>(
        `${folder}/trips/expected.json`
      )) {
        const path = `${folder}/trips/${file}`;
        const { trip } = await traceFile(path);
        const fixes = parseFixLog(readFileSync(path)).filter(
          (row) => 'lat' in row
        );
        assert(trip);
        ours.push(Math.abs(trip.distanceM / trueM - 1));
        plain.push(Math.abs(plainDistanceM(fixes) / trueM - 1));
      }
      const figures = `${percent(mean(ours))} on ${ours.length} trips; the three limits alone ${percent(mean(plain))}`;
      assert(mean(ours) <= MAX_MEAN_ERROR && mean(ours) < mean(plain), figures);
      return figures;
    },
  },
];
