const LINK_PATTERN = /(\b(?:https?:\/\/|www\.)[^\s<>]*[^\s<>.,;:!?)'"”»])/i;

/** Splits `text` into `{ text, url }` parts, where `url` is null outside a web address. */
export function splitLinks(text) {
  return text.split(LINK_PATTERN).map((part, index) => ({
    text: part,
    url: index % 2 === 0 ? null : part.replace(/^www\./i, 'https://$&'),
  }));
}
