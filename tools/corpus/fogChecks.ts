import assert from 'node:assert/strict';

import ngeohash from 'ngeohash';

import { haversineM, type LatLon } from '@/shared/geo/sphere';
import type { Trace } from '@tools/trace/readTrace';

export function assertFogged(
  { points, cells }: Trace,
  circle: LatLon & { radiusM: number }
): void {
  const cellCentres = cells
    .map((cell) => ngeohash.decode(cell))
    .map(({ latitude, longitude }) => ({ lat: latitude, lon: longitude }));
  const accepted = points.filter((point) => point.accepted);
  assert(
    [...accepted, ...cellCentres].every(
      (place) => haversineM(place, circle) > circle.radiusM
    ),
    'fog cleared where it should stay'
  );
}

export function assertClear({ cells }: Trace, { lat, lon }: LatLon): void {
  assert(
    cells.includes(ngeohash.encode(lat, lon, 8)),
    'fog stayed where it should clear'
  );
}
