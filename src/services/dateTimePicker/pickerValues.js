import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// Has no daylight saving transition, so that every time of day exists on it.
const REFERENCE_DATE = '2026-01-15';

/** Converts 'YYYY-MM-DD' or 'HH:mm' to the local Date that the native pickers take. */
export function parsePickerValue(value, mode) {
  if (!value) return new Date();
  return parseISO(mode === 'date' ? value : `${REFERENCE_DATE}T${value}`);
}

export function formatPickerValue(date, mode) {
  return lightFormat(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}
