import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/shared/ui/Text';

import type { Place } from '../lib/region';

export function RegionHeading({
  title,
  within,
}: {
  title: string;
  within: Place;
}): ReactElement {
  return (
    <View>
      <Text role="heading" size="title" bold>
        {title}
      </Text>
      {within.length > 0 && (
        <Text tone="faint">{within.map(({ name }) => name).join(', ')}</Text>
      )}
    </View>
  );
}
