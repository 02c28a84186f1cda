import { ChevronRight, CircleDot, Pause } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { formatDistance, type Formats } from '@/shared/format/measures';
import { Text } from '@/shared/ui/Text';
import { colors, iconPx } from '@/shared/ui/tokens';

import type { Trip } from '../lib/trip';
import { useTimerText } from '../model/useTimerText';

export function OpenTripBar({
  trip,
  formats,
  onPress,
}: {
  trip: Trip;
  formats: Formats;
  onPress(): void;
}): ReactElement {
  const timer = useTimerText(trip);
  const paused = trip.state === 'paused';
  const Icon = paused ? Pause : CircleDot;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-button flex-row items-center gap-3 rounded-card bg-accent-wash px-4 py-2 active:opacity-70"
    >
      <Icon size={iconPx.regular} color={colors['accent-deep']} />
      <View className="flex-1">
        <Text size="caption" tone="soft">
          {paused ? 'Trip paused' : 'Trip in progress'}
        </Text>
        <Text size="lead" figure>
          {`${timer} · ${formatDistance(trip.distanceM, formats)}`}
        </Text>
      </View>
      <ChevronRight size={iconPx.regular} color={colors['text-main']} />
    </Pressable>
  );
}
