import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../settings/hooks';
import { useRecordQuery } from '../../sync/hooks';
import { MonthChart } from './MonthChart';
import { listMonthlyTotals } from './transactionIndexes';

const MAX_BALANCE_FONT_SIZE = 40;
// The page margins and the card's padding, and the average width of a figure for its font size.
const HORIZONTAL_SPACE = 64;
const CHARACTER_WIDTH_RATIO = 0.58;

function CurrencySwitch({ currencies, currency, onChange }) {
  return (
    <View className="-my-2.5 -mr-1 flex-1 flex-row flex-wrap justify-end">
      {currencies.map((code) => (
        <Touchable
          key={code}
          aria-selected={code === currency}
          onPress={() => onChange(code)}
          className="min-h-11 justify-center"
        >
          <View
            className={`rounded-full px-2.5 py-1.5 ${code === currency ? 'bg-accent' : 'bg-transparent'}`}
          >
            <Text variant="badge" color={code === currency ? 'onAccent' : 'onSurfaceInverse'}>
              {code}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

function Subtotal({ label, text, color }) {
  return (
    <View accessible>
      <Text variant="caption" color="onSurfaceInverseMuted">
        {label}
      </Text>
      <Text variant="rowTitle" weight="bold" color={color} isTabular>
        {text}
      </Text>
    </View>
  );
}

export function BalanceCard({ month, currency, currencies, onSelectMonth, onSelectCurrency }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { width } = useWindowDimensions();
  const monthlyTotals = useRecordQuery(
    ['transactions'],
    (records) => listMonthlyTotals(records, month, currency),
    [month, currency],
  );
  const { income, expense, balance } = monthlyTotals.at(-1);
  const balanceText = formatMoney(balance, currency);
  const fontSize = Math.min(
    MAX_BALANCE_FONT_SIZE,
    (width - HORIZONTAL_SPACE) / (balanceText.length * CHARACTER_WIDTH_RATIO),
  );

  return (
    <Card tone="inverse">
      <View className="min-h-6 flex-row items-center gap-3">
        <Text variant="caption" color="onSurfaceInverseMuted">
          {t('finances:balance')}
        </Text>
        {currencies.length > 1 && (
          <CurrencySwitch currencies={currencies} currency={currency} onChange={onSelectCurrency} />
        )}
      </View>
      <Text
        testID="balance"
        variant="display"
        color="onSurfaceInverse"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: MAX_BALANCE_FONT_SIZE + 10 }}
      >
        {balanceText}
      </Text>
      <View className="mb-4 mt-1 flex-row flex-wrap gap-x-7 gap-y-1">
        <Subtotal
          label={t('finances:types.income')}
          text={formatMoney(income, currency)}
          color="accent"
        />
        <Subtotal
          label={t('finances:types.expense')}
          text={formatMoney(expense, currency)}
          color="onSurfaceInverse"
        />
      </View>
      <MonthChart
        monthlyTotals={monthlyTotals}
        selectedMonth={month}
        onSelectMonth={onSelectMonth}
      />
    </Card>
  );
}
