import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button whose accessible name matches `name`, and presses it. */
export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  // The handler's promise is not awaited: it may stay pending until a dialog is answered.
  await act(async () => void fireEvent.press(button));
}

/** Waits for the field labelled `label`, and replaces its text. */
export async function enterText(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
