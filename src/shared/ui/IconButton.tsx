import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { colors, floatingShadow, iconPx } from './tokens';

const FRAMES = {
  floating: 'bg-page',
  filled: 'bg-accent-deep',
  plain: 'bg-transparent',
};

interface Props {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  kind?: keyof typeof FRAMES;
  busy?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  kind = 'floating',
  busy,
  disabled,
}: Props): ReactElement {
  const color = kind === 'filled' ? colors.page : colors['text-main'];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`h-touch w-touch items-center justify-center rounded-full active:opacity-70 ${FRAMES[kind]} ${disabled ? 'opacity-40' : 'opacity-100'}`}
      style={kind === 'floating' ? floatingShadow : undefined}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon size={iconPx.regular} color={color} />
      )}
    </Pressable>
  );
}
