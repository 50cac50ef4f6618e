import { createElement } from '../core/dom';
import { findRanges } from './textSearch';

const WORD_BOUNDARY_TAGS = new Set(['BR', 'DIV', 'LI', 'P', 'TD']);
// A one-letter query can match a long document tens of thousands of times.
const MARKED_NEIGHBOR_COUNT = 200;

/** Returns the `text` of `element`, and the `start` of each of its text nodes in that text. */
export function readElementText(element) {
  const walker = document.createTreeWalker(element, NodeFilter.SHOW_ELEMENT | NodeFilter.SHOW_TEXT);
  const segments = [];
  let text = '';

  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    if (node.nodeType !== Node.TEXT_NODE) {
      if (WORD_BOUNDARY_TAGS.has(node.tagName)) text += ' ';
    } else if (node.parentNode instanceof HTMLElement && node.parentNode.tagName !== 'STYLE') {
      segments.push({ node, start: text.length, end: text.length + node.length });
      text += node.data;
    }
  }
  return { text, segments };
}

export function removeMarks(element) {
  const marks = element.querySelectorAll('mark');
  marks.forEach((mark) => mark.replaceWith(...mark.childNodes));
  if (marks.length > 0) element.normalize();
}

function wrapText(node, start, end, className) {
  const markedNode = node.splitText(start);
  markedNode.splitText(end - start);
  const mark = createElement('mark', { className });
  markedNode.replaceWith(mark);
  mark.append(markedNode);
}

/** Marks the occurrences of `query`. The one at `currentOrdinal` gets the class "is-current". */
export function addMarks(element, query, currentOrdinal) {
  const { text, segments } = readElementText(element);
  const ranges = findRanges(text, query);
  const firstOrdinal = Math.max((currentOrdinal ?? 0) - MARKED_NEIGHBOR_COUNT, 0);
  const lastOrdinal = Math.min(firstOrdinal + 2 * MARKED_NEIGHBOR_COUNT, ranges.length - 1);

  // Backwards, so that splitting a node leaves the earlier offsets valid.
  for (let ordinal = lastOrdinal; ordinal >= firstOrdinal; ordinal--) {
    const range = ranges[ordinal];
    for (const { node, start, end } of segments) {
      if (end <= range.start || start >= range.end) continue;
      const from = Math.max(range.start - start, 0);
      const to = Math.min(range.end - start, node.length);
      if (from < to) wrapText(node, from, to, ordinal === currentOrdinal ? 'is-current' : '');
    }
  }
}
