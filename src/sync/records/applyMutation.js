import { isJsonEqual } from '../isJsonEqual';
import { DEFAULT_FIELDS, MERGED_LIST_FIELDS } from '../recordTypes';

function mergeList(stored, base, edited) {
  if (isJsonEqual(stored, base)) return edited;
  const kept = stored.filter((value) => edited.includes(value) || !base.includes(value));
  const added = edited.filter((value) => !base.includes(value) && !stored.includes(value));
  return [...kept, ...added];
}

/** Predicts the record that the server holds after a queue item. Null means that it is absent. */
export function applyMutation(record, item, teamId) {
  const { action, type, recordId, fields, original, createdAt } = item;
  if (action === 'delete' || (action === 'update' && !record)) return null;

  const base = record ?? { ...DEFAULT_FIELDS[type], id: recordId, teamId, createdAt };
  const result = { ...base, ...fields, updatedAt: createdAt };

  if (action === 'update') {
    for (const field of MERGED_LIST_FIELDS) {
      if (fields[field]) {
        result[field] = mergeList(base[field] ?? [], original[field] ?? [], fields[field]);
      }
    }
  }
  if (type === 'tasks') {
    result.completedAt = result.status === 'done' ? (base.completedAt ?? createdAt) : null;
  }
  return result;
}
