import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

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
  disabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  kind = 'floating',
  disabled,
}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-touch w-touch items-center justify-center rounded-full active:opacity-70 ${FRAMES[kind]} ${disabled ? 'opacity-40' : 'opacity-100'}`}
      style={kind === 'floating' ? floatingShadow : undefined}
    >
      <Icon
        size={iconPx.regular}
        color={kind === 'filled' ? colors.page : colors['text-main']}
      />
    </Pressable>
  );
}
