import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { addDays, countDaysBetween } from '../../lib/dates';

// date-fns works in the process's time zone, and no clock change moves noon to another date.
const parseDate = (date) => parseISO(`${date}T12:00`);

/** Returns the last day of a period of `monthCount` months that begins on `start`. */
export function getPeriodEnd(start, monthCount) {
  const sameDayLater = lightFormat(addMonths(parseDate(start), monthCount), 'yyyy-MM-dd');
  // A shorter month lacks the start's day, so the period runs to that month's end.
  return sameDayLater.slice(8) === start.slice(8) ? addDays(sameDayLater, -1) : sameDayLater;
}

/** Returns the period's length in months, or null unless it is a whole number of them. */
export function countWholeMonths({ start, end }) {
  const difference = differenceInCalendarMonths(parseDate(end), parseDate(start));
  const isLength = (monthCount) => monthCount > 0 && getPeriodEnd(start, monthCount) === end;
  return [difference, difference + 1].find(isLength) ?? null;
}

/** Returns the period that follows: as many months if the length is whole months, or else days. */
export function getNextPeriod(period) {
  const start = addDays(period.end, 1);
  // People also write a year as 1 March to 1 March, and expect the same end date next year.
  const monthCount =
    countWholeMonths(period) ?? countWholeMonths({ ...period, start: addDays(period.start, 1) });
  const dayCount = countDaysBetween(period.start, period.end);
  return { start, end: monthCount ? getPeriodEnd(start, monthCount) : addDays(start, dayCount) };
}
