import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import { haversineM } from '@/shared/geo/sphere';
import type { Fix } from '@/shared/location/locationSource';
import { parseFixLog } from '@tools/trace/fixLog';
import { traceFile } from '@tools/trace/traceFile';

import { mean, percent, readJson, type Suite } from './suite';

const MAX_MEAN_ERROR = 0.07;

/** OpenTracks' default settings: 50 m accuracy, 10 m steps, and gaps over 200 m left out. */
function peerDistanceM(fixes: Fix[]): number {
  let distanceM = 0;
  let last: Fix | undefined;
  for (const fix of fixes.filter(
    ({ accuracyM }) => accuracyM !== null && accuracyM <= 50
  )) {
    const stepM = last ? haversineM(last, fix) : Infinity;
    if (stepM < 10) continue;
    if (stepM <= 200) distanceM += stepM;
    last = fix;
  }
  return distanceM;
}

export const trips: Suite = (folder) => [
  {
    name: 'trips: mean distance error',
    async run() {
      const ours: number[] = [];
      const peers: number[] = [];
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
        peers.push(Math.abs(peerDistanceM(fixes) / trueM - 1));
      }
      const figures = `${percent(mean(ours))} on ${ours.length} trips; OpenTracks' rule ${percent(mean(peers))}`;
      assert(
        mean(ours) <= MAX_MEAN_ERROR && mean(ours) < mean(peers) / 2,
        figures
      );
      return figures;
    },
  },
];
