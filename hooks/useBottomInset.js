import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '../constants/theme.js';

/** Returns the distance from the bottom of the screen to the bottom of the floating tab bar. */
export function useTabBarOffset() {
  return Math.max(useSafeAreaInsets().bottom, SPACING.md);
}

/** Returns the height that the tab bar, or else the system bar, covers at the screen's bottom. */
export function useBottomInset() {
  const isInTabs = use(BottomTabBarHeightContext) !== undefined;
  const tabBarOffset = useTabBarOffset();
  const { bottom } = useSafeAreaInsets();
  return isInTabs ? tabBarOffset + SIZES.tabBar + SPACING.md : bottom;
}
