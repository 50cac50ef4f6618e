import { BLOCK_SIZE, getBlock } from './searchEntries';

// The rank of one word in one record; a record's rank is the sum, and lower is better. Steps of
// two leave room for the one point that a closed record adds.
const TITLE_START = 2;
const TITLE_WORD = 4;
export const DETAILS_WORD = 6;
const ANCESTOR_WORD = 8;
const NOTES_WORD = 10;
const INSIDE_TITLE_WORD = 12;
const INSIDE_OTHER_WORD = 14;
export const NO_MATCH = 0xffff;

// In normalized text, spaces, digits and nearly all punctuation sort before the letters.
const FIRST_LETTER = 'a';

function rankOccurrence(entry, offset, previousCharacter) {
  if (offset === 0) return TITLE_START;
  const isWordStart = previousCharacter < FIRST_LETTER;
  if (offset < entry.titleEnd) return isWordStart ? TITLE_WORD : INSIDE_TITLE_WORD;
  if (!isWordStart) return INSIDE_OTHER_WORD;
  return offset < entry.detailsEnd ? DETAILS_WORD : NOTES_WORD;
}

/** Returns the rank that an entry with `ownRank` gives to its descendants. */
function getSharedRank(ownRank) {
  if (ownRank <= TITLE_WORD) return ANCESTOR_WORD;
  return ownRank === INSIDE_TITLE_WORD ? INSIDE_OTHER_WORD : NO_MATCH;
}

function shareRank(entries, ranks, childIndexes, rank) {
  for (let cursor = 0, count = childIndexes.length; cursor < count; cursor += 1) {
    const index = childIndexes[cursor];
    if (rank < ranks[index]) ranks[index] = rank;
    const grandchildIndexes = entries[index].childIndexes;
    if (grandchildIndexes !== null) shareRank(entries, ranks, grandchildIndexes, rank);
  }
}

/** Returns the rank of `word` in each entry. Its cost follows the number of matches. */
export function scanEntries(searchIndex, word) {
  const { entries, blocks } = searchIndex;
  const ranks = new Uint16Array(entries.length).fill(NO_MATCH);
  for (let blockIndex = 0; blockIndex < blocks.length; blockIndex += 1) {
    const { text, starts } = getBlock(searchIndex, blockIndex);
    const firstIndex = blockIndex * BLOCK_SIZE;
    let next = 1;
    for (let offset = text.indexOf(word); offset >= 0; offset = text.indexOf(word, starts[next])) {
      while (starts[next] <= offset) next += 1;
      const index = firstIndex + next - 1;
      const entry = entries[index];
      const entryOffset = offset - starts[next - 1];
      const rank = rankOccurrence(entry, entryOffset, entryOffset && text[offset - 1]);
      if (rank < ranks[index]) ranks[index] = rank;
      if (entry.sharesTitle && entry.childIndexes !== null) {
        const sharedRank = getSharedRank(rank);
        if (sharedRank !== NO_MATCH) shareRank(entries, ranks, entry.childIndexes, sharedRank);
      }
    }
  }
  return ranks;
}

/**
 * Returns `rankEntry(entry)`, the rank of `word` in one candidate. It reads the ancestors only when
 * the entry's own text lacks the word.
 */
export function createEntryRanker({ entries }, word) {
  // Zero stands for an ancestor that has not been ranked yet.
  const sharedRanks = new Uint16Array(entries.length);

  function rankAncestor(entry) {
    const sharedRank = entry.sharesTitle ? getSharedRank(rankEntry(entry)) : NO_MATCH;
    return Math.min(sharedRank, rankParent(entry));
  }

  function rankParent({ parent }) {
    return parent === null ? NO_MATCH : (sharedRanks[parent.index] ||= rankAncestor(parent));
  }

  function rankEntry(entry) {
    const { text } = entry;
    const offset = text.indexOf(word);
    return offset < 0
      ? rankParent(entry)
      : rankOccurrence(entry, offset, offset && text[offset - 1]);
  }

  return rankEntry;
}
