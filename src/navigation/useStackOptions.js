import { useReducedMotion } from 'react-native-reanimated';

/** Screens draw their own header. Forms are pushed too, so dialogs and toasts can cover them. */
export function useStackOptions() {
  const isMotionReduced = useReducedMotion();

  return {
    headerShown: false,
    // On iOS 26 a swipe anywhere goes back by default, which would take the rows' swipes.
    fullScreenGestureEnabled: false,
    animation: isMotionReduced ? 'fade' : 'default',
  };
}
