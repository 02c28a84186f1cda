import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from './Text';
import { useIsCramped } from './useIsCramped';

const ROOMY_WIDTH_PX = 360;

interface FigureProps {
  label: string;
  /** Numbers and their units in turn, such as "1 h 5 min". */
  value: string;
  size: 'display' | 'title' | 'heading';
}

export function Figure({ label, value, size }: FigureProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      className="items-center"
    >
      <Text size={size} figure className="text-center">
        {value
          .split(' ')
          .map((word, index) =>
            index % 2 === 0 ? (
              `${index > 0 ? ' ' : ''}${word}`
            ) : (
              <Text
                key={index}
                size={size === 'heading' ? 'caption' : 'label'}
                tone="soft"
                bold
              >{` ${word}`}</Text>
            )
          )}
      </Text>
      <Text size="caption" tone="faint">
        {label}
      </Text>
    </View>
  );
}

export function FigureStrip({
  figures,
}: {
  figures: Omit<FigureProps, 'size'>[];
}): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const stacked = useIsCramped();
  const divider = stacked ? 'border-t border-line' : 'border-l border-line';
  return (
    <View
      className={`rounded-card border border-line-firm ${stacked ? 'px-3' : 'flex-row py-3'}`}
    >
      {figures.map((figure, index) => (
        <View
          key={figure.label}
          className={`grow justify-center px-1 ${stacked ? 'py-2' : ''} ${index > 0 ? divider : ''}`}
        >
          <Figure
            {...figure}
            size={width / fontScale >= ROOMY_WIDTH_PX ? 'title' : 'heading'}
          />
        </View>
      ))}
    </View>
  );
}
