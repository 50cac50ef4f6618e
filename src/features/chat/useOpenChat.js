import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '../../components/DialogProvider';
import { getErrorMessageKey } from '../../components/errorMessages';
import { useOpenUrl } from '../../components/useOpenUrl';
import { getDigits, normalizePhone } from '../../lib/phone';
import { openRecord, openRecordForm } from '../../navigation/navigation';
import { useLocaleSettings } from '../../settings/hooks';
import { useRuntime } from '../../sync/RuntimeContext';
import { CONVERSATIONS_BY_CONTACT, CONVERSATIONS_BY_PHONE, sortByRecency } from './chatIndexes';
import { useWhatsAppStatus } from './hooks';

/** Returns `openWhatsAppApp(phone)`. Without that app, the link opens WhatsApp's web page. */
function useOpenWhatsAppApp() {
  const openUrl = useOpenUrl();
  return (phone) => openUrl(`https://wa.me/${getDigits(phone)}`);
}

/** Returns the props of an "Open in WhatsApp" button, or null without a `phone`. */
export function useWhatsAppAppAction(phone) {
  const { t } = useTranslation();
  const openWhatsAppApp = useOpenWhatsAppApp();
  return phone ? { label: t('chat:openWhatsApp'), onPress: () => openWhatsAppApp(phone) } : null;
}

function findConversation(records, contact, phone) {
  const linkedConversations = contact ? records.getGroup(CONVERSATIONS_BY_CONTACT, contact.id) : [];
  const [conversation] = sortByRecency(linkedConversations);
  return conversation ?? records.getGroup(CONVERSATIONS_BY_PHONE, phone)[0];
}

async function createConversation({ api, records, mutations, sync }, { type, id, phoneRegion }) {
  if (mutations.isUnsynced(type, id)) await sync.run();
  const body = type === 'contacts' ? { contactId: id } : { clientId: id, phoneRegion };
  const conversation = await api.request('POST', '/conversations', { body });
  await records.putServerRecord('conversations', conversation);
  return conversation;
}

/**
 * Returns the async `openChat({ contact })` or `openChat({ client })`. It opens the conversation,
 * creating it if needed, and falls back to the WhatsApp app when that is not possible.
 */
export function useOpenChat() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { confirm } = useDialogs();
  const { regionCode } = useLocaleSettings();
  const whatsAppStatus = useWhatsAppStatus();
  const openWhatsAppApp = useOpenWhatsAppApp();
  const isCreatingRef = useRef(false);

  async function offerToEditPhone(type, { id, name }) {
    const isConfirmed = await confirm({
      title: t('chat:open.noPhoneTitle'),
      message: t('chat:open.noPhoneMessage', { name }),
      confirmLabel: t('chat:open.editPhone'),
    });
    if (isConfirmed) openRecordForm(type, id);
  }

  async function offerWhatsAppApp(phone, error) {
    const isConfirmed = await confirm({
      title: t('chat:open.failedTitle'),
      message: t(getErrorMessageKey(error)),
      confirmLabel: t('chat:openWhatsApp'),
    });
    if (isConfirmed) await openWhatsAppApp(phone);
  }

  return async function openChat({ contact, client }) {
    const [type, record] = contact ? ['contacts', contact] : ['clients', client];
    const phone = normalizePhone(record.phone, regionCode);
    if (phone && whatsAppStatus === 'disconnected') return openWhatsAppApp(phone);
    const conversation = findConversation(runtime.records, contact, phone);
    if (conversation) return openRecord('conversations', conversation.id);
    if (!phone) return offerToEditPhone(type, record);
    if (isCreatingRef.current) return;

    isCreatingRef.current = true;
    try {
      const request = { type, id: record.id, phoneRegion: regionCode?.match(/^[A-Z]{2}$/)?.[0] };
      openRecord('conversations', (await createConversation(runtime, request)).id);
    } catch (error) {
      if (error.code === 'phone_invalid') await offerToEditPhone(type, record);
      else await offerWhatsAppApp(phone, error);
    } finally {
      isCreatingRef.current = false;
    }
  };
}
