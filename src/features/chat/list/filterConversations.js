import { getDigits } from '../../../lib/phone';
import { normalizeText, splitQuery } from '../../../lib/text';

/** Keeps the conversations whose name, client or number contain every word of `query`. */
export function filterConversations(conversations, query, records) {
  const words = splitQuery(query).map((word) =>
    /^[\d()+-]+$/.test(word) ? getDigits(word) : word,
  );
  if (words.length === 0) return conversations;

  return conversations.filter(({ contactId, displayName, waPhone }) => {
    const contact = contactId && records.getRecord('contacts', contactId);
    const client = contact && records.getRecord('clients', contact.clientId);
    const parts = [contact?.name ?? displayName, client?.name, waPhone];
    const text = normalizeText(parts.join(' '));
    return words.every((word) => text.includes(word));
  });
}
