import { clamp } from './clamp';
import { scroller } from './dom';
import { listenToHost, postToHost } from './host';

const PAGE_GAP = 12;

// The line moves to the edge near both ends, so that a short first or last page is reached too.
function getReadingLine() {
  const { scrollTop, scrollHeight, clientHeight } = scroller;
  const spaceAbove = clamp(scrollTop, 0, clientHeight / 2);
  const spaceBelow = clamp(scrollHeight - clientHeight - scrollTop, 0, clientHeight / 2);
  return spaceAbove === 0 ? 0 : (clientHeight * spaceAbove) / (spaceAbove + spaceBelow);
}

function findPageIndex(pages, y) {
  let [low, high] = [0, pages.length - 1];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (pages[middle].getBoundingClientRect().bottom < y) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Reports the page in view to the app, and scrolls to the page that it asks for. */
export function trackCurrentPage(pages) {
  let currentIndex = null;
  let jump = null;

  function setCurrentIndex(index) {
    if (index === currentIndex) return;
    currentIndex = index;
    postToHost({ type: 'page', pageNumber: index + 1, pageCount: pages.length });
  }

  /** `fraction` is a distance from the top of the page, as a share of its height. */
  function scrollToPage(index, fraction = 0) {
    const { top, height } = pages[index].getBoundingClientRect();
    scroller.scrollTop += top + height * fraction - PAGE_GAP;
    jump = { top: pages[index].getBoundingClientRect().top };
    setCurrentIndex(index);
  }

  scroller.addEventListener('scroll', () => {
    // Several pages can be in view, so the requested one stays current until it moves.
    if (jump && Math.abs(pages[currentIndex].getBoundingClientRect().top - jump.top) < 2) return;
    jump = null;
    setCurrentIndex(findPageIndex(pages, getReadingLine()));
  });
  listenToHost('goToPage', ({ pageNumber }) =>
    scrollToPage(clamp(pageNumber, 1, pages.length) - 1),
  );
  setCurrentIndex(0);

  return { scrollToPage, getCurrentIndex: () => currentIndex };
}
