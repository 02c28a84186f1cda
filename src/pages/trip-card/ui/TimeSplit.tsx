import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TimelinePart } from '@/entities/trip/lib/timeline';
import { Text } from '@/shared/ui/Text';

/** The duration as a bar from start to end, coral while the user moved. */
export function TimeSplit({
  parts,
  moving,
  stopped,
}: {
  parts: TimelinePart[];
  moving: string;
  stopped: string;
}): ReactElement {
  return (
    <View className="gap-2">
      <View
        aria-hidden
        className="h-2 flex-row overflow-hidden rounded-full bg-line-firm"
      >
        {parts.map(
          ({ kind, fromTs, toTs }, index) =>
            kind !== 'pause' && (
              <View
                key={index}
                className={kind === 'leg' ? 'bg-accent' : ''}
                style={{ flexGrow: toTs - fromTs }}
              />
            )
        )}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <Share label="Moving time" word="moving" value={moving} tone="accent" />
        <Share
          label="Time stopped"
          word="stopped"
          value={stopped}
          tone="main"
        />
      </View>
    </View>
  );
}

function Share({
  label,
  word,
  value,
  tone,
}: {
  label: string;
  word: string;
  value: string;
  tone: 'accent' | 'main';
}): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      className="shrink"
    >
      <Text size="label" tone="faint">
        <Text size="label" tone={tone} figure>
          {value}
        </Text>
        {` ${word}`}
      </Text>
    </View>
  );
}
