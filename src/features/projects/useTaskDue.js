import { useStore } from 'zustand';

import { useFormatters, useLocaleSettings, useToday } from '../../settings/hooks';
import { useDayFormatter } from '../../settings/useDayFormatter';
import { useRuntime } from '../../sync/RuntimeContext';
import { getTaskDueDate, isTaskOverdue } from './taskRules';

/** Returns `{ dayText, text, isOverdue, isToday }`, where `text` adds the time, or null. */
export function useTaskDue(task) {
  const { timeZone } = useLocaleSettings();
  const { formatTime } = useFormatters();
  const formatDay = useDayFormatter();
  const today = useToday();
  const isOverdue = useStore(useRuntime().clock.store, (time) => isTaskOverdue(task, time));
  const date = getTaskDueDate(task, timeZone);
  if (!date) return null;

  const dayText = formatDay(date);
  const text = task.dueAllDay ? dayText : `${dayText}, ${formatTime(task.dueDate)}`;
  return { dayText, text, isOverdue, isToday: date === today };
}
