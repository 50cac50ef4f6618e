import { scrollToCenter } from '../core/dom';
import { addMarks, readElementText, removeMarks } from './marks';
import { findOffsets, foldText } from './textSearch';

// Sections further from the current match than this are marked when they render or are reached.
const MARKED_SECTION_RADIUS = 6;

/**
 * The source of `createFinder` for text in the DOM. `getElement(index)` returns null for a section
 * that is not rendered; `revealSection(index)` then scrolls to it, and its renderer calls
 * `refreshSection(index)`.
 */
export function createHighlighter({
  sectionCount,
  getCurrentIndex,
  readText,
  getElement,
  revealSection,
}) {
  const foldedTexts = new Map();
  const markedElements = new Set();
  let selection = null;

  function refreshSection(index) {
    const element = getElement(index);
    if (!selection || !element) return;
    const isCurrent = index === selection.sectionIndex;
    addMarks(element, selection.query, isCurrent ? selection.ordinal : undefined);
    markedElements.add(element);

    if (isCurrent && !selection.isRevealed) {
      selection.isRevealed = true;
      scrollToCenter(element.querySelector('mark.is-current') ?? element);
    }
  }

  return {
    refreshSection,
    getCurrentIndex,
    getSectionCount: () => sectionCount,

    async countMatches(index, query) {
      if (!foldedTexts.has(index)) {
        // A damaged page must not end the search of the others.
        foldedTexts.set(index, foldText(await readText(index).catch(() => '')));
      }
      return findOffsets(foldedTexts.get(index), query).length;
    },

    showMatch(query, match) {
      markedElements.forEach(removeMarks);
      markedElements.clear();
      selection = match && { ...match, query, isRevealed: false };
      if (!match) return;

      if (!getElement(match.sectionIndex)) revealSection(match.sectionIndex);
      for (let step = -MARKED_SECTION_RADIUS; step <= MARKED_SECTION_RADIUS; step++) {
        refreshSection(match.sectionIndex + step);
      }
    },
  };
}

/** A highlighter for `sections` that are always in the DOM. */
export function createStaticHighlighter(sections) {
  const isInView = (section) => section.getBoundingClientRect().bottom > 0;

  return createHighlighter({
    sectionCount: sections.length,
    getCurrentIndex: () => Math.max(sections.findIndex(isInView), 0),
    readText: async (index) => readElementText(sections[index]).text,
    getElement: (index) => sections[index],
  });
}
