// The form's values are a draft (see eventDrafts.js) and a `rule`, which is
// `{ isWeekly, repeatWeekdays, repeatUntil }`. On an occurrence of a series, `rule` is null until
// the user touches it, and the repeat follows the start date.
import { addDays, countDaysBetween, getWeekday } from '../../../lib/dates';
import { toLocalDate, toLocalTime, toTimestamp } from '../../../lib/timeZones';
import { isWeekly } from '../occurrences';
import { getDefaultReminder } from '../reminderPresets';
import { moveWeekday } from '../series/moveWeekday';

export function toRule(draft) {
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
