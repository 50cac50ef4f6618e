import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '../theme/tokens';

const GAP = 12;

/** Distances from the bottom of the screen, shared by the floating controls and the lists. */
export function useBottomSpace() {
  const insets = useSafeAreaInsets();
  const edge = Math.max(insets.bottom, GAP);
  const aboveTabBar = edge + sizes.tabBar + GAP;

  return { edge, aboveTabBar, aboveAddButton: aboveTabBar + sizes.addButton + GAP };
}

/** The padding that lets the last row of a list scroll clear of what floats over it. */
export function useListPadding(hasTabBar) {
  const { edge, aboveAddButton } = useBottomSpace();

  return {
    paddingHorizontal: sizes.pageMargin,
    paddingBottom: hasTabBar ? aboveAddButton : edge + sizes.pageMargin,
  };
}
