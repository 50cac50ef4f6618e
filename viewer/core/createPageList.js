import { createHighlighter } from '../find/createHighlighter';
import { createSurface } from './createSurface';
import { createElement, scroller } from './dom';
import { assertWithinLimit } from './limits';
import { trackCurrentPage } from './trackCurrentPage';

/**
 * A column of pages or slides, each as wide as the screen. Only those near the viewport have
 * content: `renderPage(index, element, signal)` adds it, and `signal` aborts when it is removed.
 * `readPageText(index)` resolves to the text of a page that may not be rendered.
 */
export function createPageList({ pageCount, aspectRatio, renderPage, readPageText }) {
  assertWithinLimit(pageCount, 'pageCount');
  const surface = createSurface('page-list');
  const pages = Array.from({ length: pageCount }, () =>
    createElement('section', { className: 'page' }, { aspectRatio }),
  );
  surface.content.append(...pages);
  surface.updateLayout();

  const { scrollToPage, getCurrentIndex } = trackCurrentPage(pages);
  const renderings = new Map();
  const highlighter = createHighlighter({
    sectionCount: pageCount,
    getCurrentIndex,
    readText: readPageText,
    getElement: (index) => (renderings.get(index)?.isDone ? pages[index] : null),
    revealSection: scrollToPage,
  });

  async function runRendering(index, rendering) {
    const { signal } = rendering.controller;
    try {
      await renderPage(index, pages[index], signal);
    } catch (error) {
      if (signal.aborted) return;
      pages[index].classList.add('is-damaged');
      rendering.error = error;
    }
    if (signal.aborted) return;
    rendering.isDone = true;
    highlighter.refreshSection(index);
  }

  function mountPage(index) {
    if (renderings.has(index)) return;
    const rendering = { controller: new AbortController(), isDone: false };
    renderings.set(index, rendering);
    rendering.promise = runRendering(index, rendering);
  }

  function unmountPage(index) {
    if (!renderings.has(index)) return;
    renderings.get(index).controller.abort();
    renderings.delete(index);
    pages[index].replaceChildren();
  }

  const pageIndexes = new Map(pages.map((page, index) => [page, index]));
  const observer = new IntersectionObserver(
    (entries) =>
      entries.forEach(({ target, isIntersecting }) =>
        (isIntersecting ? mountPage : unmountPage)(pageIndexes.get(target)),
      ),
    { root: scroller, rootMargin: '100%' },
  );

  return {
    findSource: highlighter,
    scrollToPage,

    /** Resolves once the first page is drawn. Rejects if it is the only one and is damaged. */
    async start() {
      mountPage(0);
      const rendering = renderings.get(0);
      await rendering.promise;
      if (rendering.error && pageCount === 1) throw rendering.error;
      pages.forEach((page) => observer.observe(page));
    },

    /** Resizes a page without moving the one being read. */
    setAspectRatio(index, ratio) {
      const currentPage = pages[getCurrentIndex()];
      const previousTop = currentPage.getBoundingClientRect().top;
      pages[index].style.aspectRatio = ratio;
      surface.updateLayout();
      const shift = currentPage.getBoundingClientRect().top - previousTop;
      // Setting scrollTop ends a fling on iOS.
      if (Math.abs(shift) >= 1) scroller.scrollTop += shift;
    },
  };
}
