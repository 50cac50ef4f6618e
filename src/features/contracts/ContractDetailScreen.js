import { useLocalSearchParams } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { DetailHeader } from '../../components/DetailHeader';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { Screen, ScrollContent } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SyncNotice } from '../../components/SyncNotice';
import { openNewRecordForm, openRecord, openRecordForm } from '../../navigation/navigation';
import { useRecord, useRecordGroup } from '../../sync/hooks';
import { ContractFilesSection } from './ContractFilesSection';
import { RENEWALS_BY_CONTRACT } from './contractIndexes';
import { ContractRow } from './ContractRow';
import { ContractSummary } from './ContractSummary';
import { useContractStatus } from './hooks';
import { useReminderDescriber } from './useReminderDescriber';

function PeriodSection({ title, contracts }) {
  if (contracts.length === 0) return null;

  return (
    <Section title={title}>
      <RowGroup>
        {contracts.map((contract) => (
          <ContractRow key={contract.id} contract={contract} />
        ))}
      </RowGroup>
    </Section>
  );
}

function ClientLinkRow({ contract }) {
  const { t } = useTranslation();
  const client = useRecord('clients', contract.clientId);

  return client ? (
    <ListRow
      leading={<Avatar name={client.name} />}
      title={client.name}
      subtitle={t('common:fields.client')}
      onPress={() => openRecord('clients', client.id)}
    />
  ) : (
    <ListRow
      leading={<IconCircle icon={UserX} tone="neutral" />}
      title={t('contracts:noClient')}
      onPress={() => openRecordForm('contracts', contract.id)}
    />
  );
}

function ReminderRow({ contract, isRenewed }) {
  const { t } = useTranslation();
  const describeReminder = useReminderDescriber();
  const count = contract.reminderDays;
  const title =
    count === 0 ? t('contracts:reminder.lastDay') : t('contracts:reminder.daysBefore', { count });

  return (
    <ListRow
      leading={<IconCircle icon={isRenewed ? BellOff : Bell} tone="neutral" />}
      title={isRenewed ? t('contracts:reminder.none') : title}
      subtitle={isRenewed ? t('contracts:reminder.renewed') : describeReminder(contract)}
      lineCount={2}
    />
  );
}

function ContractDetail({ contract }) {
  const { t } = useTranslation();
  const { status } = useContractStatus(contract);
  const renewals = useRecordGroup(RENEWALS_BY_CONTRACT, contract.id);
  const previousContract = useRecord('contracts', contract.renewedFromId);
  const isRenewed = status === 'renewed';

  return (
    <Screen>
      <DetailHeader type="contracts" record={contract} deleteLabel={t('contracts:detail.delete')} />
      <SyncNotice />
      <ScrollContent>
        <ContractSummary contract={contract} />
        {!isRenewed && (
          <Button
            icon={RefreshCw}
            tone={status === 'active' ? 'surface' : 'accent'}
            label={t('contracts:detail.renew')}
            className="mt-2.5"
            onPress={() => openNewRecordForm('contracts', { renewedFromId: contract.id })}
          />
        )}
        <PeriodSection title={t('contracts:detail.nextPeriod')} contracts={renewals} />
        <ContractFilesSection contract={contract} />
        <Section title={t('contracts:detail.details')}>
          <RowGroup>
            <ClientLinkRow contract={contract} />
            <ReminderRow contract={contract} isRenewed={isRenewed} />
          </RowGroup>
        </Section>
        <PeriodSection
          title={t('contracts:detail.previousPeriod')}
          contracts={previousContract ? [previousContract] : []}
        />
      </ScrollContent>
    </Screen>
  );
}

export function ContractDetailScreen() {
  const contract = useRecord('contracts', useLocalSearchParams().id);
  return contract ? <ContractDetail contract={contract} /> : <MissingRecordScreen />;
}
