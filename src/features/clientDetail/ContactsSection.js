import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { RecordSection } from '../../components/RecordSection';
import { formatPhone } from '../../lib/phone';
import { openNewRecordForm, openRecord } from '../../navigation/navigation';
import { useIsUnsynced, useRecordGroup } from '../../sync/hooks';
import { useOpenChat } from '../chat/useOpenChat';
import { CONTACTS_BY_CLIENT, sortByName } from '../clients/clientIndexes';

function ContactRow({ contact }) {
  const { t } = useTranslation();
  const isUnsynced = useIsUnsynced('contacts', contact.id);
  const openChat = useOpenChat();
  const summary = contact.role ?? (contact.phone ? formatPhone(contact.phone) : contact.email);

  return (
    <ListRow
      leading={<Avatar name={contact.name} />}
      title={contact.name}
      subtitle={isUnsynced ? t('sync:savedOnPhone') : summary}
      trailingControl={
        contact.phone && (
          <Button
            isSmall
            tone="neutral"
            label={t('clients:detail.openChat')}
            aria-label={t('clients:detail.openChatWith', { name: contact.name })}
            onPress={() => openChat({ contact })}
          />
        )
      }
      onPress={() => openRecord('contacts', contact.id)}
    />
  );
}

export function ContactsSection({ clientId }) {
  const { t } = useTranslation();
  const contacts = useRecordGroup(CONTACTS_BY_CLIENT, clientId);

  return (
    <RecordSection
      title={t('clients:detail.contacts')}
      items={sortByName(contacts)}
      renderRow={(contact) => <ContactRow contact={contact} />}
      addLabel={t('clients:detail.addContact')}
      onAdd={() => openNewRecordForm('contacts', { clientId })}
    />
  );
}
