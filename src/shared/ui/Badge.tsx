import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text, TONE_COLORS } from './Text';
import { iconPx } from './tokens';

// Coral on its wash falls short of 4.5:1 as text, so there only the icon is coral.
const TONES = {
  good: { frame: 'bg-good-wash', text: 'good' },
  accent: { frame: 'bg-accent-wash', text: 'main' },
  soft: { frame: 'bg-panel', text: 'soft' },
} as const;

export interface BadgeProps {
  label: string;
  tone: keyof typeof TONES;
  icon: LucideIcon;
}

export function Badge({ label, tone, icon: Icon }: BadgeProps): ReactElement {
  return (
    <View
      className={`flex-row items-center gap-1 rounded-full px-3 py-1 ${TONES[tone].frame}`}
    >
      <Icon size={iconPx.small} color={TONE_COLORS[tone]} />
      <Text size="label" tone={TONES[tone].text} bold>
        {label}
      </Text>
    </View>
  );
}
