import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import limits from '../../api/limits.json';
import { useRecord, useSortedRecords, useSyncState, useTeam } from '../../sync/hooks';
import { useRuntime } from '../../sync/RuntimeContext';
import { UNREAD_CONVERSATIONS } from './chatIndexes';
import { getConversationName } from './conversationText';
import { getUnreadCount } from './createReadState';

const MIN_QUERY_LENGTH = 2;
const SEARCH_DELAY_MS = 250;
const NO_MESSAGES = [];

/** Returns the conversations with unread messages, most recent first. */
export function useUnreadConversations() {
  const conversations = useSortedRecords(UNREAD_CONVERSATIONS);
  const marks = useStore(useRuntime().chat.readMarks);
  return useMemo(
    () => conversations.filter((conversation) => getUnreadCount(conversation, marks) > 0),
    [conversations, marks],
  );
}

/** Returns the number of unread messages in all conversations. */
export function useUnreadCount() {
  return useUnreadConversations().reduce((total, { unread }) => total + unread, 0);
}

/** Returns 'disconnected', 'connected' or 'revoked'. */
export function useWhatsAppStatus() {
  return useTeam()?.whatsappStatus ?? 'disconnected';
}

/** Returns who a conversation is with: `{ name, avatarName, contact, client }`. */
export function useCorrespondent(conversation) {
  const { t } = useTranslation();
  const contact = useRecord('contacts', conversation.contactId);
  const client = useRecord('clients', contact?.clientId);
  const avatarName = getConversationName(conversation, contact);
  return { name: avatarName || t('chat:unknownSender'), avatarName, contact, client };
}

function useDebouncedValue(value, delayMs) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timeoutId);
  }, [value, delayMs]);
  return debouncedValue;
}

/**
 * Searches message text on the server once typing pauses. Returns `{ messages, status, retry }`,
 * newest first, where `status` is 'idle', 'loading', 'ready', 'offline' or 'failed'.
 */
export function useMessageSearch(typedQuery) {
  const { api } = useRuntime();
  const isOnline = useSyncState((state) => state.isOnline);
  const query = Array.from(typedQuery.trim()).slice(0, limits.nameMaxLength).join('');
  const isSearchable = query.length >= MIN_QUERY_LENGTH;
  const hasPaused = useDebouncedValue(query, SEARCH_DELAY_MS) === query;
  const { data, isError, refetch } = useQuery({
    queryKey: ['messageSearch', query],
    queryFn: ({ signal }) =>
      api.request('GET', '/messages', { params: { query: { query } }, signal }),
    enabled: isSearchable && isOnline && hasPaused,
    networkMode: 'always',
  });

  function getStatus() {
    if (!isSearchable) return 'idle';
    if (data) return 'ready';
    if (!isOnline) return 'offline';
    return isError ? 'failed' : 'loading';
  }

  return { messages: data?.items ?? NO_MESSAGES, status: getStatus(), retry: refetch };
}
