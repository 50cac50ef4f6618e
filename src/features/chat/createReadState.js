import { createSerialExecutor } from '../../sync/createSerialExecutor';
import { createPersistedStore } from '../../sync/createPersistedStore';

/** Changes when a message arrives, so that a mark never covers one that the user has not seen. */
const buildMark = ({ unread, lastIncomingAt }) => `${unread}@${lastIncomingAt}`;

/** Returns the unread count of `conversation`, given the `marks` of the read state's store. */
export function getUnreadCount(conversation, marks) {
  return marks[conversation.id] === buildMark(conversation) ? 0 : conversation.unread;
}

/**
 * Marks conversations as read at once, also offline. `store` maps a conversation's id to its mark
 * until the server has it.
 */
export function createReadState(core) {
  const { api, records, sync } = core;
  const { store, load } = createPersistedStore(core, { name: 'chatReadMarks', initialState: {} });
  const runSerially = createSerialExecutor();

  const isMarked = (conversation) =>
    Boolean(conversation) && store.getState()[conversation.id] === buildMark(conversation);

  function removeMark(id) {
    const marks = { ...store.getState() };
    delete marks[id];
    store.setState(marks, true);
  }

  async function postReadState(path, id) {
    await api.request('POST', path, { params: { path: { id } } });
    await sync.run();
  }

  async function pushMark(id) {
    const mark = store.getState()[id];
    if (isMarked(records.getRecord('conversations', id))) {
      await postReadState('/conversations/{id}/read', id);
    }
    if (mark && store.getState()[id] === mark) removeMark(id);
  }

  /** Never rejects: a mark that was not sent stays for the next call. */
  function pushMarks() {
    const pushes = Object.keys(store.getState()).map((id) => runSerially(() => pushMark(id)));
    return Promise.allSettled(pushes);
  }

  async function markRead(id) {
    const conversation = records.getRecord('conversations', id);
    if (!conversation?.unread || isMarked(conversation)) return;
    store.setState({ [id]: buildMark(conversation) });
    await runSerially(() => pushMark(id)).catch(() => {});
  }

  /** Needs a connection, unless it only takes back a mark that the server never received. */
  function markUnread(id) {
    return runSerially(async () => {
      if (isMarked(records.getRecord('conversations', id))) removeMark(id);
      else await postReadState('/conversations/{id}/unread', id);
    });
  }

  return { store, load, markRead, markUnread, pushMarks };
}
