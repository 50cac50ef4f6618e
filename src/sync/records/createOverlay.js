import { listReferencedRecords } from '../queue/dependencies';
import { CHILD_REFERENCES, PARENT_REFERENCES, RECORD_TYPES } from '../recordTypes';
import { applyMutation } from './applyMutation';
import { listDeleteEffects } from './deleteEffects';

const getItemTarget = ({ type, recordId }) => ({ type, id: recordId });

/** Computes what a screen shows: the cached records with the queued mutations applied on top. */
export function createOverlay({ cache, queue, teamId }) {
  function applyItems(type, id) {
    return queue
      .listAppliedItems(type, id)
      .reduce((record, item) => applyMutation(record, item, teamId), cache.getRecord(type, id));
  }

  const hasQueuedDelete = (type, id) =>
    queue.listAppliedItems(type, id).some(({ action }) => action === 'delete');

  function isParentDeleted(type, id) {
    if (hasQueuedDelete(type, id)) return true;
    return PARENT_REFERENCES[type].some(
      ({ field, parentType, cascades }) =>
        cascades && hasQueuedDelete(parentType, applyItems(type, id)?.[field]),
    );
  }

  function resolveRecord(type, id) {
    if (queue.isEmpty()) return cache.getRecord(type, id);

    let record = applyItems(type, id);
    for (const { field, parentType, cascades } of PARENT_REFERENCES[type]) {
      if (record?.[field] && isParentDeleted(parentType, record[field])) {
        record = cascades ? null : { ...record, [field]: null };
      }
    }
    return record;
  }

  /** Lists `{ type, id }` of every record whose resolved value can depend on `items`. */
  function listAffectedRecords(items) {
    const deletes = items.filter(
      ({ action, type }) => action === 'delete' && CHILD_REFERENCES[type].length > 0,
    );
    if (deletes.length === 0) return items.map(getItemTarget);

    const cachedChildren = RECORD_TYPES.flatMap((type) => {
      const ids = deletes.filter((item) => item.type === type).map((item) => item.recordId);
      return listDeleteEffects(type, new Set(ids), cache.getTable);
    }).map(({ type, record }) => ({ type, id: record.id }));
    // A queued create or move can make a child that the cache does not know as one.
    const referencingItems = queue.getItems().filter((item) => listReferencedRecords(item).length);
    return items.concat(referencingItems).map(getItemTarget).concat(cachedChildren);
  }

  let affectedByQueue = { items: null, version: null, targets: [] };

  function buildTable(type) {
    const items = queue.getItems();
    // The first screen builds several tables from one queue state, so they share one scan.
    if (affectedByQueue.items !== items || affectedByQueue.version !== cache.getVersion()) {
      affectedByQueue = { items, version: cache.getVersion(), targets: listAffectedRecords(items) };
    }

    const table = new Map(cache.getTable(type));
    for (const target of affectedByQueue.targets) {
      if (target.type !== type) continue;
      const record = resolveRecord(type, target.id);
      if (record) table.set(target.id, record);
      else table.delete(target.id);
    }
    return table;
  }

  return { resolveRecord, listAffectedRecords, buildTable };
}
