import { clamp } from './clamp';
import { createElement, scroller } from './dom';
import { enableZoom } from './enableZoom';

const MAX_ZOOM = 8;
// Chromium lays out at most 2^25 device pixels, and phones have up to 4 for each CSS pixel.
const MAX_HEIGHT = 8_000_000;

/**
 * Returns a zoomable element as wide as the screen. `baseScale` magnifies its content at zoom 1,
 * for the phone's text size.
 */
export function createSurface(className, baseScale = 1) {
  const content = createElement('div', { className: `surface ${className}` });
  const sizer = createElement('div', { className: 'sizer' });
  let zoom = 1;

  function updateLayout() {
    content.style.width = `${scroller.clientWidth / baseScale}px`;
    content.style.transform = `scale(${zoom * baseScale})`;
    sizer.style.width = `${scroller.clientWidth * zoom}px`;
    sizer.style.height = `${content.offsetHeight * zoom * baseScale}px`;
  }

  sizer.append(content);
  scroller.append(sizer);
  updateLayout();
  const resizeObserver = new ResizeObserver(() => requestAnimationFrame(updateLayout));
  resizeObserver.observe(content);
  resizeObserver.observe(scroller);

  enableZoom({
    minZoom: 1,
    doubleTapZoom: 2.5,
    getMaxZoom: () => clamp(MAX_HEIGHT / (content.offsetHeight * baseScale), 1, MAX_ZOOM),
    getOffset: () => ({ x: scroller.scrollLeft, y: scroller.scrollTop }),
    applyZoom(newZoom, offset) {
      zoom = newZoom;
      updateLayout();
      scroller.scrollTo(offset.x, offset.y);
    },
  });

  return { content, updateLayout };
}
