import { z } from 'zod';

import { optionalChoice, optionalNotes, requiredName } from '../../components/form/schemas';
import { toAllDayInstant } from '../../lib/dates';
import { toInstant, toLocalTime } from '../../lib/timeZones';
import { getTaskDueDate, PRIORITIES, TASK_STATUSES } from './taskRules';

function buildDueFields(date, time, timeZone) {
  if (!date) return { dueDate: null, dueAllDay: false };
  if (!time) return { dueDate: toAllDayInstant(date), dueAllDay: true };
  return { dueDate: toInstant(date, time, timeZone), dueAllDay: false };
}

/** The form holds the due date and time apart, in `timeZone`; the output is a task's fields. */
export function buildTaskSchema(timeZone) {
  return z
    .object({
      title: requiredName,
      projectId: optionalChoice,
      assigneeUid: optionalChoice,
      status: z.enum(TASK_STATUSES),
      priority: z.enum(PRIORITIES),
      dueDate: optionalChoice,
      dueTime: optionalChoice,
      notes: optionalNotes,
    })
    .transform(({ dueDate, dueTime, ...fields }) => ({
      ...fields,
      ...buildDueFields(dueDate, dueTime, timeZone),
    }));
}

export function getTaskFormValues(task, timeZone) {
  return {
    title: task.title ?? '',
    projectId: task.projectId ?? null,
    assigneeUid: task.assigneeUid ?? null,
    status: task.status ?? 'todo',
    priority: task.priority ?? 'medium',
    dueDate: getTaskDueDate(task, timeZone),
    dueTime: task.dueDate && !task.dueAllDay ? toLocalTime(task.dueDate, timeZone) : null,
    notes: task.notes ?? '',
  };
}
