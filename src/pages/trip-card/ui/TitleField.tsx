import { Pencil } from 'lucide-react-native';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { AppState, TextInput, View } from 'react-native';

import { Text } from '@/shared/ui/Text';
import { colors, iconPx } from '@/shared/ui/tokens';

const SAVE_AFTER_MS = 400;
const MAX_LENGTH = 120;

interface Props {
  title: string | null;
  defaultTitle: string;
  onSave(title: string): void;
}

export function TitleField({
  title,
  defaultTitle,
  onSave,
}: Props): ReactElement {
  // Null shows the default, which gains its place a moment after Finish.
  const [ownText, setText] = useState(title);
  const text = ownText ?? defaultTitle;
  const pending = useRef<ReturnType<typeof setTimeout>>(undefined);
  const unsaved = useRef<string>(null);
  const input = useRef<TextInput>(null);

  const save = useCallback(() => {
    if (unsaved.current !== null) onSave(unsaved.current);
    unsaved.current = null;
  }, [onSave]);

  useEffect(() => {
    // Android stops timers in the background, where the app may be killed.
    const leaving = AppState.addEventListener('change', save);
    return () => {
      leaving.remove();
      save();
    };
  }, [save]);

  function change(typed: string): void {
    const oneLine = typed.replace(/[\r\n]+/g, ' ');
    setText(oneLine);
    clearTimeout(pending.current);
    unsaved.current = oneLine;
    pending.current = setTimeout(save, SAVE_AFTER_MS);
  }

  return (
    <View className="-mx-2 mb-1 justify-center">
      {/* Unseen, it makes the field as tall as its wrapped text on every platform. */}
      <Text aria-hidden size="title" bold className="py-2 pl-2 pr-8 opacity-0">
        {`${text || defaultTitle} `}
      </Text>
      <TextInput
        ref={input}
        aria-label="Trip title"
        multiline
        scrollEnabled={false}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        blurOnSubmit
        onSubmitEditing={() => input.current?.blur()}
        maxLength={MAX_LENGTH}
        maxFontSizeMultiplier={2}
        value={text}
        placeholder={defaultTitle}
        placeholderTextColor={colors['text-faint']}
        onChangeText={change}
        // The default is a suggestion, so it makes way, and stays as the placeholder.
        onFocus={() => text === defaultTitle && setText('')}
        onBlur={() => text.trim() === '' && setText(null)}
        className="absolute inset-0 overflow-hidden rounded-card py-2 pl-2 pr-8 outline-none focus:bg-panel font-strong text-title text-text-main"
      />
      <View pointerEvents="none" className="absolute right-3">
        <Pencil size={iconPx.small} color={colors['text-faint']} />
      </View>
    </View>
  );
}
