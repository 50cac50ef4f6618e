import { getRecordKey, PARENT_REFERENCES } from '../recordTypes';

/** Lists `{ type, id }` of the records that the item's fields point to. */
export function listReferencedRecords({ type, fields }) {
  return PARENT_REFERENCES[type]
    .filter(({ field }) => fields[field])
    .map(({ field, parentType }) => ({ type: parentType, id: fields[field] }));
}

/** Walks the queue in order: block() the items that stay unsent, and ask mustWait() of the rest. */
export function createDependencyTracker() {
  const blockedRecordKeys = new Set();
  const blockedBatchIds = new Set();
  const formerParentKeys = new Set();

  return {
    block({ type, recordId, batchId, fields, original }) {
      blockedRecordKeys.add(getRecordKey(type, recordId));
      if (batchId) blockedBatchIds.add(batchId);
      // Until a move is sent, deleting the former parent would delete the moved record too.
      for (const { field, parentType, cascades } of PARENT_REFERENCES[type]) {
        if (cascades && field in fields && original?.[field]) {
          formerParentKeys.add(getRecordKey(parentType, original[field]));
        }
      }
    },

    mustWait(item) {
      if (blockedRecordKeys.size === 0) return false;
      const recordKey = getRecordKey(item.type, item.recordId);
      return (
        blockedRecordKeys.has(recordKey) ||
        blockedBatchIds.has(item.batchId) ||
        (item.action === 'delete' && formerParentKeys.has(recordKey)) ||
        listReferencedRecords(item).some(({ type, id }) =>
          blockedRecordKeys.has(getRecordKey(type, id)),
        )
      );
    },
  };
}

/** Sets each item that is not rejected to 'waiting' or 'pending'. Unchanged items are reused. */
export function assignItemStates(items) {
  if (items.every(({ state }) => state === 'pending')) return items;

  const tracker = createDependencyTracker();
  return items.map((item) => {
    let { state } = item;
    if (state !== 'rejected') state = tracker.mustWait(item) ? 'waiting' : 'pending';
    if (state !== 'pending') tracker.block(item);
    return state === item.state ? item : { ...item, state };
  });
}
