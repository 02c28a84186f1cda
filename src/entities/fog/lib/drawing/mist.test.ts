import { viewAt } from '@tools/support/fogScenes';

import { mistBlockOf, mistShapeOf } from './mist';

test('the mist keeps its place as the view moves, across 180° too', () => {
  const wispsAt = (lon) =>
    mistShapeOf(...mistBlockOf(viewAt({ lat: 0, lon }, 12.5))).features.map(
      (wisp) => JSON.stringify(wisp)
    );
  const [west, east] = [wispsAt(179.999), new Set(wispsAt(-179.999))];
  expect(west.filter((wisp) => east.has(wisp)).length).toBeGreaterThan(
    west.length / 2
  );
});
