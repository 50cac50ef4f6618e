const CUSTOMER_FIELDS = ['waUserId', 'waPhone', 'contactId'];

function isSameCustomer(first, second) {
  return CUSTOMER_FIELDS.some((field) => first[field] && first[field] === second[field]);
}

/**
 * The server merges two conversations that prove to be one customer's, and deletes one of them.
 * Calls `listener(deletedId, keptId)` when a sync brings such a merge.
 */
export function subscribeToMerges(records, listener) {
  return records.subscribe(({ changes }) => {
    for (const { type, previous, current } of changes) {
      if (type !== 'conversations' || !previous || current) continue;
      const conversations = [...records.getTable('conversations').values()];
      const kept = conversations.find((conversation) => isSameCustomer(previous, conversation));
      if (kept) listener(previous.id, kept.id);
    }
  });
}
