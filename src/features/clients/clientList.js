import { cacheByRecord } from '../../lib/cacheByRecord';
import { getDigits } from '../../lib/phone';
import { normalizeText, splitQuery } from '../../lib/text';

const OTHER_INITIAL = '#';
const PHONE_QUERY_PATTERN = /^[\d\s()+.-]*\d[\d\s()+.-]*$/;

/** Names that start with a letter sort first; the rest follow under "#". */
export const getClientSortKey = cacheByRecord((client) => {
  const name = normalizeText(client.name);
  const startsWithLetter = name.charAt(0) !== name.charAt(0).toUpperCase();
  return `${startsWithLetter ? 0 : 1}${name}`;
});

const getFilterText = cacheByRecord(({ name, company, email, phone }) =>
  normalizeText(`${name} ${company ?? ''} ${email ?? ''} ${getDigits(phone ?? '')}`),
);

/** Keeps the clients whose name, company, email or phone contain every word of `query`. */
export function filterClients(clients, query) {
  const words = splitQuery(query);
  if (words.length === 0) return clients;
  const digits = PHONE_QUERY_PATTERN.test(query) ? getDigits(query) : null;

  return clients.filter((client) => {
    const text = getFilterText(client);
    return (digits !== null && text.includes(digits)) || words.every((word) => text.includes(word));
  });
}

/** Splits clients, which are sorted by `getClientSortKey`, into one section for each initial. */
export function groupClientsByInitial(clients) {
  const sections = [];
  let section = null;
  for (const client of clients) {
    const sortKey = getClientSortKey(client);
    const key = sortKey[0] === '0' ? sortKey[1] : OTHER_INITIAL;
    if (section?.key !== key) {
      section = { key, title: key.toUpperCase(), items: [] };
      sections.push(section);
    }
    section.items.push(client);
  }
  return sections;
}
