import { isEmptied } from '../agenda/series/seriesEvents';

const isDone = ({ status }) => status === 'done' || status === 'archived';
const CLIENT = { type: 'clients', field: 'clientId' };

/**
 * What search reads in each type, in the order of groups that match equally well.
 * - `title`, `details`, `phone` and `notes` name the record's fields.
 * - A record also matches by the title of each ancestor, through `parent`, that `sharesTitle`.
 * - Among equal matches, the latest `recency` comes first, and a record that `isClosed` last.
 * - A record that `isHidden` never matches.
 */
export const SEARCH_FIELDS = {
  clients: {
    title: 'name',
    details: ['company', 'email'],
    phone: 'phone',
    notes: 'notes',
    sharesTitle: true,
  },
  contacts: {
    title: 'name',
    details: ['role', 'email'],
    phone: 'phone',
    parent: CLIENT,
    sharesTitle: true,
  },
  projects: { title: 'name', parent: CLIENT, isClosed: isDone },
  contracts: { title: 'title', parent: CLIENT, recency: 'end' },
  events: { title: 'title', notes: 'notes', parent: CLIENT, recency: 'start', isHidden: isEmptied },
  tasks: {
    title: 'title',
    notes: 'notes',
    parent: { type: 'projects', field: 'projectId' },
    isClosed: isDone,
  },
  transactions: { title: 'category', notes: 'note', parent: CLIENT, recency: 'date' },
  conversations: {
    title: 'displayName',
    phone: 'waPhone',
    parent: { type: 'contacts', field: 'contactId' },
    recency: 'lastMessageAt',
  },
};

export const SEARCH_TYPES = Object.keys(SEARCH_FIELDS);
