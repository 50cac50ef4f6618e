import CheckCheck from 'lucide-react-native/icons/check-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipOptions, FilterBar } from '../../../components/Chip';
import { EmptyState, NoMatchState } from '../../../components/EmptyState';
import { GroupedList } from '../../../components/GroupedList';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SearchField } from '../../../components/SearchField';
import { SyncNotice } from '../../../components/SyncNotice';
import { useSortedRecords } from '../../../sync/hooks';
import { useRuntime } from '../../../sync/RuntimeContext';
import { CONVERSATIONS_BY_RECENCY } from '../chatIndexes';
import { ContactPicker } from '../ContactPicker';
import { ConversationRow } from '../ConversationRow';
import { useUnreadConversations, useWhatsAppStatus } from '../hooks';
import { useOpenChat } from '../useOpenChat';
import { ConnectionNotice, ConnectionPrompt } from './ConnectionPrompt';
import { filterConversations } from './filterConversations';

const PREFETCH_COUNT = 8;

function renderConversationRow(conversation) {
  return <ConversationRow conversation={conversation} />;
}

function EmptyChatList({ hasConversations, query, onNewChat }) {
  const { t } = useTranslation();
  const whatsAppStatus = useWhatsAppStatus();

  if (query.trim()) return <NoMatchState query={query} />;
  if (hasConversations) return <EmptyState icon={CheckCheck} title={t('chat:list.allRead')} />;
  if (whatsAppStatus === 'disconnected') return <ConnectionPrompt />;
  return (
    <EmptyState
      icon={MessageCircle}
      title={t('chat:list.emptyTitle')}
      message={t('chat:list.emptyMessage')}
      action={{ label: t('chat:list.newChat'), onPress: onNewChat }}
    />
  );
}

export function ChatsScreen() {
  const { t } = useTranslation();
  const { records, chat } = useRuntime();
  const openChat = useOpenChat();
  const whatsAppStatus = useWhatsAppStatus();
  const conversations = useSortedRecords(CONVERSATIONS_BY_RECENCY);
  const unreadConversations = useUnreadConversations();
  const [query, setQuery] = useState('');
  const [showsUnreadOnly, setShowsUnreadOnly] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasConversations = conversations.length > 0;
  const listed = showsUnreadOnly ? unreadConversations : conversations;
  const sections = useMemo(
    () => [{ key: 'chats', items: filterConversations(listed, query, records) }],
    [listed, query, records],
  );
  const unreadLabel = [t('chat:list.unread'), unreadConversations.length]
    .filter(Boolean)
    .join(' · ');
  const openPicker = () => setIsPickerOpen(true);

  useEffect(() => {
    conversations.slice(0, PREFETCH_COUNT).forEach(chat.histories.prefetch);
  }, [conversations, chat]);

  return (
    <Screen>
      <ScreenHeader hasBackButton eyebrow="WhatsApp" title={t('chat:list.title')}>
        <IconButton
          icon={SquarePen}
          tone="accent"
          label={t('chat:list.newChat')}
          onPress={openPicker}
        />
      </ScreenHeader>
      <SyncNotice />
      {(whatsAppStatus === 'revoked' ||
        (whatsAppStatus === 'disconnected' && hasConversations)) && <ConnectionNotice />}
      {hasConversations && (
        <>
          <SearchField
            className="mx-4 mb-1.5"
            placeholder={t('chat:list.filter')}
            value={query}
            onChangeText={setQuery}
          />
          <FilterBar>
            <ChipOptions
              options={[
                { value: false, label: t('chat:list.all') },
                { value: true, label: unreadLabel },
              ]}
              value={showsUnreadOnly}
              onChange={setShowsUnreadOnly}
            />
          </FilterBar>
        </>
      )}
      <GroupedList
        sections={sections}
        renderRow={renderConversationRow}
        scrollResetKey={`${showsUnreadOnly}:${query}`}
        empty={
          <EmptyChatList hasConversations={hasConversations} query={query} onNewChat={openPicker} />
        }
      />
      {isPickerOpen && (
        <ContactPicker
          requiresPhone
          title={t('chat:list.newChat')}
          onSelect={(contact) => openChat({ contact })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
