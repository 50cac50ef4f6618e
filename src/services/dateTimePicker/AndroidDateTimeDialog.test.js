import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { AndroidDateTimeDialog } from './AndroidDateTimeDialog';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function buildDialog(props) {
  return <AndroidDateTimeDialog mode="date" value="2027-03-10" {...props} />;
}

function getDialogOptions() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test('opens on the value, with the settings of the phone', () => {
  render(buildDialog({ firstWeekday: 1, uses24HourClock: true, confirmLabel: 'Listo' }));

  expect(getDialogOptions()).toMatchObject({
    mode: 'date',
    value: new Date(2027, 2, 10),
    firstDayOfWeek: 1,
    is24Hour: true,
    positiveButton: { label: 'Listo' },
  });
});

test.each([
  ['date', '2027-03-10', '2027-04-02'],
  ['time', '09:00', '18:05'],
])('confirms a %s', (mode, value, expectedValue) => {
  const onConfirm = jest.fn();
  render(buildDialog({ mode, value, onConfirm }));

  getDialogOptions().onValueChange({}, new Date(2027, 3, 2, 18, 5));

  expect(onConfirm).toHaveBeenCalledWith(expectedValue);
});

test('stays open across renders and calls the latest callback', () => {
  const onCancel = jest.fn();
  render(buildDialog({ onCancel: jest.fn() }));
  screen.rerender(buildDialog({ onCancel }));

  getDialogOptions().onDismiss();

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  expect(onCancel).toHaveBeenCalled();
});

test('closes on unmount without reporting a cancellation', () => {
  const onCancel = jest.fn();
  render(buildDialog({ onCancel }));

  screen.unmount();
  getDialogOptions().onDismiss();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  expect(onCancel).not.toHaveBeenCalled();
});
