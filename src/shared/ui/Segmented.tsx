import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './Text';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange(value: Value): void;
}

export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-card bg-panel"
    >
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            className={`min-h-touch min-w-touch grow items-center justify-center rounded-card border px-2 active:opacity-70 ${checked ? 'border-text-main bg-page' : 'border-transparent bg-transparent'}`}
          >
            <Text size="label" tone={checked ? 'main' : 'faint'} bold>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
