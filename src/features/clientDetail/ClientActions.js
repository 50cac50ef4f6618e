import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDialogs } from '../../components/DialogProvider';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { showToast } from '../../components/ToastHost';
import { Touchable } from '../../components/Touchable';
import { useOpenUrl } from '../../components/useOpenUrl';
import { formatPhone } from '../../lib/phone';
import { openNewRecordForm, openRecordForm } from '../../navigation/navigation';
import { useRecordGroup } from '../../sync/hooks';
import { useOpenChat } from '../chat/useOpenChat';
import { CONTACTS_BY_CLIENT, sortByName } from '../clients/clientIndexes';
import { buildCallUrl, buildEmailUrl } from './contactUrls';

function ActionTile({ icon, label, onPress }) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="min-h-16 flex-1 items-center justify-center gap-1.5 rounded-[18px] bg-surface px-1 py-2"
    >
      <Icon icon={icon} />
      <Text variant="badge" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ClientActions({ client }) {
  const { t } = useTranslation();
  const { chooseOption } = useDialogs();
  const openUrl = useOpenUrl();
  const openChat = useOpenChat();
  const contacts = useRecordGroup(CONTACTS_BY_CLIENT, client.id);

  /** Resolves to the client or the contact to reach by `field`, and asks if there are several. */
  async function chooseRecipient(field, title) {
    const reachableContacts = sortByName(contacts).filter((contact) => contact[field]);
    const hasOwnValue =
      client[field] && !contacts.some((contact) => contact[field] === client[field]);
    const recipients = hasOwnValue ? [client, ...reachableContacts] : reachableContacts;
    if (recipients.length === 0) {
      const onPress = () => openRecordForm('clients', client.id);
      showToast(t(`clients:detail.missing.${field}`), { label: t('common:actions.add'), onPress });
    }
    if (recipients.length <= 1) return recipients[0];

    const options = recipients.map((record) => ({
      value: record,
      label: record.name,
      description: field === 'phone' ? formatPhone(record.phone) : record.email,
    }));
    return chooseOption({ title, options });
  }

  async function startCall() {
    const recipient = await chooseRecipient('phone', t('clients:detail.call'));
    if (recipient) openUrl(buildCallUrl(recipient.phone));
  }

  async function startChat() {
    const recipient = await chooseRecipient('phone', t('clients:detail.chat'));
    if (recipient) openChat(recipient === client ? { client } : { contact: recipient });
  }

  async function writeEmail() {
    const recipient = await chooseRecipient('email', t('clients:detail.email'));
    if (recipient) openUrl(buildEmailUrl(recipient.email));
  }

  return (
    <View className="flex-row gap-2">
      <ActionTile icon={Phone} label={t('clients:detail.call')} onPress={startCall} />
      <ActionTile icon={MessageCircle} label={t('clients:detail.chat')} onPress={startChat} />
      <ActionTile icon={Mail} label={t('clients:detail.email')} onPress={writeEmail} />
      <ActionTile
        icon={CalendarPlus}
        label={t('clients:detail.schedule')}
        onPress={() => openNewRecordForm('events', { clientId: client.id })}
      />
    </View>
  );
}
