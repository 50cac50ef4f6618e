import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { UnsyncedIcon } from '../../components/UnsyncedIcon';
import { formatPhone } from '../../lib/phone';
import { openRecord } from '../../navigation/navigation';
import { useToday } from '../../settings/hooks';
import { useIsUnsynced, useRecordQuery } from '../../sync/hooks';
import { CONTRACTS_BY_CLIENT, isContractRenewed } from '../contracts/contractIndexes';
import { getContractStatus } from '../contracts/contractStatus';
import { PROJECTS_BY_CLIENT } from '../projects/projectIndexes';

function hasExpiringContract(records, clientId, today) {
  return records
    .getGroup(CONTRACTS_BY_CLIENT, clientId)
    .some(
      (contract) =>
        getContractStatus(contract, today) === 'expiring' &&
        !isContractRenewed(records, contract.id),
    );
}

export const ClientRow = memo(function ClientRow({ client }) {
  const { t } = useTranslation();
  const today = useToday();
  const { id } = client;
  const isUnsynced = useIsUnsynced('clients', id);
  const projectCount = useRecordQuery(
    ['projects'],
    (records) => records.getGroup(PROJECTS_BY_CLIENT, id).length,
    [id],
  );
  const isContractExpiring = useRecordQuery(
    ['contracts'],
    (records) => hasExpiringContract(records, id, today),
    [id, today],
  );

  function getSubtitle() {
    if (isUnsynced) return t('sync:savedOnPhone');
    if (projectCount === 0) return client.company ?? client.email ?? formatPhone(client.phone);
    const projectsText = t('common:recordCounts.projects', { count: projectCount });
    return [projectsText, client.company].filter(Boolean).join(' · ');
  }

  function renderTrailing() {
    if (isUnsynced) return <UnsyncedIcon />;
    if (!isContractExpiring) return undefined;
    return <Badge tone="warning" label={t('clients:list.contractEnding')} />;
  }

  return (
    <ListRow
      leading={<Avatar name={client.name} />}
      title={client.name}
      subtitle={getSubtitle()}
      trailing={renderTrailing()}
      onPress={() => openRecord('clients', id)}
    />
  );
});
