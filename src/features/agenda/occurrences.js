import {
  DAY_MS,
  MINUTE_MS,
  addDays,
  countDaysBetween,
  fromDayNumber,
  getWeekday,
  toDayNumber,
} from '../../lib/dates';
import { toLocalDate, toLocalTime, toTimestamp } from '../../lib/timeZones';

// The dates of one instant in two time zones differ by at most this count.
export const MAX_ZONE_DAY_DIFFERENCE = 2;

const localTimesByEvent = new WeakMap();

export const isWeekly = (event) => event.repeatWeekdays?.length > 0;

export const formatInstant = (timestamp) => new Date(timestamp).toISOString().replace('.000Z', 'Z');

const toUtcDate = (instant) => fromDayNumber(Math.floor(Date.parse(instant) / DAY_MS));

function readLocalTimes({ start, end, allDay, timeZone = 'UTC' }) {
  const startDate = allDay ? toUtcDate(start) : toLocalDate(start, timeZone);
  const endDate = allDay ? toUtcDate(end) : toLocalDate(end, timeZone);
  return {
    timeZone,
    startDate,
    startTime: allDay ? null : toLocalTime(start, timeZone),
    endTime: allDay ? null : toLocalTime(end, timeZone),
    endDayOffset: countDaysBetween(startDate, endDate),
  };
}

/** Returns `{ timeZone, startDate, startTime, endTime, endDayOffset }` in the event's own zone. */
export function getLocalTimes(event) {
  let localTimes = localTimesByEvent.get(event);
  if (!localTimes) {
    localTimes = readLocalTimes(event);
    localTimesByEvent.set(event, localTimes);
  }
  return localTimes;
}

function buildAllDayOccurrence(date, lastDate, timeZone) {
  return {
    date,
    start: `${date}T00:00:00Z`,
    end: `${lastDate}T00:00:00Z`,
    firstDate: date,
    lastDate,
    startTimestamp: toTimestamp(date, '00:00', timeZone),
    endTimestamp: toTimestamp(addDays(lastDate, 1), '00:00', timeZone),
  };
}

function buildTimedOccurrence(date, startTimestamp, endTimestamp, timeZone) {
  return {
    date,
    start: formatInstant(startTimestamp),
    end: formatInstant(endTimestamp),
    firstDate: toLocalDate(startTimestamp, timeZone),
    // The end is exclusive, so an event that ends at midnight does not touch the next date.
    lastDate: toLocalDate(Math.max(startTimestamp, endTimestamp - 1), timeZone),
    startTimestamp,
    endTimestamp,
  };
}

/** Builds the occurrence that starts on `date` in the event's zone, as seen from `timeZone`. */
export function buildOccurrence(event, date, timeZone) {
  const times = getLocalTimes(event);
  const endDate = times.endDayOffset === 0 ? date : addDays(date, times.endDayOffset);
  if (event.allDay) return buildAllDayOccurrence(date, endDate, timeZone);
  if (!isWeekly(event)) {
    return buildTimedOccurrence(date, Date.parse(event.start), Date.parse(event.end), timeZone);
  }
  const start = toTimestamp(date, times.startTime, times.timeZone);
  // A start that a clock change moves forward can pass the end.
  const end = Math.max(start, toTimestamp(endDate, times.endTime, times.timeZone));
  return buildTimedOccurrence(date, start, end, timeZone);
}

/** Lists the start dates of a weekly event between two day numbers, in the event's zone. */
function listWeeklyDates(event, firstDay, lastDay) {
  const { repeatWeekdays, repeatUntil, excludedDates } = event;
  const fromDay = Math.max(firstDay, toDayNumber(getLocalTimes(event).startDate));
  const toDay = repeatUntil ? Math.min(lastDay, toDayNumber(repeatUntil)) : lastDay;
  if (fromDay > toDay) return [];

  const fromWeekday = getWeekday(fromDayNumber(fromDay));
  const dates = [];
  for (const weekday of repeatWeekdays) {
    for (let day = fromDay + ((weekday - fromWeekday + 7) % 7); day <= toDay; day += 7) {
      const date = fromDayNumber(day);
      if (!excludedDates?.includes(date)) dates.push(date);
    }
  }
  return repeatWeekdays.length > 1 ? dates.sort() : dates;
}

function listCandidateDates(event, { firstDate, lastDate, timeZone }) {
  const times = getLocalTimes(event);
  if (!isWeekly(event)) return [times.startDate];

  const margin = event.allDay || times.timeZone === timeZone ? 0 : MAX_ZONE_DAY_DIFFERENCE;
  const firstDay = toDayNumber(firstDate) - times.endDayOffset - margin;
  return listWeeklyDates(event, firstDay, toDayNumber(lastDate) + margin);
}

/**
 * Lists the occurrences that touch `range` (`{ firstDate, lastDate, timeZone }`), in order:
 * - `date` is the start date in the event's own zone, and identifies the occurrence.
 * - `start` and `end` are instants in the form of the event's own fields.
 * - `firstDate` and `lastDate` are the dates that it touches in `range.timeZone`.
 * - `startTimestamp` and `endTimestamp` are epoch milliseconds. An all-day occurrence runs from
 *   midnight to midnight in `range.timeZone`.
 */
export function listOccurrences(event, range) {
  const occurrences = [];
  for (const date of listCandidateDates(event, range)) {
    const occurrence = buildOccurrence(event, date, range.timeZone);
    if (occurrence.lastDate >= range.firstDate && occurrence.firstDate <= range.lastDate) {
      occurrences.push(occurrence);
    }
  }
  return occurrences;
}

/** Returns the epoch milliseconds of the occurrence's reminder, or null if the event has none. */
export function getReminderTime(event, occurrence, timeZone) {
  const reminderMin = event.reminderMin ?? null;
  if (reminderMin === null) return null;
  if (!event.allDay) return Date.parse(occurrence.start) - reminderMin * MINUTE_MS;

  // Counted on the wall clock, so "day before, 09:00" holds across a clock change.
  const wallClock = new Date(Date.parse(occurrence.start) - reminderMin * MINUTE_MS).toISOString();
  return toTimestamp(wallClock.slice(0, 10), wallClock.slice(11, 16), timeZone);
}
