import { ChevronDown } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { ask } from '@/shared/ui/dialog';
import { Text } from '@/shared/ui/Text';
import { colors, floatingShadow, iconPx } from '@/shared/ui/tokens';

import { useIsLocationBlocked } from '../model/RecordingContext';
import { useEveryday } from '../model/useEveryday';

const TURN_ON = { label: 'Turn on', value: 'on' } as const;
const PAUSE = { label: 'Pause 1 h', value: 'paused', kind: 'outline' } as const;
const TURN_OFF = { label: 'Turn off', value: 'off', kind: 'outline' } as const;
const MODES = {
  on: { dot: 'bg-good', choices: [PAUSE, TURN_OFF] },
  paused: { dot: 'bg-accent', choices: [TURN_ON, PAUSE, TURN_OFF] },
  off: { dot: 'bg-line-firm', choices: [TURN_ON] },
};

export function EverydayChip(): ReactElement {
  const { mode, label: chosenLabel, setMode } = useEveryday();
  const isBlocked = useIsLocationBlocked() && mode === 'on';
  const label = isBlocked ? 'Needs location' : chosenLabel;
  const dot = isBlocked ? 'bg-accent' : MODES[mode].dot;

  async function openMenu(): Promise<void> {
    const chosen = await ask({
      title: 'Always-on recording',
      detail:
        'Clears fog as you go about your day, with no trip to start. It uses more battery.',
      choices: MODES[mode].choices,
    });
    if (chosen) setMode(chosen);
  }

  return (
    <Pressable
      role="button"
      aria-label={`Always-on ${label}`}
      onPress={openMenu}
      className="min-h-touch shrink flex-row items-center gap-2 rounded-full bg-page pl-4 pr-3 active:opacity-70"
      style={floatingShadow}
    >
      <View className={`h-2 w-2 rounded-full ${dot}`} />
      <View className="shrink">
        <Text size="micro" tone="faint">
          Always-on
        </Text>
        <Text size="label" bold>
          {label}
        </Text>
      </View>
      <ChevronDown size={iconPx.small} color={colors['text-faint']} />
    </Pressable>
  );
}
