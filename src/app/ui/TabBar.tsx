import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import {
  Footprints,
  Map,
  Route,
  Settings,
  type LucideIcon,
} from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { TabRoutes } from '@/shared/navigation/routes';
import { Text } from '@/shared/ui/Text';
import { colors, floatingShadow, iconPx } from '@/shared/ui/tokens';
import { useBottomEdgePx } from '@/shared/ui/useBottomClearancePx';

const ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Map,
  Trips: Route,
  Footprints,
  Settings,
};

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const bottomPx = useBottomEdgePx();
  return (
    <View
      className="absolute inset-x-4 rounded-full"
      style={[floatingShadow, { bottom: bottomPx }]}
    >
      <View className="absolute inset-0 overflow-hidden rounded-full border border-line">
        <BlurView tint="light" intensity={40} style={StyleSheet.absoluteFill} />
        {/* Keeps the labels readable over a dark cover, and on Android, which does not blur. */}
        <View className="absolute inset-0 bg-page/90" />
      </View>
      <View role="tablist" className="h-tab-bar flex-row px-2">
        {state.routes.map(({ key, name }, index) => {
          const selected = index === state.index;
          const Icon = ICONS[name as keyof TabRoutes];
          return (
            <Pressable
              key={key}
              role="tab"
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              className="flex-1 items-center justify-center gap-1 active:opacity-60"
            >
              <Icon
                size={iconPx.tab}
                color={selected ? colors.accent : colors['text-faint']}
              />
              <Text
                size="micro"
                tone={selected ? 'main' : 'soft'}
                bold={selected}
                maxFontSizeMultiplier={1.2}
              >
                {name}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
