import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { useGuardedAction } from '../../../components/useGuardedAction';
import { formatPhone } from '../../../lib/phone';
import { openNewRecordForm } from '../../../navigation/navigation';
import { useRuntime } from '../../../sync/RuntimeContext';
import { ContactPicker } from '../ContactPicker';

/** A saved number links itself to its conversation. A sender who hides it is linked by hand. */
export function UnknownSenderNotice({ conversation: { id, displayName, waPhone } }) {
  const { t } = useTranslation();
  const { api, records } = useRuntime();
  const runGuarded = useGuardedAction();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openContactForm() {
    const name = /\p{L}/u.test(displayName) ? displayName : '';
    openNewRecordForm('contacts', { name, phone: waPhone });
  }

  async function linkContact(contact) {
    const request = { params: { path: { id } }, body: { contactId: contact.id } };
    const conversation = await api.request('PATCH', '/conversations/{id}', request);
    await records.putServerRecord('conversations', conversation);
  }

  return (
    <>
      <Notice
        tone="accentSoft"
        icon={UserPlus}
        message={
          waPhone
            ? t('chat:header.unknownNumber', { phone: formatPhone(waPhone) })
            : t('chat:header.unknownSender')
        }
        action={
          waPhone
            ? { label: t('chat:header.saveContact'), onPress: openContactForm }
            : { label: t('chat:header.linkContact'), onPress: () => setIsPickerOpen(true) }
        }
        className="mx-4 mb-2"
      />
      {isPickerOpen && (
        <ContactPicker
          title={t('chat:header.linkContact')}
          onSelect={(contact) => runGuarded(() => linkContact(contact))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
