import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { MapLayout } from '@/shared/map/fitCamera';
import { MapSource } from '@/shared/map/MapSource';
import type { LayerStyle, MapHandle, SizePx } from '@/shared/map/mapTypes';
import { MapView } from '@/shared/map/MapView';

import { fitsOnMap, roomAboveWorldPx } from '../lib/framing';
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

/** Shapes on the map, or in SVG where there can be no map or it cannot hold their frame. */
export function ShapeMap(props: ShapeMapProps): ReactElement {
  const [sizePx, setSizePx] = useState<SizePx>();
  const layout = sizePx && {
    sizePx,
    coveredPx: { top: 0, right: 0, bottom: 0, left: 0, ...props.coveredPx },
  };
  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent: { layout: size } }) => {
        // A hidden screen measures zero.
        if (size.width > 0) setSizePx(size);
      }}
    >
      {layout &&
        (fitsOnMap(props.bounds, layout) ? (
          <FramedMap {...props} layout={layout} />
        ) : (
          <ShapeSketch {...props} />
        ))}
    </View>
  );
}

function FramedMap({
  layout,
  ...props
}: ShapeMapProps & { layout: MapLayout }): ReactElement {
  const { label, shape, inks, bounds, pitchDeg } = props;
  const layers = useMemo(() => inks.map(toLayer), [inks]);
  const map = useRef<MapHandle>(null);
  useEffect(
    () => map.current?.moveTo({ bounds, pitchDeg }),
    [bounds, pitchDeg]
  );
  const topPx = roomAboveWorldPx(bounds, layout);
  const coveredPx = { ...layout.coveredPx, top: layout.coveredPx.top - topPx };

  return (
    <View className="flex-1" style={{ marginTop: topPx }}>
      <MapView
        ref={map}
        label={label}
        initialCamera={{ bounds, pitchDeg }}
        coveredPx={coveredPx}
        fogless
        fallback={<ShapeSketch {...props} coveredPx={coveredPx} />}
      >
        <MapSource
          id="regions"
          shape={shape}
          layers={layers}
          onPressFeature={props.onPressFeature}
        />
      </MapView>
    </View>
  );
}
