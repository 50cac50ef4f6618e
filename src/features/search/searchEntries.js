import { getDigits } from '../../lib/phone';
import { normalizeText } from '../../lib/text';
import { SEARCH_FIELDS, SEARCH_TYPES } from './searchFields';

// Whitespace, so that no query word can span two fields.
const FIELD_SEPARATOR = '\f';

export const BLOCK_SIZE = 256;

/**
 * The index has one entry for each record. Its `text` is the normalized title, details and notes;
 * the title ends at `titleEnd` and the details at `detailsEnd`. An entry whose record is deleted,
 * or only known as a parent, stays with empty text, so that no `index` or `parent` goes stale.
 */
export function createEmptyIndex() {
  const entryMaps = Object.fromEntries(SEARCH_TYPES.map((type) => [type, new Map()]));
  return { entries: [], entryMaps, blocks: [], lastScan: null };
}

function invalidateEntry(searchIndex, entry) {
  searchIndex.blocks[Math.floor(entry.index / BLOCK_SIZE)] = null;
  searchIndex.lastScan = null;
}

function getEntry(searchIndex, type, id) {
  const entryMap = searchIndex.entryMaps[type];
  let entry = entryMap.get(id);
  if (entry === undefined) {
    entry = {
      type,
      id,
      index: searchIndex.entries.length,
      typeIndex: SEARCH_TYPES.indexOf(type),
      sharesTitle: SEARCH_FIELDS[type].sharesTitle === true,
      text: '',
      titleEnd: 0,
      detailsEnd: 0,
      phoneDigits: '',
      isClosed: false,
      parent: null,
      childIndexes: null,
    };
    entryMap.set(id, entry);
    searchIndex.entries.push(entry);
    invalidateEntry(searchIndex, entry);
  }
  return entry;
}

function setParent(entry, parent) {
  if (entry.parent === parent) return;
  const siblingIndexes = entry.parent?.childIndexes;
  siblingIndexes?.splice(siblingIndexes.indexOf(entry.index), 1);
  entry.parent = parent;
  if (parent) (parent.childIndexes ??= []).push(entry.index);
}

export function putEntry(searchIndex, type, record) {
  const { title, details, phone, notes, parent, isClosed, isHidden } = SEARCH_FIELDS[type];
  if (isHidden?.(record)) {
    clearEntry(searchIndex, type, record.id);
    return;
  }
  const entry = getEntry(searchIndex, type, record.id);
  let text = normalizeText(record[title]);
  entry.titleEnd = text.length;
  if (details) {
    for (const field of details) {
      if (record[field]) text += FIELD_SEPARATOR + normalizeText(record[field]);
    }
  }
  if (phone) entry.phoneDigits = getDigits(record[phone]);
  if (entry.phoneDigits) text += `${FIELD_SEPARATOR}+${entry.phoneDigits}`;
  entry.detailsEnd = text.length;
  if (notes && record[notes]) text += FIELD_SEPARATOR + normalizeText(record[notes]);

  invalidateEntry(searchIndex, entry);
  entry.text = text;
  entry.isClosed = isClosed !== undefined && isClosed(record);
  const parentId = parent && record[parent.field];
  setParent(entry, parentId ? getEntry(searchIndex, parent.type, parentId) : null);
}

export function clearEntry(searchIndex, type, id) {
  const entry = searchIndex.entryMaps[type].get(id);
  if (!entry) return;
  Object.assign(entry, { text: '', titleEnd: 0, phoneDigits: '' });
  setParent(entry, null);
  invalidateEntry(searchIndex, entry);
}

/**
 * Returns `{ text, starts }`: the joined text of BLOCK_SIZE entries, and the offset of each plus
 * the end. One `indexOf` in it skips any number of entries, which an interpreted loop cannot.
 */
export function getBlock({ entries, blocks }, blockIndex) {
  if (!blocks[blockIndex]) {
    const firstIndex = blockIndex * BLOCK_SIZE;
    const texts = entries.slice(firstIndex, firstIndex + BLOCK_SIZE).map((entry) => entry.text);
    let end = 0;
    const ends = texts.map((text) => (end += text.length + FIELD_SEPARATOR.length));
    blocks[blockIndex] = { text: texts.join(FIELD_SEPARATOR), starts: [0, ...ends] };
  }
  return blocks[blockIndex];
}
