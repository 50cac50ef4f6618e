import { fireEvent, screen } from '@testing-library/react-native';

import { FAKE_PICKER_TEST_ID } from '../fakes/FakeDateTimePicker';

const VALUE_PATTERNS = { date: /^\d{4}-\d{2}-\d{2}$/, time: /^\d{2}:\d{2}$/ };

/** Confirms 'YYYY-MM-DD' or 'HH:mm' in the open date or time picker. */
export async function pickDate(value) {
  const picker = await screen.findByTestId(FAKE_PICKER_TEST_ID, { includeHiddenElements: true });
  const { mode } = picker.props;
  if (!VALUE_PATTERNS[mode].test(value)) {
    throw new Error(`value "${value}" does not match the open picker's mode "${mode}".`);
  }
  fireEvent(picker, 'confirm', value);
}
