import type { ReactNode } from 'react';
import { Modal, Platform, Pressable, ScrollView, View } from 'react-native';

import { Button } from './Button';
import { useOpenQuestion } from './dialog';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Text } from './Text';
import { useBottomEdgePx } from './useBottomClearancePx';

/** Mounted once, to show whatever `ask` was called with. */
export function DialogHost(): ReactNode {
  const question = useOpenQuestion();
  const bottomPx = useBottomEdgePx();
  if (!question) return null;
  const { title, detail, choices, dismissLabel = 'Cancel', answer } = question;
  const isList = choices.some(({ icon }) => icon);
  const dismiss = () => answer(null);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS drops whatever is presented while a modal is still fading out.
      animationType={Platform.OS === 'ios' ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={dismiss}
    >
      <DoubleTapGuard
        step={question}
        className="flex-1 justify-end bg-scrim/40"
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          className="min-h-emblem flex-1"
          onPress={dismiss}
        />
        <View
          className="w-full max-w-column shrink self-center rounded-t-sheet bg-page"
          style={{ paddingBottom: bottomPx }}
        >
          <ScrollView alwaysBounceVertical={false}>
            <View className="gap-2 px-4 pt-6">
              <Text role="heading" size="title" bold>
                {title}
              </Text>
              {detail && <Text tone="soft">{detail}</Text>}
              <View className="gap-2 pt-3">
                {choices.map(({ label, value, kind, icon }) => (
                  <Button
                    key={label}
                    label={label}
                    kind={
                      isList ? (kind === 'danger' ? 'link' : 'quiet') : kind
                    }
                    listed={isList}
                    icon={icon}
                    onPress={() => answer(value)}
                  />
                ))}
                <Button
                  label={dismissLabel}
                  kind={choices.length > 0 && !isList ? 'quiet' : 'outline'}
                  onPress={dismiss}
                />
              </View>
            </View>
          </ScrollView>
        </View>
      </DoubleTapGuard>
    </Modal>
  );
}
