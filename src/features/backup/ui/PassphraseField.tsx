import type { ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Text } from '@/shared/ui/Text';

interface Props extends TextInputProps {
  label: string;
  error?: string;
}

export function PassphraseField({
  label,
  error,
  ...input
}: Props): ReactElement {
  return (
    <View className="gap-1">
      <Text size="label" tone="soft" bold>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        secureTextEntry
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={2}
        className={`min-h-button rounded-card border px-3 font-regular text-lead text-text-main ${error ? 'border-accent-deep' : 'border-line-firm'}`}
        {...input}
      />
      {error && (
        <Text role="alert" size="label" tone="accent">
          {error}
        </Text>
      )}
    </View>
  );
}
