import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { sketchRoute } from '@/entities/trip/lib/routeSketch';
import { RouteCover } from '@/entities/trip/ui/RouteCover';
import { Text } from '@/shared/ui/Text';
import { colors, spacingPx } from '@/shared/ui/tokens';

import type { PreviewTrack } from '../lib/preview';
import { drawOutlines, type Outline } from '../lib/shaping/outline';

const SIDE_PX = spacingPx.button;
const BOX = { width: SIDE_PX, height: SIDE_PX, margin: spacingPx[2] };
const THUMBNAIL_CORNERS = 80;
const COVER_CORNERS = 1500;

export const TrackThumbnail = memo(function TrackThumbnail({
  outline,
  joinsGaps,
  isTicked,
}: {
  outline: Outline;
  joinsGaps: boolean;
  isTicked: boolean;
}): ReactElement {
  const sketch = sketchRoute(
    drawOutlines([outline], joinsGaps, THUMBNAIL_CORNERS),
    BOX
  );
  return (
    <View aria-hidden className="rounded-card bg-panel">
      <Svg width={SIDE_PX} height={SIDE_PX}>
        <G
          fill="none"
          stroke={isTicked ? colors.accent : colors['text-faint']}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={sketch?.gap} strokeWidth={1} strokeOpacity={0.3} />
          <Path d={sketch?.line} strokeWidth={2} />
        </G>
      </Svg>
    </View>
  );
});

/** Tracks together, with the fog that they clear. */
export function TracksCover({
  tracks,
  joinsGaps,
  emptyLabel,
}: {
  tracks: readonly PreviewTrack[];
  joinsGaps: boolean;
  emptyLabel?: string;
}): ReactElement {
  const pieces = useMemo(
    () =>
      drawOutlines(
        tracks.map(({ outline }) => outline),
        joinsGaps,
        COVER_CORNERS
      ),
    [tracks, joinsGaps]
  );
  return (
    <View className="h-cover items-center justify-center overflow-hidden rounded-card bg-fog/75">
      {tracks.length > 0 ? (
        <RouteCover pieces={pieces} marksEnds={tracks.length === 1} />
      ) : (
        <Text size="label" tone="inverse" bold>
          {emptyLabel}
        </Text>
      )}
    </View>
  );
}
