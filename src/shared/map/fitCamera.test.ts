import fc from 'fast-check';

import { unwrapLon } from '@/shared/geo/sphere';

import { FIT_MARGIN_PX, fitCamera, MAX_FITTED_ZOOM } from './fitCamera';
import { placeAt, viewportOf } from './projection';

const sizePx = { width: 390, height: 844 };
const UNCOVERED = { top: 0, right: 0, bottom: 0, left: 0 };

const between = (min, max) =>
  fc.integer({ min: min * 1e4, max: max * 1e4 }).map((units) => units / 1e4);
const covers = fc.record({
  top: between(0, 150),
  right: between(0, 80),
  bottom: between(0, 450),
  left: between(0, 80),
});
const boxes = fc
  .tuple(
    between(-200, 200),
    between(-60, 55),
    between(0.01, 5),
    between(0.01, 5)
  )
  .map(([west, south, width, height]) => ({
    west,
    south,
    east: west + width,
    north: south + height,
  }));

test('bounds fill the uncovered part, at any longitude and pitch', () => {
  fc.assert(
    fc.property(
      boxes,
      covers,
      between(0, 60),
      (bounds, coveredPx, pitchDeg) => {
        const pose = fitCamera({ bounds, pitchDeg }, { sizePx, coveredPx });
        const at = (x, y) => placeAt({ x, y }, pose, sizePx);
        const bottomY = sizePx.height - coveredPx.bottom - FIT_MARGIN_PX;
        const southWest = at(coveredPx.left + FIT_MARGIN_PX, bottomY);
        const southEast = at(
          sizePx.width - coveredPx.right - FIT_MARGIN_PX,
          bottomY
        );
        const slackDeg = [
          bounds.west - unwrapLon(southWest.lon, bounds.west),
          unwrapLon(southEast.lon, bounds.east) - bounds.east,
          bounds.south - southWest.lat,
          at(0, coveredPx.top + FIT_MARGIN_PX).lat - bounds.north,
        ];
        expect(Math.min(...slackDeg)).toBeCloseTo(0, 6);
        expect(Math.abs(pose.center.lon)).toBeLessThanOrEqual(180);
      }
    )
  );
});

test('a centre lands in the middle of the uncovered part', () => {
  const center = { lat: 35, lon: 139 };
  const coveredPx = { ...UNCOVERED, bottom: 400 };
  const pose = fitCamera({ center, zoom: 12 }, { sizePx, coveredPx });
  expect(placeAt({ x: 195, y: 222 }, pose, sizePx)).toEqual({
    lat: expect.closeTo(35, 8),
    lon: expect.closeTo(139, 8),
  });
});

test('a single point, or a wholly covered map, still gets a usable camera', () => {
  const point = { west: 2, east: 2, south: 48, north: 48 };
  expect(
    fitCamera({ bounds: point }, { sizePx, coveredPx: UNCOVERED }).zoom
  ).toBe(MAX_FITTED_ZOOM);
  const { zoom } = fitCamera(
    { bounds: { ...point, north: 48.01 } },
    { sizePx, coveredPx: { ...UNCOVERED, bottom: 2000 } }
  );
  expect(zoom).toBeGreaterThan(10);
});

test("the world is 512 wide at zoom 0, as on Mapbox's scale", () => {
  const pose = { center: { lat: 0, lon: 0 }, zoom: 0, pitchDeg: 0 };
  expect(viewportOf(pose, { width: 256, height: 256 }).bounds).toEqual({
    west: expect.closeTo(-90),
    south: expect.closeTo(-66.513),
    east: expect.closeTo(90),
    north: expect.closeTo(66.513),
  });
});

test('a viewport runs west to east around its centre, one world at most', () => {
  fc.assert(
    fc.property(between(-900, 900), between(0, 20), (lon, zoom) => {
      const { center, bounds } = viewportOf(
        { center: { lat: 10, lon }, zoom, pitchDeg: 0 },
        { width: 1400, height: 900 }
      );
      expect(Math.abs(center.lon)).toBeLessThanOrEqual(180);
      expect(bounds.west).toBeLessThan(center.lon);
      expect(bounds.east).toBeGreaterThan(center.lon);
      expect(bounds.east - bounds.west).toBeLessThan(360 + 1e-9);
    })
  );
});
