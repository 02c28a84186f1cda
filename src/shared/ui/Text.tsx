import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { colors, type typeScalePx } from './tokens';

// Tailwind only keeps the class names that it finds written out whole.
const SIZES: Record<keyof typeof typeScalePx, string> = {
  display: 'text-display',
  title: 'text-title',
  heading: 'text-heading',
  lead: 'text-lead',
  body: 'text-body',
  label: 'text-label',
  caption: 'text-caption',
  micro: 'text-micro',
};

export const TONE_COLORS = {
  main: colors['text-main'],
  soft: colors['text-soft'],
  faint: colors['text-faint'],
  accent: colors['accent-deep'],
  good: colors.good,
  inverse: colors.page,
};

export type TextTone = keyof typeof TONE_COLORS;

interface Props extends TextProps {
  size?: keyof typeof SIZES;
  tone?: TextTone;
  bold?: boolean;
  /** Bold, with digits of one width so that a ticking number holds still. */
  figure?: boolean;
}

export function Text({
  size = 'body',
  tone = 'main',
  bold,
  figure,
  className = '',
  style,
  ...rest
}: Props): ReactElement {
  const font = bold || figure ? 'font-strong' : 'font-regular';
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={`${SIZES[size]} ${font} ${className}`}
      style={[
        { color: TONE_COLORS[tone] },
        figure && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...rest}
    />
  );
}
