import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Grey blocks in the shape of what is loading, one for each class name. */
export function Skeleton({ blocks }: { blocks: string[] }): ReactElement {
  return (
    <View role="progressbar" aria-label="Loading" className="gap-3">
      {blocks.map((size, index) => (
        <View key={index} className={`rounded-card bg-panel ${size}`} />
      ))}
    </View>
  );
}
