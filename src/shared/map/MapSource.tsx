import {
  CircleLayer,
  FillExtrusionLayer,
  FillLayer,
  LineLayer,
  ShapeSource,
} from '@rnmapbox/maps';
import { type ElementType, memo, type ReactNode, useMemo } from 'react';

import type { LayerStyle, MapSourceProps } from './mapTypes';

const LAYER_COMPONENTS: Record<LayerStyle['type'], ElementType> = {
  fill: FillLayer,
  line: LineLayer,
  circle: CircleLayer,
  'fill-extrusion': FillExtrusionLayer,
};

/** The default box is 44 wide, and would catch a region's neighbours. */
const HITBOX_PX = { width: 1, height: 1 };

function toLayerElement({ id, type, filter, layout, paint }: LayerStyle) {
  const Layer = LAYER_COMPONENTS[type];
  const style = Object.fromEntries(
    Object.entries({ ...layout, ...paint }).map(([name, value]) => [
      name.replace(/-(.)/g, (_, initial: string) => initial.toUpperCase()),
      value,
    ])
  );
  return <Layer key={id} id={id} filter={filter} style={style} />;
}

export const MapSource = memo(function MapSource({
  id,
  shape,
  layers,
  tiling,
  onPressFeature,
}: MapSourceProps): ReactNode {
  const layerElements = useMemo(() => layers.map(toLayerElement), [layers]);
  return (
    <ShapeSource
      id={id}
      shape={shape}
      tolerance={tiling?.tolerance}
      maxZoomLevel={tiling?.maxzoom}
      hitbox={HITBOX_PX}
      onPress={
        onPressFeature &&
        (({ features }) => onPressFeature(features[0].properties))
      }
    >
      {layerElements}
    </ShapeSource>
  );
});
