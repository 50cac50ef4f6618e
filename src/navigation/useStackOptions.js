import { useReducedMotion } from 'react-native-reanimated';

import { useColors } from '../theme/useTheme';

/** Screens draw their own header. Forms are pushed too, so dialogs and toasts can cover them. */
export function useStackOptions() {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();

  return {
    headerShown: false,
    contentStyle: { backgroundColor: colors.background },
    // On iOS 26 a swipe anywhere goes back by default, which would take the rows' swipes.
    fullScreenGestureEnabled: false,
    animation: isMotionReduced ? 'fade' : 'default',
  };
}
