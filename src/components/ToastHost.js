import { useSegments } from 'expo-router';
import { AccessibilityInfo, View } from 'react-native';
import Toast from 'react-native-toast-message';

import { shadows } from '../theme/tokens';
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

export function ToastHost() {
  const { edge, aboveAddButton } = useBottomSpace();
  const isOnTab = useSegments().includes('(tabs)');

  // The library reads `bottomOffset` once for each toast, and a toast can outlive its screen.
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 top-0"
      style={{ bottom: isOnTab ? aboveAddButton : edge }}
    >
      <Toast config={TOAST_CONFIG} type="info" position="bottom" bottomOffset={0} />
    </View>
  );
}
