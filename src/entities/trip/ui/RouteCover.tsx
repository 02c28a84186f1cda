import { MapPinOff } from 'lucide-react-native';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { Text } from '@/shared/ui/Text';
import { colors, FOG_OPACITY, iconPx, spacingPx } from '@/shared/ui/tokens';

import { endsOf, type LonLat, type RoutePiece } from '../lib/routePieces';
import { sketchRoute } from '../lib/routeSketch';
import { RouteDrawing } from './RouteDrawing';

const BOX = { width: 356, height: spacingPx.cover, margin: spacingPx[8] };
const CLEARING = { widths: [44, 39, 34, 30, 26, 22, 18], opacityStep: 0.05 };

/** The route through the fog in SVG, so it needs no map or network. It fills its parent. */
export function RouteCover({
  pieces,
  position,
  marksEnds = true,
}: {
  pieces: RoutePiece[];
  position?: LonLat;
  /** False for several routes at once. */
  marksEnds?: boolean;
}): ReactElement {
  const sketch = useMemo(() => sketchRoute(pieces, BOX), [pieces]);
  const marks = { ...(marksEnds && endsOf(pieces)), position };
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
            <RouteDrawing sketch={sketch} marks={marks} clearing={CLEARING} />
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
