import assert from 'node:assert/strict';

import { haversineM } from '@/shared/geo/sphere';
import { asGpsBabelWrites, readWithGpsBabel } from '@tools/support/gpsbabel';
import { gpxOfFile } from '@tools/trace/gpxOfFile';
import { traceFile } from '@tools/trace/traceFile';

import { readJson, type Suite } from './suite';

const ROUNDING_M = 0.5;

/** Another program finds the card's points and distance in each log's export. */
export const gpxExports: Suite = (folder) =>
  ['cases', 'outings'].flatMap((group) =>
    readJson<{ file: string }[]>(`${folder}/${group}/expected.json`).map(
      ({ file }) => ({
        name: `exports/${file}`,
        async run() {
          const path = `${folder}/${group}/${file}`;
          const { trip, points } = await traceFile(path);
          const { segments } = readWithGpsBabel(await gpxOfFile(path));
          assert.deepEqual(
            segments.flat(),
            points.filter(({ accepted }) => accepted).map(asGpsBabelWrites)
          );
          const distanceM = segments
            .flatMap((segment) =>
              segment
                .slice(1)
                .map((point, index) => haversineM(segment[index], point))
            )
            .reduce((sumM, stepM) => sumM + stepM, 0);
          assert(
            trip && Math.abs(distanceM - trip.distanceM) < ROUNDING_M,
            `the file's distance is ${distanceM} m`
          );
        },
      })
    )
  );
