import { useTranslation } from 'react-i18next';

import { useFormatters, useLocaleSettings, useToday } from '../../settings/hooks';
import { useDayFormatter } from '../../settings/useDayFormatter';
import { createEventFormatters } from './eventFormatters';

/** Returns the functions of `createEventFormatters`. Each occurrence must carry its `event`. */
export function useEventFormatters() {
  const { t } = useTranslation();
  const { firstWeekday } = useLocaleSettings();
  const formatters = useFormatters();
  const formatDay = useDayFormatter();
  const today = useToday();

  return createEventFormatters({ t, formatters, formatDay, today, firstWeekday });
}
