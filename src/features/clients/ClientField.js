import Plus from 'lucide-react-native/icons/plus';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PickerField } from '../../components/form/PickerField';
import { requiredName } from '../../components/form/schemas';
import { useRecord } from '../../sync/hooks';
import { useRuntime } from '../../sync/RuntimeContext';
import { CLIENTS_BY_NAME } from './clientIndexes';
import { filterClients, getClientSortKey } from './clientList';

/** A row of a RowGroup that edits `clientId`. Typing a new name offers to create that client. */
export function ClientField({ isRequired = false }) {
  const { t } = useTranslation();
  const { records, mutations } = useRuntime();
  const client = useRecord('clients', useWatch({ name: 'clientId' }));

  function listOptions(query) {
    const clients = filterClients(records.getSorted(CLIENTS_BY_NAME), query);
    const options = clients.map(({ id, name, company }) => ({
      value: id,
      label: name,
      description: company,
    }));
    const { success: isValidName, data: name } = requiredName.safeParse(query);

    if (!isValidName) {
      return isRequired ? options : [{ value: null, label: t('clients:picker.none') }, ...options];
    }
    const sortKey = getClientSortKey({ name });
    if (clients.some((match) => getClientSortKey(match) === sortKey)) return options;
    const createOption = {
      value: 'create',
      icon: Plus,
      label: t('clients:picker.create', { name }),
      createValue: () => mutations.createRecord('clients', { name }),
    };
    return [...options, createOption];
  }

  return (
    <PickerField
      name="clientId"
      label={t('common:fields.client')}
      valueLabel={client?.name}
      placeholder={isRequired ? t('common:fields.choose') : undefined}
      searchHint={t('clients:picker.hint')}
      listOptions={listOptions}
    />
  );
}
