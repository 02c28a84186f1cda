import { createAtlas } from '@/entities/region/lib/atlas';
import { decodePolygons, joinArcs } from '@/entities/region/lib/drawing';
import { unwrapLon } from '@/shared/geo/sphere';
import { readBoundaryFile } from '@tools/support/boundaryFiles';

import { chartRegion, chartWorld, frameOf } from './chart';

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

test('the world opens on the most explored country', async () => {
  const visits = [
    ['BR', 5],
    ['JP', 900],
  ].map(([id, cellCount]) => ({ id, level: 'country', cellCount }));
  const { west, east } = frameOf(await chartWorld(atlas), visits);
  expect((west + east) / 2).toBeCloseTo(137, -1);
});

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
