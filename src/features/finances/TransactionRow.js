import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { memo } from 'react';
import { View } from 'react-native';

import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { UnsyncedIcon } from '../../components/UnsyncedIcon';
import { openRecord } from '../../navigation/navigation';
import { useFormatters, useToday } from '../../settings/hooks';
import { useIsUnsynced, useRecord } from '../../sync/hooks';

/** With `showsDate`, the date replaces the client's name. */
export const TransactionRow = memo(function TransactionRow({ transaction, showsDate = false }) {
  const { formatMoney, formatDate } = useFormatters();
  const today = useToday();
  const { id, type, amount, currency, category, date, note } = transaction;
  const client = useRecord('clients', transaction.clientId);
  const isUnsynced = useIsUnsynced('transactions', id);
  const isIncome = type === 'income';
  const details = showsDate ? [formatDate(date, 'short', today), note] : [note, client?.name];

  return (
    <ListRow
      leading={
        <IconCircle
          icon={isIncome ? ArrowDownLeft : ArrowUpRight}
          tone={isIncome ? 'success' : 'neutral'}
        />
      }
      title={category}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        <View className="flex-row items-center gap-2">
          {isUnsynced && <UnsyncedIcon />}
          <Text weight="bold" color={isIncome ? 'success' : 'text'} isTabular>
            {formatMoney(isIncome ? amount : `-${amount}`, currency, { signed: true })}
          </Text>
        </View>
      }
      onPress={() => openRecord('transactions', id)}
    />
  );
});
