import { cacheByRecord } from '../../lib/cacheByRecord';
import { toLocalDate } from '../../lib/timeZones';

export const TASK_STATUSES = ['todo', 'doing', 'done'];
export const PRIORITIES = ['low', 'medium', 'high'];

// Sorts after every date.
export const NO_DUE_DATE = '~';

/** Returns the date on which a task is due in `timeZone`, or null. */
export function getTaskDueDate({ dueDate, dueAllDay }, timeZone) {
  if (!dueDate) return null;
  return dueAllDay ? dueDate.slice(0, 10) : toLocalDate(dueDate, timeZone);
}

/** A task with no time of day is overdue once its date has ended. `now` is epoch milliseconds. */
export function isTaskOverdue({ status, dueDate, dueAllDay }, { now, today }) {
  if (status === 'done' || !dueDate) return false;
  return dueAllDay ? dueDate.slice(0, 10) < today : Date.parse(dueDate) < now;
}

/** Returns the status `step` positions away from `status`, or undefined past either end. */
export function getAdjacentStatus(status, step) {
  return TASK_STATUSES[TASK_STATUSES.indexOf(status) + step];
}

/** Rounds to a whole percentage that reads 0 only with none done, and 100 only with all done. */
export function getProgress(tasks) {
  const totalCount = tasks.length;
  const doneCount = tasks.filter((task) => task.status === 'done').length;
  if (doneCount === 0) return { doneCount, totalCount, percent: 0 };
  if (doneCount === totalCount) return { doneCount, totalCount, percent: 100 };
  const percent = Math.min(99, Math.max(1, Math.round((100 * doneCount) / totalCount)));
  return { doneCount, totalCount, percent };
}

const getUrgencyKey = cacheByRecord(({ dueDate, priority, createdAt, id }) => {
  const priorityRank = PRIORITIES.length - PRIORITIES.indexOf(priority);
  return `${dueDate ?? NO_DUE_DATE}${priorityRank}${createdAt}${id}`;
});

/** Orders by due date, then by priority, then from the oldest. */
export function compareByUrgency(first, second) {
  return getUrgencyKey(first) < getUrgencyKey(second) ? -1 : 1;
}

function compareByLatestCompletion(first, second) {
  return first.completedAt > second.completedAt ? -1 : 1;
}

/** Returns `{ todo, doing, done }`, each in the order that a project shows. */
export function groupTasksByStatus(tasks) {
  const listTasks = (status) => tasks.filter((task) => task.status === status);
  return {
    todo: listTasks('todo').sort(compareByUrgency),
    doing: listTasks('doing').sort(compareByUrgency),
    done: listTasks('done').sort(compareByLatestCompletion),
  };
}

/** Splits open tasks into `{ overdue, today, upcoming, undated }`, each by urgency. */
export function groupTasksByDueDate(tasks, { now, today, timeZone }) {
  const groups = { overdue: [], today: [], upcoming: [], undated: [] };
  for (const task of [...tasks].sort(compareByUrgency)) {
    if (!task.dueDate) groups.undated.push(task);
    else if (isTaskOverdue(task, { now, today })) groups.overdue.push(task);
    else if (getTaskDueDate(task, timeZone) === today) groups.today.push(task);
    else groups.upcoming.push(task);
  }
  return groups;
}
