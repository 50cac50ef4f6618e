// A query is `{ firstDate, lastDate, timeZone, memberUid }`. A null `memberUid` means everyone.
import { addDays } from '../../../lib/dates';
import { CONTRACTS_BY_END } from '../../contracts/contractIndexes';
import { listDueTasks } from '../../projects/taskIndexes';
import { isAttendee, listRangeOccurrences } from '../eventIndexes';

export const AGENDA_RECORD_TYPES = ['events', 'tasks', 'projects', 'contracts'];

const FIRST_WINDOW_DAYS = 7;
// After an empty window of this length, which follows as many empty days, nothing else is planned.
const MAX_WINDOW_DAYS = 3584;

export function listAgendaEntries(records, query) {
  const { firstDate, lastDate, memberUid } = query;
  const occurrences = listRangeOccurrences(records, query);
  const dueTasks = listDueTasks(records, query);
  if (memberUid) {
    return {
      occurrences: occurrences.filter(({ event }) => isAttendee(event, memberUid)),
      dueTasks: dueTasks.filter(({ task }) => task.assigneeUid === memberUid),
      contracts: [],
    };
  }
  const contracts = records
    .getSorted(CONTRACTS_BY_END)
    .filter(({ end }) => end >= firstDate && end <= lastDate);
  return { occurrences, dueTasks, contracts };
}

/** A timed event also fills the days between its first and its last. */
export function fillsDay({ event, firstDate, lastDate }, date) {
  return event.allDay || (firstDate < date && date < lastDate);
}

/** Lists `{ date, items }` for each day with items: all-day events, timed events, tasks, contracts. */
export function listAgendaDays(records, query) {
  const { occurrences, dueTasks, contracts } = listAgendaEntries(records, query);
  const daysByDate = new Map();

  function getDay(date) {
    if (!daysByDate.has(date)) daysByDate.set(date, { allDayItems: [], otherItems: [] });
    return daysByDate.get(date);
  }

  for (const occurrence of occurrences) {
    const lastDate = occurrence.lastDate < query.lastDate ? occurrence.lastDate : query.lastDate;
    let date = occurrence.firstDate > query.firstDate ? occurrence.firstDate : query.firstDate;
    for (; date <= lastDate; date = addDays(date, 1)) {
      const { allDayItems, otherItems } = getDay(date);
      const item = { id: occurrence.id, rowType: 'event', occurrence };
      (fillsDay(occurrence, date) ? allDayItems : otherItems).push(item);
    }
  }
  for (const { task, date } of dueTasks) {
    getDay(date).otherItems.push({ id: task.id, rowType: 'task', task });
  }
  for (const contract of contracts) {
    getDay(contract.end).otherItems.push({ id: contract.id, rowType: 'contract', contract });
  }

  return [...daysByDate.keys()].sort().map((date) => {
    const { allDayItems, otherItems } = daysByDate.get(date);
    return { date, items: [...allDayItems, ...otherItems] };
  });
}

/**
 * Returns the `days` from `firstDate` that hold at least `minItemCount` items, or all that remain,
 * in which case `hasMore` is false. The window doubles over empty stretches.
 */
export function listComingDays(records, { firstDate, minItemCount, ...query }) {
  const days = [];
  let itemCount = 0;
  let windowStart = firstDate;
  let windowDays = FIRST_WINDOW_DAYS;

  while (windowDays <= MAX_WINDOW_DAYS) {
    const lastDate = addDays(windowStart, windowDays - 1);
    const newDays = listAgendaDays(records, { ...query, firstDate: windowStart, lastDate });
    for (const day of newDays) {
      days.push(day);
      itemCount += day.items.length;
      if (itemCount >= minItemCount) return { days, itemCount, hasMore: true };
    }
    windowStart = addDays(lastDate, 1);
    windowDays = newDays.length > 0 ? FIRST_WINDOW_DAYS : windowDays * 2;
  }
  return { days, itemCount, hasMore: false };
}
