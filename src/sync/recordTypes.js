/** The writable types, with the values that the server gives to fields that a create omits. */
export const DEFAULT_FIELDS = {
  clients: { company: null, email: null, phone: null, notes: null },
  contacts: { phone: null, email: null, role: null },
  projects: { clientId: null, status: 'active', dueDate: null },
  tasks: {
    assigneeUid: null,
    priority: 'medium',
    dueDate: null,
    dueAllDay: false,
    status: 'todo',
    notes: null,
    completedAt: null,
  },
  events: {
    allDay: false,
    timeZone: 'UTC',
    repeatWeekdays: [],
    repeatUntil: null,
    excludedDates: [],
    seriesId: null,
    clientId: null,
    reminderMin: null,
    attendeeUids: [],
    notes: null,
  },
  contracts: { clientId: null, reminderDays: 30, attachmentIds: [], renewedFromId: null },
  transactions: { clientId: null, note: null },
};

export const RECORD_TYPES = [
  ...Object.keys(DEFAULT_FIELDS),
  'teams',
  'members',
  'attachments',
  'conversations',
];

export const SERVER_MANAGED_FIELDS = [
  'id',
  'teamId',
  'revision',
  'createdAt',
  'updatedAt',
  'completedAt',
];

/** Fields that are only valid together: a change to one sends its whole group. */
export const DEPENDENT_FIELD_GROUPS = {
  tasks: [['dueDate', 'dueAllDay']],
  events: [['start', 'end', 'allDay', 'timeZone']],
  contracts: [
    ['start', 'end'],
    ['amount', 'currency'],
  ],
  transactions: [['amount', 'currency']],
};

/** The server merges concurrent edits of these fields, using the edit's baseValues. */
export const MERGED_LIST_FIELDS = ['attachmentIds', 'excludedDates', 'attendeeUids'];
export const MERGED_TEXT_FIELDS = ['notes', 'note'];

/** When the parent is deleted, a cascading child is deleted too, and any other loses the field. */
const REFERENCES = [
  { type: 'contacts', field: 'clientId', parentType: 'clients', cascades: true },
  { type: 'projects', field: 'clientId', parentType: 'clients', cascades: false },
  { type: 'tasks', field: 'projectId', parentType: 'projects', cascades: true },
  { type: 'events', field: 'clientId', parentType: 'clients', cascades: false },
  { type: 'events', field: 'seriesId', parentType: 'events', cascades: true },
  { type: 'contracts', field: 'clientId', parentType: 'clients', cascades: false },
  { type: 'contracts', field: 'renewedFromId', parentType: 'contracts', cascades: false },
  { type: 'transactions', field: 'clientId', parentType: 'clients', cascades: false },
  { type: 'conversations', field: 'contactId', parentType: 'contacts', cascades: false },
];

const groupReferencesBy = (property) =>
  Object.fromEntries(
    RECORD_TYPES.map((type) => [type, REFERENCES.filter((entry) => entry[property] === type)]),
  );

export const PARENT_REFERENCES = groupReferencesBy('type');
export const CHILD_REFERENCES = groupReferencesBy('parentType');

export const getRecordKey = (type, id) => `${type}/${id}`;
