import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { PickerSheet } from '../../components/PickerSheet';
import { useToday } from '../../settings/hooks';
import { useRuntime } from '../../sync/RuntimeContext';
import { findContracts } from './contractList';
import { useEndDescriber } from './hooks';

// Each option formats a date. Typing narrows a longer list.
const MAX_OPTION_COUNT = 100;

/** Lists the contracts, those of `clientId` first. With `onCreate`, it also offers a new one. */
export function ContractPickerSheet({ title, clientId, onSelect, onCreate, onClose }) {
  const { t } = useTranslation();
  const { records } = useRuntime();
  const today = useToday();
  const describeEnd = useEndDescriber();

  function buildOption(contract) {
    const clientName = records.getRecord('clients', contract.clientId)?.name;
    const description = [clientName, describeEnd(contract)].filter(Boolean).join(' · ');
    return { value: contract.id, label: contract.title, description, contract };
  }

  function listOptions(query) {
    const contracts = findContracts(records, { query, clientId, today });
    const options = contracts.slice(0, MAX_OPTION_COUNT).map(buildOption);
    if (!onCreate || query.trim()) return options;
    return [{ value: 'create', icon: Plus, label: t('contracts:form.newTitle') }, ...options];
  }

  return (
    <PickerSheet
      title={title}
      placeholder={t('contracts:picker.hint')}
      listOptions={listOptions}
      onSelect={({ contract }) => (contract ? onSelect(contract) : onCreate())}
      onClose={onClose}
    />
  );
}
