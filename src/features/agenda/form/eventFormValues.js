// The form's values are a draft (see eventDrafts.js) and a `rule`, which is
// `{ isWeekly, repeatWeekdays, repeatUntil }`. On an occurrence of a series, `rule` is null until
// the user touches it, and the repeat follows the start date.
import { z } from 'zod';

import { optionalNotes, requiredName } from '../../../components/form/schemas';
import { MINUTE_MS, addDays, countDaysBetween, getWeekday } from '../../../lib/dates';
import { toLocalDate, toLocalTime, toTimestamp } from '../../../lib/timeZones';
import { DEFAULT_TIMES, toDraft } from '../eventDrafts';
import { isWeekly } from '../occurrences';
import { hasOccurrence, isValidDate } from '../schedules';
import { moveWeekday } from '../series/moveWeekday';
import { findLastWeeklyMember, isInSeries } from '../series/seriesMembers';
import { getDefaultReminder } from '../reminderPresets';

const HOUR_MS = 60 * MINUTE_MS;

function toRule(draft) {
  const repeatWeekdays = isWeekly(draft) ? draft.repeatWeekdays : [getWeekday(draft.startDate)];
  return { isWeekly: isWeekly(draft), repeatWeekdays, repeatUntil: draft.repeatUntil };
}

/** Returns the values that move the start and keep the length on the wall clock. */
export function moveStart(values, { startDate = values.startDate, startTime = values.startTime }) {
  const oldEnd = toTimestamp(addDays(values.startDate, values.endDayOffset), values.endTime, 'UTC');
  const length = oldEnd - toTimestamp(values.startDate, values.startTime, 'UTC');
  const end = toTimestamp(startDate, startTime, 'UTC') + length;
  const { rule } = values;
  const followsStart = String(rule?.repeatWeekdays) === String(getWeekday(values.startDate));

  return {
    startDate,
    startTime,
    endDayOffset: countDaysBetween(startDate, toLocalDate(end, 'UTC')),
    endTime: toLocalTime(end, 'UTC'),
    rule: followsStart ? { ...rule, repeatWeekdays: [getWeekday(startDate)] } : rule,
  };
}

/** Returns the values that change with the all-day switch. */
export function switchAllDay(values, allDay) {
  const endsAtMidnight = allDay && values.endTime === '00:00' && values.endDayOffset > 0;
  return {
    allDay,
    reminderMin: values.reminderMin === null ? null : getDefaultReminder(allDay),
    ...(endsAtMidnight && { endDayOffset: values.endDayOffset - 1, endTime: '23:59' }),
  };
}

/** A new event lasts an hour, from the next full hour today or from 09:00 on another date. */
export function buildNewValues({ date, clientId = null, now, timeZone }) {
  const today = toLocalDate(now, timeZone);
  const draft = {
    title: '',
    notes: '',
    allDay: false,
    timeZone,
    startDate: isValidDate(date) ? date : today,
    endDayOffset: 0,
    ...DEFAULT_TIMES,
    repeatWeekdays: [],
    repeatUntil: null,
    excludedDates: [],
    clientId,
    attendeeUids: [],
    reminderMin: getDefaultReminder(false),
  };
  const values = { ...draft, rule: toRule(draft) };
  if (draft.startDate !== today) return values;

  const isLastHour = toLocalDate(now + HOUR_MS, timeZone) !== today;
  const hour = isLastHour ? '23' : toLocalTime(now + HOUR_MS, timeZone).slice(0, 2);
  return { ...values, ...moveStart(values, { startTime: `${hour}:00` }) };
}

/** A series is edited in its own zone, where its weekdays are read; other events in the phone's. */
export function buildEventValues(event, timeZone) {
  const draft = toDraft(event, isInSeries(event) ? event.timeZone : timeZone);
  return { ...draft, notes: draft.notes ?? '', rule: toRule(draft) };
}

/** `seriesEvents` supply the end of the whole series, which a split hides from its earlier part. */
export function buildOccurrenceValues({ event, date }, seriesEvents) {
  const lastMember = findLastWeeklyMember(seriesEvents.map((entry) => toDraft(entry)));
  return {
    ...buildEventValues(event),
    startDate: date,
    repeatUntil: isWeekly(event) ? (lastMember ?? event).repeatUntil : null,
    excludedDates: [],
    rule: null,
  };
}

export function getShownRule(values, initialValues) {
  const move = { fromDate: initialValues.startDate, toDate: values.startDate };
  return values.rule ?? toRule(moveWeekday(initialValues, move));
}

/** Converts the form's values to the draft that they stand for. */
export function toSavedDraft(values, initialValues) {
  const rule = getShownRule(values, initialValues);
  return {
    ...values,
    notes: values.notes || null,
    repeatWeekdays: rule.isWeekly ? rule.repeatWeekdays : [],
    repeatUntil: rule.isWeekly ? rule.repeatUntil : null,
  };
}

function findEndError({ allDay, startDate, startTime, endDayOffset, endTime }) {
  if (endDayOffset < 0 || (endDayOffset === 0 && !allDay && endTime < startTime)) {
    return 'agenda:errors.endBeforeStart';
  }
  const areDatesValid = isValidDate(startDate) && isValidDate(addDays(startDate, endDayOffset));
  return areDatesValid ? null : 'agenda:errors.yearOutOfRange';
}

function findRuleError({ rule, startDate, excludedDates }) {
  if (!rule?.isWeekly) return null;
  if (rule.repeatWeekdays.length === 0) return 'agenda:errors.weekdayRequired';
  if (rule.repeatUntil && !isValidDate(rule.repeatUntil)) return 'agenda:errors.yearOutOfRange';
  return hasOccurrence({ ...rule, startDate, excludedDates }) ? null : 'agenda:errors.noOccurrence';
}

export const eventSchema = z
  .looseObject({ title: requiredName, notes: optionalNotes })
  .superRefine((values, context) => {
    const errors = { endTime: findEndError(values), rule: findRuleError(values) };
    for (const [name, message] of Object.entries(errors)) {
      if (message) context.addIssue({ code: 'custom', path: [name], message });
    }
  });
