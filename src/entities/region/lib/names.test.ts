import { atlas } from '@tools/support/boundaryFiles';

test.each([
  // Listed under a parent's or a neighbour's name.
  ['Genoa', 'ITA-5367', 44.4072, 8.934],
  ['Wirral', 'GBR-2108', 53.3934, -3.0148],
  ['Pristina', 'KOS-5902', 42.6629, 21.1655],
  ['South Tyrol', 'ITA-5459', 46.498, 11.354],
  ['Đồng Nai', 'VNM-497', 11.1, 107.2],
  ['Bocas del Toro', 'PAN-1958', 9.43, -82.52],
  // Shapes that carry each other's names.
  ['Tungurahua', 'ECU-1289', -1.25, -78.62],
  ['Maekel', 'ERI-1561', 15.33, 38.93],
  ['Demerara-Mahaica', 'GUY-677', 6.8, -58.15],
  // Small kana, long vowels, and vowels that only meet.
  ['Honjo', 'JP-11211', 36.2436, 139.19],
  ['Chuo', 'JP-13102', 35.6717, 139.765],
  ['Joetsu', 'JP-15222', 37.148, 138.236],
  ['Oita', 'JP-44201', 33.238, 131.6126],
  ['Toyooka', 'JP-28209', 35.5445, 134.82],
])('%s is the name of %s', async (name, id, lat, lon) => {
  const [[region]] = await atlas.placesOf([{ lat, lon }]);
  expect(region).toMatchObject({ id, name });
});

test('no two regions in one list share a name', async () => {
  for (const [code] of await atlas.world()) {
    const { rows } = await atlas.interiorAround(code);
    const labels = rows.map(([, name, parentId]) => `${name} in ${parentId}`);
    expect(labels).toEqual([...new Set(labels)]);
  }
});
