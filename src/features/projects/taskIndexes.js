import { addDays } from '../../lib/dates';
import { defineGroupIndex } from '../../sync/indexes';
import { compareByUrgency, getTaskDueDate } from './taskRules';

export const UNASSIGNED = 'unassigned';

export const TASKS_BY_PROJECT = defineGroupIndex({
  type: 'tasks',
  getKey: (task) => task.projectId,
});

const OPEN_TASKS_BY_ASSIGNEE = defineGroupIndex({
  type: 'tasks',
  getKey: (task) => (task.status === 'done' ? null : (task.assigneeUid ?? UNASSIGNED)),
});

const OPEN_TASKS_BY_UTC_DUE_DATE = defineGroupIndex({
  type: 'tasks',
  getKey: (task) => (task.status === 'done' || !task.dueDate ? null : task.dueDate.slice(0, 10)),
});

/** The tasks of an archived project appear only inside it. */
function omitArchivedTasks(records, tasks) {
  const projects = records.getTable('projects');
  return tasks.filter((task) => projects.get(task.projectId)?.status !== 'archived');
}

/** `assigneeUid` is a member's uid, or UNASSIGNED. */
export function listOpenTasks(records, assigneeUid) {
  return omitArchivedTasks(records, records.getGroup(OPEN_TASKS_BY_ASSIGNEE, assigneeUid));
}

/**
 * Returns `{ task, date }` for each open task that is due from `firstDate` to `lastDate` in
 * `timeZone`, by date. Without `firstDate`, every earlier task is included.
 */
export function listDueTasks(records, { firstDate = '', lastDate, timeZone }) {
  // A local date is at most one day away from the UTC date.
  const firstKey = firstDate && addDays(firstDate, -1);
  const lastKey = addDays(lastDate, 1);
  const tasks = records
    .getGroupKeys(OPEN_TASKS_BY_UTC_DUE_DATE)
    .filter((key) => key >= firstKey && key <= lastKey)
    .flatMap((key) => records.getGroup(OPEN_TASKS_BY_UTC_DUE_DATE, key));

  return omitArchivedTasks(records, tasks)
    .map((task) => ({ task, date: getTaskDueDate(task, timeZone) }))
    .filter(({ date }) => date >= firstDate && date <= lastDate)
    .sort((first, second) => {
      if (first.date === second.date) return compareByUrgency(first.task, second.task);
      return first.date < second.date ? -1 : 1;
    });
}
