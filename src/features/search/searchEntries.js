import { getDigits } from '../../lib/phone';
import { normalizeText } from '../../lib/text';
import { SEARCH_FIELDS, SEARCH_TYPES } from './searchFields';

// Whitespace, so that no query word can span two fields.
const FIELD_SEPARATOR = '\f';

/**
 * The index has one entry for each record, by type. `text` is the normalized title, details and
 * notes; the title ends at `titleEnd` and the details at `detailsEnd`. An entry whose record is
 * deleted, or only known as a parent, stays with empty text, so that `parent` links never go stale.
 */
export function createEmptyIndex() {
  return Object.fromEntries(
    SEARCH_TYPES.map((type) => [type, { entries: [], entriesById: new Map() }]),
  );
}

function getEntry(index, type, id) {
  const { entries, entriesById } = index[type];
  let entry = entriesById.get(id);
  if (entry === undefined) {
    entry = {
      type,
      id,
      text: '',
      titleEnd: 0,
      detailsEnd: 0,
      phoneDigits: '',
      isClosed: false,
      parent: null,
      cachedTerm: null,
      cachedRank: 0,
    };
    entriesById.set(id, entry);
    entries.push(entry);
  }
  return entry;
}

export function putEntry(index, type, record) {
  const { title, details, phone, notes, parent, isClosed } = SEARCH_FIELDS[type];
  const entry = getEntry(index, type, record.id);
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

  entry.text = text;
  entry.isClosed = isClosed !== undefined && isClosed(record);
  const parentId = parent && record[parent.field];
  entry.parent = parentId ? getEntry(index, parent.type, parentId) : null;
}

export function clearEntry(index, type, id) {
  const entry = index[type].entriesById.get(id);
  if (entry) Object.assign(entry, { text: '', titleEnd: 0, phoneDigits: '', parent: null });
}
