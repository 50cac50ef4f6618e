import { useTranslation } from 'react-i18next';

import { RecordSection } from '../../components/RecordSection';
import { useRecordQuery } from '../../sync/hooks';
import { CONTACTS_BY_CLIENT } from '../clients/clientIndexes';
import { CONVERSATIONS_BY_CONTACT, sortByRecency } from './chatIndexes';
import { ConversationRow } from './ConversationRow';

function listClientConversations(records, clientId) {
  const conversations = records
    .getGroup(CONTACTS_BY_CLIENT, clientId)
    .flatMap((contact) => records.getGroup(CONVERSATIONS_BY_CONTACT, contact.id));
  return sortByRecency(conversations);
}

/** The conversations with a client's contacts, or nothing when there are none. */
export function ClientChatsSection({ clientId }) {
  const { t } = useTranslation();
  const conversations = useRecordQuery(
    ['contacts', 'conversations'],
    (records) => listClientConversations(records, clientId),
    [clientId],
  );

  return (
    <RecordSection
      title={t('chat:list.title')}
      items={conversations}
      renderRow={(conversation) => <ConversationRow conversation={conversation} />}
    />
  );
}
