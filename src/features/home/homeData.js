import { addDays } from '../../lib/dates';
import { listRangeOccurrences } from '../agenda/eventIndexes';
import { listDueTasks } from '../projects/taskIndexes';
import { isTaskOverdue } from '../projects/taskRules';

const TASK_WINDOW_DAYS = 7;
const AFTERNOON_TIME = '12:00';
const EVENING_TIME = '19:00';

export function listTodayOccurrences(records, { today, timeZone }) {
  return listRangeOccurrences(records, { firstDate: today, lastDate: today, timeZone });
}

/** Lists the open tasks that are overdue or due within 7 days, those of `uid` first. */
export function listHomeTasks(records, { today, timeZone, uid }) {
  const ownTasks = [];
  const otherTasks = [];
  const lastDate = addDays(today, TASK_WINDOW_DAYS);
  for (const { task } of listDueTasks(records, { lastDate, timeZone })) {
    (task.assigneeUid === uid ? ownTasks : otherTasks).push(task);
  }
  return ownTasks.concat(otherTasks);
}

/** Prefers an event with a time that has not ended, then an all-day one, then the day's last. */
export function findFeaturedOccurrence(occurrences, now) {
  const remaining = occurrences.filter((occurrence) => occurrence.endTimestamp >= now);
  return (
    remaining.find(({ event, firstDate, lastDate }) => !event.allDay && firstDate === lastDate) ??
    remaining[0] ??
    occurrences.at(-1)
  );
}

/** `time` is the phone's `HH:mm`. */
export function getDayPeriod(time) {
  if (time < AFTERNOON_TIME) return 'morning';
  return time < EVENING_TIME ? 'afternoon' : 'evening';
}

/** Returns `{ topic, count }` for the most pressing fact of the day. */
export function summarizeDay({ tasks, occurrences, contracts }, time) {
  const counts = {
    overdue: tasks.filter((task) => isTaskOverdue(task, time)).length,
    events: occurrences.filter((occurrence) => occurrence.endTimestamp >= time.now).length,
    tasks: tasks.length,
    contracts: contracts.length,
  };
  const [topic, count] = Object.entries(counts).find((entry) => entry[1] > 0) ?? ['clear', 0];
  return { topic, count };
}
