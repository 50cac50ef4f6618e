import { useTranslation } from 'react-i18next';

import { PickerSheet } from '../../components/PickerSheet';
import { cacheByRecord } from '../../lib/cacheByRecord';
import { normalizeText, splitQuery } from '../../lib/text';
import { useSortedRecords } from '../../sync/hooks';
import { defineSortedIndex } from '../../sync/indexes';
import { useRuntime } from '../../sync/RuntimeContext';

const getNormalizedName = cacheByRecord((contact) => normalizeText(contact.name));

const CONTACTS_BY_NAME = defineSortedIndex({ type: 'contacts', getSortKey: getNormalizedName });

/** A searchable sheet of the team's contacts. `onSelect` receives the contact. */
export function ContactPicker({ title, requiresPhone = false, onSelect, onClose }) {
  const { t } = useTranslation();
  const { records } = useRuntime();
  const contacts = useSortedRecords(CONTACTS_BY_NAME);

  function listOptions(query) {
    const words = splitQuery(query);
    return contacts
      .filter((contact) => contact.phone || !requiresPhone)
      .filter((contact) => words.every((word) => getNormalizedName(contact).includes(word)))
      .map((contact) => ({
        value: contact.id,
        label: contact.name,
        description: records.getRecord('clients', contact.clientId)?.name,
        contact,
      }));
  }

  return (
    <PickerSheet
      title={title}
      placeholder={t('chat:searchContacts')}
      listOptions={listOptions}
      onSelect={({ contact }) => {
        onClose();
        onSelect(contact);
      }}
      onClose={onClose}
    />
  );
}
