import { useTranslation } from 'react-i18next';

import { RecordField } from '../../components/form/RecordField';
import { useRuntime } from '../../sync/RuntimeContext';
import { CLIENTS_BY_NAME } from './clientIndexes';
import { filterClients } from './clientList';

/** A row of a RowGroup that edits `clientId`. Typing a new name offers to create that client. */
export function ClientField({ isRequired = false }) {
  const { t } = useTranslation();
  const { records } = useRuntime();

  function listMatches(query) {
    return filterClients(records.getSorted(CLIENTS_BY_NAME), query).map((client) => ({
      value: client.id,
      label: client.name,
      description: client.company,
    }));
  }

  return (
    <RecordField
      name="clientId"
      type="clients"
      label={t('common:fields.client')}
      noneLabel={isRequired ? undefined : t('clients:picker.none')}
      searchHint={t('clients:picker.hint')}
      listMatches={listMatches}
    />
  );
}
