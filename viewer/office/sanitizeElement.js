import DOMPurify from 'dompurify';

const OPTIONS = {
  IN_PLACE: true,
  FORBID_TAGS: ['audio', 'button', 'form', 'input', 'select', 'source', 'textarea', 'video'],
  // Text boxes are HTML inside SVG.
  ADD_TAGS: ['foreignObject'],
  HTML_INTEGRATION_POINTS: { foreignobject: true },
  // Embedded pictures have blob URLs. The policy blocks the loading of every other URL.
  ALLOWED_URI_REGEXP: /^(?:(?:blob|https?|mailto|tel):|[^a-z]|[a-z+.-]+(?:[^a-z+.\-:]|$))/i,
};

/** Removes active content from `element`, and leaves its links without an address to load. */
export function sanitizeElement(element) {
  DOMPurify.sanitize(element, OPTIONS);

  for (const link of element.querySelectorAll('a[href]')) {
    // docx-preview resolves a link to a bookmark against the page's own address.
    link.dataset.url = link.getAttribute('href').replace(location.href, '');
    link.setAttribute('role', 'link');
    link.removeAttribute('href');
  }
}
