import { createStore } from 'zustand/vanilla';

import { createEmitter } from '../createEmitter';
import { DEFAULT_FIELDS } from '../recordTypes';
import { buildQueueItems } from './buildQueueItems';
import { getChangedFields, getRecordLabel, getWritableFields } from './mutationFields';

const getItemDraft = ({ type, recordId, original, fields }) => ({
  ...DEFAULT_FIELDS[type],
  ...original,
  ...fields,
  id: recordId,
});

function getCorrectedFields(item, corrections) {
  const fields = { ...item.fields, ...getWritableFields(corrections) };
  if (item.action !== 'update') return fields;

  const changedFields = getChangedFields(item.type, fields, item.original);
  // The server may already hold the item's earlier values, so a reverted field is sent too.
  if (item.state !== 'rejected') {
    Object.keys(item.fields).forEach((field) => (changedFields[field] = fields[field]));
  }
  return changedFields;
}

/** The item, the rest of its batch, and the edits of records that only those items create. */
function listDiscardedItems({ queue, cache }, itemId) {
  const item = queue.getItem(itemId);
  if (!item) return [];

  const laterItems = queue.getItems().filter(({ sequence }) => sequence >= item.sequence);
  const isInBatch = ({ id, batchId }) => id === itemId || (batchId && batchId === item.batchId);
  const uncreatedIds = new Set(
    laterItems
      .filter((entry) => isInBatch(entry) && entry.action === 'create')
      .filter(({ type, recordId }) => !cache.getRecord(type, recordId))
      .map(({ recordId }) => recordId),
  );
  return laterItems.filter((entry) => isInBatch(entry) || uncreatedIds.has(entry.recordId));
}

/** Every write resolves once it is stored, and rejects with no change if storage fails. */
export function createMutations({ records, createId, reportError }) {
  const store = createStore(() => ({ items: [] }));
  const writeEmitter = createEmitter(reportError);
  let account = null;
  let unsubscribeFromQueue = null;

  async function writeQueue(write) {
    if (!account) throw new Error('Cannot change records while signed out');
    await write(account);
    writeEmitter.emit();
  }

  const applyBatch = (operations) =>
    writeQueue(({ queue }) =>
      queue.append(() => buildQueueItems(operations, { records, createId })),
    );

  const mutations = {
    store,
    applyBatch,

    async createRecord(type, fields, { id = createId() } = {}) {
      await applyBatch([{ action: 'create', type, id, fields }]);
      return id;
    },

    updateRecord: (type, id, fields, original) =>
      applyBatch([{ action: 'update', type, id, fields, original }]),

    deleteRecord: (type, id) => applyBatch([{ action: 'delete', type, id }]),

    discard: (itemId) =>
      writeQueue((owner) => owner.queue.remove(() => listDiscardedItems(owner, itemId))),

    retry: (itemId) =>
      writeQueue(({ queue }) => queue.update(itemId, () => ({ state: 'pending', error: null }))),

    correct: (itemId, corrections) =>
      writeQueue(({ queue }) =>
        queue.update(itemId, (item) => {
          const fields = getCorrectedFields(item, corrections);
          const label = getRecordLabel({ ...item.original, ...fields });
          // The server ignores a body that repeats an Idempotency-Key.
          return { fields, label, idempotencyKey: createId(), state: 'pending', error: null };
        }),
      ),

    getDraft(itemId) {
      const item = account?.queue.getItem(itemId);
      return item ? getItemDraft(item) : null;
    },

    isUnsynced: (type, id) => Boolean(account?.queue.listRecordItems(type, id).length),

    /** The listener runs after each write through this object, not after the loop's own writes. */
    subscribeToWrites: writeEmitter.subscribe,
  };

  function setAccount(newAccount) {
    const publishItems = () => store.setState({ items: account?.queue.getItems() ?? [] });
    unsubscribeFromQueue?.();
    account = newAccount;
    unsubscribeFromQueue = account?.queue.subscribe(publishItems);
    publishItems();
  }

  return { mutations, setAccount };
}
