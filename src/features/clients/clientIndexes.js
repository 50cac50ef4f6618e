import { normalizeText } from '../../lib/text';
import { defineGroupIndex, defineSortedIndex } from '../../sync/indexes';
import { getClientSortKey } from './clientList';

export const CLIENTS_BY_NAME = defineSortedIndex({ type: 'clients', getSortKey: getClientSortKey });

export const CONTACTS_BY_CLIENT = defineGroupIndex({
  type: 'contacts',
  getKey: (contact) => contact.clientId,
});

export function sortByName(records) {
  return [...records].sort((first, second) =>
    normalizeText(first.name) < normalizeText(second.name) ? -1 : 1,
  );
}
