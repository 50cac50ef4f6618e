import { countDaysBetween } from '../../lib/dates';
import { capitalizeText } from '../../lib/text';
import { toLocalDate } from '../../lib/timeZones';
import { getRecordPath } from '../../navigation/getRecordPath';

const DAY_KEYS_BY_OFFSET = ['common:dates.today', 'common:dates.tomorrow'];

function describeTask({ record: task }, { t, formatters }) {
  if (task.dueAllDay) return t('reminders:task.dueToday');
  return t('reminders:task.dueTodayAt', { time: formatters.formatTime(task.dueDate) });
}

function describeEvent({ record: event, occurrence }, { t, formatters, fireDate }) {
  const dayKey = DAY_KEYS_BY_OFFSET[countDaysBetween(fireDate, occurrence.firstDate)];
  const day = dayKey
    ? t(dayKey)
    : capitalizeText(formatters.formatDate(occurrence.firstDate, 'long', fireDate));
  if (event.allDay) return t('reminders:event.allDay', { day });
  return t('reminders:event.timed', { day, time: formatters.formatTime(occurrence.start) });
}

function describeContract({ record: contract }, { t, formatters, fireDate }) {
  if (contract.reminderDays === 0) return t('reminders:contract.endsToday');
  const date = formatters.formatDate(contract.end, 'dayMonth', fireDate);
  return t('reminders:contract.ends', { count: contract.reminderDays, date });
}

const DESCRIBERS = { tasks: describeTask, events: describeEvent, contracts: describeContract };

/** Turns a due reminder into PushService's form. Its text is relative to the day it fires. */
export function describeReminder(reminder, { records, t, formatters, timeZone }) {
  const { id, type, record, occurrence, fireAt } = reminder;
  const fireDate = toLocalDate(fireAt, timeZone);
  const summary = DESCRIBERS[type](reminder, { t, formatters, fireDate });
  const parent = record.projectId
    ? records.getRecord('projects', record.projectId)
    : records.getRecord('clients', record.clientId);
  const path = getRecordPath(type, record.id);

  return {
    id,
    channel: type,
    title: record.title,
    body: parent ? `${summary} · ${parent.name}` : summary,
    href: occurrence ? `${path}?date=${occurrence.date}` : path,
    fireAt,
  };
}
