// A schedule is `{ startDate, repeatWeekdays, repeatUntil, excludedDates }`, in the event's zone.
import { z } from 'zod';

import limits from '../../api/limits.json';
import { addDays, countDaysBetween, getWeekday } from '../../lib/dates';
import { isWeekly } from './occurrences';

const ISO_DATE = z.iso.date();

/** Checks a date from a link or a picker against the years that the server accepts. */
export function isValidDate(date) {
  const year = ISO_DATE.safeParse(date).success ? Number(date.slice(0, 4)) : NaN;
  return year >= limits.yearMin && year <= limits.yearMax;
}

export const sortWeekdays = (weekdays) => [...new Set(weekdays)].sort();

export function occursOn(schedule, date) {
  if (!isWeekly(schedule)) return date === schedule.startDate;
  return (
    date >= schedule.startDate &&
    (!schedule.repeatUntil || date <= schedule.repeatUntil) &&
    schedule.repeatWeekdays.includes(getWeekday(date)) &&
    !schedule.excludedDates.includes(date)
  );
}

/** Returns the first start date on or after `fromDate`, or null. */
export function findFirstDate(schedule, fromDate = schedule.startDate) {
  const { startDate, repeatUntil } = schedule;
  if (!isWeekly(schedule)) return startDate >= fromDate ? startDate : null;

  let date = fromDate > startDate ? fromDate : startDate;
  for (; !repeatUntil || date <= repeatUntil; date = addDays(date, 1)) {
    if (occursOn(schedule, date)) return date;
  }
  return null;
}

/** Returns the last start date, or null if the schedule has none or never ends. */
export function findLastDate(schedule) {
  if (!isWeekly(schedule)) return schedule.startDate;

  for (
    let date = schedule.repeatUntil;
    date && date >= schedule.startDate;
    date = addDays(date, -1)
  ) {
    if (occursOn(schedule, date)) return date;
  }
  return null;
}

export const hasOccurrence = (schedule) => findFirstDate(schedule) !== null;

/** Counts the dates of a weekly schedule that ends, ignoring `excludedDates`. */
export function countRepeats({ startDate, repeatWeekdays, repeatUntil }) {
  const lastOffset = countDaysBetween(startDate, repeatUntil);
  return repeatWeekdays.reduce((count, weekday) => {
    const firstOffset = (weekday - getWeekday(startDate) + 7) % 7;
    return count + Math.max(0, Math.floor((lastOffset - firstOffset) / 7) + 1);
  }, 0);
}
