import { MINUTE_MS, countDaysBetween } from '../../lib/dates';
import { capitalizeText } from '../../lib/text';
import { toLocalTime } from '../../lib/timeZones';
import { DAY_MINUTES, HOUR_MINUTES } from './reminderPresets';

const WORKING_DAYS = '1,2,3,4,5';

/** Returns the seven weekdays in the order of a calendar that starts on `firstWeekday`. */
export function listWeekdays(firstWeekday) {
  return Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7);
}

/** Returns the place that an IANA zone is named after, such as "New York". */
export function formatTimeZone(timeZone) {
  return timeZone.split('/').pop().replace(/_/g, ' ');
}

export function createEventFormatters({ t, formatters, formatDay, today, firstWeekday }) {
  const { formatDate, formatTime, formatClockTime, formatWeekday } = formatters;

  /** "11:00–12:00", or "All day". */
  function formatTimeRange({ event, start, end }) {
    if (event.allDay) return t('common:dates.allDay');
    return start === end ? formatTime(start) : `${formatTime(start)}–${formatTime(end)}`;
  }

  /** "Today · 11:00–12:00", "9 Mar – 11 Mar", or "9 Mar, 18:00 – 11 Mar, 12:00". */
  function formatOccurrence(occurrence) {
    const { event, start, end, firstDate, lastDate } = occurrence;
    if (firstDate === lastDate) {
      return `${capitalizeText(formatDay(firstDate, 'weekday'))} · ${formatTimeRange(occurrence)}`;
    }
    const formatBound = (date, instant) =>
      formatDate(date, 'short', today) + (event.allDay ? '' : `, ${formatTime(instant)}`);
    return `${formatBound(firstDate, start)} – ${formatBound(lastDate, end)}`;
  }

  /** "Day 2 of 3", or null for an occurrence within one day. */
  function formatDayPosition({ firstDate, lastDate }, date) {
    if (firstDate === lastDate) return null;
    return t('agenda:dayPosition', {
      day: countDaysBetween(firstDate, date) + 1,
      total: countDaysBetween(firstDate, lastDate) + 1,
    });
  }

  /** "Every Monday and Wednesday". `style` is the length of the weekday names. */
  function formatWeekdays(repeatWeekdays, style = 'long') {
    if (repeatWeekdays.length === 7) return t('agenda:repeat.everyDay');
    if ([...repeatWeekdays].sort().join() === WORKING_DAYS) return t('agenda:repeat.workingDays');
    const names = listWeekdays(firstWeekday)
      .filter((weekday) => repeatWeekdays.includes(weekday))
      .map((weekday) => formatWeekday(weekday, style));
    const last = names.pop();
    const days =
      names.length > 0 ? t('agenda:repeat.list', { first: names.join(', '), last }) : last;
    return t('agenda:repeat.every', { days });
  }

  /** "Every Monday and Wednesday until 31 March". */
  function formatRepeat({ repeatWeekdays, repeatUntil }) {
    const repeat = formatWeekdays(repeatWeekdays);
    if (!repeatUntil) return repeat;
    return t('agenda:repeat.until', { repeat, date: formatDate(repeatUntil, 'dayMonth', today) });
  }

  function formatReminder({ allDay, reminderMin: minutes }) {
    if (minutes === null) return t('agenda:reminder.none');
    if (minutes === 0) return t('agenda:reminder.atStart');
    if (allDay) {
      const time = formatClockTime(toLocalTime(-minutes * MINUTE_MS, 'UTC'));
      return t('agenda:reminder.daysBeforeAt', { count: Math.ceil(minutes / DAY_MINUTES), time });
    }
    if (minutes % DAY_MINUTES === 0) {
      return t('agenda:reminder.days', { count: minutes / DAY_MINUTES });
    }
    if (minutes % HOUR_MINUTES === 0) {
      return t('agenda:reminder.hours', { count: minutes / HOUR_MINUTES });
    }
    return t('agenda:reminder.minutes', { count: minutes });
  }

  return {
    formatTimeRange,
    formatOccurrence,
    formatDayPosition,
    formatWeekdays,
    formatRepeat,
    formatReminder,
  };
}
