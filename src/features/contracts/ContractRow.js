import FileText from 'lucide-react-native/icons/file-text';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { openRecord } from '../../navigation/navigation';
import { useFormatters, useToday } from '../../settings/hooks';
import { useRecord } from '../../sync/hooks';
import { ENDING_WINDOW_DAYS } from './contractIndexes';
import { countDaysLeft } from './contractStatus';
import { useContractStatus, useEndDescriber } from './hooks';

/**
 * A row with the end date, the amount and the status. With `showsClient` it names the client
 * instead, and counts the days to an end that is near.
 */
export const ContractRow = memo(function ContractRow({ contract, showsClient = false }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const describeEnd = useEndDescriber();
  const client = useRecord('clients', showsClient ? contract.clientId : null);
  const count = countDaysLeft(contract, useToday());
  const { status, label, tone } = useContractStatus(contract);

  const isEnding = status !== 'renewed' && count >= 0 && count <= ENDING_WINDOW_DAYS;
  const countdown = count === 0 ? t('common:dates.today') : t('contracts:dayCount', { count });
  const badge = showsClient && isEnding ? { label: countdown, tone: 'warning' } : { label, tone };
  const terms = `${describeEnd(contract)} · ${formatMoney(contract.amount, contract.currency)}`;

  return (
    <ListRow
      leading={<IconCircle icon={FileText} tone={badge.tone} />}
      title={contract.title}
      subtitle={client?.name ?? terms}
      lineCount={2}
      trailing={<Badge {...badge} />}
      onPress={() => openRecord('contracts', contract.id)}
    />
  );
});
