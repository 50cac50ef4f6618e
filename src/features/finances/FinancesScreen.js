import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import Wallet from 'lucide-react-native/icons/wallet';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipOptions } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { useDefaultCurrency } from '../../components/form/moneyFields';
import { GroupedList } from '../../components/GroupedList';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SyncNotice } from '../../components/SyncNotice';
import { getMonth, getMonthRange } from '../../lib/dates';
import { openNewRecordForm } from '../../navigation/navigation';
import { useFormatters, useToday } from '../../settings/hooks';
import { useRecordGroup, useRecordQuery, useTeam } from '../../sync/hooks';
import { useShareMonth } from '../exports/useShareMonth';
import { BalanceCard } from './BalanceCard';
import { CategoryRow } from './CategoryRow';
import { MonthSwitch } from './MonthSwitch';
import { getCategoryTotals, groupByDate, TRANSACTION_TYPES } from './totals';
import { listCurrencies, TRANSACTIONS_BY_MONTH } from './transactionIndexes';
import { TransactionRow } from './TransactionRow';

function renderRow(item, { rowType, key, currency }) {
  if (rowType === 'category') return <CategoryRow total={item} type={key} currency={currency} />;
  return <TransactionRow transaction={item} />;
}

function showMonth(month) {
  router.setParams({ month });
}

function useSections(transactions, view, currency) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return useMemo(() => {
    if (view === 'entries') {
      return groupByDate(transactions).map(([date, items]) => ({
        key: date,
        title: formatDate(date, 'long'),
        items,
      }));
    }
    return TRANSACTION_TYPES.map((type) => ({
      key: type,
      rowType: 'category',
      currency,
      title: `${t(`finances:types.${type}`)} · ${currency}`,
      items: getCategoryTotals(transactions, { type, currency }),
    })).filter((section) => section.items.length > 0);
  }, [transactions, view, currency, formatDate, t]);
}

/** The route's `month` (`YYYY-MM`) defaults to the current one. */
export function FinancesScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const team = useTeam();
  const defaultCurrency = useDefaultCurrency();
  const { month = getMonth(today) } = useLocalSearchParams();
  const [view, setView] = useState('entries');
  const [chosenCurrency, setChosenCurrency] = useState(null);
  const transactions = useRecordGroup(TRANSACTIONS_BY_MONTH, month);
  const currencies = useRecordQuery(['transactions'], (records) => listCurrencies(records, month), [
    month,
  ]);
  const currency = currencies.includes(chosenCurrency)
    ? chosenCurrency
    : (currencies[0] ?? defaultCurrency);
  const sections = useSections(transactions, view, currency);
  const { shareMonth, isSharing } = useShareMonth();

  function openNewEntryForm() {
    const date = month === getMonth(today) ? today : getMonthRange(month).firstDate;
    openNewRecordForm('transactions', { date });
  }

  const header = (
    <View>
      <BalanceCard
        month={month}
        currency={currency}
        currencies={currencies}
        onSelectMonth={showMonth}
        onSelectCurrency={setChosenCurrency}
      />
      {transactions.length > 0 && (
        <View className="-mb-1 mt-2.5 flex-row items-center gap-2">
          <ChipOptions
            value={view}
            onChange={setView}
            options={[
              { value: 'entries', label: t('finances:views.entries') },
              { value: 'categories', label: t('finances:views.categories') },
            ]}
          />
          <View className="flex-1 items-end">
            <IconButton
              icon={Share}
              label={t('finances:shareMonth')}
              disabled={isSharing}
              onPress={() => shareMonth(month)}
            />
          </View>
        </View>
      )}
    </View>
  );

  return (
    <Screen>
      <ScreenHeader hasBackButton eyebrow={team?.name} title={t('finances:title')}>
        <IconButton
          icon={Plus}
          tone="accent"
          label={t('finances:form.newTitle')}
          onPress={openNewEntryForm}
        />
      </ScreenHeader>
      <SyncNotice />
      <MonthSwitch month={month} onChange={showMonth} />
      <GroupedList
        header={header}
        scrollResetKey={month}
        sections={sections}
        renderRow={renderRow}
        empty={
          <EmptyState
            icon={Wallet}
            title={
              transactions.length > 0
                ? t('finances:empty.currencyTitle', { currency })
                : t('finances:empty.title')
            }
            message={t('finances:empty.message')}
            action={{ label: t('finances:addEntry'), onPress: openNewEntryForm }}
          />
        }
      />
    </Screen>
  );
}
