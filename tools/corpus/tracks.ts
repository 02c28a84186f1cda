import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import { describeFigures } from '@/entities/trip/lib/figureText';
import { durationMs } from '@/entities/trip/lib/trip';
import { documentsOf } from '@/features/import/lib/reading/documents';
import { readDocument } from '@/features/import/lib/reading/readDocument';
import { FIELDS, TS } from '@/features/import/lib/reading/trackPoints';
import { NO_TIME } from '@/features/import/lib/reading/values';
import { createPace } from '@/shared/time/pace';
import { withTrackFile } from '@tools/trace/importFile';
import type { TracedTrip } from '@tools/trace/readTrace';
import { traceFile } from '@tools/trace/traceFile';

import { referenceCards } from './referenceCards';
import { readJson, type Suite } from './suite';

interface Expected {
  file: string;
  error?: string;
  points: number;
  timedPoints: number;
  /** Of the first timed point in the file. */
  firstTs: string | null;
  bbox: [west: number, south: number, east: number, north: number];
}

const BBOX_TOLERANCE_DEGREES = 1e-6;
const DISTANCE_TOLERANCE_M = 0.5;
const FORMATS = { units: 'metric', locale: 'en-GB' } as const;

/** The file's own point times, before any is filled in. */
function readOwnTimes(path: string): Promise<number[]> {
  const job = { pace: createPace(), onProgress() {}, onOtherFormat() {} };
  return withTrackFile(path, async (file) => {
    const times: number[] = [];
    for await (const { slices } of documentsOf(file, job)) {
      const { points } = await readDocument(slices, job.pace);
      points.slice(0, points.count).forEach((value, at) => {
        if (at % FIELDS === TS && value !== NO_TIME) times.push(value);
      });
    }
    return times;
  });
}

function checkCards(path: string, trips: TracedTrip[]): void {
  const cards = referenceCards(readFileSync(path));
  assert.deepEqual(
    trips.map((trip) => ({
      title: trip.title,
      startTs: trip.startTs,
      endTs: trip.endTs,
      durationMs: durationMs(trip),
    })),
    cards.map(({ distanceM: _, ...card }) => card)
  );
  for (const [index, trip] of trips.entries()) {
    const { distanceM } = cards[index];
    assert(
      Math.abs(trip.distanceM - distanceM) <= DISTANCE_TOLERANCE_M,
      `${trip.distanceM} m, not ${distanceM} m`
    );
    assert.equal(describeFigures(trip, trip.timeline, FORMATS).caveat, null);
  }
}

export const tracks: Suite = (folder) =>
  readJson<Expected[]>(`${folder}/tracks/expected.json`).map((expected) => ({
    name: `tracks/${expected.file}`,
    async run() {
      const path = `${folder}/tracks/${expected.file}`;
      if (expected.error)
        return assert.rejects(traceFile(path), { message: expected.error });

      const { points, trips } = await traceFile(path);
      const times = await readOwnTimes(path);
      assert.deepEqual(
        [
          points.length,
          times.length,
          times.length > 0 ? new Date(times[0]).toISOString() : null,
        ],
        [expected.points, expected.timedPoints, expected.firstTs]
      );
      const lats = points.map(({ lat }) => lat);
      const lons = points.map(({ lon }) => lon);
      const bbox = [Math.min, Math.max].flatMap((end) => [
        end(...lons),
        end(...lats),
      ]);
      assert(
        bbox.every(
          (edge, at) =>
            Math.abs(edge - expected.bbox[at]) <= BBOX_TOLERANCE_DEGREES
        ),
        `bbox is ${bbox}`
      );
      checkCards(path, trips);
    },
  }));
