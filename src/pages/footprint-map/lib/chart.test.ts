import { createAtlas } from '@/entities/region/lib/atlas';
import { decodePolygons, joinArcs } from '@/entities/region/lib/drawing';
import { fitsOnMap, roomAboveWorldPx } from '@/entities/region/lib/framing';
import { unwrapLon } from '@/shared/geo/sphere';
import { readBoundaryFile } from '@tools/support/boundaryFiles';

import { chartRegion, chartWorld, describeUnlit } from './chart';

const atlas = createAtlas(readBoundaryFile);

async function chartOf(countryCode, subdivision) {
  const country = await chartRegion(atlas, countryCode);
  const child = country.children.find(
    ({ region }) => region.name === subdivision
  );
  return child ? chartRegion(atlas, child.region.id) : country;
}

test.each([
  ['JP', 'Tokyo', [139.7, 35.7], 2],
  ['US', 'New York', [-72.5, 40.9], 9],
  ['US', null, [-80.2, 25.8], 130],
  ['FR', null, [9.1, 42.1], 20],
  ['FJ', null, [178.4, -18.1], 8],
])(
  'the frame of %s %s holds its mainland and little else',
  async (countryCode, subdivision, [lon, lat], widestDeg) => {
    const { west, south, east, north } = (
      await chartOf(countryCode, subdivision)
    ).bounds;
    const nearLon = unwrapLon(lon, west);
    expect([
      west < nearLon,
      nearLon < east,
      south < lat,
      lat < north,
    ]).not.toContain(false);
    expect(Math.max(east - west, north - south)).toBeLessThan(widestDeg);
  }
);

test('only a user with no visit at all is told to record a trip', async () => {
  const france = await chartRegion(atlas, 'FR');
  expect(describeUnlit(await chartWorld(atlas), [])).toMatch(/Record a trip/);
  expect(describeUnlit(france, [{ id: 'JP' }])).toMatch(/^Not visited yet/);
  expect(describeUnlit(france, [{ id: 'FR' }])).toMatch(/^You have been here/);
});

test.each([
  [390, 412, 103],
  [320, 285, 76],
])(
  'on a map of %d by %d, no country is pushed under the controls by the edge of the world',
  async (width, height, top) => {
    const coveredPx = { top, right: 0, bottom: 24, left: 0 };
    const layout = { sizePx: { width, height }, coveredPx };
    const lowered = [];
    for (const [code] of await atlas.world()) {
      const { bounds } = await chartRegion(atlas, code);
      if (!fitsOnMap(bounds, layout)) continue;
      const roomPx = roomAboveWorldPx(bounds, layout);
      if (roomPx > 0) lowered.push(code);
      const below = {
        sizePx: { width, height: height - roomPx },
        coveredPx: { ...coveredPx, top: top - roomPx },
      };
      expect(roomAboveWorldPx(bounds, below)).toBeLessThanOrEqual(1);
    }
    expect(lowered).toContain('RU');
    expect(lowered).not.toContain('DE');
  }
);

test('no bundled ring has so few points that the phone would refuse the whole map', async () => {
  const { children } = await chartWorld(atlas);
  const polygons = children.flatMap(({ land }) => land);
  for (const { region } of children) {
    const { rows, arcs } = await atlas.interiorAround(region.id);
    for (const [, , , parts, land] of rows) {
      polygons.push(...decodePolygons(land));
      polygons.push(...parts.map((part) => joinArcs(part[4], arcs)));
    }
  }
  expect(polygons.length).toBeGreaterThan(10_000);
  expect(
    polygons.filter(
      (rings) => rings.length === 0 || rings.some((ring) => ring.length < 4)
    )
  ).toEqual([]);
});
