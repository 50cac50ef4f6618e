import { defineGroupIndex, defineSortedIndex } from '../../sync/indexes';

const LATEST_TIME_MS = 9e14;

/** The key of an ascending index that puts the most recent conversation first. */
const getRecencyKey = (conversation) =>
  String(LATEST_TIME_MS - Date.parse(conversation.lastMessageAt));

export const CONVERSATIONS_BY_RECENCY = defineSortedIndex({
  type: 'conversations',
  getSortKey: getRecencyKey,
});

export const UNREAD_CONVERSATIONS = defineSortedIndex({
  type: 'conversations',
  getSortKey: getRecencyKey,
  filter: (conversation) => conversation.unread > 0,
});

export const CONVERSATIONS_BY_CONTACT = defineGroupIndex({
  type: 'conversations',
  getKey: (conversation) => conversation.contactId,
});

export const CONVERSATIONS_BY_PHONE = defineGroupIndex({
  type: 'conversations',
  getKey: (conversation) => conversation.waPhone,
});

export function sortByRecency(conversations) {
  return [...conversations].sort(
    (first, second) => Date.parse(second.lastMessageAt) - Date.parse(first.lastMessageAt),
  );
}
