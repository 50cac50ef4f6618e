import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import MessageCircleCheck from 'lucide-react-native/icons/message-circle-check';
import MessageSquareDot from 'lucide-react-native/icons/message-square-dot';
import Mic from 'lucide-react-native/icons/mic';
import Video from 'lucide-react-native/icons/video';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Avatar } from '../../components/Avatar';
import { CountBadge } from '../../components/CountBadge';
import { useDialogs } from '../../components/DialogProvider';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useGuardedAction } from '../../components/useGuardedAction';
import { toLocalDate } from '../../lib/timeZones';
import { openRecord } from '../../navigation/navigation';
import { useFormatters, useLocaleSettings, useToday } from '../../settings/hooks';
import { useDayFormatter } from '../../settings/useDayFormatter';
import { useRuntime } from '../../sync/RuntimeContext';
import { describeLatestMessage } from './conversationText';
import { getUnreadCount } from './createReadState';
import { useCorrespondent } from './hooks';
import { StatusIcon } from './StatusIcon';

const ICONS_BY_KIND = { image: Image, audio: Mic, video: Video, document: FileText };

function useTimeText(instant) {
  const { formatTime } = useFormatters();
  const formatDay = useDayFormatter();
  const date = toLocalDate(instant, useLocaleSettings().timeZone);
  return date === useToday() ? formatTime(instant) : formatDay(date);
}

/** An unsent message or a draft comes before the latest message, since it needs the user. */
function usePreview({ id, latestMessage }, isUnread) {
  const { t } = useTranslation();
  const { outbox, drafts } = useRuntime().chat;
  const draft = useStore(drafts.store, (state) => state[id]?.trim());
  const unsentMessage = useStore(outbox.store, ({ items }) =>
    items.findLast((item) => item.conversationId === id),
  );

  if (draft && !unsentMessage && !isUnread) {
    return { text: t('chat:list.draft', { text: draft.replace(/\s+/g, ' ') }) };
  }
  const message = unsentMessage ?? latestMessage;
  return {
    text: describeLatestMessage(message, t),
    icon: ICONS_BY_KIND[message?.kind],
    status: message?.direction === 'out' ? message.status : null,
  };
}

function useReadStateOption(id, isUnread) {
  const { t } = useTranslation();
  const { markRead, markUnread } = useRuntime().chat;
  const runGuarded = useGuardedAction();

  return {
    icon: isUnread ? MessageCircleCheck : MessageSquareDot,
    label: isUnread ? t('chat:markRead') : t('chat:markUnread'),
    onSelect: () => runGuarded(() => (isUnread ? markRead(id) : markUnread(id))),
  };
}

export const ConversationRow = memo(function ConversationRow({ conversation }) {
  const { t } = useTranslation();
  const { showMenu } = useDialogs();
  const { name, avatarName } = useCorrespondent(conversation);
  const timeText = useTimeText(conversation.lastMessageAt);
  const { readMarks } = useRuntime().chat;
  const unreadCount = useStore(readMarks, (marks) => getUnreadCount(conversation, marks));
  const isUnread = unreadCount > 0;
  const preview = usePreview(conversation, isUnread);
  const option = useReadStateOption(conversation.id, isUnread);
  const labelParts = [
    name,
    isUnread && t('chat:list.unreadCount', { count: unreadCount }),
    preview.text,
    preview.status && t(`chat:status.${preview.status}`),
    timeText,
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityActions={[{ name: 'toggleRead', label: option.label }]}
      onAccessibilityAction={option.onSelect}
      onPress={() => openRecord('conversations', conversation.id)}
      onLongPress={() => showMenu({ title: name, options: [option] })}
      className="flex-row items-center gap-3 px-4 py-3"
    >
      <Avatar name={avatarName} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text
            variant="rowTitle"
            weight={isUnread ? 'bold' : 'semibold'}
            numberOfLines={1}
            className="flex-1"
          >
            {name}
          </Text>
          <Text
            variant="badge"
            weight={isUnread ? 'bold' : 'medium'}
            color={isUnread ? 'accentText' : 'textMuted'}
          >
            {timeText}
          </Text>
        </View>
        <View className="min-h-5 flex-row items-center gap-1">
          {preview.status && <StatusIcon status={preview.status} />}
          {preview.icon && <Icon icon={preview.icon} color="textMuted" size={14} />}
          <Text
            variant="caption"
            weight={isUnread ? 'semibold' : 'medium'}
            color={isUnread ? 'text' : 'textMuted'}
            numberOfLines={1}
            className="flex-1 pr-1"
          >
            {preview.text}
          </Text>
          {isUnread && <CountBadge count={unreadCount} />}
        </View>
      </View>
    </Touchable>
  );
});
