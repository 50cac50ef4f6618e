import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import limits from '../api/limits.json';
import { addMonths } from '../lib/dates';
import { useFormatters } from '../settings/hooks';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Picks any month. `month` and the value given to `onSelect` are `YYYY-MM`. */
export function MonthPickerSheet({ month: selectedMonth, onSelect, onClose }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const [year, setYear] = useState(Number(selectedMonth.slice(0, 4)));
  const months = Array.from({ length: 12 }, (_, index) => addMonths(`${year}-01`, index));

  return (
    <Sheet onClose={onClose}>
      <View className="flex-row items-center justify-between px-4 pb-3">
        <IconButton
          icon={ChevronLeft}
          label={t('common:dates.previousYear')}
          disabled={year <= limits.yearMin}
          onPress={() => setYear(year - 1)}
        />
        <Text variant="heading" role="heading" isTabular>
          {year}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('common:dates.nextYear')}
          disabled={year >= limits.yearMax}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View className="flex-row flex-wrap px-3">
        {months.map((month) => (
          <View key={month} className="w-1/3 p-1">
            <Button
              isSmall
              tone={month === selectedMonth ? 'accent' : 'surface'}
              label={formatMonth(month, 'short')}
              aria-label={formatMonth(month, 'withYear')}
              aria-selected={month === selectedMonth}
              onPress={() => onSelect(month)}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}
