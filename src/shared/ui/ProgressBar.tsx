import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ProgressBar({
  label,
  share,
}: {
  label: string;
  share: number;
}): ReactElement {
  const percent = Math.round(Math.min(1, share) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1 overflow-hidden rounded-full bg-line"
    >
      <View
        className={`h-1 rounded-full bg-accent ${share > 0 ? 'min-w-1' : 'min-w-0'}`}
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
