import { AnnotationMode, RenderingCancelledException } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { clamp } from '../core/clamp';
import { createElement, scroller, toPercentStyle } from '../core/dom';

const MAX_CANVAS_PIXELS = 6_000_000;
const MAX_CANVAS_SIDE = 8192;
const SCROLL_IDLE_MS = 90;
// The share of the screen that a detail canvas covers beyond each edge.
const DETAIL_MARGIN = 0.1;
const WHOLE_PAGE = { left: 0, top: 0, width: 1, height: 1 };

/**
 * Draws `region` (in fractions of the page) for a page `pageWidth` CSS pixels wide. The canvas is
 * released when `signal` aborts.
 */
async function drawRegion(page, { region, pageWidth, className, signal }) {
  const pageSize = page.getViewport({ scale: 1 });
  const width = pageSize.width * region.width;
  const height = pageSize.height * region.height;
  const scale = Math.min(
    (pageWidth * devicePixelRatio) / pageSize.width,
    Math.sqrt(MAX_CANVAS_PIXELS / (width * height)),
    MAX_CANVAS_SIDE / Math.max(width, height),
  );
  const canvas = createElement(
    'canvas',
    { className, width: Math.ceil(width * scale), height: Math.ceil(height * scale) },
    toPercentStyle(region),
  );
  const task = page.render({
    canvas,
    viewport: page.getViewport({
      scale,
      offsetX: -region.left * pageSize.width * scale,
      offsetY: -region.top * pageSize.height * scale,
    }),
    // The default leaves form fields to an editable HTML layer.
    annotationMode: AnnotationMode.ENABLE,
  });

  signal.addEventListener('abort', () => {
    task.cancel();
    canvas.remove();
    // WebKit counts a canvas against its memory limit until it is collected or resized.
    canvas.width = 0;
    canvas.height = 0;
  });
  await task.promise;
  signal.throwIfAborted();
  return canvas;
}

function getVisibleRegion(box) {
  const { clientWidth, clientHeight } = scroller;
  const left = clamp((-clientWidth * DETAIL_MARGIN - box.left) / box.width, 0, 1);
  const right = clamp((clientWidth * (1 + DETAIL_MARGIN) - box.left) / box.width, 0, 1);
  const top = clamp((-clientHeight * DETAIL_MARGIN - box.top) / box.height, 0, 1);
  const bottom = clamp((clientHeight * (1 + DETAIL_MARGIN) - box.top) / box.height, 0, 1);
  return { left, top, width: right - left, height: bottom - top };
}

/**
 * Covers the visible part of a zoomed page with a canvas at the screen's resolution. Its size does
 * not grow with the zoom, as a canvas of the whole page would.
 */
function keepDetailSharp(page, element, baseCanvas, signal) {
  let shownDetail = null;
  let pendingDetail = null;
  let timer = null;

  async function drawDetail() {
    if (scroller.classList.contains('is-zooming')) return;
    const box = element.getBoundingClientRect();
    const region = getVisibleRegion(box);
    const isBaseSharp = baseCanvas.width >= box.width * devicePixelRatio * 0.98;
    pendingDetail?.abort();
    if (isBaseSharp || region.width * region.height === 0) return shownDetail?.abort();

    const detail = new AbortController();
    pendingDetail = detail;
    const options = { region, pageWidth: box.width, className: 'detail', signal: detail.signal };
    try {
      baseCanvas.after(await drawRegion(page, options));
    } catch (error) {
      if (error instanceof RenderingCancelledException || detail.signal.aborted) return;
      throw error;
    }
    shownDetail?.abort();
    [shownDetail, pendingDetail] = [detail, null];
  }

  function scheduleDetail() {
    clearTimeout(timer);
    timer = setTimeout(drawDetail, SCROLL_IDLE_MS);
  }

  scroller.addEventListener('scroll', scheduleDetail, { signal });
  scroller.addEventListener('zoomend', scheduleDetail, { signal });
  window.addEventListener('resize', scheduleDetail, { signal });
  signal.addEventListener('abort', () => {
    clearTimeout(timer);
    pendingDetail?.abort();
    shownDetail?.abort();
  });
  scheduleDetail();
}

export async function drawPage(page, element, signal) {
  const options = { region: WHOLE_PAGE, pageWidth: element.clientWidth, className: 'base', signal };
  const canvas = await drawRegion(page, options);
  element.prepend(canvas);
  keepDetailSharp(page, element, canvas, signal);
}
