import { clamp } from './clamp';
import { scroller } from './dom';
import { listenToHost, postToHost } from './host';
import { watchDoubleTap, watchPinch } from './watchGestures';

const ANIMATION_MS = 200;

function animate(drawFrame) {
  const hasMotion = !matchMedia('(prefers-reduced-motion: reduce)').matches;
  const startTime = performance.now();

  return new Promise((resolve) => {
    requestAnimationFrame(function runFrame() {
      const progress = hasMotion ? Math.min((performance.now() - startTime) / ANIMATION_MS, 1) : 1;
      drawFrame(1 - (1 - progress) ** 3);
      if (progress < 1) requestAnimationFrame(runFrame);
      else resolve();
    });
  });
}

/**
 * Zooms by pinch, double tap and the app's button. The WebView's own zoom would magnify a canvas
 * without redrawing it.
 *
 * `target` has `minZoom`, `doubleTapZoom`, `getMaxZoom()`, `getOffset()`, which returns the scroll
 * position as `{ x, y }`, and `applyZoom(zoom, offset)`.
 */
export function enableZoom(target) {
  let zoom = 1;

  /** Returns a function that zooms and keeps the content at `origin` under `point`. */
  function startZoom(origin) {
    const offset = target.getOffset();
    const anchor = { x: (offset.x + origin.x) / zoom, y: (offset.y + origin.y) / zoom };
    const startingZoom = zoom;
    const maxZoom = target.getMaxZoom();
    scroller.classList.add('is-zooming');

    return function scaleBy(scaleFactor, point = origin) {
      zoom = clamp(startingZoom * scaleFactor, target.minZoom, maxZoom);
      target.applyZoom(zoom, { x: anchor.x * zoom - point.x, y: anchor.y * zoom - point.y });
    };
  }

  const isZoomed = () => zoom > 1.05;

  function endZoom() {
    scroller.classList.remove('is-zooming');
    scroller.dispatchEvent(new Event('zoomend'));
    postToHost({ type: 'zoom', isZoomed: isZoomed() });
  }

  async function toggleZoom(point) {
    const scaleFactor = (isZoomed() || zoom < 0.95 ? 1 : target.doubleTapZoom) / zoom;
    const scaleBy = startZoom(point);
    await animate((progress) => scaleBy(scaleFactor ** progress));
    endZoom();
  }

  watchPinch(scroller, { onPinchStart: startZoom, onPinchEnd: endZoom });
  watchDoubleTap(scroller, toggleZoom);
  listenToHost('toggleZoom', () => toggleZoom({ x: 0, y: 0 }));
}
