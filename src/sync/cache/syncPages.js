import { RECORD_TYPES } from '../recordTypes';

/** Members are keyed by `uid` on the wire, and by `id` like every other type in the app. */
export const normalizeRecord = (type, record) =>
  type === 'members' ? { ...record, id: record.uid } : record;

/** Converts a page of GET /sync to entries by type. Types of a newer server are skipped. */
export function getPageEntries({ records, deletions }) {
  const entriesByType = Object.fromEntries(
    RECORD_TYPES.map((type) => [
      type,
      (records[type] ?? []).map((record) => normalizeRecord(type, record)),
    ]),
  );
  deletions.forEach(({ type, id }) => entriesByType[type]?.push(id));
  return entriesByType;
}

export function countPageRecords({ records }) {
  return Object.values(records).reduce((count, list) => count + list.length, 0);
}
