import { AnnotationType } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { TextLayerBuilder } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

import { createElement, toPercentStyle } from '../core/dom';
import { requestLink } from '../core/links';

/** Resolves to the text of `page`, equal to the text of its text layer. */
export async function readPageText(page) {
  // getTextContent iterates the stream with "for await", which WebKit does not support.
  const reader = page.streamTextContent({ disableNormalization: true }).getReader();
  let text = '';
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    text += chunk.value.items.map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str)).join('');
  }
  return text;
}

/** Lays transparent, selectable text over the drawn page. */
export async function addTextLayer(page, element, signal) {
  const scale = element.clientWidth / page.getViewport({ scale: 1 }).width;
  const builder = new TextLayerBuilder({ pdfPage: page });
  element.style.setProperty('--total-scale-factor', scale * page.userUnit);
  element.append(builder.div);
  signal.addEventListener('abort', () => builder.cancel());
  await builder.render({ viewport: page.getViewport({ scale }) });
}

function getAnnotationBox(viewport, rectangle) {
  const [x1, y1, x2, y2] = viewport.convertToViewportRectangle(rectangle);
  return {
    left: Math.min(x1, x2) / viewport.width,
    top: Math.min(y1, y2) / viewport.height,
    width: Math.abs(x2 - x1) / viewport.width,
    height: Math.abs(y2 - y1) / viewport.height,
  };
}

/** Adds the links to web addresses and to places in the document. Other actions are ignored. */
export async function addLinks(page, element, { goToDestination, signal }) {
  const annotations = await page.getAnnotations();
  signal.throwIfAborted();
  const viewport = page.getViewport({ scale: 1 });

  for (const { annotationType, url, dest, rect, overlaidText } of annotations) {
    if (annotationType !== AnnotationType.LINK || !(url || dest)) continue;
    const link = createElement(
      'a',
      { className: 'pdf-link', onclick: () => (url ? requestLink(url) : goToDestination(dest)) },
      toPercentStyle(getAnnotationBox(viewport, rect)),
    );
    link.setAttribute('role', 'link');
    link.setAttribute('aria-label', overlaidText ?? url ?? '');
    element.append(link);
  }
}
