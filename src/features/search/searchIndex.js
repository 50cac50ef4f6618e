import { findMatches } from './findMatches';
import { BLOCK_SIZE, clearEntry, createEmptyIndex, getBlock, putEntry } from './searchEntries';
import { SEARCH_FIELDS, SEARCH_TYPES } from './searchFields';
import { parseQuery } from './searchQuery';

/** Types with no `recency` field are already in the order in which they reached the phone. */
function sortByRecency(records, field) {
  if (!field) return records;
  return [...records].sort((left, right) => (left[field] < right[field] ? -1 : 1));
}

/** Builds the index in short steps, and returns it from the last one. */
export function* buildSearchIndexInSteps(recordsByType) {
  const index = createEmptyIndex();
  for (const type of SEARCH_TYPES) {
    const records = sortByRecency(recordsByType[type] ?? [], SEARCH_FIELDS[type].recency);
    for (let start = 0; start < records.length; start += BLOCK_SIZE) {
      yield;
      records.slice(start, start + BLOCK_SIZE).forEach((record) => putEntry(index, type, record));
    }
  }
  for (let blockIndex = 0; blockIndex < index.blocks.length; blockIndex += 1) {
    yield;
    getBlock(index, blockIndex);
  }
  return index;
}

/** `recordsByType` has the shape of `records` in `GET /sync`, and may lack types. */
export function buildSearchIndex(recordsByType) {
  const steps = buildSearchIndexInSteps(recordsByType);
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
