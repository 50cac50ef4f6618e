import { addDays, countDaysBetween, getWeekday } from '../../../lib/dates';
import { occursOn, sortWeekdays } from '../schedules';

function listDates(firstDate, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}

/** A weekday cannot move onto another weekday of the same schedule. */
export function canMoveWeekday({ repeatWeekdays }, { fromDate, toDate }) {
  const [fromWeekday, toWeekday] = [fromDate, toDate].map(getWeekday);
  return (
    repeatWeekdays.includes(fromWeekday) &&
    (toWeekday === fromWeekday || !repeatWeekdays.includes(toWeekday))
  );
}

/**
 * Moves every occurrence on the weekday of `fromDate` as far as `toDate` is from it. The other
 * weekdays stay, skipped dates stay skipped, and no occurrence is gained or lost at either end.
 */
export function moveWeekday(schedule, { fromDate, toDate }) {
  if (fromDate === toDate || !canMoveWeekday(schedule, { fromDate, toDate })) return schedule;

  const { startDate, repeatUntil, repeatWeekdays, excludedDates } = schedule;
  const dayShift = countDaysBetween(fromDate, toDate);
  const [fromWeekday, toWeekday] = [fromDate, toDate].map(getWeekday);
  const moveDate = (date) => (getWeekday(date) === fromWeekday ? addDays(date, dayShift) : date);
  const restoreDate = (date) => (getWeekday(date) === toWeekday ? addDays(date, -dayShift) : date);
  const isOnWeekday = (date) => repeatWeekdays.includes(getWeekday(date));
  const listMovedWeek = (firstDate) => listDates(firstDate, 7).filter(isOnWeekday).map(moveDate);

  const moved = {
    ...schedule,
    repeatWeekdays: sortWeekdays(
      repeatWeekdays.map((day) => (day === fromWeekday ? toWeekday : day)),
    ),
    startDate: listMovedWeek(startDate).sort()[0],
    repeatUntil:
      repeatUntil && [repeatUntil, ...listMovedWeek(addDays(repeatUntil, -6))].sort().pop(),
    excludedDates: excludedDates.filter(isOnWeekday).map(moveDate),
  };

  const edgeDayCount = Math.abs(dayShift) + 7;
  const edgeDates = new Set([
    ...listDates(moved.startDate, edgeDayCount),
    ...(repeatUntil ? listDates(addDays(moved.repeatUntil, 1 - edgeDayCount), edgeDayCount) : []),
  ]);
  const gainedDates = [...edgeDates].filter(
    (date) => occursOn(moved, date) && !occursOn(schedule, restoreDate(date)),
  );
  return { ...moved, excludedDates: [...moved.excludedDates, ...gainedDates] };
}
