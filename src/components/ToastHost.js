import { useSegments } from 'expo-router';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Toast from 'react-native-toast-message';

import { shadows, sizes } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useBottomSpace } from './useBottomSpace';

/** Shows a short message at the bottom of the screen. `action` is `{ label, onPress }`. */
export function showToast(message, action) {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({ type: 'info', text1: message, props: { action }, visibilityTime: 5000 });
}

export function hideToast() {
  Toast.hide();
}

function ToastBody({ text1: message, props: { action }, isVisible, hide }) {
  if (!isVisible) return null;

  function handleActionPress() {
    hide();
    action.onPress();
  }

  return (
    <View
      className="mx-4 min-h-[52px] flex-row items-center self-stretch rounded-[18px] bg-surface-inverse"
      style={{ boxShadow: shadows.floating }}
    >
      <Text color="onSurfaceInverse" className="flex-1 px-4 py-3">
        {message}
      </Text>
      {action && (
        <Touchable onPress={handleActionPress} className="min-h-[52px] justify-center px-4">
          <Text weight="bold" color="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG = { info: (props) => <ToastBody {...props} /> };

const GAP = 12;

/** The distance from the bottom that keeps a toast off the keyboard and the screen's controls. */
function useToastOffset() {
  const { edge, aboveAddButton } = useBottomSpace();
  const segments = useSegments();
  // The library's own keyboard avoidance covers iOS only.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  if (segments.includes('(tabs)')) return Math.max(aboveAddButton, keyboardHeight + GAP);
  // A conversation's reply field and a form's submit button are about as high as the tab bar.
  const hasBottomBar = segments.includes('chats') || ['new', 'edit'].includes(segments.at(-1));
  return Math.max(edge, keyboardHeight + GAP) + (hasBottomBar ? sizes.tabBar + GAP : 0);
}

export function ToastHost() {
  const bottom = useToastOffset();

  // The library reads `bottomOffset` once for each toast, and a toast can outlive its screen.
  return (
    <View
      testID="toast-area"
      pointerEvents="box-none"
      className="absolute inset-x-0 top-0"
      style={{ bottom }}
    >
      <Toast
        config={TOAST_CONFIG}
        type="info"
        position="bottom"
        bottomOffset={0}
        avoidKeyboard={false}
      />
    </View>
  );
}
