import { SEARCH_FIELDS } from './searchFields';

// The rank of one word in one record; a record's rank is the sum, and lower is better. Steps of
// two leave room for the one point that a closed record adds.
const TITLE_START = 2;
const TITLE_WORD = 4;
const DETAILS_WORD = 6;
const ANCESTOR_WORD = 8;
const NOTES_WORD = 10;
const INSIDE_TITLE_WORD = 12;
const INSIDE_OTHER_WORD = 14;
const NO_MATCH = 16;

const EXACT_TITLE = 0;
const LOWERCASE_A = 97;

/** Ranks the occurrence of `term.word` at `offset` of the entry's own text. */
function rankOccurrence({ text, titleEnd, detailsEnd }, term, offset) {
  if (offset === 0) return TITLE_START;
  // In normalized text, spaces, digits and nearly all punctuation precede the letters.
  if (text.charCodeAt(offset - 1) >= LOWERCASE_A) {
    if (offset >= titleEnd) return INSIDE_OTHER_WORD;
    const spaceOffset = text.indexOf(term.spacedWord, offset);
    return spaceOffset >= 0 && spaceOffset < titleEnd ? TITLE_WORD : INSIDE_TITLE_WORD;
  }
  if (offset < titleEnd) return TITLE_WORD;
  return offset < detailsEnd ? DETAILS_WORD : NOTES_WORD;
}

/** The rank that `entry` gives to its descendants, computed once for each term. */
function rankAsAncestor(entry, term) {
  if (entry.cachedTerm === term) return entry.cachedRank;
  let rank = entry.parent === null ? NO_MATCH : rankAsAncestor(entry.parent, term);
  const offset = SEARCH_FIELDS[entry.type].sharesTitle ? entry.text.indexOf(term.word) : -1;
  if (offset >= 0 && offset < entry.titleEnd) {
    const isWordStart = rankOccurrence(entry, term, offset) <= TITLE_WORD;
    rank = Math.min(rank, isWordStart ? ANCESTOR_WORD : INSIDE_OTHER_WORD);
  }
  entry.cachedTerm = term;
  entry.cachedRank = rank;
  return rank;
}

/**
 * Keeps the `candidates` (indexes into `entries`) that match `term`, and adds its rank to `ranks`.
 * This loop runs over every record on each keystroke, so its body allocates nothing.
 */
function filterByTerm(entries, { candidates, ranks }, term) {
  const { word } = term;
  const count = candidates === null ? entries.length : candidates.length;
  const matches = candidates ?? new Uint32Array(count);
  let matchCount = 0;
  for (let cursor = 0; cursor < count; cursor += 1) {
    const index = candidates === null ? cursor : candidates[cursor];
    const entry = entries[index];
    const { parent } = entry;
    const offset = entry.text.indexOf(word);
    let rank = offset < 0 ? NO_MATCH : rankOccurrence(entry, term, offset);
    if (rank > ANCESTOR_WORD && parent !== null) {
      const parentRank =
        parent.cachedTerm === term ? parent.cachedRank : rankAsAncestor(parent, term);
      if (parentRank < rank) rank = parentRank;
    }
    if (rank !== NO_MATCH) {
      ranks[index] += rank;
      matches[matchCount++] = index;
    }
  }
  return { candidates: matches.subarray(0, matchCount), ranks };
}

function addPhoneMatches(entries, { candidates, ranks }, phoneDigits) {
  const indexes = new Set(candidates);
  entries.forEach((entry, index) => {
    if (!entry.phoneDigits.includes(phoneDigits)) return;
    ranks[index] = DETAILS_WORD;
    indexes.add(index);
  });
  return { candidates: Uint32Array.from(indexes).sort(), ranks };
}

/** Ranks are small integers, so buckets order thousands of matches without a comparison sort. */
function orderByRank(entries, { candidates, ranks }, phrase) {
  const phraseLength = phrase.length;
  const buckets = [];
  for (let cursor = candidates.length - 1; cursor >= 0; cursor -= 1) {
    const index = candidates[cursor];
    const entry = entries[index];
    const isExact = entry.titleEnd === phraseLength && entry.text.startsWith(phrase);
    const rank = (isExact ? EXACT_TITLE : ranks[index]) + (entry.isClosed ? 1 : 0);
    const bucket = (buckets[rank] ??= []);
    bucket[bucket.length] = entry;
  }
  return { items: [].concat(...buckets.filter(Boolean)), bestRank: buckets.findIndex(Boolean) };
}

/** Returns `matchEntries(type, entries)`, which gives `{ items, bestRank }` for a parsed query. */
export function createMatcher({ phrase, words, phoneDigits }) {
  const terms = words.map((word) => ({ word, spacedWord: ` ${word}` }));

  return function matchEntries(type, entries) {
    let matches = { candidates: null, ranks: new Uint16Array(entries.length) };
    for (const term of terms) matches = filterByTerm(entries, matches, term);
    if (phoneDigits && SEARCH_FIELDS[type].phone) {
      matches = addPhoneMatches(entries, matches, phoneDigits);
    }
    return orderByRank(entries, matches, phrase);
  };
}
