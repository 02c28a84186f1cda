import { Check } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { Formats } from '@/shared/format/measures';
import { Text } from '@/shared/ui/Text';
import { colors, iconPx } from '@/shared/ui/tokens';

import { describeTrack } from '../lib/importText';
import type { PreviewTrack } from '../lib/preview';
import { TrackThumbnail } from './TrackSketch';

interface Props {
  track: PreviewTrack;
  isTicked: boolean;
  joinsGaps: boolean;
  formats: Formats;
  onToggle(): void;
}

export function TrackRow({
  track,
  isTicked,
  joinsGaps,
  formats,
  onToggle,
}: Props): ReactElement {
  const { detail, note } = describeTrack(track, formats);
  const isFixed = track.standing === 'keepsCard';
  const tickFrame = !isTicked
    ? 'border-text-faint bg-page'
    : isFixed
      ? 'border-text-faint bg-text-faint'
      : 'border-accent-deep bg-accent-deep';
  return (
    <Pressable
      role="checkbox"
      aria-checked={isTicked}
      disabled={isFixed}
      onPress={onToggle}
      className="flex-row items-center gap-3 border-t border-line py-3 active:opacity-60"
    >
      <TrackThumbnail
        outline={track.outline}
        joinsGaps={joinsGaps}
        isTicked={isTicked}
      />
      <View className="flex-1">
        <Text
          size="lead"
          bold
          tone={isTicked ? 'main' : 'faint'}
          numberOfLines={2}
        >
          {track.name}
        </Text>
        <Text size="label" tone={isTicked ? 'soft' : 'faint'}>
          {detail}
        </Text>
        {note && (
          <Text size="label" tone="faint">
            {note}
          </Text>
        )}
      </View>
      <View
        className={`h-6 w-6 items-center justify-center rounded-full border-2 ${tickFrame}`}
      >
        {isTicked && <Check size={iconPx.small} color={colors.page} />}
      </View>
    </Pressable>
  );
}
