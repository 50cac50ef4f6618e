const WEB_URL_PATTERN = /^https?:\/\/(?:[^/?#\\]*@)?([^/?#\\\s]+)/i;
const CONTACT_URL_PATTERN = /^(?:mailto|tel):([^?\s]+)/i;

/**
 * Returns the host, address or number that a document's link leads to, or null for a link that
 * must not be opened, such as one to a file or into an app.
 */
export function describeLink(url) {
  return (url.match(WEB_URL_PATTERN) ?? url.match(CONTACT_URL_PATTERN))?.[1] ?? null;
}
