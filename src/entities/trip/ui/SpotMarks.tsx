import type { FeatureCollection, GeoJsonProperties } from 'geojson';
import { memo, type ReactElement } from 'react';

import type { LatLon } from '@/shared/geo/sphere';
import { MapSource } from '@/shared/map/MapSource';

import { SPOT_LAYERS } from './routeStyle';

export type Spot = LatLon & { id?: number };

/** The stops or the photos along a route. Keep `spots` the same array while they stay the same. */
export const SpotMarks = memo(function SpotMarks({
  kind,
  spots,
  onPress,
}: {
  kind: keyof typeof SPOT_LAYERS;
  spots: readonly Spot[];
  onPress?(id: number): void;
}): ReactElement {
  const shape: FeatureCollection = {
    type: 'FeatureCollection',
    features: spots.map(({ id, lat, lon }) => ({
      type: 'Feature',
      properties: { id },
      geometry: { type: 'Point', coordinates: [lon, lat] },
    })),
  };
  return (
    <MapSource
      id={`${kind}-marks`}
      shape={shape}
      layers={SPOT_LAYERS[kind]}
      onPressFeature={
        onPress && ((spot: GeoJsonProperties) => onPress(spot?.id))
      }
    />
  );
});
