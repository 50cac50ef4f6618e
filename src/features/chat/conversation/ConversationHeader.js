import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import MessageSquareDot from 'lucide-react-native/icons/message-square-dot';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { useDialogs } from '../../../components/DialogProvider';
import { IconButton } from '../../../components/IconButton';
import { BackButton } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { useGuardedAction } from '../../../components/useGuardedAction';
import { useOpenUrl } from '../../../components/useOpenUrl';
import { MINUTE_MS } from '../../../lib/dates';
import { formatPhone } from '../../../lib/phone';
import { goBack, openRecord } from '../../../navigation/navigation';
import { useRuntime } from '../../../sync/RuntimeContext';
import { sizes } from '../../../theme/tokens';
import { useCorrespondent } from '../hooks';
import { HOUR_MS } from '../replyWindow';

function Subtitle({ detail, timeLeftMs }) {
  const { t } = useTranslation();
  const isLastHour = timeLeftMs < HOUR_MS;
  const duration = isLastHour
    ? t('chat:header.minutes', { count: Math.ceil(timeLeftMs / MINUTE_MS) })
    : t('chat:header.hours', { count: Math.floor(timeLeftMs / HOUR_MS) });
  const timeToReply = t('chat:header.timeToReply', { duration });
  const textProps = { variant: 'caption', numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

  return (
    <View className="flex-row gap-1">
      {Boolean(detail) && (
        <Text {...textProps} color="textMuted" className="shrink">
          {detail}
        </Text>
      )}
      {timeLeftMs > 0 && (
        <Text
          {...textProps}
          aria-label={timeToReply}
          color={isLastHour ? 'warning' : 'textMuted'}
          className={detail ? 'shrink-0' : 'shrink'}
        >
          {detail ? `· ${t('chat:header.timeLeft', { duration })}` : timeToReply}
        </Text>
      )}
    </View>
  );
}

export function ConversationHeader({ conversation, timeLeftMs }) {
  const { t } = useTranslation();
  const { chat } = useRuntime();
  const { showMenu } = useDialogs();
  const runGuarded = useGuardedAction();
  const openUrl = useOpenUrl();
  const isNarrow = useWindowDimensions().width < sizes.narrowScreen;
  const { name, avatarName, contact, client } = useCorrespondent(conversation);
  const phoneText = formatPhone(conversation.waPhone);
  // Beside the time left, a number never fits, and a client's name only on a wide screen.
  const details = timeLeftMs > 0 ? [!isNarrow && client?.name] : [client?.name, phoneText];
  const detail = details.find((text) => text && text !== name);
  const callContact = () => openUrl(`tel:${conversation.waPhone}`);

  async function markUnreadAndLeave() {
    if (await runGuarded(() => chat.markUnread(conversation.id))) goBack();
  }

  const options = [
    phoneText && { icon: Phone, label: t('chat:header.call'), onSelect: callContact },
    client && {
      icon: BriefcaseBusiness,
      label: t('chat:header.viewClient'),
      onSelect: () => openRecord('clients', client.id),
    },
    contact && {
      icon: Pencil,
      label: t('chat:header.editContact'),
      onSelect: () => openRecord('contacts', contact.id),
    },
    { icon: MessageSquareDot, label: t('chat:markUnread'), onSelect: markUnreadAndLeave },
  ].filter(Boolean);

  return (
    <View className="flex-row items-center gap-2 py-2 pl-4 pr-1">
      <BackButton />
      <Avatar name={avatarName} />
      <View className="flex-1">
        <Text variant="rowTitle" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {name}
        </Text>
        <Subtitle detail={detail} timeLeftMs={timeLeftMs} />
      </View>
      <View className="flex-row">
        {Boolean(phoneText) && !isNarrow && (
          <IconButton icon={Phone} label={t('chat:header.call')} onPress={callContact} />
        )}
        <IconButton
          icon={EllipsisVertical}
          tone="plain"
          label={t('common:actions.moreOptions')}
          onPress={() => showMenu({ title: name, message: phoneText, options })}
        />
      </View>
    </View>
  );
}
