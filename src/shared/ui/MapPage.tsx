import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { EdgesPx } from '@/shared/map/mapTypes';

import { floatingShadow, radiiPx, spacingPx } from './tokens';
import { useBottomClearancePx } from './useBottomClearancePx';

interface Props {
  renderMap(coveredPx: Partial<EdgesPx>): ReactNode;
  /** At the top left: Back, or a chip. */
  lead?: ReactNode;
  /** Round buttons at the top right. */
  actions?: ReactNode;
  /** A short notice about the map itself: beside the lead, or under the actions. */
  mapNotice?: ReactNode;
  notices?: ReactNode;
  /** Round buttons at the map's bottom right. */
  controls?: ReactNode;
  /** The map's share of the height, under a sheet that scrolls. Without it the sheet fits its content. */
  mapShare?: number;
  /** For a map under thin fog or none. */
  isLight?: boolean;
  children: ReactNode;
}

/** A full-bleed map with floating controls and a white sheet below. */
export function MapPage({
  renderMap,
  lead,
  actions,
  mapNotice,
  notices,
  controls,
  mapShare,
  isLight,
  children,
}: Props): ReactElement {
  const statusBarPx = useSafeAreaInsets().top;
  const topPx = statusBarPx + spacingPx[3];
  const bottomPx = useBottomClearancePx();
  const focused = useIsFocused();
  const [overlayPx, setOverlayPx] = useState<number>(spacingPx.touch);
  const coveredPx = useMemo(
    () => ({ top: topPx + overlayPx, bottom: radiiPx.sheet }),
    [topPx, overlayPx]
  );

  return (
    <View className="flex-1 bg-page">
      {focused && <StatusBar style={isLight ? 'dark' : 'light'} />}
      <View
        className="bg-ground"
        style={{ flex: mapShare ?? 1, marginBottom: -radiiPx.sheet }}
      >
        {renderMap(coveredPx)}
        {/* Keeps the status bar readable over cleared ground. */}
        <View
          pointerEvents="none"
          className={`absolute inset-x-0 top-0 ${isLight ? 'bg-page/60' : 'bg-fog/60'}`}
          style={{ height: statusBarPx }}
        />
        <View
          pointerEvents="box-none"
          className="absolute inset-x-4 gap-2"
          style={{ top: topPx }}
          onLayout={({ nativeEvent }) =>
            setOverlayPx(nativeEvent.layout.height)
          }
        >
          <View
            pointerEvents="box-none"
            className="flex-row flex-wrap items-center justify-between gap-2"
          >
            {lead}
            {actions ? (
              <View className="flex-row gap-2">{actions}</View>
            ) : (
              <View className="shrink">{mapNotice}</View>
            )}
          </View>
          {actions && mapNotice}
          {notices}
        </View>
        <View
          pointerEvents="box-none"
          className="absolute right-4 gap-2"
          style={{ bottom: radiiPx.sheet + spacingPx[8] }}
        >
          {controls}
        </View>
      </View>
      <View
        className="overflow-hidden rounded-t-sheet bg-page"
        style={[
          floatingShadow,
          mapShare ? { flex: 1 - mapShare } : { maxHeight: '60%' },
        ]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: bottomPx }}
        >
          <View className="gap-4 px-4 pt-4">{children}</View>
        </ScrollView>
      </View>
    </View>
  );
}
