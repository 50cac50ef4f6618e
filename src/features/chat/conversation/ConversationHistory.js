import CloudOff from 'lucide-react-native/icons/cloud-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { getErrorMessageKey } from '../../../components/errorMessages';
import { Notice } from '../../../components/Notice';
import { useSyncState } from '../../../sync/hooks';
import { AttachToContractSheet } from '../../contracts/AttachToContractSheet';
import { useCorrespondent } from '../hooks';
import { MessageList } from './MessageList';
import { useLinkedMessage } from './useLinkedMessage';
import { useMessageMenu } from './useMessageMenu';
import { useMessages } from './useMessages';

const SKELETON_BUBBLES = ['w-3/5', 'w-2/5', 'w-1/2 self-end', 'w-2/3', 'w-2/5 self-end'];

function HistorySkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible aria-label={t('common:loading')} className="flex-1 gap-2 px-4 pt-2">
      {SKELETON_BUBBLES.map((layout) => (
        <View key={layout} className={`h-14 rounded-[20px] bg-surface-muted ${layout}`} />
      ))}
    </View>
  );
}

function EmptyHistory({ conversation, query }) {
  const { t } = useTranslation();
  const { name } = useCorrespondent(conversation);

  if (query.data || !conversation.latestMessage) {
    return (
      <EmptyState
        icon={MessageCircle}
        title={t('chat:list.noMessages')}
        message={t('chat:history.emptyMessage', { name })}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="warning"
        title={t('chat:history.failedTitle')}
        message={t(getErrorMessageKey(query.error))}
        action={{ label: t('common:actions.retry'), onPress: query.refetch }}
      />
    );
  }
  return <HistorySkeleton />;
}

function StaleNotice({ query }) {
  const { t } = useTranslation();
  const isOnline = useSyncState((state) => state.isOnline);
  if (isOnline && !query.error) return null;

  return (
    <Notice
      icon={CloudOff}
      message={t(isOnline ? 'chat:history.stale' : 'chat:history.offline')}
      action={isOnline && { label: t('common:actions.retry'), onPress: () => query.refetch() }}
      className="mx-4 mb-1"
    />
  );
}

/** The messages of a conversation, or the reason that there are none to show. */
export function ConversationHistory({ conversation, messageId }) {
  const messages = useMessages(conversation.id);
  const { rows, hasOlder, query, olderPage } = messages;
  const linkedMessage = useLinkedMessage(messageId, messages);
  const { client } = useCorrespondent(conversation);
  const [contractFileId, setContractFileId] = useState(null);
  const showMessageMenu = useMessageMenu(setContractFileId);

  if (linkedMessage.isSeeking) return <HistorySkeleton />;
  if (rows.length === 0) {
    return (
      <ScrollView className="flex-1">
        <EmptyHistory conversation={conversation} query={query} />
      </ScrollView>
    );
  }
  return (
    <>
      <StaleNotice query={query} />
      <MessageList
        {...linkedMessage}
        hasOlder={hasOlder}
        olderPage={olderPage}
        highlightedId={messageId}
        onShowMenu={showMessageMenu}
      />
      {contractFileId && (
        <AttachToContractSheet
          attachmentId={contractFileId}
          clientId={client?.id}
          onClose={() => setContractFileId(null)}
        />
      )}
    </>
  );
}
