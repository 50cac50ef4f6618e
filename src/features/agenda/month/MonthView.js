import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyCard } from '../../../components/EmptyState';
import { GroupedList } from '../../../components/GroupedList';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { getMonth } from '../../../lib/dates';
import { useFormatters, useLocaleSettings } from '../../../settings/hooks';
import { useRecordQuery } from '../../../sync/hooks';
import { AGENDA_RECORD_TYPES, listAgendaDays } from '../days/agendaDays';
import { renderAgendaRow } from '../days/AgendaRows';
import { useDaySections, useDayTitleFormatter } from '../days/useDaySections';
import { listWeekdays } from '../eventFormatters';
import { useHasRoomForWeek } from '../useHasRoomForWeek';
import { MonthGrid } from './MonthGrid';
import { MonthPager } from './MonthPager';

function WeekdayNames() {
  const { firstWeekday } = useLocaleSettings();
  const { formatWeekday } = useFormatters();

  return (
    <View aria-hidden className="mx-1.5 flex-row pb-1">
      {listWeekdays(firstWeekday).map((weekday) => (
        <Text
          key={weekday}
          variant="micro"
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          className="flex-1 text-center uppercase"
        >
          {formatWeekday(weekday, 'short')}
        </Text>
      ))}
    </View>
  );
}

/** The month of `selectedDate`, over the list of that day. */
export function MonthView({ selectedDate, memberUid, onSelectDate, onPage }) {
  const { t } = useTranslation();
  const { timeZone } = useLocaleSettings();
  const formatDayTitle = useDayTitleFormatter();
  const cardShape = useHasRoomForWeek() ? 'rounded-card' : '-mx-4';
  const days = useRecordQuery(
    AGENDA_RECORD_TYPES,
    (records) =>
      listAgendaDays(records, {
        firstDate: selectedDate,
        lastDate: selectedDate,
        timeZone,
        memberUid,
      }),
    [selectedDate, timeZone, memberUid],
  );

  // A day moves with the pointer during a swipe, so releasing it would count as a press.
  const isSwipingRef = useRef(false);
  const selectDay = useCallback(
    (date) => !isSwipingRef.current && onSelectDate(date),
    [onSelectDate],
  );

  const renderMonth = (month) => (
    <MonthGrid
      month={month}
      memberUid={memberUid}
      selectedDate={selectedDate}
      onSelectDate={selectDay}
    />
  );

  return (
    <GroupedList
      hasTabBar
      sections={useDaySections(days)}
      renderRow={renderAgendaRow}
      header={
        <View className={`overflow-hidden bg-surface py-3 ${cardShape}`}>
          <WeekdayNames />
          <MonthPager
            month={getMonth(selectedDate)}
            renderMonth={renderMonth}
            onPage={onPage}
            isSwipingRef={isSwipingRef}
          />
        </View>
      }
      empty={
        <Section title={formatDayTitle(selectedDate)}>
          <EmptyCard
            icon={CalendarCheck}
            title={t('agenda:day.emptyTitle')}
            message={memberUid ? t('agenda:day.emptyMine') : t('agenda:day.emptyMessage')}
          />
        </Section>
      }
    />
  );
}
