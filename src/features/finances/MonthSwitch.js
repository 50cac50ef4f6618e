import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { MonthPickerSheet } from '../../components/MonthPickerSheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { addMonths } from '../../lib/dates';
import { useFormatters } from '../../settings/hooks';

export function MonthSwitch({ month, onChange }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const monthText = formatMonth(month, 'withYear');

  function selectMonth(selectedMonth) {
    setIsPickerOpen(false);
    onChange(selectedMonth);
  }

  return (
    <View className="flex-row items-center px-4 pb-2.5">
      <IconButton
        icon={ChevronLeft}
        label={t('common:dates.previousMonth')}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Touchable
        aria-label={`${monthText}, ${t('common:dates.chooseMonth')}`}
        onPress={() => setIsPickerOpen(true)}
        className="min-h-11 flex-1 flex-row items-center justify-center gap-1"
      >
        <Text variant="rowTitle" weight="bold" className="shrink text-center">
          {monthText}
        </Text>
        <Icon icon={ChevronDown} size={16} color="textMuted" />
      </Touchable>
      <IconButton
        icon={ChevronRight}
        label={t('common:dates.nextMonth')}
        onPress={() => onChange(addMonths(month, 1))}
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
