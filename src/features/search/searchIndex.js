import { findMatches } from './findMatches';
import { BLOCK_SIZE, clearEntry, createEmptyIndex, getBlock, putEntry } from './searchEntries';
import { SEARCH_FIELDS, SEARCH_TYPES } from './searchFields';
import { parseQuery } from './searchQuery';

const DATE_LENGTH = 'YYYY-MM-DD'.length;

/** Calls `visit` for each record, and yields after every BLOCK_SIZE of them. */
function* visitInSteps(records, visit) {
  for (let start = 0; start < records.length; start += BLOCK_SIZE) {
    records.slice(start, start + BLOCK_SIZE).forEach(visit);
    yield;
  }
}

/** Sorts each date on its own, since one sort of a large table would outlast a frame. */
function* sortInSteps(records, field) {
  const recordsByDate = new Map();
  yield* visitInSteps(records, (record) => {
    const date = record[field]?.slice(0, DATE_LENGTH) ?? '';
    if (recordsByDate.has(date)) recordsByDate.get(date).push(record);
    else recordsByDate.set(date, [record]);
  });

  const sortedRecords = [];
  const compareRecords = (left, right) => (left[field] < right[field] ? -1 : 1);
  for (const date of [...recordsByDate.keys()].sort()) {
    recordsByDate
      .get(date)
      .sort(compareRecords)
      .forEach((record) => sortedRecords.push(record));
    yield;
  }
  return sortedRecords;
}

/** Builds the index of `listRecords(type)` in short steps, and returns it from the last one. */
export function* buildSearchIndexInSteps(listRecords) {
  const index = createEmptyIndex();
  for (const type of SEARCH_TYPES) {
    const { recency } = SEARCH_FIELDS[type];
    const records = listRecords(type);
    yield;
    // Types with no `recency` field are already in the order in which they reached the phone.
    const sortedRecords = recency ? yield* sortInSteps(records, recency) : records;
    yield* visitInSteps(sortedRecords, (record) => putEntry(index, type, record));
  }
  for (let blockIndex = 0; blockIndex < index.blocks.length; blockIndex += 1) {
    yield;
    getBlock(index, blockIndex);
  }
  return index;
}

/** `recordsByType` has the shape of `records` in `GET /sync`, and may lack types. */
export function buildSearchIndex(recordsByType) {
  const steps = buildSearchIndexInSteps((type) => recordsByType[type] ?? []);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Applies `{ type, id, current }` changes in place. `current` is null for a deleted record. */
export function updateSearchIndex(index, changes) {
  for (const { type, id, current } of changes) {
    if (!SEARCH_FIELDS[type]) continue;
    if (current) putEntry(index, type, current);
    else clearEntry(index, type, id);
  }
}

/** Lists `{ type, items }` for each type with a match. The best group and item come first. */
export function searchGroups(index, query) {
  const parsedQuery = parseQuery(query);
  return parsedQuery ? findMatches(index, parsedQuery) : [];
}

/** Lists `{ type, id, ... }` for every match, in the order of `searchGroups`. */
export function searchRecords(index, query) {
  return [].concat(...searchGroups(index, query).map(({ items }) => items));
}
