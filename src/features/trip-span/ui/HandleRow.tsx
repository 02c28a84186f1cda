import { Minus, Plus, type LucideIcon } from 'lucide-react-native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/shared/ui/Text';
import { colors, iconPx } from '@/shared/ui/tokens';

const REPEAT_MS = 80;

interface Props {
  label: string;
  color: string;
  time: string;
  onNudge(direction: 1 | -1): void;
}

/** One handle's time, with buttons that move it finely. */
export function HandleRow({
  label,
  color,
  time,
  onNudge,
}: Props): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <View
        className="h-3 w-3 rounded-full"
        style={{ backgroundColor: color }}
      />
      <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-2 pr-1">
        <Text size="lead" tone="soft">
          {label}
        </Text>
        <Text size="lead" figure>
          {time}
        </Text>
      </View>
      <NudgeButton
        icon={Minus}
        label={`${label} earlier`}
        onNudge={() => onNudge(-1)}
      />
      <NudgeButton
        icon={Plus}
        label={`${label} later`}
        onNudge={() => onNudge(1)}
      />
    </View>
  );
}

/** It repeats while it is held. */
function NudgeButton({
  icon: Icon,
  label,
  onNudge,
}: {
  icon: LucideIcon;
  label: string;
  onNudge(): void;
}): ReactElement {
  const [isHeld, setHeld] = useState(false);
  const repeat = useEffectEvent(onNudge);
  useEffect(() => {
    if (!isHeld) return;
    const timer = setInterval(() => repeat(), REPEAT_MS);
    return () => clearInterval(timer);
  }, [isHeld]);
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onNudge()}
      onLongPress={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
      className="h-touch w-touch items-center justify-center rounded-full bg-panel active:opacity-60"
    >
      <Icon size={iconPx.regular} color={colors['text-main']} />
    </Pressable>
  );
}
