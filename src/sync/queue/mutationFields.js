import { isJsonEqual } from '../isJsonEqual';
import {
  DEPENDENT_FIELD_GROUPS,
  MERGED_LIST_FIELDS,
  MERGED_TEXT_FIELDS,
  SERVER_MANAGED_FIELDS,
} from '../recordTypes';

/** Copies the fields as they are stored and sent: JSON values, without the server's own fields. */
export function getWritableFields(fields = {}) {
  const writableFields = JSON.parse(JSON.stringify(fields));
  SERVER_MANAGED_FIELDS.forEach((field) => delete writableFields[field]);
  return writableFields;
}

/** Returns the fields that differ from `original`, with the fields that depend on them. */
export function getChangedFields(type, fields, original) {
  const changedFields = Object.fromEntries(
    Object.entries(fields).filter(([field, value]) => !isJsonEqual(value, original[field])),
  );
  const values = { ...original, ...fields };
  for (const group of DEPENDENT_FIELD_GROUPS[type] ?? []) {
    if (group.some((field) => field in changedFields)) {
      group.forEach((field) => (changedFields[field] = values[field]));
    }
  }
  return changedFields;
}

export function buildRequestBody({ action, fields, original }) {
  if (action === 'create') return fields;

  const baseValues = {};
  for (const field of Object.keys(fields)) {
    if (MERGED_LIST_FIELDS.includes(field)) baseValues[field] = original[field] ?? [];
    if (MERGED_TEXT_FIELDS.includes(field)) baseValues[field] = original[field] ?? null;
  }
  return { ...fields, baseValues };
}

export const getRecordLabel = (record) => record?.name ?? record?.title ?? record?.category ?? '';
