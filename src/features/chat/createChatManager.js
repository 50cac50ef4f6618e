import { subscribeToMerges } from './conversationMerges';
import { createDrafts } from './createDrafts';
import { createHistories } from './createHistories';
import { createOutbox } from './createOutbox';
import { createReadState } from './createReadState';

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
  const readState = createReadState(core);

  // Not tied to `start`, because a background sync can bring the merge.
  subscribeToMerges(records, (deletedId, keptId) => {
    outbox.moveItems(deletedId, keptId);
    drafts.moveDraft(deletedId, keptId);
  });

  /** Returns the conversation that the user is looking at, or null. */
  const getOpenConversationId = () => (isAppActive ? shownConversationId : null);

  async function markUnread(id) {
    const wasShown = shownConversationId === id;
    // Otherwise the sync that follows would mark it as read again.
    if (wasShown) shownConversationId = null;
    try {
      await readState.markUnread(id);
    } catch (error) {
      if (wasShown) shownConversationId ??= id;
      throw error;
    }
  }

  /** A conversation counts as read only once its latest message is on the phone. */
  function markOpenConversationRead() {
    const conversation = records.getRecord('conversations', getOpenConversationId());
    if (conversation && histories.hasLatestMessage(conversation))
      readState.markRead(conversation.id);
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
    if (hasFailed) return;
    readState.pushMarks();
    if (!getOpenConversationId()) return;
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
      histories.subscribe(markOpenConversationRead),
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
    readMarks: readState.store,
    getOpenConversationId,
    showConversation,
    markRead: readState.markRead,
    markUnread,
    retryMessage,
    load: () => Promise.all([histories.load(), outbox.load(), drafts.load(), readState.load()]),
    start,
    stop,
  };
}
