import { foldText } from './textSearch';

const TIME_SLICE_MS = 30;

function sumCounts(counts) {
  return counts.reduce((total, count) => total + count, 0);
}

/**
 * Searches a document one section (a page, a block of rows) at a time, from the one in view.
 * `onResult` receives `{ query, matchNumber, matchCount, isSearching }`.
 *
 * `source` has `getSectionCount()`, `getCurrentIndex()`, async `countMatches(index, query)` and
 * `showMatch(query, match)`, where `match` is `{ sectionIndex, ordinal }` or null.
 */
export function createFinder(source, onResult) {
  let search = null;

  function reportResult() {
    const { text, counts, match, isSearching } = search;
    const matchNumber = match
      ? sumCounts(counts.slice(0, match.sectionIndex)) + match.ordinal + 1
      : 0;
    onResult({ query: text, matchNumber, matchCount: sumCounts(counts), isSearching });
  }

  function selectMatch(match) {
    search.match = match;
    source.showMatch(search.query, match);
    reportResult();
  }

  async function scanSections(ownSearch) {
    const { query, counts } = ownSearch;
    const startIndex = source.getCurrentIndex();
    let sliceEnd = performance.now() + TIME_SLICE_MS;

    for (let step = 0; step < counts.length; step++) {
      const sectionIndex = (startIndex + step) % counts.length;
      counts[sectionIndex] = await source.countMatches(sectionIndex, query);
      if (performance.now() > sliceEnd) {
        await new Promise((resolve) => setTimeout(resolve));
        sliceEnd = performance.now() + TIME_SLICE_MS;
        if (search === ownSearch) reportResult();
      }
      if (search !== ownSearch) return;
      if (!search.match && counts[sectionIndex] > 0) selectMatch({ sectionIndex, ordinal: 0 });
    }
    search.isSearching = false;
    reportResult();
  }

  return {
    /** Replaces the running search. An empty `text` removes the highlights. */
    async search(text) {
      const query = foldText(text).trim();
      const counts = new Array(query === '' ? 0 : source.getSectionCount()).fill(0);
      search = { text, query, counts, match: null, isSearching: true };
      source.showMatch(query, null);
      await scanSections(search);
    },

    /** Selects the next (`step` 1) or previous (-1) match, and wraps around. */
    stepMatch(step) {
      if (!search?.match) return;
      const { counts } = search;
      let { sectionIndex, ordinal } = search.match;
      ordinal += step;
      while (ordinal < 0 || ordinal >= counts[sectionIndex]) {
        sectionIndex = (sectionIndex + step + counts.length) % counts.length;
        ordinal = step > 0 ? 0 : counts[sectionIndex] - 1;
      }
      selectMatch({ sectionIndex, ordinal });
    },
  };
}
