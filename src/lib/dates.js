// Calendar arithmetic on `YYYY-MM-DD` dates and `YYYY-MM` months, which have no time zone.
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { memoize } from './memoize';

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

const EPOCH_WEEKDAY = 4;

/** Returns the number of days from 1970-01-01 to `date`. */
export const toDayNumber = memoize((date) => Date.parse(date) / DAY_MS);

export const fromDayNumber = memoize((dayNumber) =>
  new Date(dayNumber * DAY_MS).toISOString().slice(0, 10),
);

export function addDays(date, dayCount) {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Returns 0 for the same date, and a negative count if `lastDate` is earlier. */
export function countDaysBetween(firstDate, lastDate) {
  return toDayNumber(lastDate) - toDayNumber(firstDate);
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date) {
  return (((toDayNumber(date) + EPOCH_WEEKDAY) % 7) + 7) % 7;
}

export function getMonth(date) {
  return date.slice(0, 7);
}

// date-fns works in the process's time zone; no clock change moves mid-month to another month.
function parseMonth(month) {
  return parseISO(`${month}-15`);
}

export function addMonths(month, monthCount) {
  return lightFormat(addMonthsToDate(parseMonth(month), monthCount), 'yyyy-MM');
}

export function getMonthRange(month) {
  return { firstDate: `${month}-01`, lastDate: `${month}-${getDaysInMonth(parseMonth(month))}` };
}

/** Returns the instant that stands for `date` in an all-day event or due date. */
export function toAllDayInstant(date) {
  return `${date}T00:00:00.000Z`;
}
