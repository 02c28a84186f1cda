import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform } from 'react-native';

/** Edge-to-edge Android does not resize for its keyboard. On iOS the scroll views make room themselves. */
export function KeyboardRoom({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={{ flex: 1 }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
