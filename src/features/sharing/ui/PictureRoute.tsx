import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { endsOf, type RoutePiece } from '@/entities/trip/lib/routePieces';
import { sketchRoute } from '@/entities/trip/lib/routeSketch';
import { MARK_COLORS } from '@/entities/trip/ui/routeStyle';
import { colors } from '@/shared/ui/tokens';

import { GRID } from './pictureSize';

const BOX = { width: GRID.width, height: 270, margin: 30 };
/** Ever narrower strokes, which add up to a soft edge of parted fog. */
const CLEARING_WIDTHS = Array.from(
  { length: 24 },
  (_, index) => 60 - 2 * index
);
const MARK_RADII = { start: 7, end: 4 };

interface Props {
  pieces: RoutePiece[];
  partsFog: boolean;
  marksEnds: boolean;
}

/** It is framed by these pieces alone, so the frame says nothing of any that are hidden. */
export function PictureRoute({
  pieces,
  partsFog,
  marksEnds,
}: Props): ReactElement | null {
  const sketch = useMemo(() => sketchRoute(pieces, BOX), [pieces]);
  if (!sketch) return null;
  const ends = endsOf(pieces);
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${BOX.width} ${BOX.height}`}
      style={StyleSheet.absoluteFill}
    >
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {partsFog &&
          CLEARING_WIDTHS.map((width, index) => (
            <Path
              key={width}
              d={sketch.line}
              stroke={colors.ground}
              strokeWidth={width}
              strokeOpacity={0.002 * (index + 1)}
            />
          ))}
        <Path
          d={sketch.gap + sketch.line}
          stroke={colors.page}
          strokeWidth={6.5}
        />
        <Path
          d={sketch.gap}
          stroke={colors.accent}
          strokeWidth={3.8}
          strokeDasharray="5 3"
          strokeLinecap="butt"
        />
        <Path d={sketch.line} stroke={colors.accent} strokeWidth={3.8} />
      </G>
      {marksEnds &&
        (['start', 'end'] as const).map((kind) => {
          const { x, y } = sketch.place(ends[kind]!);
          return (
            <Circle
              key={kind}
              cx={x}
              cy={y}
              r={MARK_RADII[kind]}
              fill={MARK_COLORS[kind]}
              stroke={colors.page}
              strokeWidth={1.8}
            />
          );
        })}
    </Svg>
  );
}
