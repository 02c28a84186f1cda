import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from './BackButton';
import { Text } from './Text';
import { useBottomClearancePx, useBottomEdgePx } from './useBottomClearancePx';

interface PageProps {
  title: string;
  /** For a screen opened from another, as opposed to a tab. */
  back?: boolean;
  /** Beside the title. */
  action?: ReactNode;
  /** The main action, kept at the bottom. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Page({
  title,
  back,
  action,
  footer,
  children,
}: PageProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const bottomPx = useBottomEdgePx();
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: top }}>
      <View
        className={`flex-row items-center gap-1 pb-2 pr-4 ${back ? 'pl-1 pt-2' : 'pl-4 pt-4'}`}
      >
        {back && <BackButton kind="plain" />}
        <Text
          role="heading"
          size={back ? 'heading' : 'display'}
          bold
          className="flex-1"
        >
          {title}
        </Text>
        {action}
      </View>
      {children}
      {footer && (
        <View
          className="gap-2 border-t border-line px-4 pt-3"
          style={{ paddingBottom: bottomPx }}
        >
          {footer}
        </View>
      )}
    </View>
  );
}

/** A page's scrolling content, clear of the keyboard and the tabs. */
export function PageBody({ children }: { children: ReactNode }): ReactElement {
  const bottomPx = useBottomClearancePx();
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomPx }}
    >
      <View className="grow gap-5 px-4 pt-2">{children}</View>
    </ScrollView>
  );
}

/** A form's main action: at the bottom, but in the body, so that it scrolls clear of the keyboard. */
export function FormEnd({ children }: { children: ReactNode }): ReactElement {
  return <View className="grow justify-end">{children}</View>;
}
