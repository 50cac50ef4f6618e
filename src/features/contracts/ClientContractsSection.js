import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordSection } from '../../components/RecordSection';
import { openNewRecordForm } from '../../navigation/navigation';
import { useToday } from '../../settings/hooks';
import { useRecordGroup } from '../../sync/hooks';
import { CONTRACTS_BY_CLIENT } from './contractIndexes';
import { sortByRelevance } from './contractList';
import { ContractRow } from './ContractRow';

export function ClientContractsSection({ clientId }) {
  const { t } = useTranslation();
  const today = useToday();
  const contracts = useRecordGroup(CONTRACTS_BY_CLIENT, clientId);
  const sortedContracts = useMemo(() => sortByRelevance(contracts, today), [contracts, today]);

  return (
    <RecordSection
      title={t('contracts:title')}
      items={sortedContracts}
      renderRow={(contract) => <ContractRow contract={contract} />}
      addLabel={t('contracts:add')}
      onAdd={() => openNewRecordForm('contracts', { clientId })}
    />
  );
}
