import fc from 'fast-check';

import { catchUpRegions } from '@/features/regions/lib/regionBacklog';
import { unwrapLon } from '@/shared/geo/sphere';
import { atlas } from '@tools/support/boundaryFiles';
import { walkEast } from '@tools/support/fixes';
import { openJournal } from '@tools/support/testJournal';

import { frameWorld, readWalkedPlaces } from './worldFrame';

test('walks in Tokyo and New York are framed across the Pacific', async () => {
  const journal = await openJournal();
  await journal.recordTrip(walkEast(0, 600, { lat: 35.66, lon: 139.7 }));
  await journal.recordTrip(walkEast(9e4, 90_060, { lat: 40.76, lon: -73.99 }));
  await catchUpRegions(journal.db, atlas);
  const { west, east } = frameWorld(await journal.db.read(readWalkedPlaces));
  expect([west, east]).toEqual([113, 313]);
});

test('the frame holds every place', () => {
  const place = fc.record({
    lat: fc.integer({ min: -80, max: 80 }),
    lon: fc.integer({ min: -180, max: 180 }),
  });
  fc.assert(
    fc.property(fc.array(place), (places) => {
      const { west, south, east, north } = frameWorld(places);
      for (const { lat, lon } of places) {
        const nearLon = unwrapLon(lon, (west + east) / 2);
        expect(Math.min(nearLon - west, east - nearLon)).toBeGreaterThan(0);
        expect(Math.min(lat - south, north - lat)).toBeGreaterThanOrEqual(0);
      }
    })
  );
});
