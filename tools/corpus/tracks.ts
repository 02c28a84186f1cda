import assert from 'node:assert/strict';

import type { Point } from '@/entities/footprint/lib/footprint';
import { openJournal } from '@tools/support/testJournal';
import { importFile } from '@tools/trace/traceFile';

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

const IMPORTED_AT = Date.UTC(2100, 0);
const BBOX_TOLERANCE_DEGREES = 1e-6;

export const tracks: Suite = (folder) =>
  readJson<Expected[]>(`${folder}/tracks/expected.json`).map((expected) => ({
    name: `tracks/${expected.file}`,
    async run() {
      const { db } = await openJournal();
      const importing = importFile(
        db,
        `${folder}/tracks/${expected.file}`,
        IMPORTED_AT
      );
      if (expected.error)
        return assert.rejects(importing, { message: expected.error });

      await importing;
      const points = await db.read((reader) =>
        reader.all<Point>('SELECT * FROM points ORDER BY id')
      );
      const timed = points.filter(({ ts }) => ts !== IMPORTED_AT);
      assert.deepEqual(
        [
          points.length,
          timed.length,
          timed.length > 0 ? new Date(timed[0].ts).toISOString() : null,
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
    },
  }));
