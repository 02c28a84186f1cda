import assert from 'node:assert/strict';

import ngeohash from 'ngeohash';

import { durationMs } from '@/entities/trip/lib/trip';
import { haversineM, type LatLon } from '@/shared/geo/sphere';
import { traceFile } from '@tools/trace/traceFile';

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
        const { trip, points, cells } = await traceFile(
          `${folder}/${set}/${expected.file}`
        );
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
        if (stayFogged) {
          const cellCentres = cells
            .map((cell) => ngeohash.decode(cell))
            .map(({ latitude, longitude }) => ({
              lat: latitude,
              lon: longitude,
            }));
          const inside = (place: LatLon) =>
            haversineM(place, stayFogged) <= stayFogged.radiusM;
          assert(
            ![...accepted, ...cellCentres].some(inside),
            'fog cleared where it should stay'
          );
        }
        if (clearAt)
          assert(
            cells.includes(ngeohash.encode(clearAt.lat, clearAt.lon, 8)),
            'fog stayed where it should clear'
          );
      },
    }));

export const cases = madeUpLogs('cases');
export const drift = madeUpLogs('drift');
