import { TriangleAlert, type LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import type { Action } from './Notice';
import { Text } from './Text';
import { colors, iconPx } from './tokens';

interface Props {
  icon: LucideIcon;
  title: string;
  detail: string;
  action?: Action;
}

/** An empty or error state, centred in the room that it is given. */
export function StateMessage({
  icon: Icon,
  title,
  detail,
  action,
}: Props): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-8">
      <View className="mb-2 h-emblem w-emblem items-center justify-center rounded-full bg-accent-wash">
        <Icon size={iconPx.emblem} color={colors['accent-deep']} />
      </View>
      <Text role="heading" size="heading" bold className="text-center">
        {title}
      </Text>
      <Text tone="faint" className="text-center">
        {detail}
      </Text>
      {action && <Button {...action} className="mt-4" />}
    </View>
  );
}

export function ReadFailed({
  what,
  onRetry,
}: {
  what: string;
  onRetry(): void;
}): ReactElement {
  return (
    <StateMessage
      icon={TriangleAlert}
      title={`Could not load ${what}`}
      detail="Nothing was changed."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
