import {
  addDays,
  countDaysBetween,
  getMonthRange,
  getWeekday,
  toDayNumber,
} from '../../../lib/dates';
import { listAgendaEntries } from '../days/agendaDays';

export const MAX_LANE_COUNT = 2;

/** Returns the dates of the whole weeks that hold `month`. */
export function getGridRange(month, firstWeekday) {
  const { firstDate, lastDate } = getMonthRange(month);
  const getColumn = (date) => (getWeekday(date) - firstWeekday + 7) % 7;
  return {
    firstDate: addDays(firstDate, -getColumn(firstDate)),
    lastDate: addDays(lastDate, 6 - getColumn(lastDate)),
  };
}

function createWeek(firstDate) {
  const days = Array.from({ length: 7 }, (_, column) => ({
    date: addDays(firstDate, column),
    eventCount: 0,
    dotCount: 0,
    hiddenBarCount: 0,
    taskCount: 0,
    contractCount: 0,
  }));
  return { days, bars: [], laneEndColumns: [] };
}

/** Bars arrive in start order, so the first lane that has ended is free. */
function addBar(week, occurrence) {
  const startOffset = countDaysBetween(week.days[0].date, occurrence.firstDate);
  const endOffset = countDaysBetween(week.days[0].date, occurrence.lastDate);
  if (endOffset < 0 || startOffset > 6) return;

  const firstColumn = Math.max(startOffset, 0);
  const lastColumn = Math.min(endOffset, 6);
  let lane = 0;
  while (week.laneEndColumns[lane] >= firstColumn) lane += 1;
  const isHidden = lane >= MAX_LANE_COUNT;

  for (const day of week.days.slice(firstColumn, lastColumn + 1)) {
    day.eventCount += 1;
    if (isHidden) day.hiddenBarCount += 1;
  }
  if (isHidden) return;
  week.laneEndColumns[lane] = lastColumn;
  const edges = { continuesBefore: startOffset < 0, continuesAfter: endOffset > 6 };
  week.bars.push({ occurrence, lane, firstColumn, lastColumn, ...edges });
}

/**
 * Lays a month out as weeks of `{ days, bars, laneCount }`. An occurrence within one day is a dot,
 * and a longer one is a bar in each week that it touches, or counts in `hiddenBarCount`.
 */
export function buildMonthWeeks(records, { month, firstWeekday, timeZone, memberUid }) {
  const range = getGridRange(month, firstWeekday);
  const entries = listAgendaEntries(records, { ...range, timeZone, memberUid });
  const weekCount = (countDaysBetween(range.firstDate, range.lastDate) + 1) / 7;
  const weeks = Array.from({ length: weekCount }, (_, index) =>
    createWeek(addDays(range.firstDate, index * 7)),
  );
  const days = weeks.flatMap((week) => week.days);
  const firstDay = toDayNumber(range.firstDate);
  const getDay = (date) => days[toDayNumber(date) - firstDay];

  for (const occurrence of entries.occurrences) {
    if (occurrence.firstDate === occurrence.lastDate) {
      const day = getDay(occurrence.firstDate);
      day.eventCount += 1;
      day.dotCount += 1;
    } else {
      weeks.forEach((week) => addBar(week, occurrence));
    }
  }
  for (const { date } of entries.dueTasks) getDay(date).taskCount += 1;
  for (const { end } of entries.contracts) getDay(end).contractCount += 1;

  return weeks.map(({ laneEndColumns, ...week }) => ({
    ...week,
    laneCount: laneEndColumns.length,
  }));
}
