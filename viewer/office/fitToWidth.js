import { createElement } from '../core/dom';

const MAX_INDENT = 64;
const MIN_COLUMN_WIDTH = 56;
const BLANK_PICTURE = 'data:image/svg+xml,<svg xmlns="http://www.w3.org/2000/svg"/>';
const INDENT_PROPERTIES = ['marginLeft', 'marginRight', 'textIndent'];

function addFallbackFonts(body) {
  // Phones lack Office's fonts, and the WebView's default is a serif.
  const styles = [
    ...[...document.styleSheets].flatMap((sheet) => [...sheet.cssRules].map((rule) => rule.style)),
    ...[...body.querySelectorAll('[style*="font-family"]')].map((element) => element.style),
  ];
  for (const style of styles) {
    if (!style?.fontFamily || /(serif|monospace)$/.test(style.fontFamily)) continue;
    style.fontFamily = `${style.fontFamily}, ${getGenericFamily(style.fontFamily)}`;
  }
}

function getGenericFamily(fontFamily) {
  if (/courier|consolas|mono/i.test(fontFamily)) return 'monospace';
  return /times|cambria|georgia|garamond|antiqua|palatino/i.test(fontFamily)
    ? 'serif'
    : 'sans-serif';
}

function fitParagraphs(body) {
  // All reads come before the first write, so that styles are computed once.
  const measures = [...body.querySelectorAll('p')].map((paragraph) => {
    const style = getComputedStyle(paragraph);
    const sizes = INDENT_PROPERTIES.map((name) => parseFloat(style[name]));
    return { paragraph, sizes, isJustified: style.textAlign === 'justify' };
  });

  for (const { paragraph, sizes, isJustified } of measures) {
    // Justifying a short line leaves wide gaps between its words.
    if (isJustified) paragraph.style.textAlign = 'start';
    const factor = MAX_INDENT / Math.max(...sizes.map(Math.abs));
    if (factor >= 1 && sizes[0] >= 0 && sizes[1] >= 0) continue;
    INDENT_PROPERTIES.forEach((name, index) => {
      const size = sizes[index] * Math.min(factor, 1);
      paragraph.style[name] = `${name === 'textIndent' ? size : Math.max(size, 0)}px`;
    });
  }
}

function fitTable(table) {
  const columns = [...table.querySelectorAll(':scope > colgroup > col')];
  const widths = columns.map((column) => parseFloat(column.style.width) || 0);
  const totalWidth = widths.reduce((sum, width) => sum + width, 0);
  columns.forEach((column, index) => {
    column.style.width = totalWidth > 0 ? `${(100 * widths[index]) / totalWidth}%` : '';
  });
  table.style.minWidth = `${columns.length * MIN_COLUMN_WIDTH}px`;

  const frame = createElement('div', { className: 'table-frame' });
  table.replaceWith(frame);
  frame.append(table);
}

function inlineTextBox(textBox) {
  const block = createElement('div');
  block.append(...textBox.childNodes);
  textBox.closest('svg').after(block);
  textBox.closest('svg').style.display = 'none';
}

function fitPicture(image) {
  // No WebView decodes EMF or WMF pictures.
  const showBlank = () => Object.assign(image, { src: BLANK_PICTURE, className: 'is-missing' });
  if (image.complete && image.naturalWidth === 0) showBlank();
  else image.addEventListener('error', showBlank, { once: true });
  const [width, height] = [image.style.width, image.style.height].map(parseFloat);
  if (!(width > 0 && height > 0)) return;
  const frame = image.parentElement;
  Object.assign(image.style, { maxWidth: '100%', height: 'auto', aspectRatio: width / height });
  if (frame.tagName !== 'DIV') return;

  // A floating picture is placed by page coordinates, which mean nothing once the text reflows.
  Object.assign(frame.style, { maxWidth: '100%', width: image.style.width, height: 'auto' });
  Object.assign(frame.style, { left: '', top: '', float: '' });
}

/** Adapts a document that was laid out for paper to the width of a phone. */
export function fitToWidth(body) {
  addFallbackFonts(body);
  body.querySelectorAll('svg foreignObject').forEach(inlineTextBox);
  fitParagraphs(body);
  body.querySelectorAll('table').forEach(fitTable);
  body.querySelectorAll('img').forEach(fitPicture);
}
