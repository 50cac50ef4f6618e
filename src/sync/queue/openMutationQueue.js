import { createEmitter } from '../createEmitter';
import { createSerialExecutor } from '../createSerialExecutor';
import { getRecordKey } from '../recordTypes';
import { assignItemStates } from './dependencies';
import { readItems, removeItems, storeItem, storeNewItems } from './queueStorage';

const NO_ITEMS = Object.freeze([]);

/**
 * The stored list of unsent mutations. A change becomes readable only after it is stored. Each
 * write takes a callback, which runs after the earlier writes and so sees their results.
 */
export async function openMutationQueue({ storage, storedKeys, reportError }) {
  const emitter = createEmitter(reportError);
  const runSerially = createSerialExecutor();
  const itemsById = new Map();
  const itemIdsByRecord = new Map();
  const rejectedBatchIds = new Set();
  let items = NO_ITEMS;
  let lastSequence = 0;

  function indexItem(item) {
    const recordKey = getRecordKey(item.type, item.recordId);
    if (!itemIdsByRecord.has(recordKey)) itemIdsByRecord.set(recordKey, new Set());
    itemIdsByRecord.get(recordKey).add(item.id);
    itemsById.set(item.id, item);
    if (item.batchId && item.state === 'rejected') rejectedBatchIds.add(item.batchId);
    lastSequence = Math.max(lastSequence, item.sequence);
  }

  function unindexItem(item) {
    const recordKey = getRecordKey(item.type, item.recordId);
    const itemIds = itemIdsByRecord.get(recordKey);
    itemIds.delete(item.id);
    if (itemIds.size === 0) itemIdsByRecord.delete(recordKey);
    itemsById.delete(item.id);
    if (item.state === 'rejected') rejectedBatchIds.delete(item.batchId);
  }

  function publish(changedItems) {
    const storedItems = Array.from(itemsById.values());
    items = assignItemStates(storedItems);
    if (items !== storedItems) items.forEach((item) => itemsById.set(item.id, item));
    emitter.emit(changedItems);
  }

  function listRecordItems(type, id) {
    const itemIds = itemIdsByRecord.get(getRecordKey(type, id));
    return itemIds ? Array.from(itemIds, (itemId) => itemsById.get(itemId)) : NO_ITEMS;
  }

  async function append(buildItems) {
    const newItems = buildItems().map((item) => ({ ...item, sequence: (lastSequence += 1) }));
    if (newItems.length === 0) return;
    await storeNewItems({ storage, items: newItems, reportError });
    newItems.forEach(indexItem);
    publish(newItems);
  }

  async function update(itemId, getChanges) {
    const item = itemsById.get(itemId);
    const changes = item && getChanges(item);
    if (!changes) return;
    const updatedItem = { ...item, ...changes };
    await storeItem(storage, updatedItem);
    if (item.state === 'rejected') rejectedBatchIds.delete(item.batchId);
    indexItem(updatedItem);
    publish(item.batchId ? items.filter(({ batchId }) => batchId === item.batchId) : [item]);
  }

  async function remove(selectItems) {
    const removedItems = selectItems();
    if (removedItems.length === 0) return;
    // Last first: an interrupted removal must not leave an item without its prerequisite.
    await removeItems(storage, [...removedItems].reverse());
    removedItems.forEach(unindexItem);
    publish(removedItems);
  }

  (await readItems({ storage, storedKeys, reportError })).forEach(indexItem);
  publish(NO_ITEMS);

  return {
    getItems: () => items,
    getItem: (itemId) => itemsById.get(itemId) ?? null,
    isEmpty: () => itemsById.size === 0,
    listRecordItems,

    /** The items that lists show: neither rejected, nor in a batch behind a rejected item. */
    listAppliedItems: (type, id) =>
      listRecordItems(type, id).filter(
        ({ state, batchId }) => state !== 'rejected' && !rejectedBatchIds.has(batchId),
      ),

    /** The listener receives the items that were added, changed or removed. */
    subscribe: emitter.subscribe,
    append: (buildItems) => runSerially(() => append(buildItems)),
    update: (itemId, getChanges) => runSerially(() => update(itemId, getChanges)),
    remove: (selectItems) => runSerially(() => remove(selectItems)),
  };
}
