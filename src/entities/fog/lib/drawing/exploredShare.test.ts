import fc from 'fast-check';
import geohash from 'ngeohash';

import {
  EARTH_RADIUS_M,
  RADIANS_PER_DEGREE,
  unwrapLon,
} from '@/shared/geo/sphere';
import { readCells } from '@tools/support/fogCells';
import {
  draw,
  ON_180,
  openDb,
  OSLO,
  speckle,
  viewAt,
} from '@tools/support/fogScenes';

import { formatExploredShare } from './exploredShare';

test('the explored share is the cleared area in view over the area of the view', async () => {
  const sin = (lat) => Math.sin((lat * Math.PI) / 180);
  const areaOf = (south, west, north, east) =>
    Math.max(0, sin(north) - sin(south)) * Math.max(0, east - west);
  for (const center of [OSLO, ON_180]) {
    const db = await openDb();
    await speckle(db, center, 60, 0.4, 1);
    const boxes = (await db.read(readCells)).map(({ cellId }) =>
      geohash.decode_bbox(cellId)
    );
    await fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 1, max: 40 }),
        fc.integer({ min: -220, max: 220 }),
        async (halfZooms, eastPx) => {
          const zoom = halfZooms / 2;
          const viewport = viewAt(
            { ...center, lon: center.lon + (eastPx * 360) / 512 / 2 ** zoom },
            zoom
          );
          const { west, south, east, north } = viewport.bounds;
          const cleared = boxes.reduce((sum, box) => {
            const shift = unwrapLon(box[1], viewport.center.lon) - box[1];
            return (
              sum +
              areaOf(
                Math.max(south, box[0]),
                Math.max(west, box[1] + shift),
                Math.min(north, box[2]),
                Math.min(east, box[3] + shift)
              )
            );
          }, 0);
          const expected = cleared / areaOf(south, west, north, east);
          const { exploredShare, exploredM2 } = await draw(db, viewport);
          const expectedM2 = cleared * RADIANS_PER_DEGREE * EARTH_RADIUS_M ** 2;
          expect(Math.abs(exploredM2 - expectedM2)).toBeLessThanOrEqual(
            expectedM2 * 0.005
          );
          expect(Math.abs(exploredShare - expected)).toBeLessThanOrEqual(
            expected * 0.005
          );
        }
      ),
      { numRuns: 30 }
    );
  }
});

test.each([
  [0, '0%'],
  [1.4e-12, '0.00000000014%'],
  [0.00034, '0.034%'],
  [0.00999, '1.0%'],
  [0.0512, '5.1%'],
  [0.637, '64%'],
  [0.998, '99%'],
  [1, '100%'],
])('a share of %d reads %s', (share, text) => {
  expect(formatExploredShare(share)).toBe(text);
});
