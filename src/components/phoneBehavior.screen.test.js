import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { renderApp } from '../../dev/testing/renderApp';
import { pressButton } from '../../dev/testing/userActions';
import { palettes } from '../theme/tokens';

const KEYBOARD_HEIGHT = 300;

test('a toast stays above the keyboard', async () => {
  const getHiddenState = useKeyboardState.getMockImplementation();
  useKeyboardState.mockImplementation((select) =>
    select({ isVisible: true, height: KEYBOARD_HEIGHT }),
  );

  await renderApp({ path: '/search' });
  const { bottom } = screen.getByTestId('toast-area').props.style;
  useKeyboardState.mockImplementation(getHiddenState);

  expect(bottom).toBeGreaterThan(KEYBOARD_HEIGHT);
});

test('a switch has the label prop that the native view reads', async () => {
  await renderApp({ path: '/events/new' });

  expect(await screen.findByLabelText('All day')).toHaveProp('accessibilityLabel', 'All day');
});

test('a screen reader speaks the error of a field', async () => {
  await renderApp({ path: '/clients/new' });

  await pressButton('Save client');

  const error = await screen.findByRole('alert');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(error.props.children);
});

test('every stack has the dark background behind its screens in the dark theme', async () => {
  const app = await renderApp();

  await act(async () => app.runtime.preferences.setState({ theme: 'dark' }));

  const stacks = screen.UNSAFE_root.findAll((node) => node.props.nativeContainerStyle);
  const colors = stacks.map((stack) => stack.props.nativeContainerStyle.backgroundColor);
  expect(new Set(colors)).toEqual(new Set([palettes.dark.background]));
});
