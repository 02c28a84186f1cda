import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { Text, TONE_COLORS, type TextTone } from './Text';
import { iconPx } from './tokens';

const KINDS = {
  filled: { frame: 'min-h-button bg-accent-deep px-4', tone: 'inverse' },
  outline: {
    frame: 'min-h-button border border-line-firm bg-page px-4',
    tone: 'main',
  },
  danger: {
    frame: 'min-h-button border border-line-firm bg-page px-4',
    tone: 'accent',
  },
  quiet: { frame: 'min-h-touch', tone: 'soft' },
  link: { frame: 'min-h-touch', tone: 'accent' },
} satisfies Record<string, { frame: string; tone: TextTone }>;

export type ButtonKind = keyof typeof KINDS;

interface Props {
  label: string;
  onPress(): void;
  kind?: ButtonKind;
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  /** As a row of a list, from the left edge. */
  listed?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  kind = 'filled',
  icon: Icon,
  busy,
  disabled,
  listed,
  className = '',
}: Props): ReactElement {
  const { frame, tone } = KINDS[kind];
  const color = TONE_COLORS[tone];
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`flex-row items-center rounded-card py-2 active:opacity-70 ${listed ? 'gap-4' : 'justify-center gap-2'} ${frame} ${disabled ? 'opacity-40' : 'opacity-100'} ${className}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        Icon && <Icon size={iconPx.regular} color={color} />
      )}
      <Text
        size="lead"
        tone={tone}
        bold
        className={listed ? 'shrink' : 'shrink text-center'}
      >
        {label}
      </Text>
    </Pressable>
  );
}
