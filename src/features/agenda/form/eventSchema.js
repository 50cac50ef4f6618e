import { z } from 'zod';

import { optionalNotes, requiredName } from '../../../components/form/schemas';
import { addDays } from '../../../lib/dates';
import { hasOccurrence, isValidDate } from '../schedules';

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
