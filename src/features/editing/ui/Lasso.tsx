import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import type { PointPx } from '@/shared/map/mapTypes';
import { colors, spacingPx } from '@/shared/ui/tokens';

const TAP_REACH_PX = spacingPx[3];
const OUTLINE_PX = 2;
const FILL_OPACITY = 0.2;
// Keeps the browser from scrolling or selecting text under the finger.
const HOLDS_TOUCH = { touchAction: 'none', userSelect: 'none' } as object;

const placeOf = ({ nativeEvent }: GestureResponderEvent): PointPx => ({
  x: nativeEvent.locationX,
  y: nativeEvent.locationY,
});

/** A tap stands for a small loop around the finger. */
function toLoop(trail: PointPx[]): PointPx[] {
  const [{ x, y }] = trail;
  if (trail.some((at) => Math.hypot(at.x - x, at.y - y) > TAP_REACH_PX))
    return trail;
  const [left, right] = [x - TAP_REACH_PX, x + TAP_REACH_PX];
  const [top, bottom] = [y - TAP_REACH_PX, y + TAP_REACH_PX];
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
}

/** Lies over the whole map, and reports the loop that a finger draws. */
export function Lasso({
  onDrawn,
}: {
  onDrawn(loop: PointPx[]): void;
}): ReactElement {
  const [trail, setTrail] = useState<PointPx[]>([]);
  function extend(event: GestureResponderEvent): void {
    const place = placeOf(event);
    setTrail((drawn) => [...drawn, place]);
  }
  return (
    <View
      testID="lasso"
      style={[StyleSheet.absoluteFill, HOLDS_TOUCH]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={extend}
      onResponderMove={extend}
      onResponderTerminate={() => setTrail([])}
      onResponderRelease={(event) => {
        onDrawn(toLoop([...trail, placeOf(event)]));
        setTrail([]);
      }}
    >
      <View pointerEvents="none" style={StyleSheet.absoluteFill}>
        {trail.length > 1 && (
          <Svg width="100%" height="100%">
            <Polygon
              points={trail.map(({ x, y }) => `${x},${y}`).join(' ')}
              fill={colors.page}
              fillOpacity={FILL_OPACITY}
              stroke={colors['text-main']}
              strokeWidth={OUTLINE_PX}
              strokeLinejoin="round"
            />
          </Svg>
        )}
      </View>
    </View>
  );
}
