import { Platform } from 'react-native';

import { AndroidDateTimeDialog } from './AndroidDateTimeDialog';
import { IosDateTimeSheet } from './IosDateTimeSheet';

/**
 * The platform's date or time picker, which is open while it is mounted.
 *
 * Props: `mode` ('date' or 'time'), `value` ('YYYY-MM-DD' or 'HH:mm'; the current date or time
 * when empty), `title`, `locale`, `uses24HourClock`, `firstWeekday`, `confirmLabel`,
 * `cancelLabel`, `onConfirm(value)` and `onCancel()`.
 */
export const DateTimePicker = Platform.OS === 'ios' ? IosDateTimeSheet : AndroidDateTimeDialog;
