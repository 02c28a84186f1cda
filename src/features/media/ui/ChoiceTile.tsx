import { Check } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Picture } from '@/entities/media/ui/Picture';
import type { LibraryAsset } from '@/shared/photos/photoTypes';
import { Text } from '@/shared/ui/Text';
import { colors, iconPx } from '@/shared/ui/tokens';

import type { Choice } from '../model/useChoice';
import { VideoMark } from './VideoMark';

interface Props {
  asset: LibraryAsset;
  label: string;
  state: ReturnType<Choice['stateOf']>;
  locked: boolean;
  onToggle(assetId: string): void;
}

export const ChoiceTile = memo(function ChoiceTile({
  asset,
  label,
  state,
  locked,
  onToggle,
}: Props): ReactElement {
  const isAdded = state === 'added';
  const isTicked = state === 'ticked';
  return (
    <Pressable
      role="checkbox"
      aria-label={isAdded ? `Added ${label}` : label}
      aria-checked={isAdded || isTicked}
      disabled={isAdded || locked}
      onPress={() => onToggle(asset.id)}
      className="aspect-square w-1/3 p-px active:opacity-70"
    >
      <View className="flex-1 bg-panel">
        <Picture uri={asset.previewUri} />
        {isAdded ? (
          <View className="absolute inset-0 items-end bg-page/60 p-2">
            <View className="rounded-full bg-good-wash px-2 py-1">
              <Text size="micro" tone="good" bold>
                Added
              </Text>
            </View>
          </View>
        ) : (
          <View
            className={`absolute right-2 top-2 h-6 w-6 items-center justify-center rounded-full border-2 border-page ${isTicked ? 'bg-accent-deep' : 'bg-scrim/30'}`}
          >
            {isTicked && <Check size={iconPx.small} color={colors.page} />}
          </View>
        )}
        <VideoMark shot={asset} />
      </View>
    </Pressable>
  );
});
