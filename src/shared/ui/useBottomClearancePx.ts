import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacingPx } from './tokens';

/** How far above the screen's edge a bottom control sits, clear of the home bar. */
export function useBottomEdgePx(): number {
  return Math.max(useSafeAreaInsets().bottom, spacingPx[4]);
}

/** The same, and clear of the floating tabs on the screens that have them. */
export function useBottomClearancePx(): number {
  const underTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    useBottomEdgePx() + (underTabs ? spacingPx['tab-bar'] + spacingPx[3] : 0)
  );
}
