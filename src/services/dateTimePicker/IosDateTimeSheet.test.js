import { fireEvent, render, screen } from '@testing-library/react-native';

import { IosDateTimeSheet } from './IosDateTimeSheet';

jest.mock('@react-native-community/datetimepicker', () => 'NativeDateTimePicker');

function renderSheet(props) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  const labels = { title: 'Due date', confirmLabel: 'Done', cancelLabel: 'Cancel' };
  render(
    <IosDateTimeSheet
      mode="date"
      value="2027-03-10"
      locale="en-US"
      {...labels}
      {...callbacks}
      {...props}
    />,
  );
  return { ...callbacks, nativePicker: screen.getByTestId('native-date-time-picker') };
}

test('shows a date in the inline calendar', () => {
  const { nativePicker } = renderSheet();

  expect(nativePicker.props).toMatchObject({ display: 'inline', value: new Date(2027, 2, 10) });
});

test('shows a time in a spinner that follows the 24-hour setting', () => {
  const { nativePicker } = renderSheet({ mode: 'time', value: '09:00', uses24HourClock: true });

  expect(nativePicker.props).toMatchObject({ display: 'spinner', locale: 'en-US-u-hc-h23' });
});

test('confirms the last selection', () => {
  const { nativePicker, onConfirm } = renderSheet();

  fireEvent(nativePicker, 'valueChange', {}, new Date(2027, 3, 1));
  fireEvent(nativePicker, 'valueChange', {}, new Date(2027, 3, 2));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([['2027-04-02']]);
});

test('confirms the initial value when nothing was selected', () => {
  const { onConfirm } = renderSheet({ mode: 'time', value: '02:30' });

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith('02:30');
});

test('discards the selection on cancel', () => {
  const { nativePicker, onConfirm, onCancel } = renderSheet();

  fireEvent(nativePicker, 'valueChange', {}, new Date(2027, 3, 2));
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(onCancel).toHaveBeenCalled();
  expect(onConfirm).not.toHaveBeenCalled();
});
