// A history is `{ items, hasOlder }`: an unbroken run of a conversation's messages, newest first.

// A UTF-16 unit takes at most 3 bytes as UTF-8, so a stored history stays under 256 KB.
const MAX_STORED_BYTES = 240_000;
const MULTI_BYTE_CHARACTERS = /[\u0080-\uffff]/g;

const isUnsettled = (message) =>
  message.status === 'sending' || message.mediaState === 'downloading';

/**
 * Puts the server's newest `page` in front of the messages that `history` has before it. Those are
 * dropped if a gap separates them from the page, and from the first whose state is still changing.
 */
export function mergeNewestPage(history, page) {
  if (page.nextCursor === null) return { items: page.items, hasOlder: false };
  const overlapIndex = history?.items.findIndex(({ id }) => id === page.nextCursor) ?? -1;
  if (overlapIndex === -1) return { items: page.items, hasOlder: true };

  const olderItems = history.items.slice(overlapIndex + 1);
  const unsettledIndex = olderItems.findIndex(isUnsettled);
  return unsettledIndex === -1
    ? { items: [...page.items, ...olderItems], hasOlder: history.hasOlder }
    : { items: [...page.items, ...olderItems.slice(0, unsettledIndex)], hasOlder: true };
}

/** Adds the `page` before the message `beforeId`, unless `history` no longer ends with that one. */
export function appendOlderPage(history, beforeId, page) {
  if (history?.items.at(-1)?.id !== beforeId) return history;
  return { items: [...history.items, ...page.items], hasOlder: page.nextCursor !== null };
}

export function addMessage(history, message) {
  if (history.items.some(({ id }) => id === message.id)) return history;
  return { ...history, items: [message, ...history.items] };
}

export function replaceMessage(history, message) {
  const items = history.items.map((item) => (item.id === message.id ? message : item));
  return { ...history, items };
}

/** Keeps the newest messages that fit in one storage key. */
export function limitToStoredSize(history) {
  let byteCount = 0;
  const overflowIndex = history.items.findIndex((message) => {
    const text = JSON.stringify(message);
    byteCount += text.length + 2 * (text.match(MULTI_BYTE_CHARACTERS)?.length ?? 0);
    return byteCount > MAX_STORED_BYTES;
  });
  if (overflowIndex === -1) return history;
  return { items: history.items.slice(0, overflowIndex), hasOlder: true };
}
