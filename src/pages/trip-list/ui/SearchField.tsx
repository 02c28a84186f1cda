import { Search, X } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { IconButton } from '@/shared/ui/IconButton';
import { colors, iconPx } from '@/shared/ui/tokens';

const MAX_LENGTH = 120;

export function SearchField({
  query,
  onChange,
}: {
  query: string;
  onChange(query: string): void;
}): ReactElement {
  return (
    <View className="mx-4 mb-2 flex-row items-center gap-2 rounded-card border border-line-firm pl-3">
      <Search size={iconPx.regular} color={colors['text-faint']} />
      <TextInput
        role="searchbox"
        aria-label="Search trips"
        placeholder="Title, place, month or year"
        placeholderTextColor={colors['text-faint']}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_LENGTH}
        maxFontSizeMultiplier={2}
        value={query}
        onChangeText={onChange}
        className="min-h-touch min-w-0 flex-1 py-2 font-regular text-lead text-text-main outline-none"
      />
      {query !== '' && (
        <IconButton
          kind="plain"
          icon={X}
          label="Clear the search"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
