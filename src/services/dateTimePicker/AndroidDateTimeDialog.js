import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { formatPickerValue, parsePickerValue } from './pickerValues';

// The library's component reopens the dialog, and so resets the selection, whenever a callback
// prop changes identity. Its imperative API opens the dialog once.
export function AndroidDateTimeDialog({
  mode,
  value,
  uses24HourClock,
  firstWeekday,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}) {
  const buildOptions = useEffectEvent(() => ({
    mode,
    value: parsePickerValue(value, mode),
    is24Hour: uses24HourClock,
    firstDayOfWeek: firstWeekday,
    positiveButton: { label: confirmLabel },
    negativeButton: { label: cancelLabel },
  }));
  const confirmDate = useEffectEvent((date) => onConfirm(formatPickerValue(date, mode)));
  const cancelSelection = useEffectEvent(() => onCancel());

  useEffect(() => {
    let isMounted = true;
    DateTimePickerAndroid.open({
      ...buildOptions(),
      onValueChange: (event, date) => confirmDate(date),
      // The dismissal in the cleanup also calls onDismiss.
      onDismiss: () => isMounted && cancelSelection(),
      onError: () => cancelSelection(),
    });
    return () => {
      isMounted = false;
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
