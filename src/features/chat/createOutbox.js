import { isRequestError, NetworkError } from '../../api/errors';
import { memoize } from '../../lib/memoize';
import { createSerialExecutor } from '../../sync/createSerialExecutor';
import { createPersistedStore } from '../../sync/createPersistedStore';
import { getErrorCode } from './errorCodes';

function markInterrupted({ items }) {
  const failure = { status: 'failed', errorCode: 'interrupted' };
  return {
    items: items.map((item) => (item.status === 'failed' ? item : { ...item, ...failure })),
  };
}

/**
 * The messages that the server has not accepted yet. `store` holds `items`, oldest first, in the
 * shape of messages with `isLocal`. A failed one is sent again only by `retry`, under the same id,
 * so the server never stores it twice.
 */
export function createOutbox(core, { histories, getIsConnected }) {
  const { api, attachments, session, services } = core;
  const { store, load } = createPersistedStore(core, {
    name: 'chatOutbox',
    initialState: { items: [] },
    restore: markInterrupted,
  });
  const getExecutor = memoize(createSerialExecutor);

  const getItem = (id) => store.getState().items.find((item) => item.id === id);
  const updateItems = (change) => store.setState({ items: change(store.getState().items) });
  const removeItem = (id) => updateItems((items) => items.filter((item) => item.id !== id));
  const updateItem = (id, fields) =>
    updateItems((items) => items.map((item) => (item.id === id ? { ...item, ...fields } : item)));

  async function postItem({ id, conversationId, kind, text, attachmentId, template }) {
    if (!getIsConnected()) throw new NetworkError('The phone has no connection');
    const params = { path: { id: conversationId } };
    if (template) {
      const body = { id, ...template };
      return api.request('POST', '/conversations/{id}/template-messages', { params, body });
    }
    if (attachmentId) await attachments.uploadFile(attachmentId);
    if (!getItem(id)) return null;
    const body = { id, kind, text, attachmentId };
    return api.request('POST', '/conversations/{id}/messages', { params, body });
  }

  async function deliverItem(id) {
    if (!getItem(id)) return;
    try {
      const message = await postItem(getItem(id));
      if (!getItem(id)) return;
      await histories.addMessage(message);
      await removeItem(id);
    } catch (error) {
      if (!getItem(id)) return;
      const isExpected = isRequestError(error) || error.name === 'AbortError';
      if (!isExpected) services.crashReports.captureError(error);
      await updateItem(id, { status: 'failed', errorCode: getErrorCode(error) });
    }
  }

  /** `stored` resolves once the item is in storage. A conversation's messages go out in order. */
  function queueDelivery({ id, conversationId }, stored) {
    return getExecutor(conversationId)(async () => {
      await stored;
      await deliverItem(id);
    });
  }

  /**
   * `content` is `{ kind, text?, attachmentId?, template? }`, where `attachmentId` names an imported
   * file. The message shows at once. Resolves when it was accepted or has failed.
   */
  function send(conversationId, content) {
    const item = {
      id: services.createId(),
      conversationId,
      isLocal: true,
      direction: 'out',
      text: null,
      attachmentId: null,
      detailType: content.template ? 'template' : null,
      status: 'sending',
      errorCode: null,
      senderUid: session.store.getState().uid,
      createdAt: new Date().toISOString(),
      ...content,
    };
    return queueDelivery(
      item,
      updateItems((items) => [...items, item]),
    );
  }

  async function retry(id) {
    const item = getItem(id);
    if (item?.status !== 'failed') return;
    await queueDelivery(item, updateItem(id, { status: 'sending', errorCode: null }));
  }

  async function discard(id) {
    const attachmentId = getItem(id)?.attachmentId;
    await removeItem(id);
    if (attachmentId) await attachments.discardFile(attachmentId);
  }

  /** Removes the failed items that reached the server although their response was lost. */
  function removeAccepted(messages) {
    const isAccepted = (item) =>
      item.status === 'failed' && messages.some(({ id }) => id === item.id);
    if (store.getState().items.some(isAccepted)) {
      updateItems((items) => items.filter((item) => !isAccepted(item)));
    }
  }

  function moveItems(fromId, conversationId) {
    updateItems((items) =>
      items.map((item) => (item.conversationId === fromId ? { ...item, conversationId } : item)),
    );
  }

  session.addUnsentCounter(() => store.getState().items.length);

  return { store, load, send, retry, discard, removeAccepted, moveItems };
}
