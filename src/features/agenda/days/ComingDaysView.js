import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { GroupedList } from '../../../components/GroupedList';
import { Text } from '../../../components/Text';
import { getMonth } from '../../../lib/dates';
import { useLocaleSettings } from '../../../settings/hooks';
import { useRecordQuery } from '../../../sync/hooks';
import { AGENDA_RECORD_TYPES, listComingDays } from './agendaDays';
import { renderAgendaRow } from './AgendaRows';
import { useDaySections } from './useDaySections';

const PAGE_ITEM_COUNT = 40;

/** Lists the days from `firstDate` that have something planned, and loads more as it scrolls. */
export function ComingDaysView({ firstDate, memberUid, onVisibleMonthChange, onAdd }) {
  const { t } = useTranslation();
  const { timeZone } = useLocaleSettings();
  const [minItemCount, setMinItemCount] = useState(PAGE_ITEM_COUNT);
  const { days, itemCount, hasMore } = useRecordQuery(
    AGENDA_RECORD_TYPES,
    (records) => listComingDays(records, { firstDate, minItemCount, timeZone, memberUid }),
    [firstDate, minItemCount, timeZone, memberUid],
  );

  const reportVisibleMonth = useCallback(
    ({ viewableItems: [first] }) =>
      first && onVisibleMonthChange(getMonth(first.item.section.date)),
    [onVisibleMonthChange],
  );

  const endOfList = (
    <Text variant="caption" color="textMuted" className="pt-6 text-center">
      {t('agenda:list.end')}
    </Text>
  );

  return (
    <GroupedList
      hasTabBar
      testID="coming-days"
      sections={useDaySections(days)}
      renderRow={renderAgendaRow}
      onEndReached={() => hasMore && setMinItemCount(itemCount + PAGE_ITEM_COUNT)}
      onEndReachedThreshold={1.5}
      onViewableItemsChanged={reportVisibleMonth}
      footer={hasMore || days.length === 0 ? null : endOfList}
      empty={
        <EmptyState
          icon={CalendarDays}
          title={t('agenda:list.emptyTitle')}
          message={t('agenda:list.emptyMessage')}
          action={{ label: t('agenda:add'), onPress: onAdd }}
        />
      }
    />
  );
}
