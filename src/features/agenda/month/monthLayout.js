import { addDays, countDaysBetween, getMonthRange, getWeekday } from '../../../lib/dates';
import { listAgendaEntries } from '../days/agendaDays';

const MAX_LANE_COUNT = 2;

/** Returns the dates of the whole weeks that hold `month`. */
export function getGridRange(month, firstWeekday) {
  const { firstDate, lastDate } = getMonthRange(month);
  const getColumn = (date) => (getWeekday(date) - firstWeekday + 7) % 7;
  return {
    firstDate: addDays(firstDate, -getColumn(firstDate)),
    lastDate: addDays(lastDate, 6 - getColumn(lastDate)),
  };
}

function createDay(date) {
  return { date, eventCount: 0, dotCount: 0, hiddenBarCount: 0, taskCount: 0, contractCount: 0 };
}

/** A bar keeps its lane for the week. One that found no lane takes the first that becomes free. */
function layOutWeek(days, multiDayOccurrences) {
  const bars = [];
  const lanes = new Array(MAX_LANE_COUNT).fill(null);

  days.forEach((day, column) => {
    const { date } = day;
    for (const occurrence of multiDayOccurrences) {
      if (occurrence.firstDate > date || occurrence.lastDate < date) continue;
      day.eventCount += 1;
      if (lanes.includes(occurrence)) continue;

      const lane = lanes.findIndex((occupant) => !occupant || occupant.lastDate < date);
      if (lane === -1) {
        day.hiddenBarCount += 1;
        continue;
      }
      lanes[lane] = occurrence;
      const endColumn = column + countDaysBetween(date, occurrence.lastDate);
      bars.push({
        occurrence,
        lane,
        firstColumn: column,
        lastColumn: Math.min(endColumn, 6),
        continuesBefore: occurrence.firstDate < date,
        continuesAfter: endColumn > 6,
      });
    }
  });
  return { days, bars, laneCount: lanes.filter(Boolean).length };
}

/**
 * Lays a month out as weeks of `{ days, bars, laneCount }`. An occurrence within one day is a dot,
 * and a longer one is a bar in each week that it touches, or counts in `hiddenBarCount`.
 */
export function buildMonthWeeks(records, { month, firstWeekday, timeZone, memberUid }) {
  const range = getGridRange(month, firstWeekday);
  const entries = listAgendaEntries(records, { ...range, timeZone, memberUid });
  const dayCount = countDaysBetween(range.firstDate, range.lastDate) + 1;
  const days = Array.from({ length: dayCount }, (_, index) =>
    createDay(addDays(range.firstDate, index)),
  );
  const daysByDate = new Map(days.map((day) => [day.date, day]));
  const multiDayOccurrences = [];

  for (const occurrence of entries.occurrences) {
    if (occurrence.firstDate === occurrence.lastDate) {
      const day = daysByDate.get(occurrence.firstDate);
      day.eventCount += 1;
      day.dotCount += 1;
    } else {
      multiDayOccurrences.push(occurrence);
    }
  }
  for (const { date } of entries.dueTasks) daysByDate.get(date).taskCount += 1;
  for (const { end } of entries.contracts) daysByDate.get(end).contractCount += 1;

  return Array.from({ length: dayCount / 7 }, (_, index) =>
    layOutWeek(days.slice(index * 7, index * 7 + 7), multiDayOccurrences),
  );
}
