import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import List from 'lucide-react-native/icons/list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { MonthPickerSheet } from '../../components/MonthPickerSheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../settings/hooks';
import { sizes } from '../../theme/tokens';

/** A ScreenHeader whose title is a button that jumps to any month. */
export function AgendaHeader({ month, isList, onSelectMonth, onToday, onToggleView }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectMonth(pickedMonth) {
    setIsPickerOpen(false);
    onSelectMonth(pickedMonth);
  }

  return (
    <View className="min-h-[70px] flex-row items-center gap-2 px-4 pb-1 pt-2">
      <Touchable
        aria-label={`${formatMonth(month, 'withYear')}, ${t('common:dates.chooseMonth')}`}
        onPress={() => setIsPickerOpen(true)}
        className="min-h-11 flex-1 justify-center pl-1"
      >
        <Text variant="label" color="accentText">
          {month.slice(0, 4)}
        </Text>
        <View className="flex-row items-center gap-1">
          <Text
            variant={width / fontScale < sizes.narrowScreen ? 'heading' : 'title'}
            numberOfLines={1}
            className="shrink"
          >
            {formatMonth(month)}
          </Text>
          <Icon icon={ChevronDown} color="textMuted" />
        </View>
      </Touchable>
      <Button isSmall tone="surface" label={t('common:dates.today')} onPress={onToday} />
      <IconButton
        icon={isList ? CalendarDays : List}
        label={isList ? t('agenda:showMonth') : t('agenda:showList')}
        onPress={onToggleView}
      />
      {isPickerOpen && (
        <MonthPickerSheet
          month={month}
          onSelect={selectMonth}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
