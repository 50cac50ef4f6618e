import { createSurface } from '../core/createSurface';
import { createElement } from '../core/dom';
import { assertWithinLimit } from '../core/limits';
import { loadAppFont } from '../core/loadAppFont';
import { createStaticHighlighter } from '../find/createHighlighter';
import { decodeText } from './decodeText';

// Blocks of whole lines, so that the browser lays out only those near the viewport.
const BLOCK_PATTERN = /[^]{1,8000}[^\n]{0,8000}\n?/gu;

export async function openText(bytes, { fontScale }) {
  assertWithinLimit(bytes.length, 'textBytes');
  await loadAppFont();
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  const blocks = (text.match(BLOCK_PATTERN) ?? []).map((textContent) =>
    createElement('div', { className: 'text-block', textContent }),
  );

  document.body.classList.add('is-plain');
  const surface = createSurface('text-surface', fontScale);
  surface.content.append(...blocks);
  surface.updateLayout();
  return createStaticHighlighter(blocks);
}
