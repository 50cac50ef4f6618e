import { createDrafts } from './createDrafts';
import { createHistories } from './createHistories';
import { createOutbox } from './createOutbox';

/** Builds `runtime.chat`: message histories, unsent messages, drafts and read state. */
export function createChatManager(core) {
  const { api, records, sync, updates, services } = core;
  let isConnected = true;
  let isAppActive = true;
  let shownConversationId = null;
  let unsubscribeFunctions = [];

  const histories = createHistories(core);
  const outbox = createOutbox(core, { histories, getIsConnected: () => isConnected });
  const drafts = createDrafts(core);

  /** Returns the conversation that the user is looking at, or null. */
  const getOpenConversationId = () => (isAppActive ? shownConversationId : null);

  async function postReadState(path, id) {
    await api.request('POST', path, { params: { path: { id } } });
    await sync.run();
  }

  const markRead = (id) => postReadState('/conversations/{id}/read', id);

  async function markUnread(id) {
    const wasShown = shownConversationId === id;
    // Otherwise the sync that follows would mark it as read again.
    if (wasShown) shownConversationId = null;
    try {
      await postReadState('/conversations/{id}/unread', id);
    } catch (error) {
      if (wasShown) shownConversationId ??= id;
      throw error;
    }
  }

  function markOpenConversationRead() {
    const id = getOpenConversationId();
    // After a failure, the next sync tries again.
    if (id && records.getRecord('conversations', id)?.unread > 0) markRead(id).catch(() => {});
  }

  /** Called while a conversation's screen is in front. Returns the function that ends that. */
  function showConversation(id) {
    shownConversationId = id;
    markOpenConversationRead();
    return () => {
      if (shownConversationId === id) shownConversationId = null;
    };
  }

  // Hints are lost while the socket is down, and a sync follows each reconnection.
  function handleSyncCompletion({ hasFailed }) {
    if (hasFailed || !getOpenConversationId()) return;
    histories.refresh(shownConversationId);
    markOpenConversationRead();
  }

  /** Sends a failed message again, or downloads a received file again. */
  async function retryMessage({ id: messageId, conversationId: id, isLocal }) {
    if (isLocal) return outbox.retry(messageId);
    const message = await api.request('POST', '/conversations/{id}/messages/{messageId}/retry', {
      params: { path: { id, messageId } },
    });
    await histories.replaceMessage(message);
  }

  function stop() {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    unsubscribeFunctions = [];
  }

  function start() {
    stop();
    unsubscribeFunctions = [
      services.connectivity.subscribe((value) => (isConnected = value)),
      services.appState.subscribe((value) => (isAppActive = value)),
      sync.subscribeToCompletion(handleSyncCompletion),
      updates.subscribe(({ type, conversationId }) => {
        if (type === 'message') histories.refresh(conversationId);
      }),
    ];
  }

  return {
    histories,
    outbox,
    drafts,
    getOpenConversationId,
    showConversation,
    markRead,
    markUnread,
    retryMessage,
    load: () => Promise.all([histories.load(), outbox.load(), drafts.load()]),
    start,
    stop,
  };
}
