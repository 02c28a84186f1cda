import { X, type LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { colors, floatingShadow, iconPx } from './tokens';

export interface Action {
  label: string;
  onPress(): void;
}

interface Props {
  icon: LucideIcon;
  text: string;
  /** For what needs the user's attention, such as a failed save. */
  urgent?: boolean;
  action?: Action;
  /** A cross at the end, for a notice that can wait. */
  dismissal?: Action;
}

export function Notice({
  icon: Icon,
  text,
  urgent,
  action,
  dismissal,
}: Props): ReactElement {
  return (
    <View
      role={urgent ? 'alert' : 'status'}
      className="flex-row items-center gap-2 rounded-card border border-line bg-page px-3"
      style={floatingShadow}
    >
      <Icon
        size={iconPx.small}
        color={urgent ? colors['accent-deep'] : colors['text-faint']}
      />
      <Text size="label" tone="soft" className="shrink grow py-2">
        {text}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={action.onPress}
          className="min-h-touch min-w-touch items-center justify-center active:opacity-60"
        >
          <Text size="label" tone="accent" bold>
            {action.label}
          </Text>
        </Pressable>
      )}
      {dismissal && (
        <View className="-ml-2 -mr-3">
          <IconButton kind="plain" icon={X} {...dismissal} />
        </View>
      )}
    </View>
  );
}
