import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { DoubleTapGuard } from './DoubleTapGuard';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

interface Props {
  label: string;
  share: number;
  canCancel?: boolean;
  onCancel(): void;
}

/** Long work, in the place of the button that began it. */
export function WorkProgress({
  label,
  share,
  canCancel = true,
  onCancel,
}: Props): ReactElement {
  return (
    <DoubleTapGuard className="gap-2">
      <View className="flex-row gap-3">
        <Text size="lead" className="flex-1">
          {label}
        </Text>
        <Text size="lead" figure>{`${Math.round(share * 100)}%`}</Text>
      </View>
      <ProgressBar label={label} share={share} />
      <Button
        kind="quiet"
        label="Cancel"
        disabled={!canCancel}
        onPress={onCancel}
      />
    </DoubleTapGuard>
  );
}
