export const scroller = document.getElementById('scroller');

export function createElement(tagName, properties = {}, style = {}) {
  const element = Object.assign(document.createElement(tagName), properties);
  Object.assign(element.style, style);
  return element;
}

/** Converts `{ left, top, width, height }`, in fractions of the parent, to a style. */
export function toPercentStyle(box) {
  return Object.fromEntries(Object.entries(box).map(([key, value]) => [key, `${value * 100}%`]));
}

export function scrollToCenter(element) {
  element.scrollIntoView({ block: 'center', inline: 'center' });
}
