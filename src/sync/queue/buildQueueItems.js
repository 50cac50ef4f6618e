import { applyMutation } from '../records/applyMutation';
import { DEFAULT_FIELDS, getRecordKey } from '../recordTypes';
import { getChangedFields, getRecordLabel, getWritableFields } from './mutationFields';

const ACTIONS = ['create', 'update', 'delete'];

function getItemFields({ action, type, id, fields }, original) {
  if (action === 'delete') return {};
  if (action === 'create') return getWritableFields(fields);
  if (!original) throw new Error(`Cannot update ${type}/${id}: the record does not exist`);
  return getChangedFields(type, getWritableFields(fields), original);
}

/** Converts operations to queue items, leaving out the updates that change nothing. */
export function buildQueueItems(operations, { records, createId }) {
  const createdAt = new Date().toISOString();
  const batchId = operations.length > 1 ? createId() : null;
  const batchResults = new Map();

  return operations.flatMap((operation) => {
    const { action, type, id } = operation;
    if (!ACTIONS.includes(action)) throw new Error(`Unknown mutation action: ${action}`);
    if (!(type in DEFAULT_FIELDS)) throw new Error(`Record type is not writable: ${type}`);
    if (!id) throw new Error(`Cannot ${action} a record of ${type} without an id`);

    const recordKey = getRecordKey(type, id);
    const current = batchResults.has(recordKey)
      ? batchResults.get(recordKey)
      : records.getRecord(type, id);
    const original = action === 'create' ? null : (operation.original ?? current);
    const fields = getItemFields(operation, original);
    if (action === 'update' && Object.keys(fields).length === 0) return [];

    const itemId = createId();
    const item = {
      id: itemId,
      idempotencyKey: itemId,
      batchId,
      action,
      type,
      recordId: id,
      fields,
      original,
      state: 'pending',
      error: null,
      attemptCount: 0,
      createdAt,
      label: getRecordLabel({ ...original, ...fields }),
    };
    batchResults.set(recordKey, applyMutation(current, item, null));
    return [item];
  });
}
