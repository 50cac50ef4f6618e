import { createPersistedStore } from '../../sync/createPersistedStore';

/** `store` maps a conversation's id to the text that was typed in it and not sent. */
export function createDrafts(core) {
  const { store, load } = createPersistedStore(core, { name: 'chatDrafts', initialState: {} });

  function setDraft(conversationId, text) {
    const drafts = { ...store.getState(), [conversationId]: text };
    if (text === '') delete drafts[conversationId];
    store.setState(drafts, true);
  }

  function moveDraft(fromId, conversationId) {
    const { [fromId]: movedText, [conversationId]: text } = store.getState();
    if (!movedText) return;
    setDraft(conversationId, text ? `${text}\n${movedText}` : movedText);
    setDraft(fromId, '');
  }

  return { store, load, setDraft, moveDraft };
}
