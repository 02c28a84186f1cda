import assert from 'node:assert/strict';

import { durationMs } from '@/entities/trip/lib/trip';
import type { LatLon } from '@/shared/geo/sphere';
import { traceFile } from '@tools/trace/traceFile';

import { assertClear, assertFogged } from './fogChecks';
import { readJson, type Suite } from './suite';

interface Expected {
  file: string;
  distanceM?: [number, number];
  durationS?: number;
  rejected?: number;
  segments?: number;
  cells?: number;
  stayFogged?: LatLon & { radiusM: number };
  clearAt?: LatLon;
}

const madeUpLogs =
  (set: string): Suite =>
  (folder) =>
    readJson<Expected[]>(`${folder}/${set}/expected.json`).map((expected) => ({
      name: `${set}/${expected.file}`,
      async run() {
        const trace = await traceFile(`${folder}/${set}/${expected.file}`);
        const { trip, points, cells } = trace;
        assert(trip);
        const accepted = points.filter((point) => point.accepted);
        const counts = {
          durationS: durationMs(trip) / 1000,
          rejected: points.length - accepted.length,
          segments: new Set(accepted.map(({ segmentId }) => segmentId)).size,
          cells: cells.length,
        };
        for (const name of Object.keys(counts) as (keyof typeof counts)[]) {
          if (name in expected)
            assert.equal(
              counts[name],
              expected[name],
              `${name} is ${counts[name]}`
            );
        }
        const { distanceM, stayFogged, clearAt } = expected;
        if (distanceM) {
          assert(
            trip.distanceM >= distanceM[0] && trip.distanceM <= distanceM[1],
            `distance is ${trip.distanceM} m`
          );
        }
        if (stayFogged) assertFogged(trace, stayFogged);
        if (clearAt) assertClear(trace, clearAt);
      },
    }));

export const cases = madeUpLogs('cases');
export const drift = madeUpLogs('drift');
