import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays } from '../../../lib/dates';
import { useFormatters, useToday } from '../../../settings/hooks';

/** Returns `formatDayTitle(date)`, as in "Today · Wednesday 10 March". */
export function useDayTitleFormatter() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();

  return useCallback(
    (date) => {
      const text = formatDate(date, 'long', today);
      if (date === today) return t('agenda:day.today', { date: text });
      return date === addDays(today, 1) ? t('agenda:day.tomorrow', { date: text }) : text;
    },
    [t, formatDate, today],
  );
}

/** Converts the result of `listAgendaDays` to the sections of a GroupedList. */
export function useDaySections(days) {
  const formatDayTitle = useDayTitleFormatter();

  return useMemo(
    () => days.map((day) => ({ ...day, key: day.date, title: formatDayTitle(day.date) })),
    [days, formatDayTitle],
  );
}
