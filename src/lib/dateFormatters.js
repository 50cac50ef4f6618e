import { addDays } from './dates';
import { memoize } from './memoize';
import { capitalizeText } from './text';
import { toLocalTime } from './timeZones';

const SUNDAY = '2023-01-01';

const DATE_STYLES = {
  short: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  dayMonth: { day: 'numeric', month: 'long' },
  full: { day: 'numeric', month: 'long', year: 'numeric' },
};

const MONTH_STYLES = {
  long: { month: 'long' },
  short: { month: 'short' },
  withYear: { month: 'long', year: 'numeric' },
};

function getTimeOptions(uses24HourClock) {
  const options = { hour: 'numeric', minute: '2-digit' };
  if (typeof uses24HourClock !== 'boolean') return options;
  return { ...options, hourCycle: uses24HourClock ? 'h23' : 'h12' };
}

export function createDateFormatters({ locale, timeZone, uses24HourClock }) {
  // Values are already local, so formatting them as UTC leaves them unshifted.
  function createFormat(options) {
    const getFormatter = memoize(
      () => new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }),
    );
    return memoize((isoText) => getFormatter().format(Date.parse(isoText)));
  }

  const getDateFormat = memoize((style) => createFormat(DATE_STYLES[style]));
  const getDateWithYearFormat = memoize((style) =>
    createFormat({ ...DATE_STYLES[style], year: 'numeric' }),
  );
  const getMonthFormat = memoize((style) => createFormat(MONTH_STYLES[style]));
  const getWeekdayFormat = memoize((style) => createFormat({ weekday: style }));
  const formatTimeOfDay = createFormat(getTimeOptions(uses24HourClock));

  /** Adds the year to any style if `today` is given and falls in another year. */
  function formatDate(date, style = 'short', today = date) {
    const isSameYear = date.slice(0, 4) === today.slice(0, 4);
    return (isSameYear ? getDateFormat : getDateWithYearFormat)(style)(date);
  }

  function formatMonth(month, style = 'long') {
    return capitalizeText(getMonthFormat(style)(`${month}-01`));
  }

  function formatWeekday(weekday, style = 'long') {
    return getWeekdayFormat(style)(addDays(SUNDAY, weekday));
  }

  function formatClockTime(time) {
    return formatTimeOfDay(`${SUNDAY}T${time}:00Z`);
  }

  function formatTime(instant) {
    return formatClockTime(toLocalTime(instant, timeZone));
  }

  return { formatDate, formatMonth, formatWeekday, formatClockTime, formatTime };
}
