import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RecordSection } from '../../components/RecordSection';
import { Text } from '../../components/Text';
import { openNewRecordForm } from '../../navigation/navigation';
import { useFormatters } from '../../settings/hooks';
import { useRecordGroup } from '../../sync/hooks';
import { getTotalsByCurrency, sortByLatest, TRANSACTION_TYPES } from './totals';
import { TRANSACTIONS_BY_CLIENT } from './transactionIndexes';
import { TransactionRow } from './TransactionRow';

function TotalsRow({ transactions }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  return (
    <View className="flex-row flex-wrap gap-x-8 gap-y-2 p-4">
      {TRANSACTION_TYPES.map((type) => (
        <View key={type} accessible>
          <Text variant="caption" color="textMuted">
            {t(`finances:types.${type}`)}
          </Text>
          {getTotalsByCurrency(transactions).map((totals) => (
            <Text
              key={totals.currency}
              variant="cardTitle"
              color={type === 'income' ? 'success' : 'text'}
            >
              {formatMoney(totals[type], totals.currency)}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

export function ClientFinancesSection({ clientId }) {
  const { t } = useTranslation();
  const transactions = useRecordGroup(TRANSACTIONS_BY_CLIENT, clientId);

  return (
    <RecordSection
      title={t('finances:title')}
      summary={<TotalsRow transactions={transactions} />}
      items={sortByLatest(transactions)}
      renderRow={(transaction) => <TransactionRow showsDate transaction={transaction} />}
      addLabel={t('finances:addEntry')}
      onAdd={() => openNewRecordForm('transactions', { clientId })}
    />
  );
}
