import { Play } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Shot } from '@/shared/photos/photoTypes';
import { Text } from '@/shared/ui/Text';
import { colors, typeScalePx } from '@/shared/ui/tokens';

import { clipLength } from '../lib/mediaText';

/** In the corner of a video's tile. */
export function VideoMark({ shot }: { shot: Shot }): ReactNode {
  return (
    shot.kind === 'video' && (
      <View className="absolute bottom-2 left-2 flex-row items-center gap-1 rounded-full bg-scrim/70 px-2 py-1">
        <Play
          size={typeScalePx.micro[0]}
          color={colors.page}
          fill={colors.page}
        />
        {shot.durationMs !== null && (
          <Text size="micro" tone="inverse" figure>
            {clipLength(shot.durationMs)}
          </Text>
        )}
      </View>
    )
  );
}
