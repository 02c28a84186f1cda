import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import type { PointPx } from '@/shared/map/mapTypes';
import { colors, spacingPx } from '@/shared/ui/tokens';

const TAP_SLIP_PX = spacingPx[3];
const OUTLINE_PX = 2;
const FILL_OPACITY = 0.2;
// Keeps the browser from scrolling or selecting text under the finger.
const HOLDS_TOUCH = { touchAction: 'none', userSelect: 'none' } as object;

const placeOf = ({ nativeEvent }: GestureResponderEvent): PointPx => ({
  x: nativeEvent.locationX,
  y: nativeEvent.locationY,
});

function isTap([first, ...rest]: PointPx[]): boolean {
  return rest.every(
    ({ x, y }) => Math.hypot(x - first.x, y - first.y) <= TAP_SLIP_PX
  );
}

interface Props {
  onDrawn(loop: PointPx[]): void;
  onTapped(place: PointPx): void;
}

/** Lies over the whole map, and reports the loop that a finger draws or the place that it taps. */
export function Lasso({ onDrawn, onTapped }: Props): ReactElement {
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
        const drawn = [...trail, placeOf(event)];
        if (isTap(drawn)) onTapped(drawn[0]);
        else onDrawn(drawn);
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
