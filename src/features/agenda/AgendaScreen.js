import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import User from 'lucide-react-native/icons/user';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddButton } from '../../components/AddButton';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SyncNotice } from '../../components/SyncNotice';
import { addMonths, getMonth } from '../../lib/dates';
import { openNewRecordForm } from '../../navigation/navigation';
import { useServices } from '../../services/ServicesContext';
import { useToday } from '../../settings/hooks';
import { useSession } from '../../sync/hooks';
import { AgendaHeader } from './AgendaHeader';
import { ComingDaysView } from './days/ComingDaysView';
import { MonthView } from './month/MonthView';

export function AgendaScreen() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const today = useToday();
  const uid = useSession((session) => session.uid);
  const [isList, setIsList] = useState(false);
  const [isOwnOnly, setIsOwnOnly] = useState(false);
  // A null date follows today past midnight. Each selection restarts the list from its date.
  const [selection, setSelection] = useState({ date: null, count: 0 });
  const [scrolledMonth, setScrolledMonth] = useState(null);

  const selectedDate = selection.date ?? today;
  const month = scrolledMonth ?? getMonth(selectedDate);
  const memberUid = isOwnOnly ? uid : null;

  const selectDate = useCallback((date) => {
    setScrolledMonth(null);
    setSelection(({ count }) => ({ date, count: count + 1 }));
  }, []);

  const selectMonth = (newMonth) =>
    selectDate(newMonth === getMonth(today) ? null : `${newMonth}-01`);
  const pageMonth = (step) => selectMonth(addMonths(month, step));
  const addEvent = () => openNewRecordForm('events', { date: selectedDate });

  function handleSwipe(step) {
    haptics.signalSelection();
    pageMonth(step);
  }

  function toggleView() {
    if (month !== getMonth(selectedDate)) selectMonth(month);
    setScrolledMonth(null);
    setIsList(!isList);
  }

  return (
    <Screen testID="agenda-screen">
      <AgendaHeader
        month={month}
        isList={isList}
        onSelectMonth={selectMonth}
        onToday={() => selectDate(null)}
        onToggleView={toggleView}
      />
      <View className="flex-row items-center px-4 pb-1.5">
        <View className="flex-1 flex-row">
          <Chip
            icon={isOwnOnly ? Check : User}
            label={t('agenda:onlyMine')}
            isSelected={isOwnOnly}
            onPress={() => setIsOwnOnly(!isOwnOnly)}
          />
        </View>
        {!isList && (
          <>
            <IconButton
              tone="plain"
              icon={ChevronLeft}
              label={t('common:dates.previousMonth')}
              onPress={() => pageMonth(-1)}
            />
            <IconButton
              tone="plain"
              icon={ChevronRight}
              label={t('common:dates.nextMonth')}
              onPress={() => pageMonth(1)}
            />
          </>
        )}
      </View>
      <SyncNotice />
      {isList ? (
        <ComingDaysView
          key={`${selection.count}:${memberUid}`}
          firstDate={selectedDate}
          memberUid={memberUid}
          onVisibleMonthChange={setScrolledMonth}
          onAdd={addEvent}
        />
      ) : (
        <MonthView
          selectedDate={selectedDate}
          memberUid={memberUid}
          onSelectDate={selectDate}
          onPage={handleSwipe}
        />
      )}
      <AddButton label={t('agenda:add')} onPress={addEvent} />
    </Screen>
  );
}
