import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { colors } from '@/shared/ui/tokens';

import type { LonLat } from '../lib/routePieces';
import type { RouteSketch } from '../lib/routeSketch';
import {
  GAP_DASHES,
  GAP_TINT,
  MARK_COLORS,
  MARK_KINDS,
  MARK_RADII_PX,
  ROUTE_PX,
} from './routeStyle';

interface Props {
  sketch: RouteSketch;
  marks: Partial<Record<(typeof MARK_KINDS)[number], LonLat>>;
  /** Ever narrower and denser strokes, which add up to a soft edge of parted fog. */
  clearing?: { widths: number[]; opacityStep: number };
}

/** A route and its marks, to go inside an `Svg`. */
export function RouteDrawing({ sketch, marks, clearing }: Props): ReactElement {
  return (
    <>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {clearing?.widths.map((width, index) => (
          <Path
            key={width}
            d={sketch.line}
            stroke={colors.ground}
            strokeWidth={width}
            strokeOpacity={clearing.opacityStep * (index + 1)}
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
          strokeDasharray={GAP_DASHES.map((widths) => widths * ROUTE_PX.line)}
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
    </>
  );
}
