import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../settings/hooks';

const CHART_HEIGHT = 72;
const MIN_BAR_HEIGHT = 3;

function Bar({ amount, maxAmount, className }) {
  const height = maxAmount > 0 ? (CHART_HEIGHT * Number(amount)) / maxAmount : 0;
  const background = Number(amount) > 0 ? className : 'bg-track-inverse';

  return (
    <View
      className={`w-3.5 rounded-[5px] ${background}`}
      style={{ height: Math.max(height, MIN_BAR_HEIGHT) }}
    />
  );
}

/** Income beside expense for each month. A press on a month shows that month. */
export function MonthChart({ monthlyTotals, selectedMonth, onSelectMonth }) {
  const { t } = useTranslation();
  const { formatMonth, formatMoney } = useFormatters();
  const maxAmount = Math.max(
    ...monthlyTotals.flatMap(({ income, expense }) => [Number(income), Number(expense)]),
  );

  return (
    <View className="-mx-2 flex-row">
      {monthlyTotals.map(({ month, currency, income, expense }) => (
        <Touchable
          key={month}
          aria-label={t('finances:chartMonth', {
            month: formatMonth(month, 'withYear'),
            income: formatMoney(income, currency),
            expense: formatMoney(expense, currency),
          })}
          aria-selected={month === selectedMonth}
          onPress={() => onSelectMonth(month)}
          className="flex-1 items-center gap-1.5"
        >
          <View className="flex-row items-end gap-[3px]" style={{ height: CHART_HEIGHT }}>
            <Bar amount={income} maxAmount={maxAmount} className="bg-accent" />
            <Bar amount={expense} maxAmount={maxAmount} className="bg-input-outline" />
          </View>
          <Text
            variant="micro"
            weight={month === selectedMonth ? 'bold' : 'medium'}
            color={month === selectedMonth ? 'onSurfaceInverse' : 'onSurfaceInverseMuted'}
            maxFontSizeMultiplier={1.3}
          >
            {formatMonth(month, 'short')}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
