import { DETAILS_WORD, NO_MATCH, createEntryRanker, scanEntries } from './rankWords';
import { SEARCH_TYPES } from './searchFields';

const EXACT_TITLE = 0;

/** While the user types a further word, each keystroke starts from the same scan. */
function getScannedRanks(searchIndex, word) {
  if (searchIndex.lastScan?.word !== word) {
    searchIndex.lastScan = { word, ranks: scanEntries(searchIndex, word) };
  }
  return searchIndex.lastScan.ranks.slice();
}

/** Ranks `word` in the entries that still match, and drops those that lack it. */
function applyWord(searchIndex, ranks, word) {
  const { entries } = searchIndex;
  const rankEntry = createEntryRanker(searchIndex, word);
  for (let index = 0, count = entries.length; index < count; index += 1) {
    const rank = ranks[index];
    if (rank === NO_MATCH) continue;
    const total = rank + rankEntry(entries[index]);
    ranks[index] = total < NO_MATCH ? total : NO_MATCH;
  }
}

function applyPhoneMatches({ entries }, ranks, digits) {
  for (let index = 0, count = entries.length; index < count; index += 1) {
    const { phoneDigits } = entries[index];
    if (phoneDigits !== '' && phoneDigits.includes(digits)) ranks[index] = DETAILS_WORD;
  }
}

/** Ranks are small integers, so buckets order thousands of matches without a comparison sort. */
function fillBuckets({ entries }, ranks, phrase) {
  const phraseLength = phrase.length;
  const typeCount = SEARCH_TYPES.length;
  const buckets = [];
  for (let index = entries.length - 1; index >= 0; index -= 1) {
    let rank = ranks[index];
    if (rank === NO_MATCH) continue;
    const entry = entries[index];
    if (entry.titleEnd === phraseLength && entry.text.startsWith(phrase)) rank = EXACT_TITLE;
    if (entry.isClosed) rank += 1;
    const bucket = (buckets[rank * typeCount + entry.typeIndex] ??= []);
    bucket[bucket.length] = entry;
  }
  return buckets;
}

/** Lists `{ type, items }` for a query from `parseQuery`, in the order of each type's best rank. */
export function findMatches(searchIndex, { phrase, words, phoneDigits }) {
  const [longestWord, ...otherWords] = words;
  const ranks = getScannedRanks(searchIndex, longestWord);
  for (const word of otherWords) applyWord(searchIndex, ranks, word);
  if (phoneDigits) applyPhoneMatches(searchIndex, ranks, phoneDigits);

  const buckets = fillBuckets(searchIndex, ranks, phrase).filter(Boolean);
  return Array.from(new Set(buckets.map(([entry]) => entry.type)), (type) => ({
    type,
    items: [].concat(...buckets.filter(([entry]) => entry.type === type)),
  }));
}
