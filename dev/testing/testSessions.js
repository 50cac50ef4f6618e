import { randomUUID } from 'node:crypto';

import { buildTestLogin } from './createTestPhone';

// A record's parents must exist before it.
const CREATION_ORDER = [
  'clients',
  'contacts',
  'projects',
  'tasks',
  'events',
  'contracts',
  'transactions',
];

/**
 * Calls the test server directly, as another phone would, whatever the app's connectivity.
 * Resolves to the JSON body, and rejects on an error status. `session` may be null.
 */
export async function requestAs(session, method, path, body) {
  const response = await fetch(`${process.env.TEST_API_URL}${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      'Idempotency-Key': randomUUID(),
      ...(session && { Authorization: `Bearer ${session.token}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : null;
}

async function signUp(fields) {
  const login = buildTestLogin();
  return { login, ...(await requestAs(null, 'POST', '/auth/signup', { ...login, ...fields })) };
}

/** Creates a team. Resolves to a session: `{ token, member, team, login: { email, password } }`. */
export function signUpOwner({ teamName = 'Estudio Norte', name = 'Ana Ruiz' } = {}) {
  return signUp({ teamName, name });
}

export async function getInviteCode(ownerSession) {
  return (await requestAs(ownerSession, 'GET', '/team')).inviteCode;
}

/** Adds a member to the team of `ownerSession`, and resolves to the member's session. */
export async function signUpMember(ownerSession, { name = 'Luis Vega' } = {}) {
  return signUp({ inviteCode: await getInviteCode(ownerSession), name });
}

/** Creates or updates records on the server: `{ clients: [buildClient()], tasks: [...] }`. */
export async function putRecords(session, recordsByType) {
  const types = Object.keys(recordsByType).sort(
    (first, second) => CREATION_ORDER.indexOf(first) - CREATION_ORDER.indexOf(second),
  );
  for (const type of types) {
    for (const { id, ...fields } of recordsByType[type]) {
      await requestAs(session, 'PUT', `/records/${type}/${id}`, fields);
    }
  }
}

/** Resolves to the records of one type that the server holds for the team of `session`. */
export async function fetchRecords(session, type) {
  return (await requestAs(session, 'GET', '/sync')).records[type] ?? [];
}

/** Syncs an app from `renderApp`, then resolves to the server's records of one type. */
export async function fetchSyncedRecords(app, type) {
  await app.sync();
  return fetchRecords(app.session, type);
}
