import { useKeyboardHandler } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Fills the bottom of the screen under the composer: the keyboard's height, frame by frame, or else
 * the safe-area inset. The keyboard covers that inset, so adding the two would leave a gap.
 */
export function KeyboardSpacer() {
  const { bottom: bottomInset } = useSafeAreaInsets();
  const keyboardHeight = useSharedValue(0);

  function trackKeyboard(event) {
    'worklet';
    keyboardHeight.set(event.height);
  }

  // A change of keyboard, such as to emoji, can end without any movement event.
  useKeyboardHandler({ onMove: trackKeyboard, onEnd: trackKeyboard }, []);
  const style = useAnimatedStyle(() => ({ height: Math.max(keyboardHeight.get(), bottomInset) }));

  return <Animated.View testID="keyboard-spacer" style={style} />;
}
