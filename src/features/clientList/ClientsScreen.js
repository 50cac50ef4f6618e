import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '../../components/AddButton';
import { EmptyState, NoMatchState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { SyncNotice } from '../../components/SyncNotice';
import { openNewRecordForm } from '../../navigation/navigation';
import { useSortedRecords } from '../../sync/hooks';
import { CLIENTS_BY_NAME } from '../clients/clientIndexes';
import { filterClients, groupClientsByInitial } from '../clients/clientList';
import { ClientRow } from './ClientRow';

function renderClientRow(client) {
  return <ClientRow client={client} />;
}

function openImport() {
  router.push('/clients/import');
}

function EmptyClientList({ query }) {
  const { t } = useTranslation();
  const name = query.trim();

  if (name) {
    const onPress = () => openNewRecordForm('clients', { name });
    return <NoMatchState query={name} action={{ label: t('clients:list.addAsClient'), onPress }} />;
  }
  return (
    <EmptyState
      icon={Users}
      title={t('clients:empty.title')}
      message={t('clients:empty.message')}
      action={{ label: t('clients:empty.add'), onPress: () => openNewRecordForm('clients') }}
      secondaryAction={{ label: t('clients:empty.import'), onPress: openImport }}
    />
  );
}

export function ClientsScreen() {
  const { t } = useTranslation();
  const clients = useSortedRecords(CLIENTS_BY_NAME);
  const [query, setQuery] = useState('');
  const sections = useMemo(
    () => groupClientsByInitial(filterClients(clients, query)),
    [clients, query],
  );

  return (
    <Screen>
      <ScreenHeader
        eyebrow={t('common:recordCounts.clients', { count: clients.length })}
        title={t('common:tabs.clients')}
      >
        <IconButton icon={FileUp} label={t('clients:list.import')} onPress={openImport} />
      </ScreenHeader>
      <SyncNotice />
      {(clients.length > 0 || query !== '') && (
        <SearchField
          className="mx-4 mb-1"
          placeholder={t('clients:list.filter')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <GroupedList
        hasTabBar
        scrollResetKey={query}
        sections={sections}
        renderRow={renderClientRow}
        empty={<EmptyClientList query={query} />}
      />
      <AddButton label={t('clients:form.newTitle')} onPress={() => openNewRecordForm('clients')} />
    </Screen>
  );
}
