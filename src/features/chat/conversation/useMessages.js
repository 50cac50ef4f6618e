import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useLocaleSettings } from '../../../settings/hooks';
import { useRuntime } from '../../../sync/RuntimeContext';
import { buildMessageRows } from './messageRows';

const EMPTY_HISTORY = { items: [], hasOlder: false };

/** Returns a conversation's `rows` (see messageRows.js), its `query`, and the `olderPage` request. */
export function useMessages(conversationId) {
  const { histories, outbox } = useRuntime().chat;
  const { timeZone } = useLocaleSettings();
  const query = useQuery(histories.getQueryOptions(conversationId));
  const { items: messages, hasOlder } = query.data ?? EMPTY_HISTORY;
  const unsentMessages = useStore(
    outbox.store,
    useShallow(({ items }) => items.filter((item) => item.conversationId === conversationId)),
  );
  const olderPage = useMutation({
    mutationFn: (limit) => histories.loadOlderPage(conversationId, limit),
    networkMode: 'always',
    gcTime: 0,
  });
  const rows = useMemo(
    () => buildMessageRows({ messages, unsentMessages, hasOlder, timeZone }),
    [messages, unsentMessages, hasOlder, timeZone],
  );

  useEffect(() => outbox.removeAccepted(messages), [outbox, messages, unsentMessages]);

  return { rows, hasOlder, query, olderPage };
}
