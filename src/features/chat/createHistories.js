import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/query-persist-client-core';

import { createHistoryStorage } from './createHistoryStorage';
import limits from '../../api/limits.json';
import {
  addMessage,
  appendOlderPage,
  limitToStoredSize,
  mergeNewestPage,
  replaceMessage,
} from './messageHistory';

const FORMAT_VERSION = '1';
const PAGE_SIZE = 50;

const QUERY_NAME = 'messages';

const getQueryKey = (conversationId) => [QUERY_NAME, conversationId];

/** A refresh reaches back to the oldest loaded reply whose ticks can still change. */
function getRefreshSize(history) {
  const recentMessages = history?.items.slice(0, limits.messagePageMax) ?? [];
  const index = recentMessages.findLastIndex(
    ({ direction, status }) => direction === 'out' && status !== 'read',
  );
  return Math.max(index + 1, PAGE_SIZE);
}

function serializeQuery({ state, ...query }) {
  const { data, dataUpdatedAt, errorUpdatedAt } = state;
  const storedState = { data: limitToStoredSize(data), dataUpdatedAt, errorUpdatedAt };
  return JSON.stringify({ ...query, state: storedState });
}

/**
 * One persisted query for each conversation's history (see messageHistory.js). It is not an
 * infinite query, because that would download every loaded page again for each new message.
 */
export function createHistories(core) {
  const { api, queryClient } = core;
  const { storage, load } = createHistoryStorage(core);
  const persister = createQueryPersister({
    storage,
    prefix: 'chat',
    buster: FORMAT_VERSION,
    maxAge: Infinity,
    refetchOnRestore: 'always',
    serialize: serializeQuery,
  });

  const getHistory = (id) => queryClient.getQueryData(getQueryKey(id));

  const fetchPage = (id, before, limit = PAGE_SIZE) =>
    api.request('GET', '/conversations/{id}/messages', {
      params: { path: { id }, query: { before, limit } },
    });

  function hasLatestMessage({ id, latestMessage }) {
    if (!latestMessage) return true;
    return getHistory(id)?.items.some((message) => message.id === latestMessage.id) ?? false;
  }

  /** Calls `listener` when a history has changed. Returns the unsubscriber. */
  function subscribe(listener) {
    return queryClient.getQueryCache().subscribe(({ action, query }) => {
      if (action?.type === 'success' && query.queryKey[0] === QUERY_NAME) listener();
    });
  }

  function getQueryOptions(id) {
    return {
      queryKey: getQueryKey(id),
      async queryFn() {
        const page = await fetchPage(id, undefined, getRefreshSize(getHistory(id)));
        return mergeNewestPage(getHistory(id), page);
      },
      persister: persister.persisterFn,
      networkMode: 'always',
      // Every sync refreshes the open conversation, which brings backoff and reconnection.
      retry: false,
    };
  }

  async function updateHistory(id, change) {
    if (!getHistory(id)) return;
    queryClient.setQueryData(getQueryKey(id), change);
    await persister.persistQueryByKey(getQueryKey(id), queryClient);
  }

  /** Downloads the newest page again if a screen shows the conversation, and otherwise later. */
  async function refresh(id) {
    const filters = { queryKey: getQueryKey(id) };
    // An invalidation joins a first download, which may have started before the change.
    if (!getHistory(id) && queryClient.isFetching(filters)) {
      await queryClient.prefetchQuery(getQueryOptions(id));
    }
    await queryClient.invalidateQueries(filters);
  }

  /** Shows the `message` of a response at once. A page that was requested earlier lacks it. */
  async function applyResponse(message, change) {
    const { conversationId: id } = message;
    if (!getHistory(id)) await queryClient.prefetchQuery(getQueryOptions(id));
    await queryClient.cancelQueries({ queryKey: getQueryKey(id) });
    await updateHistory(id, (history) => change(history, message));
    refresh(id);
  }

  return {
    load,
    getQueryOptions,
    getHistory,
    hasLatestMessage,
    subscribe,
    refresh,
    addMessage: (message) => applyResponse(message, addMessage),
    replaceMessage: (message) => applyResponse(message, replaceMessage),

    /** Loads a conversation before it is opened, unless its latest message is already here. */
    async prefetch(conversation) {
      if (hasLatestMessage(conversation)) return;
      await queryClient.prefetchQuery(getQueryOptions(conversation.id));
    },

    async loadOlderPage(id, limit) {
      const beforeId = getHistory(id).items.at(-1).id;
      const page = await fetchPage(id, beforeId, limit);
      await updateHistory(id, (history) => appendOlderPage(history, beforeId, page));
    },
  };
}
