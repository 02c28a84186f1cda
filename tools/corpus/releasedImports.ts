import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';

import { addAsTrips } from '@/features/import/lib/addAsTrips';
import { removeImports } from '@/features/import/lib/importFiles';
import {
  readImportBounds,
  readPastImports,
} from '@/features/import/lib/pastImports';
import { storedAndRebuilt } from '@tools/support/rebuild';
import { readTrace } from '@tools/trace/readTrace';
import { withFileLoaded } from '@tools/trace/traceFile';

import type { Suite } from './suite';

/** What a release imported is listed, and can be shown, added as trips and removed. */
export const releasedImports: Suite = (folder) =>
  readdirSync(`${folder}/released`).map((release) => ({
    name: `released/${release}/imports`,
    run: () =>
      withFileLoaded(`${folder}/released/${release}/fog-map.db`, async (db) => {
        const figures = async () => {
          const { trips, points } = await db.read(readTrace);
          const cards = trips.map(({ id, distanceM }) => ({ id, distanceM }));
          return { cards, pointCount: points.length };
        };
        const before = await figures();
        const [past] = await db.read(readPastImports);
        assert(past.canAddTrips && (await readImportBounds(db, [past.id])));

        const madeCount = await addAsTrips(db, past.id);
        const { trips } = await db.read(readTrace);
        const made = trips.filter(({ origin }) => origin === 'imported');
        assert.equal(made.length, madeCount);
        assert.equal(
          made.reduce((sum, trip) => sum + trip.pointCount, 0),
          past.pointCount
        );

        await removeImports(db, [past.id]);
        assert.deepEqual(await figures(), {
          ...before,
          pointCount: before.pointCount - past.pointCount,
        });
        const { stored, rebuilt } = await storedAndRebuilt(db);
        assert.deepEqual(stored, rebuilt);
      }),
  }));
