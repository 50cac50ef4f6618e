import { DAY_MS, MINUTE_MS } from '../../lib/dates';

export const HOUR_MINUTES = 60;
export const DAY_MINUTES = DAY_MS / MINUTE_MS;

/** An all-day occurrence starts at 00:00, so its reminders count back from midnight. */
const toAllDayReminder = (dayCount, hour) => dayCount * DAY_MINUTES - hour * HOUR_MINUTES;

const TIMED_PRESETS = [0, 5, 15, 30, HOUR_MINUTES, 2 * HOUR_MINUTES, DAY_MINUTES];
const ALL_DAY_PRESETS = [
  toAllDayReminder(1, 18),
  toAllDayReminder(1, 9),
  toAllDayReminder(2, 9),
  toAllDayReminder(7, 9),
];

export function getDefaultReminder(allDay) {
  return allDay ? toAllDayReminder(1, 9) : 15;
}

/** Lists the values of `reminderMin` to offer, with the event's own even if it is no preset. */
export function listReminderChoices({ allDay, reminderMin }) {
  const minutes = new Set(allDay ? ALL_DAY_PRESETS : TIMED_PRESETS);
  if (reminderMin !== null) minutes.add(reminderMin);
  return [null, ...[...minutes].sort((left, right) => left - right)];
}
