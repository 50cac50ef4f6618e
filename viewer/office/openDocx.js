import { renderAsync } from 'docx-preview';

import { createSurface } from '../core/createSurface';
import { createElement } from '../core/dom';
import { assertWithinLimit } from '../core/limits';
import { createStaticHighlighter } from '../find/createHighlighter';
import { fitToWidth } from './fitToWidth';
import { inflateArchive } from './inflateArchive';
import { replaceSymbolCharacters } from './replaceSymbolCharacters';
import { sanitizeElement } from './sanitizeElement';

const RENDER_OPTIONS = {
  inWrapper: false,
  // The text reflows to the phone's width, in place of a page shrunk to half its size.
  ignoreWidth: true,
  ignoreHeight: true,
  // An altChunk is raw HTML, which the library would load in a frame.
  renderAltChunks: false,
};

function checkArchiveSize(bytes) {
  let xmlByteCount = 0;
  return inflateArchive(bytes, 'documentExpansionBytes', (name, chunk) => {
    if (/\.xml$/i.test(name)) xmlByteCount += chunk.length;
    assertWithinLimit(xmlByteCount, 'docxXmlBytes');
  });
}

export async function openDocx(bytes, { fontScale }) {
  await checkArchiveSize(bytes);
  const body = createElement('div', { className: 'docx-body' });
  const styles = createElement('div');
  await renderAsync(bytes, body, styles, RENDER_OPTIONS);
  sanitizeElement(body);
  [body, styles].forEach(replaceSymbolCharacters);

  const surface = createSurface('docx-surface', fontScale);
  document.head.append(...styles.querySelectorAll('style'));
  surface.content.append(body);
  fitToWidth(body);
  surface.updateLayout();
  return createStaticHighlighter([...body.querySelectorAll('section.docx')]);
}
