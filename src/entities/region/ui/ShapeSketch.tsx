import type { Position } from 'geojson';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { RADIANS_PER_DEGREE, type Bounds } from '@/shared/geo/sphere';
import { fitCamera } from '@/shared/map/fitCamera';
import type { SizePx } from '@/shared/map/mapTypes';
import { toWorldPx } from '@/shared/map/projection';

import type { ShapeMapProps } from './shapeMapTypes';

type View2d = Pick<
  ShapeMapProps,
  'shape' | 'bounds' | 'coveredPx' | 'pitchDeg'
>;

/** A sketch cannot be dragged, and has one copy of the world, so it shows that from edge to edge. */
const withinOneWorld = (bounds: Bounds): Bounds =>
  bounds.east - bounds.west > 180
    ? { ...bounds, west: -180, east: 180 }
    : bounds;

/** Each feature as an SVG path, framed as the map would frame it. */
function sketch(
  { shape, bounds: frame, coveredPx, pitchDeg = 0 }: View2d,
  sizePx: SizePx
) {
  const edges = { top: 0, right: 0, bottom: 0, left: 0, ...coveredPx };
  const bounds = withinOneWorld(frame);
  const widthAtZoom0Px = toWorldPx(
    { lat: 0, lon: bounds.east - bounds.west },
    0
  ).x;
  // The world is wider than a phone at the map's lowest zoom.
  const zoom = Math.min(
    fitCamera({ bounds }, { sizePx, coveredPx: edges }).zoom,
    Math.log2(sizePx.width / widthAtZoom0Px)
  );
  const northWest = toWorldPx({ lat: bounds.north, lon: bounds.west }, zoom);
  const southEast = toWorldPx({ lat: bounds.south, lon: bounds.east }, zoom);
  const squash = Math.cos(pitchDeg * RADIANS_PER_DEGREE);
  const leftPx = (sizePx.width - northWest.x - southEast.x) / 2;
  const topPx =
    (sizePx.height +
      edges.top -
      edges.bottom -
      (northWest.y + southEast.y) * squash) /
    2;
  const place = ([lon, lat]: Position) => {
    const { x, y } = toWorldPx({ lat, lon }, zoom);
    return `${(leftPx + x).toFixed(1)} ${(topPx + y * squash).toFixed(1)}`;
  };
  return shape.features.map(({ geometry, properties }) => {
    const lines =
      geometry.type === 'MultiPolygon'
        ? geometry.coordinates.flat()
        : geometry.type === 'MultiPoint'
          ? geometry.coordinates.map((point) => [point, point])
          : geometry.coordinates;
    const path = lines.map((line) => `M${line.map(place).join('L')}`).join('');
    return { path, properties };
  });
}

export function ShapeSketch({
  label,
  inks,
  shape,
  bounds,
  coveredPx,
  pitchDeg,
  onPressFeature,
}: ShapeMapProps): ReactElement {
  const [sizePx, setSizePx] = useState<SizePx>();
  const drawn = useMemo(
    () =>
      sizePx ? sketch({ shape, bounds, coveredPx, pitchDeg }, sizePx) : [],
    [shape, bounds, coveredPx, pitchDeg, sizePx]
  );
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="flex-1 bg-ground"
      onLayout={({ nativeEvent }) => setSizePx(nativeEvent.layout)}
    >
      <Svg width="100%" height="100%">
        {inks.map(({ kind, color, opacity, widthPx, downPx = 0 }, layer) => (
          <G
            key={layer}
            transform={`translate(0 ${downPx})`}
            fill={widthPx ? 'none' : color}
            fillRule="evenodd"
            fillOpacity={opacity}
            stroke={widthPx ? color : 'none'}
            strokeOpacity={opacity}
            strokeWidth={widthPx}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            {drawn.map(
              ({ path, properties }, index) =>
                properties?.kind === kind && (
                  <Path
                    key={index}
                    d={path}
                    onPress={
                      onPressFeature && (() => onPressFeature(properties))
                    }
                  />
                )
            )}
          </G>
        ))}
      </Svg>
    </View>
  );
}
