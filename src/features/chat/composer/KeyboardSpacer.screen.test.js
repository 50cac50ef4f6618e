import { act, render, screen, waitFor } from '@testing-library/react-native';
import { useKeyboardHandler } from 'react-native-keyboard-controller';
import { getAnimatedStyle } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { KeyboardSpacer } from './KeyboardSpacer';

const KEYBOARD_HEIGHT = 336;
const METRICS = {
  frame: { x: 0, y: 0, width: 412, height: 915 },
  insets: { top: 48, right: 0, bottom: 24, left: 0 },
};

function reportKeyboard(handlerName, height) {
  const [handlers] = useKeyboardHandler.mock.lastCall;
  return act(async () => handlers[handlerName]({ height }));
}

const expectHeight = (height) =>
  waitFor(() =>
    expect(getAnimatedStyle(screen.getByTestId('keyboard-spacer'))).toEqual({ height }),
  );

beforeEach(() => {
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <KeyboardSpacer />
    </SafeAreaProvider>,
  );
});

test("puts the composer's bottom edge on the keyboard, with no inset between them", async () => {
  await reportKeyboard('onEnd', KEYBOARD_HEIGHT);

  await expectHeight(KEYBOARD_HEIGHT);
});

test('follows the keyboard while it moves', async () => {
  await reportKeyboard('onMove', 150);

  await expectHeight(150);
});

test('returns to the safe-area inset after the keyboard opens and closes three times', async () => {
  for (let cycleIndex = 0; cycleIndex < 3; cycleIndex += 1) {
    await reportKeyboard('onEnd', KEYBOARD_HEIGHT);
    await expectHeight(KEYBOARD_HEIGHT);
    await reportKeyboard('onEnd', 0);
    await expectHeight(METRICS.insets.bottom);
  }
});
