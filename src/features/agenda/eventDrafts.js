// A draft is an event whose instants are replaced by `startDate`, `startTime`, `endDayOffset` and
// `endTime` in its `timeZone`. Forms and series edits work on drafts.
import { addDays } from '../../lib/dates';
import { toLocalTime, toTimestamp } from '../../lib/timeZones';
import { isJsonEqual } from '../../sync/isJsonEqual';
import { formatInstant, getLocalTimes, isWeekly } from './occurrences';
import { sortWeekdays } from './schedules';

export const DETAIL_FIELDS = ['title', 'clientId', 'reminderMin', 'attendeeUids', 'notes'];
export const DEFAULT_TIMES = { startTime: '09:00', endTime: '10:00' };

const INSTANT_FIELDS = ['start', 'end', 'allDay', 'timeZone'];
const REPEAT_FIELDS = ['repeatWeekdays', 'repeatUntil', 'excludedDates'];

export function pickFields(source, names) {
  return Object.fromEntries(names.map((name) => [name, source[name]]));
}

export function pickChangedFields(before, after, names) {
  return pickFields(
    after,
    names.filter((name) => !isJsonEqual(before[name], after[name])),
  );
}

export function toDraft(event, timeZone = event.timeZone) {
  return {
    ...pickFields(event, ['id', 'allDay', ...DETAIL_FIELDS, ...REPEAT_FIELDS]),
    ...getLocalTimes(timeZone === event.timeZone ? event : { ...event, timeZone }),
    ...(event.allDay && DEFAULT_TIMES),
    repeatWeekdays: sortWeekdays(event.repeatWeekdays),
  };
}

function getInstants({ allDay, timeZone, startDate, startTime, endDayOffset, endTime }) {
  const toBound = (date, time) =>
    allDay ? toTimestamp(date, '00:00', 'UTC') : toTimestamp(date, time, timeZone);
  const start = toBound(startDate, startTime);
  const end = Math.max(start, toBound(addDays(startDate, endDayOffset), endTime));
  return { start: formatInstant(start), end: formatInstant(end) };
}

export function toEventFields(draft) {
  const { start, end } = getInstants(draft);
  const keepsTimes =
    toLocalTime(start, draft.timeZone) === draft.startTime &&
    toLocalTime(end, draft.timeZone) === draft.endTime;

  // Every repeat copies the stored times, so a series cannot be stored on a date whose clock change
  // skips them. It is stored a day earlier, with that day excluded.
  if (isWeekly(draft) && !draft.allDay && !keepsTimes) {
    const startDate = addDays(draft.startDate, -1);
    return {
      ...toEventFields({ ...draft, repeatWeekdays: [], startDate }),
      repeatWeekdays: draft.repeatWeekdays,
      excludedDates: [...new Set([startDate, ...draft.excludedDates])],
    };
  }
  return {
    ...pickFields(draft, ['allDay', 'timeZone', ...DETAIL_FIELDS, ...REPEAT_FIELDS]),
    start,
    end,
  };
}

/** Returns only the fields that an edit changed, so that a teammate's other edits survive. */
export function getChangedEventFields(before, after) {
  const [oldFields, newFields] = [before, after].map(toEventFields);
  const hasNewInstants =
    Object.keys(pickChangedFields(oldFields, newFields, INSTANT_FIELDS)).length > 0;
  // Weekdays are read in the stored zone, which must become the one in which they were chosen.
  const becomesWeekly = isWeekly(after) && !isWeekly(before);

  return {
    ...pickChangedFields(oldFields, newFields, [...DETAIL_FIELDS, ...REPEAT_FIELDS]),
    ...((hasNewInstants || becomesWeekly) && pickFields(newFields, INSTANT_FIELDS)),
  };
}
