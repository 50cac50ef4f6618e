import { format, parse } from 'date-fns';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Converts 'YYYY-MM-DD' or 'HH:mm' to the local Date that the native pickers take. */
export function parsePickerValue(value, mode) {
  if (!value) return new Date();
  // A time is placed on a day with no daylight saving transition, where every time exists.
  return parse(value, PATTERNS[mode], new Date(2026, 0, 15));
}

export function formatPickerValue(date, mode) {
  return format(date, PATTERNS[mode]);
}
