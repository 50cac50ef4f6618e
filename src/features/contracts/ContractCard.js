import Paperclip from 'lucide-react-native/icons/paperclip';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { UnsyncedIcon } from '../../components/UnsyncedIcon';
import { openRecord } from '../../navigation/navigation';
import { useFormatters, useToday } from '../../settings/hooks';
import { useIsUnsynced, useRecord } from '../../sync/hooks';
import { useQueuedFileIds } from '../attachments/hooks';
import { getElapsedPercent } from './contractStatus';
import { ContractStatusBadge } from './ContractStatusBadge';
import { useContractStatus, useEndDescriber } from './hooks';

function FileCount({ count }) {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center gap-1">
      <Icon icon={Paperclip} color="textMuted" size={14} />
      <Text variant="caption" color="textMuted" aria-label={t('contracts:fileCount', { count })}>
        {count}
      </Text>
    </View>
  );
}

export const ContractCard = memo(function ContractCard({ contract }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const today = useToday();
  const describeEnd = useEndDescriber();
  const client = useRecord('clients', contract.clientId);
  const queuedFileIds = useQueuedFileIds(contract.id);
  const isUnsynced = useIsUnsynced('contracts', contract.id) || queuedFileIds.length > 0;
  const { color } = useContractStatus(contract);
  const fileCount = new Set([...contract.attachmentIds, ...queuedFileIds]).size;
  const amount = formatMoney(contract.amount, contract.currency);

  return (
    <Card className="mb-2.5" onPress={() => openRecord('contracts', contract.id)}>
      <View className="flex-row items-start gap-3">
        <Text variant="rowTitle" numberOfLines={2} className="flex-1">
          {contract.title}
        </Text>
        <ContractStatusBadge contract={contract} />
      </View>
      <View className="flex-row">
        <Text variant="caption" color="textMuted" numberOfLines={1} className="shrink">
          {client?.name ?? t('contracts:noClient')}
        </Text>
        <Text
          variant="caption"
          color="textMuted"
          isTabular
          className="shrink-0"
        >{`\u00a0· ${amount}`}</Text>
      </View>
      <ProgressBar
        percent={getElapsedPercent(contract, today)}
        label={t('contracts:elapsed')}
        color={color}
        className="my-2.5"
      />
      <View className="flex-row items-center gap-2.5">
        <Text variant="caption" color="textMuted" className="flex-1">
          {describeEnd(contract, { hasCountdown: true })}
        </Text>
        {isUnsynced && <UnsyncedIcon />}
        {fileCount > 0 && <FileCount count={fileCount} />}
      </View>
    </Card>
  );
});
