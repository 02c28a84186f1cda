import { useMemo, type ReactElement } from 'react';

import { MapSource } from '@/shared/map/MapSource';
import type { LayerStyle } from '@/shared/map/mapTypes';
import { MapView } from '@/shared/map/MapView';

import type { Ink, ShapeMapProps } from './shapeMapTypes';
import { ShapeSketch } from './ShapeSketch';

function toLayer(
  { kind, color, opacity = 1, widthPx, dotted, downPx = 0 }: Ink,
  index: number
): LayerStyle {
  const type = dotted ? 'circle' : widthPx ? 'line' : 'fill';
  return {
    id: `region-${index}`,
    type,
    filter: ['==', ['get', 'kind'], kind],
    layout:
      type === 'line' ? { 'line-cap': 'round', 'line-join': 'round' } : {},
    paint: {
      [`${type}-color`]: color,
      [`${type}-opacity`]: opacity,
      [`${type}-translate`]: [0, downPx],
      ...(widthPx &&
        (dotted
          ? { 'circle-radius': widthPx / 2 }
          : { 'line-width': widthPx })),
    },
  };
}

/** Shapes on the map, or in SVG where there can be no map. */
export function ShapeMap(props: ShapeMapProps): ReactElement {
  const { label, shape, inks, bounds, coveredPx, pitchDeg } = props;
  const layers = useMemo(() => inks.map(toLayer), [inks]);

  return (
    <MapView
      label={label}
      initialCamera={{ bounds, pitchDeg }}
      coveredPx={coveredPx}
      fogless
      fallback={<ShapeSketch {...props} />}
    >
      <MapSource
        id="regions"
        shape={shape}
        layers={layers}
        onPressFeature={props.onPressFeature}
      />
    </MapView>
  );
}
