import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DetailHeader } from '../../components/DetailHeader';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { NotesSection } from '../../components/NotesSection';
import { Screen, ScrollContent } from '../../components/Screen';
import { SyncNotice } from '../../components/SyncNotice';
import { useRecord } from '../../sync/hooks';
import { ClientEventsSection } from '../agenda/ClientEventsSection';
import { ClientChatsSection } from '../chat/ClientChatsSection';
import { ClientContractsSection } from '../contracts/ClientContractsSection';
import { ClientFinancesSection } from '../finances/ClientFinancesSection';
import { ClientProjectsSection } from '../projects/ClientProjectsSection';
import { ClientActions } from './ClientActions';
import { ClientSummary } from './ClientSummary';
import { ContactsSection } from './ContactsSection';

export function ClientDetailScreen() {
  const { t } = useTranslation();
  const client = useRecord('clients', useLocalSearchParams().id);
  if (!client) return <MissingRecordScreen />;

  return (
    <Screen>
      <DetailHeader type="clients" record={client} deleteLabel={t('clients:detail.delete')} />
      <SyncNotice />
      <ScrollContent>
        <ClientSummary client={client} />
        <ClientActions client={client} />
        <NotesSection notes={client.notes} />
        <ContactsSection clientId={client.id} />
        <ClientProjectsSection clientId={client.id} />
        <ClientContractsSection clientId={client.id} />
        <ClientChatsSection clientId={client.id} />
        <ClientEventsSection clientId={client.id} />
        <ClientFinancesSection clientId={client.id} />
      </ScrollContent>
    </Screen>
  );
}
