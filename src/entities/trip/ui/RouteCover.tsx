import { MapPinOff } from 'lucide-react-native';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { Text } from '@/shared/ui/Text';
import { colors, FOG_OPACITY, iconPx, spacingPx } from '@/shared/ui/tokens';

import { endsOf, type LonLat, type RoutePiece } from '../lib/routePieces';
import { sketchRoute } from '../lib/routeSketch';
import {
  GAP_DASHES,
  GAP_TINT,
  MARK_COLORS,
  MARK_KINDS,
  MARK_RADII_PX,
  ROUTE_PX,
} from './routeStyle';

const BOX = { width: 356, height: spacingPx.cover, margin: spacingPx[8] };
/** Ever narrower strokes, which add up to a soft edge of parted fog. */
const CLEARING_WIDTHS_PX = [44, 39, 34, 30, 26, 22, 18];

/** The route through the fog in SVG, so it needs no map or network. It fills its parent. */
export function RouteCover({
  pieces,
  position,
}: {
  pieces: RoutePiece[];
  position?: LonLat;
}): ReactElement {
  const sketch = useMemo(() => sketchRoute(pieces, BOX), [pieces]);
  const marks = { ...endsOf(pieces), position };
  return (
    <View className="absolute inset-0 items-center justify-center gap-2 bg-ground">
      <View
        className="absolute inset-0 bg-fog"
        style={{ opacity: FOG_OPACITY }}
      />
      {sketch ? (
        <View aria-hidden className="absolute inset-0">
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${BOX.width} ${BOX.height}`}
          >
            <G fill="none" strokeLinecap="round" strokeLinejoin="round">
              {CLEARING_WIDTHS_PX.map((width, index) => (
                <Path
                  key={width}
                  d={sketch.line}
                  stroke={colors.ground}
                  strokeWidth={width}
                  strokeOpacity={0.05 * (index + 1)}
                />
              ))}
              <Path
                d={sketch.line + sketch.gap}
                stroke={colors.page}
                strokeWidth={ROUTE_PX.casing}
              />
              <Path
                d={sketch.gap}
                stroke={colors.accent}
                strokeWidth={ROUTE_PX.line}
                strokeOpacity={GAP_TINT}
              />
              <Path
                d={sketch.gap}
                stroke={colors.accent}
                strokeWidth={ROUTE_PX.line}
                strokeLinecap="butt"
                strokeDasharray={GAP_DASHES.map(
                  (widths) => widths * ROUTE_PX.line
                )}
              />
              <Path
                d={sketch.line}
                stroke={colors.accent}
                strokeWidth={ROUTE_PX.line}
              />
            </G>
            {MARK_KINDS.map((kind) => {
              const at = marks[kind] && sketch.place(marks[kind]);
              return (
                at && (
                  <Circle
                    key={kind}
                    cx={at.x}
                    cy={at.y}
                    r={MARK_RADII_PX[kind] + ROUTE_PX.markRing / 2}
                    fill={MARK_COLORS[kind]}
                    stroke={colors.page}
                    strokeWidth={ROUTE_PX.markRing}
                  />
                )
              );
            })}
          </Svg>
        </View>
      ) : (
        <View className="items-center gap-2">
          <MapPinOff size={iconPx.tab} color={colors.page} />
          <Text size="label" tone="inverse" bold>
            No route recorded
          </Text>
        </View>
      )}
    </View>
  );
}
