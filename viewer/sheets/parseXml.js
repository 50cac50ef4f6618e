import { decode, Parser } from 'saxen';

function removePrefix(name) {
  return name.slice(name.indexOf(':') + 1);
}

/**
 * Parses `xml` without building a DOM, which a large sheet would not fit in. Handlers receive tag
 * names without their namespace prefix; attribute values are not entity-decoded.
 */
export function parseXml(xml, { onOpen, onClose, onText }) {
  const parser = new Parser();
  parser.on('openTag', (name, getAttributes) => onOpen(removePrefix(name), getAttributes));
  if (onClose) parser.on('closeTag', (name) => onClose(removePrefix(name)));
  if (onText) {
    parser.on('text', (text) => onText(decode(text)));
    parser.on('cdata', onText);
  }
  parser.parse(xml);
}

/** Returns `{ name, parentName, attributes }` for each element of a small part. */
export function listElements(xml) {
  const elements = [];
  const openNames = [];
  parseXml(xml, {
    onOpen(name, getAttributes) {
      const entries = Object.entries(getAttributes()).map(([key, value]) => [
        removePrefix(key),
        decode(value),
      ]);
      elements.push({
        name,
        parentName: openNames.at(-1),
        attributes: Object.fromEntries(entries),
      });
      openNames.push(name);
    },
    onClose: () => openNames.pop(),
  });
  return elements;
}

export function isTrue(attributeValue) {
  return attributeValue === '1' || attributeValue === 'true';
}
