import { useTranslation } from 'react-i18next';

import { addDays } from '../../lib/dates';
import { useFormatters, useToday } from '../../settings/hooks';
import { MORNING_TIME } from '../reminders/dueReminders';

/** Returns `describeReminder({ end, reminderDays })`, which says when the reminder is due. */
export function useReminderDescriber() {
  const { t } = useTranslation();
  const { formatDate, formatClockTime } = useFormatters();
  const today = useToday();

  return function describeReminder({ end, reminderDays }) {
    const reminderDate = addDays(end, -reminderDays);
    const date = formatDate(reminderDate, 'short', today);
    if (reminderDate < today) return t('contracts:reminder.past', { date });
    return t('contracts:reminder.upcoming', { date, time: formatClockTime(MORNING_TIME) });
  };
}
