const { TZDate } = require('@date-fns/tz');

const DAY_MS = 86_400_000;

/** Converts offsets from the local date of `now` to the dates and instants of the API. */
function createCalendar(now, timeZone) {
  const localNow = new TZDate(new Date(now), timeZone);
  const [year, month, day] = [localNow.getFullYear(), localNow.getMonth(), localNow.getDate()];
  const today = Date.UTC(year, month, day);

  function getAllDayInstant(dayOffset) {
    return new Date(today + dayOffset * DAY_MS).toISOString();
  }

  function getDate(dayOffset) {
    return getAllDayInstant(dayOffset).slice(0, 10);
  }

  function getInstant(dayOffset, time) {
    const [hour, minute] = time.split(':').map(Number);
    const localDate = new TZDate(year, month, day + dayOffset, hour, minute, timeZone);
    return new Date(localDate.getTime()).toISOString();
  }

  function getWeekday(dayOffset) {
    return new Date(today + dayOffset * DAY_MS).getUTCDay();
  }

  /** Returns the offset of the latest `weekday` on or before `dayOffset`. */
  function findWeekdayOffset(weekday, dayOffset) {
    return dayOffset - ((getWeekday(dayOffset) - weekday + 7) % 7);
  }

  /** Returns the offset of `dayOfMonth` in the month `monthOffset` months from this one. */
  function findMonthDayOffset(monthOffset, dayOfMonth) {
    return (Date.UTC(year, month + monthOffset, dayOfMonth) - today) / DAY_MS;
  }

  return {
    timeZone,
    getAllDayInstant,
    getDate,
    getInstant,
    getWeekday,
    findWeekdayOffset,
    findMonthDayOffset,
  };
}

module.exports = { createCalendar };
