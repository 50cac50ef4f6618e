import { randomUUID } from 'node:crypto';

// Each builder returns the body of `PUT /records/{type}/{id}`, plus the id.

export function buildClient(fields) {
  return {
    id: randomUUID(),
    name: 'Lumen SA',
    company: null,
    email: null,
    phone: null,
    notes: null,
    ...fields,
  };
}

/** The server requires `clientId`. */
export function buildContact(fields) {
  return {
    id: randomUUID(),
    clientId: null,
    name: 'Marta Ruiz',
    phone: null,
    email: null,
    role: null,
    ...fields,
  };
}

export function buildProject(fields) {
  return {
    id: randomUUID(),
    clientId: null,
    name: 'Website redesign',
    status: 'active',
    dueDate: null,
    ...fields,
  };
}

/** The server requires `projectId`. */
export function buildTask(fields) {
  return {
    id: randomUUID(),
    projectId: null,
    title: 'Send the proposal',
    assigneeUid: null,
    priority: 'medium',
    dueDate: null,
    dueAllDay: false,
    status: 'todo',
    notes: null,
    ...fields,
  };
}

export function buildEvent(fields) {
  return {
    id: randomUUID(),
    title: 'Kickoff meeting',
    start: '2027-03-10T09:00:00Z',
    end: '2027-03-10T10:00:00Z',
    allDay: false,
    timeZone: 'Europe/Madrid',
    repeatWeekdays: [],
    repeatUntil: null,
    excludedDates: [],
    seriesId: null,
    clientId: null,
    reminderMin: null,
    attendeeUids: [],
    notes: null,
    ...fields,
  };
}

export function buildContract(fields) {
  return {
    id: randomUUID(),
    clientId: null,
    title: 'Annual maintenance',
    start: '2027-01-01',
    end: '2027-12-31',
    amount: '1200.00',
    currency: 'EUR',
    reminderDays: 30,
    attachmentIds: [],
    renewedFromId: null,
    ...fields,
  };
}

export function buildTransaction(fields) {
  return {
    id: randomUUID(),
    type: 'income',
    amount: '100.00',
    currency: 'EUR',
    date: '2027-03-10',
    category: 'Services',
    clientId: null,
    note: null,
    ...fields,
  };
}
