import { useTranslation } from 'react-i18next';

import { countDaysBetween } from '../lib/dates';
import { useFormatters, useToday } from './hooks';

const KEYS_BY_DAY_OFFSET = {
  [-1]: 'common:dates.yesterday',
  0: 'common:dates.today',
  1: 'common:dates.tomorrow',
};

/** Returns `formatDay(date, style)`: "Yesterday", "Today", "Tomorrow", or else `formatDate`. */
export function useDayFormatter() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();

  return function formatDay(date, style = 'short') {
    const key = KEYS_BY_DAY_OFFSET[countDaysBetween(today, date)];
    return key ? t(key) : formatDate(date, style, today);
  };
}
